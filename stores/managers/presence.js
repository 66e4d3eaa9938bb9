// Checks in with the camp on each change, and at intervals.
import { CHECK_IN_EVERY } from "../../rules/presence/presence";
import { useAccountStore } from "../account/accountStore";
import { useConnectionStore } from "../api/connectionStore";
import { useActivityStore } from "../presence/activityStore";
import { checkIn } from "../presence/presenceStore";
import { useTodayStore } from "../sessions/todayStore";
import { useProfileStore } from "../settings/profileStore";
import { useClockStore } from "../timer/clockStore";
import { currentSession } from "../timer/timerStore";

export function followPresence() {
  const interval = setInterval(() => {
    if (useClockStore.getState().isInForeground || currentSession()) checkIn();
  }, CHECK_IN_EVERY);
  return [
    () => clearInterval(interval),
    useActivityStore.subscribe(() => checkIn()),
    useAccountStore.subscribe(({ camp }, last) => {
      if (camp?.id !== last.camp?.id) checkIn();
    }),
    useProfileStore.subscribe(({ appearMode }, last) => {
      if (appearMode !== last.appearMode) checkIn();
    }),
    // The others count a running minute on by themselves, but not an edit or a midnight.
    useTodayStore.subscribe(({ minutes }, last) => {
      const ranOn =
        useActivityStore.getState().state === "focus" &&
        minutes === last.minutes + 1;
      if (minutes !== last.minutes && !ranOn) checkIn();
    }),
    // An idle phone that connects or returns checks in from the catch-up.
    useConnectionStore.subscribe(({ socket }, last) => {
      if (socket && !last.socket && currentSession()) checkIn();
    }),
    useClockStore.subscribe(({ isInForeground }, last) => {
      if (isInForeground === last.isInForeground) return;
      if (!isInForeground || currentSession()) checkIn({ overHttp: false });
    }),
  ];
}
