// SQLite leaves a deleted row readable in two places: the file's free space, and
// the earlier pages in its write-ahead log.
import { setTimeout as sleep } from "node:timers/promises";

import { sql } from "kysely";

import { SECOND } from "../../rules/time/units.js";

const EMPTY_LOG = "pragma wal_checkpoint(truncate)";
/** The `user_version` of a file whose free space holds nothing. */
const ERASED = 1;

/** Has a connection overwrite what it deletes, and once rewrites a file that was kept without that. */
export function startErasing(database) {
  database.pragma("secure_delete = ON");
  try {
    if (database.pragma("user_version", { simple: true }) < ERASED) {
      database.exec("vacuum");
      database.pragma(`user_version = ${ERASED}`);
    }
    database.exec(EMPTY_LOG);
  } catch (error) {
    // A full disk or a lock mustn't keep the server down.
    console.error(
      `Deleted data stays in the database file until the next start: ${error.message}`,
    );
  }
}

async function tryEmptyingLog(db) {
  try {
    const { rows } = await sql.raw(EMPTY_LOG).execute(db);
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
