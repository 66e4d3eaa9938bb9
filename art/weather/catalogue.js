import {
  farSnow,
  leaves,
  nearSnow,
  petals,
  rain,
  splashes,
} from "./falling.js";
import { mist, overcast } from "./vapour.js";
import * as visitors from "./visitors.js";

const PAINTERS = {
  ...{ rain, splashes, nearSnow, farSnow, leaves, petals, mist, overcast },
  ...visitors,
};

/** The weather's and the visitors' sheets by name, under each of the figures' lights. */
export function weatherSheets() {
  return Object.fromEntries(
    Object.entries(PAINTERS).flatMap(([name, paint]) =>
      ["noon", "sunset", "moonlit"].map((light) => [
        `${name}-${light}`,
        paint(light),
      ]),
    ),
  );
}
