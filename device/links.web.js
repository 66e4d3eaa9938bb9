/** Whether a link can be handed on to the phone app. A page can't tell if it is installed. */
export const CAN_OPEN_PHONE_APP = true;

/** Calls `listener(link)` with the page's address. Any later link loads the page anew. */
export function onLink(listener) {
  listener(location.href);
  return () => {};
}

function showPlainAddress() {
  history.replaceState(history.state, "", "/");
}

/** Takes the link out of the address bar, so that a reload no longer opens it. */
export function forgetLink() {
  showPlainAddress();
  // Back returns to the entry that the page was opened with.
  addEventListener("popstate", showPlainAddress);
}

/** Opens a link in the app that it belongs to. The page stays. */
export function openInPhoneApp(link) {
  location.assign(link);
}
