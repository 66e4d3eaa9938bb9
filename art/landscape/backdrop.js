import { BACKDROP, FAR_SHORE } from "../../constants/meadow.js";
import { LIGHTS } from "../../constants/sky.js";
import { createCanvas } from "../canvas.js";
import { inkColor, litBy } from "../lighting.js";
import { ditherStep, hash, noise, wrap } from "../noise.js";
import { createPicture, mix, rgb } from "../picture.js";

const period = BACKDROP.width;

// Each peak is [x, y], from the back of its range to the front.
// prettier-ignore
const FAR_PEAKS = [[-170, -100], [-118, -105], [-70, -92], [2, -97], [74, -93], [128, -106], [176, -96]];
// prettier-ignore
const NEAR_PEAKS = [[-146, -102], [-96, -94], [27, -99], [-24, -105], [102, -100], [158, -92]];

function paintPeak(canvas, [peakX, peakY], { haze, snowLine }) {
  for (let x = canvas.left; x < canvas.left + period; x++) {
    const across = wrap(x - peakX + period / 2, period) - period / 2;
    const crags =
      (noise(x, 0, { wide: 8, seed: peakX, period }) - 0.5) *
      Math.min(6, Math.abs(across) * 0.6);
    const skyline = Math.round(peakY + Math.abs(across) ** 0.9 * 1.08 + crags);
    for (let y = skyline; y < FAR_SHORE; y++) {
      const down = y - peakY;
      const ridge =
        (Math.abs(wrap(down + peakX, 12) - 6) - 2) * Math.min(1, down / 8) +
        down * 0.16;
      const gully = noise(across - Math.sign(across - ridge) * down * 0.7, y, {
        wide: 3,
        tall: 16,
        seed: peakY,
      });
      const face =
        across < ridge ? (gully < 0.68 ? 0 : 1) : gully > 0.76 ? 1 : 2;
      const isSnow =
        y < snowLine + (gully - 0.5) * 12 + (wrap(x, 3) === 0 ? 1 : 0);
      const mist = Math.max(0, ditherStep((y + 84) / 5, x, y, 0.4)) * 0.1;
      canvas.put(x, y, (isSnow ? "wwA" : "M6m")[face], {
        haze: Math.min(0.85, haze + mist),
      });
    }
  }
}

function paintForest(canvas, { rise, tallest, inks, haze, seed }) {
  for (let root = 0; root < period; root += 3) {
    const hill = Math.round(noise(root, 0, { wide: 48, seed, period }) * rise);
    const height =
      3 +
      Math.round(
        hash(root, 0, seed) *
          tallest *
          (0.4 + noise(root, 0, { wide: 16, seed, period })),
      );
    const top = FAR_SHORE - hill - height;
    for (let y = top; y < FAR_SHORE; y++) {
      const reach = Math.min(
        3,
        Math.floor((y - top + 1) / 3) +
          ((y - top) % 3 === 1 && y - top > 3 ? 1 : 0),
      );
      for (let across = -reach; across <= reach; across++) {
        const isLit = across < 0 && y - top < 7;
        canvas.put(
          canvas.left + wrap(root + across, period),
          y,
          inks[isLit ? 0 : 1],
          { haze },
        );
      }
    }
  }
}

function farLand() {
  const canvas = createCanvas({ ...BACKDROP, left: -period / 2 });
  for (const peak of FAR_PEAKS)
    paintPeak(canvas, peak, { haze: 0.56, snowLine: -98 });
  for (const peak of NEAR_PEAKS)
    paintPeak(canvas, peak, { haze: 0, snowLine: -91 });
  paintForest(canvas, {
    rise: 9,
    tallest: 3,
    inks: "77",
    haze: 0.3,
    seed: 1,
  });
  paintForest(canvas, { rise: 2, tallest: 6, inks: "gN", haze: 0.12, seed: 2 });
  return canvas;
}

/** Mountains and a line of trees, mirrored in the lake before them. */
export function backdrop(light) {
  const land = farLand();
  const colorOf = litBy(light);
  const [sky, horizon] = [rgb(LIGHTS[light].sky), rgb(LIGHTS[light].horizon)];

  function lakeAt(x, y) {
    const out = y - FAR_SHORE;
    const ripple = noise(x, y, { wide: 12, tall: 1, seed: 5, period });
    if (out === 0 || ripple > 0.9)
      return mix(horizon, inkColor("a", light), 0.4);
    const shallows = Math.min(3, ditherStep(out / 5, x, y)) / 3;
    const water = mix(
      mix(horizon, sky, 0.35 + shallows * 0.65),
      inkColor("D", light),
      0.3 + shallows * 0.25,
    );
    const isTreeMirrored =
      out < 3 + noise(x + (y % 2) * 2, 0, { wide: 3, seed: 2, period }) * 5 &&
      ripple < 0.72;
    return isTreeMirrored ? mix(water, inkColor("N", light), 0.55) : water;
  }

  return createPicture(BACKDROP.width, BACKDROP.height, (column, row) => {
    const [x, y] = [land.left + column, land.top + row];
    if (y >= FAR_SHORE) return lakeAt(x, y);
    return land.at(x, y) && colorOf(land.at(x, y));
  });
}
