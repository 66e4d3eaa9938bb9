import { useSyncExternalStore } from "react";

import { currentDial, onDialChange } from "../../stores/managers/ticker";

/** One value of the dial's reading. Its component renders only when that changes. */
export function useDial(select) {
  return useSyncExternalStore(onDialChange, () => select(currentDial()));
}

export function useDialPhase() {
  return useDial(({ phase }) => phase);
}
