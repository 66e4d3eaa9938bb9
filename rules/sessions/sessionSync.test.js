import fc from "fast-check";

import { sessionOf, tokyo } from "../../test/support/sessions.js";
import { MOST_EVENTS } from "./session.js";
import { toExchangedSession } from "./sessionExchange.js";
import {
  BATCH_SIZES,
  CLOCK_TOLERANCE,
  nextBatchSize,
  readUpload,
  SYNC_LIMITS,
  takeBatch,
} from "./sessionSync.js";

const now = tokyo("09:00");

test("a phone's clock may be ahead by the tolerance, and no more", () => {
  const sent = [0, 1].map((more) =>
    toExchangedSession(sessionOf({ start: now + CLOCK_TOLERANCE + more })),
  );
  const { accepted, rejected } = readUpload(sent, { userId: "me", now });
  expect(accepted).toMatchObject([{ id: sent[0].id, userId: "me" }]);
  expect(rejected).toMatchObject([{ id: sent[1].id, error: "in_future" }]);
});

test("anything at all in an upload is rejected with a reason, never thrown", () => {
  fc.assert(
    fc.property(fc.array(fc.jsonValue()), (sent) => {
      const { rejected } = readUpload(sent, { userId: "me", now });
      return rejected.filter(({ message }) => message).length === sent.length;
    }),
    { seed: 4 },
  );
});

test.each([0, 4, MOST_EVENTS / 2 - 1])(
  "a batch of sessions with %i breaks fits a request",
  (length) => {
    const session = sessionOf({
      start: now,
      breaks: Array(length).fill([now, now]),
      end: now,
    });
    const batch = takeBatch(Array(2000).fill(session), BATCH_SIZES.most);
    expect(batch.length).toBeGreaterThan(0);
    expect(batch.length).toBeLessThanOrEqual(SYNC_LIMITS.sessions);
    expect(JSON.stringify(batch.map(toExchangedSession)).length).toBeLessThan(
      SYNC_LIMITS.bytes,
    );
  },
);

test("on any steady link, batches settle at a size that arrives in time", () => {
  const link = fc.record({
    size: fc.integer({ min: BATCH_SIZES.least, max: BATCH_SIZES.most }),
    delay: fc.integer({ min: 0, max: 4000 }),
    perSession: fc.integer({ min: 0, max: 1000 }),
  });
  fc.assert(
    fc.property(link, ({ size, delay, perSession }) => {
      const timeFor = (count) => delay + count * perSession;
      let settled = size;
      for (let round = 0; round < 30; round++)
        settled = nextBatchSize(settled, timeFor(settled));
      expect(timeFor(settled)).toBeLessThan(10000);
      expect(settled === BATCH_SIZES.most || timeFor(settled) > 4000).toBe(
        true,
      );
    }),
    { seed: 4 },
  );
});
