import { create } from "zustand";

import { IS_DEMO } from "../../services/backend";

export { OFFLINE_MESSAGE } from "../../services/api";

/**
 * `socket` is the live connection while it is up. Nothing counts as offline until it
 * has failed. Requests and the socket fail apart, as a network may let only one through.
 * A new socket may be sent `marks`. Its first list follows, and settles what was `missed`.
 */
export const useConnectionStore = create(() => ({
  isDemo: IS_DEMO,
  isNetworkUp: true,
  networkKind: null,
  isServerReachable: true,
  hasSocketFailed: false,
  socket: null,
  marks: null,
  missed: null,
}));

export function selectIsOffline({
  isNetworkUp,
  isServerReachable,
  hasSocketFailed,
}) {
  return !isNetworkUp || !isServerReachable || hasSocketFailed;
}

export function noteReachable(isServerReachable) {
  if (useConnectionStore.getState().isServerReachable === isServerReachable)
    return;
  useConnectionStore.setState({ isServerReachable });
}
