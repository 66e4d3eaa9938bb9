import { flatten, moved, outlined, recoloured } from "./layers.js";
import { LEGS, PAW } from "./limbs.js";
import {
  BOOK,
  LAPTOP,
  LOG,
  MUG,
  NOTEBOOK,
  PENCIL,
  SNORE,
  STEAM,
} from "./props.js";
import { SPECIES } from "./species.js";

export const FRAME_SIZE = 24;
export const POSES = {
  idle: 2,
  walk: 4,
  carry: 4,
  read: 2,
  write: 2,
  type: 2,
  tea: 2,
  nap: 2,
};

function inFur({ fur, paw }, pixels) {
  return recoloured(pixels, { 1: fur.light, 2: fur.mid, 3: fur.dark, 4: paw });
}
function figure(species, { legs, drop = 0, eyesShut = false, wag = 0 }) {
  const { head, eyelids, body, tail = [] } = species;
  return [
    ...outlined(moved(tail, 0, Math.min(drop, 1) - wag)),
    ...outlined(
      inFur(species, legs),
      moved(
        [...body, ...head, ...(eyesShut ? eyelids : [])],
        0,
        Math.min(drop, 1),
      ),
    ),
  ];
}
const paw = (s, x, y) => inFur(s, moved(PAW, x, y));
const sit = (s, o) => figure(s, { legs: LEGS.sitting, drop: 1, ...o });
const walk = (s, f) => figure(s, { legs: LEGS.walking[f], drop: 1 - (f % 2) });
const DRAW_POSE = {
  idle: (s, f) => [figure(s, { legs: LEGS.standing, eyesShut: f === 1 })],
  walk: (s, f) => [walk(s, f)],
  carry: (s, f) => [
    walk(s, f),
    moved([...outlined(LOG), ...paw(s, 11, 18)], 0, -(f % 2)),
  ],
  read: (s, f) => [sit(s), outlined(BOOK[f]), paw(s, 11, 19)],
  write: (s, f) => [
    sit(s),
    outlined(NOTEBOOK),
    outlined(moved(PENCIL, f, 0)),
    paw(s, 15 + f, 17),
  ],
  type: (s, f) => [sit(s), outlined(LAPTOP), paw(s, 12, 18 + f)],
  tea: (s, f) => [
    sit(s, { eyesShut: f === 1 }),
    outlined(moved(MUG, 0, -f)),
    paw(s, 15, 19 - f),
    STEAM[f],
  ],
  nap: (s, f) => [
    s.curl
      ? [
          ...outlined(s.curl),
          ...outlined(moved([...s.head, ...s.eyelids], 2, 7)),
        ]
      : sit(s, { eyesShut: true }),
    moved(SNORE, f, -f),
  ],
};

/** Every pose of an animal, facing right, as `{ [pose]: grid[] }`. */
export function animalFrames(animal) {
  return Object.fromEntries(
    Object.entries(POSES).map(([pose, length]) => [
      pose,
      Array.from({ length }, (_, frame) =>
        flatten(FRAME_SIZE, DRAW_POSE[pose](SPECIES[animal], frame)),
      ),
    ]),
  );
}
