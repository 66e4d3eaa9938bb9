// Removing years of rows in one transaction would hold everyone else up. So an account
// is marked as deleted, which hides it and all that is its own, and is then removed in
// steps. The mark is the only record of the work, so any server can go on with it.
import { setTimeout as sleep } from "node:timers/promises";

import { sql } from "kysely";

import { forgetClosedCamps } from "../camps/closedCamps.js";
import { eraseDeleted } from "./erasing.js";

const ROWS_A_STEP = 100;

async function countDeleted(deletion) {
  return Number((await deletion.executeTakeFirst()).numDeletedRows);
}

// A part removes up to `most` of its owner's rows, and counts fewer only if none are left.
const rowsOf = (table, key, ownerColumn) => (trx, id, most) => {
  const some = trx
    .selectFrom(table)
    .select(key)
    .where(ownerColumn, "=", id)
    .limit(most);
  const row = sql`(${sql.join(key.map((column) => sql.ref(column)))})`;
  return countDeleted(trx.deleteFrom(table).where(row, "in", some));
};

// Their sparks go first, since each footprint would take up to a campful along.
async function removeFootprints(trx, id, most) {
  const rows = await trx
    .selectFrom("firewood")
    .select(["id", "campId"])
    .where("userId", "=", id)
    .limit(most)
    .execute();
  const ids = rows.map((row) => row.id);
  if (ids.length === 0) return 0;
  const some = trx
    .selectFrom("sparks")
    .select("id")
    .where("footprintId", "in", ids)
    .limit(most);
  const sparkCount = await countDeleted(
    trx.deleteFrom("sparks").where("id", "in", some),
  );
  if (sparkCount === most) return most;
  const bare = ids.slice(0, most - sparkCount);
  await trx.deleteFrom("firewood").where("id", "in", bare).execute();
  await forgetClosedCamps(trx, [...new Set(rows.map((row) => row.campId))]);
  return sparkCount + bare.length;
}

// What there can be much of. The foreign keys take the rest along with the last row.
const LARGE_PARTS = [
  removeFootprints,
  rowsOf("sparks", ["id"], "senderId"),
  rowsOf("sessions", ["userId", "version"], "userId"),
];

/** Takes a step in removing a deleted account, and says whether it is all gone. */
export async function removeSome(trx, id) {
  // Servers that remove the same row take turns.
  await trx
    .selectFrom("users")
    .select("id")
    .where("id", "=", id)
    .forNoKeyUpdate()
    .execute();
  let room = ROWS_A_STEP;
  for (const removePart of LARGE_PARTS) {
    room -= await removePart(trx, id, room);
    if (room === 0) return false;
  }
  await trx.deleteFrom("users").where("id", "=", id).execute();
  return true;
}

function findDeleted(db) {
  // A literal, so that the partial index applies.
  return db
    .selectFrom("users")
    .select("id")
    .where("isDeleted", "=", sql.lit(1))
    .execute();
}

// Resting as long as a step took lets a queue drain, however slow the disk is.
async function removeInSteps({ write }, id, signal) {
  while (!signal.aborted) {
    const startedAt = performance.now();
    if (await write((trx) => removeSome(trx, id))) return;
    await sleep(performance.now() - startedAt);
  }
}

/** Removes what is left of deleted accounts, until the signal aborts. */
export async function removeLeftovers(services, signal) {
  for (const { id } of await findDeleted(services.db)) {
    await removeInSteps(services, id, signal);
    await eraseDeleted(services);
  }
}
