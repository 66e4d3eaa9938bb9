import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { HIGHEST_FIRE_LEVEL } from "../../rules/firewood/fire";
import Icon from "../../ui/Icon";
import Words from "../../ui/Words";
import { describeNextStep, FIRE_NAMES } from "../../utils/describeCamp";

/** The fire's level as flames, and what it takes to raise it. */
export default function FireSummary({ fire }) {
  const { fireLevel } = fire;
  return (
    <View style={styles.line}>
      <View
        accessible
        role="img"
        aria-label={`${FIRE_NAMES[fireLevel]}, level ${fireLevel} of ${HIGHEST_FIRE_LEVEL}`}
        style={styles.flames}
      >
        {Array.from({ length: HIGHEST_FIRE_LEVEL }, (_, index) => (
          <Icon
            key={index}
            name={index < fireLevel ? "flame" : "flame-outline"}
            size={18}
            color={index < fireLevel ? COLORS.fire : COLORS.spent}
          />
        ))}
      </View>
      <Words
        kind="small"
        color={COLORS.paleFire}
        aria-live="polite"
        style={styles.words}
      >
        {describeNextStep(fire)}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: "center", flexDirection: "row", gap: SPACING.small },
  flames: { flexDirection: "row" },
  words: { flex: 1 },
});
