import assert from "node:assert/strict";
import { statSync } from "node:fs";
import { test } from "node:test";

import { fullUpload } from "../../bench/server/fullUpload.js";
import { MOST_EVENTS } from "../../rules/sessions/session.js";
import { sqliteFile } from "../../server/database/sqlite.js";
import { assertRefused } from "./support/api.js";
import { createStorage } from "./support/storage.js";
import { startTestServer } from "./support/testServer.js";

const idsOf = (sessions) => sessions.map(({ id }) => id);

async function memberOn(t) {
  const server = await startTestServer();
  t.after(server.close);
  return { server, member: await server.api.register() };
}

test("an upload of many slices is answered as one, and a later copy of a session wins", async (t) => {
  const { server, member } = await memberOn(t);
  const sessions = fullUpload(40).slice(0, 100);
  const deletedAt = new Date().toISOString();
  const sent = [
    null,
    ...sessions,
    { id: "bad", events: 7 },
    { ...sessions[0], deletedAt },
  ];
  const reply = await member.sync(sent);
  assert.deepEqual(idsOf(reply.sessions), idsOf(sessions));
  assert.equal(reply.sessions[0].deletedAt, deletedAt);
  assert.deepEqual(idsOf(reply.rejected), [null, "bad"]);
  assert.equal(reply.hasMore, false);
  assert.equal((await server.sql("select * from session_gaps")).length, 1);

  const again = await member.sync(sent, reply.cursor);
  assert.deepEqual(
    [again.cursor, again.hasLostSessions],
    [reply.cursor, false],
  );
});

test("the longest sessions come down once each, and others are answered while they go up", async (t) => {
  const { server, member } = await memberOn(t);
  const other = await server.api.register();
  const sessions = fullUpload(MOST_EVENTS).slice(0, 45);
  const storedCounts = new Set();
  let isUploading = true;
  const uploading = member.sync(sessions).finally(() => (isUploading = false));
  while (isUploading) {
    await other.ask("GET /me");
    storedCounts.add((await server.sql("select id from sessions")).length);
  }
  await uploading;
  assert.ok(
    [...storedCounts].some((count) => count > 0 && count < sessions.length),
  );

  const downloaded = [];
  let reply = { hasMore: true };
  while (reply.hasMore) {
    reply = await member.sync([], reply.cursor);
    downloaded.push(...idsOf(reply.sessions));
    assert.equal(reply.remaining, sessions.length - downloaded.length);
  }
  assert.deepEqual(downloaded, idsOf(sessions));
});

test("a large body is refused as a small one is", async (t) => {
  const { member } = await memberOn(t);
  const refusalOf = (text) =>
    assertRefused(member.send("POST /sessions/sync", text), 400, "invalid");
  for (const text of [
    "{",
    "[]",
    '{"__proto__":{"a":1}}',
    '{"sessions":7}',
    '{"cursor":"soon"}',
  ])
    assert.deepEqual(
      await refusalOf(text.padEnd(100000)),
      await refusalOf(text),
    );
});

test("SQLite's log starts afresh while uploads go on", async (t) => {
  const storage = await createStorage(null);
  const server = await startTestServer({ storage });
  t.after(server.close);
  const member = await server.api.register();
  for (let round = 0; round < 3; round++)
    await member.sync(fullUpload(MOST_EVENTS));
  const file = sqliteFile(storage.env.DATA_DIR);
  const [{ log }] = await server.sql("pragma wal_checkpoint(noop)");
  assert.ok(log * 4096 < statSync(file).size);
});
