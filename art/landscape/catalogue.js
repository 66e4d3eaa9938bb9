import { TREE_KINDS } from "../../constants/campLook.js";
import { TILE_PLANS } from "../../constants/meadow.js";
import { LIGHTS } from "../../constants/sky.js";
import { SEASONS } from "../../rules/time/seasons.js";
import { litBy, litByFlames } from "../lighting.js";
import { develop, sheetOf } from "../picture.js";
import { backdrop } from "./backdrop.js";
import { campTents, campTrees, nameBoard } from "./campLook.js";
import { SCENERY } from "./scenery.js";
import { fringe, meadowTile } from "./tiles.js";

function colorsIn(light, lamps, fireLevel) {
  return light === "night" ? litByFlames(lamps, fireLevel) : litBy(light);
}

// All that the fire's light reaches.
function campSheets(season, light, fireLevel = 0) {
  const colorOf = colorsIn(light, SCENERY.camp.lamps, fireLevel);
  const lighting = { light, isFirelit: fireLevel > 0 };
  const inColor = (canvas) => develop(canvas, colorOf);
  return [
    ["camp", inColor(meadowTile("camp", season, lighting))],
    ["tents", sheetOf([...campTents(season), nameBoard(season)].map(inColor))],
    ...campTrees(season, lighting).map((trees, kind) => [
      TREE_KINDS[kind],
      inColor(trees),
    ]),
  ];
}

function sheetsIn(season, light) {
  const outerKinds = Object.keys(TILE_PLANS).filter((kind) => kind !== "camp");
  return [
    ...campSheets(season, light),
    ...outerKinds.map((kind) => [
      kind,
      develop(
        meadowTile(kind, season, { light }),
        colorsIn(light, SCENERY[kind].lamps),
      ),
    ]),
    ["fringe", develop(fringe(season), colorsIn(light, []))],
    // What is far off can have softer edges, in less than half the memory.
    ["backdrop", { ...backdrop(season, light), storedScale: 4 }],
  ];
}

/** The land's sheets in one season, each named season-thing-light. */
export function seasonSheets(season) {
  const named = (lighting, sheets) =>
    sheets.map(([thing, sheet]) => [`${season}-${thing}-${lighting}`, sheet]);
  return Object.fromEntries([
    ...Object.keys(LIGHTS).flatMap((light) =>
      named(light, sheetsIn(season, light)),
    ),
    ...[1, 2, 3].flatMap((level) =>
      named(`fire${level}`, campSheets(season, "night", level)),
    ),
  ]);
}

let everySeason;

/** The land's sheets in every season. They are slow to draw, and the stills need them too. */
export function landSheets() {
  return (everySeason ??= Object.assign({}, ...SEASONS.map(seasonSheets)));
}
