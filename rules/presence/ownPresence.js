import {
  breakEndOf,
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

/**
 * The body of a presence update. In the background the phone may never check in
 * again, so it says until when its session will go on, or that it is leaving.
 * `comingTurns` follow the present one by themselves, as { state, until } on the phone's clock.
 */
export function presenceUpdate({
  session,
  restEndsAt,
  comingTurns = [],
  appearMode,
  isAppearModeSent,
  todayFocusTime,
  isInForeground,
  now,
}) {
  const state = presenceStateOf({ session, restEndsAt, now });
  const appearsLater =
    !isInForeground &&
    comingTurns.some((turn) => appearsIn(turn.state, appearMode));
  // A server that hasn't heard of this appearMode would show what it hides.
  if (!appearsIn(state, appearMode) && !(appearsLater && isAppearModeSent))
    return LEAVING;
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
  const turns = comingTurns.map((turn) => ({
    state: turn.state,
    until: toIsoTime(turn.until + time - now),
  }));
  // Unrounded, so that counting on to zero comes to the very minute.
  return {
    state,
    todayMinutes: minutes,
    until: toIsoTime(until),
    sentAt: toIsoTime(time),
    ...(!isInForeground && turns.length > 0 && { turns }),
  };
}
