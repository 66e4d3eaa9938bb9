import { hasRunOut } from "../../rules/sessions/addedMinutes";
import { endOf } from "../../rules/sessions/session";
import {
  selectCurrentSession,
  useHistoryStore,
} from "../../stores/sessions/historyStore";
import { sessionsNearToday } from "../../stores/sessions/todayStore";
import { useTimerStore } from "../../stores/timer/timerStore";

/** When the last session ended, if it was a countdown that reached zero and no other has begun. Otherwise null. */
export function ranOutAt() {
  const sessionId = useTimerStore.getState().lastEnded?.sessionId;
  if (!sessionId || selectCurrentSession(useHistoryStore.getState()))
    return null;
  const session = sessionsNearToday().find(({ id }) => id === sessionId);
  return session && hasRunOut(session) ? endOf(session) : null;
}

export function useRanOutAt() {
  useTimerStore(({ lastEnded }) => lastEnded?.sessionId);
  return useHistoryStore(ranOutAt);
}
