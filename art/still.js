import {
  BACKDROP,
  FIRE_FRAME,
  SKY_GLOW,
  TILE,
  tileKind,
} from "../constants/meadow.js";
import { LIGHTS } from "../constants/sky.js";
import { STILL } from "../constants/still.js";
import { figureLight } from "../utils/world/lights.js";
import { createPicture, mix } from "./picture.js";

function colorIn({ width, height, data }, x, y) {
  if (x < 0 || x >= width || y < 0 || y >= height) return null;
  const start = (y * width + x) * 4;
  return data[start + 3] > 0 ? [...data.subarray(start, start + 4)] : null;
}

/** A layer of strips side by side, with strip 0 centred on the fire, as the World lays them. */
function strips({ width, top }, sheetAt) {
  return (x, y) => {
    const index = Math.floor(x / width + 0.5);
    return colorIn(sheetAt(index), x - (index - 0.5) * width, y - top);
  };
}

function over(below, above) {
  if (!below || !above) return above ?? below;
  const [back, front] = [below[3] / 255, above[3] / 255];
  const alpha = front + back * (1 - front);
  return [...mix(below.slice(0, 3), above, front / alpha), alpha * 255];
}

function meadowStill(sheets, light) {
  const hearth = sheets[`fire0-${figureLight(light)}`];
  const layers = [
    strips(SKY_GLOW, () => sheets[`glow-${light}`]),
    strips(BACKDROP, () => sheets[`backdrop-${light}`]),
    strips(TILE, (index) => sheets[`${tileKind(index)}-${light}`]),
    (x, y) => {
      const [column, row] = [x + FIRE_FRAME.width / 2, y + FIRE_FRAME.baseY];
      const isInFirstFrame =
        column < FIRE_FRAME.width && row < FIRE_FRAME.height;
      return isInFirstFrame ? colorIn(hearth, column, row) : null;
    },
  ];
  return createPicture(STILL.width, STILL.height, (column, row) =>
    layers
      .map((colorAt) => colorAt(STILL.left + column, STILL.top + row))
      .reduce(over),
  );
}

/** The empty meadow and its cold hearth under each light, put together from the scene's own `sheets`. The sky is left clear. */
export function stillSheets(sheets) {
  return Object.fromEntries(
    Object.keys(LIGHTS).map((light) => [
      `meadow-${light}`,
      meadowStill(sheets, light),
    ]),
  );
}
