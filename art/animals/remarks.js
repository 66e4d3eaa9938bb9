import { mirrored } from "../canvas.js";
import { flatten, layer } from "./layers.js";

// prettier-ignore
const BUBBLE = [
  "....kkkkkkk..",
  "...kwwwwwwwk.",
  "..kwwwwwwwwwk",
  "..kwwwwwwwwwk",
  "..kwwwwwwwwwk",
  "..kwwwwwwwwwk",
  ".kwwwwwwwwwck",
  "kwwwwwwwwcck.",
  ".kkkkkkkkkk..",
];

// prettier-ignore
const SIGNS = {
  dots: [".....", ".....", "s.s.s"],
  heart: [".R.R.", "RpRRR", "RRRRr", ".RRr.", "..r.."],
  note: ["..DD.", "..D.D", "..D..", "DDD..", "dd..."],
  smile: [".K.K.", ".K.K.", ".....", "K...K", ".KKK."],
};

/** A speech bubble, for a speaker `facing` right (1) or left (-1). */
export function remarkGrid(remark, facing) {
  return flatten(BUBBLE[0].length, [
    layer(0, 0, facing > 0 ? BUBBLE : mirrored(BUBBLE)),
    layer(4 + facing, 2, SIGNS[remark]),
  ]);
}
