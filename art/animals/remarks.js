import { flatten, layer, moved } from "./layers.js";

// prettier-ignore
const BUBBLE = layer(0, 0, [
  "..kkkkkkk..",
  ".kwwwwwwwk.",
  "kwwwwwwwwwk",
  "kwwwwwwwwwk",
  "kwwwwwwwwwk",
  "kwwwwwwwwwk",
  "kwwwwwwwwck",
  ".kwwwwwcck.",
  "..kkkwkkk..",
  "....kwk....",
  ".....k.....",
]);

// prettier-ignore
const SIGNS = {
  dots: [".....", ".....", "s.s.s"],
  heart: [".R.R.", "RpRRR", "RRRRr", ".RRr.", "..r.."],
  note: ["..DD.", "..D.D", "..D..", "DDD..", "dd..."],
  smile: [".K.K.", ".K.K.", ".....", "K...K", ".KKK."],
};

export function remarkGrid(remark) {
  return flatten(11, [BUBBLE, moved(layer(0, 0, SIGNS[remark]), 3, 2)]);
}
