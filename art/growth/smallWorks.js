// What a camp builds in its first weeks. "@", "%" and "!" are glass, which glows by night.
import { createCanvas, grid, recolored } from "../canvas.js";

const LANTERN = grid(`
  ...kk...
  ..k..k..
  ..kkkk..
  .kRRRrk.
  kRRrrrrk
  .k****k.
  .k*!!*k.
  .k*!!*k.
  .k!!!!k.
  .kRrrrk.
  ..kkkk..
`);

/** One for each of the bridge's posts. */
export const LANTERNS = LANTERN.map((row) => row + ".".repeat(12) + row);

export const BENCH = grid(`
  ..dddddddddddddddd..
  .dAAAAAAaAAAAAaaaDd.
  .dddddddddddddddddd.
  ..daD.daD..daD.daD..
  ..daD.daD..daDrrrr..
  dddaD.daD..darRpRRrd
  dAddddddddddrRRRRrad
  daAAAAAaAAAAArrrraDd
  dDDDDDDDDDDDDDDDDDDd
  .dddddddddddddddddd.
  .dad.d........d.dDd.
  .dad............dDd.
  .ddd............ddd.
`);

export const JETTY = grid(`
  .BB..............BB..
  BctB............BctB.
  BtbBBBBBBBBBBBBBBtbB.
  BtbCcCtCcCtCcCtCCRwRB
  BCCCCCtCCCtCCCtCRwbwR
  BcCCCCtCCCtCCCtCwRbRw
  BtttttbBBBBBBBBBBwRwB
  BcCCCCCB.BbB....BbB..
  BCCCCCCB.BbB....BbB..
  BttttttBAdddA..AdddA.
  BcCCCCCB.AAA....AAA..
  BCCCCCCB.............
  BttttttB.............
  BcCCCCCB.............
  .BBBBBB..............
`);

const BEEHIVES = grid(`
  ...............y.w...
  ...BBBBBB.....yky....
  .BBRRRRRrBB..........
  BRRRRRrrrrrB.........
  .BBBBBBBBBB....BBB...
  .BwwwwwwclB...ByyOB..
  .BwcwwwcclB..BtttttB.
  .BllllllSSB..ByYyyOB.
  .BYyyyyyOOB.BtttttbbB
  .ByyyyyyOOB.ByYyyyOOB
  .BOOkkkOooB.BtttkkbbB
  .BwwwwwwclB.ByyOkkOoB
  BBBBBBBBBBBBBBBBBBBBB
  BCCCcCCCCCtCCCCCcCCtB
  .BtBBBBBBBBBBBBBBBbB.
  .BbB.............BbB.
`);

/** The bees in the top rows stay indoors in winter. */
export function beehives(season) {
  return season === "winter"
    ? recolored(BEEHIVES.slice(0, 2), "ywk", "...").concat(BEEHIVES.slice(2))
    : BEEHIVES;
}

export const SAILBOAT = grid(`
  .........BRRR.....
  .........BRr......
  ........sB........
  .......swBs.......
  ......swwBws......
  .....swwwBws......
  .....swwlBwls.....
  ....sRRRrBwls.....
  ...sRRRRrBwwls....
  ...swwwwlBwwls....
  ..swwwwwlBwwwls...
  .sRRRRRrrBwwwlls..
  .swwwwwllBssssss..
  .ssssssssB......B.
  BBBBBBBBBBBBBBBBcB
  BcccccccccccccccB.
  .BDDDDDDDDDDDddB..
  A.BddddddddddBB.A.
  .AA..AAA..AAA..A..
`);

export const SIGNPOST = grid(`
  .......BB........
  ....BBBBBBBBBB...
  ....BcccccccccB..
  ....BcbbcbbbcccB.
  ....BCCCCCCCCCB..
  ....BBBBBBBBBB...
  .......BbB.......
  ...BBBBBBBBBB....
  ..BRRRRRRRRRB....
  .BRRRwwwRwwRB....
  ..BrrrrrrrrrB....
  ...BBBBBBBBBB....
  .......BtB.......
  .......BtB.......
  ......BBbBB......
`);

const FLAG = ["xxxx", "xxxx", ".xx."];

/** A cord of flags that sags from the tent up to a tree, with little lamps between them. */
export function flagLine(width) {
  const canvas = createCanvas({ width, height: 17 });
  const sagAt = (x) => {
    const along = x / (width - 1);
    return Math.round(9 * (1 - along) + 22 * along * (1 - along));
  };
  for (let x = 0; x < width; x++) canvas.put(x, sagAt(x), "B");
  for (let x = 3, count = 0; x < width - 6; x += 8, count++) {
    canvas.stamp(recolored(FLAG, "x", "Rywp"[count % 4]), x, sagAt(x + 1) + 1);
    canvas.stamp(["*", "*"], x + 6, sagAt(x + 6) + 1);
  }
  return canvas.toGrid();
}

const SPROUT = grid(`..... .H.h. ..h.. ..G..`);
const CABBAGE = grid(`.hHh. hHHhG GhhGg .NgN.`);
const CARROT = grid(`h.H.h .hGh. .Ooo. ..o..`);
const TOMATO = grid(`.hC.. RGhR. .GRG. .Rg..`);
const PUMPKIN = grid(`..g.. OyOoo OOoor .orr.`);
const MOUND = grid(`..... .WWI. WWIIi .iij.`);

// The back row, then the front.
const CROPS = {
  spring: [SPROUT, CABBAGE],
  summer: [TOMATO, CABBAGE],
  autumn: [CARROT, PUMPKIN],
  winter: [MOUND, MOUND],
};

const SCARECROW = grid(`
  ....BBB....
  ...ByyOB...
  .BByRRrOBB.
  ByyyyOOOOoB
  .BBckckCBB.
  ...BccCB...
  yBBaDRDdBBy
  OaaaDDDddDO
  .BBaDDDdBB.
  ...yOyOy...
  ....BtB....
`);

export function vegetablePatch(season) {
  const canvas = createCanvas({ width: 22, height: 24 });
  canvas.fill((x, y) => {
    if (y < 10 || y > 22 || x < 1 || x > 20) return null;
    if (y === 10 || y === 21) return x % 7 === 3 ? "t" : "C";
    if (y === 22 || x === 20) return "b";
    if (x === 1) return "t";
    return y % 5 === 0 && x % 3 > 0 ? "b" : "B";
  });
  canvas.outline("B");
  canvas.stamp(SCARECROW, 5, 0);
  CROPS[season].forEach((crop, row) =>
    [2, 8, 14].forEach((x) => canvas.stamp(crop, x + row, 11 + row * 5)),
  );
  return canvas.toGrid();
}
