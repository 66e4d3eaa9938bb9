import { MINUTE, SECOND } from "../rules/time/units.js";
import { createPasswords } from "./accounts/passwords.js";
import { keepRewriting } from "./database/erasing.js";
import { openDatabase } from "./database/openDatabase.js";
import { buildApp } from "./http/buildApp.js";
import { createRateLimits } from "./http/rateLimits.js";
import { startLive } from "./live/startLive.js";
import { OperatorError } from "./OperatorError.js";
import { createUploads } from "./sessions/uploads.js";

const LONGEST_DRAIN = 10 * SECOND;
// Room for every member to connect at once after a restart.
const BACKLOG = 4096;

function listenProblem({ code }, { host, port }) {
  if (code === "EADDRINUSE")
    return `Port ${port} is already in use. Set PORT to another`;
  return `Can't listen on ${host}:${port} (${code}). Check HOST and PORT`;
}

async function drain(app) {
  // A kept-alive connection falls idle once its reply is sent, and would linger.
  const sweeper = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(
    () => app.server.closeAllConnections(),
    LONGEST_DRAIN,
  );
  await app.close();
  clearInterval(sweeper);
  clearTimeout(deadline);
}

/**
 * Starts a server, and gives its `address`, its `db` and a `close` that drains it.
 * `reviewEvery` is how often it looks for changes made straight in the database,
 * `rewriteEvery` how often it tries to rid SQLite's file of deleted rows, and
 * `patience` how long PostgreSQL may be silent.
 */
export async function startServer(
  settings,
  {
    now = Date.now,
    reviewEvery = 20 * SECOND,
    rewriteEvery = 10 * MINUTE,
    passwordCost,
    patience,
  } = {},
) {
  const database = await openDatabase(settings, { patience });
  database.pool?.watch();
  const services = {
    ...database,
    settings,
    now,
    limits: createRateLimits(database.pool),
    passwords: createPasswords(passwordCost),
    uploads: createUploads(),
  };
  const live = await startLive(services, { reviewEvery });
  const app = await buildApp({ ...services, live });
  const dropSockets = live.attach(app.server);
  const stopping = new AbortController();
  if (database.wal) keepRewriting(services, rewriteEvery, stopping.signal);

  async function shutDown() {
    stopping.abort();
    dropSockets();
    await drain(app);
    await live.close();
    await services.passwords.close();
    await services.uploads.close();
    await database.db.destroy();
  }
  let closing;
  const close = () => (closing ??= shutDown());

  try {
    await app.listen({
      host: settings.host,
      port: settings.port,
      backlog: BACKLOG,
    });
  } catch (error) {
    await close();
    throw new OperatorError(listenProblem(error, settings));
  }
  return { address: app.listeningOrigin, db: database.db, close };
}
