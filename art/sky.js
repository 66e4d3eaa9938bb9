import { SKY_GLOW } from "../constants/meadow.js";
import { LIGHTS } from "../constants/sky.js";
import { canvasOf, createCanvas, grid } from "./canvas.js";
import { inkColor } from "./lighting.js";
import { ditherStep, hash, noise } from "./noise.js";
import { createPicture, develop, mix, paste, rgb, sheetOf } from "./picture.js";

const GLOW_BANDS = 8;
const ORB_SIZE = 40;

/** The horizon's colour, thinning upwards in dithered bands. */
export function skyGlow(light) {
  const horizon = rgb(LIGHTS[light].horizon);
  return createPicture(SKY_GLOW.width, SKY_GLOW.height, (x, y) => {
    const drift = (noise(x, y, { wide: 48, tall: 5, seed: 1 }) - 0.5) * 3;
    const band = Math.min(
      GLOW_BANDS,
      ditherStep(((y + drift) / 68) * GLOW_BANDS - 0.4, x, y, 0.6),
    );
    return band > 0 && [...horizon, 255 * (band / GLOW_BANDS) ** 1.35];
  });
}

// Each puff of a cloud is [x, y, radius], from the back to the front.
// prettier-ignore
const CLOUDS = [
  [[19, 8, 7], [30, 10, 6], [39, 14, 4], [10, 13, 5], [45, 18, 3], [4, 18, 3], [33, 17, 5], [14, 18, 4], [23, 16, 5]],
  [[27, 11, 5], [18, 13, 4], [35, 16, 4], [10, 17, 3], [42, 19, 2], [23, 18, 4]],
  [[19, 15, 4], [27, 16, 3], [12, 18, 2], [33, 19, 2], [22, 19, 3]],
];

// The lit top, the body and the underside.
const CLOUD_COLORS = {
  morning: ["#fff4ec", "#fbd9dc", "#c9bce6"],
  noon: ["#ffffff", "#e0effa", "#b4d4ee"],
  afternoon: ["#fff4cc", "#ffdfa0", "#dcb098"],
  dusk: ["#ffc9a0", "#ee93a0", "#9c5f9c"],
  night: ["#46548f", "#313d78", "#232c63"],
};

export function clouds(light) {
  const frames = CLOUDS.map((puffs) => {
    const canvas = createCanvas({ width: 50, height: 20 });
    const [left, right] = [Math.min, Math.max].map((end) =>
      end(...puffs.map(([x]) => x)),
    );
    canvas.fill(
      (x, y) => x >= left && x <= right && y > 15 && (y > 17 ? "2" : "1"),
    );
    for (const [centerX, centerY, radius] of puffs) {
      canvas.fill((x, y) => {
        const from = (shiftX, shiftY) =>
          Math.hypot((x - centerX + shiftX) / 1.25, y - centerY + shiftY);
        if (from(0, 0) > radius + 0.2 || y > 19) return null;
        if (y > 18 || (y > 16 && from(2, 3) > radius + 1.6)) return "2";
        return from(1, 2) < radius - 0.2 && y < 17 ? "0" : "1";
      });
    }
    return develop(canvas, ({ ink }) => rgb(CLOUD_COLORS[light][ink]));
  });
  return sheetOf(frames, 1);
}

function halo(color, strength) {
  return createPicture(ORB_SIZE, ORB_SIZE, (x, y) => {
    const band = ditherStep(
      (20 - Math.hypot(x - 19.5, y - 19.5)) / 4 - 0.3,
      x,
      y,
      0.5,
    );
    return band > 0 && [...color, band * strength];
  });
}

function sun(core, rim) {
  const disc = createPicture(16, 16, (x, y) => {
    if (Math.hypot(x - 7.5, y - 7.5) > 7.9) return null;
    if (Math.hypot(x - 7.5, y - 7.5) > 6.8) return inkColor(rim);
    return Math.hypot(x - 6.5, y - 6.5) < 5
      ? inkColor(core)
      : mix(inkColor(core), inkColor(rim), 0.5);
  });
  return paste(halo(mix(inkColor(core), inkColor(rim), 0.4), 38), disc, 12, 12);
}

const MOON = grid(`
  ....wwwwww....
  ..wwwwwwwwYc..
  .wwwwcYwwwwYc.
  .wwwccCwwwwYc.
  wwwwcCCwwwwwYc
  wwwwwwwwwcYwYc
  wwwwwwwwwCcwYc
  wwcYwwwwwwwYYc
  wwCcwwwwwwwYcc
  wYwwwwccYwYYcc
  .YYwwwcCCYYcc.
  .cYYYYYCcYccC.
  ..ccYYYYcccC..
  ....cccccC....
`);

/** The sun high, the sun low, and the moon. */
export function orbs() {
  const moon = develop(canvasOf(MOON), ({ ink }) => inkColor(ink));
  return sheetOf([
    sun("Y", "y"),
    sun("Y", "O"),
    paste(halo(inkColor("A"), 15), moon, 13, 13),
  ]);
}

/** Two skies of stars, which twinkle by taking turns. */
export function stars() {
  const frames = [0, 1].map((frame) => {
    const canvas = createCanvas({ width: 192, height: 128 });
    for (let star = 0; star < 190; star++) {
      const [x, y] = [
        2 + Math.floor(hash(star, 1) * 186),
        Math.floor(hash(star, 2) ** 1.3 * 124),
      ];
      const isBright = (star + frame) % 2 === 0;
      if (star < 14)
        canvas.stamp(isBright ? [".m.", "mwm", ".m."] : ["...", ".Y."], x, y);
      else
        canvas.put(
          x,
          y,
          star < 50 ? (isBright ? "A" : "M") : star < 90 ? "m" : "d",
        );
    }
    return develop(canvas, ({ ink }) => inkColor(ink));
  });
  return sheetOf(frames);
}
