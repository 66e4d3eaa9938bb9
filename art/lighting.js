import { LIGHTS } from "../constants/sky.js";
import { ditherStep } from "./noise.js";
import { GRASS, PALETTE, SNOW, TURF } from "./palette.js";
import { mix, rgb } from "./picture.js";

// Wide, quiet areas need a tone between two of the palette's.
const HALF_TONES = {
  1: "Gh",
  2: "gG",
  3: "Ng",
  4: "Ct",
  5: "aD",
  6: "Mm",
  7: "Nm",
};

// "*" is a lamp and "+" the inside of a tent: [by day, once lit].
const LAMPS = { "*": "cY", "+": "BO", "=": "ky" };

// Each light multiplies the palette by `gain` and then adds `lift`. Where it has
// a `shade`, dark colours are multiplied by that instead, which cools them.
const GRADES = {
  morning: {
    gain: [0.95, 0.92, 0.95],
    shade: [0.76, 0.88, 1.1],
    lift: [16, 14, 24],
  },
  noon: { gain: [1, 1, 1], lift: [0, 0, 0] },
  afternoon: {
    gain: [1, 0.94, 0.76],
    shade: [0.94, 0.87, 0.92],
    lift: [16, 6, 8],
  },
  dusk: { gain: [0.86, 0.71, 0.6], shade: [0.5, 0.6, 0.8], lift: [14, 6, 24] },
  night: {
    gain: [0.33, 0.43, 0.58],
    shade: [0.2, 0.33, 0.44],
    lift: [7, 11, 32],
  },
  moonlit: { gain: [0.58, 0.62, 0.74], lift: [6, 10, 30] },
  sunset: { gain: [0.95, 0.83, 0.78], lift: [10, 4, 14] },
  firelit: { gain: [1.0, 0.76, 0.5], lift: [34, 10, 8] },
};

// Green can't give back a fire's light, so leaves turn gold in it instead.
const FIRELIT_LEAVES = {
  n: "#3a3226",
  N: "#5c4e28",
  3: "#75602a",
  g: "#8c7029",
  2: "#a37f2c",
  G: "#b88c30",
  1: "#cb9b36",
  h: "#deab3f",
  H: "#f5c95c",
};

// Snow takes the colour of the sun where it is lit and of the sky where it isn't,
// so its tones are chosen by hand.
// prettier-ignore
const SNOW_TONES = {
  morning: ["#fff7f2", "#ece6f4", "#d2d2f0", "#b6b9e6", "#9197d1", "#6d73b1", "#bcdaf2"],
  afternoon: ["#fff6d6", "#f6eae0", "#d6cfe0", "#b2b1d8", "#9092c2", "#6c70a4", "#c4dfe6"],
  dusk: ["#f9cdc0", "#d7afc4", "#b295bf", "#907db1", "#73669b", "#544e82", "#a9a8d2"],
  night: ["#7c93cc", "#5b70ae", "#4b5d9a", "#3d4c86", "#303d70", "#252f5a", "#5583b8"],
  emberlit: ["#b59cc4", "#9a82b0", "#846fa2", "#6e5a90", "#604c7c", "#483a64", "#8290ba"],
  firelit: ["#ffdca4", "#f7bf8e", "#eaa47e", "#d0866c", "#c4705e", "#8c5050", "#dcc0ac"],
};

// How far each level of fire throws its light, and how many bands bright it is.
const FIRELIGHT = [
  null,
  { reach: 68, bands: 5.6 },
  { reach: 86, bands: 6.4 },
  { reach: 104, bands: 7.2 },
];
const LAMPLIGHT = { reach: 26, bands: 3.4 };

// The land stops short of full firelight, so that flames and animals stand out from it.
const FULL_FIRELIGHT = 7;
const BRIGHTEST_BAND = 5;

// A season's turf is named by the season and a tone of grass, as "autumn G".
function daylight(ink) {
  const [season, tone] = ink.split(" ");
  if (tone) return rgb(TURF[season][GRASS.indexOf(tone)]);
  if (!HALF_TONES[ink]) return rgb(PALETTE[ink]);
  return mix(...[...HALF_TONES[ink]].map(daylight), 0.5);
}

function graded(ink, light) {
  if (LAMPS[ink]) {
    const isLit = ["dusk", "night", "firelit"].includes(light);
    return isLit ? daylight(LAMPS[ink][1]) : inkColor(LAMPS[ink][0], light);
  }
  if (SNOW.includes(ink) && SNOW_TONES[light])
    return rgb(SNOW_TONES[light][SNOW.indexOf(ink)]);
  if (light === "firelit" && FIRELIT_LEAVES[ink.at(-1)])
    return rgb(FIRELIT_LEAVES[ink.at(-1)]);
  const { gain, shade = gain, lift } = GRADES[light];
  const [red, green, blue] = daylight(ink);
  const brightness = Math.max(
    0,
    Math.min(1, (red * 0.3 + green * 0.6 + blue * 0.1 - 80) / 110),
  );
  const gains = mix(shade, gain, brightness);
  return [red, green, blue].map(
    (channel, index) => channel * gains[index] + lift[index],
  );
}

const knownColors = {};

/** The colour of a palette letter under one of the grades. */
export function inkColor(ink, light = "noon") {
  return (knownColors[light + ink] ??= graded(ink, light));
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

// Blue mixed straight with gold is grey, so snow passes through rose on the way.
function firelitSnow(ink, band) {
  const [night, rose, gold] = ["night", "emberlit", "firelit"].map((light) =>
    inkColor(ink, light),
  );
  return band < 2
    ? mix(night, rose, band / 2)
    : mix(rose, gold, (band - 2) / 3);
}

/** Colours cells by night, with `lamps` at each [x, y] and a fire of this level at the origin. */
export function litByFlames(lamps, fireLevel = 0, reachShare = 1) {
  const flames = lamps.map(([x, y]) => ({ x, y, ...LAMPLIGHT }));
  if (fireLevel > 0) flames.push({ x: 0, y: 0, ...FIRELIGHT[fireLevel] });

  return ({ ink, foot }, x, y) => {
    const isUpright = foot !== undefined;
    // The ground is seen at a slant, and upright things catch more light than it does.
    const bandsFrom = (flame) => {
      const distance = isUpright
        ? Math.hypot(x - flame.x, (foot - flame.y) * 0.9, (foot - y) * 0.9)
        : Math.hypot((x - flame.x) * 1.09, (y - flame.y) * 1.5);
      return (
        Math.max(0, 1 - distance / (flame.reach * reachShare)) *
        flame.bands *
        (isUpright ? 1.4 : 1)
      );
    };
    const bands = flames.reduce((sum, flame) => sum + bandsFrom(flame), 0);
    const band = ditherStep(bands, x, y, isUpright ? 0 : 0.4);
    if (SNOW.includes(ink))
      return firelitSnow(ink, Math.min(BRIGHTEST_BAND, band));
    return mix(
      inkColor(ink, "night"),
      inkColor(ink, "firelit"),
      Math.min(BRIGHTEST_BAND, band) / FULL_FIRELIGHT,
    );
  };
}
