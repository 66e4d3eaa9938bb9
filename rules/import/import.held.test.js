// How an import fits among the sessions that are already held.

import fc from "fast-check";

import {
  fixture,
  GOODTIME,
  importing,
  now,
  utc,
} from "../../test/support/importing.js";
import { manyEntries, togglCsv } from "../../test/support/imports.js";
import {
  anyInstant,
  anySession,
  anyZone,
  holds,
} from "../../test/support/properties.js";
import { sessionOf } from "../../test/support/sessions.js";
import { overlappingIds } from "../sessions/overlaps.js";
import {
  asDeleted,
  endOf,
  focusTime,
  startOf,
  withEnd,
} from "../sessions/session.js";
import { mergeVersions } from "../sessions/sessionMerge.js";
import { sessionsAsCsv } from "../sessions/sessionsCsv.js";
import { HOUR, MINUTE, SECOND } from "../time/units.js";

test("nothing is added again once the seconds are lost, or in another zone", async () => {
  const entries = manyEntries(100, now - 48 * HOUR);
  const { sessions: held } = await importing(togglCsv(entries));
  expect(
    await importing(togglCsv(entries, { time: "H:mm" }), {
      held,
      timeZone: "Asia/Kathmandu",
    }),
  ).toMatchObject({
    count: 0,
    lacksSeconds: true,
    leftOut: { alreadyHere: { count: 100 } },
  });
});

test("another account on the phone gets sessions of its own", async () => {
  const text = fixture("toggl.csv");
  const { sessions: first } = await importing(text, { accountId: "ada" });
  const { sessions: second } = await importing(text, {
    accountId: "mia",
    held: first,
  });
  const held = [...first, ...second];
  expect(new Set(held.map(({ id }) => id)).size).toBe(4);
  expect((await importing(text, { accountId: "mia", held })).count).toBe(0);
});

test("nothing overlaps afterwards, every row is accounted for, and a second import adds nothing", () => {
  const anyLength = fc.oneof(fc.nat(90), fc.nat(1800));
  const anySpans = fc.array(fc.tuple(fc.nat(3600), anyLength), {
    minLength: 1,
    maxLength: 12,
  });
  return holds(
    fc.asyncProperty(
      anyInstant,
      anyZone,
      anySpans,
      anySpans,
      async (base, timeZone, rows, others) => {
        const span = ([at, length]) => ({
          from: base + at * SECOND,
          to: base + (at + length) * SECOND,
        });
        const held = others
          .slice(1, 5)
          .map(span)
          .map(({ from, to }) => sessionOf({ start: from, end: to }));
        const text = togglCsv(rows.map(span), { timeZone });
        const { sessions, leftOut } = await importing(text, { held, timeZone });
        const overlapping = overlappingIds([...sessions, ...held], now);
        expect(sessions.filter(({ id }) => overlapping.has(id))).toEqual([]);
        expect(
          Object.values(leftOut).reduce(
            (sum, { count }) => sum + count,
            sessions.length,
          ),
        ).toBe(rows.length);
        expect(
          (await importing(text, { held: [...held, ...sessions], timeZone }))
            .count,
        ).toBe(0);
      },
    ),
    500,
  );
});

test("a row that overlaps a little is shortened, not lost", async () => {
  const text = `${GOODTIME}\n2026-05-11T09:49,25,0,,,false,false\n2026-05-11T09:25,25,0,,,false,false`;
  expect(await importing(text)).toMatchObject({
    count: 2,
    shortenedCount: 1,
    focusTime: 49 * MINUTE,
  });
});

test("our own CSV gives back each session's focus and subject, and gives way to the original", () => {
  const anySubject = fc.constantFrom(
    "=1+1",
    "-",
    "'quoted",
    '数学, "a"',
    "@home",
  );
  return holds(
    fc.asyncProperty(anySession, anySubject, async (session, subject) => {
      fc.pre(focusTime(session) >= SECOND);
      const original = {
        ...session,
        subject,
        subjectEditedAt: startOf(session),
      };
      const text = sessionsAsCsv([original], now);
      const [copy] = (await importing(text, { dayEndHour: 4 })).sessions;
      expect(copy).toMatchObject({
        id: original.id,
        subject,
        timeZone: original.timeZone,
      });
      expect(focusTime(copy)).toBe(
        Math.floor(focusTime(original) / SECOND) * SECOND,
      );
      expect(mergeVersions(copy, original)).toEqual({
        ...original,
        restoredAt: now,
      });
      expect((await importing(text, { held: [original] })).count).toBe(0);
    }),
  );
});

test("a countdown that ran out keeps its real breaks beside its copy", async () => {
  const [start, from, to, end] = utc(
    "2026-05-11T09:00",
    "2026-05-11T09:01",
    "2026-05-11T09:06",
    "2026-05-11T09:30",
  );
  const original = sessionOf({
    start,
    breaks: [[from, to]],
    end,
    plannedMinutes: 25,
  });
  const [copy] = (await importing(sessionsAsCsv([original], now))).sessions;
  expect(mergeVersions(copy, original).events).toBe(original.events);
});

test("imports of one row, their edits and their deletions merge to the same in any order", async () => {
  const [first] = (await importing(fixture("toggl.csv"))).sessions;
  const anyVersion = fc
    .tuple(fc.nat(2), fc.nat(2), fc.nat(2))
    .map(([made, edit, deletion]) => {
      let version = {
        ...first,
        importedAt: made ? now + made : undefined,
        events: first.events.map((one) => ({ ...one, id: made + one.id })),
      };
      if (edit)
        version = withEnd(version, endOf(first) + edit, { now: now + edit });
      return deletion ? asDeleted(version, now + deletion) : version;
    });
  await holds(
    fc.property(anyVersion, anyVersion, anyVersion, (a, b, c) => {
      expect(mergeVersions(mergeVersions(a, b), c)).toEqual(
        mergeVersions(mergeVersions(c, b), a),
      );
    }),
    500,
  );
});
