import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";

import { openDatabase } from "../../server/database/openDatabase.js";
import { createStorage } from "./support/storage.js";
import { startTestServer } from "./support/testServer.js";
import { waitUntil } from "./support/waitUntil.js";

function readable({ env }, words) {
  const files = readdirSync(env.DATA_DIR).map((name) =>
    readFileSync(join(env.DATA_DIR, name)),
  );
  return words.filter((word) => files.some((file) => file.includes(word)));
}

async function onSqlite(t, storage) {
  storage ??= await createStorage(null);
  const server = await startTestServer({
    at: "2027-01-12T12:00+09:00",
    storage,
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

test("the copies that split pages left go at the next start, and not at a command beside the server", async (t) => {
  const server = await onSqlite(t);
  const { camp } = await server.api.campOf(1);
  const { leave } = await talker(server, camp, "fern");
  await server.storage.load(`pragma secure_delete = on;
    create table notes (words text unique);
    with recursive counted (n) as (select 1 union all select n + 1 from counted where n < 20000)
      insert into notes select (n * n * 7919 % 100003) || iif(n % 10, ' kept ', ' a secret ') || n from counted;
    delete from notes where words like '%a secret%'`);
  await leave();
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
  await onSqlite(t, storage);
  assert.deepEqual(readable(storage, words), []);
});
