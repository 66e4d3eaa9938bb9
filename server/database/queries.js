/** How many rows a select query matches. */
export async function countRows(query) {
  const { count } = await query
    .select((eb) => eb.fn.countAll().as("count"))
    .executeTakeFirst();
  return count;
}

/** Inserts a row, or replaces the one that has the same `keys`. */
export function upsert(db, table, keys, row) {
  return db
    .insertInto(table)
    .values(row)
    .onConflict((conflict) => conflict.columns(keys).doUpdateSet(row))
    .execute();
}
