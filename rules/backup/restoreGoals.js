// A restore may bring another goal, but a day that was lived on this phone keeps the one it had.
import isEqual from "fast-deep-equal";

import { changesOf, pastGoalsFromChanges } from "../goals/goals.js";
import { lastEvent, startOf } from "../sessions/session.js";
import { addDays } from "../time/calendar.js";
import { dayAt } from "../time/memberDay.js";

/**
 * The past days that a phone's sessions reach over, as { from, until }, or null.
 * Unless all were restored from elsewhere, the days of rest since count too.
 */
export function livedDays(sessions, { today, ...calendar }) {
  if (sessions.length === 0) return null;
  let [first, last] = [Infinity, 0];
  for (const session of sessions) {
    first = Math.min(first, startOf(session));
    last = Math.max(last, lastEvent(session).at);
  }
  const from = dayAt(first, calendar);
  const dayAfter = addDays(dayAt(last, calendar), 1);
  const isInUse = sessions.some(({ restoredAt }) => !restoredAt);
  const until = isInUse || dayAfter > today ? today : dayAfter;
  return from < until ? { from, until } : null;
}

/** The past goals of a saved profile, except on the `lived` days, which keep the held one's. */
export function pastGoalsKeeping(lived, held, saved) {
  if (!lived) return saved.pastGoals;
  const pastGoals = pastGoalsFromChanges([
    ...changesOf(saved).filter(({ on }) => on < lived.from),
    ...changesOf(held, lived.from).filter(({ on }) => on < lived.until),
    ...changesOf(saved, lived.until),
  ]);
  const isSame = isEqual(changesOf({ ...saved, pastGoals }), changesOf(held));
  return isSame ? held.pastGoals : pastGoals;
}
