import { layer } from "../layers.js";

// prettier-ignore
export const HEDGEHOG = {
  fur: { light: "c", mid: "C", dark: "t" },
  paw: "t",
  head: layer(2, 5, [
    ".......t..t........",
    "....t..tbtbb.b.....",
    "....tbtbbbbbbb.....",
    ".t.tbbbCbbBbbBb....",
    ".tbbCbbbbBccccB....",
    "..bbbbCCBccccccC...",
    "tbbbBbCpccccccccC..",
    ".bCbbbbCcckcccckc..",
    "..bbbBbBcckcccckcck",
    "tbbBbbbBppccccccccc",
    ".bbbbCbBCcccccccCC.",
    "...........CCCCC...",
  ]),
  eyelids: layer(11, 12, [
    ".c....c",
    "kk...kk",
  ]),
  body: layer(2, 15, [
    "..bbbbbBBccccccC",
    "..bbBbbBBccccccC",
    "tbbbbbBBccwwwccC",
    ".bBbCbBBccwwwcCC",
    "..bbbBBBCccccCC.",
    ".bB.BBBBBCCCCC..",
  ]),
};
