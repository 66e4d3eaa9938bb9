// Fits rows between the sessions that are held. Timers that round to minutes
// overlap a little all the time, so a row is shortened before it is given up.
import { spansInOrder } from "../sessions/overlaps.js";
import { MINUTE } from "../time/units.js";

const SHORTEST_PART = MINUTE;

/** The free time around `held` sessions, for spans { from, to } that come in order of their starts. */
export function roomAround(held, now) {
  const taken = spansInOrder(held, now);
  let next = 0;
  let usedUpTo = -Infinity;

  /** The whole span if it is free, or else its first free minute or more, or null. */
  function find(span) {
    let from = Math.max(span.from, usedUpTo);
    while (taken[next]?.to <= from) next++;
    const shortest = Math.min(SHORTEST_PART, span.to - span.from);
    for (let index = next; from < span.to; index++) {
      const to = Math.min(span.to, taken[index]?.from ?? Infinity);
      if (to - from >= shortest) return { from, to };
      from = Math.max(from, taken[index]?.to ?? Infinity);
    }
    return null;
  }

  function fillUpTo(instant) {
    usedUpTo = Math.max(usedUpTo, instant);
  }

  return { find, fillUpTo };
}
