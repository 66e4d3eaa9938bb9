import { layer } from "../layers.js";

// prettier-ignore
export const RACCOON = {
  fur: { light: "S", mid: "s", dark: "K" },
  paw: "K",
  head: layer(5, 4, [
    "..ll.......ll...",
    ".lKKl.....lKl...",
    ".lKKSSSSSssKs...",
    "..SSSSSSsssss...",
    ".SSSwwwwsswwws..",
    ".SSKKKKKKsKKKK..",
    "SSKKKwkKKsKwkKK.",
    "wKKKKkkKwwwkkKK.",
    ".wwKKKKwwwwwwwkk",
    "..lwwwwwwwwwwwl.",
    "....llllllll....",
  ]),
  eyelids: layer(10, 10, [
    "KK....KK",
    "SS....SS",
  ]),
  body: layer(8, 15, [
    ".OOOOOo.",
    "sOolllSK",
    "sOslllSK",
    "ssslllSK",
    ".KssSSK.",
  ]),
  tail: layer(1, 12, [
    ".KK....",
    "KKKK...",
    "llll...",
    "SSSS...",
    "KKKKl..",
    ".KKllK.",
    ".lllKKS",
    "..SKKSs",
    "....Kss",
  ]),
  curl: layer(1, 13, [
    "....SSSSs...",
    "..SSSSsssss.",
    ".SSSssssssss",
    ".SSsssssssss",
    "SSssssssssss",
    "KKkkkkkkssss",
    "lKKllKKlKKss",
    "SKKSSKKSKKKs",
    ".KKSSKKSKKKK",
  ]),
};
