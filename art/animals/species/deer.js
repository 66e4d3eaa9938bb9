import { layer } from "../layers.js";

// prettier-ignore
export const DEER = {
  fur: { light: "C", mid: "t", dark: "b" },
  paw: "B",
  head: layer(3, 1, [
    "...c..c....c..C..",
    "...c.cC....c.cC..",
    "....cC......cC...",
    ".....cC....cC....",
    "......C....C.....",
    "CCt..CCCCtttt.tb.",
    "tppCCCwCCtttttpb.",
    ".tppCCCttwttttb..",
    "..ttCCtttttttt...",
    "...CCtttkttttkb..",
    "...Cttttkttttktt.",
    "...tttpptttcccckk",
    "....tttcccccccwc.",
    ".....bbCCCCCCC...",
  ]),
  eyelids: layer(10, 10, [
    ".t....t",
    "kk...kk",
  ]),
  body: layer(8, 15, [
    "..vvvvv.",
    ".tvtwwcb",
    "twttwwcb",
    "tttwtccb",
    ".bbtbbb.",
  ]),
  tail: layer(6, 16, [
    "w..",
    "wCt",
    ".wt",
  ]),
  curl: layer(1, 15, [
    "....CCCCCt..",
    "w.CCwCCwtttt",
    "wCCCCttttwtt",
    ".Ctwttwttttt",
    ".ttttttttttt",
    ".bttbbbbtttt",
    "..bbtttBBbbb",
  ]),
};
