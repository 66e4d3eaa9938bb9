import { existsSync, mkdirSync, statSync } from "node:fs";
import { join } from "node:path";

import Sqlite from "better-sqlite3";
import {
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  SqliteQueryCompiler,
} from "kysely";
import { LRUCache } from "lru-cache";

import { OperatorError } from "../OperatorError.js";
import { vacuumAfterDeletions } from "./vacuum.js";
import { keepWriteAheadLog } from "./writeAheadLog.js";

const MOST_CACHED_SQL = 200000;

// SQLite has one writer at a time, so the row locks that PostgreSQL needs are left out.
class LocklessCompiler extends SqliteQueryCompiler {
  visitSelectModifier(node) {
    if (node.modifier !== "ForNoKeyUpdate") super.visitSelectModifier(node);
  }
}

// Makes Kysely run a migration in a transaction, so a kill can't leave half of one.
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

class Dialect extends SqliteDialect {
  #database;

  constructor({ database }) {
    super({ database });
    this.#database = database;
  }

  // Kysely's own driver doesn't wait for the database to close.
  createDriver() {
    const database = this.#database;
    return Object.assign(new SqliteDriver({ database }), {
      destroy: database.close,
    });
  }

  createQueryCompiler() {
    return new LocklessCompiler();
  }

  createAdapter() {
    return new TransactionalAdapter();
  }
}

export function sqliteFile(dataDir) {
  return join(dataDir, "focus-camp.sqlite");
}

// SQLite would take it for a new database, on which every phone signs itself out.
function refuseEmptyFile(file) {
  if (statSync(file, { throwIfNoEntry: false })?.size !== 0) return;
  throw new OperatorError(
    `${file} is empty. Restore a backup, or delete it to start with no accounts`,
  );
}

/** Stops a command that would otherwise make, and work on, an empty database. */
export function requireSqliteFile(dataDir) {
  const file = sqliteFile(dataDir);
  if (existsSync(file)) return refuseEmptyFile(file);
  throw new OperatorError(`There is no database in ${dataDir}. Check DATA_DIR`);
}

export function connectSqlite(dataDir) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  refuseEmptyFile(sqliteFile(dataDir));
  vacuumAfterDeletions(sqliteFile(dataDir));
  const database = new Sqlite(sqliteFile(dataDir));
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  // SQLite would wait for a lock by stalling the whole process. `write` waits instead.
  database.pragma("busy_timeout = 0");
  database.pragma("secure_delete = ON");
  const wal = keepWriteAheadLog(database);
  // Kysely prepares each query anew, which costs more than running most of them.
  const statements = new LRUCache({
    maxSize: MOST_CACHED_SQL,
    sizeCalculation: (statement, text) => text.length,
    memoMethod: (text) => database.prepare(text),
  });
  const cached = {
    prepare: (text) => statements.memo(text),
    // A full disk ends a transaction by itself, and Kysely must not then roll it back.
    get inTransaction() {
      return database.inTransaction;
    },
    close: wal.close,
  };
  return { dialect: new Dialect({ database: cached }), wal };
}
