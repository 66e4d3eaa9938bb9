import MurmurHash3 from "imurmurhash";

import { TENT_CLOTHS, TREE_KINDS } from "../../constants/campLook";

/** The whole number that a camp's looks are drawn from. The solo meadow's is 0. */
export function campSeedOf(campId) {
  return campId ? MurmurHash3(campId).result() : 0;
}

/** The number of a camp's tent `cloth` and the kind of its `trees`. */
export function campLookOf(campSeed) {
  const cloth = campSeed % TENT_CLOTHS.length;
  const rest = Math.floor(campSeed / TENT_CLOTHS.length);
  return { cloth, trees: TREE_KINDS[rest % TREE_KINDS.length] };
}
