import { flatten, layer, moved, outlined } from "./layers.js";

// What a member leaves behind. The cloth is in their scarf's colour; see scarf.js.

// prettier-ignore
const PLAID = layer(0, 13, [
  "....KKKKKKKKKKKKKKKKKKK.",
  "...K^^c^^^^^c^^^^^c^^^Kc",
  "..cK@@c@@@@@c@@@@@c@@#K.",
  "..KcccwcccccwcccccwccKc.",
  ".cK@@c@@@@@c@@@@@c@@#K..",
  ".K@@@c@@@@@c@@@@@c@@Kc..",
  "cKcccwcccccwcccccwcCK...",
  "K@@@c@@@@@c@@@@@c@@Kc...",
  "K###C#####C#####C##K....",
  ".KKKKKKKKKKKKKKKKKK.....",
]);

// prettier-ignore
const STRIPED = layer(0, 13, [
  ".KKKKKKKKKKKKKKKKKKK....",
  "cK^^cc^^^^^^^^^cc^^Kc...",
  ".K^@@cc@@@@@@@@@cc@@K...",
  ".cK@@cc@@@@@@@@@cc@@Kc..",
  "..K@@@cc@@@c@c@@@cc@@K..",
  "..cK@@cc@@@@c@@@@cc@@Kc.",
  "...K@@@cc@@c@c@@@@cc@@K.",
  "...cK@@cc@@@@@@@@@cc@#Kc",
  "....K###CC#########CC#K.",
  ".....KKKKKKKKKKKKKKKKK..",
]);

// prettier-ignore
const TURNED_DOWN = layer(0, 13, [
  "...KKKKKKKKKKKKKKKKKKK..",
  "..K^^^^c^^^^^^^^c^^^@@K.",
  "..K^@@@c@@@@@@@@c@@@@#K.",
  "..K^@@c@@@c@@@@c@@@@@#K.",
  ".K^@@@c@@c@c@@@c@KKKKKK.",
  ".K^@@@c@@@c@@@@cKwwwcK..",
  ".K@@@c@@@@@@@@c@KwwcK...",
  "K@@@@c@@@@@@@@c#KwcK....",
  "K####C########C#KCK.....",
  ".KKKKKKKKKKKKKKKKK......",
]);

// prettier-ignore
const BEDROLL = outlined(layer(2, 10, [
  ".^^^t^^^^t^cc.",
  "^@@@b@@@@bc@@c",
  "@@@@b@@@@bc#cc",
  "@@@@b@@@@bc##C",
  ".###B####B#CC.",
]));

// prettier-ignore
const PILLOW = outlined(layer(4, 12, [
  ".wwwwwwc.",
  "wwwwwwwcc",
  "cwwwwwccC",
  ".cCCCCCC.",
]));

// prettier-ignore
const MUG = outlined(layer(1, 0, [
  "wBBw..",
  "wwwwRr",
  "RRRrkr",
  "RRRrrr",
  "RRrr..",
]));

// prettier-ignore
const CLOSED_BOOK = outlined(layer(1, 1, [
  "..tttttttb",
  ".ttbyybbbc",
  "ttbbbbbbcC",
  "BwwwwwwcB.",
  "BBBBBBBB..",
]));

// prettier-ignore
const TWO_BOOKS = outlined(layer(1, 1, [
  "..aDDDDDD.",
  ".aDDyyDDd.",
  ".dwwwwwwc.",
  "RddddddddR",
  "rwwwwwwwc.",
  "rrrrrrrrrr",
]));

const PITCHES = [
  [PLAID, PILLOW, moved(MUG, 15, 11)],
  [STRIPED, moved(TWO_BOOKS, 1, 8), moved(MUG, 16, 10)],
  [TURNED_DOWN, PILLOW, moved(CLOSED_BOOK, 12, 9)],
  [PLAID, moved(BEDROLL, 2, 0), moved(CLOSED_BOOK, 11, 16)],
];

/** Each kind of pitch, in a frame like an animal's. */
export function pitchGrids(size) {
  return PITCHES.map((layers) => flatten(size, layers));
}
