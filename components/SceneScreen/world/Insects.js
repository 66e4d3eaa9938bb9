import { memo } from "react";

import { SHEETS } from "../../../assets/scene/sheets";
import { placedAt } from "../../../utils/world/layout";
import SheetFrames from "../../shared/pictures/SheetFrames";
import Sprite from "../../shared/pictures/Sprite";
import Looping from "./Looping";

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

function roundOf({ direction, glows }) {
  return ROUND.map(([x, y, brightness]) => ({
    x: x * direction,
    y,
    opacity: glows ? brightness : 1,
  }));
}

/** Butterflies by day, and fireflies from dusk. */
function Insects({ layout: { pixel, halfWidth }, light }) {
  const glows = light === "night" || light === "dusk";
  const places = glows
    ? FIREFLIES.slice(0, light === "dusk" ? 3 : undefined)
    : BUTTERFLIES;
  return places.map(([across, y], index) => (
    <Looping
      key={`${glows}-${index}`}
      path={roundOf({ direction: -Math.sign(across), glows })}
      ms={8000 + index * 900}
      lead={0.17 + index * 0.29}
      pixel={pixel}
      style={placedAt(Math.round(across * halfWidth), y, pixel)}
    >
      {glows ? (
        <SheetFrames sheet={SHEETS.firefly} pixel={pixel} />
      ) : (
        <Sprite
          sheet={SHEETS.butterflies}
          pixel={pixel}
          first={index * 2}
          beatsPerFrame={2}
        />
      )}
    </Looping>
  ));
}

export default memo(Insects);
