// Visitors keep to the sky and the lake, far off and without an outline, so that none looks like a member.
import { createCanvas, grid, mirrored, recolored } from "../canvas.js";
import { sheetOf } from "../picture.js";
import { pictureOf } from "../smallThings.js";

const BALLOON = grid(`
  ......pRwRR......
  ....ppwRwRcRr....
  ...pRwwRwRccRr...
  ..pRwwRRwRRccrr..
  .wpRwwRRwRRccrrC.
  .wRRwwRRwRRccrrC.
  wwRRwwRRwRRccrrCC
  wwRwwwRRwRRcccrCC
  yyDyyyDDyDDOOOdOt
  DyDDyDDDyDDdOddOd
  wwRRwwRRcRRcCrrCt
  .wRRwwRRcRrcCrrC.
  .cRRwcRRcRrCCrrt.
  ..cRRccRcRCCrrt..
  ...cRRcRcrCrrt...
  ....CRcRCrCrt....
  .....rCrCrtr.....
  ......rrrrr......
  ......B.x.B......
  ......B.z.B......
  ......CCttb......
  ......tbtbB......
  ......btbBB......
`);

/** Its burner flares now and then. */
export function balloon(light) {
  return sheetOf(
    ["..", "Yo"].map((flame) =>
      pictureOf(recolored(BALLOON, "xz", flame), light),
    ),
  );
}

const WINGBEATS = [
  grid(
    `..Ss...... ..SSs..... ...SS...KK .lSSSSKKw. ..wlll.... .......... ..........`,
  ),
  grid(
    `.......... .......... ........KK .lsSSSKKw. ..Ksll.... .......... ..........`,
  ),
  grid(
    `.......... .......... ........KK .lSSSSKKw. ..wsSs.... ...ss..... ..sK......`,
  ),
];
const SKEIN = [
  [27, 8],
  [17, 3],
  [14, 12],
  [6, 0],
  [0, 16],
];

export function geese(light) {
  const order = [0, 1, 2, 1];
  const frames = order.map((_, frame) => {
    const canvas = createCanvas({ width: 37, height: 23 });
    SKEIN.forEach(([x, y], goose) =>
      canvas.stamp(WINGBEATS[order[(frame + goose) % order.length]], x, y),
    );
    return pictureOf(canvas.toGrid(), light);
  });
  return sheetOf(frames);
}

const SWAN = grid(`
  .......www...
  ......wwlKo..
  ......wl..oo.
  ......wl.....
  w..ww..wl....
  wwwwww..wl...
  lwwlwwwwwl...
  .lwwlllwwl...
  ..lllllll....
`);
const WAKES = ["A.AAAaaaaaAA.", ".AA.AaaaaAA.A"];

/** A pair, beak to beak. */
export function swans(light) {
  return sheetOf(
    WAKES.map((wake) => {
      const rows = [...SWAN, wake];
      const mate = mirrored(rows);
      return pictureOf(
        rows.map((row, y) => row + mate[y]),
        light,
      );
    }),
  );
}

// prettier-ignore
const SERPENT = [
  grid(`
    .....................O.O....
    ....................OHHHh...
    ....................HhwkhHh.
    ...................OHhhhhhhG
    ....................HhGpccc.
    ............O.O....OHhG.....
    ......O....OHHHh....HhGc....
    O....HHh...HhGGhG..OHhGc....
    hG..HhNGG..HGN.hG...HhGc....
    .hG.hG.hG..hG..hG...hGGc....
    AaaAaaAaaAAaaAAaaAAAaaaaAA..
    ....A......AA........AA.....
  `),
  grid(`
    ............................
    .....................O.O....
    ....................OHHHh...
    ....................HhwkhHh.
    ...................OHhhhhhhG
    ......O.............HhGpccc.
    .....HHh....O.O....OHhG.....
    .O..HhGGG..OHHHh....HhGc....
    .hG.HG.hG..HhNNhG..OHhGc....
    .hG.hG.hG..hG..hG...hGGc....
    AaaAaaAaaAAaaAAaaAAAaaaaA.A.
    .A.....AA......A....A..A....
  `),
];

export function serpent(light) {
  return sheetOf(SERPENT.map((rows) => pictureOf(rows, light)));
}
