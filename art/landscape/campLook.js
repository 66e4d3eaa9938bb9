// What differs from camp to camp, drawn apart from the ground so that any can stand on it.
import {
  CAMP_TREES,
  NAME_BOARD,
  TENT,
  TENT_CLOTHS,
  TREE_KINDS,
} from "../../constants/campLook.js";
import { createCanvas, mirrored } from "../canvas.js";
import { hash } from "../noise.js";
import { broadleaf } from "./broadleaves.js";
import { isSunOnRight } from "./shadows.js";
import { snowCapped } from "./snow.js";
import { CLOTHS, tent } from "./tents.js";

function stand(canvas, rows, x, y) {
  canvas.stamp(rows, x - (rows[0].length >> 1), y - rows.length, { foot: y });
}

/** The camp's tent in each of its cloths. */
export function campTents(season) {
  return TENT_CLOTHS.map((cloth) => {
    const canvas = createCanvas(TENT.box);
    stand(canvas, tent(CLOTHS[cloth], season), TENT.x, TENT.y);
    return canvas;
  });
}

/** Two planks with notched ends, lashed to a pair of poles. The name is laid over them as text. */
export function nameBoard(season) {
  const canvas = createCanvas(NAME_BOARD.box);
  const { left, top, width, height } = NAME_BOARD.face;
  const poles = [left + 5, left + width - 7];
  for (const x of poles) canvas.stamp(Array(32).fill("tb"), x, top - 3);
  canvas.fill((x, y) => {
    const [inward, down] = [Math.min(x - left, left + width - 1 - x), y - top];
    const notch = [3, 4].includes(down) ? -1 : [2, 5].includes(down) ? -2 : -3;
    if (down < -1 || down > height || inward < notch) return null;
    if (down === -1) return "C";
    if (down === height) return "b";
    if (inward < 0) return inward === notch ? "t" : "b";
    return hash(x >> 2, y, 3) > 0.86 ? "K" : "B";
  });
  for (const x of poles) canvas.stamp(["cC"], x, top + height + 1);
  canvas.outline("k");
  const rows = canvas.toGrid();
  const board = createCanvas(NAME_BOARD.box);
  stand(
    board,
    season === "winter" ? snowCapped(rows, 1) : rows,
    TENT.x,
    board.top + board.height,
  );
  return board;
}

/** The camp's own trees, for each kind. */
export function campTrees(season, { light, isFirelit }) {
  return TREE_KINDS.map((kind) => {
    const canvas = createCanvas(CAMP_TREES.box);
    for (const [x, y] of CAMP_TREES.places) {
      const rows = broadleaf(kind, season, x + 100);
      const isLitFromRight = isFirelit ? x < 0 : isSunOnRight(light);
      stand(canvas, isLitFromRight ? mirrored(rows) : rows, x, y);
    }
    return canvas;
  });
}
