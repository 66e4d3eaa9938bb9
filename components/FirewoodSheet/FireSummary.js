import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { CORNERS } from "../../constants/corners";
import { LIGHTS } from "../../constants/sky";
import { SPACING } from "../../constants/spacing";
import { HIGHEST_FIRE_LEVEL } from "../../rules/fire";
import Words from "../../ui/Words";
import { describeNextStep, FIRE_NAMES } from "../../utils/describeCamp";
import { formatCount } from "../../utils/format";
import FirePicture from "../shared/FirePicture";
import GoalBar from "../shared/GoalBar";

const PICTURE_SIZE = 120;

/** The fire under a night sky, with `children` beside it. */
export function FireVignette({ level, children }) {
  return (
    <View style={styles.vignette}>
      <View style={styles.picture}>
        <View style={styles.ground} />
        <FirePicture level={level} size={PICTURE_SIZE} isAnimated />
      </View>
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
  picture: {
    backgroundColor: LIGHTS.night.sky,
    borderRadius: CORNERS.card,
    overflow: "hidden",
  },
  ground: {
    backgroundColor: LIGHTS.night.grass,
    bottom: 0,
    height: 44,
    position: "absolute",
    width: "100%",
  },
  words: { flex: 1, gap: SPACING.tight },
});
