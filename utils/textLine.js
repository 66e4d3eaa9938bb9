import { OWN_LINE_HEIGHTS } from "../constants/typography";

/**
 * The style of one line of text, centred in `height`. iOS pushes text up when
 * its lineHeight is below the font's own, so margins take up the difference.
 */
export function textLine({ fontFamily, fontSize, height }) {
  const ownHeight = fontSize * OWN_LINE_HEIGHTS[fontFamily];
  const overhang = Math.max(0, Math.ceil((ownHeight - height) / 2));
  return {
    fontFamily,
    fontSize,
    lineHeight: height + 2 * overhang,
    marginVertical: -overhang,
  };
}
