import { moved, outlined, recoloured } from "./layers.js";
import { ARMS, HOLDING_ARM, LEGS, WINGS } from "./limbs.js";
import { sleepersScarf, wornScarf } from "./scarf.js";

export const USUAL_SHOULDERS = { near: 7, far: 16 };
const CHIN_ROW = 14;
const GROUND_ROW = 21;
const NEAREST_NAPE = 7;
const LAST_COLUMN_INSIDE_OUTLINE = 22;

function inFur({ fur, paw }, pixels) {
  return recoloured(pixels, { 1: fur.light, 2: fur.mid, 3: fur.dark, 4: paw });
}

export function inArmColours(species, pixels) {
  return inFur(species, recoloured(pixels, species.armColours ?? {}));
}

function freeArms(species, swing) {
  const { wings, shoulders = USUAL_SHOULDERS } = species;
  const { near, far } = (wings ? WINGS : ARMS)[swing];
  return inArmColours(species, [
    ...moved(far, shoulders.far, 0),
    ...moved(near, shoulders.near, 0),
  ]);
}

/**
 * An animal on its `legs`. `dip` lowers it and `wag` lifts its tail, in pixels.
 * Without a `swing` its arms are left out, for a pose that holds something.
 */
export function upright(
  species,
  { legs, swing, dip = 0, wag = 0, eyesShut = false },
) {
  const { head, eyelids, body, tail = [] } = species;
  const trunk = [
    ...body,
    ...head,
    ...(eyesShut ? eyelids : []),
    ...(swing ? freeArms(species, swing) : []),
  ];
  return [
    ...outlined(moved(tail, 0, dip - wag)),
    ...outlined(moved(trunk, 0, dip), inFur(species, legs)),
    ...moved(wornScarf(species, Number(dip !== 0 || wag !== 0)), 0, dip),
  ];
}

export function seated(species, options) {
  return upright(species, { legs: LEGS.sitting, ...options });
}

/** The near arm, reaching to a paw at `x`, `y`. */
export function holdingArm(species, x, y) {
  return inArmColours(species, moved(HOLDING_ARM, x, y));
}

function restingHead({ head, eyelids }) {
  const rightEdge = Math.max(...head.map(({ x }) => x));
  return moved(
    [...head, ...eyelids],
    LAST_COLUMN_INSIDE_OUTLINE - rightEdge,
    GROUND_ROW - CHIN_ROW,
  );
}

/** An animal curled up, its back raised by `breath` pixels. */
export function asleep(species, breath) {
  const { curl, curlHasFace, wrappedTail = [] } = species;
  const head = restingHead(species);
  const nape = Math.min(...head.map(({ x }) => x));
  return [
    ...outlined(curl, moved(curl, 0, -breath)),
    ...(curlHasFace ? [] : outlined(head)),
    ...outlined(wrappedTail),
    ...sleepersScarf(Math.max(nape - 1, NEAREST_NAPE)),
  ];
}
