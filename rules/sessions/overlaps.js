// Sessions overlap when they share time between their starts and ends, breaks included.
import { latestMomentOf } from "../records/records.js";
import { LONGEST_OPEN, startOf, stateOf } from "./session.js";

/** The { from, to } that a session takes up. One on a break may yet resume, so it reaches to now. */
export function spanOf(session, now) {
  const from = startOf(session);
  const isOnBreak = stateOf(session) === "onBreak";
  const waitsUntil = isOnBreak ? Math.min(now, from + LONGEST_OPEN) : from;
  return { from, to: Math.max(latestMomentOf(session, now), waitsUntil) };
}

/** The { session, from, to } of each that has a length and isn't deleted, in order of their starts. */
export function spansInOrder(sessions, now) {
  return sessions
    .map((session) => ({ session, ...spanOf(session, now) }))
    .filter(({ session, from, to }) => from < to && !session.deletedAt)
    .sort((a, b) => a.from - b.from || b.to - a.to);
}

/** The earliest of some sessions to share time with a span, if any does. */
export function findInTheWay({ from, to }, sessions, now) {
  return spansInOrder(sessions, now).find(
    (other) => Math.max(from, other.from) < Math.min(to, other.to),
  )?.session;
}

/** The ids of those among some sessions that overlap another. */
export function overlappingIds(sessions, now) {
  const ids = new Set();
  let furthest = null;
  for (const span of spansInOrder(sessions, now)) {
    if (span.from < furthest?.to)
      ids.add(span.session.id).add(furthest.session.id);
    if (!furthest || span.to > furthest.to) furthest = span;
  }
  return ids;
}
