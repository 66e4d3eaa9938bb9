import { streamAt, TILE } from "../../constants/meadow.js";
import { hash, noise, toneOf, wrap } from "../noise.js";

/** Water with a steep far bank and a pebbly near one. `inkAt` colours the open water. */
function paintWater(canvas, isWater, inkAt) {
  canvas.fill((x, y) => {
    const grain = hash(wrap(x, TILE.width) >> 1, y, 14);
    if (!isWater(x, y)) {
      if (isWater(x, y + 1)) return "B";
      if (isWater(x, y + 2)) return grain > 0.3 ? "b" : "g";
      if (isWater(x, y + 3)) return grain > 0.5 ? "b" : "g";
      return isWater(x, y - 1) && (grain > 0.4 ? "1" : "g");
    }
    if (!isWater(x, y - 1) || (!isWater(x, y - 2) && grain > 0.4)) return "d";
    if (!isWater(x, y + 1)) return grain > 0.3 ? "A" : "a";
    return noise(x, y, { wide: 6, tall: 1, seed: 12 }) > 0.88
      ? "A"
      : inkAt(x, y);
  });
}

/** The same between banks of snow. */
function paintIce(canvas, isWater, inkAt) {
  canvas.fill((x, y) => {
    if (isWater(x, y)) return isWater(x, y - 1) ? inkAt(x, y) : "J";
    if (isWater(x, y + 1)) return "j";
    if (isWater(x, y + 2)) return "i";
    return (isWater(x, y + 3) || isWater(x, y - 1)) && "W";
  });
}

function iceTone(x, y) {
  const streak = wrap(x + y * 2, 23);
  if (streak < 2 || streak === 4) return "I";
  return noise(x, y, { wide: 12, tall: 3, seed: 13 }) > 0.62 ? "j" : "E";
}

function waterTone(nearness, x, y) {
  return toneOf(
    "DD55a",
    nearness + (noise(x, y, { wide: 8, tall: 1, seed: 13 }) - 0.5) * 0.35,
  );
}

export function paintPond(
  canvas,
  { x: centerX, y: centerY, radiusX, radiusY },
  season,
) {
  (season === "winter" ? paintIce : paintWater)(
    canvas,
    (x, y) =>
      Math.hypot((x - centerX) / radiusX, (y - centerY) / radiusY) +
        noise(x, y, { wide: 16, tall: 8, seed: 11 }) * 0.24 <
      1,
    (x, y) =>
      season === "winter"
        ? iceTone(x, y)
        : waterTone((y - centerY + radiusY) / (2 * radiusY), x, y),
  );
}

export function paintStream(canvas, season) {
  const nearness = (x, y) => (y - streamAt(x) + 4) / 10;
  (season === "winter" ? paintIce : paintWater)(
    canvas,
    (x, y) =>
      Math.abs(y - streamAt(x)) <
      3.6 + noise(x, y, { wide: 12, tall: 8, seed: 15 }) * 2.6,
    (x, y) => {
      if (season !== "winter") return waterTone(nearness(x, y), x, y);
      // The current keeps a dark channel open between the shelves of ice.
      const channel = 1.2 + noise(x, 0, { wide: 8, seed: 16 }) * 2.2;
      const offMiddle = y - streamAt(x) - 0.6;
      if (Math.abs(offMiddle) > channel)
        return Math.abs(offMiddle) < channel + 1 ? "I" : "E";
      return offMiddle < 1 - channel
        ? "d"
        : waterTone(nearness(x, y) - 0.15, x, y);
    },
  );
}
