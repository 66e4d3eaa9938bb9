import { createCanvas, recolored } from "../canvas.js";

// Highlight, lit side, front, and shade.
export const CLOTHS = { orange: "yOor", blue: "AaDd", rose: "cpPK" };

/** A ridge tent with its door to the right and the flaps tied back. */
export function tent(cloth) {
  const canvas = createCanvas({ width: 54, height: 35 });
  const [peak, backPeak] = [
    [35, 4],
    [14, 5],
  ];

  canvas.polygon(
    [backPeak, [24, 6], peak, [30, 19], [22, 33], [3, 29], [10, 17]],
    (x, y) => {
      const alongRidge = x + (y - 4) * 0.47;
      const aboveHem = 29 + (x - 3) * 0.21 - y;
      if (aboveHem < 2) return "o";
      if (aboveHem > 3.4 && aboveHem < 5.6) return "c";
      if (Math.abs(alongRidge - 22) < 0.5 || Math.abs(alongRidge - 29) < 0.5)
        return "o";
      return y < 8 || (y < 10 && (x + y) % 2 === 0) ? "y" : "O";
    },
  );
  canvas.polygon(
    [peak, [36, 4], [41, 19], [49, 32], [22, 33], [30, 19]],
    (x, y) => (x > 37 + (y - 8) * 0.33 || y > 30 ? "r" : "o"),
  );
  canvas.polygon(
    [
      [35.5, 9],
      [39, 22],
      [44, 27],
      [42, 32],
      [29, 33],
      [27, 27],
      [32, 22],
    ],
    (x) => (x < 36 ? "c" : "C"),
  );
  canvas.polygon(
    [
      [35.5, 11],
      [37.5, 22],
      [41, 28],
      [41, 32],
      [30, 33],
      [30, 28],
      [33.5, 22],
    ],
    (x, y) => (Math.hypot(x - 35, (y - 29) * 0.5) < 3.2 ? "=" : "+"),
  );
  canvas.stamp(["BB"], 28, 27);
  canvas.stamp(["BB"], 41, 27);
  canvas.stamp([".wwlRRRR.", "wwllRRrrr"], 31, 30);
  canvas.stamp(["cCcC", "CCCc", "cCCC", ".cCc"], 15, 15);
  canvas.line([34, 5], [29, 19], "y");
  canvas.line([29, 19], [22, 31], "y");
  canvas.stamp(["t", "t", "b"], 35, 1);
  canvas.stamp(["t", "b"], 14, 3);
  canvas.outline("B");

  canvas.line([38, 7], [52, 30], "C");
  canvas.stamp(["t", "b", "B"], 52, 30);
  canvas.line([12, 7], [0, 26], "C");
  canvas.stamp(["t", "b", "B"], 0, 26);
  return recolored(canvas.toGrid(), CLOTHS.orange, cloth);
}

const FLAG = ["xxx", "xxx", ".x."];

/** A sagging cord of flags, with little lamps between them. */
export function bunting(width) {
  const canvas = createCanvas({ width, height: 12 });
  const sagAt = (x) => Math.round(7 * (1 - ((2 * x) / (width - 1) - 1) ** 2));
  for (let x = 0; x < width; x++) canvas.put(x, sagAt(x), "B");
  for (let x = 3, count = 0; x < width - 5; x += 8, count++) {
    canvas.stamp(recolored(FLAG, "x", "Rywp"[count % 4]), x, sagAt(x + 1) + 1);
    canvas.stamp(["*", "*"], x + 5, sagAt(x + 5) + 1);
  }
  return canvas.toGrid();
}
