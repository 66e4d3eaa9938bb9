import assert from "node:assert/strict";
import { once } from "node:events";
import { request } from "node:http";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { noonZone } from "../../scripts/demo/sampleMember.js";
import { assertRefused } from "./support/api.js";
import { startServerProcess } from "./support/serverProcess.js";
import { finishedSession } from "./support/sessions.js";
import { createStorage } from "./support/storage.js";
import { startTestServer } from "./support/testServer.js";
import { waitUntil } from "./support/waitUntil.js";

const KILLS = 20;
const LOGS_PER_KILL = 4;

test("nothing acknowledged is lost in twenty kills under writes", async (t) => {
  const setUp = await startTestServer();
  t.after(setUp.close);
  const { camp, owner } = await setUp.api.campOf(1, { timeZone: noonZone() });
  const loggers = [];
  while (loggers.length < KILLS * LOGS_PER_KILL) {
    const member = await setUp.api.register({ timeZone: noonZone() });
    await Promise.all([member.join(camp), member.reachGoal()]);
    loggers.push(member);
  }
  await setUp.stop();

  const acknowledged = { sessions: [], firewood: [], receipts: [] };
  for (let round = 0; round < KILLS; round++) {
    const { api, kill } = await startServerProcess(setUp.storage.env);
    t.after(() => kill());
    const waiting = loggers.splice(0, LOGS_PER_KILL).map(api.asMember);
    const [writer] = waiting;
    const countsBefore = Object.values(acknowledged).map((ids) => ids.length);
    const untilKilled = async (write) => {
      for (let count = 0; ; count++) await write(`${round}-${count}`);
    };
    const writers = Promise.allSettled([
      untilKilled(async (id) => {
        await writer.sync([finishedSession(Date.now(), 1, { id })]);
        acknowledged.sessions.push(id);
      }),
      untilKilled(async (transactionId) => {
        await writer.ask("POST /owner-rights", {
          store: "local",
          productId: "owner_1m",
          transactionId,
        });
        acknowledged.receipts.push(transactionId);
      }),
      ...waiting.map(async (member, index) => {
        await sleep(index * 30);
        acknowledged.firewood.push(
          (await member.ask("POST /firewood", { comment: "Kept" })).footprint
            .id,
        );
      }),
    ]);
    await waitUntil(() =>
      Object.values(acknowledged).every(
        (ids, index) => ids.length > countsBefore[index],
      ),
    );
    await sleep((round * 37) % 100);
    await kill("SIGKILL");
    for (const { reason } of await writers)
      assert.ok(!(reason instanceof assert.AssertionError), reason);
  }

  for (const [table, ids] of Object.entries(acknowledged)) {
    const rows = await setUp.sql(
      `select ${table === "receipts" ? "transaction_id" : "id"} as id from ${table}`,
    );
    const stored = new Set(rows.map(({ id }) => id));
    assert.deepEqual(
      ids.filter((id) => !stored.has(id)),
      [],
    );
  }
  await setUp.start();
  const { footprints, logCount } = await owner.ask(
    `GET /camps/${camp.id}/footprints`,
  );
  assert.equal(logCount, footprints.length);
});

test("while a console holds a lock, writes are refused as busy and all else goes on", async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const {
    owner,
    members: [member],
  } = await server.api.campOf(2);
  const watcher = await member.connect();
  const moderator = await server.storage.openConsole();
  await moderator.run("begin");
  await moderator.run("update users set bio = 'Locked'");

  let isWaiting = true;
  const write = owner
    .send("PATCH /me", { bio: "Mine" })
    .finally(() => (isWaiting = false));
  await sleep(100);
  await member.ask("GET /me");
  await owner.ask("PUT /presence", { state: "focus", todayMinutes: 1 });
  await watcher.sees(owner);
  assert.ok(isWaiting);
  await assertRefused(write, 503, "busy");

  const patient = owner.ask("PATCH /me", { bio: "Mine" });
  await sleep(100);
  await moderator.run("rollback");
  await moderator.close();
  await patient;
  await watcher.sees(owner, ({ bio }) => bio === "Mine");
});

/** A sync whose headers the server has read. `send` sends its body. */
async function beginSync(address, { token }, session) {
  const headers = {
    Authorization: `Bearer ${token}`,
    "Content-Type": "application/json",
    Expect: "100-continue",
  };
  const outgoing = request(`${address}/sessions/sync`, {
    method: "POST",
    headers,
  });
  await once(outgoing, "continue");
  return {
    outgoing,
    send: () => outgoing.end(JSON.stringify({ sessions: [session] })),
  };
}

test("a sync whose reply is dropped is stored once", async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const member = await server.api.register();
  const session = finishedSession(Date.now(), 25);
  const { outgoing, send } = await beginSync(server.address, member, session);
  send();
  await once(outgoing, "response");
  outgoing.destroy();
  const stored = await member.sync([]);
  assert.equal(stored.sessions.length, 1);
  assert.deepEqual(await member.sync([session]), stored);
});

test("SIGTERM finishes the request in hand, lets sockets come back, and logs nothing", async (t) => {
  const storage = await createStorage();
  t.after(storage.remove);
  const server = await startServerProcess(storage.env);
  t.after(() => server.kill());
  const member = await server.api.register();
  const { socket } = await member.connect();
  const { outgoing, send } = await beginSync(
    server.address,
    member,
    finishedSession(Date.now(), 25),
  );

  const ended = server.kill("SIGTERM");
  const [reason] = await once(socket, "disconnect");
  assert.match(reason, /^transport/);
  send();
  const [response] = await once(outgoing, "response");
  assert.equal(response.resume().statusCode, 200);
  assert.deepEqual(await ended, {
    code: 0,
    output: server.greeting,
  });
  assert.equal((await storage.sql("select id from sessions")).length, 1);
});
