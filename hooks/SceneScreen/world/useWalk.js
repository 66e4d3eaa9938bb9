import { useEffect, useState } from "react";
import { useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { onBeat, onHalfBeat } from "../../../utils/metronome";
import { placeAt } from "../../../utils/world/movement";
import { shifted } from "../../../utils/world/shifted";

/** The style that puts a walker in its place, and moves it on the beat, or twice a beat if it carries a log. */
export default function useWalk({ x, y, leg, pose }, { pixel, isStill }) {
  const [start] = useState(leg?.from ?? { x, y });
  const place = useSharedValue(start);
  const onStep = pose === "carry" ? onHalfBeat : onBeat;

  // It is placed anew on waking too: a phone may forget a style set just before it slept.
  useEffect(() => {
    const step = () => place.set(placeAt({ x, y, leg }, performance.now()));
    step();
    if (leg && !isStill) return onStep(step);
  }, [place, x, y, leg, isStill, onStep]);

  return useAnimatedStyle(() => shifted(place.get().x, place.get().y, pixel));
}
