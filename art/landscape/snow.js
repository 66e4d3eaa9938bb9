import { createCanvas } from "../canvas.js";
import { hash } from "../noise.js";

/**
 * A grid of the same size, with snow lying about `depth` deep on whatever of it
 * faces the sky. Its top outline is kept, so that it stands out from snow behind.
 */
export function snowCapped(rows, depth = 2) {
  const canvas = createCanvas({ width: rows[0].length, height: rows.length });
  canvas.stamp(rows, 0, 0);
  const isSolid = (x, y) => (rows[y]?.[x] ?? ".") !== ".";
  for (let x = 0; x < canvas.width; x++) {
    const top = rows.findIndex((row) => row[x] !== ".");
    const isWall = ![x - 1, x + 1].every((side) => isSolid(side, top + 2));
    if (top < 0 || isWall) continue;
    const deep = depth + (hash(x >> 1, rows.length) > 0.6 ? 1 : 0);
    canvas.put(x, top, "J");
    for (let down = 1; down <= deep && isSolid(x, top + down + 2); down++) {
      const isShaded = x > canvas.width * 0.62;
      const isUnderside = down === deep && deep > 1;
      canvas.put(x, top + down, "WIi"[Number(isShaded) + Number(isUnderside)]);
    }
  }
  return canvas.toGrid();
}
