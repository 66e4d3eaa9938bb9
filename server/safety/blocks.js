import { publicName } from "../accounts/users.js";
import { compileOnce } from "../database/compileOnce.js";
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

const readBlocked = compileOnce((db, userId) =>
  selectBlocks(db, userId)
    .innerJoin("users", "users.id", "blockedId")
    .selectAll("blocks")
    .select([
      "users.id as userId",
      "displayName",
      "animal",
      "scarf",
      "isNameHidden",
    ])
    .orderBy("blocks.createdAt", "desc"),
);

/** Those whom a member has blocked, newest first. */
export async function listBlocked(db, userId) {
  const rows = await readBlocked(db, userId);
  return rows.map((row) => ({ ...row, displayName: publicName(row) }));
}
