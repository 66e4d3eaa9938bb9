import { useClockStore } from "../../stores/timer/clockStore";
import { useTimerStore } from "../../stores/timer/timerStore";

/** The id of the last session, until the end of the day on which it ended. */
export function useJustEnded() {
  const lastEnded = useTimerStore((timer) => timer.lastEnded);
  return useClockStore(({ now }) =>
    lastEnded?.dayEndsAt > now ? lastEnded.sessionId : null,
  );
}
