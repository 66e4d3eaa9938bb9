import { layer } from "./layers.js";

// Limbs are drawn in digits that each animal swaps for its own colours:
// 1, 2 and 3 are its light, mid and dark fur, and 4 is its paws.

// prettier-ignore
export const LEGS = {
  standing: layer(9, 20, [
    "22..33.",
    "444.444",
  ]),
  sitting: layer(10, 20, [
    "..44...44",
    "2244.3344",
  ]),
  walking: [
    layer(7, 20, [
      "43......24",
      ".44....244",
    ]),
    layer(9, 20, [
      "44.22.",
      "...444",
    ]),
    layer(7, 20, [
      "42......34",
      ".44....344",
    ]),
    layer(9, 20, [
      ".22.444",
      ".444...",
    ]),
  ],
};

// prettier-ignore
export const PAW = layer(0, 0, [
  "14",
  "44",
]);
