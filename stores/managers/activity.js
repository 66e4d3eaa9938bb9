// Lets the activity follow the timer, a moment after each tap.
import { presenceStateOf } from "../../rules/presence/ownPresence";
import { useActivityStore } from "../presence/activityStore";
import { useHistoryStore } from "../sessions/historyStore";
import { currentSession } from "../timer/timerStore";

const TAP_SETTLES_IN = 150;

export function followActivity() {
  let coming = presenceStateOf(currentSession());
  let timeout;
  const arrive = () => useActivityStore.setState({ state: coming });
  arrive();
  useHistoryStore.subscribe(() => {
    const state = presenceStateOf(currentSession());
    if (state === coming) return;
    coming = state;
    clearTimeout(timeout);
    timeout = setTimeout(arrive, TAP_SETTLES_IN);
  });
}
