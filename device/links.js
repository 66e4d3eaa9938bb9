import { Linking } from "react-native";

import { isOldAppLink } from "../rules/camps/invitation";

/** Whether a link can be handed on to the phone app. This is that app. */
export const CAN_OPEN_PHONE_APP = false;

let lastLink = null;

// Android keeps an activity's latest link, and gives it again whenever the
// activity is made anew: after a change of font size, or days later from Recents.
function isRepeat(link) {
  const wasHeard = link === lastLink;
  lastLink = link;
  return wasHeard || isOldAppLink(link, Date.now());
}

/** Calls `listener(link)` with the link that opened the app, and each later one. Returns a function that stops it. */
export function onLink(listener) {
  Linking.getInitialURL().then(
    (link) => link && !isRepeat(link) && listener(link),
    console.warn,
  );
  const subscription = Linking.addEventListener("url", ({ url }) => {
    lastLink = url;
    listener(url);
  });
  return () => subscription.remove();
}

/** Keeps the link from opening again. Only a browser has one to drop. */
export function forgetLink() {}

/** Opens a link in the app that it belongs to. Only a browser has cause to. */
export function openInPhoneApp() {}
