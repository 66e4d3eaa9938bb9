import assert from "node:assert/strict";
import { open, stat } from "node:fs/promises";
import { test } from "node:test";

import { sql } from "kysely";

import { openDatabase } from "../../server/database/openDatabase.js";
import { sqliteFile } from "../../server/database/sqlite.js";
import { readSettings } from "../../server/settings.js";
import { assertRefused } from "./support/api.js";
import { createStorage } from "./support/storage.js";
import { NOON } from "./support/suite.js";
import { startTestServer } from "./support/testServer.js";
import { waitUntil } from "./support/waitUntil.js";

/** From now on a flush waits in the list that this gives, as { handle, resolve, reject }. */
async function holdFlushes(t) {
  const flushes = [];
  const sample = await open(new URL(import.meta.url));
  t.mock.method(Object.getPrototypeOf(sample), "sync", function () {
    return new Promise((resolve, reject) =>
      flushes.push({ handle: this, resolve, reject }),
    );
  });
  await sample.close();
  return flushes;
}

async function sparkOnSlowDisk(t) {
  const storage = await createStorage(null);
  const server = await startTestServer({ at: NOON, storage });
  t.after(server.close);
  const { owner, members } = await server.api.campOf(2);
  const { footprint } = await owner.addLog();
  const flushes = await holdFlushes(t);
  const reply = members[0].send(`PUT /firewood/${footprint.id}/spark`);
  const flush = await waitUntil(() => flushes[0]);
  const logFile = `${sqliteFile(storage.env.DATA_DIR)}-wal`;
  return { owner, reply, flush, logFile };
}

test("a spark is answered once it is on disk, and nobody else waits for that", async (t) => {
  const { owner, reply, flush, logFile } = await sparkOnSlowDisk(t);
  assert.equal((await flush.handle.stat()).ino, (await stat(logFile)).ino);
  await owner.ask("PATCH /me", { bio: "Still served" });
  assert.equal(await Promise.race([reply, "waiting"]), "waiting");
  flush.resolve();
  assert.equal((await reply).status, 200);
});

test("a spark that can't reach the disk is refused", async (t) => {
  t.mock.method(console, "error", () => {});
  const { reply, flush } = await sparkOnSlowDisk(t);
  flush.reject(Object.assign(new Error("no space left"), { code: "ENOSPC" }));
  const { message } = await assertRefused(reply, 503, "busy");
  assert.match(message, /disk is full/);
});

test("after a write aside, even a failed one, SQLite flushes each commit again", async (t) => {
  const FULL = 2;
  const storage = await createStorage(null);
  const { db, write } = await openDatabase(readSettings(storage.env));
  t.after(() => db.destroy().then(storage.remove));
  const fail = () => Promise.reject(new Error("Refused"));
  await assert.rejects(write(fail, { isAside: true }), /Refused/);
  const { rows } = await write((trx) => sql`pragma synchronous`.execute(trx));
  assert.deepEqual(rows, [{ synchronous: FULL }]);
});
