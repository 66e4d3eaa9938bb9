// SQLite leaves a deleted row readable in three places. `secure_delete` overwrites
// the row itself, and a checkpoint empties the write-ahead log. About one row in a
// hundred also left a copy behind when its page was split. Only rewriting the whole
// file removes those, which stops every writer, so it waits for the next start.
import { setTimeout as sleep } from "node:timers/promises";

import Sqlite from "better-sqlite3";
import { sql } from "kysely";

import { SECOND } from "../../rules/time/units.js";

// Whether the file may hold such copies, kept as its `user_version`.
const [HAS_COPIES, IS_CLEAN] = [0, 1];

/** Rewrites a file from which something was deleted, unless anyone else has it open. */
export function vacuumAfterDeletions(file) {
  const database = new Sqlite(file, { timeout: 0 });
  try {
    database.pragma("locking_mode = EXCLUSIVE");
    if (database.pragma("user_version", { simple: true }) === IS_CLEAN) return;
    database.exec("vacuum");
    database.pragma(`user_version = ${IS_CLEAN}`);
  } catch (error) {
    // Only a file that can't be opened at all keeps the server down, and opening it says why.
    if (/^SQLITE_(FULL|IOERR)/.test(error.code))
      console.error(
        `No room to rewrite ${file} without its deleted data: ${error.message}`,
      );
  } finally {
    database.close();
  }
}

async function tryEmptyingLog(db) {
  try {
    await sql`pragma user_version = ${sql.lit(HAS_COPIES)}`.execute(db);
    const { rows } = await sql`pragma wal_checkpoint(truncate)`.execute(db);
    return !rows[0].busy;
  } catch (error) {
    // Closing the database empties its log too.
    return /destroyed/.test(error.message);
  }
}

async function keepEmptyingLog(db) {
  do await sleep(SECOND, null, { ref: false });
  while (!(await tryEmptyingLog(db)));
}

/** Follows a deletion. While a reader such as a backup holds the log, it keeps trying, and nobody waits. */
export async function eraseDeleted({ db, pool }) {
  if (!pool && !(await tryEmptyingLog(db))) keepEmptyingLog(db);
}
