import { loadAsync } from "expo-font";

import { FONT_FILES } from "./fontFiles";

/** Resolves when text may be drawn: on a phone, once the fonts have loaded. */
export async function loadFonts() {
  await loadAsync(FONT_FILES).catch(console.warn);
}
