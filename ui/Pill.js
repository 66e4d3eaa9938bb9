import { StyleSheet, View } from "react-native";

import { COLORS, TONES } from "../constants/colors";
import { CORNERS } from "../constants/corners";
import { SPACING } from "../constants/spacing";
import Words from "./Words";

export default function Pill({ tone = "focus", children }) {
  return (
    <View style={styles.pill}>
      <Words kind="caption" color={TONES[tone].accent} style={styles.text}>
        {children}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    backgroundColor: COLORS.veil,
    borderRadius: CORNERS.round,
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.hair,
  },
  text: { fontWeight: "600" },
});
