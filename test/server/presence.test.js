import assert from "node:assert/strict";
import { test } from "node:test";

import { HOUR, MINUTE, SECOND } from "../../rules/time/units.js";
import { assertRefused } from "./support/api.js";
import { sentSession } from "./support/sessions.js";
import { createSocket } from "./support/socket.js";
import { sharedServer } from "./support/suite.js";
import { waitUntil } from "./support/waitUntil.js";

const server = sharedServer();
const fromNow = (milliseconds) => new Date(server.clock.now() + milliseconds);
const put = (member, state, more) =>
  member.ask("PUT /presence", { state, todayMinutes: 10, ...more });

async function watchedCamp() {
  const {
    camp,
    owner,
    members: [member, marker],
  } = await server.api.campOf(3);
  const watcher = await owner.connect();
  /** Waits until all that the server had to tell the watcher has arrived. */
  async function settle() {
    await put(marker, "idle");
    await watcher.sees(marker);
    await put(marker, "idle", { isLeaving: true });
    await watcher.losesSightOf(marker);
  }
  const card = async () =>
    (await owner.ask(`GET /camps/${camp.id}/members/${member.id}`)).member;
  return { camp, owner, member, watcher, settle, card };
}

/** Moves the clock, and waits until the server has let its check-ins expire. */
async function advance(milliseconds) {
  const { owner } = await server.api.campOf(1);
  const witness = await owner.connect();
  await witness.checkIn("idle");
  await witness.sees(owner);
  server.clock.advance(milliseconds);
  await witness.losesSightOf(owner);
}

test("a member appears, changes state and profile, and goes", async () => {
  const { member, watcher } = await watchedCamp();
  const socket = await member.connect();
  await socket.checkIn("focus", 12);
  const { receivedAt, todayMinutes, ...seen } = await watcher.sees(member);
  const { displayName, animal } = member.profile;
  assert.deepEqual(seen, {
    userId: member.id,
    state: "focus",
    displayName,
    animal,
    scarf: null,
    bio: "",
    goalMinutes: 60,
  });
  assert.equal(Math.floor(todayMinutes), 12);

  await socket.checkIn("break", 13);
  await watcher.sees(member, ({ state }) => state === "break");
  assert.deepEqual(watcher.all("presence:list").at(-1), {
    members: [{ userId: member.id, state: "break", todayMinutes: 13 }],
  });
  await member.ask("PATCH /me", { animal: "owl", bio: "Reading" });
  await watcher.sees(member, ({ bio }) => bio === "Reading");
  await socket.checkIn("idle", 13, { isLeaving: true });
  await watcher.losesSightOf(member);
});

test("a check-in that only confirms the count goes nowhere, and one that corrects it does", async () => {
  const { member, watcher, settle } = await watchedCamp();
  await put(member, "focus");
  await watcher.sees(member);
  watcher.heard.length = 0;
  server.clock.advance(MINUTE);
  await put(member, "focus", { todayMinutes: 11 });
  await settle();
  assert.ok(!JSON.stringify(watcher.heard).includes(member.id));
  await put(member, "focus", { todayMinutes: 0 });
  await watcher.sees(member, ({ todayMinutes }) => todayMinutes < 1);
});

test("a check-in outlives its socket, and expires at two minutes", async () => {
  const { member, watcher, card } = await watchedCamp();
  const socket = await member.connect();
  server.clock.advance(-30 * SECOND);
  const { owner: earlier } = await server.api.campOf(1);
  const witness = await earlier.connect();
  await witness.checkIn("idle");
  await witness.sees(earlier);
  server.clock.advance(30 * SECOND);
  await socket.checkIn("focus", 10);
  socket.socket.close();
  await watcher.sees(member);
  server.clock.advance(95 * SECOND);
  await witness.losesSightOf(earlier);
  assert.equal((await card()).state, "focus");
  server.clock.advance(25 * SECOND);
  await watcher.losesSightOf(member);
});

test("`until` holds a locked phone's animal, counting on, for three hours at most", async () => {
  const { member, watcher, card } = await watchedCamp();
  await put(member, "focus", { until: fromNow(9 * HOUR) });
  await watcher.sees(member);
  await advance(178 * MINUTE);
  assert.equal(Math.floor((await card()).todayMinutes), 188);
  server.clock.advance(2 * MINUTE);
  await watcher.losesSightOf(member);
});

test("a held animal is still there after a restart, and an ordinary one isn't", async () => {
  const { owner, member } = await watchedCamp();
  await put(member, "focus", { until: fromNow(HOUR) });
  await put(owner, "focus");
  await server.restart();
  assert.deepEqual(Object.keys((await owner.connect()).members), [member.id]);
});

test("a later check-in ends a hold, and so does a synced finish", async () => {
  const { member, watcher, card } = await watchedCamp();
  await put(member, "focus", { until: fromNow(HOUR) });
  await put(member, "focus");
  await advance(3 * MINUTE);
  assert.equal((await card()).state, null);

  const start = ["start", server.clock.now()];
  await put(member, "focus", { until: fromNow(HOUR) });
  await member.sync([sentSession([start], { id: "held" })]);
  await advance(10 * MINUTE);
  await watcher.sees(member);
  await member.sync([
    sentSession([start, ["finish", server.clock.now()]], { id: "held" }),
  ]);
  await watcher.losesSightOf(member);
});

test("nothing about a hidden member's presence leaves the server", async () => {
  const { owner, member, watcher, settle, card } = await watchedCamp();
  await member.ask("PATCH /me", { appearMode: "never" });
  await put(member, "focus");
  await member.ask("PATCH /me", { bio: "Unseen" });
  await settle();
  assert.ok(!JSON.stringify(watcher.heard).includes(member.id));
  const { state, todayMinutes, bio } = await card();
  assert.deepEqual([state, todayMinutes, bio], [null, null, "Unseen"]);

  await member.ask("PATCH /me", { appearMode: "focus" });
  await watcher.sees(member);
  await put(member, "break");
  const newcomer = await owner.connect();
  await watcher.losesSightOf(member);
  await settle();
  assert.ok(!JSON.stringify(watcher.heard).includes("break"));
  const changes = newcomer
    .all("presence:list")
    .map(({ traces, ...change }) => change);
  assert.ok(!JSON.stringify(changes).includes(member.id));
  assert.deepEqual(Object.keys(newcomer.traces), [member.id]);

  await member.ask("PATCH /me", { appearMode: "never" });
  const latecomer = await owner.connect();
  await settle();
  assert.ok(!JSON.stringify(latecomer.heard).includes(member.id));
});

test("a socket follows its member to another camp, and never hears one it isn't in", async () => {
  const { camp, owner, member, watcher, settle } = await watchedCamp();
  const elsewhere = await server.api.campOf(1);
  await put(elsewhere.owner, "focus");
  const mover = await member.connect();
  await mover.checkIn("focus");
  await watcher.sees(member);
  await (await server.api.logIn(member)).join(elsewhere.camp);
  await mover.hearsReason("joined");
  await mover.sees(elsewhere.owner);
  await watcher.losesSightOf(member);

  mover.heard.length = 0;
  await put(owner, "focus");
  await owner.addLog();
  await settle();
  await mover.checkIn("focus");
  assert.doesNotMatch(
    JSON.stringify(mover.heard),
    new RegExp(`${owner.id}|${camp.id}`),
  );
  assert.ok(!JSON.stringify(watcher.heard).includes(elsewhere.owner.id));
  await assertRefused(
    owner.send(`GET /camps/${camp.id}/members/${member.id}`),
    404,
    "member_not_found",
  );
});

test("signing out takes the animal away at once", async () => {
  const { member, watcher } = await watchedCamp();
  await put(member, "focus", { until: fromNow(HOUR) });
  await watcher.sees(member);
  await member.ask("POST /auth/logout");
  await watcher.losesSightOf(member);
});

test("a device that idles or leaves doesn't disturb the animal that another has working", async () => {
  const { member, card } = await watchedCamp();
  const tablet = await server.api.logIn(member);
  await put(tablet, "idle");
  await put(member, "focus", { until: fromNow(HOUR) });
  for (const more of [{}, { isLeaving: true }]) {
    await put(tablet, "idle", more);
    assert.equal((await card()).state, "focus");
  }
  await put(tablet, "break");
  assert.equal((await card()).state, "break");
  await member.ask("POST /auth/logout");
  assert.equal((await card()).state, "break");
});

test("a rest's hold outlasts the sync of the finish before it", async () => {
  const { member, card } = await watchedCamp();
  const finishedAt = server.clock.now() - SECOND;
  await put(member, "break", { until: fromNow(5 * MINUTE) });
  await member.sync([
    sentSession([
      ["start", finishedAt - MINUTE],
      ["finish", finishedAt],
    ]),
  ]);
  assert.equal((await card()).state, "break");
});

test("a socket that can only poll is in its camp, and is dropped when the server stops", async () => {
  const { owner, member, watcher } = await watchedCamp();
  const poller = createSocket(server.address, member.token, {
    transports: ["polling"],
  });
  await poller.entered;
  assert.deepEqual(await poller.socket.emitWithAck("connection:check"), {});
  await poller.checkIn("focus");
  await watcher.sees(member);
  await put(owner, "break");
  await poller.sees(owner);
  await server.restart();
  await waitUntil(() => poller.socket.disconnected);
});
