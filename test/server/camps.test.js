import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY } from "../../rules/time/units.js";
import { assertRefused } from "./support/api.js";
import { sharedServer } from "./support/suite.js";

const server = sharedServer();
const campOfMember = async (member) => (await member.ask("GET /me")).camp;
const registerMany = (length) =>
  Promise.all(Array.from({ length }, () => server.api.register()));

test("creating a camp joins it, and only its owner sees the invite code", async () => {
  const { camp, owner, members } = await server.api.campOf(2, {
    purpose: "Exams",
  });
  const { inviteCode, ...shared } = camp;
  assert.match(inviteCode, /^\w{10}$/);
  assert.deepEqual(shared, {
    id: camp.id,
    name: "Pine Hollow",
    purpose: "Exams",
    description: "",
    ownerId: owner.id,
    isPublic: true,
    memberCap: 200,
    timeZone: "Asia/Tokyo",
    fireLevel: 0,
    fireDate: "2027-01-12",
    logCount: 0,
    memberCount: 1,
    litNights: 0,
    totalLogs: 0,
  });
  assert.deepEqual(await campOfMember(members[0]), {
    ...shared,
    memberCount: 2,
  });
});

test("an owner has three camps at most, even when asking for more at once", async () => {
  const owner = await server.api.register();
  await owner.buyRight();
  const replies = await Promise.all(
    Array.from({ length: 6 }, () =>
      owner.send("POST /camps", { name: "Again" }),
    ),
  );
  assert.equal(
    replies.filter(({ body }) => body.error === "too_many_camps").length,
    3,
  );
  const { ownedCamps } = await owner.ask("GET /me");
  assert.deepEqual(
    ownedCamps.map(({ memberCount }) => memberCount),
    [0, 0, 1],
  );
  await owner.ask(`DELETE /camps/${ownedCamps[0].id}`);
  await owner.createCamp();
});

test("twenty joins racing for the last seat admit one", async () => {
  const { camp, owner } = await server.api.campOf(2, { memberCap: 3 });
  const racers = await registerMany(20);
  const replies = await Promise.all(
    racers.map(({ send }) => send(`POST /camps/${camp.id}/join`)),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [
    200,
    ...Array(19).fill(409),
  ]);
  assert.deepEqual(replies.find(({ status }) => status === 409).body, {
    error: "camp_full",
    message: "This camp is full",
  });
  assert.equal(
    (await owner.ask(`GET /camps/${camp.id}/members`)).members.length,
    3,
  );
  assert.equal((await owner.join(camp)).camp.memberCount, 3);
});

test("a refused switch leaves a member where they were, and an accepted one moves them", async () => {
  const [home, full, open] = [
    await server.api.campOf(2),
    await server.api.campOf(2, { memberCap: 2 }),
    await server.api.campOf(1),
  ];
  const [member] = home.members;
  await assertRefused(
    member.send(`POST /camps/${full.camp.id}/join`),
    409,
    "camp_full",
  );
  assert.equal((await campOfMember(member)).id, home.camp.id);
  await member.join(open.camp);
  assert.equal((await campOfMember(member)).memberCount, 2);
  assert.equal((await campOfMember(home.owner)).memberCount, 1);
});

test("members crossing between two camps at once end up in one each, counted rightly", async () => {
  const [east, west] = [await server.api.campOf(6), await server.api.campOf(6)];
  const movers = [...east.members, ...west.members];
  await Promise.all(
    movers.flatMap((member) =>
      [east, west, east, west].map(({ camp }) => member.join(camp)),
    ),
  );
  const homes = await Promise.all(
    [east.owner, west.owner, ...movers].map(campOfMember),
  );
  for (const { id, memberCount } of homes)
    assert.equal(memberCount, homes.filter((home) => home.id === id).length);
});

test("a private camp takes its invite code as people type it, until the code is replaced", async () => {
  const { camp, owner } = await server.api.campOf(1, { isPublic: false });
  const [early, late] = await registerMany(2);
  await assertRefused(
    early.send(`GET /camps/${camp.id}`),
    403,
    "invite_needed",
  );
  await assertRefused(
    early.send(`POST /camps/${camp.id}/join`),
    403,
    "invite_needed",
  );
  assert.deepEqual(await early.ask(`POST /camps/${camp.id}/leave`), {
    camp: null,
  });
  const inviteCode =
    ` ${camp.inviteCode.slice(0, 5)}-${camp.inviteCode.slice(5)} `.toLowerCase();
  assert.equal(
    (await early.ask("POST /camps/join", { inviteCode })).camp.id,
    camp.id,
  );

  const renewed = await owner.ask(`POST /camps/${camp.id}/invite-code`);
  await assertRefused(
    late.send("POST /camps/join", { inviteCode }),
    404,
    "unknown_invite_code",
  );
  await assertRefused(
    late.send(`POST /camps/${camp.id}/join`, { inviteCode }),
    403,
    "invite_needed",
  );
  await late.join(renewed.camp);
});

test("an edit changes what it names, reaches members live, and can't shrink the cap below them", async () => {
  const { camp, owner, members } = await server.api.campOf(3, {
    purpose: "Exams",
  });
  const watcher = await members[0].connect();
  await assertRefused(
    owner.send(`PATCH /camps/${camp.id}`, { memberCap: 2 }),
    400,
    "cap_too_low",
  );
  const edited = await owner.ask(`PATCH /camps/${camp.id}`, {
    name: "Birch",
    memberCap: 3,
    timeZone: "UTC",
  });
  assert.deepEqual(edited.camp, {
    ...camp,
    name: "Birch",
    memberCap: 3,
    memberCount: 3,
  });
  await watcher.hearsReason("camp_edited");
});

test("a ban takes effect at once, outlasts leaving, and ends with an unban", async () => {
  const {
    camp,
    owner,
    members: [member],
  } = await server.api.campOf(2, { name: "Banishers" });
  const [banned, watcher] = [await member.connect(), await owner.connect()];
  await banned.checkIn("focus");
  await watcher.sees(member);
  await owner.ask(`POST /camps/${camp.id}/ban`, { userId: member.id });

  assert.equal((await banned.hearsReason("banned")).campId, camp.id);
  await banned.hears("presence:list", ({ campId }) => campId === null);
  await watcher.losesSightOf(member);
  assert.equal(await campOfMember(member), null);
  assert.deepEqual((await member.ask("GET /camps?q=banishers")).camps, []);
  await member.ask(`POST /camps/${camp.id}/leave`);
  await assertRefused(
    member.send("POST /camps/join", { inviteCode: camp.inviteCode }),
    403,
    "banned",
  );
  const lists = await owner.ask(`GET /camps/${camp.id}/members`);
  assert.deepEqual(
    [lists.members[0].userId, lists.banned[0].userId],
    [owner.id, member.id],
  );

  await owner.ask(`POST /camps/${camp.id}/unban`, { userId: member.id });
  assert.equal((await member.ask("GET /camps?q=banishers")).camps.length, 1);
  await member.join(camp);
  await assertRefused(
    owner.send(`POST /camps/${camp.id}/ban`, { userId: owner.id }),
    400,
    "yourself",
  );
});

test("closing a camp sends its members to the meadow, and says why", async () => {
  const {
    camp,
    owner,
    members: [member],
  } = await server.api.campOf(2);
  const watcher = await member.connect();
  await owner.ask(`DELETE /camps/${camp.id}`);
  await watcher.hearsReason("camp_closed");
  assert.equal(await campOfMember(member), null);
});

test("when the right lapses the camp runs on", async () => {
  const { camp, owner } = await server.api.campOf(1);
  server.clock.advance(31 * DAY);
  await assertRefused(
    owner.send(`PATCH /camps/${camp.id}`, { name: "Late" }),
    403,
    "owner_right_needed",
  );
  const member = await server.api.register();
  await member.join(camp);
  assert.equal((await member.addLog()).fireLevel, 3);
});
