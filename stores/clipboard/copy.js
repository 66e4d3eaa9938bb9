import { copyText } from "../../device/shareText";

/** Puts text on the clipboard, or throws words fit to show. `what` is its kind, such as "link". */
export async function copy(text, what) {
  if (!(await copyText(text).catch(console.warn)))
    throw new Error(
      `The ${what} couldn’t be copied. Select it to copy it yourself.`,
    );
}
