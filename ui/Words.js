import { StyleSheet, Text } from "react-native";

import { COLORS } from "../constants/colors";
import { PIXEL_FONT, PIXEL_SIZES, TEXT_SIZES } from "../constants/typography";

const HEADING_LEVELS = { title: 1, heading: 2 };
// Headings begin large, so large text grows them less.
const MOST_HEADING_SCALE = 1.75;

/** All text. `kind` is title, heading, tag, body, strong, small or caption. */
export default function Words({
  kind = "body",
  color,
  isCentered,
  style,
  ...props
}) {
  const level = HEADING_LEVELS[kind];
  return (
    <Text
      role={level && "heading"}
      aria-level={level}
      maxFontSizeMultiplier={level && MOST_HEADING_SCALE}
      style={[
        styles.bounded,
        styles[kind],
        color && { color },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // In a browser, a word wider than its parent would otherwise not break.
  bounded: { maxWidth: "100%" },
  title: {
    color: COLORS.text,
    fontFamily: PIXEL_FONT,
    fontSize: PIXEL_SIZES.title,
  },
  heading: {
    color: COLORS.text,
    fontFamily: PIXEL_FONT,
    fontSize: PIXEL_SIZES.heading,
  },
  tag: {
    color: COLORS.text,
    fontFamily: PIXEL_FONT,
    fontSize: PIXEL_SIZES.tag,
  },
  body: { color: COLORS.text, fontSize: TEXT_SIZES.body, lineHeight: 22 },
  strong: {
    color: COLORS.text,
    fontSize: TEXT_SIZES.body,
    fontWeight: "600",
    lineHeight: 22,
  },
  small: {
    color: COLORS.quietText,
    fontSize: TEXT_SIZES.small,
    lineHeight: 20,
  },
  caption: {
    color: COLORS.quietText,
    fontSize: TEXT_SIZES.caption,
    lineHeight: 16,
  },
  centered: { textAlign: "center" },
});
