// All that a camp builds lies on one sheet for each season and light, lit as it is where it stands.
import { LIGHTS } from "../../constants/sky.js";
import { SEASONS } from "../../rules/time/seasons.js";
import { landSheetName } from "../../utils/world/lights.js";
import { canvasOf, createCanvas, recolored } from "../canvas.js";
import { snowCapped } from "../landscape/snow.js";
import { inkColor, litBy, litByFlames } from "../lighting.js";
import { ditherStep } from "../noise.js";
import { createPicture, develop, paste, sheetOf } from "../picture.js";
import { wheel, WHEEL_FRAMES } from "./buildings.js";
import { PIECES } from "./pieces.js";

const SHEET_WIDTH = 158;
const GLOW = { reach: 13, bands: 4, alphaPerBand: 27 };
const SHADOW_ALPHA = 70;

function boxOf({ x, y, draw, margin = 1 }) {
  const rows = draw("summer");
  return {
    left: x - (rows[0].length >> 1) - margin,
    top: y - rows.length - margin,
    width: rows[0].length + margin * 2,
    height: rows.length + margin * 2,
  };
}

/** Each piece's box in the meadow, and the corner of the sheet at which it lies. */
export function layOutPieces() {
  const places = Object.entries(PIECES).map(([name, piece]) => [
    name,
    boxOf(piece),
  ]);
  const tallestFirst = places
    .map(([, box]) => box)
    .sort((one, other) => other.height - one.height);
  // Each goes wherever the sheet is least full, as a sheet's area is its memory.
  const filledTo = Array(SHEET_WIDTH).fill(0);
  for (const box of tallestFirst) {
    const depths = Array.from({ length: SHEET_WIDTH - box.width + 1 }, (_, x) =>
      Math.max(...filledTo.slice(x, x + box.width)),
    );
    box.sheetY = Math.min(...depths);
    box.sheetX = depths.indexOf(box.sheetY);
    filledTo.fill(box.sheetY + box.height, box.sheetX, box.sheetX + box.width);
  }
  return Object.fromEntries(places);
}

function paintPiece(piece, box, season, isLit) {
  const drawn = recolored(piece.draw(season), "@%!", isLit ? "*==" : "Aay");
  const takesSnow =
    season === "winter" && !piece.shedsSnow && !piece.hasOwnSnow;
  const rows = takesSnow ? snowCapped(drawn) : drawn;
  const canvas = createCanvas(box);
  canvas.stamp(rows, piece.x - (rows[0].length >> 1), piece.y - rows.length, {
    foot: piece.y,
  });
  return canvas;
}

export function developPiece(piece, box, { season, light, fireLevel = 0 }) {
  const isLit = light === "dusk" || light === "night";
  const canvas = paintPiece(piece, box, season, isLit);
  const lamps = isLit
    ? (piece.lamps ?? []).map(([x, y]) => [piece.x + x, piece.y + y])
    : [];
  const colorOf =
    light === "night"
      ? litByFlames(
          lamps.map(([x]) => [x, piece.y]),
          fireLevel,
        )
      : litBy(light);

  // The ground differs from camp to camp, so what falls on it is see-through.
  function castAt(x, y) {
    const nearest = Math.min(
      ...lamps.map(([atX, atY]) => Math.hypot(x + 0.5 - atX, y + 0.5 - atY)),
    );
    const band = ditherStep(
      Math.max(0, 1 - nearest / GLOW.reach) * GLOW.bands,
      x,
      y,
    );
    if (band > 0) return [...inkColor("y"), band * GLOW.alphaPerBand];
    const isShaded =
      Math.hypot((x - piece.x - 1) / piece.shadow, (y - piece.y + 1) / 3) < 1;
    return (
      isShaded && [
        ...inkColor(season === "winter" ? "J" : "n", light),
        SHADOW_ALPHA,
      ]
    );
  }

  return createPicture(box.width, box.height, (column, row) => {
    const [x, y] = [box.left + column, box.top + row];
    return canvas.at(x, y) ? colorOf(canvas.at(x, y), x, y) : castAt(x, y);
  });
}

/** Every piece on one sheet, for a `season`, a `light` and by night a `fireLevel`. */
function growthSheet(look) {
  const places = Object.entries(layOutPieces());
  const height = Math.max(...places.map(([, box]) => box.sheetY + box.height));
  const sheet = createPicture(SHEET_WIDTH, height);
  for (const [name, box] of places)
    paste(sheet, developPiece(PIECES[name], box, look), box.sheetX, box.sheetY);
  return sheet;
}

export function wheelSheet(light) {
  // The lamp in its house falls on it.
  const grade = light === "night" ? "moonlit" : light;
  return sheetOf(
    Array.from({ length: WHEEL_FRAMES }, (_, frame) =>
      develop(canvasOf(wheel(frame)), litBy(grade)),
    ),
  );
}

/** The sheets of assets/growth/, by name. */
export function growthSheets() {
  const lights = Object.keys(LIGHTS);
  const lightings = [
    ...lights.map((light) => ({ light })),
    ...[1, 2, 3].map((fireLevel) => ({ light: "night", fireLevel })),
  ];
  const looks = SEASONS.flatMap((season) =>
    lightings.map((lighting) => ({ season, ...lighting })),
  );
  return Object.fromEntries([
    ...lights.map((light) => [`wheel-${light}`, wheelSheet(light)]),
    ...looks.map((look) => [landSheetName("built", look), growthSheet(look)]),
  ]);
}
