import { layer } from "./layers.js";

// prettier-ignore
export const LOG = layer(9, 17, [
  "ttttttbttCc.",
  "bbBbbbbbCctc",
  "BBBBbBBBBCC.",
]);

// prettier-ignore
export const BOOK = [
  layer(12, 17, [
    "wwwc.cwww",
    "DDwwcwwdd",
    "DDDDadddd",
    "DDDDadyyd",
    ".DDDaddd.",
  ]),
  layer(12, 16, [
    ".....ww..",
    "wwwcwwcww",
    "DDwwcwwdd",
    "DDDDadddd",
    "DDDDadyyd",
    ".DDDaddd.",
  ]),
];

// prettier-ignore
export const NOTEBOOK = layer(13, 19, [
  ".wwwwwwwww",
  "wwSSwSSSww",
  "RRRRRRRRR.",
]);

// prettier-ignore
export const PENCIL = layer(17, 15, [
  "...p",
  "..yO",
  ".yO.",
  "cO..",
]);

// prettier-ignore
export const LAPTOP = layer(12, 16, [
  "....lllllll",
  "....llllllS",
  "...lllwwllS",
  "...lllwwlS.",
  "...llllllS.",
  "SsSSSSSSSs.",
]);

// prettier-ignore
export const MUG = layer(17, 18, [
  "wBBw.",
  "RRRrR",
  "RwRrR",
  "RRrr.",
]);

// prettier-ignore
export const STEAM = [
  layer(20, 12, [
    ".w",
    "w.",
    "w.",
    ".w",
  ]),
  layer(20, 10, [
    "w.",
    ".w",
    ".w",
    "w.",
  ]),
];

// prettier-ignore
export const SNORE = layer(18, 2, [
  "wwww",
  "..w.",
  ".w..",
  "wwww",
]);
