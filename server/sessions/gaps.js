// Stores the gaps of rules/sessions/versionGaps.js.
import { MOST_GAPS } from "../../rules/sessions/versionGaps.js";

function selectOwn(db, userId) {
  return db.selectFrom("sessionGaps").where("userId", "=", userId);
}

/** The account's first gap to end after a version. */
export function findNextGap(db, userId, version) {
  return selectOwn(db, userId)
    .select("afterVersion")
    .where("beforeVersion", ">", version)
    .orderBy("beforeVersion")
    .limit(1)
    .executeTakeFirst();
}

/** Adds a gap to a locked account's, as `withGap` does. */
export async function storeGap(trx, userId, gap) {
  // An upload's later slices follow straight on from its first.
  if (gap.beforeVersion === gap.afterVersion + 1) return;
  await trx
    .insertInto("sessionGaps")
    .values({ userId, ...gap })
    .execute();
  const [oldest, excess] = await selectOwn(trx, userId)
    .select("beforeVersion")
    .orderBy("beforeVersion", "desc")
    .limit(2)
    .offset(MOST_GAPS - 1)
    .execute();
  if (!excess) return;
  await trx
    .deleteFrom("sessionGaps")
    .where("userId", "=", userId)
    .where("beforeVersion", "<", oldest.beforeVersion)
    .execute();
  await trx
    .updateTable("sessionGaps")
    .set({ afterVersion: 0 })
    .where("userId", "=", userId)
    .where("beforeVersion", "=", oldest.beforeVersion)
    .execute();
}
