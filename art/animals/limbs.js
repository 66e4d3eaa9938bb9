import { layer } from "./layers.js";

// Limbs are drawn in digits that each animal swaps for its own colours:
// 1, 2 and 3 are its light, mid and dark fur, and 4 is its paws.

// prettier-ignore
export const LEGS = {
  standing: layer(9, 20, [
    "22..33.",
    "444.444",
  ]),
  tiptoe: layer(9, 19, [
    "22..33",
    "22..33",
    "44..44",
  ]),
  sitting: layer(8, 20, [
    "2222k44.44",
    ".333k44344",
  ]),
  walking: [
    layer(7, 20, [
      "44.......4",
      ".44....444",
    ]),
    layer(9, 20, [
      "44.22.",
      "...444",
    ]),
    layer(8, 20, [
      "4.......4",
      "444...444",
    ]),
    layer(9, 20, [
      ".22.444",
      ".444...",
    ]),
  ],
};

// Each swing has a near and a far limb, placed from the animal's shoulders.
// prettier-ignore
export const ARMS = {
  hanging: {
    near: layer(0, 16, [
      ".12",
      "123",
      "443",
    ]),
    far: layer(0, 17, [
      "3",
      "4",
    ]),
  },
  back: {
    near: layer(-1, 16, [
      ".112",
      "4423",
    ]),
    far: layer(0, 16, [
      "34",
      "34",
    ]),
  },
  forward: {
    near: layer(1, 16, [
      "123.",
      "3244",
      ".344",
    ]),
    far: [],
  },
};

// Birds waddle, so their wings lift and fall together.
// prettier-ignore
const LIFTED_WINGS = {
  near: layer(-2, 14, [
    "..112",
    "11223",
    ".223.",
  ]),
  far: layer(0, 15, [
    "223",
    "33.",
  ]),
};

// prettier-ignore
export const WINGS = {
  hanging: {
    near: layer(-1, 15, [
      "..123",
      ".1223",
      "1223.",
      "223..",
    ]),
    far: layer(0, 16, [
      "2.",
      "23",
      ".3",
    ]),
  },
  back: LIFTED_WINGS,
  forward: LIFTED_WINGS,
};

// Placed by its paw, and drawn over whatever it holds.
// prettier-ignore
export const HOLDING_ARM = layer(-2, 0, [
  "1144",
  "2244",
  "3kk.",
]);
