import { grid, recolored } from "../canvas.js";

export const BOULDER = grid(`
  .....KKKKK......
  ...KKllllSKK....
  ..KlllwllSSSK...
  .KlllllSSSSsK...
  .KhhllSSSSssKKK.
  KhGGhSSSSssKllSK
  KSGgSSSsSssKlSsK
  KSSSSssssssKSssK
  .KgKsssgKsKKssK.
  ..gKKKgGgKK.KK..
`);

export const STONE = grid(`
  ..KKK..
  .KllSK.
  KlSSSsK
  KSSsssK
  .KKKKK.
`);

export const LOG = grid(`
  ..BBBBBBBBBBBBBBBBBBBB..
  .BtttCttthhGttttttBBCCB.
  BtttbtttGGgttbbtttBCttCB
  BbbbbbbBbbbbbbbbbbBCtbCB
  BbBBbbbbbbbBBBbbbbBCttCB
  .BBBBBBBBBBBBBBBBBBBCCB.
  ..kkkkkkkkkkkkkkkkkkkk..
`);

export const STUMP = grid(`
  ..BBBBBBB..
  .BCcCCCCCB.
  BCCtttttCCB
  BtCCCCCCCbB
  BtbtbbbbBBB
  BtbtbBbbBBB
  BtbbbBbbBBB
  tbBbbBBbBBB
  BB.BBB.BB.B
`);

export const LANTERN_POST = grid(`
  .BB......
  BtbBBBBB.
  BtbttttbB
  BtbBBBkB.
  BtbB..k..
  BtbB.kkk.
  BtbBkKKKk
  BtbBk***k
  BtbBk***k
  BtbBk***k
  BtbB.kkk.
  BtbB.....
  BtbB.....
  BbbB.....
  BtbB.....
  BtbB.....
  BtbB.....
  BtBB.....
  BtbB.....
  BtbB.....
  BtbB.....
  gbBg.....
`);

export const CANOE = grid(`
  BB......................BB
  BRBBBBBBBBBBBBBBBBBBBBBBRB
  BRcbbbbCbbbbbbbbbbCbbbbcRB
  .BRccccccccccccccccccccRB.
  .BrRRRRRRRRRRRRRRRRRRRrrB.
  ..BBrrrrrrrrrrrrrrrrrrBB..
  .AA.dddddddddddddddddd.AA.
`);

export const REEDS = grid(`
  ...b.....
  ...B...b.
  b..B...B.
  B..g...B.
  B..g.h.g.
  g..g.G.g.
  .g.gG.g..
  .gGgG.g.h
  ..gNgg.G.
  ..NNgNg..
`);

export const MUSHROOMS = grid(`
  ..rrr.....
  .RwRRr....
  RRRRwrr...
  rwRRrrr.R.
  ..cC...RwR
  ..cC....c.
  .gcCg..gcg
`);

export const LILY_PAD = grid(`
  ..pwp..
  .hPpPG.
  hhGGGGg
  .Gg.gg.
`);

export const FERN = grid(`
  .......G.......
  ..G....Gg...g..
  ..gG..gG...g3..
  ...gG..Gg.g3...
  Gg..gG.g.g3..g3
  .gGg.gGg33.g33.
  ...gg3g3N333...
  .....3NNN3.....
`);

export const TUFTS = [
  grid(`x...x .x.x. .x.x.`),
  grid(`..x.. x.x.x .xxx.`),
  grid(`x... .x.x .x.x`),
  grid(`x.x x.x`),
];

const DAISY = grid(`.x. xyx .x. .g.`);
const BUD = grid(`xx. xx. .g. .gg`);
const LUPIN = grid(`.w. .x. xwx .x. xxx .g. gg. .gg`);

const TULIP = grid(`x.x xwx xxx .g. gg. .g.`);
const DAFFODIL = grid(`.y. yOo .y. .g. .gg`);

export const FLOWERS = {
  tulips: [
    recolored(TULIP, "xw", "Rp"),
    recolored(TULIP, "xw", "pw"),
    recolored(BUD, "x", "R"),
  ],
  daffodils: [
    DAFFODIL,
    recolored(DAFFODIL, "yOo", "wyO"),
    recolored(BUD, "x", "y"),
  ],
  bluebells: [
    recolored(LUPIN, "xw", "DA"),
    recolored(BUD, "x", "a"),
    recolored(DAISY, "xy", "aY"),
  ],
  toadstools: [grid(`.RR. RwRr .c.. .C..`), grid(`tb c.`), grid(`.t. tbb .c.`)],
  seedheads: [grid(`c.. C.c t.C .tt`), grid(`c t t`), recolored(BUD, "x", "v")],
  white: [recolored(DAISY, "x", "w"), grid(`w g`), grid(`ww ww g.`)],
  yellow: [recolored(DAISY, "xy", "yo"), recolored(BUD, "x", "y"), grid(`y g`)],
  pink: [recolored(DAISY, "xy", "pY"), recolored(BUD, "x", "p"), grid(`p g`)],
  violet: [
    recolored(LUPIN, "xw", "vl"),
    recolored(LUPIN, "xw", "Pp"),
    recolored(BUD, "x", "v"),
  ],
};

export const LEAVES = grid(`2g.g2 .g3g.`);

export const STEPPING_STONE = grid(`
  ..SSSSS..
  .SllllSS.
  SSlSSSSSs
  .sssssss.
  ..NNNNN..
`);

export const WET_ROCK = grid(`
  ..sSSs..
  .sllSSs.
  wsSSsssA
  AwddddA.
`);
