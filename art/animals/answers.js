// What the tent, the canoe and the kettle do when tapped. Each ends on a clear frame.
import { flatten, layer, moved, outlined, recoloured } from "./layers.js";

const SIZE = 24;

// prettier-ignore
const ROBIN = {
  perched: outlined(layer(0, 0, [
    "....ttb..",
    "...ttkoy.",
    "b..tbooo.",
    "bbttbooR.",
    ".bBBbwoR.",
    "..bccwc..",
  ])),
  singing: outlined(layer(0, -1, [
    "....ttb.y",
    "...ttkoy.",
    "b..tboooy",
    "b..tbooo.",
    ".bttbooR.",
    ".bBBbwoR.",
    "..bccwc..",
  ])),
  flying: outlined(layer(0, -1, [
    ".tt......",
    ".btt.ttb.",
    "..bbttkoy",
    "bbbBbooo.",
    "..bccwoR.",
  ])),
};
const NOTE = outlined(
  layer(-2, 0, ["..YYy", "..Y..", "..Y..", "YYY..", "Yy..."]),
);

// prettier-ignore
const FISH = {
  rising: outlined(layer(0, 0, [
    "....OOo",
    "...OOko",
    "..OOwo.",
    "..Oow..",
    "oOo....",
    ".o.....",
  ])),
  level: outlined(layer(0, 0, [
    "...OOOo..",
    "O.OOwOoko",
    "ooooowwww",
    "o........",
  ])),
  diving: outlined(layer(0, 0, [
    ".O.....",
    "ooOO...",
    "..oOO..",
    "..wwOo.",
    "...woko",
    "....wwo",
  ])),
};
// prettier-ignore
const SPLASHES = [
  layer(0, 20, [
    ".w...w.",
    "..w.w..",
    "AwwwwwA",
  ]),
  layer(-1, 18, [
    ".w.....w.",
    "A...w...A",
    ".........",
    "..AAAAA..",
    "Aw.....wA",
    "..wwwww..",
  ]),
];

// prettier-ignore
const PUFFS = [
  layer(0, 0, [".w", "wl"]),
  layer(-1, -1, [".ww.", "wwww", "wwwl", ".ll."]),
  layer(-2, -2, [".www...", "wwwwww.", "wwwwwww", "lwwwwwl", ".ll.ll."]),
  layer(-2, -2, [".ww..w.", "wwl.wwl", ".l...l.", "...w..."]),
];
// Each puff grows as it climbs from the spout.
function puff(age) {
  if (!PUFFS[age]) return [];
  // A grey edge keeps steam in sight against snow.
  const edged = recoloured(outlined(PUFFS[age]), { k: "S" });
  return moved(edged, 15 + [0, 1, 0, 2][age], 21 - age * 6);
}

const FRAMES = {
  tent: [
    [moved(ROBIN.flying, 1, 8)],
    [moved(ROBIN.perched, 5, 17)],
    [moved(ROBIN.singing, 5, 17), moved(NOTE, 16, 11)],
    [moved(ROBIN.perched, 5, 17), moved(NOTE, 18, 7)],
    [moved(ROBIN.singing, 5, 17), moved(NOTE, 16, 11), moved(NOTE, 20, 3)],
    [moved(ROBIN.flying, 9, 11)],
    [moved(ROBIN.flying, 14, 3)],
  ],
  canoe: [
    [moved(SPLASHES[0], 1, 0)],
    [moved(SPLASHES[1], 1, 0), moved(FISH.rising, 2, 11)],
    [moved(FISH.rising, 4, 5)],
    [moved(FISH.level, 8, 3)],
    [moved(FISH.diving, 13, 7)],
    [moved(FISH.diving, 15, 15), moved(SPLASHES[0], 16, 0)],
    [moved(SPLASHES[1], 16, 0)],
  ],
  kettle: Array.from({ length: 7 }, (_, frame) => [
    puff(frame),
    puff(frame - 2),
    puff(frame - 3),
    frame > 0 && frame < 6 ? moved(NOTE, 7 - (frame % 2), 15 - frame * 2) : [],
  ]),
};

export const ANSWERING = Object.keys(FRAMES);

export function answerGrids(thing) {
  return [...FRAMES[thing], []].map((layers) => flatten(SIZE, layers));
}
