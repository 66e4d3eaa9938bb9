import { TENT_CLOTHS, TREE_KINDS } from "../constants/campLook.js";
import { FRINGE_HEIGHT, TILE } from "../constants/meadow.js";
import { LIGHTS } from "../constants/sky.js";
import { SEASONS } from "../rules/time/seasons.js";
import { landSheetName } from "../utils/world/lights.js";
import { sceneSheets } from "./catalogue.js";
import { growthLayers } from "./growth/growthLayers.js";
import { seasonSheets } from "./landscape/catalogue.js";
import { mix, rgb, sheetOf } from "./picture.js";
import { flattened, meadowLayers, placed } from "./still.js";

const PHONE_VIEW = { left: -68, top: -130, width: 136, height: 230 };
const WIDE_VIEW = { ...PHONE_VIEW, left: -288, width: 576 };
const AGES = [0, 7, 30, 100, 365];
const LIGHTINGS = [
  ...Object.keys(LIGHTS).map((light) => ({ light })),
  { light: "night", fireLevel: 3 },
];

/** A function that draws each contact sheet, by its name. */
export function contactSheets() {
  const sheets = sceneSheets();

  function view(look, box = PHONE_VIEW) {
    if (!sheets[landSheetName("camp", look)])
      Object.assign(sheets, seasonSheets(look.season));
    const { zenith, sky } = LIGHTS[look.light];
    const fringe = sheets[landSheetName("fringe", { ...look, fireLevel: 0 })];
    const top = box.top + box.height - FRINGE_HEIGHT;
    return flattened(
      [
        (_, y) => [
          ...mix(rgb(zenith), rgb(sky), Math.min(1, (y + 170) / 70)),
          255,
        ],
        ...meadowLayers(sheets, look),
        ...(look.counts ? growthLayers(look, look.counts) : []),
        ...(box.height < PHONE_VIEW.height ? [] : [-1.5, -0.5, 0.5]).map(
          (tiles) => placed(fringe, { left: tiles * TILE.width, top }),
        ),
      ],
      box,
    );
  }

  const inEachLight = (season) =>
    LIGHTINGS.map((lighting) => view({ season, ...lighting }));
  const aged = (nights, look) =>
    view({ ...look, counts: { nights, logs: nights * 5, mossDays: nights } });
  const eachCamp = (season) =>
    TENT_CLOTHS.map((_, cloth) =>
      view(
        {
          season,
          light: "noon",
          hasBoard: true,
          cloth,
          trees: TREE_KINDS[cloth % TREE_KINDS.length],
        },
        { ...PHONE_VIEW, top: -104, height: 110 },
      ),
    );

  return {
    ...Object.fromEntries(
      SEASONS.map((season) => [season, () => sheetOf(inEachLight(season), 3)]),
    ),
    ages: () =>
      sheetOf(
        AGES.map((nights) => aged(nights, { season: "summer", light: "noon" })),
      ),
    oldest: () =>
      sheetOf(
        SEASONS.flatMap((season) =>
          LIGHTINGS.map((lighting) =>
            aged(AGES.at(-1), { season, ...lighting }),
          ),
        ),
        LIGHTINGS.length,
      ),
    year: () => sheetOf(SEASONS.flatMap(inEachLight), LIGHTINGS.length),
    meadows: () =>
      sheetOf(
        SEASONS.map((season) => view({ season, light: "noon" }, WIDE_VIEW)),
        1,
      ),
    camps: () => sheetOf(SEASONS.flatMap(eachCamp), TENT_CLOTHS.length),
  };
}
