import { readDial } from "../../rules/timer/dial";
import { usePreferencesStore } from "../settings/preferencesStore";
import { useClockStore } from "./clockStore";
import { currentSession, useTimerStore } from "./timerStore";

/** The dial as of the clock's last reading. */
export function currentDial() {
  return readDial({
    session: currentSession(),
    restEndsAt: useTimerStore.getState().restEndsAt,
    setup: usePreferencesStore.getState().setup,
    now: useClockStore.getState().now,
  });
}
