import { VIGNETTE } from "../../constants/meadow.js";
import { LIGHTS } from "../../constants/sky.js";
import { createCanvas, mirrored } from "../canvas.js";
import { inkColor, litByFlames } from "../lighting.js";
import { ditherStep, hash, noise } from "../noise.js";
import {
  createPicture,
  develop,
  mix,
  paste,
  rgb,
  sheetOf,
} from "../picture.js";
import { paintEarth } from "./ground.js";
import { pine } from "./trees.js";

const HORIZON = -13;
const LIGHT_REACH = 0.56;

// Each is [x, height], from the back to the front.
// prettier-ignore
const PINES = [[-9, 17], [10, 15], [-18, 24], [19, 26], [-27, 36], [28, 33]];

function nightSky() {
  const { zenith, horizon } = LIGHTS.night;
  return createPicture(VIGNETTE.width, VIGNETTE.height, (x, y) => {
    if (hash(x, y, 3) > 0.988) return inkColor(hash(x, y, 4) > 0.6 ? "w" : "m");
    return mix(
      rgb(zenith),
      rgb(horizon),
      Math.min(1, ditherStep(y / 7, x, y) / 5),
    );
  });
}

function clearing() {
  const canvas = createCanvas(VIGNETTE);
  canvas.fill(
    (x, y) =>
      y + hash(x) * 2 > HORIZON &&
      (noise(x, y + (x & 1), { wide: 8, tall: 4 }) > 0.55 ? "G" : "2"),
  );
  paintEarth(canvas, [[0, 2, 25, 11]]);
  for (const [x, height] of PINES) {
    const rows = x < 0 ? mirrored(pine(height, height)) : pine(height, height);
    const foot = HORIZON + Math.round(height / 6);
    canvas.stamp(rows, x - (rows[0].length >> 1), foot - height, { foot });
  }
  return canvas;
}

/** A close view of the clearing by night, without its fire, lit by each level in turn. */
export function vignettes() {
  const land = clearing();
  return sheetOf(
    [0, 1, 2, 3].map((level) =>
      paste(
        nightSky(),
        develop(land, litByFlames([], level, LIGHT_REACH)),
        0,
        0,
      ),
    ),
  );
}
