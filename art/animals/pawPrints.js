import { flatten, layer } from "./layers.js";

const WIDTH = 12;
const HEIGHT = 10;

// prettier-ignore
const TRACKS = {
  fox: [
    ".B.B.",
    ".B.B.",
    "B...B",
    "..B..",
    ".BBB.",
  ],
  rabbit: [
    ".BB..",
    "BBBB.",
    "BBBB.",
    ".BB..",
    ".BB..",
    ".BB..",
  ],
  bear: [
    "B.B.B",
    "B.B.B",
    ".....",
    "BBBBB",
    "BBBBB",
    "BBBB.",
    ".BBB.",
  ],
  cat: [
    ".B.B.",
    "B...B",
    ".BBB.",
    ".BBB.",
  ],
  dog: [
    ".B.B.",
    ".B.B.",
    "B...B",
    ".BBB.",
    "BBBBB",
    "BB.BB",
  ],
  deer: [
    ".B.B.",
    ".B.B.",
    "BB.BB",
    "BB.BB",
    "BB.BB",
  ],
  raccoon: [
    "..B..",
    "B.B.B",
    "B.B.B",
    ".BBB.",
    "BBBB.",
    "..BB.",
  ],
  owl: [
    "B...B",
    ".B.B.",
    "..B..",
    "..B..",
    ".B.B.",
  ],
  hedgehog: [
    "B.B.B",
    ".BBB.",
    ".BBB.",
  ],
  frog: [
    ".BB..",
    "..B.B",
    "B.BBB",
    "BBBB.",
    "..BB.",
  ],
  squirrel: [
    "B.B.B",
    "B.B.B",
    ".....",
    ".BBB.",
    ".BB..",
    ".BB..",
  ],
  penguin: [
    "B.B.B",
    "BBBBB",
    "BBBBB",
    ".BBB.",
    "..B..",
  ],
};

/** A left and a right track of an animal, one a step ahead of the other. */
export function pawPrints(animal) {
  const track = TRACKS[animal];
  const mirrored = track.map((row) => [...row].reverse().join(""));
  return flatten(WIDTH, [
    layer(0, HEIGHT - track.length, track),
    layer(WIDTH - track[0].length, 0, mirrored),
  ]).slice(0, HEIGHT);
}
