import { useCallback, useEffect, useMemo } from "react";
import { PixelRatio } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import {
  cancelAnimation,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { clamp } from "../../../rules/input/clamp";
import { CAMERA_STEP } from "../../../utils/world/view";

const DRAG_SLOP = 8;
const GLIDE_MS = 550;

/** Pans the meadow between `least` and `most` art pixels, and tells `onMove` roughly where it is. */
export default function useCamera({ least, most, pixel, isStill, onMove }) {
  const x = useSharedValue(0);
  const deviceScale = PixelRatio.get();

  const glideTo = useCallback(
    (goal) => {
      const reachable = clamp(goal, least, most);
      x.set(
        isStill ? reachable : withTiming(reachable, { duration: GLIDE_MS }),
      );
    },
    [x, least, most, isStill],
  );
  const glideBy = useCallback(
    (distance) => glideTo(x.get() + distance),
    [x, glideTo],
  );
  const shiftBy = useCallback(
    (points) => x.set(clamp(x.get() + points / pixel, least, most)),
    [x, pixel, least, most],
  );

  useEffect(() => {
    if (x.get() < least || x.get() > most) glideTo(x.get());
  }, [x, least, most, glideTo]);

  useAnimatedReaction(
    () => Math.round(x.get() / CAMERA_STEP) * CAMERA_STEP,
    (step, earlierStep) => {
      if (step !== earlierStep) scheduleOnRN(onMove, step);
    },
  );

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .enabled(least < most)
        .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
        .onStart(() => cancelAnimation(x))
        .onChange(({ changeX }) =>
          x.set(Math.max(least, Math.min(most, x.get() - changeX / pixel))),
        )
        .onEnd(({ velocityX }) => {
          if (!isStill)
            x.set(
              withDecay({ velocity: -velocityX / pixel, clamp: [least, most] }),
            );
        }),
    [x, least, most, pixel, isStill],
  );

  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: -Math.round(x.get() * pixel * deviceScale) / deviceScale },
    ],
  }));

  return { drag, style, glideTo, glideBy, shiftBy };
}
