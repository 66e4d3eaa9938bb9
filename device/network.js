import NetInfo from "@react-native-community/netinfo";

/** The server's address, or null if this build was given none. */
export const SERVER_ADDRESS =
  process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, "") || null;

/**
 * Calls `listener(isUp, kind)` soon and on each change, where the kind is such
 * as "wifi" or "cellular". Returns a function that stops it.
 */
export function onNetworkChange(listener) {
  // Otherwise iOS polls Google. Failed requests tell us about reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected, type }) =>
    listener(isConnected !== false, type),
  );
}
