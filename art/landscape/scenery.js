import { mirrored } from "../canvas.js";
import { BOULDER, CANOE, FERN, LANTERN_POST, LILY_PAD, LOG, MUSHROOMS, REEDS, STONE, STUMP, WOODPILE } from "./props.js";
import { bunting, CLOTHS, tent } from "./tents.js";
import { bush, FOLIAGE, leafyTree, pine } from "./trees.js";

// A thing stands with the middle of its foot at x, y.
const thing = (rows, x, y) => ({ rows, x, y, hasShadow: true });
const flat = (rows, x, y) => ({ rows, x, y });
const tree = (rows, x, y) => ({ ...thing(rows, x, y), turnsToLight: true });

/** What stands on the seam between any two tiles, with x measured from the seam. */
export const SEAM = [
  tree(pine(46, 1), -9, -44),
  tree(pine(60, 2), 4, -39),
  thing(bush(FOLIAGE.green, 3), -4, -34),
  thing(bush(FOLIAGE.dark, 4), 2, 74),
  flat(FERN, -10, 78),
];

/** Each tile's patches of `earth`, drifts of `flowers` and upright `things`. */
export const SCENERY = {
  camp: {
    earth: [[0, 2, 38, 19], [-24, -18, 13, 10], [-31, -30, 11, 6], [2, 24, 12, 12], [-3, 42, 9, 13], [3, 60, 10, 13], [10, 78, 11, 13], [6, 98, 13, 15], [0, 120, 15, 16]],
    flowers: [["white", -56, 19, 7], ["yellow", 56, -14, 6], ["pink", 58, 21, 5], ["violet", -52, 55, 7], ["white", 36, 54, 8], ["yellow", -26, 66, 5], ["white", 4, -36, 4], ["pink", -76, 30, 6], ["yellow", 78, 44, 7], ["violet", 56, 84, 5], ["white", -36, 90, 6], ["pink", -60, -18, 3]],
    things: [
      tree(pine(40, 5), -52, -44), tree(pine(56, 6), -68, -41), tree(pine(36, 7), -80, -37),
      tree(pine(34, 8), 38, -43), tree(pine(54, 9), 53, -39), tree(pine(44, 10), 68, -42), tree(pine(38, 11), 78, -36),
      thing(tent(CLOTHS.orange), -41, -31),
      { ...flat(bunting(72), 4, -53), foot: -34 },
      flat(CANOE, 12, -44), flat(REEDS, -10, -41), flat(REEDS, 28, -41),
      thing(WOODPILE, 49, -29), thing(bush(FOLIAGE.green, 12, "R"), 66, -31),
      thing(STONE, 17, -37), flat(MUSHROOMS, -64, -24),
      thing(BOULDER, 56, 60), thing(STONE, 45, 63), thing(LOG, -40, 76), flat(MUSHROOMS, -24, 80),
      thing(bush(FOLIAGE.green, 13, "p"), -68, 68), flat(FERN, 66, 66), flat(FERN, -56, 80), thing(STUMP, 36, 88), thing(STONE, -14, 54),
    ],
  },
  pond: {
    earth: [],
    flowers: [["violet", -24, 14, 5], ["white", -58, -12, 7], ["yellow", 60, 22, 7], ["pink", 2, 38, 9], ["white", -50, 58, 9], ["violet", 40, 62, 8], ["yellow", -10, 84, 6], ["white", 46, -34, 4]],
    things: [
      tree(pine(42, 21), -76, -40), tree(leafyTree(FOLIAGE.green, 22), -50, -38), tree(pine(30, 23), 58, -42), tree(pine(48, 24), 74, -39),
      thing(bush(FOLIAGE.green, 25, "w"), -28, -37), flat(REEDS, -4, -41), flat(REEDS, 4, -42), thing(BOULDER, 36, -39),
      flat(REEDS, -12, 2), flat(REEDS, 42, 1), flat(LILY_PAD, 6, 9), flat(LILY_PAD, 26, 6), thing(STONE, 40, 15), thing(STONE, -8, 16),
      thing(LOG, 8, 60), flat(FERN, -22, 70), thing(bush(FOLIAGE.dark, 26), 60, 84), flat(MUSHROOMS, -66, 76),
    ],
  },
  grove: {
    earth: [[4, -29, 16, 6], [4, -14, 30, 5]],
    flowers: [["yellow", -40, -10, 7], ["white", 46, 20, 9], ["pink", -54, 22, 6], ["violet", -14, 56, 7], ["yellow", 50, 60, 8], ["white", -56, 84, 6]],
    things: [
      tree(pine(52, 31), -72, -40), tree(leafyTree(FOLIAGE.autumn, 32), -46, -39), tree(pine(44, 33), -22, -44), tree(pine(58, 34), 30, -43), tree(pine(38, 35), 48, -40), tree(pine(50, 36), 68, -41),
      thing(mirrored(tent(CLOTHS.blue)), 12, -32), thing(LANTERN_POST, -14, -31), thing(STUMP, 52, -30), flat(MUSHROOMS, -56, -31),
      thing(BOULDER, -48, 62), flat(FERN, -36, 66), thing(bush(FOLIAGE.autumn, 37), 22, 76), thing(STONE, 64, 82), thing(STONE, 32, 36),
    ],
  },
  orchard: {
    earth: [[-36, -29, 13, 5]],
    flowers: [["pink", 30, -10, 9], ["white", -18, 20, 8], ["yellow", -60, -10, 5], ["violet", 70, 20, 4], ["pink", -44, 60, 9], ["white", 22, 58, 7], ["violet", -4, 84, 6]],
    things: [
      tree(pine(44, 41), -74, -42), thing(tent(CLOTHS.rose), -46, -33), thing(LANTERN_POST, -14, -34), flat(REEDS, 4, -41),
      tree(leafyTree(FOLIAGE.blossom, 42), 32, -37), tree(leafyTree(FOLIAGE.green, 43), 64, -40), thing(bush(FOLIAGE.green, 44, "y"), 52, -33),
      thing(STUMP, -8, 62), flat(MUSHROOMS, 2, 65), thing(LOG, 56, 70), thing(bush(FOLIAGE.green, 45, "R"), -58, 82), flat(FERN, 34, 86),
    ],
  },
};
