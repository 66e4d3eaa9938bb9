import { FRINGE_HEIGHT, TILE, TILE_PLANS } from "../../constants/meadow.js";
import { createCanvas, mirrored } from "../canvas.js";
import { noise, randomStream } from "../noise.js";
import {
  paintEarth,
  paintGrass,
  scatterFallen,
  scatterFlowers,
  scatterTufts,
  turnTurf,
} from "./ground.js";
import { SCENERY, SEAM } from "./scenery.js";
import { isSunOnRight, paintShadow } from "./shadows.js";
import { paintSnow, scatterWinterSigns, treadSnow } from "./snowfield.js";
import { paintPond, paintStream } from "./water.js";

const HALF = TILE.width / 2;

// What grows, in other seasons, where summer has a drift of each colour.
const DRIFTS = {
  spring: {
    white: "white",
    yellow: "daffodils",
    pink: "tulips",
    violet: "bluebells",
  },
  autumn: {
    white: "seedheads",
    yellow: "toadstools",
    pink: "toadstools",
    violet: "seedheads",
  },
};
const FALLEN = {
  spring: { inks: "pwp", shapes: [["x"], ["xx"]], share: 0.4 },
  autumn: { inks: "oRyrOo", share: 1 },
};

const knownStanding = {};

/** What stands on a tile in a season, from the back to the front. */
function standingOn(kind, season) {
  const onSeams = [-HALF, HALF].flatMap((seam) =>
    SEAM.map((each) => ({ ...each, x: each.x + seam, isOnSeam: true })),
  );
  return [...SCENERY[kind].things, ...onSeams]
    .map(({ rows, ...each }) => ({
      ...each,
      rows: Array.isArray(rows) ? rows : rows(season),
    }))
    .filter(({ rows }) => rows)
    .sort((one, other) => (one.foot ?? one.y) - (other.foot ?? other.y));
}

function paintGround(canvas, kind, season) {
  const { earth, thawed, things } = SCENERY[kind];
  const isWinter = season === "winter";
  (isWinter ? paintSnow : paintGrass)(canvas);
  (isWinter ? treadSnow : paintEarth)(canvas, earth, thawed);
  paintStream(canvas, season);
  if (TILE_PLANS[kind].pond) paintPond(canvas, TILE_PLANS[kind].pond, season);
  (isWinter ? scatterWinterSigns : scatterTufts)(canvas, things.length);
}

function strew(canvas, kind, season, standing) {
  const { flowers } = SCENERY[kind];
  for (const [color, x, y, count] of flowers) {
    const plenty = { spring: 1.3, summer: 1, autumn: 0.35 }[season];
    scatterFlowers(canvas, [
      DRIFTS[season]?.[color] ?? color,
      x,
      y,
      count * plenty,
    ]);
  }
  if (!FALLEN[season]) return;
  const { share, ...fallen } = FALLEN[season];
  const heaps = [
    ...standing
      .filter(({ shedsLeaves }) => shedsLeaves)
      .map(({ x, y }) => [x, y + 5, 34, 110]),
    ...flowers.map(([, x, y]) => [x + 6, y - 3, 17, 13]),
    [0, 20, 130, 70],
  ];
  for (const [x, y, reach, count] of heaps)
    scatterFallen(canvas, { ...fallen, x, y, reach, count: count * share });
}

/** One tile of the meadow. Light comes from the sun's side, or from the fire in its middle. */
export function meadowTile(kind, season, { light, isFirelit = false }) {
  const canvas = createCanvas({ ...TILE, left: -HALF });
  const standing = (knownStanding[kind + season] ??= standingOn(kind, season));
  const isLitFromRight = ({ x, isOnSeam }) =>
    isFirelit ? x < 0 && !isOnSeam : isSunOnRight(light);

  paintGround(canvas, kind, season);
  for (const each of standing)
    if (each.hasShadow) paintShadow(canvas, each, light);
  if (season !== "winter") strew(canvas, kind, season, standing);
  turnTurf(canvas, season);
  for (const each of standing.filter(({ isDrawnApart }) => !isDrawnApart)) {
    const rows =
      each.turnsToLight && isLitFromRight(each)
        ? mirrored(each.rows)
        : each.rows;
    canvas.stamp(rows, each.x - (rows[0].length >> 1), each.y - rows.length, {
      foot: each.isLying ? undefined : (each.foot ?? each.y),
    });
  }
  return canvas;
}

/** Tall grass in shadow. */
function tallGrass() {
  const canvas = createCanvas({ width: TILE.width, height: FRINGE_HEIGHT });
  const random = randomStream(9);
  for (const [ink, tallest] of [
    ["3", 20],
    ["N", 16],
    ["n", 11],
  ]) {
    for (let root = 0; root < TILE.width; root += 2) {
      const swell = 0.62 + 0.38 * Math.cos(((root - 32) / 64) * 2 * Math.PI);
      const height = 3 + tallest * swell * (0.45 + random() * 0.7);
      const lean = (random() - 0.5) * 11;
      for (let up = 0; up < height; up++) {
        const x = root + Math.round(lean * (up / height) ** 2) + TILE.width;
        canvas.put(x % TILE.width, FRINGE_HEIGHT - 1 - up, ink);
        if (up < height * 0.62)
          canvas.put((x + 1) % TILE.width, FRINGE_HEIGHT - 1 - up, ink);
      }
    }
  }
  return canvas;
}

/** Banks of snow in shadow, with dry stalks standing through them. */
function snowBanks() {
  const canvas = createCanvas({ width: TILE.width, height: FRINGE_HEIGHT });
  const random = randomStream(9);
  const crestAt = (x) =>
    Math.round(11 + noise(x, 0, { wide: 24, seed: 31 }) * 11);
  for (let root = 3; root < TILE.width - 4; root += 2) {
    if (noise(root, 0, { wide: 12, seed: 32 }) < 0.6) continue;
    const tip = [
      root + Math.round((random() - 0.5) * 6),
      crestAt(root) - 4 - Math.round(random() * 6),
    ];
    canvas.line([root, crestAt(root)], tip, "K");
    canvas.stamp(["i", "s"], tip[0], tip[1] - 1);
  }
  canvas.fill((x, y) => {
    const down = y - crestAt(x);
    return down >= 0 && (down < 1 ? "j" : down < 3 + ((x + y) % 2) ? "J" : "Q");
  });
  return canvas;
}

/** What closes the picture along the bottom of the screen. */
export function fringe(season) {
  if (season === "winter") return snowBanks();
  const canvas = tallGrass();
  turnTurf(canvas, season);
  return canvas;
}
