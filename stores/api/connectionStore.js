import { create } from "zustand";

import { IS_DEMO } from "../../services/backend";

export { OFFLINE_MESSAGE } from "../../services/api";

/** `socket` is the live connection while it is up. Nothing counts as offline until it has failed. */
export const useConnectionStore = create(() => ({
  isDemo: IS_DEMO,
  isNetworkUp: true,
  isServerReachable: true,
  socket: null,
}));

export function selectIsOffline({ isNetworkUp, isServerReachable }) {
  return !isNetworkUp || !isServerReachable;
}

export function noteReachable(isServerReachable) {
  if (useConnectionStore.getState().isServerReachable === isServerReachable)
    return;
  useConnectionStore.setState({ isServerReachable });
}
