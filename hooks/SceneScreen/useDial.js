import { readDial } from "../../rules/dial";
import { useClockStore } from "../../stores/clockStore";
import { selectOpenSession, useHistoryStore } from "../../stores/historyStore";
import { usePreferencesStore } from "../../stores/preferencesStore";
import { useTimerStore } from "../../stores/timerStore";

/** One value of the dial's reading. Its component renders only when that changes. */
export function useDial(select) {
  const session = useHistoryStore(selectOpenSession);
  const restEndsAt = useTimerStore((timer) => timer.restEndsAt);
  const setup = usePreferencesStore((preferences) => preferences.setup);
  return useClockStore(({ now }) =>
    select(readDial({ session, restEndsAt, setup, now })),
  );
}

export function useDialPhase() {
  return useDial(({ phase }) => phase);
}
