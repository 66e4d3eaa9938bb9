import fc from "fast-check";

import { MINUTE } from "../../rules/time/units.js";
import { sessionOf } from "./sessions.js";

/** Checks a property with a fixed seed, so that a failure repeats. */
export function holds(property, numRuns = 150) {
  return fc.assert(property, { seed: 20270112, numRuns });
}

// Among them: half-hour changes, changes at midnight, and both ends of the date line.
export const anyZone = fc.constantFrom(
  "Asia/Tokyo",
  "America/New_York",
  "Europe/Berlin",
  "America/Santiago",
  "America/Havana",
  "Australia/Lord_Howe",
  "Asia/Kathmandu",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
);

/** Midnight, which older sessions leave unsaid, or any later end of the day. */
export const anyDayEnd = fc.constantFrom(undefined, 1, 2, 3, 4, 5, 6);

const CLOCK_CHANGES = [
  "2027-03-14",
  "2027-03-28",
  "2027-04-04",
  "2027-09-05",
  "2027-10-31",
  "2027-11-07",
  "2027-01-01",
];

/** An instant within two days of a clock change or a new year. */
export const anyInstant = fc
  .tuple(
    fc.constantFrom(...CLOCK_CHANGES),
    fc.integer({ min: -2880 * MINUTE, max: 2880 * MINUTE }),
  )
  .map(([date, offset]) => Date.parse(date) + offset);

/** A finished session with up to three breaks. */
export const anySession = fc
  .tuple(
    anyInstant,
    anyZone,
    fc.array(fc.nat(400 * MINUTE), { minLength: 1, maxLength: 7 }),
  )
  .map(([start, timeZone, gaps]) => {
    let at = start;
    const times = gaps.map((gap) => (at += gap));
    const end = times.pop();
    const breaks = [0, 2, 4]
      .filter((index) => index < times.length)
      .map((index) => times.slice(index, index + 2));
    return sessionOf({ start, breaks, end, timeZone });
  });
