import {
  breakEndOf,
  focusTime,
  sessionTime,
  stateOf,
} from "../sessions/session.js";
import { HOUR, MINUTE, SECOND } from "../time/units.js";
import { SET_LAPSES_AFTER } from "./sets.js";

function countdown(phase, left, minutes) {
  const shown = Math.max(0, left);
  return {
    phase,
    seconds: Math.ceil(shown / SECOND),
    progress: 1 - Math.min(1, shown / (minutes * MINUTE)),
    changesIn: shown % SECOND || SECOND,
  };
}

/**
 * What the dial shows: its `phase` (ready, focus, break, breakOver, rest or restOver),
 * `seconds`, `progress` from 0 to 1, and the milliseconds until it `changesIn`.
 */
export function readDial({ session, restEndsAt, restMinutes, setup, now }) {
  if (!session) {
    if (restEndsAt > now)
      return countdown(
        "rest",
        restEndsAt - now,
        restMinutes ?? setup.breakMinutes,
      );
    const isRestOver = restEndsAt && now - restEndsAt < SET_LAPSES_AFTER;
    const seconds = setup.mode === "remaining" ? setup.focusMinutes * 60 : 0;
    return {
      phase: isRestOver ? "restOver" : "ready",
      seconds,
      progress: isRestOver ? 1 : 0,
      changesIn: SECOND - (now % SECOND),
    };
  }
  if (stateOf(session) === "onBreak") {
    const left = breakEndOf(session) - sessionTime(session, now);
    return countdown(
      left > 0 ? "break" : "breakOver",
      left,
      session.breakMinutes,
    );
  }
  return readFocus(session, now);
}

/** The dial of a session's focus, which stands still during a break. */
export function readFocus(session, now) {
  const focused = focusTime(session, now);
  if (session.mode === "remaining") {
    const { plannedMinutes } = session;
    return countdown(
      "focus",
      plannedMinutes * MINUTE - focused,
      plannedMinutes,
    );
  }
  return {
    phase: "focus",
    seconds: Math.floor(focused / SECOND),
    progress: (focused % HOUR) / HOUR,
    changesIn: SECOND - (focused % SECOND),
  };
}
