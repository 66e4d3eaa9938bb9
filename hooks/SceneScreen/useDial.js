import { useSyncExternalStore } from "react";

import { useHistoryStore } from "../../stores/sessions/historyStore";
import { usePreferencesStore } from "../../stores/settings/preferencesStore";
import { useClockStore } from "../../stores/timer/clockStore";
import { currentDial } from "../../stores/timer/currentDial";
import { useTimerStore } from "../../stores/timer/timerStore";

function onDialChange(listener) {
  const stops = [
    useHistoryStore,
    useTimerStore,
    usePreferencesStore,
    useClockStore,
  ].map((store) => store.subscribe(listener));
  return () => stops.forEach((stop) => stop());
}

/** One value of the dial's reading. Its component renders only when that changes. */
export function useDial(select) {
  return useSyncExternalStore(onDialChange, () => select(currentDial()));
}

export function useDialPhase() {
  return useDial(({ phase }) => phase);
}
