// A locked phone can't check in again after a restart, so held check-ins, and only
// those, are written to the database, a moment later and together.
import { isHeld } from "../../rules/presence/presence.js";
import { chunksOf } from "../database/chunks.js";

/** The stored check-ins, as [userId, checkIn] pairs. */
export async function loadHeldCheckIns(db) {
  const rows = await db.selectFrom("heldCheckIns").selectAll().execute();
  return rows.map(({ userId, content }) => [userId, JSON.parse(content)]);
}

/** Empties the Set `changedIds` into the database. */
export async function saveHeldCheckIns({ write, people }, changedIds) {
  for (const ids of chunksOf([...changedIds])) {
    ids.forEach((id) => changedIds.delete(id));
    const rows = ids
      .map((userId) => ({ userId, checkIn: people.byId.get(userId)?.checkIn }))
      .filter(({ checkIn }) => checkIn && isHeld(checkIn))
      .map(({ userId, checkIn }) => ({
        userId,
        content: JSON.stringify(checkIn),
      }));
    try {
      await write(async (trx) => {
        await trx
          .deleteFrom("heldCheckIns")
          .where("userId", "in", ids)
          .execute();
        if (rows.length === 0) return;
        await trx
          .insertInto("heldCheckIns")
          .values(rows)
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      });
    } catch (error) {
      ids.forEach((id) => changedIds.add(id));
      throw error;
    }
  }
}
