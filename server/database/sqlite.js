import { existsSync, mkdirSync } from "node:fs";
import { join } from "node:path";

import Sqlite from "better-sqlite3";
import { SqliteAdapter, SqliteDialect, SqliteQueryCompiler } from "kysely";
import { LRUCache } from "lru-cache";

import { OperatorError } from "../OperatorError.js";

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
  createQueryCompiler() {
    return new LocklessCompiler();
  }

  createAdapter() {
    return new TransactionalAdapter();
  }
}

function sqliteFile(dataDir) {
  return join(dataDir, "focus-camp.sqlite");
}

/** Stops a command that would otherwise make, and work on, an empty database. */
export function requireSqliteFile(dataDir) {
  if (existsSync(sqliteFile(dataDir))) return;
  throw new OperatorError(`There is no database in ${dataDir}. Check DATA_DIR`);
}

export function connectSqlite(dataDir) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Sqlite(sqliteFile(dataDir));
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  // SQLite would wait for a lock by stalling the whole process. `write` waits instead.
  database.pragma("busy_timeout = 0");
  // Kysely prepares each query anew, which costs more than running most of them.
  const statements = new LRUCache({
    maxSize: MOST_CACHED_SQL,
    sizeCalculation: (statement, text) => text.length,
    memoMethod: (text) => database.prepare(text),
  });
  const cached = {
    prepare: (text) => statements.memo(text),
    close: () => database.close(),
  };
  return { dialect: new Dialect({ database: cached }) };
}
