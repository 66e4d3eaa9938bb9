import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { CORNERS } from "../../constants/corners";
import { SPACING, TOUCH_TARGET } from "../../constants/spacing";
import { useShownSubject } from "../../hooks/shared/useSubjects";
import { openSheet } from "../../stores/navigation/navigationStore";
import Icon from "../../ui/Icon";
import Touchable from "../../ui/Touchable";
import Words from "../../ui/Words";

const CHIP_HEIGHT = 28;

/** The present subject, hung under the dial. With none it is only a small tag. */
export default function SubjectChip() {
  const name = useShownSubject();
  return (
    <Touchable
      label={`Subject: ${name ?? "none"}`}
      onPress={() => openSheet("Subject")}
      style={styles.target}
    >
      <View style={[styles.chip, name && styles.named]}>
        <Icon
          name={name ? "pricetag" : "pricetag-outline"}
          size={14}
          color={name ? COLORS.focus : COLORS.quietText}
        />
        {name && (
          <Words
            kind="small"
            color={COLORS.text}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.name}
          >
            {name}
          </Words>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: "center",
    justifyContent: "center",
    marginTop: SPACING.tight - (TOUCH_TARGET - CHIP_HEIGHT) / 2,
    maxWidth: 220,
  },
  chip: {
    alignItems: "center",
    backgroundColor: COLORS.glass,
    borderRadius: CORNERS.round,
    flexDirection: "row",
    gap: SPACING.tight + SPACING.hair,
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: CHIP_HEIGHT,
    minWidth: CHIP_HEIGHT,
  },
  named: { paddingHorizontal: SPACING.medium },
  name: { flexShrink: 1, fontWeight: "600" },
});
