import { PIXEL_GLYPHS } from "../constants/pixelGlyphs";

// A true circle of few pixels has a nub on each side.
const FULLNESS = 0.2;

/**
 * The corner of a circle `diameter` pixels wide, as steps from its top down.
 * A step's edge lies `inset` pixels in, from row `top` to row `bottom`.
 */
export function cornerSteps(diameter) {
  const radius = diameter / 2;
  const steps = [];
  for (let row = 0; row < radius; row++) {
    const reach = Math.sqrt(
      (radius + FULLNESS) ** 2 - (radius - row - 0.5) ** 2,
    );
    const inset = Math.round(radius - reach);
    if (inset <= 0) break;
    if (steps.at(-1)?.inset === inset) steps.at(-1).bottom++;
    else steps.push({ inset, top: row, bottom: row + 1 });
  }
  return steps;
}

/** A glyph's size, and the `boxes` that fill it, with `cell` points to each of its pixels. */
export function glyphBoxes(name, cell) {
  const rows = PIXEL_GLYPHS[name];
  const boxes = [];
  rows.forEach((row, y) => {
    for (const { 0: run, index } of row.matchAll(/#+/g)) {
      const [left, top, width] = [index * cell, y * cell, run.length * cell];
      const above = boxes.find(
        (box) =>
          box.left === left &&
          box.width === width &&
          box.top + box.height === top,
      );
      if (above) above.height += cell;
      else boxes.push({ left, top, width, height: cell });
    }
  });
  return { width: rows[0].length * cell, height: rows.length * cell, boxes };
}
