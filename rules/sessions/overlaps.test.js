import fc from "fast-check";

import { sessionOf, tokyo } from "../../test/support/sessions.js";
import { MINUTE } from "../time/units.js";
import { findInTheWay, overlappingIds } from "./overlaps.js";
import { endOf, startOf } from "./session.js";

const at = (minutes) => tokyo("09:00") + minutes * MINUTE;
const anySessions = fc.array(
  fc
    .tuple(fc.nat(100), fc.nat(30))
    .map(([from, length]) =>
      sessionOf({ start: at(from), end: at(from + length) }),
    ),
);
const overlap = (a, b) =>
  Math.max(startOf(a), startOf(b)) < Math.min(endOf(a), endOf(b));

test("the sessions marked as overlapping are those that share time with another", () => {
  fc.assert(
    fc.property(anySessions, (sessions) => {
      const sharing = sessions.filter((one) =>
        sessions.some((other) => other !== one && overlap(one, other)),
      );
      expect(overlappingIds(sessions, at(200))).toEqual(
        new Set(sharing.map(({ id }) => id)),
      );
    }),
    { seed: 18 },
  );
});

test("a running session is in the way up to now, and a deleted one never", () => {
  const span = { from: at(10), to: at(20) };
  const running = sessionOf({ start: at(0) });
  const deleted = sessionOf({ start: at(0), end: at(30), deletedAt: at(31) });
  expect(findInTheWay(span, [running], at(10))).toBeUndefined();
  expect(findInTheWay(span, [running], at(40))).toBe(running);
  expect(findInTheWay(span, [deleted], at(40))).toBeUndefined();
});
