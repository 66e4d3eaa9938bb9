import { animalFrames } from "./animals/frames.js";
import { flatten, layer, outlined } from "./animals/layers.js";

const ICON_SIZE = 48;

// prettier-ignore
const FLAME = [
  "...o...",
  "..oo...",
  "..oOo.o",
  ".oOOooo",
  "oOOyOOo",
  "oOyYyOo",
  ".oyYyo.",
  "bbBBBbb",
];

export function iconForeground() {
  return flatten(ICON_SIZE, [
    layer(8, 12, animalFrames("fox").idle[0]),
    outlined(layer(31, 26, FLAME)),
  ]);
}

export function appIcon() {
  return iconForeground().map((row, y) =>
    row.replaceAll(".", y < 32 ? "d" : "n"),
  );
}

export function notificationIcon() {
  const doubled = FLAME.map((row) =>
    row.replace(/./g, "$&$&").replace(/[^.]/g, "w"),
  );
  return flatten(24, [
    layer(
      5,
      4,
      doubled.flatMap((row) => [row, row]),
    ),
  ]);
}
