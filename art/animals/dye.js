// A scarf is left almost clear on its sheet, with only its light and shade, and
// the app lays the member's colour behind it. So one sheet serves every colour.
import { inkColor } from "../lighting.js";
import { mix } from "../picture.js";

const SHADINGS = { "^": ["w", 80], "@": ["w", 1], "#": ["k", 80] };

export const DYED_INKS = Object.keys(SHADINGS);

const SCARF_INKS = {
  red: "R",
  yellow: "y",
  green: "g",
  sky: "a",
  navy: "d",
  violet: "v",
  pink: "p",
  white: "w",
};

/** Colours cells as `colorOf` does, but leaves the dyed ones to show what is behind. */
export function undyed(colorOf, light) {
  return (cell, x, y) => {
    if (!SHADINGS[cell.ink]) return colorOf(cell, x, y);
    const [ink, alpha] = SHADINGS[cell.ink];
    return [...inkColor(ink, light), alpha];
  };
}

/** A scarf keeps most of its daylight colour in any light, so that it can still be told. */
export function scarfColor(scarf, light) {
  const ink = SCARF_INKS[scarf];
  return mix(inkColor(ink, light), inkColor(ink), 0.75).map(Math.round);
}

/** A few boxes, each [x, y, width, height], that lie behind all of a grid's dyed pixels and show nowhere else. */
export function dyeBoxes(rows) {
  const isHidden = ([left, top, width, height]) =>
    rows
      .slice(top, top + height)
      .every((row) => !row.slice(left, left + width).includes("."));

  function joined(one, other) {
    const [left, top] = [0, 1].map((axis) => Math.min(one[axis], other[axis]));
    const [right, bottom] = [0, 1].map((axis) =>
      Math.max(one[axis] + one[axis + 2], other[axis] + other[axis + 2]),
    );
    return [left, top, right - left, bottom - top];
  }

  const boxes = [];
  rows.forEach((row, y) => {
    for (const run of row.matchAll(/[@#^]+/g)) {
      const box = [run.index, y, run[0].length, 1];
      const index = boxes.findIndex((each) => isHidden(joined(each, box)));
      if (index < 0) boxes.push(box);
      else boxes[index] = joined(boxes[index], box);
    }
  });
  return boxes;
}
