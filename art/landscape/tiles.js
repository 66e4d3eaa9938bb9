import { FRINGE_HEIGHT, TILE, TILE_PLANS } from "../../constants/meadow.js";
import { createCanvas, mirrored } from "../canvas.js";
import { randomStream } from "../noise.js";
import {
  paintEarth,
  paintGrass,
  paintShadow,
  scatterFlowers,
  scatterTufts,
} from "./ground.js";
import { SCENERY, SEAM } from "./scenery.js";
import { paintPond, paintStream } from "./water.js";

const HALF = TILE.width / 2;

/** One tile of the meadow. Light comes from the left, or from the fire in its middle. */
export function meadowTile(kind, { isFirelit = false } = {}) {
  const canvas = createCanvas({ ...TILE, left: -HALF });
  const { earth, flowers, things } = SCENERY[kind];
  const onSeams = [-HALF, HALF].flatMap((seam) =>
    SEAM.map((each) => ({ ...each, x: each.x + seam, isOnSeam: true })),
  );
  const standing = [...things, ...onSeams].sort(
    (one, other) => (one.foot ?? one.y) - (other.foot ?? other.y),
  );
  const isLitFromRight = ({ x, isOnSeam }) => isFirelit && x < 0 && !isOnSeam;

  paintGrass(canvas);
  paintEarth(canvas, earth);
  paintStream(canvas);
  if (TILE_PLANS[kind].pond) paintPond(canvas, TILE_PLANS[kind].pond);
  scatterTufts(canvas, things.length);
  for (const each of standing.filter(({ hasShadow }) => hasShadow)) {
    const radiusX = each.rows[0].length * 0.52;
    const lean = radiusX * (isLitFromRight(each) ? -0.25 : 0.25);
    paintShadow(canvas, {
      x: each.x + lean,
      y: each.y - 1,
      radiusX,
      radiusY: 2 + radiusX * 0.15,
    });
  }
  for (const drift of flowers) scatterFlowers(canvas, drift);
  for (const each of standing) {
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

/** Tall grass in shadow, along the bottom of the screen. */
export function fringe() {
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
