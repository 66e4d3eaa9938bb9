// A closed camp's footprints stay in their authors' diaries, with their sparks. So its
// row stays too, marked as deleted, with its name and bans, until the last of them goes.

/** Deletes those of these camps that are closed, and in nobody's diary. */
export async function forgetClosedCamps(trx, ids) {
  // Locked, so that of two accounts that go at once, the later sees the other gone.
  const closed = await trx
    .selectFrom("camps")
    .select("id")
    .where("id", "in", ids)
    .where("isDeleted", "=", 1)
    .orderBy("serial")
    .forNoKeyUpdate()
    .execute();
  for (const { id } of closed) {
    const footprints = trx
      .selectFrom("firewood")
      .select("id")
      .where("campId", "=", id);
    await trx
      .deleteFrom("camps")
      .where("id", "=", id)
      .where(({ not, exists }) => not(exists(footprints)))
      .execute();
  }
}
