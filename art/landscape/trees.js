import { createCanvas, grid, recolored } from "../canvas.js";
import { hash, randomStream, toneOf } from "../noise.js";

const LEAF_CLUSTERS = [
  grid(`.xx. xxxx .xxx ..x.`),
  grid(`.xxx. xxxxx x.xx.`),
  grid(`..xx xxxx xxx. .x..`),
];

/** From deepest shade to brightest. */
export const FOLIAGE = {
  green: "nNgGhH",
  autumn: "BrroOy",
  blossom: "KvPppw",
  dark: "nnN3gG",
};

function paintTier(canvas, { top, bottom, reach, seed }) {
  const boughWidth = reach > 8 ? 5 : 4;
  const hemAt = (x) => {
    const along =
      (Math.abs(x) + Math.floor(hash(Math.sign(x), 0, seed) * 3)) % boughWidth;
    const droop =
      [0, 1, 2, 2, 0][along] +
      (hash(Math.floor(x / boughWidth), 1, seed) > 0.6 ? 1 : 0);
    return bottom + droop - Math.round((Math.abs(x) / reach) ** 2 * 2.4);
  };
  const holds = (x, y) => {
    const down = (y - top) / (bottom - top - 1);
    return (
      y >= top &&
      y <= hemAt(x) &&
      Math.abs(x) <= Math.min(reach, 0.4 + reach * down ** 1.25)
    );
  };
  canvas.fill(
    (x, y) =>
      !holds(x, y) &&
      (holds(x, y - 1) || holds(x - 1, y - 2)) &&
      canvas.at(x, y) &&
      "n",
  );
  canvas.fill((x, y) => {
    if (!holds(x, y)) return null;
    const needles =
      hash(Math.round(x - (x / reach) * (y - top) * 0.7), 2, seed) - 0.5;
    const tip = hemAt(x) - y < 3 ? 0.14 : 0;
    return toneOf("nNN3gG1", 0.42 - (x / reach) * 0.36 + needles * 0.3 + tip);
  });
}

/** A pine lit from the left. */
export function pine(height, seed) {
  const reach = Math.round(height * 0.26);
  const canvas = createCanvas({
    left: -reach - 1,
    width: reach * 2 + 3,
    height,
  });
  for (let y = height - 9; y < height - 1; y++)
    canvas.stamp([y < height - 4 ? "BBk" : "bBB"], -1, y);
  const tiers = Math.round(height / 8);
  for (let tier = tiers; tier >= 1; tier--) {
    const bottom = Math.round(2 + (height - 10) * (tier / tiers) ** 1.08);
    paintTier(canvas, {
      top: tier === 1 ? 1 : bottom - 8 - tier,
      bottom,
      reach: Math.round(1.5 + ((reach - 1.5) * tier) / tiers),
      seed: seed * 16 + tier,
    });
  }
  canvas.outline("n");
  return canvas.toGrid();
}

function paintClump(
  canvas,
  [centerX, centerY, radius],
  { ramp, random, brightness },
) {
  const leaves = Array.from(
    { length: Math.round(radius * radius * 1.5) },
    () => {
      const [angle, distance] = [random() * 2 * Math.PI, Math.sqrt(random())];
      const [x, y] = [Math.cos(angle) * distance, Math.sin(angle) * distance];
      return { x, y, light: brightness - x * 0.17 - y * 0.3 + random() * 0.08 };
    },
  );
  for (const { x, y, light } of leaves.sort(
    (one, other) => one.light - other.light,
  )) {
    const cluster = LEAF_CLUSTERS[Math.floor(random() * LEAF_CLUSTERS.length)];
    canvas.stamp(
      recolored(cluster, "x", toneOf(ramp, light)),
      Math.round(centerX + x * (radius - 1)) - 2,
      Math.round(centerY + y * (radius - 1) * 0.8) - 2,
    );
  }
}

// Each clump of a crown is [x, y, radius], from the back to the front.
const CROWN = [
  [1, 27, 9],
  [11, 25, 7],
  [-11, 25, 7],
  [8, 15, 8],
  [0, 10, 8],
  [-8, 16, 8],
  [2, 20, 6],
];

const TRUNK = grid(`
  B..bB...B.
  bB.bB..BB.
  .bBbBBBB..
  ..bbBBB...
  ...bBB....
  ...tbB....
  ...tbB....
  ...tbB....
  ...tBB....
  ...bbB....
  ...tbB....
  ...tbB....
  ..ttbBB...
  .tbbBbBB..
`);

export function leafyTree(ramp, seed) {
  const canvas = createCanvas({ left: -21, width: 43, height: 47 });
  const random = randomStream(seed);
  canvas.stamp(TRUNK, -4, 32);
  for (const clump of CROWN) {
    paintClump(canvas, clump, {
      ramp,
      random,
      brightness: 0.76 - clump[1] * 0.012 - clump[0] * 0.009,
    });
  }
  canvas.outline(ramp[0]);
  return canvas.toGrid();
}

export function bush(ramp, seed, berry) {
  const canvas = createCanvas({ left: -13, width: 27, height: 13 });
  const random = randomStream(seed);
  for (const clump of [
    [0, 7, 6],
    [6, 10, 5],
    [-6, 10, 5],
  ]) {
    paintClump(canvas, clump, {
      ramp,
      random,
      brightness: 0.5 - clump[0] * 0.012,
    });
  }
  canvas.fill(
    (x, y) =>
      canvas.at(x, y) &&
      (x + y * 2) % 3 === 0 &&
      hash(x, y, seed) > 0.84 &&
      berry,
  );
  canvas.outline(ramp[0]);
  return canvas.toGrid();
}
