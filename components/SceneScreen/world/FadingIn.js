import { useState } from "react";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useBeat } from "../../shared/pictures/Beat";

const BEATS = 7;

/** Fades in on the beat, for what comes too often to be drawn at the display's rate. */
export default function FadingIn({ isStill, style, children }) {
  const { beat, readBeat } = useBeat();
  const [firstBeat] = useState(isStill ? -BEATS : readBeat);
  const fading = useAnimatedStyle(() => ({
    opacity: isStill ? 1 : Math.min(1, (beat.get() - firstBeat) / BEATS),
  }));
  return <Animated.View style={[style, fading]}>{children}</Animated.View>;
}
