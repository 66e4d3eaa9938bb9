import { PostgresDialect } from "kysely";
import pg from "pg";

// Counts and instants fit a number, and SQLite gives them as numbers too.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function connectPostgres(connectionString) {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 5000,
    lock_timeout: 2000,
    // Frees the locks of a server that vanished in the middle of a transaction.
    idle_in_transaction_session_timeout: 30000,
    keepAlive: true,
  });
  // A lost connection fails its query, and is replaced. Unheard, it would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  return { dialect: new PostgresDialect({ pool }), pool };
}
