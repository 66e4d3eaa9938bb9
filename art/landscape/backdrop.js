import { BACKDROP, FAR_SHORE } from "../../constants/meadow.js";
import { LIGHTS } from "../../constants/sky.js";
import { createCanvas, grid, recolored } from "../canvas.js";
import { inkColor, litBy } from "../lighting.js";
import { ditherStep, hash, noise, wrap } from "../noise.js";
import { SNOW } from "../palette.js";
import { createPicture, mix, rgb } from "../picture.js";
import { isSunOnRight } from "./shadows.js";

const MIST = rgb("#fff0ee");
const period = BACKDROP.width;

// Each peak is [x, y], from the back of its range to the front.
// prettier-ignore
const FAR_PEAKS = [[-170, -100], [-118, -105], [-70, -92], [2, -97], [74, -93], [128, -106], [176, -96]];
// prettier-ignore
const NEAR_PEAKS = [[-146, -102], [-96, -94], [27, -99], [-24, -105], [102, -100], [158, -92]];

// Far trees are pairs of inks, lit and shaded: the `pines`, and the round `crowns` among them.
// prettier-ignore
const FAR_SEASONS = {
  spring: { snowLine: -86, hills: "77", pines: "gN", crowns: ["hG", "pP", "Hh", "wp", "hG"] },
  summer: { snowLine: -94, hills: "77", pines: "gN", crowns: [] },
  autumn: { snowLine: -91, hills: "77", pines: "gN", crowns: ["yO", "or", "Oo", "Rr", "Oo"] },
  winter: { snowLine: -70, hills: "mm", pines: "IN", crowns: [] },
};

const FAR_CROWN = grid(`..xxx.. .xxxxz. xxxxzzz xxzxzzz .zzzzz. ..nnn..`);

function paintPeak(canvas, [peakX, peakY], { haze, snowLine, isLitFromRight }) {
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
        across < ridge !== isLitFromRight
          ? gully < 0.68
            ? 0
            : 1
          : gully > 0.76
            ? 1
            : 2;
      const isSnow =
        y < snowLine + (gully - 0.5) * 12 + (wrap(x, 3) === 0 ? 1 : 0);
      const mist = Math.max(0, ditherStep((y + 84) / 5, x, y, 0.4)) * 0.1;
      const isCrag = down > 9 && gully < 0.2 && face > 0;
      canvas.put(x, y, (isSnow && !isCrag ? "WIj" : "M6m")[face], {
        haze: Math.min(0.85, haze + mist),
      });
    }
  }
}

function paintForest(canvas, { rise, tallest, inks, haze, seed }) {
  const isSnowy = SNOW.includes(inks[0]);
  for (let root = 0; root < period; root += isSnowy ? 4 : 3) {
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
        const isLit = isSnowy
          ? y - top < 2 || (across <= 0 && y - top < 9 && (y - top) % 3 === 1)
          : across < 0 && y - top < 7;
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

function paintCrowns(canvas, crowns) {
  for (const [rise, haze] of [
    [9, 0.3],
    [6, 0.14],
  ]) {
    for (let root = 0; root < period - 9; root += 5) {
      const inks = crowns[Math.floor(hash(root, rise) * crowns.length)];
      if (!inks || noise(root, rise, { wide: 12, tall: 1, period }) < 0.36)
        continue;
      const [x, y] = [
        root + (rise % 2) * 2,
        rise + Math.round(hash(root, rise, 1) * 2),
      ];
      canvas.stamp(
        recolored(FAR_CROWN, "xzn", `${inks}N`),
        canvas.left + x,
        FAR_SHORE - y,
        { haze },
      );
    }
  }
}

function farLand(season, light) {
  const { snowLine, hills, pines, crowns } = FAR_SEASONS[season];
  const isLitFromRight = isSunOnRight(light);
  const canvas = createCanvas({ ...BACKDROP, left: -period / 2 });
  for (const peak of FAR_PEAKS)
    paintPeak(canvas, peak, {
      haze: 0.56,
      snowLine: snowLine - 7,
      isLitFromRight,
    });
  for (const peak of NEAR_PEAKS)
    paintPeak(canvas, peak, { haze: 0, snowLine, isLitFromRight });
  paintForest(canvas, {
    rise: 9,
    tallest: 3,
    inks: hills,
    haze: 0.3,
    seed: 1,
  });
  paintForest(canvas, {
    rise: 2,
    tallest: 6,
    inks: pines,
    haze: 0.12,
    seed: 2,
  });
  paintCrowns(canvas, crowns);
  return canvas;
}

// The morning's mist lies in streaks along the far shore.
function mistAt(x, y) {
  const streaks = noise(x, y, { wide: 32, tall: 2.5, seed: 9, period });
  const thickness = streaks * 3.4 - Math.abs(y - FAR_SHORE + 2) * 0.24;
  return Math.max(0, ditherStep(thickness, x, y, 0.3)) * 0.2;
}

/** Mountains and a line of trees, mirrored in the lake before them. */
export function backdrop(season, light) {
  const land = farLand(season, light);
  const colorOf = litBy(light);
  const [sky, horizon] = [rgb(LIGHTS[light].sky), rgb(LIGHTS[light].horizon)];

  function lakeAt(x, y) {
    const out = y - FAR_SHORE;
    const ripple = noise(x, y, { wide: 12, tall: 1, seed: 5, period });
    if (season === "winter") {
      const shelf = 2 + noise(x, 0, { wide: 16, seed: 6, period }) * 4;
      const isFloe =
        out > 6 && noise(x, y, { wide: 8, tall: 1.5, seed: 7, period }) > 0.84;
      if (out < shelf || isFloe)
        return inkColor(out < 2 || out > shelf - 1 ? "I" : "E", light);
    }
    if (out === 0 || ripple > 0.9)
      return mix(horizon, inkColor("a", light), 0.4);
    const shallows = Math.min(3, ditherStep(out / 5, x, y)) / 3;
    const water = mix(
      mix(horizon, sky, 0.35 + shallows * 0.65),
      // Under a yellow sky it would turn green.
      light === "afternoon" ? inkColor("D") : inkColor("D", light),
      0.36 + shallows * 0.3,
    );
    const isTreeMirrored =
      out < 3 + noise(x + (y % 2) * 2, 0, { wide: 3, seed: 2, period }) * 5 &&
      ripple < 0.72;
    return isTreeMirrored
      ? mix(water, inkColor(season === "autumn" ? "r" : "N", light), 0.55)
      : water;
  }

  return createPicture(BACKDROP.width, BACKDROP.height, (column, row) => {
    const [x, y] = [land.left + column, land.top + row];
    const color =
      y >= FAR_SHORE ? lakeAt(x, y) : land.at(x, y) && colorOf(land.at(x, y));
    return color && light === "morning"
      ? mix(color, MIST, mistAt(x, y))
      : color;
  });
}
