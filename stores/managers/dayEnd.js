// Tells the clock when the day ends. A running session keeps the end that it
// began under, and today follows it, or its minutes would count out of sight.
import { useHistoryStore } from "../sessions/historyStore";
import { useProfileStore } from "../settings/profileStore";
import { setDayEnd } from "../timer/clockStore";
import { currentSession } from "../timer/timerStore";

function updateDayEnd() {
  const { dayEndHour } = currentSession() ?? useProfileStore.getState();
  setDayEnd(dayEndHour ?? 0);
}

export function followDayEnd() {
  useProfileStore.subscribe(updateDayEnd);
  useHistoryStore.subscribe(updateDayEnd);
  updateDayEnd();
}
