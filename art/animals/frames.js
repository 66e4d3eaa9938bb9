import { cheer } from "./cheer.js";
import { asleep, holdingArm, seated, upright } from "./figure.js";
import { flatten, moved } from "./layers.js";
import { LEGS } from "./limbs.js";
import {
  BOOK,
  LAPTOP,
  LOG,
  MUG,
  NOTEBOOK,
  PENCIL,
  SNORE,
  STEAM,
  TURNING_PAGE,
} from "./props.js";
import { SPECIES } from "./species.js";

export const FRAME_SIZE = 24;

/** How many frames each pose has. A full camp holds every sheet in memory, so they stay at twenty in all. */
export const POSES = {
  idle: 2,
  walk: 4,
  carry: 2,
  read: 2,
  write: 2,
  type: 2,
  tea: 2,
  nap: 2,
  cheer: 2,
};

const WALK_DIPS = [1, 0, 1, 0];
const WALK_SWINGS = ["back", "hanging", "forward", "hanging"];
const SNORE_LIFT = 6;

function step(species, frame, swing) {
  return upright(species, {
    legs: LEGS.walking[frame],
    dip: WALK_DIPS[frame],
    swing,
  });
}

function nap(species, frame) {
  const crownRow = Math.min(...asleep(species, 0).map(({ y }) => y));
  const snoreTop = crownRow - SNORE_LIFT - frame;
  return [asleep(species, frame), moved(SNORE, frame, snoreTop)];
}

// Each gives one frame's layers, back to front.
const POSE_LAYERS = {
  idle: (species, frame) => [
    upright(species, {
      legs: LEGS.standing,
      swing: "hanging",
      eyesShut: frame === 1,
      wag: frame,
    }),
  ],
  walk: (species, frame) => [step(species, frame, WALK_SWINGS[frame])],
  carry: (species, frame) => [
    step(species, frame),
    moved([...LOG, ...holdingArm(species, 12, 17)], 0, WALK_DIPS[frame]),
  ],
  read: (species, frame) => [
    seated(species, { wag: frame }),
    BOOK,
    frame === 1 ? TURNING_PAGE : [],
    holdingArm(species, 12, 18),
  ],
  write: (species, frame) => [
    seated(species),
    NOTEBOOK,
    moved([...PENCIL, ...holdingArm(species, 15, 16)], frame, 0),
  ],
  type: (species, frame) => [
    seated(species, { wag: frame }),
    LAPTOP,
    holdingArm(species, 12, 18 - frame),
  ],
  tea: (species, frame) => [
    seated(species, { eyesShut: frame === 1 }),
    moved([...MUG, ...holdingArm(species, 13, 18)], 0, -frame),
    STEAM[frame],
  ],
  nap,
  cheer,
};

/** Every pose of an animal, facing right, as `{ [pose]: grid[] }`. */
export function animalFrames(animal) {
  return Object.fromEntries(
    Object.entries(POSES).map(([pose, length]) => [
      pose,
      Array.from({ length }, (_, frame) =>
        flatten(FRAME_SIZE, POSE_LAYERS[pose](SPECIES[animal], frame)),
      ),
    ]),
  );
}
