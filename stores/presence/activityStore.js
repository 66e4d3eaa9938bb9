// What you are doing, for all that can follow the timer by a moment: your animal,
// your campmates and the screen's lock. A tap is drawn and stored before they stir.
import { create } from "zustand";

import { presenceStateOf } from "../../rules/presence/ownPresence";
import { useHistoryStore } from "../sessions/historyStore";
import { currentSession } from "../timer/timerStore";

const TAP_SETTLES_IN = 150;

/** `state` is "focus", "break" or "idle". */
export const useActivityStore = create(() => ({ state: "idle" }));

/** Keeps the store true from now on. */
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
