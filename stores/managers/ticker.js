// Looks at the clock each time the digits change, and on leaving and returning.
import { onForegroundChange } from "../../device/appState";
import { readDial } from "../../rules/timer/dial";
import { useHistoryStore } from "../sessions/historyStore";
import { usePreferencesStore } from "../settings/preferencesStore";
import { readClock, useClockStore } from "../timer/clockStore";
import {
  lookAtClock,
  currentSession,
  useTimerStore,
} from "../timer/timerStore";

/** The dial as of the clock's last reading. */
export function currentDial() {
  return readDial({
    session: currentSession(),
    restEndsAt: useTimerStore.getState().restEndsAt,
    setup: usePreferencesStore.getState().setup,
    now: useClockStore.getState().now,
  });
}

/** Tells when the dial may have changed; returns a function that stops it. */
export function onDialChange(listener) {
  const stops = [
    useHistoryStore,
    useTimerStore,
    usePreferencesStore,
    useClockStore,
  ].map((store) => store.subscribe(listener));
  return () => stops.forEach((stop) => stop());
}

export function startTicker() {
  let timeout;

  function tick(options) {
    lookAtClock(options);
    planTick();
  }

  function planTick() {
    clearTimeout(timeout);
    timeout = setTimeout(() => tick(), currentDial().changesIn);
  }

  onForegroundChange((isInForeground) => {
    readClock({ rereadZone: true });
    useClockStore.setState({ isInForeground });
    tick({ mustMark: !isInForeground });
  });
  useHistoryStore.subscribe(planTick);
  useTimerStore.subscribe(planTick);
  tick();
}
