/** The server's address: the one that served the app. */
export const SERVER_ADDRESS = location.origin;

/** Calls `listener(isUp)` now and on each change; returns a function that stops it. */
export function onNetworkChange(listener) {
  const tell = () => listener(navigator.onLine);
  const events = ["online", "offline"];
  events.forEach((event) => addEventListener(event, tell));
  tell();
  return () => events.forEach((event) => removeEventListener(event, tell));
}
