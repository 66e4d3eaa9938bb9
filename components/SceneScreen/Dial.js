import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { CORNERS } from "../../constants/corners";
import { PIXEL_SIZES } from "../../constants/typography";
import { useDialPhase } from "../../hooks/SceneScreen/useDial";
import { useTodayStore } from "../../stores/sessions/todayStore";
import { useProfileStore } from "../../stores/settings/profileStore";
import Words from "../../ui/Words";
import DialRing from "./DialRing";
import Digits from "./Digits";
import SetPips from "./SetPips";

const PHASES = {
  ready: { title: "Ready", color: COLORS.text },
  focus: { title: "Focusing", color: COLORS.focus },
  break: { title: "On a break", color: COLORS.fire },
  breakOver: { title: "Break is over", color: COLORS.fire },
  rest: { title: "Resting", color: COLORS.fire },
  restOver: { title: "Rest is over", color: COLORS.fire },
};

function TodayMinutes({ style }) {
  const { isKnown, minutes, isNight } = useTodayStore();
  const goalMinutes = useProfileStore((profile) => profile.goalMinutes);
  return (
    <Words
      kind="tag"
      testID={isKnown ? "today-minutes" : undefined}
      color={isNight ? COLORS.goal : COLORS.text}
      maxFontSizeMultiplier={1.1}
      accessibilityHint="Today, against your goal"
      style={style}
    >
      {isKnown ? `${minutes} / ${goalMinutes} min` : " "}
    </Words>
  );
}

function Title({ style }) {
  const { title, color } = PHASES[useDialPhase()];
  return (
    <Words
      kind="tag"
      aria-live="polite"
      color={color}
      maxFontSizeMultiplier={1.1}
      style={style}
    >
      {title}
    </Words>
  );
}

function Ring({ size }) {
  return <DialRing size={size} color={PHASES[useDialPhase()].color} />;
}

/** Each part follows the timer by itself, so a tap redraws only those that change. */
export default function Dial({ size }) {
  const lineStyle = size > 190 && styles.largerLine;
  return (
    <View style={[styles.dial, { width: size, height: size }]}>
      <Ring size={size} />
      <Title style={lineStyle} />
      <Digits dialSize={size} />
      <TodayMinutes style={lineStyle} />
      <SetPips dialSize={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    alignItems: "center",
    backgroundColor: COLORS.glass,
    borderRadius: CORNERS.round,
    justifyContent: "center",
  },
  largerLine: { fontSize: PIXEL_SIZES.heading },
});
