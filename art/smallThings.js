import { STREAM_BAND, streamAt } from "../constants/meadow.js";
import { canvasOf, createCanvas, grid, recolored } from "./canvas.js";
import { inkColor, litBy } from "./lighting.js";
import { hash } from "./noise.js";
import { createPicture, develop, sheetOf } from "./picture.js";

export function pictureOf(rows, light = "noon") {
  return develop(canvasOf(rows), litBy(light));
}

const LOG_BUBBLE = grid(`
  ..kkkkkkkkkkkkk..
  .kwwwwwwwwwwwwwk.
  kwwwBBBBBBBBBwwwk
  kwwBttttttBCCBwwk
  kwwBtbbttBCttCBwk
  kwwBbbbbbBCttCBwk
  kwwBbBBbbbBCCBwwk
  kcwwBBBBBBBBBwwck
  .kcccccwwwccccck.
  ..kkkkkcwckkkkk..
  .......kck.......
  ........k........
`);

/** A bobbing bubble that asks for a log. */
export function invitation() {
  const gap = ".".repeat(LOG_BUBBLE[0].length);
  return sheetOf([
    pictureOf([...LOG_BUBBLE, gap]),
    pictureOf([gap, ...LOG_BUBBLE]),
  ]);
}

export function arrow() {
  return pictureOf(grid(`ww... www.. .www. ..www .www. www.. ww...`));
}

const STAR = grid(`
  ....k....
  ...kyk...
  kkkyYykkk
  kyyyYyyOk
  .kyyyyOk.
  .kyyOyOk.
  kyOkkkOOk
  kkk...kkk
`);

export function star() {
  return pictureOf(STAR);
}

const WINGS = [grid(`xx.xx xxBxx .xBx.`), grid(`.x.x. .xBx. ..B..`)];

/** A row of wingbeats for each colour. */
export function butterflies() {
  return sheetOf(
    [..."wy"].flatMap((ink) =>
      WINGS.map((wings) => pictureOf(recolored(wings, "x", ink))),
    ),
    WINGS.length,
  );
}

export function firefly() {
  return createPicture(5, 5, (x, y) => {
    const alpha = [255, 130, 42][Math.abs(x - 2) + Math.abs(y - 2)];
    return alpha && [...inkColor(alpha === 255 ? "Y" : "H"), alpha];
  });
}

/** Streaks of light that open and close on water. */
export function glints() {
  const LENGTHS = [1, 3, 5, 3, 0, 0];
  const frames = LENGTHS.map((_, frame) => {
    const canvas = createCanvas({ width: 48, height: 11 });
    for (let row = 0; row < 11; row += 2) {
      const length =
        LENGTHS[(frame + Math.floor(hash(row, 1) * 6)) % LENGTHS.length];
      canvas.stamp(
        ["w".repeat(length)],
        3 + ((row * 17) % 42) - (length >> 1),
        row,
      );
    }
    return develop(canvas, ({ ink }) => [...inkColor(ink), 170]);
  });
  return sheetOf(frames);
}

/** Flecks of foam that run down the stream on both sides of the bridge. */
export function ripples() {
  const frames = Array.from({ length: 6 }, (_, frame) => {
    const canvas = createCanvas({
      ...STREAM_BAND,
      left: -STREAM_BAND.width / 2,
    });
    for (let start = -52; start < 46; start += 9) {
      const age = (frame + Math.floor(hash(start, 2) * 6)) % 6;
      const x = start + age;
      const isUnderBridge = x > -16 && x < 13;
      if (!isUnderBridge)
        canvas.stamp(
          ["w".repeat([1, 2, 3, 2, 1, 0][age])],
          x,
          Math.round(streamAt(start) + hash(start, 3) * 3 - 1),
        );
    }
    return develop(canvas, ({ ink }) => [...inkColor(ink), 130]);
  });
  return sheetOf(frames);
}

const DUCKS = grid(`
  ...............ww..
  ...............wkO.
  ...y....y..w...ww..
  .yyyO.yyyO.wwwwwww.
  .yy...yy....lwwwl..
  AA.A.AA.A.AA.AAA.AA
`);

export function ducks(light) {
  return pictureOf(DUCKS, light);
}

const FLAPS = [
  grid(`m...m .m.m. ..m..`),
  grid(`..... mmmmm ..m..`),
  grid(`..... .mmm. m...m`),
  grid(`..... mmmmm ..m..`),
];

/** Three far-off birds, each at its own point of a wingbeat. */
export function birds() {
  const frames = FLAPS.map((_, frame) => {
    const canvas = createCanvas({ width: 21, height: 10 });
    [
      [16, 3],
      [7, 0],
      [0, 7],
    ].forEach(([x, y], bird) =>
      canvas.stamp(FLAPS[(frame + bird) % FLAPS.length], x, y),
    );
    return develop(canvas, litBy("noon"));
  });
  return sheetOf(frames);
}

export function shootingStar() {
  return createPicture(
    14,
    7,
    (x, y) => y === x >> 1 && [...inkColor("w"), 30 + x * 17],
  );
}
