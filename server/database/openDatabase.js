import { setTimeout as sleep } from "node:timers/promises";

import { CamelCasePlugin, Kysely, Migrator, sql } from "kysely";

import { OperatorError } from "../OperatorError.js";
import { addCampGrowth } from "./migrations/campGrowth.js";
import { addCampRequests } from "./migrations/campRequests.js";
import { renameCheckIns } from "./migrations/checkIns.js";
import { addDayEnd } from "./migrations/dayEnd.js";
import { keepReportsOfDeletedAccounts } from "./migrations/lastingReports.js";
import { createModerationAids } from "./migrations/moderationAids.js";
import { addPastGoals } from "./migrations/pastGoals.js";
import { addProfileEditTimes } from "./migrations/profileEditTimes.js";
import { addScarves } from "./migrations/scarves.js";
import { addSessionLedger } from "./migrations/sessionLedger.js";
import { addSparks } from "./migrations/sparks.js";
import { addSubjectList } from "./migrations/subjectList.js";
import { createTables } from "./migrations/tables.js";
import { addTraces } from "./migrations/traces.js";
import { connectPostgres } from "./postgres.js";
import { connectSqlite } from "./sqlite.js";

const MIGRATIONS = {
  "001-tables": createTables,
  "002-moderation-aids": createModerationAids,
  "003-past-goals": addPastGoals,
  "004-camp-requests": addCampRequests,
  "005-check-ins": renameCheckIns,
  "006-profile-edit-times": addProfileEditTimes,
  "007-lasting-reports": keepReportsOfDeletedAccounts,
  "008-day-end": addDayEnd,
  "009-subject-list": addSubjectList,
  "010-camp-growth": addCampGrowth,
  "011-traces": addTraces,
  "012-scarves": addScarves,
  "013-sparks": addSparks,
  "014-session-ledger": addSessionLedger,
};
const WRITE_PATIENCE = 2000;
const RETRY_PAUSE = 40;
// A lock, a deadlock, or a row that another transaction has just removed.
const WORTH_RETRYING = /^(SQLITE_BUSY.*|40P01|23503)$/;
const UNAVAILABLE_CODE =
  /^((08|53|57)...|55P03|E(CONN.*|PIPE|TIMEDOUT|.*UNREACH|NOTFOUND|AI_AGAIN))$/;
const UNAVAILABLE_MESSAGE =
  /Connection terminated|trying to connect|not queryable/;

/** Whether an error means that the database is locked or away, and may be back soon. */
export function isUnavailable({ code, message }) {
  return (
    WORTH_RETRYING.test(code) ||
    UNAVAILABLE_CODE.test(code) ||
    UNAVAILABLE_MESSAGE.test(message)
  );
}

async function migrate(db, isPostgres) {
  const migrations = Object.entries(MIGRATIONS).map(([name, create]) => [
    name,
    { up: (trx) => create(trx, { isPostgres }) },
  ]);
  const provider = { getMigrations: () => Object.fromEntries(migrations) };
  // Another server may be migrating, and this one waits for as long as that takes.
  if (isPostgres) await sql`set lock_timeout = 0`.execute(db);
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (isPostgres) await sql`reset lock_timeout`.execute(db);
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new Error("it was made by a newer version of Focus Camp");
  }
  if (error) throw error;
}

async function transact(db, work) {
  const giveUpAt = performance.now() + WRITE_PATIENCE;
  for (;;) {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if (!WORTH_RETRYING.test(error.code) || performance.now() > giveUpAt)
        throw error;
      await sleep(RETRY_PAUSE);
    }
  }
}

/**
 * Opens and migrates the database. Read through `db`. Change through
 * `write(async (trx) => …)`, a transaction that may run more than once and that
 * locks an account's row before any camp's. `pool` is there on PostgreSQL only.
 */
export async function openDatabase({ dataDir, databaseUrl }) {
  let db;
  try {
    const { dialect, pool } = databaseUrl
      ? connectPostgres(databaseUrl)
      : connectSqlite(dataDir);
    db = new Kysely({ dialect, plugins: [new CamelCasePlugin()] });
    await db
      .withoutPlugins()
      .connection()
      .execute((connection) => migrate(connection, Boolean(pool)));
    return { db, pool, write: (work) => transact(db, work) };
  } catch (error) {
    await db?.destroy();
    const place = databaseUrl ? "at DATABASE_URL" : `in ${dataDir}`;
    throw new OperatorError(
      `Can't open the database ${place}: ${error.message || error.code}`,
    );
  }
}
