import { BEAR } from "./species/bear.js";
import { CAT } from "./species/cat.js";
import { DEER } from "./species/deer.js";
import { DOG } from "./species/dog.js";
import { FOX } from "./species/fox.js";
import { FROG } from "./species/frog.js";
import { HEDGEHOG } from "./species/hedgehog.js";
import { OWL } from "./species/owl.js";
import { PENGUIN } from "./species/penguin.js";
import { RABBIT } from "./species/rabbit.js";
import { RACCOON } from "./species/raccoon.js";
import { SQUIRREL } from "./species/squirrel.js";

/**
 * Each animal's parts, drawn without their outline where they stand in a frame:
 * the chin on row 14, the body from row 15, the feet on row 21.
 *
 * `fur` and `paw` colour the shared limbs, and `armColours` overrides them for
 * the arms. `eyelids` cover the eyes, and `joy` the face in a cheer. `curl` is
 * the body asleep, behind the head (unless `curlHasFace`), with `wrappedTail` in front.
 * The scarf goes round the `neck` and the `portraitNeck`.
 */
export const SPECIES = {
  fox: FOX,
  rabbit: RABBIT,
  bear: BEAR,
  cat: CAT,
  dog: DOG,
  deer: DEER,
  raccoon: RACCOON,
  owl: OWL,
  hedgehog: HEDGEHOG,
  frog: FROG,
  squirrel: SQUIRREL,
  penguin: PENGUIN,
};
