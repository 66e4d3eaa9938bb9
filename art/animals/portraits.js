import { FRAME_SIZE } from "./frames.js";
import { flatten, moved, outlined } from "./layers.js";
import { SPECIES } from "./species.js";

/** An animal's head and shoulders, for sheets and lists. */
export function animalPortrait(animal) {
  const { body, head } = SPECIES[animal];
  return flatten(FRAME_SIZE, [moved(outlined(body, head), 0, 3)]);
}
