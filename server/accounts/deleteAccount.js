import { lockCamps } from "../camps/camps.js";
import { recountCamp } from "../camps/recount.js";
import { eraseDeleted } from "../database/erasing.js";
import { removeSome } from "../database/leftovers.js";
import { lockUser, updateUser } from "./users.js";

// Through these, others could still come upon the account.
const TIES = {
  tokens: "userId",
  memberships: "userId",
  blocks: "blockedId",
  reports: "targetUserId",
};
const SIGNATURES = { camps: "ownerId", reports: "reporterId" };

async function findTouchedCampIds(trx, userId) {
  const rows = await trx
    .selectFrom("memberships")
    .select("campId")
    .where("userId", "=", userId)
    .union(
      trx.selectFrom("firewood").select("campId").where("userId", "=", userId),
    )
    .union(
      trx
        .selectFrom("camps")
        .select("id as campId")
        .where("ownerId", "=", userId),
    )
    .execute();
  return rows.map(({ campId }) => campId);
}

async function markDeleted(trx, userId) {
  // Being suspended hides its footprints and sparks. Its address is free again at once.
  await updateUser(trx, userId, {
    isDeleted: 1,
    isSuspended: 1,
    email: userId,
    passwordHash: "",
    displayName: "",
    bio: "",
  });
  for (const [table, column] of Object.entries(TIES))
    await trx.deleteFrom(table).where(column, "=", userId).execute();
  for (const [table, column] of Object.entries(SIGNATURES))
    await trx
      .updateTable(table)
      .set(column, null)
      .where(column, "=", userId)
      .execute();
}

/** Removes an account for everyone at once, and unsigns its reports. A long history follows in steps. */
export async function deleteAccount(call, userId) {
  const { write, live, now } = call;
  const campIds = await write(async (trx) => {
    await lockUser(trx, userId);
    const touchedIds = await findTouchedCampIds(trx, userId);
    const camps = await lockCamps(trx, touchedIds);
    await markDeleted(trx, userId);
    await removeSome(trx, userId);
    for (const camp of camps) {
      const ownerId = camp.ownerId === userId ? null : camp.ownerId;
      await recountCamp(trx, { ...camp, ownerId }, now(), {
        isListStale: true,
      });
    }
    return touchedIds;
  });
  await live.announce({ kind: "membership", userId, campIds });
  await eraseDeleted(call);
}
