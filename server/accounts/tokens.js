import { createHash, randomBytes } from "node:crypto";

import { MOST_TOKENS_PER_ACCOUNT } from "../../rules/api/limits.js";
import { toIsoTime } from "../../rules/time/units.js";
import { compileOnce } from "../database/compileOnce.js";

export function digest(secret) {
  return createHash("sha256").update(secret).digest("base64url");
}

/** A new token. Only its digest is stored. */
export async function issueToken(trx, userId, now) {
  const newest = trx
    .selectFrom("tokens")
    .select("hash")
    .where("userId", "=", userId)
    .orderBy("createdAt", "desc")
    .limit(MOST_TOKENS_PER_ACCOUNT - 1);
  await trx
    .deleteFrom("tokens")
    .where("userId", "=", userId)
    .where("hash", "not in", newest)
    .execute();
  const token = randomBytes(32).toString("base64url");
  await trx
    .insertInto("tokens")
    .values({ hash: digest(token), userId, createdAt: toIsoTime(now) })
    .execute();
  return token;
}

const readUserByHash = compileOnce((db, hash) =>
  db
    .selectFrom("tokens")
    .innerJoin("users", "users.id", "tokens.userId")
    .selectAll("users")
    .select("hash as tokenHash")
    .where("hash", "=", hash),
);

/** The account that a token signs in, with the token's `tokenHash`. */
export async function findUserByToken(db, token) {
  const [user] = await readUserByHash(db, digest(token));
  return user;
}

export function revokeToken(trx, tokenHash) {
  return trx.deleteFrom("tokens").where("hash", "=", tokenHash).execute();
}

/** Stores a new password, and signs out every device but the one with `keptTokenHash`. */
export async function replacePassword(
  trx,
  { userId, passwordHash, keptTokenHash = "" },
) {
  await trx
    .updateTable("users")
    .set({ passwordHash })
    .where("id", "=", userId)
    .execute();
  await trx
    .deleteFrom("tokens")
    .where("userId", "=", userId)
    .where("hash", "!=", keptTokenHash)
    .execute();
}
