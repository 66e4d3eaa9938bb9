import { StyleSheet, View } from "react-native";

import { TONES } from "../constants/colors";
import { CORNERS } from "../constants/corners";
import { SPACING } from "../constants/spacing";

/** A rounded panel, tinted by a tone of constants/colors. One that `isLine` holds a row whose parts bring their own padding. */
export default function Card({ tone = "focus", isLine, style, ...props }) {
  return (
    <View
      style={[
        styles.card,
        isLine && styles.line,
        { backgroundColor: TONES[tone].card },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: CORNERS.card,
    gap: SPACING.medium,
    padding: SPACING.medium,
  },
  line: {
    alignItems: "center",
    flexDirection: "row",
    gap: 0,
    padding: SPACING.hair,
  },
});
