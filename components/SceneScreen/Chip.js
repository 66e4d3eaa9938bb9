import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { CORNERS } from "../../constants/corners";
import { SPACING } from "../../constants/spacing";
import Icon from "../../ui/Icon";
import Words from "../../ui/Words";

/** A few words over the scenery. */
export default function Chip({ icon, color, children, ...props }) {
  return (
    <View style={styles.chip} {...props}>
      <Icon name={icon} size={16} color={color} />
      <Words
        kind="tag"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.words}
      >
        {children}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: "center",
    backgroundColor: COLORS.glass,
    borderRadius: CORNERS.round,
    flexDirection: "row",
    flexShrink: 1,
    gap: SPACING.tight + SPACING.hair,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.tight,
  },
  words: { flexShrink: 1 },
});
