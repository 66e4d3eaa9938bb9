import {
  breakEndOf,
  LONGEST_OPEN,
  startOf,
  sessionTime,
  stateOf,
  zeroOf,
} from "../sessions/session.js";
import { HOUR, MINUTE, toIsoTime } from "../time/units.js";

/** "focus", "break" or "idle", for the session running on this phone or for none. */
export function presenceStateOf(session) {
  if (!session) return "idle";
  return stateOf(session) === "onBreak" ? "break" : "focus";
}

/** Whether a session is being focused on at this moment, or is within a break's length. */
export function isUnderWay(session, now) {
  if (stateOf(session) !== "running") return breakEndOf(session) > now;
  return now < (zeroOf(session) ?? startOf(session) + LONGEST_OPEN);
}

/**
 * The body of a presence update. In the background the phone may never check in
 * again, so it says until when its session will go on, or that it is leaving.
 */
export function presenceUpdate({
  session,
  todayFocusTime,
  isInForeground,
  now,
}) {
  const update = {
    state: presenceStateOf(session),
    todayMinutes: Math.floor((todayFocusTime / MINUTE) * 100) / 100,
  };
  if (isInForeground) return update;
  if (!session) return { ...update, isLeaving: true };
  const time = sessionTime(session, now);
  const until = zeroOf(session) ?? breakEndOf(session) ?? time + HOUR;
  return { ...update, until: toIsoTime(until), sentAt: toIsoTime(time) };
}
