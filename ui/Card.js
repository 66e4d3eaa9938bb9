import { StyleSheet, View } from "react-native";

import { TONES } from "../constants/colors";
import { CORNERS } from "../constants/corners";
import { SPACING } from "../constants/spacing";

/** A rounded panel, tinted by a tone of constants/colors. */
export default function Card({ tone = "focus", style, ...props }) {
  return (
    <View
      style={[styles.card, { backgroundColor: TONES[tone].card }, style]}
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
});
