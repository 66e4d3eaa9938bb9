import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { HIGHEST_FIRE_LEVEL } from "../../rules/firewood/fire";
import Words from "../../ui/Words";
import { describeNextStep, FIRE_NAMES } from "../../utils/describeCamp";
import { formatCount } from "../../utils/format";
import GoalBar from "../shared/members/GoalBar";
import FireVignettePicture from "./FireVignettePicture";

/** The fire under a night sky, with `children` beside it. */
export function FireVignette({ level, children }) {
  return (
    <View style={styles.vignette}>
      <FireVignettePicture level={level} />
      <View style={styles.words}>{children}</View>
    </View>
  );
}

export default function FireSummary({ fire }) {
  const { fireLevel, logCount, memberCount } = fire;
  return (
    <FireVignette level={fireLevel}>
      <Words kind="heading" color={fireLevel ? COLORS.fire : COLORS.text}>
        {FIRE_NAMES[fireLevel]}
      </Words>
      <GoalBar
        share={fireLevel / HIGHEST_FIRE_LEVEL}
        count={HIGHEST_FIRE_LEVEL}
        color={COLORS.fire}
      />
      <Words kind="small" color={COLORS.text} aria-live="polite">
        {`Level ${fireLevel} of ${HIGHEST_FIRE_LEVEL}. ${describeNextStep(fire)}`}
      </Words>
      <Words kind="caption">{`${formatCount(logCount, "log")} today · ${formatCount(memberCount, "member")}`}</Words>
    </FireVignette>
  );
}

const styles = StyleSheet.create({
  vignette: { alignItems: "center", flexDirection: "row", gap: SPACING.medium },
  words: { flex: 1, gap: SPACING.tight },
});
