import {
  CAMP_TREES,
  NAME_BOARD,
  TENT,
  TENT_CLOTHS,
  TREE_KINDS,
} from "../constants/campLook.js";
import {
  BACKDROP,
  FIRE_FRAME,
  SKY_GLOW,
  TILE,
  tileKind,
} from "../constants/meadow.js";
import { LIGHTS } from "../constants/sky.js";
import { STILL } from "../constants/still.js";
import { SEASONS } from "../rules/time/seasons.js";
import { figureLight, landSheetName } from "../utils/world/lights.js";
import { createPicture, mix } from "./picture.js";

function colorIn({ width, height, data }, x, y) {
  if (x < 0 || x >= width || y < 0 || y >= height) return null;
  const start = (y * width + x) * 4;
  return data[start + 3] > 0 ? [...data.subarray(start, start + 4)] : null;
}

/** A layer of strips side by side, with strip 0 centred on the fire, as the World lays them. */
function strips({ width, top }, sheetAt) {
  return (x, y) => {
    const index = Math.floor(x / width + 0.5);
    return colorIn(sheetAt(index), x - (index - 0.5) * width, y - top);
  };
}

function over(below, above) {
  if (!below || !above) return above ?? below;
  const [back, front] = [below[3] / 255, above[3] / 255];
  const alpha = front + back * (1 - front);
  return [...mix(below.slice(0, 3), above, front / alpha), alpha * 255];
}

/** One frame of a sheet with its corner at `left`, `top`. */
export function placed(sheet, { left, top }, frame = 0) {
  const { width, height } = sheet.frame ?? sheet;
  return (x, y) =>
    x >= left && x < left + width && y < top + height
      ? colorIn(sheet, x - left + frame * width, y - top)
      : null;
}

/** The layers of the empty meadow from the back to the front, each a function from a point to its colour. */
export function meadowLayers(
  sheets,
  {
    season,
    light,
    fireLevel = 0,
    hasBoard = false,
    cloth = 0,
    trees = TREE_KINDS[0],
  },
) {
  const land = (thing, level = 0) =>
    sheets[landSheetName(thing, { season, light, fireLevel: level })];
  return [
    strips(SKY_GLOW, () => sheets[`glow-${light}`]),
    strips(BACKDROP, () => land("backdrop")),
    strips(TILE, (index) => land(tileKind(index), index === 0 ? fireLevel : 0)),
    placed(land(trees, fireLevel), CAMP_TREES.box),
    ...(hasBoard
      ? [placed(land("tents", fireLevel), NAME_BOARD.box, TENT_CLOTHS.length)]
      : []),
    placed(land("tents", fireLevel), TENT.box, cloth),
    placed(sheets[`fire${fireLevel}-${figureLight(light)}`], {
      left: -FIRE_FRAME.width / 2,
      top: -FIRE_FRAME.baseY,
    }),
  ];
}

/** The part of some layers that is in a box, as one picture. */
export function flattened(layers, { left, top, width, height }) {
  return createPicture(width, height, (column, row) =>
    layers.map((colorAt) => colorAt(left + column, top + row)).reduce(over),
  );
}

/** The solo meadow and its cold hearth in each season and light, put together from the scene's own `sheets`. The sky is left clear. */
export function stillSheets(sheets) {
  return Object.fromEntries(
    SEASONS.flatMap((season) =>
      Object.keys(LIGHTS).map((light) => [
        `${season}-meadow-${light}`,
        flattened(meadowLayers(sheets, { season, light }), STILL),
      ]),
    ),
  );
}

/** The colour that carries the ground on below its pictures, by season and light: that of the fringe's foot. */
export function groundColors(sheets) {
  const footColor = (look) => {
    const fringe = sheets[landSheetName("fringe", look)];
    return `rgb(${colorIn(fringe, 0, fringe.height - 1).slice(0, 3)})`;
  };
  const inEachLight = (season) =>
    Object.fromEntries(
      Object.keys(LIGHTS).map((light) => [light, footColor({ season, light })]),
    );
  return Object.fromEntries(
    SEASONS.map((season) => [season, inEachLight(season)]),
  );
}
