import { CAMP_TREES, TENT } from "../../constants/campLook.js";
import { mirrored } from "../canvas.js";
import { broadleaf } from "./broadleaves.js";
import { BASKET, blanket, KETTLE } from "./campGear.js";
import {
  BOULDER,
  LANTERN_POST,
  LOG,
  STEPPING_STONE,
  STONE,
  STUMP,
  WET_ROCK,
} from "./props.js";
import {
  bridge,
  bush,
  canoe,
  fern,
  keepsake,
  leafPile,
  lilyPad,
  mushrooms,
  pine,
  reeds,
  snowy,
  unlessSnow,
} from "./seasonal.js";
import { SLED } from "./seasonalProps.js";
import { CLOTHS, tent } from "./tents.js";

// A thing stands with the middle of its foot at x, y. Its `rows` are a grid, or
// a function that gives each season's grid, or nothing when it isn't there.
const thing = (rows, x, y) => ({ rows, x, y, hasShadow: true });
const small = (rows, x, y) => ({ rows, x, y });
const lying = (rows, x, y) => ({ rows, x, y, isLying: true });
const tree = (rows, x, y) => ({ ...thing(rows, x, y), turnsToLight: true });
const leafy = (kind, x, y) => ({
  ...tree((season) => broadleaf(kind, season, x + 100), x, y),
  shedsLeaves: true,
});

// The camp's own tent and trees are on sheets of their own, and only mark the ground.
const shadowOf = (standing) => ({ ...standing, isDrawnApart: true });

/** What stands on the seam between any two tiles, with x measured from the seam. */
export const SEAM = [
  tree(pine(46, 1), -9, -44),
  tree(pine(60, 2), 4, -39),
  thing(bush("green", 3), -4, -34),
  thing(bush("dark", 4), 2, 84),
  small(fern, -10, 88),
];

/** Each tile's `lamps`, patches of `earth`, drifts of `flowers` and upright `things`. */
// prettier-ignore
export const SCENERY = {
  camp: {
    lamps: [[-33, -29]],
    thawed: [[0, 1, 22, 11]],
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
      tree(pine(52, 6), -73, -42), tree(pine(36, 7), -82, -37), tree(pine(38, 5), -36, -45),
      tree(pine(42, 9), 56, -42), tree(pine(42, 10), 69, -42), tree(pine(38, 11), 79, -36),
      ...CAMP_TREES.places.map(([x, y]) => shadowOf(leafy("rowan", x, y))),
      shadowOf(thing(tent(CLOTHS.orange), TENT.x, TENT.y)),
      small(canoe, 14, -44), thing(leafPile, 30, 76),
      small(unlessSnow(null, SLED), 28, 78), thing(STUMP, -2, -21), { ...small(KETTLE, -1, -27), foot: -20 },
      lying(bridge, 0, 69), lying(snowy(STEPPING_STONE), 2, 81), lying(snowy(STEPPING_STONE), -2, 88), lying(snowy(STEPPING_STONE), 3, 95),
      lying(snowy(WET_ROCK), 40, 66), small(reeds, -72, 54), thing(keepsake, -58, 50),
      thing(bush("green", 13, "p"), -81, 74), thing(snowy(STONE), 78, 82),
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
      tree(pine(42, 21), -76, -40), leafy("birch", -50, -38),
      tree(pine(30, 23), 58, -42), tree(pine(48, 24), 74, -39),
      thing(bush("green", 25, "w"), -28, -37), small(reeds, -4, -41), small(reeds, 4, -42), thing(snowy(BOULDER), 38, -39),
      small(reeds, -12, 2), small(reeds, 42, 1), lying(lilyPad, 6, 9), lying(lilyPad, 26, 6),
      thing(snowy(STONE), 40, 15), thing(snowy(STONE), -8, 16),
      lying(snowy(WET_ROCK), 8, 62), lying(snowy(WET_ROCK), 16, 63), small(reeds, -60, 53), small(reeds, 62, 58),
      thing(snowy(LOG), 8, 78), small(fern, -22, 76), thing(bush("dark", 26), 62, 88), small(mushrooms, -68, 82),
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
      tree(pine(52, 31), -72, -40), leafy("maple", -46, -39), tree(pine(44, 33), -22, -44),
      tree(pine(58, 34), 30, -43), tree(pine(38, 35), 48, -40), tree(pine(50, 36), 68, -41),
      thing((season) => mirrored(tent(CLOTHS.blue, season)), 12, -32), thing(snowy(LANTERN_POST), -14, -31), thing(snowy(STUMP), 52, -30),
      small(mushrooms, -54, -31), lying(unlessSnow(blanket("cyO")), 22, 9), thing(snowy(STONE), 32, 36),
      lying(snowy(WET_ROCK), -44, 60), small(reeds, 34, 57),
      thing(snowy(BOULDER), -48, 76), small(fern, -36, 79), thing(bush("green", 37), 18, 82),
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
      tree(pine(44, 41), -74, -42), thing((season) => tent(CLOTHS.rose, season), -46, -33), thing(snowy(LANTERN_POST), -14, -34), small(reeds, 4, -41),
      leafy("cherry", 32, -37), leafy("rowan", 64, -40),
      thing(bush("green", 44, "y"), 52, -33), lying(unlessSnow(blanket("wAa"), SLED), 12, 10), thing(unlessSnow(BASKET), 33, 9),
      lying(snowy(WET_ROCK), 50, 68), small(reeds, -32, 53),
      thing(snowy(STUMP), -8, 78), small(mushrooms, 2, 81), thing(snowy(LOG), 56, 82), thing(bush("green", 45, "R"), -62, 84),
    ],
  },
};
