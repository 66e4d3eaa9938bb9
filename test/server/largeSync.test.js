import assert from "node:assert/strict";
import { test } from "node:test";

import { fullUpload } from "../../bench/server/fullUpload.js";
import { MOST_EVENTS } from "../../rules/sessions/session.js";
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
