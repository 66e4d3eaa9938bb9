import { grid } from "../canvas.js";

export const SNOWMAN = grid(`
  .....kkkk.....
  .....kKKk.....
  .....kRRk.....
  ...kkkkkkkk...
  ....JWWWIJ....
  ...JWkWWkIJ...
  ...JWWWooOOo..
  B..JIWWWIiJ..B
  .B..rRRRRr..BB
  BBBJRRrrRRJBB.
  ..JWWWWIRrJ...
  ..JWWWkIRriJ..
  .JWWWWWWIIiJ..
  .JWWWWkWIiijJ.
  .JIWWWWIIiijJ.
  ..JIIIIiiijJ..
  ...jjjjjjjj...
`);

export const SLED = grid(`
  .BB.................
  B..BBBBBBBBBBBBBBBB.
  B.BRRpRRRRpRRRRpRRRB
  B.BrrrrrrrrrrrrrrrrB
  .B.BBtBBBBBBBBBtBBB.
  ..BBBbBBBBBBBBBbBBBB
  ...jjjjjjjjjjjjjjjj.
`);

export const PUMPKINS = grid(`
  .....gN.........
  ..BBBgBBB.......
  .BOyOoOOoB...g..
  BOyoOOoOorB.BgB.
  BOOoOOoOorBByyOB
  BoOooOororBByOoB
  .BrorrorrB.BOooB
  ..BBBBBBB...BBB.
`);

export const LEAF_PILE = grid(`
  .......yO.........
  .....OyyOoR..o....
  ...yOOoRyOOoRr....
  ..ORyOOooRoyorro..
  .oOOoRroOorRorrBr.
  RorrorBrrorrBrBBro
`);

export const FALLEN_LEAVES = [
  grid(`xx. .xx`),
  grid(`.x xx`),
  grid(`xx`),
  grid(`.x. xxx ..b`),
];
