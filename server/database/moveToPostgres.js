import { sql } from "kysely";

import { entriesOf } from "../camps/searchIndex.js";
import { OperatorError } from "../OperatorError.js";
import { openDatabase } from "./openDatabase.js";
import { countRows } from "./queries.js";
import { requireSqliteFile } from "./sqlite.js";

// Each table comes after those that it refers to.
export const MOVED_TABLES = [
  "users",
  "tokens",
  "ownerRights",
  "receipts",
  "sessions",
  "sessionGaps",
  "heldCheckIns",
  "camps",
  "memberships",
  "firewood",
  "sparks",
  "fires",
  "blocks",
  "reports",
];
const ROWS_AT_ONCE = 500;

async function* pagesOf(source, table) {
  let after = 0;
  for (;;) {
    const page = await source
      .selectFrom(table)
      .selectAll()
      .select("rowid as position")
      .where("rowid", ">", after)
      .orderBy("rowid")
      .limit(ROWS_AT_ONCE)
      .execute();
    if (page.length === 0) return;
    after = page.at(-1).position;
    yield page.map(({ position, ...row }) => row);
  }
}

async function copyAll(source, target) {
  if ((await countRows(target.selectFrom("users"))) > 0) {
    throw new OperatorError(
      "The database at DATABASE_URL already has accounts. Use an empty one",
    );
  }
  let rowCount = 0;
  for (const table of MOVED_TABLES) {
    for await (const rows of pagesOf(source, table)) {
      await target.insertInto(table).values(rows).execute();
      const entries = table === "camps" ? rows.flatMap(entriesOf) : [];
      if (entries.length)
        await target.insertInto("campSearch").values(entries).execute();
      rowCount += rows.length;
    }
  }
  await sql`select setval('camps_serial_seq', max(serial)) from camps`.execute(
    target,
  );
  await sql`analyze`.execute(target);
  return rowCount;
}

/** Copies a SQLite installation into an empty PostgreSQL database, all or nothing. Gives the rows copied. */
export async function moveToPostgres({ dataDir, databaseUrl }) {
  if (!databaseUrl)
    throw new OperatorError(
      "Set DATABASE_URL to the PostgreSQL database to move to",
    );
  requireSqliteFile(dataDir);
  const source = await openDatabase({ dataDir });
  let target;
  try {
    target = await openDatabase({ databaseUrl });
    return await source.db
      .transaction()
      .execute((snapshot) => target.write((trx) => copyAll(snapshot, trx)));
  } finally {
    await source.db.destroy();
    await target?.db.destroy();
  }
}
