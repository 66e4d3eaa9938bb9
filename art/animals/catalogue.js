import { REMARKS } from "../../constants/meadow.js";
import { ANIMALS, SCARVES } from "../../rules/account/profile.js";
import { figureSheet, sheetFrames } from "../animalSheets.js";
import { canvasOf } from "../canvas.js";
import { litBy } from "../lighting.js";
import { develop, sheetOf } from "../picture.js";
import { answerGrids, ANSWERING } from "./answers.js";
import { dyeBoxes, scarfColor } from "./dye.js";
import { FRAME_SIZE } from "./frames.js";
import { pitchGrids } from "./pitches.js";
import { animalPortrait } from "./portraits.js";
import { remarkGrid } from "./remarks.js";

const LIGHTS = ["noon", "sunset", "moonlit", "firelit"];

const byName = (names, valueOf) =>
  Object.fromEntries(names.map((name) => [name, valueOf(name)]));

const plainSheet = (grids) =>
  sheetOf(grids.map((rows) => develop(canvasOf(rows), litBy("noon"))));

/** The sheets of what goes on around the animals. */
export function lifeSheets() {
  return Object.fromEntries([
    ...LIGHTS.map((light) => [
      `pitches-${light}`,
      figureSheet(pitchGrids(FRAME_SIZE), light),
    ]),
    ...ANSWERING.map((thing) => [thing, plainSheet(answerGrids(thing))]),
    ...Object.entries({ left: -1, right: 1 }).map(([side, facing]) => [
      `remarks-${side}`,
      plainSheet(REMARKS.map((remark) => remarkGrid(remark, facing))),
    ]),
  ]);
}

/** Each scarf's colour in each light, and where to lay it behind each frame of a sheet. */
export function dyeTables() {
  return {
    DYES: byName(LIGHTS, (light) =>
      byName(SCARVES, (scarf) => `rgb(${scarfColor(scarf, light)})`),
    ),
    DYE_BOXES: {
      ...byName(ANIMALS, (animal) => sheetFrames(animal).map(dyeBoxes)),
      portraits: ANIMALS.map(animalPortrait).map(dyeBoxes),
      pitches: pitchGrids(FRAME_SIZE).map(dyeBoxes),
    },
  };
}
