import { MOSS_DAYS, WOODPILE_LOGS } from "../../rules/growth/growth.js";
import { cabin, treehouse, WHEEL_HOUSE } from "./buildings.js";
import { mossRock, woodpile } from "./keepsakes.js";
import {
  beehives,
  BENCH,
  flagLine,
  JETTY,
  LANTERNS,
  SAILBOAT,
  SIGNPOST,
  vegetablePatch,
} from "./smallWorks.js";

function eachStage(name, thresholds, draw, place) {
  return Object.fromEntries(
    [0, ...thresholds].map((_, stage) => [
      `${name}${stage}`,
      { ...place, draw: (season) => draw(stage, season) },
    ]),
  );
}

/**
 * Each piece, from the back to the front, with the middle of its foot at x, y.
 * `draw(season)` gives its rows, `shadow` is how far that reaches, and its
 * `lamps` are [x, y] from its foot, and both need a `margin`.
 * Snow settles on all but what `shedsSnow`
 * or `hasOwnSnow`.
 */
// prettier-ignore
export const PIECES = {
  jetty: { x: -5, y: -41, draw: () => JETTY },
  treehouse: { x: 46, y: -39, draw: treehouse, hasOwnSnow: true, lamps: [[3, -36]] },
  bunting: { x: 2, y: -56, draw: () => flagLine(68), shedsSnow: true },
  sailboat: { x: 15, y: -52, draw: () => SAILBOAT, shedsSnow: true },
  cabin: { x: 48, y: -29, draw: cabin, hasOwnSnow: true, shadow: 19, margin: 2, lamps: [[0, -10]] },
  ...eachStage("woodpile", WOODPILE_LOGS, woodpile, { x: 21, y: -27 }),
  bench: { x: 38, y: 57, draw: () => BENCH, shadow: 10, margin: 2 },
  lanterns: { x: 0, y: 52, draw: () => LANTERNS, margin: 8, lamps: [[-10, -4], [10, -4]] },
  signpost: { x: 20, y: 60, draw: () => SIGNPOST },
  ...eachStage("rock", MOSS_DAYS, mossRock, { x: 56, y: 62, shadow: 8, shedsSnow: true }),
  waterwheel: { x: -38, y: 60, draw: () => WHEEL_HOUSE, margin: 5, lamps: [[-2, -6]] },
  vegetables: { x: -54, y: 84, draw: vegetablePatch },
  beehives: { x: 54, y: 86, draw: beehives, shadow: 10, margin: 2 },
};
