import { layer, outlined } from "./layers.js";

// prettier-ignore
export const LOG = outlined(layer(13, 16, [
  ".ttttttcc.",
  "tbbBbbcttc",
  "bbbbbBcttC",
  ".BBBBBBCC.",
]));

// prettier-ignore
export const BOOK = outlined(layer(13, 16, [
  "www...www",
  "Dwwwcwwwd",
  "DDDwcwddd",
  "DDDDadyyd",
  "DDDDadddd",
  "..DDadd..",
]));

// prettier-ignore
export const TURNING_PAGE = layer(17, 13, [
  "....kk.",
  "...kwwk",
  "..kwwck",
  ".kwwlk.",
  ".wwl...",
]);

// prettier-ignore
export const NOTEBOOK = outlined(layer(12, 18, [
  "..wwwwwwwww",
  ".wwSSSwwwww",
  ".wwwwwwwww.",
  "RRRRRRRRRr.",
]));

// prettier-ignore
export const PENCIL = layer(17, 13, [
  "....k.",
  "...kpk",
  "..kyPk",
  ".kyok.",
  "kyok..",
  "yo....",
  "k.....",
]);

// prettier-ignore
export const LAPTOP = outlined(layer(12, 16, [
  "....Allllll",
  "....AlllllS",
  "...AllDDllS",
  "...AllDDlS.",
  "...AlllllS.",
  "lSlSssssss.",
]));

// prettier-ignore
export const MUG = layer(15, 16, [
  ".kkkkk...",
  "kwtbbwkk.",
  "kwwwwwRRk",
  "kRRRRrkRk",
  "kRRRRrrrk",
  "kRRRrrkk.",
  ".kkkkk...",
]);

// prettier-ignore
export const STEAM = [
  layer(20, 11, [
    "..A",
    "..w",
    ".w.",
    ".w.",
    "w..",
  ]),
  layer(21, 9, [
    "A.",
    "w.",
    ".w",
    ".w",
    "w.",
  ]),
];

// prettier-ignore
export const SNORE = layer(9, -1, [
  ".KKKKK.",
  "KyyyyyK",
  ".KKKyK.",
  "..KyK..",
  ".KyKKK.",
  "KyyyyyK",
  ".KKKKK.",
]);
