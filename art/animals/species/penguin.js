import { layer } from "../layers.js";

// prettier-ignore
export const PENGUIN = {
  fur: { light: "m", mid: "d", dark: "K" },
  paw: "O",
  head: layer(7, 5, [
    "...mmmdd.....",
    ".mmmmddddd...",
    ".mmddddddddK.",
    "mmddwwwddwwK.",
    "mddwwwwwwwww.",
    "mddwwkwwwwkw.",
    "dddwwkwwOOkOO",
    "dddppwwwoooo.",
    "ddddwwwwwwwl.",
    "dRRRRRRRRRRr.",
  ]),
  eyelids: layer(11, 10, [
    ".w....w",
    "kk....k",
  ]),
  body: layer(6, 15, [
    ".mRrdwwwwwwlK.",
    "mdRrwwwwwwwwlK",
    "mdddwwwwwwwwlK",
    "ddddwwwwwwwllK",
    ".ddddwwwwwllK.",
    "..KKddlllllK..",
  ]),
  tail: layer(4, 19, [
    "..dd",
    "ddKK",
  ]),
};
