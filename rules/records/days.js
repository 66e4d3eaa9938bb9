import { focusSpans, LONGEST_SESSION } from "../sessions/session.js";
import { DAY_END_LIMITS, dayAt, endOfDayAt } from "../time/memberDay.js";
import { DAY, HOUR } from "../time/units.js";

const FURTHEST_FROM_UTC = 14 * HOUR;
const LATEST_DAY_END = DAY + DAY_END_LIMITS.max * HOUR;

/**
 * Focus as pieces { date, from, to, session } that never overlap or cross a
 * day's end. Each is dated by the zone and the day's end that its session began under.
 */
export function focusPieces(sessions, now) {
  const spans = [];
  for (const session of sessions) {
    if (session.deletedAt) continue;
    for (const { from, to } of focusSpans(session, now)) {
      spans.push({ from, to, session });
    }
  }
  spans.sort(
    (a, b) => a.from - b.from || (a.session.id < b.session.id ? -1 : 1),
  );

  const pieces = [];
  let countedUpTo = -Infinity;
  for (const span of spans) {
    const { session } = span;
    let from = Math.max(span.from, countedUpTo);
    while (from < span.to) {
      const date = dayAt(from, session);
      const staysOnDate = date === dayAt(span.to - 1, session);
      const to = staysOnDate
        ? span.to
        : Math.min(span.to, endOfDayAt(from, session));
      pieces.push({ date, from, to, session });
      from = countedUpTo = to;
    }
  }
  return pieces;
}

/** A Map from each date to its milliseconds of focus. */
export function focusByDate(sessions, now) {
  const totals = new Map();
  for (const { date, from, to } of focusPieces(sessions, now)) {
    totals.set(date, (totals.get(date) ?? 0) + to - from);
  }
  return totals;
}

/** Milliseconds of focus on one date. */
export function focusOnDate(sessions, date, now) {
  return focusByDate(sessions, now).get(date) ?? 0;
}

/** The instants { from, to } that a range of dates can cover, in any zone and with any day's end. */
export function reachOfDates(firstDate, lastDate = firstDate) {
  return {
    from: Date.parse(firstDate) - FURTHEST_FROM_UTC,
    to: Date.parse(lastDate) + LATEST_DAY_END + FURTHEST_FROM_UTC,
  };
}

/** The instants { from, to } between which those dates' sessions started. */
export function startsTouching(firstDate, lastDate = firstDate) {
  const { from, to } = reachOfDates(firstDate, lastDate);
  return { from: from - LONGEST_SESSION, to };
}
