// Sessions overlap when they share time between their starts and ends, breaks included.
import { latestMomentOf } from "../records/records.js";
import { startOf } from "./session.js";

/** The { session, from, to } of each that has a length and isn't deleted, in order of their starts. */
export function spansInOrder(sessions, now) {
  return sessions
    .map((session) => ({
      session,
      from: startOf(session),
      to: latestMomentOf(session, now),
    }))
    .filter(({ session, from, to }) => from < to && !session.deletedAt)
    .sort((a, b) => a.from - b.from || b.to - a.to);
}

/**
 * A Map from each of the `newcomers` that has no room to a session in its way:
 * one of the `held`, or a newcomer that has room and began earlier. Without
 * those in the Map, no newcomer overlaps anything. It takes n log n.
 */
export function findOverlaps(newcomers, held, now) {
  const taken = spansInOrder(held, now);
  const overlaps = new Map();
  let next = 0;
  let lastWithRoom = null;
  for (const span of spansInOrder(newcomers, now)) {
    while (taken[next]?.to <= span.from) next++;
    const inTheWay = [taken[next], lastWithRoom].find(
      (other) => other && other.from < span.to && span.from < other.to,
    );
    if (inTheWay) overlaps.set(span.session, inTheWay.session);
    else lastWithRoom = span;
  }
  return overlaps;
}
