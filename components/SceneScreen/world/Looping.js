import { PixelRatio } from "react-native";
import { useAnimatedStyle } from "react-native-reanimated";

import { BEAT_MS } from "../../../utils/metronome";
import { alongPath } from "../../../utils/world/movement";
import { shifted } from "../../../utils/world/shifted";
import { useBeat } from "../../shared/pictures/Beat";
import Moving from "../../shared/pictures/Moving";
import { FULL_OPACITY } from "../../shared/pictures/pixelStyles";

/**
 * Takes its children along a `path` of stops, each `{ x, y, opacity }` in art
 * pixels, once in `ms` and for ever. It runs `lead` of a loop ahead.
 * It moves on every other beat, unless it `isQuick`.
 */
export default function Looping({
  path,
  ms,
  lead = 0,
  isQuick = false,
  pixel,
  style,
  children,
}) {
  const beat = useBeat()[isQuick ? "beat" : "evenBeat"];
  const deviceScale = PixelRatio.get();
  const moving = useAnimatedStyle(() => {
    const share = ((beat.get() * BEAT_MS) / ms + lead) % 1;
    const { x, y, opacity } = alongPath(path, share);
    const crisp = (distance) => Math.round(distance * pixel * deviceScale);
    return {
      ...shifted(crisp(x), crisp(y), 1 / deviceScale),
      opacity: opacity * FULL_OPACITY,
    };
  });
  return <Moving style={[style, moving]}>{children}</Moving>;
}
