import { useState } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { SHEETS } from "../../../assets/scene/sheets";
import { depthAt, placedAt } from "../../../utils/world/layout";
import { shifted } from "../../../utils/world/shifted";
import Sprite from "../../shared/pictures/Sprite";

const CROSSING_MS = 1400;
const STOPS = 10;
const ARC_HEIGHT = 18;
// It comes to rest at the animal's paws, on the side that it faces.
const PAWS = { x: 10, y: -7 };

function arcFrom(x, y, pixel) {
  return Object.fromEntries(
    Array.from({ length: STOPS + 1 }, (_, stop) => {
      const left = 1 - stop / STOPS;
      const lift = ARC_HEIGHT * Math.sin(left * Math.PI);
      return [
        `${(stop * 100) / STOPS}%`,
        shifted(x * left, y * left - lift, pixel),
      ];
    }),
  );
}

/** A spark, which crosses `from` a place to the walker that it is for. */
export default function SparkLight({ from, to, pixel, isStill }) {
  const sheet = SHEETS.sparkLight;
  const half = sheet.frameWidth >> 1;
  const [x, y] = [to.x + PAWS.x * to.facing, to.y + PAWS.y];
  const [crossing] = useState(() => ({
    animationName: arcFrom(from.x - x, from.y + PAWS.y - y, pixel),
    animationDuration: CROSSING_MS,
    animationTimingFunction: "linear",
  }));
  return (
    <Animated.View
      testID="spark-light"
      style={[
        styles.light,
        placedAt(x - half, y - half, pixel),
        !isStill && crossing,
      ]}
    >
      <Sprite sheet={sheet} pixel={pixel} beatsPerFrame={2} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  light: { zIndex: depthAt(200), pointerEvents: "none" },
});
