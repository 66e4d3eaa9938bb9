// The two things that grow little by little: the woodpile and the moss.
import { clamp } from "../../rules/input/clamp.js";
import { createCanvas, grid } from "../canvas.js";
import { hash, noise } from "../noise.js";

const LOG_ENDS = [
  grid(`.BBB. BcCtB BCbtB BtttB .BBB.`),
  grid(`.BBB. BccCB BctCB BCCtB .BBB.`),
];

// For each size of the pile, how many logs lie in each row from the ground up.
const PILES = [
  [],
  [1],
  [2, 1],
  [3, 2],
  [3, 2, 1],
  [4, 3, 2],
  [5, 4, 3],
  [5, 4, 5],
  [5, 4, 5, 4],
];
const FIRST_ROOFED = 7;

function paintShelter(canvas, eaves) {
  for (let y = eaves; y < canvas.height; y++)
    for (const x of [1, 21]) canvas.stamp(["BtB"], x, y);
  canvas.stamp(
    grid(`
      ..BBBBBBBBBBBBBBBBBBBBB..
      .BhGGhGGGhGGhGGGGhGGGggB.
      BGgGgggGggGgggGggggGggNNB
      .BBBBBBBBBBBBBBBBBBBBBBB.
    `),
    0,
    eaves - 3,
  );
}

export function woodpile(stage) {
  const canvas = createCanvas({ width: 25, height: 18 });
  const rows = PILES[stage];
  rows.forEach((count, row) => {
    for (let log = 0; log < count; log++) {
      const end = LOG_ENDS[Number(hash(log, row, 4) > 0.5)];
      canvas.stamp(end, 12 - count * 2 + log * 4, 13 - row * 3);
    }
  });
  if (stage >= FIRST_ROOFED) paintShelter(canvas, 15 - rows.length * 3);
  const drawn = canvas
    .toGrid()
    .filter((row, y) => y === canvas.height - 1 || /[^.]/.test(row));
  // The pile is centred, so the same is cut from both sides.
  const spare = Math.min(
    12,
    ...drawn.map((row) => row.match(/^\.*/)[0].length),
  );
  return drawn.map((row) => row.slice(spare, row.length - spare));
}

const ROCK = grid(`
  ..................
  ..................
  ......KKKKKK......
  ....KKlllllSKK....
  ...KllwwlllSSSK...
  ..KllwllllSSSSsK..
  ..KlllllSSSSsSsK..
  .KllSllSSSSsSsssK.
  .KlSSSsSSSSsSsssK.
  KlSSSSSsSSssssKssK
  KSSSSSSsssssssKssK
  KSSsSssssssKssssKK
  .KKssssKssssKKKKK.
  ...KKKKKKKKKK.....
`);

// How far down from its crown the moss has crept at each stage.
const MOSS_REACH = [-9, 2, 3.1, 4.2, 5.3, 6.4];

export function mossRock(stage, season) {
  const canvas = createCanvas({ width: ROCK[0].length, height: ROCK.length });
  canvas.stamp(ROCK, 0, 0);
  const depthAt = (x, y) =>
    MOSS_REACH[stage] -
    Math.hypot((x - 7) * 0.6, y - 2) +
    (noise(x, 0, { wide: 2, seed: 6 }) - 0.5) * 3;
  canvas.fill((x, y) => {
    if (!canvas.at(x, y) || depthAt(x, y) < 0) return null;
    if (canvas.at(x, y).ink === "K") return "N";
    if (depthAt(x, y + 1) < 0) return "g";
    const shade = (x * 0.5 + y) / 4.5 + hash(x, y, 2) * 1.2 - 1.1;
    return "HhGg"[clamp(Math.floor(shade), 0, 3)];
  });
  if (season === "winter") return canvas.toGrid();
  if (stage >= 4) canvas.stamp([".w.", "wyw", ".G."], 5, 0);
  if (stage >= 5) canvas.stamp([".RR.", "RwRr", ".cC."], 11, 1);
  return canvas.toGrid();
}
