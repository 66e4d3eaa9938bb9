import { create } from "zustand";

const CHEER_LASTS = 2500;

/** Whether your own animal is cheering. */
export const useCheerStore = create(() => ({ isCheering: false }));

let timeout;

export function cheer() {
  clearTimeout(timeout);
  useCheerStore.setState({ isCheering: true });
  timeout = setTimeout(
    () => useCheerStore.setState({ isCheering: false }),
    CHEER_LASTS,
  );
}
