import { Refusal } from "../api/refusals.js";

const MOST_BLOCKS = 1000;

/** Refuses once the blocked list is full. */
export function requireMayBlock(blockCount) {
  if (blockCount >= MOST_BLOCKS) throw new Refusal("too_many_blocks");
}
