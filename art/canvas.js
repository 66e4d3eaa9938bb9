/** Rows of palette letters from an indented block of text. */
export function grid(text) {
  return text.trim().split(/\s+/);
}

export function mirrored(rows) {
  return rows.map((row) => [...row].reverse().join(""));
}

/** Swaps the letters of `from` for those at the same places in `to`. */
export function recolored(rows, from, to) {
  return rows.map((row) =>
    [...row].map((ink) => to[from.indexOf(ink)] ?? ink).join(""),
  );
}

function isInside(corners, x, y) {
  let crossings = 0;
  corners.forEach(([fromX, fromY], index) => {
    const [toX, toY] = corners[(index + 1) % corners.length];
    if (fromY > y === toY > y) return;
    if (x < fromX + ((y - fromY) / (toY - fromY)) * (toX - fromX)) crossings++;
  });
  return crossings % 2 === 1;
}

/**
 * A surface of palette letters. A cell may carry traits for the lighting:
 * `foot`, the y at which an upright thing stands, and `haze`, from 0 to 1.
 */
export function createCanvas({ width, height, left = 0, top = 0 }) {
  const cells = new Array(width * height);
  const holds = (x, y) =>
    x >= left && x < left + width && y >= top && y < top + height;
  const indexOf = (x, y) => (y - top) * width + x - left;

  function at(x, y) {
    return holds(x, y) ? cells[indexOf(x, y)] : undefined;
  }

  function put(x, y, ink, traits) {
    if (!ink || ink === "." || !holds(x, y)) return;
    cells[indexOf(x, y)] = { ink, ...traits };
  }

  /** Puts whatever letter `inkAt(x, y)` gives, everywhere. */
  function fill(inkAt, traits) {
    for (let y = top; y < top + height; y++) {
      for (let x = left; x < left + width; x++) put(x, y, inkAt(x, y), traits);
    }
  }

  function stamp(rows, atX, atY, traits) {
    rows.forEach((row, y) =>
      [...row].forEach((ink, x) => put(atX + x, atY + y, ink, traits)),
    );
  }

  function polygon(corners, ink) {
    const inkAt = typeof ink === "function" ? ink : () => ink;
    fill((x, y) => isInside(corners, x + 0.5, y + 0.5) && inkAt(x, y));
  }

  function line([fromX, fromY], [toX, toY], ink) {
    const length = Math.max(Math.abs(toX - fromX), Math.abs(toY - fromY), 1);
    for (let step = 0; step <= length; step++) {
      const along = (from, to) =>
        Math.round(from + ((to - from) * step) / length);
      put(along(fromX, toX), along(fromY, toY), ink);
    }
  }

  function outline(ink) {
    const isBody = (x, y) => at(x, y) && !at(x, y).isOutline;
    const touches = (x, y) =>
      isBody(x - 1, y) ||
      isBody(x + 1, y) ||
      isBody(x, y - 1) ||
      isBody(x, y + 1);
    fill((x, y) => !at(x, y) && touches(x, y) && ink, { isOutline: true });
  }

  function toGrid() {
    return Array.from({ length: height }, (_, y) =>
      Array.from(
        { length: width },
        (_, x) => at(left + x, top + y)?.ink ?? ".",
      ).join(""),
    );
  }

  return {
    width,
    height,
    left,
    top,
    at,
    put,
    fill,
    stamp,
    polygon,
    line,
    outline,
    toGrid,
  };
}

export function canvasOf(rows) {
  const canvas = createCanvas({ width: rows[0].length, height: rows.length });
  canvas.stamp(rows, 0, 0);
  return canvas;
}
