import { flatten, outlined } from "./layers.js";
import { portraitScarf } from "./scarf.js";
import { SPECIES } from "./species.js";

const PORTRAIT_SIZE = 24;

/** An animal's head and shoulders from the front, for sheets and lists. */
export function animalPortrait(animal) {
  const { portrait, portraitTail = [] } = SPECIES[animal];
  return flatten(PORTRAIT_SIZE, [
    outlined(portraitTail),
    outlined(portrait, portraitScarf(SPECIES[animal])),
  ]);
}
