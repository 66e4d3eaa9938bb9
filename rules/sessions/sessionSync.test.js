import fc from "fast-check";

import { sessionOf, tokyo } from "../../test/support/sessions.js";
import { MOST_EVENTS } from "./session.js";
import { toExchangedSession } from "./sessionExchange.js";
import {
  CLOCK_TOLERANCE,
  readUpload,
  SYNC_BATCH,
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
    const batch = takeBatch(Array(2 * SYNC_BATCH.sessions).fill(session));
    expect(batch.length).toBeGreaterThan(0);
    expect(batch.length).toBeLessThanOrEqual(SYNC_LIMITS.sessions);
    expect(JSON.stringify(batch.map(toExchangedSession)).length).toBeLessThan(
      SYNC_LIMITS.bytes,
    );
  },
);
