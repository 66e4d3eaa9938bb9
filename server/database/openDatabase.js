import { CamelCasePlugin, Kysely, Migrator } from "kysely";

import { OperatorError } from "../OperatorError.js";
import { faultOf } from "./faults.js";
import { addCampGrowth } from "./migrations/campGrowth.js";
import { addCampRequests } from "./migrations/campRequests.js";
import { renameCheckIns } from "./migrations/checkIns.js";
import { addDayEnd } from "./migrations/dayEnd.js";
import { addDeletionMarks } from "./migrations/deletionMarks.js";
import { addFireEndsToSearch } from "./migrations/fireEndsInSearch.js";
import { keepReportsOfDeletedAccounts } from "./migrations/lastingReports.js";
import { createModerationAids } from "./migrations/moderationAids.js";
import { addPastGoals } from "./migrations/pastGoals.js";
import { addProfileEditTimes } from "./migrations/profileEditTimes.js";
import { addScarves } from "./migrations/scarves.js";
import { addSessionLedger } from "./migrations/sessionLedger.js";
import { addSparks } from "./migrations/sparks.js";
import { indexSparksByTime } from "./migrations/sparksByTime.js";
import { addSubjectList } from "./migrations/subjectList.js";
import { createTables } from "./migrations/tables.js";
import { addTraces } from "./migrations/traces.js";
import { connectPostgres } from "./postgres.js";
import { connectSqlite } from "./sqlite.js";
import { createWrites } from "./writes.js";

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
  "015-deletion-marks": addDeletionMarks,
  "016-fire-ends-in-search": addFireEndsToSearch,
  "017-sparks-by-time": indexSparksByTime,
};

/** Whether an error means that the database is locked, full or away, and may be back soon. */
export function isUnavailable(error) {
  return Boolean(faultOf(error));
}

async function migrate(db, isPostgres) {
  const migrations = Object.entries(MIGRATIONS).map(([name, create]) => [
    name,
    { up: (trx) => create(trx, { isPostgres }) },
  ]);
  const provider = { getMigrations: () => Object.fromEntries(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new Error("it was made by a newer version of Focus Camp");
  }
  if (error) throw error;
}

// Another server may be migrating, and this one waits for as long as that takes.
async function migratePostgres(databaseUrl) {
  const { dialect } = connectPostgres(databaseUrl, { isForMigration: true });
  const db = new Kysely({ dialect });
  await migrate(db, true).finally(() => db.destroy());
}

/**
 * Opens and migrates the database. Read through `db`. Change through
 * `write(async (trx) => …)`, a transaction that may run more than once and that
 * locks an account's row before any camp's. `pool` is there on PostgreSQL only,
 * and `wal` on SQLite only.
 */
export async function openDatabase(
  { dataDir, databaseUrl },
  { patience } = {},
) {
  let db;
  try {
    const { dialect, pool, wal } = databaseUrl
      ? connectPostgres(databaseUrl, { patience })
      : connectSqlite(dataDir);
    db = new Kysely({ dialect, plugins: [new CamelCasePlugin()] });
    if (pool) await migratePostgres(databaseUrl);
    else await migrate(db.withoutPlugins(), false);
    return {
      db,
      pool,
      wal,
      ...createWrites(db, { isPostgres: Boolean(pool), wal }),
    };
  } catch (error) {
    await db?.destroy();
    const place = databaseUrl ? "at DATABASE_URL" : `in ${dataDir}`;
    throw new OperatorError(
      `Can't open the database ${place}: ${error.message || error.code}`,
    );
  }
}
