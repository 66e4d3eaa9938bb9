import { layer, moved, outlined } from "./layers.js";

// "^", "@" and "#" are the light, middle and shade of the member's own colour.

const NECK_ROW = 15;

// The loose end, from the nape: hanging, and lifted by a step or a breath.
// prettier-ignore
const LOOSE_ENDS = [
  layer(-3, 0, [
    "..^@",
    ".^@#",
    "^@@.",
    "@@#.",
  ]),
  layer(-4, 0, [
    "...^@",
    "^^^@#",
    "@@@#.",
  ]),
];

// prettier-ignore
const HANGING_END = layer(0, 0, [
  "^@@#",
  "^@@#",
  "^@@#",
  "@.@.",
]);

// Up the back of the head, and trailing over the shoulder.
// prettier-ignore
const SLEEPERS = layer(-6, -1, [
  "......^^@",
  ".....^@@#",
  "^^^^^@@#.",
  "@@@@#@@#.",
  ".....@@#.",
  ".....@@#.",
  ".....#@@#",
]);

function band({ left, right }, top, tones) {
  const inner = right - left - 1;
  return layer(
    left,
    top,
    tones.map(([first, middle, last]) => first + middle.repeat(inner) + last),
  );
}

/** The scarf on an upright animal, its end lifted if `flutter` is 1. */
export function wornScarf({ neck }, flutter) {
  return [
    ...outlined(moved(LOOSE_ENDS[flutter], neck.left - 1, NECK_ROW)),
    ...layer(neck.left, NECK_ROW - 1, ["^^"]),
    ...band(neck, NECK_ROW, ["@@@", "@@#"]),
    ...layer(neck.left + 3, NECK_ROW + 2, [
      "#".repeat(neck.right - neck.left - 4),
    ]),
  ];
}

/** The scarf of a sleeper whose head begins at column `nape`. */
export function sleepersScarf(nape) {
  return outlined(moved(SLEEPERS, nape, 16));
}

export function portraitScarf({ portraitNeck: neck }) {
  return [
    ...band(neck, neck.top, ["^@#", "^@#", "@##"]),
    ...moved(HANGING_END, neck.right - 5, neck.top + 2).filter(
      ({ y }) => y < 23,
    ),
  ];
}
