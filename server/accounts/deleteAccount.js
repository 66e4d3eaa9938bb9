import { lockCamps } from "../camps/camps.js";
import { recountCamp } from "../camps/recount.js";
import { eraseDeleted } from "../database/erasing.js";
import { lockUser } from "./users.js";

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

/** Removes an account. The database's foreign keys remove all that was its own, and unsign its reports. */
export async function deleteAccount(call, userId) {
  const { write, live, now } = call;
  const campIds = await write(async (trx) => {
    await lockUser(trx, userId);
    const touchedIds = await findTouchedCampIds(trx, userId);
    const camps = await lockCamps(trx, touchedIds);
    await trx.deleteFrom("users").where("id", "=", userId).execute();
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
