import { createCanvas, grid, recolored } from "../canvas.js";

export const BRIDGE = grid(`
  .BB..................BB.
  BCtB................BCtB
  BtbBBBBBBBBBBBBBBBBBBtbB
  BtbBCCCCCtCCCCCCCCttBtbB
  BCtBttttttttbtttttttBCtB
  BCtBbbbbbbbbbbbbbbbbBCtB
  BCtBbCCCCCCCCCtCCCCCBCtB
  BCtBbttbttttttttttttBCtB
  BCtBbbbbbbbbbbbbbbbbBCtB
  BCtBbCCCtCCCCCCCCCCCBCtB
  BCtBbtttttttttttbtttBCtB
  BCtBbbbbbbbbbbbbbbbbBCtB
  BBBBbCCCCCCCCtCCCCCtBBBB
  BCCBbttttbttttttttttBCCB
  BtbBbbbbbbbbbbbbbbbbBtbB
  BtbBbCCCCCtCCCCCCCCCBtbB
  BtbBbtttttttttttttbtBtbB
  BbBBBBBBBBBBBBBBBBBBBbBB
  .BB.NNNNNNNNNNNNNNNN.BB.
`);

export const KETTLE = grid(`
  ...kkkk....
  ..k....k...
  ..k.kk.k...
  ..kkaDkk.kk
  .kaAaDDdkDk
  .kaaDDDdDk.
  .kDDDDddkk.
  ..kkkkkk...
`);

export const BASKET = grid(`
  ...BBBB...
  ..B....B..
  .BRR.yyGB.
  BRwRRyOhhB
  BCtCtCtCtB
  BtCtCtCtbB
  .BtCtCtbB.
  ..BBBBBB..
`);

/** A checked picnic blanket lying on the grass, in `inks`: pale, middle and deep. */
export function blanket(inks) {
  const canvas = createCanvas({ width: 34, height: 13 });
  canvas.polygon(
    [
      [4, 0],
      [33, 0],
      [29, 12],
      [0, 12],
    ],
    (x, y) => {
      const stripes =
        (Math.floor((x + Math.round(y / 3)) / 3) % 2) + (Math.floor(y / 2) % 2);
      return "xyz"[stripes];
    },
  );
  canvas.line([1, 12], [29, 12], "g");
  return recolored(canvas.toGrid(), "xyz", inks);
}
