import { extendRight } from "../../rules/account/ownerRight.js";
import { toIsoTime } from "../../rules/time/units.js";
import { compileOnce } from "../database/compileOnce.js";
import { upsert } from "../database/queries.js";

const readRight = compileOnce((db, userId) =>
  db.selectFrom("ownerRights").selectAll().where("userId", "=", userId),
);

/** The account's owner right, or null. */
export async function findRight(db, userId) {
  const [row] = await readRight(db, userId);
  // A moderator types the date by hand, and one that can't be read has passed.
  return row ? { ...row, expiresAt: Date.parse(row.expiresAt) || 0 } : null;
}

/** Adds a product's term to the right of an account, which the caller has locked. */
export async function grantRight(trx, { userId, productId, now }) {
  const right = extendRight(await findRight(trx, userId), {
    userId,
    productId,
    now,
  });
  await upsert(trx, "ownerRights", ["userId"], {
    ...right,
    expiresAt: toIsoTime(right.expiresAt),
    isRefunded: 0,
  });
  return right;
}
