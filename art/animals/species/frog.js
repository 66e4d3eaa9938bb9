import { layer } from "../layers.js";

// prettier-ignore
export const FROG = {
  fur: { light: "H", mid: "h", dark: "G" },
  paw: "H",
  head: layer(5, 8, [
    "...HHH....HHh...",
    "..HwwwH..Hwwwh..",
    "..HwkkHHHhwkkh..",
    ".HHwkkHHhhwkkhG.",
    "HHHHHhhhhhhhhhhG",
    "HHppkhhhhhhhhkpG",
    "HhhhhkkkkkkkkhhG",
    ".hhYYYYYYYYYYcG.",
  ]),
  eyelids: layer(8, 9, [
    "HHH....hhh",
    "HHH....hhh",
    "kkk....kkk",
  ]),
  body: layer(6, 16, [
    "..RRRRRRRRr..",
    ".HRrYYYYYYcG.",
    "HHhhYYYYYYchG",
    "hhhGhYYYYcGhG",
    ".GGGGccccGGG.",
  ]),
};
