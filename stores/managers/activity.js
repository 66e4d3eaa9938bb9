// Lets the activity follow the timer, a moment after each tap.
import { presenceStateOf } from "../../rules/presence/ownPresence";
import { useActivityStore } from "../presence/activityStore";
import { useHistoryStore } from "../sessions/historyStore";
import { useClockStore } from "../timer/clockStore";
import { currentSession, useTimerStore } from "../timer/timerStore";

const TAP_SETTLES_IN = 150;

function currentActivity() {
  const session = currentSession();
  const { restEndsAt } = useTimerStore.getState();
  const { now } = useClockStore.getState();
  return {
    state: presenceStateOf({ session, restEndsAt, now }),
    hasSession: Boolean(session),
  };
}

export function followActivity() {
  let coming = currentActivity();
  let timeout;
  const arrive = () => useActivityStore.setState(coming);

  function look() {
    const next = currentActivity();
    if (next.state === coming.state && next.hasSession === coming.hasSession)
      return;
    coming = next;
    clearTimeout(timeout);
    timeout = setTimeout(arrive, TAP_SETTLES_IN);
  }

  arrive();
  for (const store of [useHistoryStore, useTimerStore, useClockStore])
    store.subscribe(look);
}
