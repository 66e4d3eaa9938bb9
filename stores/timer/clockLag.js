import { steadyNow } from "../../device/clock";
import { useClockStore } from "./clockStore";

let lastLook = null;

/**
 * How much less the clock has advanced than real time since the last call for
 * this session. The steady clock may pause in the background, so it vouches
 * only for time spent in front.
 */
export function takeClockLag(sessionId) {
  const look = { sessionId, gap: steadyNow() - Date.now() };
  const lag = lastLook?.sessionId === sessionId ? look.gap - lastLook.gap : 0;
  lastLook = useClockStore.getState().isInForeground ? look : null;
  return lag;
}
