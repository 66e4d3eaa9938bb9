import { Socket } from "node:net";

import { PostgresDialect } from "kysely";
import pg from "pg";

import { SECOND } from "../../rules/time/units.js";

// Counts and instants fit a number, and SQLite gives them as numbers too.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const PATIENCE = 4 * SECOND;
const PINGS_PER_PATIENCE = 4;
const LONGEST_QUERY = 30 * SECOND;
const TIMED_OUT = /Query read timeout|connection timeout/;

class Client extends pg.Client {
  constructor(options) {
    super(options);
    // A lost connection fails its query, and is replaced. Unheard, it would end the process.
    this.on("error", () => {});
  }

  // pg keeps a connection whose query has timed out, and the next query would wait behind it.
  query(...parts) {
    const result = super.query(...parts);
    result?.catch(({ message }) => TIMED_OUT.test(message) && this.end());
    return result;
  }
}

/**
 * A pool that can tell a silent database from a slow query, once it is told to `watch`.
 * In a failover, open connections neither answer nor close.
 */
class WatchedPool extends pg.Pool {
  #sockets = new Set();
  #patience;
  #silence = null;
  #pingTimer;

  constructor(options, patience) {
    super({ ...options, Client, stream: () => this.#openSocket() });
    this.#patience = patience;
    this.on("error", () => {});
  }

  #openSocket() {
    const socket = new Socket();
    this.#sockets.add(socket);
    return socket.on("close", () => this.#sockets.delete(socket));
  }

  #dropSockets(error) {
    for (const socket of this.#sockets) socket.destroy(error);
  }

  #ping(client) {
    return client.query({ text: "select 1", query_timeout: this.#patience });
  }

  /** While a ping goes unanswered, every connection is dropped and new ones fail at once. */
  watch() {
    const pinger = new pg.Pool({ ...this.options, max: 1 });
    pinger.on("error", () => {});
    const check = async () => {
      const { message } = await this.#ping(pinger).catch((error) => error);
      if (this.ending) return;
      this.#silence = TIMED_OUT.test(message)
        ? Object.assign(new Error("it doesn't answer"), { code: "ETIMEDOUT" })
        : null;
      if (this.#silence) this.#dropSockets(this.#silence);
      this.#pingTimer = setTimeout(check, this.#patience / PINGS_PER_PATIENCE);
    };
    check();
  }

  connect(callback) {
    if (!this.#silence) return super.connect(callback);
    return callback ? callback(this.#silence) : Promise.reject(this.#silence);
  }

  /** A connection outside the pool, for LISTEN. It ends if it goes silent, and with the pool. */
  async connectListener() {
    if (this.#silence) throw this.#silence;
    const client = new Client(this.options);
    await client.connect();
    const pings = setInterval(
      () => this.#ping(client).catch(() => {}),
      this.#patience,
    );
    client.connection.once("end", () => clearInterval(pings));
    return client;
  }

  async end() {
    clearTimeout(this.#pingTimer);
    const ending = super.end();
    // A frozen database never answers a goodbye, which would keep the process alive.
    setTimeout(() => this.#dropSockets(), this.#patience).unref();
    await ending;
    this.#dropSockets();
  }
}

/** `patience` is how long a ping may take. A migration may wait and run for any time. */
export function connectPostgres(
  connectionString,
  { patience = PATIENCE, isForMigration = false } = {},
) {
  const pool = new WatchedPool(
    {
      connectionString,
      connectionTimeoutMillis: patience + SECOND,
      ...(!isForMigration && {
        lock_timeout: 2 * SECOND,
        query_timeout: LONGEST_QUERY,
      }),
      // Frees the locks of a server that vanished in the middle of a transaction.
      idle_in_transaction_session_timeout: 30 * SECOND,
      // After a failover, the old address may still answer, but read-only.
      maxLifetimeSeconds: 60,
      keepAlive: true,
    },
    patience,
  );
  return { dialect: new PostgresDialect({ pool }), pool };
}
