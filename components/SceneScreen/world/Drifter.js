import Animated, { steps } from "react-native-reanimated";

import { placedAt } from "../../../utils/world/layout";
import { looping, shifted } from "./motion";

/** Carries something `width` art pixels wide across the screen at `y`, and `gap` further, again and again. */
export default function Drifter({
  layout: { pixel, halfWidth },
  width,
  y,
  gap = 0,
  msPerPixel,
  lead,
  isStill,
  children,
}) {
  const journey = halfWidth * 2 + width + gap;
  const drift = { from: shifted(0, 0, pixel), to: shifted(journey, 0, pixel) };
  return (
    <Animated.View
      style={[
        placedAt(-halfWidth - width, y, pixel),
        looping(drift, {
          ms: journey * msPerPixel,
          lead,
          timing: steps(Math.round(journey * pixel)),
          isStill,
        }),
      ]}
    >
      {children}
    </Animated.View>
  );
}
