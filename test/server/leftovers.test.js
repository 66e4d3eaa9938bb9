import assert from "node:assert/strict";
import { test } from "node:test";

import {
  seed,
  seedFootprints,
  seedSessions,
  seedSparks,
} from "../../bench/server/seed.js";
import { HOUR } from "../../rules/time/units.js";
import { startTestServer } from "./support/testServer.js";
import { waitUntil } from "./support/waitUntil.js";

const DAYS = 150;
const SESSIONS = 250;
const TABLES = ["users", "camps", "sessions", "firewood", "sparks"];

/** Two members with a long past, on a server that never gets round to its chores. */
async function oldCamp(t) {
  const server = await startTestServer({ reviewEvery: HOUR });
  t.after(server.close);
  const { camp, owner } = await server.api.campOf(1);
  const friend = await server.api.register();
  await friend.join(camp);
  const logs = await seed(server.storage, async (trx) => {
    const logs = await seedFootprints(
      trx,
      { camp, members: [owner, friend] },
      DAYS,
    );
    await seedSparks(
      trx,
      logs.map((log) => [log.userId === owner.id ? friend : owner, log]),
    );
    await trx.updateTable("sparks").set({ isTold: 0 }).execute();
    await seedSessions(trx, owner, SESSIONS);
    await seedSessions(trx, friend, SESSIONS);
    return logs;
  });
  const oldLog = logs.findLast(({ userId }) => userId === owner.id);
  const count = async (table) =>
    (await server.sql(`select count(*) as n from ${table}`))[0].n;
  const counts = async () =>
    Object.fromEntries(
      await Promise.all(
        TABLES.map(async (table) => [table, await count(table)]),
      ),
    );

  async function finishOnAnotherServer(isDone) {
    await server.stop();
    const next = await startTestServer({ storage: server.storage });
    await waitUntil(async () => isDone(await counts())).finally(next.stop);
  }
  return { server, camp, owner, friend, oldLog, counts, finishOnAnotherServer };
}

async function refusalOf(member, route, body) {
  return (await member.send(route, body)).body.error;
}

function report(member, targetType, targetId) {
  return refusalOf(member, "POST /reports", {
    targetType,
    targetId,
    reason: "spam",
  });
}

test("a large account is gone at once, and its rows follow even if the server stops", async (t) => {
  const { server, camp, owner, friend, oldLog, counts, finishOnAnotherServer } =
    await oldCamp(t);
  const { email, password } = owner;
  await owner.ask("DELETE /me");
  assert.equal((await counts()).users, 2, "the work is only begun");

  assert.equal(await refusalOf(owner, "GET /me"), "signed_out");
  assert.equal(
    (await server.api.send("POST /auth/login", { email, password })).status,
    401,
  );
  assert.deepEqual(await friend.ask(`GET /accounts/${owner.id}`), {
    exists: false,
  });
  const seen = await friend.ask(
    `GET /camps/${camp.id}/footprints?date=${oldLog.date}`,
  );
  assert.deepEqual(
    seen.footprints.map(({ userId }) => userId),
    [friend.id],
  );
  assert.equal((await friend.ask("GET /me")).camp.memberCount, 1);
  assert.equal((await friend.ask("GET /me")).camp.ownerId, null);
  assert.deepEqual(await friend.ask("GET /me/sparks"), { sparks: [] });
  assert.equal(await report(friend, "profile", owner.id), "member_not_found");
  assert.equal(
    await report(friend, "firewood", oldLog.id),
    "footprint_not_found",
  );
  await server.api.register({ email });

  await finishOnAnotherServer(({ users }) => users === 2);
  assert.deepEqual(await counts(), {
    users: 2,
    camps: 1,
    sessions: SESSIONS,
    firewood: DAYS,
    sparks: 0,
  });
});

test("a closed camp is gone at once but for its diaries, and its name goes with the last of them", async (t) => {
  const { server, camp, owner, friend, oldLog, counts, finishOnAnotherServer } =
    await oldCamp(t);
  await owner.ask(`PATCH /camps/${camp.id}`, {
    purpose: "ferns",
    description: "ferns",
  });
  await owner.ask(`DELETE /camps/${camp.id}`);
  assert.doesNotMatch(
    JSON.stringify(await server.sql("select * from camps")),
    /ferns/,
  );

  const { camp: home, ownedCamps } = await owner.ask("GET /me");
  assert.deepEqual([home, ownedCamps], [null, []]);
  assert.deepEqual((await friend.ask("GET /camps")).camps, []);
  const { footprints } = await friend.ask("GET /me/footprints");
  assert.equal(footprints[0].campName, camp.name);
  const { inviteCode } = camp;
  assert.deepEqual(
    [
      await refusalOf(friend, `POST /camps/${camp.id}/join`, {}),
      await refusalOf(friend, "POST /camps/join", { inviteCode }),
      await refusalOf(friend, `PUT /firewood/${oldLog.id}/spark`),
      await report(friend, "camp", camp.id),
      await report(friend, "firewood", oldLog.id),
    ],
    [
      "camp_not_found",
      "unknown_invite_code",
      "footprint_not_found",
      "camp_not_found",
      "footprint_not_found",
    ],
  );

  for (const member of [owner, friend]) await member.ask("DELETE /me");
  await finishOnAnotherServer(({ users }) => users === 0);
  assert.deepEqual(await counts(), {
    users: 0,
    camps: 0,
    sessions: 0,
    firewood: 0,
    sparks: 0,
  });
});
