import { layer } from "../layers.js";

// prettier-ignore
export const RABBIT = {
  fur: { light: "w", mid: "c", dark: "C" },
  paw: "w",
  head: layer(6, 1, [
    "..ww....ww...",
    ".wwpw..wwpc..",
    ".wppw..wppc..",
    ".wppw..wppc..",
    ".wppc..wpcc..",
    "..wpc..wpc...",
    "..wwwwwwwc...",
    ".wwwwwwwwwc..",
    "wwwwwwwwwwwc.",
    "wwwwwkwwwwkc.",
    "wwwwwkwwwwkcc",
    "cwwppwwwPwwpc",
    "ccwwwwwwwwwcC",
    ".CcccccccccC.",
  ]),
  eyelids: layer(10, 10, [
    ".w....w.",
    "kk....kk",
  ]),
  body: layer(8, 15, [
    ".RRRRRr.",
    "cRrwwwcC",
    "cRcwwwcC",
    "cccwwwcC",
    ".CCcccC.",
  ]),
  tail: layer(5, 17, [
    ".ww.",
    "wwww",
    "wwcc",
    ".cc.",
  ]),
  curl: layer(2, 14, [
    ".....wwwww..",
    "...wwwwwwwwc",
    "..wwwwwwwwcc",
    "..wwwwwwwccc",
    ".wCwwwwwcccc",
    "wwwCwwcccccc",
    "wwcCccCCcccc",
    ".cCCCCwwwCCC",
  ]),
};
