import { Share } from "react-native";

export { setStringAsync as copyText } from "expo-clipboard";

/** Whether there is a share sheet. */
export const HAS_SHARE_SHEET = true;

/** Offers a text to other apps. Cancelling is no failure. */
export function shareText(message) {
  return Share.share({ message });
}
