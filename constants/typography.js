import { FONT_FALLBACK } from "./fontFallback";

export const TEXT_SIZES = { caption: 12, small: 14, body: 16 };

export const ICON_FONT = "Ionicons";
export const PIXEL_FACE = "Jersey10_400Regular";
export const PIXEL_FONT = PIXEL_FACE + FONT_FALLBACK;
// The pixel font's em is 18⅔ of its own pixels, so these land on whole or half points.
export const PIXEL_SIZES = {
  small: 15.56,
  tag: 18.67,
  heading: 23.33,
  title: 28,
};

/** Each font's own line in ems, from the ascent and descent in its file. */
export const OWN_LINE_HEIGHTS = {
  [ICON_FONT]: 525 / 512,
  [PIXEL_FONT]: 1500 / 1400,
};
