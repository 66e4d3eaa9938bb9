import { layer } from "../layers.js";

// prettier-ignore
export const BEAR = {
  fur: { light: "t", mid: "b", dark: "B" },
  paw: "B",
  head: layer(5, 4, [
    ".ttb......tbb..",
    "ttCb.....tbCbB.",
    "tCCtttttbbbCbB.",
    ".ttttttbbbbbB..",
    ".ttttbbbbbbbbB.",
    "tttbbbbbbbbbbB.",
    "ttbbbbkbbbbbkb.",
    "tbbbbbkbcccckbB",
    "bbbbbbbcckkcCbB",
    ".bbbbbbccccCCB.",
    "..BBbbbbCCCCB..",
  ]),
  eyelids: layer(10, 10, [
    ".b.....b",
    "kk.....k",
  ]),
  body: layer(6, 15, [
    "..yyyyyOOO..",
    ".tyObCCCCbB.",
    "ttybCCCCCtbB",
    "tbbbCCCCCtbB",
    ".bbbbCCCttB.",
    "..BbbbbbBB..",
  ]),
  tail: layer(4, 18, [
    "tt",
    "bB",
  ]),
  curl: layer(1, 12, [
    ".....ttttb..",
    "...tttttbbbb",
    "..ttttbbbbbb",
    ".tttbbbbbbbb",
    ".ttbbbbbbbbb",
    ".tbbbbbbbbbb",
    "tbbbbBBbbbbb",
    "bbbbbbbBbbbb",
    ".BbbbbbBBbbb",
    "..BBBBCCBBBB",
  ]),
};
