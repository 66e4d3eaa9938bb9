import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY, SECOND } from "../../rules/time/units.js";
import { createStandIn } from "../../services/standIn/createStandIn.js";
import { playScript, sampleTables } from "../../services/standIn/script.js";
import { worthKeeping } from "../../services/standIn/tables.js";
import { createContractClient } from "./support/contractClient.js";
import { NOON } from "./support/suite.js";

function openDemo(tables = sampleTables(Date.parse(NOON))) {
  const clock = { time: Date.parse(NOON), now: () => clock.time };
  const standIn = createStandIn({ tables, now: clock.now, play: playScript });
  return {
    tables,
    clock,
    ...createContractClient({ ...standIn, clock }),
  };
}

test("scripted members work, rest and go, and light their fire each day", async () => {
  const { stranger, register, clock } = openDemo();
  const visitor = await register();
  const {
    camps: [camp],
  } = await stranger.ask("GET /camps", { query: { q: "lantern" } });
  await visitor.ask("POST /camps/:id/join", camp);
  const states = new Set();
  for (let step = 0; step < 12; step++) {
    clock.time += 20 * SECOND;
    const { member } = await visitor.ask("GET /camps/:id/members/:userId", {
      id: camp.id,
      userId: camp.ownerId,
    });
    states.add(member.state);
  }
  assert.deepEqual(states, new Set(["focus", "break", "idle", null]));
  clock.time += DAY;
  const day = await visitor.ask("GET /camps/:id/footprints", camp);
  assert.deepEqual([day.footprints.length, day.earlierDate], [2, "2027-01-12"]);
});

test("the quiet camp has its traces at any hour", async () => {
  const { stranger, register, closeSockets } = openDemo();
  const visitor = await register();
  const {
    camps: [camp],
  } = await stranger.ask("GET /camps", { query: { q: "early" } });
  await visitor.ask("POST /camps/:id/join", camp);
  const { traces } = await visitor.listen().hears(({ isFull }) => isFull);
  closeSockets();
  assert.equal(traces.length, 5);
});

test("a visitor's camp gets members, and a banned one stays out", async () => {
  const { id, owner } = await openDemo().campOf(1);
  const before = await owner.ask("GET /camps/:id/members", { id });
  const { userId } = before.members.find(
    (member) => member.userId !== owner.id,
  );
  await owner.ask("POST /camps/:id/ban", { id, userId });
  const after = await owner.ask("GET /camps/:id/members", { id });
  assert.deepEqual([before.members.length, after.members.length], [3, 2]);
});

test("what is kept across a restart is enough for tonight's log", async () => {
  const first = openDemo();
  const { owner } = await first.campOf(1);
  await owner.focusFor(60);
  const kept = JSON.stringify(worthKeeping(first.tables, first.clock.now()));
  const second = openDemo(JSON.parse(kept));
  const { token } = await second.stranger.ask("POST /auth/login", {
    email: owner.email,
    password: "anything",
  });
  const { footprint } = await second
    .callerWith(token)
    .ask("POST /firewood", { comment: "Back" });
  assert.deepEqual(
    [footprint.userId, footprint.minutesThatDay],
    [owner.id, 60],
  );
});

test("the late camp has embers every morning, and its members spark a visitor's log", async () => {
  const { stranger, register, clock } = openDemo();
  const visitor = await register();
  const {
    camps: [camp],
  } = await stranger.ask("GET /camps", { query: { q: "owl hours" } });
  await visitor.ask("POST /camps/:id/join", camp);
  for (const days of [0, 1, 5]) {
    clock.time += days * DAY;
    const { fireLevel, lastNight } = await visitor.ask(
      "GET /camps/:id/footprints",
      {
        id: camp.id,
        query: { include: "lastNight" },
      },
    );
    assert.deepEqual(
      [fireLevel, lastNight.wasLit, lastNight.footprints.length],
      [0, true, 2],
    );
  }
  await visitor.focusFor(60);
  await visitor.ask("POST /firewood", { comment: "Done" });
  const counts = [];
  for (const seconds of [0, 10, 100, 100]) {
    clock.time += seconds * SECOND;
    counts.push((await visitor.ask("GET /me/sparks")).sparks.length);
  }
  assert.deepEqual(counts, [0, 1, 2, 2]);
});
