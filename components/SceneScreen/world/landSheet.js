import { SHEETS } from "../../../assets/land/sheets";
import { landSheetName } from "../../../utils/world/lights";

/** A sheet of the land in a `season` and `light`, and by a `fireLevel` if the fire's light reaches it. */
export function landSheet(thing, lighting) {
  return SHEETS[landSheetName(thing, lighting)];
}
