// Whether a part of the app failed to load or to draw, while the timer carries on.
import { create } from "zustand";

export const useFaultStore = create(() => ({
  isPartMissing: false,
  retries: 0,
}));

export function notePartMissing() {
  useFaultStore.setState({ isPartMissing: true });
}

/** Has every missing part tried again. One that fails again says so again. */
export function retryMissingParts() {
  useFaultStore.setState(({ retries }) => ({
    isPartMissing: false,
    retries: retries + 1,
  }));
}

export function forgetMissingParts() {
  useFaultStore.setState({ isPartMissing: false });
}
