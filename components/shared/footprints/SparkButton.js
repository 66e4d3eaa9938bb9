import { StyleSheet, View } from "react-native";

import { COLORS } from "../../../constants/colors";
import { CORNERS } from "../../../constants/corners";
import { SPACING } from "../../../constants/spacing";
import { toggleSpark, useIsSparked } from "../../../stores/firewood/sparkStore";
import Icon from "../../../ui/Icon";
import Touchable from "../../../ui/Touchable";

/** Lies over a whole footprint: one tap sends a spark, and another takes it back. `wordsId` is the view that says whose. */
export default function SparkButton({
  footprint: { id, displayName },
  wordsId,
}) {
  const isSparked = useIsSparked(id);
  return (
    <Touchable
      label="Send a spark"
      accessibilityHint={`To ${displayName}`}
      aria-describedby={wordsId}
      isChosen={isSparked}
      // A list hands its rows from one footprint to another, perhaps under a finger.
      meaning={id}
      secondTap="ignored"
      onPress={() => toggleSpark(id)}
      style={styles.button}
    >
      <View style={[styles.mark, isSparked && styles.lit]}>
        <Icon
          name={isSparked ? "sparkles" : "sparkles-outline"}
          size={18}
          color={isSparked ? COLORS.textOnBright : COLORS.fire}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...StyleSheet.absoluteFill,
    alignItems: "flex-end",
    borderRadius: CORNERS.card,
    justifyContent: "center",
    paddingRight: SPACING.small,
  },
  mark: {
    backgroundColor: COLORS.veil,
    borderRadius: CORNERS.round,
    padding: SPACING.small,
  },
  lit: { backgroundColor: COLORS.fire },
});
