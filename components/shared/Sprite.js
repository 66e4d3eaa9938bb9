import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { css, steps } from "react-native-reanimated";

import SheetFrames from "./SheetFrames";

const THROUGH_FRAMES = css.keyframes({
  from: { transform: [{ translateX: "0%" }] },
  to: { transform: [{ translateX: "-100%" }] },
});

const BRIEF_SECOND_FRAME = css.keyframes({
  "0%": { transform: [{ translateX: "0%" }] },
  "92%": { transform: [{ translateX: "-50%" }] },
  "100%": { transform: [{ translateX: "-50%" }] },
});

/**
 * Plays frames of a sheet, by default a whole row, by sliding them past a
 * window; `isBlink` gives the second of two only a moment. `lead` is the share of a loop by which it runs ahead of others.
 */
function Sprite({
  sheet,
  pixel,
  first,
  frames = sheet.width / sheet.frameWidth,
  frameMs,
  loops = "infinite",
  lead = 0,
  isBlink,
  isStill,
  fadeMs,
  style,
}) {
  const width = sheet.frameWidth * pixel;
  return (
    <View style={[styles.window, { width }, style]}>
      <Animated.View
        style={{
          width: frames * width,
          animationName: isBlink ? BRIEF_SECOND_FRAME : THROUGH_FRAMES,
          animationDuration: frames * frameMs,
          animationDelay: -Math.round(lead * frames * frameMs),
          animationTimingFunction: steps(isBlink ? 1 : frames),
          animationIterationCount: loops,
          animationFillMode: "forwards",
          animationPlayState: isStill ? "paused" : "running",
        }}
      >
        <SheetFrames
          sheet={sheet}
          pixel={pixel}
          first={first}
          frames={frames}
          fadeMs={fadeMs}
        />
      </Animated.View>
    </View>
  );
}

export default memo(Sprite);

const styles = StyleSheet.create({
  window: { overflow: "hidden", pointerEvents: "none" },
});
