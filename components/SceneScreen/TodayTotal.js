import { StyleSheet } from "react-native";

import { COLORS } from "../../constants/colors";
import { openSheet } from "../../stores/navigation/navigationStore";
import { useTodayStore } from "../../stores/sessions/todayStore";
import { useProfileStore } from "../../stores/settings/profileStore";
import Touchable from "../../ui/Touchable";
import Words from "../../ui/Words";
import { formatProgress } from "../../utils/format";

/** Today's minutes against the goal, in two lines of `lineStyle`. It opens the goal. */
export default function TodayTotal({ lineStyle, style }) {
  const { isKnown, minutes, isNight } = useTodayStore();
  const goalMinutes = useProfileStore((profile) => profile.goalMinutes);
  if (!isKnown) return null;
  const total = formatProgress(minutes, goalMinutes);
  const line = {
    kind: "tag",
    color: isNight ? COLORS.paleGoal : COLORS.brightText,
    maxFontSizeMultiplier: 1.1,
  };
  return (
    <Touchable
      label={`${total} today, set your goal`}
      onPress={() => openSheet("Goal")}
      style={[styles.total, style]}
    >
      <Words {...line} testID="today-minutes" style={lineStyle}>
        {total}
      </Words>
      <Words
        {...line}
        style={{
          fontSize: Math.max(14, lineStyle.fontSize * 0.8),
          marginTop: -lineStyle.fontSize / 5,
        }}
      >
        today
      </Words>
    </Touchable>
  );
}

const styles = StyleSheet.create({ total: { alignItems: "center" } });
