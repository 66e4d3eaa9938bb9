import { sql } from "kysely";

import { PROFILE_FIELD_NAMES } from "../../rules/account/profile.js";

const ACCOUNT_COLUMNS = [
  "users.id",
  ...PROFILE_FIELD_NAMES,
  "timeZone",
  "isSuspended",
  "isNameHidden",
  "isBioHidden",
  "campId",
  "seenDate",
  "expiresAt",
  "isRefunded",
];

/** What the live side needs of some accounts, with their `blockedIds`, as a Map by id. */
export async function loadAccounts(db, ids) {
  const rows = await db
    .selectFrom("users")
    .leftJoin("memberships", (join) =>
      join
        .onRef("memberships.userId", "=", "users.id")
        .on("status", "=", sql.lit("active")),
    )
    .leftJoin("ownerRights", "ownerRights.userId", "users.id")
    .select(ACCOUNT_COLUMNS)
    .where("users.id", "in", ids)
    .execute();
  const blocks = await db
    .selectFrom("blocks")
    .select(["blockerId", "blockedId"])
    .where("blockerId", "in", ids)
    .orderBy("blockedId")
    .execute();
  const accounts = new Map(
    rows.map((row) => [row.id, Object.assign(row, { blockedIds: [] })]),
  );
  for (const { blockerId, blockedId } of blocks)
    accounts.get(blockerId)?.blockedIds.push(blockedId);
  return accounts;
}

/** The Set of these token hashes that still sign someone in. */
export async function findValidTokens(db, hashes) {
  if (hashes.length === 0) return new Set();
  const rows = await db
    .selectFrom("tokens")
    .select("hash")
    .where("hash", "in", hashes)
    .execute();
  return new Set(rows.map(({ hash }) => hash));
}
