// The meadow's things, each as a function from a season to its grid.
import { canvasOf, recolored } from "../canvas.js";
import { hash } from "../noise.js";
import { BRIDGE } from "./campGear.js";
import { CANOE, FERN, LILY_PAD, MUSHROOMS, REEDS } from "./props.js";
import { LEAF_PILE, PUMPKINS, SNOWMAN } from "./seasonalProps.js";
import { snowCapped } from "./snow.js";
import * as trees from "./trees.js";

const bySeason = (usual, others) => (season) =>
  season in others ? others[season] : usual;

export const unlessSnow = (rows, winter = null) => bySeason(rows, { winter });

/** Snow also takes the place of its moss and of the grass at its foot. */
export const snowy = (rows) =>
  unlessSnow(rows, snowCapped(recolored(rows, "hGgN", "Iijj")));

export const pine = (height, seed) => (season) =>
  trees.pine(height, seed, season);

export const bush = (shade, seed, berry) => (season) => {
  const { FOLIAGE } = trees;
  if (season === "winter")
    return snowCapped(trees.bush(FOLIAGE.dark, seed, "R"), 4);
  const isDark = shade === "dark";
  const [ramp, dots] = {
    spring: [isDark ? "deep" : "fresh", isDark ? "w" : "p"],
    summer: [shade, berry],
    autumn: [isDark ? "russet" : seed % 2 ? "red" : "autumn", berry && "y"],
  }[season];
  return trees.bush(FOLIAGE[ramp], seed, dots);
};

export const reeds = bySeason(REEDS, {
  spring: recolored(REEDS, "bB", "Hh"),
  autumn: recolored(REEDS, "hGgN", "cCtb"),
  winter: recolored(REEDS, "bhGgN", "WcCtj"),
});

export const fern = bySeason(FERN, {
  spring: recolored(FERN, "Gg3", "HhG"),
  autumn: recolored(FERN, "Gg3N", "OorB"),
  winter: null,
});

export const mushrooms = bySeason(MUSHROOMS, { spring: null, winter: null });
export const lilyPad = bySeason(LILY_PAD, {
  autumn: recolored(LILY_PAD, "pwP", "..h"),
  winter: null,
});

/** What someone has made or gathered. */
export const keepsake = (season) =>
  ({ autumn: PUMPKINS, winter: SNOWMAN })[season];
export const leafPile = bySeason(null, { autumn: LEAF_PILE });

export const canoe = unlessSnow(CANOE, recolored(CANOE, "bCdA", "WIJW"));

// The rails keep their snow, and feet have cleared the middle of the planks.
function snowyBridge() {
  const canvas = canvasOf(recolored(BRIDGE, "N", "j"));
  canvas.fill((x, y) => {
    const ink = canvas.at(x, y)?.ink;
    const fromSide = Math.min(x, canvas.width - 1 - x);
    if (fromSide < 3) return y < 14 && { C: "W" }[ink];
    return (
      fromSide < 5 + hash(Number(x > 11), y >> 1) * 3 && { C: "W", t: "i" }[ink]
    );
  });
  return canvas.toGrid();
}

export const bridge = unlessSnow(BRIDGE, snowyBridge());
