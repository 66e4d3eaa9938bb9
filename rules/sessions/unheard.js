// A session that is open on another device may have been finished there,
// offline. Its minutes since its last event are only presumed.
import { focusOnDate } from "../records/days.js";
import { MINUTE } from "../time/units.js";
import {
  focusTime,
  isFinished,
  lastEvent,
  withPresumedEnd,
} from "./session.js";

/** A session whose end was only presumed, as it was before that. */
export function asStillOpen(session) {
  if (!isFinished(session)) return session;
  return { ...session, events: session.events.slice(0, -1) };
}

function asLastHeard(session) {
  return withPresumedEnd(session, lastEvent(session).at, () => "");
}

/** Whether an open session adds to a date by being presumed to have run a minute or more since its last event. */
export function hasUnheardMinutes(session, date, now) {
  const heard = asLastHeard(session);
  return (
    focusTime(session, now) - focusTime(heard, now) >= MINUTE &&
    focusOnDate([session], date, now) > focusOnDate([heard], date, now)
  );
}

/**
 * The sessions, with each open one that isn't among `runningIds` stopped at its
 * last event. Without a list, as from older apps, all count as running.
 */
export function vouchedFor(sessions, runningIds) {
  if (!runningIds) return sessions;
  return sessions.map((session) =>
    isFinished(session) || runningIds.includes(session.id)
      ? session
      : asLastHeard(session),
  );
}
