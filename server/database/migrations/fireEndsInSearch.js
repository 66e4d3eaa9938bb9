import { CamelCasePlugin } from "kysely";

import { indexCamp } from "../../camps/searchIndex.js";

/** Writes the search entries of lit camps again, now with the end of their fires. */
export async function addFireEndsToSearch(plainDb) {
  const db = plainDb.withPlugin(new CamelCasePlugin());
  const lit = await db
    .selectFrom("camps")
    .selectAll()
    .where("fireEndsAt", ">", 0)
    .execute();
  for (const camp of lit) await indexCamp(db, camp, { ...camp, fireEndsAt: 0 });
}
