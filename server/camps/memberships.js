import { NEVER_SEEN } from "../../rules/presence/traces.js";
import { toIsoTime } from "../../rules/time/units.js";
import { compileOnce } from "../database/compileOnce.js";
import { upsert } from "../database/queries.js";

export function selectMemberships(db, campId, status) {
  return db
    .selectFrom("memberships")
    .where("memberships.campId", "=", campId)
    .where("status", "=", status);
}

const readStatus = compileOnce((db, campId, userId) =>
  db
    .selectFrom("memberships")
    .select("status")
    .where("campId", "=", campId)
    .where("userId", "=", userId),
);

/** A member's standing in a camp: "active", "banned" or undefined. */
export async function findStatus(db, campId, userId) {
  const [row] = await readStatus(db, campId, userId);
  return row?.status;
}

export function setStatus(trx, { campId, userId, status, now }) {
  const membership = {
    campId,
    userId,
    status,
    joinedAt: toIsoTime(now),
    seenDate: NEVER_SEEN,
  };
  return upsert(trx, "memberships", ["campId", "userId"], membership);
}

/** Forgets that a member's camp has seen them working. */
export function clearSeenDate(trx, userId) {
  return trx
    .updateTable("memberships")
    .set({ seenDate: NEVER_SEEN })
    .where("userId", "=", userId)
    .where("seenDate", "!=", NEVER_SEEN)
    .execute();
}

/** Ends a membership or a ban, and says whether there was one. */
export async function clearStatus(trx, { campId, userId, status }) {
  const { numDeletedRows } = await trx
    .deleteFrom("memberships")
    .where("campId", "=", campId)
    .where("userId", "=", userId)
    .where("status", "=", status)
    .executeTakeFirst();
  return numDeletedRows > 0;
}
