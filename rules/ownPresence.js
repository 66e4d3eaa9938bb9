import {
  breakEndOf,
  focusSpans,
  sessionTime,
  stateOf,
  zeroOf,
} from "./session.js";
import { HOUR, MINUTE, toIsoTime } from "./time.js";

/** "focus", "break" or "idle", for the session running on this phone or for none. */
export function presenceStateOf(session) {
  if (!session) return "idle";
  return stateOf(session) === "onBreak" ? "break" : "focus";
}

/** Whether a session is being focused on at this moment. */
export function isUnderWay(session, now) {
  return (
    stateOf(session) === "running" && focusSpans(session, now).at(-1)?.to >= now
  );
}

/**
 * The body of a presence update. In the background the phone may never report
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
