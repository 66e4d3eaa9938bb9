import { readPips } from "../../rules/timer/sets";
import { useClockStore } from "../../stores/timer/clockStore";
import { currentSession, useTimerStore } from "../../stores/timer/timerStore";
import { useDial } from "./useDial";

function currentPips() {
  return readPips({
    session: currentSession(),
    setSoFar: useTimerStore.getState().setSoFar,
    now: useClockStore.getState().now,
  });
}

/** The set under way as { done, size, isFocusing }, with a size of 0 for none. */
export function usePips() {
  return {
    done: useDial(() => currentPips()?.done ?? 0),
    size: useDial(() => currentPips()?.size ?? 0),
    isFocusing: useDial(() => currentPips()?.isFocusing ?? false),
  };
}
