import { LIGHTS } from "../constants/sky.js";
import { ditherStep } from "./noise.js";
import { PALETTE } from "./palette.js";
import { mix, rgb } from "./picture.js";

// Wide, quiet areas need a tone between two of the palette's.
const HALF_TONES = { 1: "Gh", 2: "gG", 3: "Ng", 4: "Ct", 5: "aD" };

// "*" is a lamp and "+" the inside of a tent: [by day, once lit].
const LAMPS = { "*": "cY", "+": "BO", "=": "ky" };

// Each light multiplies the palette by `gain` and then adds `lift`.
const GRADES = {
  morning: { gain: [0.98, 0.97, 0.96], lift: [7, 7, 10] },
  noon: { gain: [1, 1, 1], lift: [0, 0, 0] },
  afternoon: { gain: [1.05, 0.95, 0.8], lift: [12, 4, 7] },
  dusk: { gain: [0.8, 0.6, 0.55], lift: [19, 9, 28] },
  night: { gain: [0.24, 0.34, 0.47], lift: [7, 11, 32] },
  moonlit: { gain: [0.56, 0.6, 0.72], lift: [6, 10, 30] },
  sunset: { gain: [0.93, 0.8, 0.76], lift: [12, 4, 14] },
  firelit: { gain: [1.0, 0.76, 0.5], lift: [34, 10, 8] },
};

// How far each level of fire throws its light, and how many bands bright it is.
const FIRELIGHT = [
  null,
  { reach: 54, bands: 4 },
  { reach: 76, bands: 5 },
  { reach: 104, bands: 6.4 },
];
const FULL_FIRELIGHT = 6;

function daylight(ink) {
  if (!HALF_TONES[ink]) return rgb(PALETTE[ink]);
  return mix(...[...HALF_TONES[ink]].map(daylight), 0.5);
}

/** The colour of a palette letter under one of the grades. */
export function inkColor(ink, light = "noon") {
  if (LAMPS[ink]) {
    const isLit = ["dusk", "night", "firelit"].includes(light);
    return isLit ? daylight(LAMPS[ink][1]) : inkColor(LAMPS[ink][0], light);
  }
  const { gain, lift } = GRADES[light];
  return daylight(ink).map(
    (channel, index) => channel * gain[index] + lift[index],
  );
}

/** Colours cells under a light. Haze fades them towards the sky. */
export function litBy(light) {
  return ({ ink, haze = 0 }) => {
    const color = inkColor(ink, light);
    if (haze === 0) return color;
    const { sky, horizon } = LIGHTS[light];
    return mix(color, mix(rgb(sky), rgb(horizon), haze), haze);
  };
}

/** Colours cells by night, with a fire of this level at the origin. */
export function litByFire(level) {
  const { reach, bands } = FIRELIGHT[level];
  return ({ ink, foot }, x, y) => {
    const isUpright = foot !== undefined;
    // The ground is seen at a slant, and upright things catch more light than it does.
    const distance = isUpright
      ? Math.hypot(x, foot * 0.9, (foot - y) * 0.9)
      : Math.hypot(x * 1.09, y * 1.5);
    const nearness = Math.max(0, 1 - distance / reach);
    const band = ditherStep(
      nearness * bands * (isUpright ? 1.5 : 1),
      x,
      y,
      isUpright ? 0 : 0.55,
    );
    return mix(
      inkColor(ink, "night"),
      inkColor(ink, "firelit"),
      Math.min(1, band / FULL_FIRELIGHT),
    );
  };
}
