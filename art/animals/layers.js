const CLEAR = ".";
const OUTLINE = "k";
const NEIGHBOURS = [
  [-1, 0],
  [1, 0],
  [0, -1],
  [0, 1],
];

/** A text grid placed with its top left corner at `left`, `top`, as a list of pixels. */
export function layer(left, top, rows) {
  return rows
    .flatMap((row, y) =>
      [...row].map((colour, x) => ({ x: left + x, y: top + y, colour })),
    )
    .filter(({ colour }) => colour !== CLEAR);
}

export function moved(pixels, right, down) {
  return pixels.map(({ x, y, colour }) => ({
    x: x + right,
    y: y + down,
    colour,
  }));
}

/** Swaps the letters named in `swaps` and keeps the others. */
export function recoloured(pixels, swaps) {
  return pixels.map((pixel) => ({
    ...pixel,
    colour: swaps[pixel.colour] ?? pixel.colour,
  }));
}

/** Layers, back to front, joined inside one dark outline. */
export function outlined(...layers) {
  const pixels = layers.flat();
  const outline = NEIGHBOURS.flatMap(([right, down]) =>
    moved(pixels, right, down),
  ).map((pixel) => ({ ...pixel, colour: OUTLINE }));
  return [...outline, ...pixels];
}

/** Paints layers, back to front, into a square text grid. */
export function flatten(size, layers) {
  const rows = Array.from({ length: size }, () => Array(size).fill(CLEAR));
  for (const { x, y, colour } of layers.flat()) {
    if (rows[y]?.[x]) rows[y][x] = colour;
  }
  return rows.map((row) => row.join(""));
}
