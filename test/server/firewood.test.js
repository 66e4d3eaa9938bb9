import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY, MINUTE, SECOND } from "../../rules/time/units.js";
import { assertRefused, TOKYO } from "./support/api.js";
import { finishedSession, sentSession } from "./support/sessions.js";
import { sharedServer } from "./support/suite.js";

const server = sharedServer();
const [NEW_YORK, LOS_ANGELES] = ["America/New_York", "America/Los_Angeles"];
const post = (member, more) =>
  member.send("POST /firewood", { comment: "Done", timeZone: TOKYO, ...more });

test("a log needs a camp and night, whatever minutes the client claims", async () => {
  await assertRefused(post(await server.api.register()), 409, "no_camp");
  const { owner } = await server.api.campOf(1);
  await owner.reachGoal(42);
  const refusal = await assertRefused(
    post(owner, { minutesThatDay: 600, todayMinutes: 600 }),
    409,
    "daytime",
  );
  assert.equal(refusal.minutesLeft, 18);
});

test("a day's milliseconds are summed before they are rounded", async () => {
  const { owner } = await server.api.campOf(1);
  const ends = [90, 60, 30].map(
    (minutesAgo) => server.clock.now() - minutesAgo * MINUTE,
  );
  await owner.sync(
    ends.map((end) =>
      sentSession([
        ["start", end - 1190 * SECOND],
        ["finish", end],
      ]),
    ),
  );
  await assertRefused(post(owner), 409, "daytime");
  await owner.sync([finishedSession(server.clock.now(), 40 / 60)]);
  assert.equal((await post(owner)).body.footprint.minutesThatDay, 60);
});

test("a running session counts, but for no longer than its countdown", async () => {
  const {
    owner,
    members: [member],
  } = await server.api.campOf(2);
  const events = [["start", server.clock.now() - 70 * MINUTE]];
  await owner.sync([sentSession(events)]);
  await member.sync([
    sentSession(events, { mode: "remaining", plannedMinutes: 25 }),
  ]);
  assert.equal((await post(owner)).body.footprint.minutesThatDay, 70);
  assert.equal((await post(member)).body.minutesLeft, 35);
});

test("a session without a zone is dated in the one that the phone reports", async () => {
  const { camp } = await server.api.campOf(1);
  const member = await server.api.register({ timeZone: "UTC" });
  await member.join(camp);
  await member.sync([finishedSession("2027-01-12T08:00+09:00", 60)]);
  assert.equal((await post(member)).body.footprint.date, "2027-01-12");
});

test("a footprint is a snapshot, and everyone in the camp gets it live", async () => {
  const {
    camp,
    owner,
    members: [member],
  } = await server.api.campOf(2);
  const watcher = await member.connect();
  const {
    sessions: [session],
  } = await owner.reachGoal(75);
  const { footprint, ...fire } = (await post(owner)).body;
  assert.deepEqual(
    [footprint.minutesThatDay, footprint.goalMinutes, footprint.comment],
    [75, 60, "Done"],
  );
  assert.deepEqual(fire, {
    fireLevel: 3,
    fireDate: "2027-01-12",
    logCount: 1,
    memberCount: 2,
    litNights: 1,
    totalLogs: 1,
  });
  assert.deepEqual(await watcher.hears("fire:level"), {
    campId: camp.id,
    ...fire,
    footprint,
  });

  await owner.sync([{ ...session, deletedAt: new Date(server.clock.now()) }]);
  await owner.ask("PATCH /me", { goalMinutes: 900, displayName: "Renamed" });
  assert.deepEqual(
    (await member.ask(`GET /camps/${camp.id}/footprints`)).footprints,
    [footprint],
  );
  const me = await owner.ask("GET /me");
  assert.deepEqual(
    [me.lastLogDate, me.lastFootprint],
    ["2027-01-12", footprint],
  );
});

test("fifty simultaneous posts from two phones make one log", async () => {
  const { camp, owner } = await server.api.campOf(1);
  const phones = [owner, await server.api.logIn(owner)];
  await owner.reachGoal();
  const replies = await Promise.all(
    Array.from({ length: 50 }, (_, index) =>
      post(phones[index % 2], { id: `try-${index}` }),
    ),
  );
  assert.deepEqual(replies.map(({ body }) => body.error ?? "added").sort(), [
    "added",
    ...Array(49).fill("already_added"),
  ]);
  assert.equal(
    (await owner.ask(`GET /camps/${camp.id}/footprints`)).footprints.length,
    1,
  );
});

test("a retry gives the first log, even a day later, and never another member's", async () => {
  const {
    owner,
    members: [member],
  } = await server.api.campOf(2);
  await Promise.all([owner.reachGoal(), member.reachGoal()]);
  const [first, second] = await Promise.all([
    post(owner, { id: "tap" }),
    post(owner, { id: "tap" }),
  ]);
  assert.deepEqual([first.status, first.body], [200, second.body]);
  assert.equal(
    (await post(member, { id: "tap" })).body.footprint.userId,
    member.id,
  );
  server.clock.advance(DAY);
  assert.deepEqual(
    (await post(owner, { id: "tap" })).body.footprint,
    first.body.footprint,
  );
});

test("changing or closing a camp doesn't give a second log", async () => {
  const { camp, owner } = await server.api.campOf(1);
  await owner.addLog();
  await owner.createCamp();
  await assertRefused(post(owner), 409, "already_added");
  await owner.ask(`DELETE /camps/${camp.id}`);
  await assertRefused(post(owner), 409, "already_added");
});

test("travelling west doesn't give one day twice", async () => {
  const { owner } = await server.api.campOf(1);
  await owner.ask("PATCH /me", { goalMinutes: 10 });
  async function tryAt(time, timeZone) {
    server.clock.set(time);
    await owner.sync([finishedSession(time, 10, { timeZone })]);
    const { body } = await post(owner, { timeZone });
    return body.error ?? body.footprint.date;
  }
  assert.equal(await tryAt("2027-02-10T05:30Z", NEW_YORK), "2027-02-10");
  assert.equal(await tryAt("2027-02-10T06:00Z", LOS_ANGELES), "already_added");
  assert.equal(await tryAt("2027-02-10T08:30Z", LOS_ANGELES), "already_added");
  assert.equal(await tryAt("2027-02-11T08:30Z", LOS_ANGELES), "2027-02-11");
});

test("a comment is forty visible characters in any script", async () => {
  const { owner } = await server.api.campOf(1);
  await owner.reachGoal();
  const comment = `${"あ".repeat(39)}👨‍👩‍👧‍👦`;
  await assertRefused(post(owner, { comment: `あ${comment}` }), 400, "invalid");
  await assertRefused(post(owner, { comment: " \n" }), 400, "invalid");
  await assertRefused(post(owner, { comment: "fuuuck" }), 400, "blocked_words");
  assert.equal(
    (await post(owner, { comment })).body.footprint.comment,
    comment,
  );
});

test("a log's zone becomes the account's", async () => {
  const { camp } = await server.api.campOf(1);
  const member = await server.api.register({ timeZone: "UTC" });
  await member.join(camp);
  await member.sync([finishedSession("2027-01-12T08:00+09:00", 60)]);
  await member.ask("POST /firewood", {
    comment: "Landed",
    timeZone: "Asia/Tokyo",
  });
  assert.equal((await member.ask("GET /me")).timeZone, "Asia/Tokyo");
});

test("a session whose times were corrected counts on its new day", async () => {
  const { owner } = await server.api.campOf(1);
  const id = "misdated";
  await owner.sync([finishedSession("2026-12-12T11:00+09:00", 60, { id })]);
  await owner.sync([
    finishedSession("2027-01-12T11:00+09:00", 60, {
      id,
      updatedAt: "2027-01-12T02:30:00.000Z",
    }),
  ]);
  const { footprint } = await owner.ask("POST /firewood", { comment: "Fixed" });
  assert.equal(footprint.minutesThatDay, 60);
});

test("a member's own dates are those of the camp that they ask about", async () => {
  const [first, second] = [
    await server.api.campOf(2),
    await server.api.campOf(1),
  ];
  const [member] = first.members;
  await member.addLog();
  await member.join(second.camp);
  const { myDates } = await member.ask(
    `GET /camps/${second.camp.id}/footprints`,
  );
  assert.deepEqual(myDates, []);
});
