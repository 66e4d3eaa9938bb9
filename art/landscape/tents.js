import { createCanvas, recolored } from "../canvas.js";

// Highlight, lit side, front, and shade.
export const CLOTHS = {
  orange: "yOor",
  blue: "AaDd",
  rose: "cpPK",
  red: "pRrB",
  violet: "lvsK",
  yellow: "YyOb",
};

// A quilt along the ridge that slumps down the slope, and a drift against the hem.
function snowOnRoof(canvas) {
  canvas.polygon(
    [
      [13, 4],
      [17, 3],
      [24, 4],
      [33, 2],
      [36, 3],
      [34, 8],
      [31, 15],
      [10, 17],
    ],
    (x, y) => {
      const edge = 12 + Math.round(Math.sin((x + y * 0.5) * 0.8) * 1.4);
      if (y > edge + 1) return null;
      return y > edge ? "o" : y === edge ? "i" : y > edge - 3 ? "I" : "W";
    },
  );
  canvas.line([37, 5], [39, 11], "i");
  canvas.line([36, 4], [38, 9], "I");
  canvas.polygon(
    [
      [2, 30],
      [4, 27],
      [8, 26],
      [13, 29],
      [17, 29],
      [23, 32],
      [22, 34],
      [10, 32],
    ],
    (x, y) => (y > 27 + x * 0.2 ? "I" : "W"),
  );
}

/** A ridge tent with its door to the right and the flaps tied back. */
export function tent(cloth, season) {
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
  if (season === "winter") snowOnRoof(canvas);
  canvas.stamp(["t", "t", "b"], 35, 1);
  canvas.stamp(["t", "b"], 14, 3);
  canvas.outline("B");

  canvas.line([38, 7], [52, 30], "C");
  canvas.stamp(["t", "b", "B"], 52, 30);
  canvas.line([12, 7], [0, 26], "C");
  canvas.stamp(["t", "b", "B"], 0, 26);
  return recolored(canvas.toGrid(), CLOTHS.orange, cloth);
}
