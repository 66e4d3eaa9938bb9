import { layer } from "../layers.js";

// prettier-ignore
export const OWL = {
  fur: { light: "t", mid: "b", dark: "B" },
  paw: "O",
  head: layer(5, 4, [
    "t............b.",
    "tt..........bB.",
    ".tttttttbbbbbB.",
    ".ttttttbbbbbbB.",
    "tttccccbbbcccbB",
    "ttccyyccbccyycB",
    "tbcywkycccywkyB",
    "tbcykkycOcykkyB",
    "bbccyyccoccyycB",
    "bbbCcccCocccCBB",
    "bbbbbCCbbbCCbBB",
  ]),
  eyelids: layer(8, 9, [
    ".cc....cc.",
    "cccc...ccc",
    "kcck...kcc",
    ".kk....kkc",
  ]),
  body: layer(5, 15, [
    "bbbbbcccccccCBB",
    "bbbbcctcctcctBB",
    ".bbbccccccccCB.",
    ".bbbbctcctcCCB.",
    "..BbbbCCCCCCB..",
    "....BBBBBBB....",
  ]),
  tail: layer(3, 18, [
    "..tb",
    "tbbb",
    ".BBB",
  ]),
};
