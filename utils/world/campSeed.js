import MurmurHash3 from "imurmurhash";

/** The whole number that a camp's looks are drawn from. The solo meadow's is 0. */
export function campSeedOf(campId) {
  return campId ? MurmurHash3(campId).result() : 0;
}
