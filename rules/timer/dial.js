import {
  breakEndOf,
  focusTime,
  sessionTime,
  stateOf,
} from "../sessions/session.js";
import { HOUR, MINUTE, SECOND } from "../time/units.js";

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
 * What the dial shows: its `phase` (ready, focus, break, breakOver or rest),
 * `seconds`, `progress` from 0 to 1, and the milliseconds until it `changesIn`.
 */
export function readDial({ session, restEndsAt, setup, now }) {
  if (!session) {
    if (restEndsAt > now)
      return countdown("rest", restEndsAt - now, setup.breakMinutes);
    const seconds = setup.mode === "remaining" ? setup.focusMinutes * 60 : 0;
    return {
      phase: "ready",
      seconds,
      progress: 0,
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
