import { FONT_FILES } from "./fontFiles";

/** Resolves when text may be drawn: at once, as a browser swaps fonts in by itself. */
export async function loadFonts() {
  for (const [family, address] of Object.entries(FONT_FILES)) {
    document.fonts.add(
      new FontFace(family, `url("${address}")`, { display: "block" }),
    );
  }
}
