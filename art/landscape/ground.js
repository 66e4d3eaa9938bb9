import { TILE } from "../../constants/meadow.js";
import { recolored } from "../canvas.js";
import { hash, noise, randomStream, toneOf, wrap } from "../noise.js";
import { FLOWERS, LEAVES, TUFTS } from "./props.js";

const GRASS = "nN3g2G1hH";
const DARKER = {
  H: "1",
  h: "G",
  1: "2",
  G: "g",
  2: "g",
  g: "3",
  3: "N",
  N: "n",
  C: "t",
  4: "t",
  t: "b",
  c: "4",
};

function shoreAt(x) {
  return Math.round(-47 + noise(x, 0, { wide: 24, seed: 3 }) * 5);
}

export function isGrass(cell) {
  return cell && cell.foot === undefined && GRASS.includes(cell.ink);
}

// Shifting each column up or down gives every border a fringe of blades.
function bladeShift(x, y) {
  const column = wrap(x, TILE.width);
  return (column % 2) * 1.4 + hash(column, Math.floor(y / 9), 5) * 2.2;
}

export function paintGrass(canvas) {
  canvas.fill((x, y) => {
    const belowShore = y - shoreAt(x);
    if (belowShore < 0)
      return (
        belowShore === -1 && noise(x, 0, { wide: 4, seed: 8 }) > 0.35 && "A"
      );
    if (belowShore === 0) return "C";
    if (belowShore === 1) return hash(wrap(x, TILE.width), 1) > 0.5 ? "4" : "h";
    const blade = y + bladeShift(x, y);
    const patches =
      noise(x, blade, { wide: 32, tall: 13, seed: 1 }) * 0.65 +
      noise(x, blade, { wide: 12, tall: 6, seed: 2 }) * 0.35;
    const shade =
      Math.max(0, blade - 34) * 0.0056 + Math.min(0, blade + 10) * 0.002;
    return toneOf(GRASS, 0.64 + (patches - 0.5) * 0.3 - Math.min(0.44, shade));
  });
}

/** Bare earth wherever one of the ellipses, each [x, y, radiusX, radiusY], reaches. */
export function paintEarth(canvas, ellipses) {
  const depthAt = (x, y) =>
    Math.max(
      ...ellipses.map(
        ([atX, atY, wide, tall]) =>
          (1 - Math.hypot((x - atX) / wide, (y - atY) / tall)) *
          Math.min(wide, tall),
      ),
    ) +
    (noise(x, y, { wide: 6, tall: 3, seed: 4 }) - 0.5) * 3 -
    bladeShift(x, y) * 0.4 +
    1;
  canvas.fill((x, y) => {
    const depth = depthAt(x, y);
    if (depth < 0) return depthAt(x, y - 1) >= 0 && "1";
    if (depthAt(x, y - 1) < 0) return "t";
    if (hash(x >> 1, y, 6) > 0.98) return "c";
    if (hash(x >> 1, y - 1, 6) > 0.98) return "t";
    return depth < 2 || noise(x, y, { wide: 8, tall: 3, seed: 9 }) > 0.76
      ? "4"
      : "C";
  });
}

export function paintShadow(
  canvas,
  { x: centerX, y: centerY, radiusX, radiusY },
) {
  canvas.fill(
    (x, y) => {
      const cell = canvas.at(x, y);
      const reach = Math.hypot(
        (x - centerX) / radiusX,
        (y + bladeShift(x, y) * 0.5 - 1 - centerY) / radiusY,
      );
      return reach < 1 && cell && !cell.isShaded && DARKER[cell.ink];
    },
    { isShaded: true },
  );
}

export function scatterTufts(canvas, seed) {
  const random = randomStream(seed);
  for (let count = 0; count < 460; count++) {
    const x = canvas.left + Math.floor(random() * (canvas.width - 5));
    const y = Math.floor(-40 + random() * 166);
    const [tuft, isLight] = [
      TUFTS[Math.floor(random() * TUFTS.length)],
      random() > 0.55,
    ];
    if (!isGrass(canvas.at(x, y)) || !isGrass(canvas.at(x + 4, y + 2)))
      continue;
    const tone = GRASS.indexOf(canvas.at(x, y).ink) + (isLight ? 1.5 : -2);
    canvas.stamp(
      recolored(tuft, "x", toneOf(GRASS, tone / GRASS.length + 0.01)),
      x,
      y,
    );
  }
}

/** A drift of flowers around a point. */
export function scatterFlowers(canvas, [color, centerX, centerY, count]) {
  for (let index = 0; index < count; index++) {
    const spread = 3.1 * Math.sqrt(index + 0.6);
    const x = Math.round(
      centerX + Math.cos(index * 2.4 + centerX) * spread * 1.6,
    );
    const y = Math.round(
      centerY + Math.sin(index * 2.4 + centerX) * spread * 0.85,
    );
    const flower = FLOWERS[color][index % FLOWERS[color].length];
    if (!isGrass(canvas.at(x + 1, y))) continue;
    canvas.stamp(LEAVES, x - 1, y - 1);
    canvas.stamp(flower, x, y - flower.length + 1);
  }
}
