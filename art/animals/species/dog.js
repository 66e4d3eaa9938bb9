import { layer } from "../layers.js";

// prettier-ignore
export const DOG = {
  fur: { light: "c", mid: "C", dark: "t" },
  paw: "w",
  head: layer(4, 5, [
    ".....cccwwC.....",
    "..bbccccwwCCbB..",
    ".btbbcccwwCCCbB.",
    ".tbbbccCwwCCCBB.",
    "btbbBcCkwwwCkBB.",
    "bbbbBCCkwwwwkwB.",
    "bbbbBCCwwwwwwkk.",
    "bbbBCCpwwwwwwwkw",
    ".BBtCCwwwkkwwwc.",
    "....ttcccpPccc..",
  ]),
  eyelids: layer(10, 9, [
    ".C....C",
    "kk...kk",
  ]),
  body: layer(8, 15, [
    ".DDDDDd.",
    "CCCaDDwt",
    "bbCwDwct",
    "bCCwwwct",
    ".ttCcct.",
  ]),
  tail: layer(4, 15, [
    "w...",
    "ww..",
    "cC..",
    ".CCC",
    "..tt",
  ]),
  curl: layer(1, 14, [
    ".....ccccC..",
    "...ccbbbCCCC",
    "..ccbbbbbCCC",
    "..cCCbbBCCCC",
    "w.CCCCCCCCCC",
    "wcCCCttCCCCC",
    ".CtCCCCtCCCC",
    "..ttttwwwttt",
  ]),
};
