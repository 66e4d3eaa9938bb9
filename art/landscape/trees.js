import { createCanvas, grid, recolored } from "../canvas.js";
import { hash, randomStream, toneOf } from "../noise.js";
import { SNOW } from "../palette.js";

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
  deep: "nN3gG1",
  fresh: "NgGhHY",
  mayflower: "NgGHww",
  gold: "BbtOyY",
  red: "kBrrRo",
  russet: "kBBbro",
};

function paintTier(canvas, { top, bottom, reach, seed, season }) {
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
    const aboveHem = hemAt(x) - y;
    const tone =
      0.42 - (x / reach) * 0.36 + needles * 0.3 + (aboveHem < 3 ? 0.14 : 0);
    if (season === "winter") {
      const snowLine = 1.6 + hash(x >> 1, 3, seed) * 1.6;
      if (aboveHem < snowLine) return toneOf("nnNN3g", tone);
      const lip = aboveHem < snowLine + 1 ? 0.16 : 0;
      return toneOf("jiIWW", 0.62 - (x / reach) * 0.5 - lip);
    }
    const isNewGrowth = season === "spring" && aboveHem < 1 && needles > -0.2;
    return toneOf(isNewGrowth ? "3gGhH" : "nNN3gG1", tone);
  });
}

/** A pine lit from the left. */
export function pine(height, seed, season) {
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
      season,
    });
  }
  const isSnow = (x, y) => SNOW.includes(canvas.at(x, y)?.ink);
  canvas.outline("n");
  // A dark line over snow would weigh it down.
  canvas.fill((x, y) => canvas.at(x, y)?.isOutline && isSnow(x, y + 1) && "Q");
  return canvas.toGrid();
}

export function paintClump(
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
