// These choose their own database, whichever the rest of the suite uses.
import assert from "node:assert/strict";
import { execFileSync, spawnSync } from "node:child_process";
import { statSync } from "node:fs";
import { join } from "node:path";
import { after, before, describe, test } from "node:test";

import * as v from "valibot";

import { HOUR } from "../../rules/time/units.js";
import { noonZone } from "../../scripts/demo/sampleMember.js";
import { logError } from "../../server/http/toRefusal.js";
import { assertRefused } from "./support/api.js";
import { startFaultyProxy } from "./support/faultyProxy.js";
import { startPostgres, WITHOUT_POSTGRES } from "./support/postgres.js";
import { startServerProcess } from "./support/serverProcess.js";
import { createStorage } from "./support/storage.js";
import { startTestServer } from "./support/testServer.js";
import { waitUntil } from "./support/waitUntil.js";

const PATIENCE = 1000;
const QUICK = { timeout: 40000 };
const WITHOUT_PRLIMIT = spawnSync("prlimit", ["-V"]).error?.message ?? false;

const untilHealthy = ({ api }) =>
  waitUntil(async () => (await api.send("GET /health")).status === 200);

/** A server process on new storage. `stop` gives the lines that it logged. */
async function launch(t, postgresUrl) {
  const storage = await createStorage(postgresUrl);
  const server = await startServerProcess(storage.env);
  t.after(() => server.kill().then(storage.remove));
  async function stop() {
    const { code, output } = await server.kill("SIGTERM");
    assert.equal(code, 0);
    return output.slice(server.greeting.length).split("\n").filter(Boolean);
  }
  return { ...server, storage, stop };
}

/** Between `begin` and `end` only reading works, and the server names the `cause`. */
async function assertOnlyReads(server, { begin, end, cause }) {
  const { owner } = await server.api.campOf(1);
  await begin();
  const answers = [
    await owner.send("PATCH /me", { bio: "Refused" }),
    await server.api.send("GET /health"),
  ];
  for (const { status, body } of answers) {
    assert.deepEqual([status, body.error], [503, "busy"]);
    assert.match(body.message, cause);
  }
  await owner.ask("GET /me");
  await server.api.ask("GET /server-info");
  const watcher = await owner.connect();
  await watcher.checkIn("focus", 1, { until: new Date(Date.now() + HOUR) });
  await watcher.sees(owner);

  await end();
  await untilHealthy(server);
  await owner.ask("PATCH /me", { bio: "Saved" });
  await watcher.sees(owner, ({ bio }) => bio === "Saved");
  const lines = await server.stop();
  assert.equal(lines.length, 1, lines.join("\n"));
  assert.match(lines[0], /^In PATCH \/me: The database/);
  assert.match(lines[0], cause);
  const held = await server.storage.sql("select * from held_check_ins");
  assert.equal(held.length, 1);
}

test(
  "on a full disk, SQLite reads, says why it can't write, and recovers",
  { ...QUICK, skip: WITHOUT_PRLIMIT },
  async (t) => {
    const server = await launch(t, null);
    const log = join(server.storage.env.DATA_DIR, "focus-camp.sqlite-wal");
    const limitFiles = (size) =>
      execFileSync("prlimit", [
        `--pid=${server.child.pid}`,
        `--fsize=${size}:`,
      ]);
    await assertOnlyReads(server, {
      begin: () => limitFiles(statSync(log).size),
      end: () => limitFiles("unlimited"),
      cause: /disk is full/,
    });
  },
);

test("a logged error names its route, and nothing of the member's", async (t) => {
  const server = await launch(t, null);
  const { camp, owner } = await server.api.campOf(1);
  await server.storage.sql("alter table firewood rename to gone");
  await assertRefused(
    owner.send(`GET /camps/${camp.id}/footprints`),
    500,
    "server_error",
  );
  const log = (await server.stop()).join("\n");
  assert.match(log, /In GET \/camps\/:\w+\/footprints: .*no such table/);
  for (const secret of [camp.id, owner.token, owner.email])
    assert.ok(!log.includes(secret));
});

test("a value that an error quotes stays out of the log", (t) => {
  const log = t.mock.method(console, "error", () => {});
  const { issues } = v.safeParse(v.number(), "mika@example.com");
  logError(new v.ValiError(issues), "GET /me");
  const [line] = log.mock.calls[0].arguments;
  assert.match(line, /^In GET \/me: ValiError: .*Expected number/);
  assert.doesNotMatch(line, /mika/);
});

describe("on a failing PostgreSQL", { skip: WITHOUT_POSTGRES }, () => {
  let postgres;
  before(async () => (postgres = await startPostgres()));
  after(() => postgres.remove());

  /** A camp whose owner is on a server behind a faulty proxy, and whose member is on another. */
  async function campBehindProxy(t) {
    const storage = await createStorage(postgres.url);
    const proxy = await startFaultyProxy(storage.env.DATABASE_URL);
    const far = await startServerProcess(storage.env);
    const near = await startTestServer({
      storage,
      env: { DATABASE_URL: proxy.url },
      reviewEvery: HOUR,
      patience: PATIENCE,
    });
    t.after(async () => {
      proxy.close();
      await far.kill();
      await near.close();
    });
    const { camp, owner } = await near.api.campOf(1, { timeZone: noonZone() });
    const member = await far.api.register({ timeZone: noonZone() });
    await member.join(camp);
    const [watcher, socket] = [await owner.connect(), await member.connect()];
    await socket.checkIn("focus");
    await watcher.sees(member);
    return { proxy, near, camp, owner, member, watcher, socket };
  }

  test(
    "silent connections give 503, and then everything comes back",
    QUICK,
    async (t) => {
      const log = t.mock.method(console, "error", () => {});
      const { proxy, near, camp, owner, member, watcher, socket } =
        await campBehindProxy(t);
      proxy.freeze();
      await socket.checkIn("break");
      await watcher.checkIn("focus");
      // More than the pool holds.
      await Promise.all(
        Array.from({ length: 15 }, () =>
          assertRefused(owner.send("PATCH /me", { bio: "Lost" }), 503, "busy"),
        ),
      );
      await assertRefused(near.api.send("GET /health"), 503, "busy");
      await assert.rejects(
        owner.connect(),
        ({ data }) => data.error === "busy",
      );

      proxy.thaw();
      await untilHealthy(near);
      await watcher.sees(member, ({ state }) => state === "break");
      await socket.sees(owner);
      await (await near.api.register()).join(camp);
      await (await owner.connect()).sees(member);
      await member.addLog();
      await watcher.hears("fire:level", ({ footprint }) => footprint);
      assert.equal(log.mock.callCount(), 1);
      assert.match(log.mock.calls[0].arguments[0], /database is unavailable/);
    },
  );

  test(
    "a server hears the other again when only its listener went silent",
    QUICK,
    async (t) => {
      const { proxy, member, watcher, socket } = await campBehindProxy(t);
      proxy.silence(({ isListener }) => isListener);
      await socket.checkIn("break");
      await watcher.sees(member, ({ state }) => state === "break");
    },
  );

  test("SIGTERM ends a server whose database is frozen", QUICK, async (t) => {
    const storage = await createStorage(postgres.url);
    const proxy = await startFaultyProxy(storage.env.DATABASE_URL);
    const server = await startServerProcess({ DATABASE_URL: proxy.url });
    t.after(() => server.kill().then(proxy.close).then(storage.remove));
    const member = await server.api.register();
    const socket = await member.connect();
    proxy.freeze();
    await socket.checkIn("focus", 1, { until: new Date(Date.now() + HOUR) });
    assert.equal((await server.kill("SIGTERM")).code, 0);
  });

  test(
    "read-only, it reads, says why it can't write, and recovers",
    QUICK,
    async (t) => {
      const server = await launch(t, postgres.url);
      const { sql } = server.storage;
      async function setReadOnly(value) {
        await sql(`alter system set default_transaction_read_only = ${value}`);
        await sql("select pg_reload_conf()");
        await waitUntil(
          async () =>
            (await sql("show transaction_read_only"))[0]
              .transaction_read_only === value,
        );
      }
      await assertOnlyReads(server, {
        begin: () => setReadOnly("on"),
        end: () => setReadOnly("off"),
        cause: /read-only/,
      }).finally(() => setReadOnly("off"));
    },
  );

  test(
    "on a full disk, it reads, says why it can't write, and recovers",
    QUICK,
    async (t) => {
      const server = await launch(t, postgres.url);
      const { sql } = server.storage;
      // Triggers raise the error that PostgreSQL gives when it can't extend a file.
      const begin = () =>
        sql(`
      create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end';
      create function no_new_file() returns event_trigger language plpgsql as 'begin raise disk_full; end';
      create trigger no_room before update on users execute function no_room();
      create trigger no_room before insert on rate_limits execute function no_room();
      create event trigger no_new_file on ddl_command_start when tag in ('CREATE TABLE') execute function no_new_file()`);
      await assertOnlyReads(server, {
        begin,
        end: () => sql("drop function no_room, no_new_file cascade"),
        cause: /disk is full/,
      });
    },
  );
});
