import { clamp } from "../../rules/input/clamp.js";

/**
 * Gives `noteArrival()`, which says how long to gather arrivals for: no time
 * while they are few, and up to `longest` once they come faster than one in `each` ms.
 */
export function watchRush({ each, longest }) {
  let calmAt = 0;
  return function noteArrival() {
    const at = performance.now();
    const wait = clamp(calmAt - at, 0, longest);
    calmAt = at + wait + each;
    return wait;
  };
}
