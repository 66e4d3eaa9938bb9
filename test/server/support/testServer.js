import { readSettings } from "../../../server/settings.js";
import { startServer } from "../../../server/startServer.js";
import { createApi } from "./api.js";
import { createStorage } from "./storage.js";

/** A clock that runs, and can be moved. */
function createClock() {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    set: (time) => void (offset = new Date(time).getTime() - Date.now()),
    advance: (milliseconds) => void (offset += milliseconds),
  };
}

/**
 * A real server in this process, on empty or given `storage`, serving dist/.
 *
 *   const server = await startTestServer({ at: "2027-01-12T12:00+09:00" });
 *   const { camp, owner, members } = await server.api.campOf(4);
 *   server.clock.advance(2 * MINUTE);
 *   await server.restart(); // or stop(), then start(); the port stays
 *   await server.sql("update users set is_suspended = 1");
 *   await server.close();
 */
export async function startTestServer({
  at,
  env,
  webDir,
  storage,
  reviewEvery = 250,
  rewriteEvery,
  patience,
} = {}) {
  storage ??= await createStorage();
  const clock = createClock();
  if (at) clock.set(at);
  const settings = readSettings({
    PORT: "0",
    OWNER_RIGHTS: "local",
    ...storage.env,
    ...env,
  });
  if (webDir) settings.webDir = webDir;

  let running;
  async function start() {
    running = await startServer(settings, {
      now: clock.now,
      reviewEvery,
      rewriteEvery,
      passwordCost: 4,
      patience,
    });
    settings.port = Number(new URL(running.address).port);
  }
  const stop = () => running.close();
  await start();
  const api = createApi(running.address, clock);

  return {
    address: running.address,
    api,
    clock,
    settings,
    storage,
    sql: storage.sql,
    start,
    stop,
    restart: () => stop().then(start),
    async close() {
      api.closeSockets();
      await stop();
      await storage.remove();
    },
  };
}
