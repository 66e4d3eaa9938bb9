// The map that both the art and the animals follow. Units are art pixels, from
// the middle of the fire, with y growing towards the viewer.

export const TILE = { width: 192, top: -104, height: 248 };
export const BACKDROP = { width: 384, top: -118, height: 82 };
export const SKY_GLOW = { width: 192, top: -150, height: 92 };
export const STREAM_BAND = { width: 108, top: 52, height: 17 };
export const FRINGE_HEIGHT = 26;
export const FAR_SHORE = -62;

/** The band that animals and their name tags keep to. */
export const CLEARING = { top: -52, bottom: 47 };

/** Two paths run the length of the meadow, behind the fire and before it. */
export const LANES = { back: -12, front: 21 };

/** The y of the middle of the stream, which runs in front of the clearing. */
export function streamAt(x) {
  const turn = (2 * Math.PI * x) / TILE.width;
  return 60 + 3.5 * Math.sin(turn) + 2 * Math.sin(3 * turn + 3);
}

export const HEARTH = { x: 0, y: 0, radiusX: 15, radiusY: 8 };
export const FIRE_FRAME = {
  width: 40,
  height: 60,
  baseY: 50,
  count: 8,
};

/**
 * Where the head of a track may lie, as [x, y], in the order of their use. Five
 * are on the path, where nobody sits; the others are free while their spots are.
 */
// prettier-ignore
export const PRINT_PLACES = [
  [-3, 15], [9, 24], [23, 12], [-21, 23], [3, 40], [26, -5], [25, 29], [-25, -2],
  [-42, 22], [44, 4], [-23, 39], [47, 23], [-28, -17], [30, -19], [-48, -6],
  [49, -12], [-3, 28], [9, 12],
].map(([x, y]) => ({ x, y }));
export const PRINT_SIZE = 9;

/**
 * Each kind of tile's `spots`, as [x, y] of an animal's feet, and its `pond`.
 * The camp's spots are in order of nearness to the fire.
 */
// prettier-ignore
export const TILE_PLANS = {
  camp: {
    spots: [
      [-28, 9], [29, -1], [-27, -21], [26, 31], [-20, 40], [26, -29],
      [-48, 34], [51, 13], [-51, 1], [49, 40], [51, -17], [-51, -29],
      [80, -28], [-79, -15], [81, 23], [-80, 25],
    ],
  },
  pond: {
    spots: [
      [-60, -27],
      [-18, -25],
      [24, -28],
      [64, -26],
      [-76, 5],
      [-43, 3],
      [76, 4],
      [-78, 38],
      [-38, 36],
      [44, 39],
      [79, 37],
    ],
    pond: { x: 16, y: 5, radiusX: 35, radiusY: 12 },
  },
  grove: {
    spots: [
      [-72, -26],
      [-30, -28],
      [30, -25],
      [72, -27],
      [-58, 5],
      [-16, 7],
      [22, 4],
      [62, 6],
      [-76, 37],
      [-36, 39],
      [8, 38],
      [56, 36],
    ],
  },
  orchard: {
    spots: [
      [-64, -28],
      [-8, -26],
      [34, -27],
      [74, -25],
      [-78, 4],
      [-38, 6],
      [10, 5],
      [58, 3],
      [-58, 38],
      [-14, 37],
      [32, 39],
      [76, 38],
    ],
  },
};

const OUTER_TILES = ["pond", "grove", "orchard"];

/** The kind of the tile that is `index` tiles to the right of the camp. */
export function tileKind(index) {
  if (index === 0) return "camp";
  return OUTER_TILES.at((index > 0 ? index - 1 : index) % OUTER_TILES.length);
}

/** What an animal's speech bubble can hold, in the order of its sheet. */
export const REMARKS = ["dots", "heart", "note", "smile"];

/** What answers a tap: its `box`, and the corner of the frame in which its `answer` plays. */
export const THINGS = [
  {
    name: "tent",
    label: "Tent",
    news: "A robin lands on the tent and sings",
    box: { x: -62, y: -62, width: 42, height: 28 },
    answer: { x: -53, y: -85 },
  },
  {
    name: "canoe",
    label: "Canoe",
    news: "A fish leaps by the canoe",
    box: { x: 1, y: -58, width: 26, height: 14 },
    answer: { x: 0, y: -74 },
  },
  {
    name: "kettle",
    label: "Kettle",
    news: "The kettle whistles",
    box: { x: -8, y: -36, width: 14, height: 15 },
    answer: { x: -11, y: -55 },
  },
];
