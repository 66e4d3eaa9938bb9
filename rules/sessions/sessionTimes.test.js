import fc from "fast-check";

import { holds } from "../../test/support/properties.js";
import { sessionOf } from "../../test/support/sessions.js";
import { restoredSessions } from "../backup/restore.js";
import { monthOf, monthsHolding, shelve } from "../storage/sessionShelves.js";
import { DAY, HOUR, MINUTE } from "../time/units.js";
import { startOf, withEnd } from "./session.js";
import { timesOf, withTimes } from "./sessionTimes.js";
import { mergeUpload } from "./syncAnswer.js";

const start = Date.parse("2027-01-01T00:10Z");
const first = sessionOf({ start, end: start + HOUR, origin: "added" });
const later = { now: start + 30 * DAY, newId: () => "later" };

function moved(session, hours, moment) {
  const at = (minutes) => start + hours * HOUR + minutes * MINUTE;
  const breaks = hours % 2 ? [{ from: at(5), to: at(9) }] : [];
  return withTimes(session, { start: at(0), end: at(40), breaks }, moment);
}

// Version 1.1.0 can edit only the end, and drops the fields that it doesn't know.
function endedByOlderApp({ origin, firstStartedAt, ...session }, _, moment) {
  return withEnd(session, startOf(session) + 20 * MINUTE, moment);
}

// Each edit is made later than the last, to any of the versions so far.
const anyHistory = fc
  .array(
    fc.tuple(
      fc.constantFrom(moved, endedByOlderApp),
      fc.nat(),
      fc.integer({ min: -168, max: 168 }),
    ),
    { minLength: 1, maxLength: 5 },
  )
  .map((edits) =>
    edits.reduce(
      (versions, [edit, parent, hours], index) => [
        ...versions,
        edit(versions[parent % versions.length], hours, {
          now: start + 10 * DAY + index * MINUTE,
          newId: () => `edit-${index}`,
        }),
      ],
      [first],
    ),
  )
  .chain((versions) =>
    fc.tuple(
      fc.constant(versions.at(-1)),
      fc.shuffledSubarray(versions, { minLength: versions.length }),
    ),
  );

// As storage does, it reads only the months that may hold the session.
function change(shelves, session, sessionsFor = () => [session]) {
  const read = Object.fromEntries(
    monthsHolding([session]).map((name) => [name, shelves[name] ?? []]),
  );
  return {
    ...shelves,
    ...shelve(read, sessionsFor(Object.values(read).flat())).changed,
  };
}

function restore(shelves, session) {
  return change(shelves, session, (held) => {
    const backup = { sessions: [session], exportedAt: later.now };
    const { added, updated } = restoredSessions(held, backup, later);
    return [...added, ...updated];
  });
}

test.each([
  ["sync", change],
  ["restoring", restore],
])(
  "edits across a month's end, arriving by %s in any order, leave the last one, once",
  (_, take) => {
    holds(
      fc.property(anyHistory, ([last, arrivals]) => {
        const shelves = arrivals.reduce((held, one) => take(held, one), {});
        expect(Object.values(shelves).flat()).toHaveLength(1);
        expect(timesOf(shelves[monthOf(last)][0])).toEqual(timesOf(last));
      }),
      400,
    );
  },
);

test("the server ends with the last edit in any order, and an older app's keeps the origin", () => {
  const tally = { sessionCount: 0, sessionBytes: 0, sessionVersion: 0 };
  holds(
    fc.property(anyHistory, ([last, arrivals]) => {
      const { merged } = mergeUpload(arrivals, { ...later, held: [], tally });
      expect(merged.map((one) => [timesOf(one), one.origin])).toEqual([
        [timesOf(last), "added"],
      ]);
    }),
  );
});
