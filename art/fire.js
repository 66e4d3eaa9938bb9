import { FIRE_FRAME } from "../constants/meadow.js";
import { createCanvas, grid, recolored } from "./canvas.js";
import { paintEmbers } from "./embers.js";
import { inkColor, litBy } from "./lighting.js";
import { hash, toneOf } from "./noise.js";
import { develop, mix, sheetOf } from "./picture.js";

const FRAMES = FIRE_FRAME.count;
const TURN = 2 * Math.PI;

const STONES = [
  grid(`.KKKK. KllSSK KlSSsK KSsssK .KKKK.`),
  grid(`..KKK. .KllSK KlSSsK KSsssK .KKKK.`),
  grid(`.KKK.. KllSK. KSSSsK KssssK .KKKK.`),
];
const BACK_STONES = [
  [-5, -6],
  [1, -7],
  [6, -6],
  [-10, -4],
  [11, -4],
];
const FRONT_STONES = [
  [-13, -1],
  [13, -1],
  [-11, 3],
  [11, 3],
  [-6, 5],
  [6, 5],
  [0, 6],
];

const LOGS = grid(`
  ..kkk........kkk..
  .ktbbkk....kkbbtk.
  .kBbbbbkkkkbbbbBk.
  ..kkBBbbtbbkBBkk..
  .kkbbkkBBbbbbkkk..
  kCtbbBBkkkBBbbtCk.
  ktCBBkk...kkBBCtk.
  .kkkk.......kkkk..
`);

const STACK = grid(`
  .....kk......kk.....
  ....ktbk....kbtk....
  ....kbBk....kBbk....
  ...kbBk......kBbk...
  ...kbBk......kBbk...
  ..kbBk...kk...kBbk..
  ..kbBk..kbBk..kBbk..
  .kbBk...kbBk...kBbk.
  .ktBk...kbBk...kBtk.
  kCtk....ktbk....ktCk
  .kk.....kCtk.....kk.
  .........kk.........
`);

// Each tongue of flame is [x, half its width, height].
const TONGUES = [
  [],
  [
    [0, 4, 14],
    [-2, 2.5, 8],
    [3, 2, 7],
  ],
  [
    [0, 6, 25],
    [-4, 3.6, 16],
    [4, 3.6, 18],
  ],
  [
    [0, 8, 39],
    [-5, 5, 28],
    [5, 5, 31],
    [-9, 3, 16],
    [9, 3, 18],
  ],
];
const SPARK_COUNTS = [0, 1, 4, 9];

function flameAt(tongues, x, y, frame) {
  const phase = (frame / FRAMES) * TURN;
  const heats = tongues.map(([rootX, reach, tallest], index) => {
    const beat = phase + index * 2.3;
    const height = tallest * (0.9 + 0.1 * Math.sin(beat * (index ? 2 : 1)));
    const up = (1 - y) / height;
    if (up < 0 || up > 1) return -1;
    const sway =
      Math.sin(up * 6.5 - beat) * up * (1 + reach * 0.25) + rootX * up * 0.25;
    const width =
      reach *
      (up < 0.22 ? 0.65 + up * 1.6 : ((1 - up) / 0.78) ** 0.85) *
      (1 + 0.14 * Math.sin(up * 13 - beat * 2));
    const inside = 1 - Math.abs(x + 0.5 - rootX - sway) / (width + 0.25);
    return inside < 0
      ? -1
      : Math.min(1, inside * 1.25) * (1 - up * 0.8) * (index ? 0.72 : 1);
  });
  const heat = Math.max(-1, ...heats);
  return heat >= 0 && toneOf("RRoOOyyYYw", heat);
}

function hearth(level, frame, hasEmbers) {
  const { width, height, baseY } = FIRE_FRAME;
  const canvas = createCanvas({ width, height, left: -width / 2, top: -baseY });
  const glowing = { isGlowing: true };
  const placeStones = (places, warmed) =>
    places.forEach(([x, y], index) =>
      canvas.stamp(
        recolored(STONES[index % 3], level || hasEmbers ? "lS" : "", warmed),
        x - 3,
        y - 2,
      ),
    );

  canvas.fill(
    (x, y) =>
      Math.hypot((x + 0.5) / 13, y / 6) < 1 && (hash(x, y) > 0.75 ? "s" : "K"),
  );
  canvas.fill(
    (x, y) =>
      Math.hypot((x + 0.5) / (3 + level * 2.6), y / 4.4) < 1 &&
      level > 0 &&
      toneOf("rrRoO", hash(x, y, frame >> 1)),
    glowing,
  );
  placeStones(BACK_STONES, hasEmbers ? "lC" : "cC");
  if (hasEmbers) paintEmbers(canvas, frame);
  else if (level < 2) canvas.stamp(LOGS, -9, -4);
  canvas.fill((x, y) => flameAt(TONGUES[level], x, y, frame), glowing);
  if (level === 2) canvas.stamp(LOGS, -9, -3);
  if (level === 3) canvas.stamp(STACK.slice(3), -10, -4);
  placeStones(FRONT_STONES, hasEmbers ? "CS" : "cS");

  for (let spark = 0; spark < SPARK_COUNTS[level]; spark++) {
    const age = (frame / FRAMES + hash(spark, 1)) % 1;
    const x =
      (hash(spark, 2) - 0.5) * level * 7 + Math.sin(age * 5 + spark) * 2.5;
    canvas.put(
      Math.round(x),
      Math.round(-level * 7 - 4 - age * (6 + level * 6)),
      toneOf("YyOo", age),
      glowing,
    );
  }
  return canvas;
}

/** A row of frames for each level. Flames keep their own colours under any light. */
export function fireSheet(light, levels = [...TONGUES.keys()]) {
  const frames = levels.flatMap((level) =>
    Array.from({ length: FRAMES }, (_, frame) =>
      develop(hearth(level, frame), ({ ink, isGlowing }) => {
        if (isGlowing) return inkColor(ink);
        return light === "moonlit" && level > 0
          ? mix(inkColor(ink, light), inkColor(ink, "firelit"), 0.7)
          : inkColor(ink, light);
      }),
    ),
  );
  return sheetOf(frames, FRAMES);
}

/** What is left in the morning of a fire that burned last night. */
export function embersSheet(light) {
  return sheetOf(
    Array.from({ length: FRAMES }, (_, frame) =>
      develop(hearth(0, frame, true), ({ ink, isGlowing }) =>
        isGlowing ? inkColor(ink) : inkColor(ink, light),
      ),
    ),
  );
}

const BADGE_TONGUES = [
  [],
  [[0, 2.6, 8]],
  [
    [0, 3.6, 11],
    [3, 1.6, 7],
  ],
  [
    [0, 5, 14],
    [-3, 3, 9],
    [3, 3, 10],
  ],
];
const BADGE_BASE = grid(`
  ...Cbbb..bbbC...
  .lS.BBbbbbBB.lS.
  .Ss.lS.lS.lS.Ss.
  ....Ss.Ss.Ss....
`);

/** The same rows of frames, small enough for a list. */
export function fireBadges() {
  const frames = BADGE_TONGUES.flatMap((tongues) =>
    Array.from({ length: FRAMES }, (_, frame) => {
      const canvas = createCanvas({
        width: 16,
        height: 16,
        left: -8,
        top: -12,
      });
      canvas.fill((x, y) => flameAt(tongues, x, y, frame));
      canvas.stamp(BADGE_BASE, -8, 0);
      return develop(canvas, litBy("noon"));
    }),
  );
  return sheetOf(frames, FRAMES);
}
