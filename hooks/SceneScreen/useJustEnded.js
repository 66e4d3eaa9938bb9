import { dateAt } from "../../rules/calendar";
import { useClockStore } from "../../stores/clockStore";
import { useTimerStore } from "../../stores/timerStore";

/** The id of the last session, if it ended today. */
export function useJustEnded() {
  const lastEnded = useTimerStore((timer) => timer.lastEnded);
  return useClockStore(({ today, timeZone }) =>
    lastEnded && dateAt(lastEnded.at, timeZone) === today
      ? lastEnded.sessionId
      : null,
  );
}
