// Rain and snow are tiles that repeat in both directions. Leaves and petals fall one by one.
import { grid, recolored } from "../canvas.js";
import { inkColor } from "../lighting.js";
import { hash, wrap } from "../noise.js";
import { createPicture, paste, sheetOf } from "../picture.js";
import { pictureOf } from "../smallThings.js";

const TILE = 96;

/** One place in each of `across` × `down` cells, so that they neither clump nor line up. */
function scattered(across, down, seed) {
  return Array.from({ length: across * down }, (_, index) => {
    const row = Math.floor(index / across);
    return [
      (index + row * 0.4 + hash(index, 1, seed) * 0.8) / across,
      (row + hash(index, 2, seed) * 0.85) / down,
    ].map((share) => Math.floor(share * TILE));
  });
}

/** Each mark is rows of digits, from 1 for faint to 9 for solid, and "s" for shade. */
function tileOf(marks, places, ink, light) {
  const colorOf = (digit) =>
    digit === "s"
      ? [...inkColor("m", light), 110]
      : [...inkColor(ink, light), (digit / 9) * 255];
  const tile = createPicture(TILE, TILE);
  places.forEach(([left, top], index) =>
    marks[Math.floor(hash(index, 5) * marks.length)].forEach((row, y) =>
      [...row].forEach((digit, x) => {
        if (digit === ".") return;
        const dot = createPicture(1, 1, () => colorOf(digit));
        paste(tile, dot, wrap(left + x, TILE), wrap(top + y, TILE));
      }),
    ),
  );
  return tile;
}

const STREAKS = [
  grid(`.3 .4 .5 6. 7. 8.`),
  grid(`.2 .3 .4 5. 6.`),
  grid(`3 4 5`),
];

export function rain(light) {
  return tileOf(STREAKS, scattered(8, 6, 1), "A", light);
}

// Shade under a flake lets it show against fallen snow.
const NEAR_FLAKES = [
  grid(`.8. 899 .9s .s.`),
  grid(`99. 99s .s.`),
  grid(`99 9s`),
];
const FAR_FLAKES = [grid(`9 s`), grid(`7`), grid(`9`)];

export function nearSnow(light) {
  return tileOf(NEAR_FLAKES, scattered(4, 4, 2), "w", light);
}

export function farSnow(light) {
  return tileOf(FAR_FLAKES, scattered(6, 6, 3), "w", light);
}

// A drop lands, leaps and spreads, and then its place is still for a moment.
const SPLASH = [
  grid(`..... ..... ..A..`),
  grid(`.A.A. ..... ..A..`),
  grid(`..... A...A .....`),
];
const SPLASH_FRAMES = 4;

export function splashes(light) {
  const frames = Array.from({ length: SPLASH_FRAMES }, (_, frame) => {
    const picture = createPicture(TILE * 2, 12);
    for (let drop = 0; drop < 16; drop++) {
      const rows =
        SPLASH[(frame + Math.floor(hash(drop, 3) * 8)) % SPLASH_FRAMES];
      const [x, y] = [drop * 12 + hash(drop, 1) * 7, hash(drop, 2) * 10];
      if (rows)
        paste(picture, pictureOf(rows, light), Math.floor(x), Math.floor(y));
    }
    return picture;
  });
  return sheetOf(frames, 1);
}

// As each turns over: x is its lit side, y its body and z its shade.
const LEAF = [
  grid(`...xx. .xxxyz .xyyz. .yzz.. z.....`),
  grid(`...... ..xxx. zxyyyz ..zzz. ......`),
  grid(`z..... .xxy.. .xyyz. ..yyz. ...zz.`),
  grid(`..z... ..xy.. ..xyz. ..yz.. ...z..`),
];
const PETAL = [
  grid(`.xx xyy yz.`),
  grid(`... xxy .yz`),
  grid(`xy. xyz .z.`),
  grid(`.x. .y. .z.`),
];

function tumbling(turns, colourings, light) {
  return sheetOf(
    colourings.flatMap((inks) =>
      turns.map((rows) => pictureOf(recolored(rows, "xyz", inks), light)),
    ),
    turns.length,
  );
}

export function leaves(light) {
  return tumbling(LEAF, ["yOr", "OoB", "oRB"], light);
}

export function petals(light) {
  return tumbling(PETAL, ["wpP", "ppP", "wwp"], light);
}
