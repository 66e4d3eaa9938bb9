import {
  FIREWOOD,
  FLAME,
  FLAME_SILHOUETTE,
  FOX,
  MOON_AND_STARS,
  PINE,
  SPARKS,
  TAIL,
  TUFTS,
} from "./animals/iconParts.js";
import { flatten, layer, moved, outlined } from "./animals/layers.js";

const ICON_SIZE = 48;
// Android crops an adaptive icon to a circle, which needs a wider margin.
const FOREGROUND_SIZE = 64;
const NOTIFICATION_SIZE = 24;
const HORIZON_ROW = 31;
const PINE_SPOTS = [
  [-3, 17],
  [3, 21],
  [36, 20],
  [41, 16],
];
const FIRELIGHT = { x: 29, y: 37, flatness: 3 };
const GRASS_BY_DISTANCE = [
  [10, "G"],
  [16, "g"],
  [25, "N"],
  [Infinity, "n"],
];

const FOX_BY_THE_FIRE = [
  outlined(TAIL),
  outlined(FOX),
  outlined(FLAME, FIREWOOD),
  SPARKS,
];

function backdropColour(x, y) {
  if (y < HORIZON_ROW) return "d";
  const distance = Math.hypot(
    x - FIRELIGHT.x,
    (y - FIRELIGHT.y) * FIRELIGHT.flatness,
  );
  return GRASS_BY_DISTANCE.find(([reach]) => distance < reach)[1];
}

function backdrop() {
  const steps = [...Array(ICON_SIZE).keys()];
  return layer(
    0,
    0,
    steps.map((y) => steps.map((x) => backdropColour(x, y)).join("")),
  );
}

/** The opaque app icon: a fox by the campfire at night. */
export function appIcon() {
  return flatten(ICON_SIZE, [
    backdrop(),
    MOON_AND_STARS,
    ...PINE_SPOTS.map(([x, y]) => moved(PINE, x, y)),
    TUFTS,
    ...FOX_BY_THE_FIRE,
  ]);
}

/** The fox and its fire alone, for the splash and Android's adaptive icon. */
export function iconForeground() {
  const margin = (FOREGROUND_SIZE - ICON_SIZE) / 2;
  return flatten(FOREGROUND_SIZE, [
    moved(FOX_BY_THE_FIRE.flat(), margin, margin),
  ]);
}

/** A white flame, since Android draws only a notification icon's shape. */
export function notificationIcon() {
  return flatten(NOTIFICATION_SIZE, [FLAME_SILHOUETTE]);
}
