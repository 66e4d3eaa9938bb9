import fc from "fast-check";

import { sessionOf, tokyo } from "../../test/support/sessions.js";
import { MINUTE } from "../time/units.js";
import { findOverlaps } from "./overlaps.js";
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

test("those left overlap nothing, and each one found overlaps one that stays", () => {
  fc.assert(
    fc.property(anySessions, anySessions, (newcomers, held) => {
      const found = findOverlaps(newcomers, held, at(200));
      const left = newcomers.filter((session) => !found.has(session));
      const staying = [...held, ...left];
      for (const one of left)
        expect(
          staying.filter((other) => other !== one && overlap(one, other)),
        ).toEqual([]);
      for (const [one, other] of found)
        expect(staying.includes(other) && overlap(one, other)).toBe(true);
    }),
    { seed: 18 },
  );
});

test("a running session is in the way up to now, and a deleted one never", () => {
  const added = sessionOf({ start: at(10), end: at(20) });
  const running = sessionOf({ start: at(0) });
  const deleted = sessionOf({ start: at(0), end: at(30), deletedAt: at(31) });
  expect(findOverlaps([added], [running], at(40)).get(added)).toBe(running);
  expect(findOverlaps([added], [deleted], at(40)).size).toBe(0);
});
