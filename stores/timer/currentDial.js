import { readDial } from "../../rules/timer/dial";
import { usePreferencesStore } from "../settings/preferencesStore";
import { useClockStore } from "./clockStore";
import { currentSession, useTimerStore } from "./timerStore";

/** The dial as of the clock's last reading. */
export function currentDial() {
  const { restEndsAt, restMinutes } = useTimerStore.getState();
  return readDial({
    session: currentSession(),
    restEndsAt,
    restMinutes,
    setup: usePreferencesStore.getState().setup,
    now: useClockStore.getState().now,
  });
}
