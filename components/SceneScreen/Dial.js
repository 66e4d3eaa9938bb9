import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { PIXEL_SIZES } from "../../constants/typography";
import { useDialPhase } from "../../hooks/SceneScreen/useDial";
import Words from "../../ui/Words";
import DialRing from "./DialRing";
import Digits from "./Digits";
import Glass from "./pixels/Glass";
import SetPips from "./SetPips";
import TodayTotal from "./TodayTotal";

// Words take the paler `ink`, which lets the dial's glass be thin.
const FOCUS = { color: COLORS.focus, ink: COLORS.paleFocus };
const PAUSE = { color: COLORS.fire, ink: COLORS.paleFire };
const PHASES = {
  ready: { title: "Ready", color: COLORS.text, ink: COLORS.brightText },
  focus: { title: "Focusing", ...FOCUS },
  break: { title: "On a break", ...PAUSE },
  breakOver: { title: "Break is over", ...PAUSE },
  rest: { title: "Resting", ...PAUSE },
  restOver: { title: "Rest is over", ...PAUSE },
};

function Title({ style }) {
  const { title, ink } = PHASES[useDialPhase()];
  return (
    <Words
      kind="tag"
      aria-live="polite"
      color={ink}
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

function lineSizeIn(size) {
  if (size > 190) return PIXEL_SIZES.heading;
  return size > 138 ? PIXEL_SIZES.tag : PIXEL_SIZES.small;
}

/** Each part follows the timer by itself, so a tap redraws only those that change. */
function Dial({ size }) {
  const lineStyle = { fontSize: lineSizeIn(size) };
  return (
    <View testID="dial" style={[styles.dial, { width: size, height: size }]}>
      <Glass height={size} color={COLORS.pane} rim={COLORS.rim} />
      <Ring size={size} />
      <Title style={[lineStyle, styles.title]} />
      <Digits dialSize={size} />
      <TodayTotal lineStyle={lineStyle} style={styles.total} />
      <SetPips dialSize={size} />
    </View>
  );
}

export default memo(Dial);

const styles = StyleSheet.create({
  dial: { alignItems: "center", justifyContent: "center" },
  title: { bottom: "65%", position: "absolute" },
  total: { position: "absolute", top: "64%" },
});
