import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { css, steps } from "react-native-reanimated";

import SheetFrames from "./SheetFrames";

// A browser wakes the main thread whenever an animation starts over, so one
// animation holds many loops. Every sprite's number of frames divides this.
const BEATS = 48;
const BEATS_TO_A_BLINK = 12;
const ONE_STEP = steps(1);

const knownKeyframes = {};

function keyframesFor(frames, isBlink) {
  const frameAt = (beat) =>
    isBlink ? Number((beat + 1) % BEATS_TO_A_BLINK === 0) : beat % frames;
  const stopAt = (beat) => [
    beat / BEATS,
    { transform: [{ translateX: `${(-100 * frameAt(beat)) / frames}%` }] },
  ];
  return (knownKeyframes[[frames, isBlink]] ??= css.keyframes(
    Object.fromEntries(
      Array.from({ length: BEATS + 1 }, (_, beat) => stopAt(beat)),
    ),
  ));
}

/**
 * Plays frames of a sheet, by default a whole row, by sliding them past a
 * window. `isBlink` shows the second of two only now and then, `playsOnce` stops
 * on the last, and `lead`, from 0 to 1, keeps sprites out of step with each other.
 */
function Sprite({
  sheet,
  pixel,
  first,
  frames = sheet.width / sheet.frameWidth,
  frameMs,
  lead = 0,
  isBlink = false,
  playsOnce,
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
          animationName: keyframesFor(frames, isBlink),
          animationDuration: BEATS * frameMs,
          animationDelay: -Math.round(lead * (BEATS_TO_A_BLINK - 1) * frameMs),
          animationTimingFunction: ONE_STEP,
          animationIterationCount: playsOnce
            ? (frames - 0.5) / BEATS
            : "infinite",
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
