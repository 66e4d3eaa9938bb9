import {
  breakEndOf,
  LONGEST_OPEN,
  startOf,
  sessionTime,
  stateOf,
  zeroOf,
} from "../sessions/session.js";
import { HOUR, MINUTE, toIsoTime } from "../time/units.js";
import { appearsIn, FRESH_FOR, LEAVING, toHundredths } from "./presence.js";

/** "focus", "break" or "idle", for the session running on this phone or for none. A rest counts as a break. */
export function presenceStateOf({ session, restEndsAt, now }) {
  if (!session) return restEndsAt > now ? "break" : "idle";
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
  restEndsAt,
  appearMode,
  todayFocusTime,
  isInForeground,
  now,
}) {
  const state = presenceStateOf({ session, restEndsAt, now });
  // The server may not have heard of this appearMode yet.
  if (!appearsIn(state, appearMode)) return LEAVING;
  const minutes = todayFocusTime / MINUTE;
  const update = { state, todayMinutes: toHundredths(minutes) };
  if (state === "idle")
    return isInForeground ? update : { ...update, isLeaving: true };

  const time = session ? sessionTime(session, now) : now;
  const until = session
    ? (zeroOf(session) ?? breakEndOf(session) ?? time + HOUR)
    : restEndsAt;
  // Even an open app may fall silent, and its last check-in would outlast a zero this near.
  const isZeroNear = state === "focus" && until - time < FRESH_FOR;
  if (isInForeground && !isZeroNear) return update;
  // Unrounded, so that counting on to zero comes to the very minute.
  return {
    state,
    todayMinutes: minutes,
    until: toIsoTime(until),
    sentAt: toIsoTime(time),
  };
}
