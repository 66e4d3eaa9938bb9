import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";

import { openDatabase } from "../../server/database/openDatabase.js";
import { grantOwnerRight } from "../../server/operatorCommands.js";
import { assertRefused } from "./support/api.js";
import { createStorage } from "./support/storage.js";
import { startTestServer } from "./support/testServer.js";
import { waitUntil } from "./support/waitUntil.js";

// Read by another process, since closing a file here would drop the server's locks on it.
function readable({ env }, words) {
  const files = readdirSync(env.DATA_DIR).map((name) =>
    execFileSync("cat", [join(env.DATA_DIR, name)], { maxBuffer: Infinity }),
  );
  return words.filter((word) => files.some((file) => file.includes(word)));
}

async function onSqlite(t, { storage, rewriteEvery } = {}) {
  storage ??= await createStorage(null);
  const server = await startTestServer({
    at: "2027-01-12T12:00+09:00",
    storage,
    rewriteEvery,
  });
  t.after(server.close);
  return server;
}

async function talker(server, camp, name) {
  const words = [`${name}@example.com`, `Bio of ${name}.`, `Log of ${name}.`];
  const member = await server.api.register({ email: words[0], bio: words[1] });
  await member.join(camp);
  await member.addLog(words[2]);
  const { email, password } = member;
  return {
    words,
    leave: () =>
      server.api.ask("POST /auth/delete-account", { email, password }),
  };
}

test("a deleted account's words are in none of the files, and its neighbours' are", async (t) => {
  const server = await onSqlite(t);
  const { camp } = await server.api.campOf(1);
  const talkers = [];
  for (let index = 0; index < 4; index++)
    talkers.push(await talker(server, camp, `fern-${index}-x`));
  for (const { words, leave } of talkers) {
    assert.deepEqual(readable(server.storage, words), words);
    await leave();
    assert.deepEqual(readable(server.storage, words), []);
  }
});

test("a deletion doesn't wait for a backup, and its words go once that is over", async (t) => {
  const server = await onSqlite(t);
  const { camp, owner } = await server.api.campOf(1);
  const { words, leave } = await talker(server, camp, "fern");
  const reader = await server.storage.openConsole();
  await reader.run("begin");
  await reader.run("select count(*) from users");
  await leave();
  await owner.addLog();
  assert.deepEqual(readable(server.storage, words), words);
  await reader.close();
  await waitUntil(() => readable(server.storage, words).length === 0);
});

async function leaveCopies(server) {
  const { camp, owner } = await server.api.campOf(1);
  const { leave } = await talker(server, camp, "fern");
  await server.storage.load(`pragma secure_delete = on;
    create table notes (words text unique);
    with recursive counted (n) as (select 1 union all select n + 1 from counted where n < 20000)
      insert into notes select (n * n * 7919 % 100003) || iif(n % 10, ' kept ', ' a secret ') || n from counted;
    delete from notes where words like '%a secret%'`);
  await leave();
  return owner;
}

test("the copies that split pages left go while the server runs", async (t) => {
  const server = await onSqlite(t, { rewriteEvery: 100 });
  const owner = await leaveCopies(server);
  await waitUntil(() => readable(server.storage, ["a secret"]).length === 0);
  assert.deepEqual(readable(server.storage, ["kept"]), ["kept"]);
  await owner.addLog();
  assert.deepEqual(await server.sql("pragma integrity_check"), [
    { integrity_check: "ok" },
  ]);
});

test("a rewrite that takes long lets reads through, gives way to a write, and is tried again", async (t) => {
  const server = await onSqlite(t, { rewriteEvery: 100 });
  const member = await server.api.register();
  const stalling = new Promise((resolve) => {
    subscribe("child_process", function stall({ process: child }) {
      unsubscribe("child_process", stall);
      child.once("spawn", () => child.kill("SIGSTOP") && resolve(child));
    });
  });
  await leaveCopies(server);
  const rewriter = await stalling;
  await member.ask("GET /me");
  assert.equal(rewriter.signalCode, null);
  await member.ask("PATCH /me", { bio: "Saved" });
  assert.equal(rewriter.signalCode, "SIGKILL");
  await waitUntil(() => readable(server.storage, ["a secret"]).length === 0);
});

test("an operator's command outwaits a lock, such as a rewrite's, on which a request gives up", async (t) => {
  const server = await onSqlite(t);
  const member = await server.api.register();
  const holder = await server.storage.openConsole();
  await holder.run("begin immediate");
  const settings = { dataDir: server.storage.env.DATA_DIR };
  const granting = grantOwnerRight(settings, member.email, "owner_1y");
  const outcome = granting.catch(String);
  for (const bio of ["One", "Two"])
    await assertRefused(member.send("PATCH /me", { bio }), 503, "busy");
  await holder.close();
  assert.match(await outcome, /can own camps/);
});

test("a rewrite that falls due as the server stops isn't begun", async (t) => {
  const { storage } = await onSqlite(t);
  const { db, wal } = await openDatabase({ dataDir: storage.env.DATA_DIR });
  await db.destroy();
  const rewrite = t.mock.fn();
  await wal.withoutWrites(rewrite);
  assert.equal(rewrite.mock.callCount(), 0);
});

test("any copies still there go at the next start, and not at a command beside the server", async (t) => {
  const server = await onSqlite(t);
  await leaveCopies(server);
  const { db } = await openDatabase({ dataDir: server.storage.env.DATA_DIR });
  await db.destroy();
  assert.deepEqual(readable(server.storage, ["a secret"]), ["a secret"]);
  await server.restart();
  assert.deepEqual(readable(server.storage, ["a secret", "kept"]), ["kept"]);
});

test("words deleted under the first release go with the upgrade", async (t) => {
  const storage = await createStorage(null);
  await storage.load(
    readFileSync(
      new URL("../fixtures/database-v1.sqlite.sql", import.meta.url),
      "utf8",
    ),
  );
  const words = ["Words from long ago. ".repeat(20)];
  await storage.sql(`update firewood set comment = '${words[0].repeat(100)}'`);
  await storage.sql("delete from firewood");
  assert.deepEqual(readable(storage, words), words);
  await onSqlite(t, { storage });
  assert.deepEqual(readable(storage, words), []);
});
