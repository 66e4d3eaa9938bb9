import { mirrored } from "../canvas.js";
import { BASKET, blanket, BRIDGE, KETTLE } from "./campGear.js";
import {
  BOULDER,
  CANOE,
  FERN,
  LANTERN_POST,
  LILY_PAD,
  LOG,
  MUSHROOMS,
  REEDS,
  STEPPING_STONE,
  STONE,
  STUMP,
  WET_ROCK,
  WOODPILE,
} from "./props.js";
import { bunting, CLOTHS, tent } from "./tents.js";
import { bush, FOLIAGE, leafyTree, pine } from "./trees.js";

// A thing stands with the middle of its foot at x, y.
const thing = (rows, x, y) => ({ rows, x, y, hasShadow: true });
const small = (rows, x, y) => ({ rows, x, y });
const lying = (rows, x, y) => ({ rows, x, y, isLying: true });
const tree = (rows, x, y) => ({ ...thing(rows, x, y), turnsToLight: true });

/** What stands on the seam between any two tiles, with x measured from the seam. */
export const SEAM = [
  tree(pine(46, 1), -9, -44),
  tree(pine(60, 2), 4, -39),
  thing(bush(FOLIAGE.green, 3), -4, -34),
  thing(bush(FOLIAGE.dark, 4), 2, 84),
  small(FERN, -10, 88),
];

/** Each tile's `lamps`, patches of `earth`, drifts of `flowers` and upright `things`. */
// prettier-ignore
export const SCENERY = {
  camp: {
    lamps: [[-33, -29]],
    earth: [
      [0, 3, 36, 19], [-20, -13, 12, 8], [-28, -22, 9, 7], [-33, -29, 12, 5],
      [3, 22, 10, 9], [3, 31, 7, 9], [0, 40, 7, 9], [0, 50, 9, 9], [0, 70, 9, 6],
    ],
    flowers: [
      ["white", -50, 22, 9], ["yellow", 42, -14, 5], ["pink", 52, 24, 9], ["white", 2, -33, 5],
      ["violet", -44, 47, 8], ["white", 34, 47, 8], ["yellow", -22, 42, 4], ["pink", -58, -16, 5],
      ["pink", -78, 30, 8], ["yellow", 78, 44, 8], ["violet", 66, 92, 5], ["white", -64, 94, 5],
    ],
    things: [
      tree(pine(40, 5), -52, -44), tree(pine(52, 6), -70, -41), tree(pine(36, 7), -80, -37),
      tree(pine(34, 8), 38, -43), tree(pine(48, 9), 52, -39), tree(pine(42, 10), 68, -42),
      tree(pine(38, 11), 78, -36),
      thing(tent(CLOTHS.orange), -41, -31), { ...small(bunting(70), 3, -53), foot: -34 },
      small(CANOE, 14, -44), small(REEDS, -9, -41), small(REEDS, 29, -41),
      thing(WOODPILE, 49, -31), thing(bush(FOLIAGE.green, 12, "R"), 67, -31), small(MUSHROOMS, -60, -23),
      lying(blanket("cpR"), -46, 8), thing(STUMP, 58, -14), { ...small(KETTLE, 59, -20), foot: -13 },
      lying(BRIDGE, 0, 69), lying(STEPPING_STONE, 2, 81), lying(STEPPING_STONE, -2, 88), lying(STEPPING_STONE, 3, 95),
      lying(WET_ROCK, -30, 61), lying(WET_ROCK, 40, 66), small(REEDS, -56, 54), small(REEDS, 20, 54),
      thing(BOULDER, 58, 57), small(MUSHROOMS, -57, 80),
      thing(bush(FOLIAGE.green, 13, "p"), -66, 74), small(FERN, 60, 78), thing(STONE, 78, 82),
    ],
  },
  pond: {
    lamps: [],
    earth: [],
    flowers: [
      ["violet", -26, 14, 6], ["white", -58, -12, 9], ["yellow", 60, 22, 9], ["pink", 2, 38, 12],
      ["white", -50, 74, 9], ["violet", 36, 80, 9], ["yellow", -10, 88, 7], ["white", 46, -34, 4],
    ],
    things: [
      tree(pine(42, 21), -76, -40), tree(leafyTree(FOLIAGE.green, 22), -50, -38),
      tree(pine(30, 23), 58, -42), tree(pine(48, 24), 74, -39),
      thing(bush(FOLIAGE.green, 25, "w"), -28, -37), small(REEDS, -4, -41), small(REEDS, 4, -42), thing(BOULDER, 38, -39),
      small(REEDS, -12, 2), small(REEDS, 42, 1), lying(LILY_PAD, 6, 9), lying(LILY_PAD, 26, 6),
      thing(STONE, 40, 15), thing(STONE, -8, 16),
      lying(WET_ROCK, 8, 62), lying(WET_ROCK, 16, 63), small(REEDS, -60, 53), small(REEDS, 62, 58),
      thing(LOG, 8, 78), small(FERN, -22, 76), thing(bush(FOLIAGE.dark, 26), 62, 88), small(MUSHROOMS, -68, 82),
    ],
  },
  grove: {
    lamps: [[3, -30], [-12, -29]],
    earth: [[4, -29, 14, 5]],
    flowers: [
      ["yellow", -40, -10, 9], ["white", 46, 20, 11], ["pink", -54, 22, 8], ["violet", -14, 47, 7],
      ["yellow", 50, 80, 8], ["white", -56, 86, 7], ["pink", 0, -12, 6],
    ],
    things: [
      tree(pine(52, 31), -72, -40), tree(leafyTree(FOLIAGE.autumn, 32), -46, -39), tree(pine(44, 33), -22, -44),
      tree(pine(58, 34), 30, -43), tree(pine(38, 35), 48, -40), tree(pine(50, 36), 68, -41),
      thing(mirrored(tent(CLOTHS.blue)), 12, -32), thing(LANTERN_POST, -14, -31), thing(STUMP, 52, -30),
      small(MUSHROOMS, -54, -31), lying(blanket("cyO"), 22, 9), thing(STONE, 32, 36),
      lying(WET_ROCK, -44, 60), small(REEDS, 34, 57),
      thing(BOULDER, -48, 76), small(FERN, -36, 79), thing(bush(FOLIAGE.autumn, 37), 18, 82),
    ],
  },
  orchard: {
    lamps: [[-38, -31], [-12, -32]],
    earth: [[-38, -30, 13, 5]],
    flowers: [
      ["pink", 30, -10, 11], ["white", -18, 20, 10], ["yellow", -60, -10, 7], ["violet", 70, 20, 5],
      ["pink", -38, 74, 9], ["white", 22, 78, 8], ["violet", -4, 90, 7],
    ],
    things: [
      tree(pine(44, 41), -74, -42), thing(tent(CLOTHS.rose), -46, -33), thing(LANTERN_POST, -14, -34), small(REEDS, 4, -41),
      tree(leafyTree(FOLIAGE.blossom, 42), 32, -37), tree(leafyTree(FOLIAGE.green, 43), 64, -40),
      thing(bush(FOLIAGE.green, 44, "y"), 52, -33), lying(blanket("wAa"), 12, 10), thing(BASKET, 33, 9),
      lying(WET_ROCK, 50, 68), small(REEDS, -32, 53),
      thing(STUMP, -8, 78), small(MUSHROOMS, 2, 81), thing(LOG, 56, 82), thing(bush(FOLIAGE.green, 45, "R"), -62, 84),
    ],
  },
};
