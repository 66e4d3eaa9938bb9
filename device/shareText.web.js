// expo-clipboard answers true even when a browser has refused.
export { default as copyText } from "copy-to-clipboard";

/** Whether there is a share sheet. It needs https, and some desktop browsers have none. */
export const HAS_SHARE_SHEET = Boolean(navigator.share);

/** Offers a text to other apps. Cancelling is no failure. */
export function shareText(text) {
  return navigator.share({ text }).catch((error) => {
    if (error.name !== "AbortError") throw error;
  });
}
