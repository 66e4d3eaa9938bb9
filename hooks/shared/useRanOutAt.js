import { endOf, focusTime, isFinished } from "../../rules/sessions/session";
import { MINUTE } from "../../rules/time/units";
import {
  selectCurrentSession,
  useHistoryStore,
} from "../../stores/sessions/historyStore";
import { sessionsNearToday } from "../../stores/sessions/todayStore";
import { useTimerStore } from "../../stores/timer/timerStore";

function reachedZero(session) {
  return (
    session.mode === "remaining" &&
    isFinished(session) &&
    focusTime(session, endOf(session)) >= session.plannedMinutes * MINUTE
  );
}

/** When the last session ended, if it was a countdown that reached zero and no other has begun. Otherwise null. */
export function useRanOutAt() {
  const sessionId = useTimerStore(({ lastEnded }) => lastEnded?.sessionId);
  return useHistoryStore((history) => {
    if (!sessionId || selectCurrentSession(history)) return null;
    const session = sessionsNearToday().find(({ id }) => id === sessionId);
    return session && reachedZero(session) ? endOf(session) : null;
  });
}
