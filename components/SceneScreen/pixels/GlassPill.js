import { use } from "react";
import { StyleSheet, View } from "react-native";

import { CHIP_HEIGHT, SPACING } from "../../../constants/spacing";
import { ArtPixel } from "./ArtPixel";
import Glass from "./Glass";

/** A low row of things on glass. One that `isRound` holds only an icon. */
export default function GlassPill({
  color,
  rim,
  isRound,
  style,
  children,
  ...props
}) {
  const pixel = use(ArtPixel);
  const height = Math.round(CHIP_HEIGHT / pixel) * pixel;
  const width = isRound ? { width: height } : styles.padded;
  return (
    <View style={[styles.pill, { height }, width, style]} {...props}>
      <Glass height={height} color={color} rim={rim} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignItems: "center",
    flexDirection: "row",
    flexShrink: 1,
    gap: SPACING.tight + SPACING.hair,
    justifyContent: "center",
    maxWidth: "100%",
  },
  padded: { paddingHorizontal: SPACING.medium },
});
