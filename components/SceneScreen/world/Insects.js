import { memo } from "react";
import Animated from "react-native-reanimated";

import { SHEETS } from "../../../assets/scene/sheets";
import { placedAt } from "../../../utils/world/layout";
import SheetFrames from "../../shared/pictures/SheetFrames";
import Sprite from "../../shared/pictures/Sprite";
import { looping, shifted } from "./motion";

// Each is [share of the way from the middle to the edge, y].
const FIREFLIES = [
  [-0.85, -16],
  [0.8, -48],
  [0.86, 14],
  [-0.7, 52],
  [0.55, 56],
  [-0.2, -46],
  [-0.9, -60],
  [0.2, 70],
];
const BUTTERFLIES = [
  [0.7, -16],
  [-0.85, 20],
];

// Each stop of a round is [x, y, brightness].
const ROUND = [
  [0, 0, 0],
  [4, -4, 1],
  [9, -2, 1],
  [11, 3, 0.2],
  [6, 6, 1],
  [-1, 4, 0.9],
  [0, 0, 0],
];

function roundKeyframes({ pixel, direction, glows }) {
  return Object.fromEntries(
    ROUND.map(([x, y, brightness], index) => [
      `${Math.round((index / (ROUND.length - 1)) * 100)}%`,
      { ...shifted(x * direction, y, pixel), opacity: glows ? brightness : 1 },
    ]),
  );
}

/** Butterflies by day, and fireflies from dusk. */
function Insects({ layout: { pixel, halfWidth }, light, isStill }) {
  const glows = light === "night" || light === "dusk";
  const places = glows
    ? FIREFLIES.slice(0, light === "dusk" ? 3 : undefined)
    : BUTTERFLIES;
  return places.map(([across, y], index) => (
    <Animated.View
      key={`${glows}-${index}`}
      style={[
        placedAt(Math.round(across * halfWidth), y, pixel),
        looping(
          roundKeyframes({ pixel, direction: -Math.sign(across), glows }),
          { ms: 8000 + index * 900, lead: 0.17 + index * 0.29, isStill },
        ),
      ]}
    >
      {glows ? (
        <SheetFrames sheet={SHEETS.firefly} pixel={pixel} />
      ) : (
        <Sprite
          sheet={SHEETS.butterflies}
          pixel={pixel}
          first={index * 2}
          frameMs={220}
          isStill={isStill}
        />
      )}
    </Animated.View>
  ));
}

export default memo(Insects);
