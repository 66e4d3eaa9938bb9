// Trees that lose their leaves: the same boughs all year, dressed by the season.
import { clamp } from "../../rules/input/clamp.js";
import { createCanvas } from "../canvas.js";
import { hash, randomStream } from "../noise.js";
import { FOLIAGE, paintClump } from "./trees.js";

const SIZE = { left: -21, width: 43, height: 50 };
const FOOT = SIZE.height - 1;

// `bark` runs from lit to shaded. Each clump of a `crown` is [x, y, radius], from
// the back to the front, and a bough reaches it from the trunk, which forks at `fork`.
// prettier-ignore
const KINDS = {
  birch: {
    bark: "lws", fork: 14, isFlecked: true,
    crown: [[-7, 29, 5], [8, 26, 6], [-8, 20, 6], [6, 15, 6], [-4, 12, 5], [1, 7, 5], [1, 21, 4]],
    leaves: { spring: "fresh", summer: "green", autumn: "gold" },
  },
  maple: {
    bark: "tbB", fork: 30,
    crown: [[1, 28, 8], [11, 27, 7], [-11, 27, 7], [8, 17, 8], [0, 11, 8], [-8, 18, 8], [2, 22, 6]],
    leaves: { spring: "fresh", summer: "green", autumn: "red" }, flower: "w",
  },
  cherry: {
    bark: "bBk", fork: 33,
    crown: [[13, 27, 6], [-13, 26, 6], [9, 18, 7], [-9, 17, 7], [0, 13, 7], [-3, 24, 6], [5, 25, 5]],
    leaves: { spring: "blossom", summer: "green", autumn: "autumn" }, fruit: { summer: "R" },
  },
  rowan: {
    bark: "SsK", fork: 27,
    crown: [[8, 29, 6], [-9, 27, 6], [7, 19, 7], [-7, 17, 6], [1, 10, 6], [0, 23, 6]],
    leaves: { spring: "mayflower", summer: "deep", autumn: "autumn" },
    fruit: { summer: "o", autumn: "r", winter: "R" },
  },
};

function paintTrunk(canvas, { bark, fork, isFlecked }, seed) {
  for (let y = fork; y < FOOT; y++) {
    const [lit, middle, shaded] = bark;
    const isFleck = isFlecked && hash(y, seed) > 0.68;
    const row = isFleck ? (y % 2 ? `K${middle}${shaded}` : `${lit}KK`) : bark;
    if (y === FOOT - 1) canvas.stamp([lit + bark + shaded], -2, y);
    else canvas.stamp([y < fork + 9 && isFlecked ? row.slice(1) : row], -1, y);
  }
}

function paintBoughs(canvas, { bark, fork, crown, isFlecked }, random) {
  const twig = isFlecked ? "K" : "B";
  for (const [x, y, radius] of crown) {
    const start = [0, clamp(y + 5 + Math.abs(x) * 0.5, fork, FOOT - 10) | 0];
    const elbow = [Math.round(x * 0.7), Math.round(y + (start[1] - y) * 0.45)];
    const tip = [x, y - radius + 2];
    canvas.line(start, elbow, isFlecked ? twig : bark[2]);
    if (!isFlecked)
      canvas.line([-1, start[1]], [elbow[0] - 1, elbow[1]], bark[1]);
    canvas.line(elbow, tip, twig);
    for (const side of [-1, 1]) {
      const reach = 3 + Math.round(random() * (radius - 4));
      const from = [Math.round((elbow[0] + x) / 2), y + side];
      canvas.line(from, [from[0] + side * reach, from[1] - reach + 1], twig);
    }
  }
}

function snowOnBoughs(canvas) {
  const isWood = (x, y) => canvas.at(x, y) && !canvas.at(x, y).isSnow;
  const isLedge = (x, y) =>
    y < FOOT - 3 && !canvas.at(x, y) && isWood(x, y + 1) && !isWood(x, y + 3);
  canvas.fill((x, y) => isLedge(x, y) && (x > 5 ? "I" : "W"), { isSnow: true });
  // It heaps up where a bough is level enough to hold it.
  const isHeap = (x, y) =>
    !canvas.at(x, y) &&
    canvas.at(x, y + 1)?.isSnow &&
    [-1, 1].some((side) => canvas.at(x + side, y + 1)?.isSnow);
  canvas.fill((x, y) => isHeap(x, y) && "W", { isSnow: true });
  canvas.stamp([".WW...I.", "WWWIIIii"], -4, FOOT - 1);
}

function hangFruit(canvas, crown, ink) {
  for (const [x, y] of crown) {
    canvas.stamp([ink + ink, `.${ink}`], x + 1, y + 1);
    canvas.put(x - 3, y - 1, ink);
  }
}

/** A birch, maple, cherry or rowan in a season, lit from the left. */
export function broadleaf(name, season, seed) {
  const kind = KINDS[name];
  const canvas = createCanvas(SIZE);
  const random = randomStream(seed);
  paintBoughs(canvas, kind, random);
  paintTrunk(canvas, kind, seed);
  if (season === "winter") snowOnBoughs(canvas);
  else {
    const ramp = FOLIAGE[kind.leaves[season]];
    for (const clump of kind.crown) {
      const brightness = 0.8 - clump[1] * 0.011 - clump[0] * 0.009;
      paintClump(canvas, clump, { ramp, random, brightness });
    }
    canvas.outline(ramp[0]);
  }
  const fruit = kind.fruit?.[season] ?? (season === "spring" && kind.flower);
  if (fruit) hangFruit(canvas, kind.crown, fruit);
  return canvas.toGrid();
}
