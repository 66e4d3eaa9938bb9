// A locked phone can't report again after a restart, so held reports, and only
// those, are written to the database, a moment later and together.
import { isHeld } from "../../rules/presence.js";
import { chunksOf } from "../database/chunks.js";

/** The stored reports, as [userId, report] pairs. */
export async function loadHeldReports(db) {
  const rows = await db.selectFrom("heldReports").selectAll().execute();
  return rows.map(({ userId, content }) => [userId, JSON.parse(content)]);
}

/** Empties the Set `changedIds` into the database. */
export async function saveHeldReports({ write, people }, changedIds) {
  for (const ids of chunksOf([...changedIds])) {
    ids.forEach((id) => changedIds.delete(id));
    const rows = ids
      .map((userId) => ({ userId, report: people.byId.get(userId)?.report }))
      .filter(({ report }) => report && isHeld(report))
      .map(({ userId, report }) => ({
        userId,
        content: JSON.stringify(report),
      }));
    try {
      await write(async (trx) => {
        await trx
          .deleteFrom("heldReports")
          .where("userId", "in", ids)
          .execute();
        if (rows.length === 0) return;
        await trx
          .insertInto("heldReports")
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
