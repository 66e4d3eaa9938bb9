import { inkColor } from "../lighting.js";
import { ditherStep, hash, noise, wrap } from "../noise.js";
import { createPicture, mix, rgb } from "../picture.js";

const WIDTH = 192;
const MIST_HEIGHT = 30;

/** A bank of mist in long wisps, thickest in its middle. */
export function mist(light) {
  const color = mix(inkColor("w", light), inkColor("A", light), 0.3);
  return createPicture(WIDTH, MIST_HEIGHT, (x, y) => {
    const body = Math.sin((Math.PI * (y + 0.5)) / MIST_HEIGHT);
    const wisps =
      noise(x, y, { wide: 48, tall: 5, seed: 4 }) * 0.75 +
      noise(x, y, { wide: 16, tall: 3, seed: 5 }) * 0.25;
    const band = ditherStep(body * (0.6 + wisps * 5) - 1.1, x, y, 0.35);
    return band > 0 && [...color, Math.min(band, 4) * 42];
  });
}

// From the farthest row of cloud to the nearest: its body, and its lit rim.
const OVERCAST = {
  noon: ["#b4c4d6", "#c9d6e2", "#9dafc6", "#b9c8d9", "#8799b5", "#a3b4ca"],
  sunset: ["#a67a9e", "#d09aa4", "#84648f", "#ab7c9c", "#665380", "#8a6893"],
  moonlit: ["#273060", "#343f73", "#1f2752", "#2c3566", "#181e44", "#242c59"],
};
const ROWS = [
  { y: 29, puffs: 8, radius: 8 },
  { y: 18, puffs: 6, radius: 10 },
  { y: 5, puffs: 5, radius: 12 },
];

function isUnder({ y: middle, puffs, radius }, x, y) {
  if (y <= middle) return true;
  return Array.from({ length: puffs }).some((_, puff) => {
    const centre = ((puff + hash(puff, middle) * 0.5) / puffs) * WIDTH;
    const across = wrap(x - centre + WIDTH / 2, WIDTH) - WIDTH / 2;
    const size = radius * (0.75 + hash(puff, middle, 1) * 0.45);
    return Math.hypot(across / 1.9, y - middle + 2) < size;
  });
}

/** Heavy cloud that hangs from the top of the sky. */
export function overcast(light) {
  return createPicture(WIDTH, 38, (x, y) => {
    const row = ROWS.findLastIndex((cloud) => isUnder(cloud, x, y));
    if (row < 0) return null;
    const isRim = !isUnder(ROWS[row], x - 1, y + 2);
    return rgb(OVERCAST[light][row * 2 + Number(isRim)]);
  });
}
