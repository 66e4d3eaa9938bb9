// What takes a camp months. "@" and "%" are glass, which glows by night.
import { createCanvas, grid } from "../canvas.js";
import { FOLIAGE, paintClump } from "../landscape/trees.js";
import { hash, randomStream } from "../noise.js";

const WINDOW = grid(`
  BBBBBBBBB
  Bc@@c@%cB
  Bc@%c%%cB
  BcccccccB
  Bc@%c%%cB
  Bc%%c%%cB
  BBBBBBBBB
`);
const ROUND_WINDOW = grid(`.BBB. B@@%B B@%%B B%%%B .BBB.`);
const DOOR = grid(`
  ..BBBBB..
  .BGgggNB.
  BGg@@%NNB
  BGg@%%NNB
  BGggNggNB
  BGggNggNB
  BGggNgyNB
  BGggNgONB
  BGggNggNB
  BggNNNNNB
`);
const DOORSTEP = grid(`KllllllllSK KSSSsSSSssK .KKKKKKKKK.`);
const LOG_END = grid(`.BB. BcCB BCtB`);
const CHIMNEY = grid(`
  KKKKKKK
  KlllSsK
  .KKKKK.
  .KlSsK.
  .KSlsK.
  .KssKK.
  .KlSsK.
  .KSSsK.
  .KlssK.
`);
const SMOKE = grid(`..ww.. .wwwl. .wwll. ..ll.. ...... ...wl. ...ll.`);
const WINDOW_BOXES = {
  spring: "pwGpwGpwG",
  summer: "RGyhRGpGy",
  autumn: "OgorOgoOr",
  winter: "NRNgNRgNR",
};

/** Rows of shingles from `top`, in four `inks` from lit to deep. Winter's snow leaves only the eaves, at `bottom`. */
function shingles(inks, season, top, bottom) {
  return (x, y) => {
    const course = Math.floor((y - top) / 3);
    const snowLine = bottom - 3 + Math.round(Math.sin(x * 0.8) * 0.9);
    if (season === "winter" && y <= snowLine) {
      if (y === snowLine) return "i";
      return y === snowLine - 1 || hash(x >> 2, y, 3) > 0.86 ? "I" : "W";
    }
    const along = x + course * 2;
    if ((y - top) % 3 === 2) return inks[along % 4 === 0 ? 3 : 2];
    if (along % 4 === 0) return inks[2];
    return inks[hash(along >> 2, course, 1) > 0.4 + course * 0.12 ? 0 : 1];
  };
}

function box(left, top, right, bottom) {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}

/** A gable that faces the viewer: boards under two eaves in `inks`, lit and shaded. */
function paintGable(canvas, { x: peak, top, reach, inks, season }) {
  for (let across = -reach; across <= reach; across++) {
    const x = peak + across;
    const y = top + Math.abs(across);
    for (let below = y + 4; below <= top + reach + 1; below++)
      canvas.put(x, below, below === y + 4 ? "b" : x % 3 === 0 ? "t" : "C");
    const isLit = across <= 0;
    const cover = season === "winter" ? "WI" : inks;
    const eave = ["B", cover[isLit ? 0 : 1], inks[isLit ? 1 : 2], "B"];
    canvas.stamp(eave, x, y);
  }
}

export function cabin(season) {
  const canvas = createCanvas({ width: 38, height: 43 });
  canvas.polygon(box(3, 25, 35, 40), (x, y) => {
    if (y < 27) return "B";
    const tones = hash(x >> 2, y, 2) > 0.8 ? "tbB" : "CtB";
    return (x > 30 || y < 29 ? "tbB" : tones)[y % 3];
  });
  canvas.polygon(
    [
      [6, 12],
      [32, 12],
      [37, 26],
      [1, 26],
    ],
    shingles("oRrB", season, 12, 26),
  );
  canvas.outline("B");
  for (let y = 27; y < 39; y += 3)
    for (const x of [1, 33]) canvas.stamp(LOG_END, x, y);
  canvas.stamp(CHIMNEY, 25, 8);
  canvas.stamp(SMOKE, 25, 0);
  paintGable(canvas, { x: 12, top: 15, reach: 10, inks: "wcC", season });
  canvas.stamp(ROUND_WINDOW, 10, 21);
  canvas.stamp(DOOR, 8, 30);
  canvas.stamp(DOORSTEP, 7, 40);
  canvas.stamp(WINDOW, 22, 28);
  canvas.stamp([WINDOW_BOXES[season], "BbbbbbbbB", ".BBBBBBB."], 22, 35);
  canvas.stamp([".k.", "k*k", "k*k", ".k."], 18, 29);
  return canvas.toGrid();
}

const CROWNS = {
  spring: FOLIAGE.blossom,
  summer: FOLIAGE.green,
  autumn: FOLIAGE.autumn,
  winter: "nnNgIW",
};
// Each clump of the crown is [x, y, radius], from the back to the front.
// prettier-ignore
const CLUMPS = [
  [22, 20, 11], [35, 29, 6], [8, 29, 6], [23, 7, 7], [31, 11, 7], [14, 10, 7],
  [35, 21, 6], [8, 20, 6], [29, 17, 5], [15, 17, 5],
];

function paintCrown(canvas, ramp) {
  const random = randomStream(52);
  for (const clump of CLUMPS) {
    const brightness = 0.84 - clump[1] * 0.011 - clump[0] * 0.008;
    paintClump(canvas, clump, { ramp, random, brightness });
  }
  canvas.outline(ramp[0]);
}

function paintTrunk(canvas, top, foot) {
  for (let y = top; y < foot; y++) {
    const flare = Math.max(0, y - foot + 4);
    const bark = [..."ttbbbB"].map((ink, x) =>
      hash(x, y >> 2, 5) > 0.8 ? "B" : ink,
    );
    const row = `B${"t".repeat(flare)}${bark.join("")}${"b".repeat(flare)}B`;
    canvas.stamp([row], 19 - flare, y);
  }
}

function paintDeck(canvas, y) {
  for (const [from, to] of [
    [11, 19],
    [35, 27],
  ]) {
    canvas.line([from, y + 3], [to, y + 11], "B");
    canvas.line([from, y + 2], [to, y + 10], "t");
    canvas.line([from, y + 1], [to, y + 9], "B");
  }
  for (let x = 6; x < 39; x++)
    canvas.stamp(["B", x % 5 === 0 ? "t" : "c", "t", "B"], x, y);
  for (const x of [6, 38]) canvas.stamp([..."BBBBBBBB"], x, y - 5);
  for (const x of [7, 33])
    canvas.stamp(["BBBBB", "CCCCt", "BtBtB", ".t.t.", ".b.b."], x, y - 5);
}

export function treehouse(season) {
  const canvas = createCanvas({ width: 43, height: 66 });
  paintCrown(canvas, CROWNS[season]);
  paintTrunk(canvas, 30, 66);
  canvas.polygon(box(13, 24, 32, 36), (x, y) => {
    if (x === 13 || x === 31) return "B";
    return x % 3 === 0 || y === 35 ? "t" : "C";
  });
  paintGable(canvas, { x: 22, top: 12, reach: 12, inks: "aDd", season });
  canvas.stamp(ROUND_WINDOW, 20, 19);
  canvas.stamp(WINDOW, 22, 26);
  canvas.stamp([".BBBB.", ...Array(8).fill("B++++B")], 15, 27);
  paintDeck(canvas, 36);
  for (let y = 40; y < 62; y++)
    canvas.stamp(
      [y % 3 === 0 ? "CcccC" : y % 3 === 1 ? "tBBBt" : "C...C"],
      8,
      y,
    );
  canvas.stamp(["BRRR", "BRr.", "B...", "B..."], 22, 8);
  return canvas.toGrid();
}

/** The little mill that the wheel turns. */
export const WHEEL_HOUSE = grid(`
  ....BBBBBBBBB....
  ...BoRoRRoRRrB...
  ..BRrRRrRRrRrrB..
  .BoRRoRRRoRRrRrB.
  BrrBrrrBrrrBrrrrB
  .BBBBBBBBBBBBBBB.
  ..KsSsssSsssssK..
  ..KlBBBBlSlSSsK..
  ..KSB@%BSllSssK..
  ..KlB%%BlSSlSsK..
  ..KlBBBBSlSSssK..
  ..KSllSSlSSssKK..
  ..KhGSssSsssKsK..
  .AKKKKKKKKKKKKK..
  ..AAddddddddd....
`);

const WHEEL_RADIUS = 8;
const SPOKES = 6;
export const WHEEL_FRAMES = 4;

/** The wheel, turned by a `frame`'s share of the way to its next spoke. */
export function wheel(frame) {
  const size = WHEEL_RADIUS * 2 + 3;
  const corner = -WHEEL_RADIUS - 1;
  const canvas = createCanvas({
    width: size,
    height: size,
    left: corner,
    top: corner,
  });
  const toward = (turns, radius) =>
    [Math.cos, Math.sin].map((along) =>
      Math.round(along(turns * 2 * Math.PI) * radius),
    );
  const spokes = Array.from(
    { length: SPOKES },
    (_, spoke) => (spoke - frame / WHEEL_FRAMES) / SPOKES,
  );
  canvas.fill((x, y) => Math.hypot(x, y) < 7.6 && "B");
  canvas.fill((x, y) => Math.hypot(x, y) < 4.6 && "k");
  for (const turns of spokes) {
    canvas.line([0, 0], toward(turns, 6), "t");
    for (const paddle of [turns, turns + 0.5 / SPOKES])
      canvas.line(toward(paddle, 7), toward(paddle, WHEEL_RADIUS + 0.4), "t");
  }
  canvas.fill(
    (x, y) => Math.abs(Math.hypot(x, y) - 6) < 0.65 && (x + y < 2 ? "C" : "t"),
  );
  canvas.stamp([".S.", "Sls", ".s."], -1, -1);
  canvas.outline("B");
  canvas.fill(
    (x, y) =>
      y > 6 && Math.abs(x) < 15 - y && "wAaA"[(x + y * 2 + frame + 8) % 4],
  );
  return canvas.toGrid();
}
