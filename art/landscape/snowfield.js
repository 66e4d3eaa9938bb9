// The ground in winter.
import { TILE } from "../../constants/meadow.js";
import { clamp } from "../../rules/input/clamp.js";
import { grid } from "../canvas.js";
import { ditherStep, hash, noise, randomStream, wrap } from "../noise.js";
import { SNOW } from "../palette.js";
import { patchDepth, shoreAt } from "./ground.js";

const DRIFT_SPACING = 13;

const DRY_GRASS = [
  grid(`..C.. C.t.. .Ct.C .t.t. ijjji`),
  grid(`...C. ..C.. C.t.. .tt.. ijji.`),
  grid(`.WW.. WSsi. ijjji`),
];
const BOOT_PRINT = grid(`jj ii`);
const HARE_PRINT = grid(`j.... ..j.j j....`);

function snowTone(tone) {
  return SNOW[clamp(tone, 0, SNOW.indexOf("Q"))];
}

// The wind leaves ridges, each with a bright crest and a blue lee that tapers away.
function driftShade(x, y) {
  const row = Math.round(y / DRIFT_SPACING);
  for (const seed of [row - 1, row, row + 1]) {
    const crest =
      (seed + noise(x, 0, { wide: 32, seed: seed + 40 }) - 0.5) * DRIFT_SPACING;
    const lee = (noise(x, 0, { wide: 24, seed: seed + 80 }) - 0.36) * 10;
    const below = y - Math.round(crest);
    if (lee < 0.6 || below < -3 || below > lee + 1) continue;
    if (below < 0) return -below <= lee * 0.8 ? -1 : 0;
    if (below < lee - 1 || (x + y) % 2 === 0) return 1;
  }
  return 0;
}

function shoreIce(x, y, out) {
  const shelf = 3 + noise(x, 0, { wide: 12, seed: 21 }) * 4;
  if (out > shelf) return null;
  if (out > shelf - 1) return "W";
  return wrap(x + y * 2, 16) < 3 ? "I" : out === 1 ? "j" : "E";
}

export function paintSnow(canvas) {
  canvas.fill((x, y) => {
    const belowShore = y - shoreAt(x);
    if (belowShore < 0) return shoreIce(x, y, -belowShore);
    if (belowShore < 2) return "W";
    const swell = noise(x, y, { wide: 32, tall: 10, seed: 1 }) - 0.5;
    const foreground = clamp((y - 58 + swell * 22) / 15, 0, 3);
    const rise = y < 56 && ditherStep(swell * 4 - 0.15, x, y, 0.5) > 0 ? 1 : 0;
    const shade = driftShade(x, y) || -rise;
    const glint = hash(wrap(x, TILE.width), y, 22) > 0.994 ? -1 : 0;
    return snowTone(1 + ditherStep(foreground, x, y, 0.3) + shade + glint);
  });
}

/** Snow trodden down wherever one of the ellipses reaches, and thawed to the earth in the `thawed` ones. */
export function treadSnow(canvas, ellipses, thawed = []) {
  const depthAt = patchDepth(ellipses);
  const thawAt = patchDepth(thawed);
  canvas.fill((x, y) => {
    if (thawAt(x, y) >= 0) {
      if (thawAt(x, y - 1) < 0) return "b";
      return noise(x, y, { wide: 4, tall: 2, seed: 9 }) > 0.62 ? "4" : "t";
    }
    if (thawAt(x, y - 1) >= 0) return "I";
    if (depthAt(x, y) < 0) return depthAt(x, y - 1) >= 0 && "W";
    if (depthAt(x, y - 1) < 0 || depthAt(x - 1, y - 1) < 0) return "j";
    const scuff = noise(x, y, { wide: 4, tall: 1.5, seed: 23 });
    return scuff > 0.8 ? "I" : scuff < 0.22 && thawAt(x, y) > -3 ? "l" : "i";
  });
  for (let y = -30; y < 78; y += 3) {
    for (let column = -96; column < 96; column += 6) {
      const x = column + (y % 2 ? 3 : 0) + Math.round(hash(column, y, 24) * 2);
      if (depthAt(x, y) > 1.5 && thawAt(x, y) < -1.5 && hash(x, y, 25) > 0.3)
        canvas.stamp(BOOT_PRINT, x, y);
    }
  }
}

/** Dry grass that stands through the snow, and the track of a hare. */
export function scatterWinterSigns(canvas, seed) {
  const random = randomStream(seed);
  const isOpen = (x, y) =>
    [0, 5].every((across) => "WI".includes(canvas.at(x + across, y + 2)?.ink));
  for (let count = 0; count < 26; count++) {
    const x = canvas.left + Math.floor(random() * (canvas.width - 6));
    const y = Math.floor(-40 + random() * 112);
    if (isOpen(x, y)) canvas.stamp(DRY_GRASS[count % DRY_GRASS.length], x, y);
  }
  for (let x = 18; x < 90; x += 9) {
    const y = Math.round(34 - x * 0.3 + Math.sin(x / 11 + seed) * 5);
    if (isOpen(x, y)) canvas.stamp(HARE_PRINT, x, y);
  }
}
