// When the timer runs out, and which ends earn a cheer.
import {
  breakEndOf,
  endOf,
  focusTime,
  isFinished,
  onPhoneClock,
  stateOf,
  zeroOf,
} from "../sessions/session.js";
import { MINUTE, SECOND } from "../time/units.js";

/** Any later, and a chime or a cheer would seem to come from nowhere. */
export const ENDING_IS_FRESH_FOR = 3 * SECOND;

/** What runs out next: `at` on the phone's clock, or null if nothing does, and whether it `isFocus`. */
export function nextEnding({ session, restEndsAt }) {
  if (!session) return { at: restEndsAt, isFocus: false };
  const isFocus = stateOf(session) !== "onBreak";
  const at = isFocus ? zeroOf(session) : breakEndOf(session);
  return { at: onPhoneClock(session, at), isFocus };
}

/** Whether a session has only just finished, and was more than a false start. */
export function earnsCheer(session, now) {
  if (!isFinished(session)) return false;
  const end = endOf(session);
  return (
    now - onPhoneClock(session, end) < ENDING_IS_FRESH_FOR &&
    focusTime(session, end) >= MINUTE
  );
}
