import { clamp } from "./clamp.js";
import { EARLIEST_INSTANT, LATEST_INSTANT } from "./fields.js";

/** The nearest time that InstantSchema reads. A phone whose battery ran out may believe that it is 1970. */
export function nearestInstant(instant) {
  return clamp(instant, EARLIEST_INSTANT, LATEST_INSTANT - 1);
}
