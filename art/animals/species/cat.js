import { layer } from "../layers.js";

// prettier-ignore
export const CAT = {
  fur: { light: "l", mid: "S", dark: "s" },
  paw: "w",
  head: layer(6, 4, [
    ".l.........S.",
    ".ll.......SS.",
    ".lpl.....Sps.",
    ".lpplsSsSSps.",
    ".llllsSsSSSs.",
    "llllSSSSSSSSs",
    "ssSSSkSSSSkSs",
    "lSSSSkSwwSkSs",
    "ssSppwwwPwwps",
    ".SSSwwwwwwwl.",
    "..ssllllllS..",
  ]),
  eyelids: layer(10, 10, [
    ".S....S.",
    "kk....kk",
  ]),
  body: layer(8, 15, [
    ".RRRyRr.",
    "SSSwOwls",
    "sSSwwwls",
    "SSSwwwls",
    ".ssslls.",
  ]),
  tail: layer(2, 10, [
    "ww....",
    "wlS...",
    ".ss...",
    ".lS...",
    ".ss...",
    "lS....",
    "lS....",
    "ssS...",
    ".SSsSS",
    "..SsSs",
  ]),
  curl: layer(1, 14, [
    "....llsls...",
    "..lsllsSsSS.",
    ".llsSSsSSSSS",
    ".lSSSSSSSSSS",
    "lsSSSSSSSSSS",
    "lSsssssssSSS",
    "SSlsllswwsSS",
    ".sSsSSsllsss",
  ]),
};
