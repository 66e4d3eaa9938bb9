import { Share } from "react-native";

import { pause } from "./pause";

export { setStringAsync as copyText } from "expo-clipboard";

const TIME_TO_OPEN = 1000;

/** Whether there is a share sheet. */
export const HAS_SHARE_SHEET = true;

/** Offers a text to other apps. Rejects only if the sheet doesn't open. */
export function shareText(message) {
  // On iOS, no answer comes for an app that is chosen and then cancelled.
  return Promise.race([Share.share({ message }), pause(TIME_TO_OPEN)]);
}
