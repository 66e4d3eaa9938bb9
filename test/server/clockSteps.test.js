// The server's clock jumps a day ahead, stays for some rounds of its chores, and comes back.
import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { LEAVING } from "../../rules/presence/presence.js";
import { DAY, HOUR, MINUTE, toIsoTime } from "../../rules/time/units.js";
import { NOON } from "./support/suite.js";
import { startTestServer } from "./support/testServer.js";
import { waitUntil } from "./support/waitUntil.js";

const REVIEW_EVERY = 50;

async function campAtNoon(t, size) {
  const server = await startTestServer({ at: NOON, reviewEvery: REVIEW_EVERY });
  t.after(server.close);
  const { camp, owner, members } = await server.api.campOf(size);
  return {
    server,
    owner,
    members,
    readCamp: async () => (await owner.ask(`GET /camps/${camp.id}`)).camp,
    hasRow: async (query) => (await server.sql(query)).length > 0,
    work: (member, holdFor) =>
      member.ask("PUT /presence", {
        state: "focus",
        todayMinutes: 5,
        until: holdFor && toIsoTime(server.clock.now() + holdFor),
      }),
  };
}

for (const isRestarted of [false, true]) {
  test(`today's fire is lit again${isRestarted ? ", also if the server was stopped meanwhile" : ""}`, async (t) => {
    const { server, owner, readCamp, hasRow } = await campAtNoon(t, 1);
    await owner.addLog();
    const before = await readCamp();
    server.clock.advance(DAY);
    await waitUntil(() => hasRow("select 1 from camps where fire_ends_at = 0"));
    await sleep(4 * REVIEW_EVERY);
    if (isRestarted) await server.stop();
    server.clock.advance(-DAY);
    if (isRestarted) await server.start();
    await waitUntil(async () => (await readCamp()).fireLevel > 0);
    assert.deepEqual(await readCamp(), before);
  });
}

test("locked phones' animals and traces come back, but not one who left meanwhile", async (t) => {
  const { server, owner, members, work, hasRow } = await campAtNoon(t, 4);
  const [locked, traced, leaver] = members;
  const watcher = await owner.connect();
  for (const member of members) await work(member, HOUR);
  await traced.ask("PUT /presence", LEAVING);
  await waitUntil(
    async () =>
      (await server.sql("select 1 from memberships where seen_date != ''"))
        .length === 3,
  );

  server.clock.advance(DAY);
  await watcher.losesSightOf(locked);
  await leaver.ask("PUT /presence", LEAVING);
  await waitUntil(async () => !(await hasRow("select 1 from held_check_ins")));
  await sleep(4 * REVIEW_EVERY);
  assert.deepEqual(watcher.traces, {});
  server.clock.advance(-DAY);

  assert.equal(Math.floor((await watcher.sees(locked)).todayMinutes), 5);
  await waitUntil(() => watcher.traces[traced.id] && watcher.traces[leaver.id]);
  await server.restart();
  await (await owner.connect()).sees(locked);
});

test("a check-in made meanwhile lasts as long as it asked, and leaves a trace today only", async (t) => {
  const {
    server,
    owner,
    members: [member],
    work,
    hasRow,
  } = await campAtNoon(t, 2);
  const watcher = await owner.connect();
  const wasSeenOn = (date) =>
    hasRow(`select 1 from memberships where seen_date = '${date}'`);
  server.clock.advance(DAY);
  await work(member, HOUR);
  await waitUntil(() => wasSeenOn("2027-01-13"));
  server.clock.advance(-DAY);
  await waitUntil(() => wasSeenOn("2027-01-12"));

  server.clock.advance(50 * MINUTE);
  await watcher.sees(member);
  server.clock.advance(20 * MINUTE);
  await waitUntil(() => watcher.traces[member.id]);
  server.clock.advance(DAY);
  await waitUntil(() => !watcher.traces[member.id]);
});

async function whileADayAhead(server, action) {
  server.clock.advance(DAY);
  await action();
  await sleep(4 * REVIEW_EVERY);
  server.clock.advance(-DAY);
}

async function logDatesOf(member) {
  const { footprints } = await member.ask("GET /me/footprints");
  return footprints.map(({ date }) => date);
}

test("a log added meanwhile becomes today's, and leaves tomorrow's to be added", async (t) => {
  const { server, owner, members, readCamp } = await campAtNoon(t, 2);
  await whileADayAhead(server, owner.addLog);
  await waitUntil(async () => (await logDatesOf(owner))[0] === "2027-01-12");
  assert.equal((await readCamp()).logCount, 1);
  assert.equal((await members[0].addLog()).litNights, 1);
  server.clock.advance(DAY);
  const { litNights, logCount } = await owner.addLog();
  assert.deepEqual([litNights, logCount], [2, 1]);
});

test("a second log of the day stays tomorrow's, and no night counts twice", async (t) => {
  const { server, owner, members, readCamp } = await campAtNoon(t, 2);
  await owner.addLog();
  await whileADayAhead(server, async () => {
    await owner.addLog();
    await members[0].addLog();
  });
  await waitUntil(
    async () => (await logDatesOf(members[0]))[0] === "2027-01-12",
  );
  assert.deepEqual(await logDatesOf(owner), ["2027-01-13", "2027-01-12"]);
  assert.equal((await readCamp()).litNights, 2);
  server.clock.advance(DAY);
  assert.equal((await members[0].addLog()).litNights, 2);
});

test("a clock that is wrongly set back moves no log", async (t) => {
  const { server, owner, hasRow } = await campAtNoon(t, 1);
  await owner.addLog();
  server.clock.advance(-DAY);
  await waitUntil(() => hasRow("select 1 from camps where fire_ends_at = 0"));
  assert.deepEqual(await logDatesOf(owner), ["2027-01-12"]);
});
