import { countRows } from "../database/queries.js";

export function selectBlocks(db, blockerId) {
  return db.selectFrom("blocks").where("blockerId", "=", blockerId);
}

export async function isBlocking(db, blockerId, blockedId) {
  return (
    (await countRows(
      selectBlocks(db, blockerId).where("blockedId", "=", blockedId),
    )) > 0
  );
}
