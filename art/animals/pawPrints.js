import { ANIMALS } from "../../rules/account/profile.js";
import { canvasOf, createCanvas, grid, recolored } from "../canvas.js";
import { litBy } from "../lighting.js";
import { develop, sheetOf } from "../picture.js";

const SIZE = 9;

// Toes point up. A dark rim is added, which fills the gaps between the pads.
const PRINTS = {
  fox: "..Y.Y.. ..y.y.. Y.....Y y..Y..y ..yyy.. .yyyyy. .OO.OO.",
  rabbit: "..Y.Y.. .Y...Y. ..YYy.. ..yyy.. ..yyy.. ..yyO.. ...O...",
  bear: "Y.Y.Y.Y y.y.y.y ....... YYYyyyy yyyyyyy .yyyyO. ..OOO..",
  cat: "....... ..Y.Y.. Y.y.y.Y y.....y ..YYy.. .yyyyy. ..OOO..",
  dog: ".YY.YY. .yy.yy. Y.....Y y.YYy.y ..yyy.. .yyyyy. .OOOOO.",
  deer: "..Y.Y.. .YY.Yy. .Yy.yy. Yyy.yyy yyy.yyy yyO.yyO .OO.OO.",
  raccoon: "...Y... .Y.y.Y. .y.y.y. Y.yyy.Y .yyyyy. ..yyy.. ..OOO..",
  owl: "Y.....Y .Y...y. ..y.y.. ...y... ...y... ..y.y.. .O...O.",
  hedgehog: "....... ...Y... .Y.y.Y. ....... ..YYy.. ..yyy.. ...O...",
  frog: "...Y... Y..y..Y yy.y.yy ..yyy.. ..yyy.. ...y... ...O...",
  squirrel: "..Y.Y.. Y.y.y.Y y.....y ..YYy.. ..yyy.. ..yyO.. ..O.O..",
  penguin: "Y..Y..Y yY.y.Yy yyyyyyy .yyyyy. ..yyy.. ..yyO.. ...O...",
};
const STEP = grid("yy OO BB");

function rimmed(rows, ink) {
  const canvas = createCanvas({ width: SIZE, height: SIZE });
  canvas.stamp(rows, 1, 1);
  canvas.outline(ink);
  // Gaps too wide for the rim to close would show the ground through the paw.
  const isShutIn = (x, y) =>
    (canvas.at(x - 1, y) && canvas.at(x + 1, y) && canvas.at(x, y + 1)) ??
    false;
  canvas.fill((x, y) => !canvas.at(x, y) && isShutIn(x, y) && ink);
  return canvas.toGrid();
}

/** An animal's print, which is the head of its track. */
export function pawPrint(animal) {
  return rimmed(grid(PRINTS[animal]), "B");
}

function smallStep() {
  const canvas = createCanvas({ width: SIZE, height: SIZE });
  canvas.stamp(STEP, 4, 3);
  return canvas.toGrid();
}

/**
 * Each animal's print and then a small step: a row in gold for today, and a row
 * in ash for last night. They keep their colours in every light, as flames do.
 */
export function trackSheet() {
  const warm = [...ANIMALS.map(pawPrint), smallStep()];
  const cold = warm.map((rows) => recolored(rows, "YyOB", "wcls"));
  return sheetOf(
    [...warm, ...cold].map((rows) => develop(canvasOf(rows), litBy("noon"))),
    warm.length,
  );
}
