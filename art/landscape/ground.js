import { TILE } from "../../constants/meadow.js";
import { recolored } from "../canvas.js";
import { hash, noise, randomStream, toneOf, wrap } from "../noise.js";
import { GRASS, TURF } from "../palette.js";
import { FLOWERS, LEAVES, TUFTS } from "./props.js";
import { FALLEN_LEAVES } from "./seasonalProps.js";

export function shoreAt(x) {
  return Math.round(-47 + noise(x, 0, { wide: 24, seed: 3 }) * 5);
}

function isGrass(cell) {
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

/** How far a point is inside a ragged patch made of ellipses, each [x, y, radiusX, radiusY]. */
export function patchDepth(ellipses) {
  const measure = (x, y) =>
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
  const isFar = (x, y) =>
    ellipses.every(
      ([atX, atY, wide, tall]) =>
        Math.abs(x - atX) > wide * 2 || Math.abs(y - atY) > tall * 2,
    );
  return (x, y) => (isFar(x, y) ? -Infinity : measure(x, y));
}

/** Bare earth wherever one of the ellipses reaches. */
export function paintEarth(canvas, ellipses) {
  const depthAt = patchDepth(ellipses);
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

/** Leaves or petals in `inks`, thick around a point and thinning away from it. */
export function scatterFallen(
  canvas,
  { x, y, reach, count, inks, shapes = FALLEN_LEAVES },
) {
  const random = randomStream(x * 7 + y);
  for (let index = 0; index < count; index++) {
    const [angle, distance] = [random() * 2 * Math.PI, random() ** 0.7 * reach];
    const atX = Math.round(x + Math.cos(angle) * distance);
    const atY = Math.round(y + Math.sin(angle) * distance * 0.45);
    const isOnLand =
      atY > shoreAt(atX) + 1 && Math.abs(atX + 1) < TILE.width / 2 - 2;
    if (!isOnLand || "dD5aAB".includes(canvas.at(atX, atY)?.ink)) continue;
    const shape = shapes[Math.floor(random() * shapes.length)];
    canvas.stamp(recolored(shape, "x", inks[index % inks.length]), atX, atY);
  }
}

/** Gives all the grass painted so far its season's colours. */
export function turnTurf(canvas, season) {
  if (!TURF[season]) return;
  canvas.fill(
    (x, y) => isGrass(canvas.at(x, y)) && `${season} ${canvas.at(x, y).ink}`,
  );
}
