import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY, MINUTE } from "../../rules/time/units.js";
import { sharedServer } from "./support/suite.js";

const server = sharedServer();

test("1, 49, 50 and 100 logs of 200 give levels 1, 1, 2 and 3", async () => {
  const { members } = await server.api.campOf(200);
  const levels = [0];
  for (const member of members.slice(0, 100))
    levels.push((await member.addLog()).fireLevel);
  assert.deepEqual(
    [1, 49, 50, 99, 100].map((logs) => levels[logs]),
    [1, 1, 2, 2, 3],
  );
});

test("the level is right at once after a log, join, leave and ban", async () => {
  const {
    camp,
    owner,
    members: [first, second],
  } = await server.api.campOf(4);
  const watcher = await owner.connect();
  await Promise.all([first.addLog(), second.addLog()]);
  await watcher.hears("fire:level", ({ fireLevel }) => fireLevel === 3);
  async function expectLevel(change, level) {
    watcher.heard.length = 0;
    assert.equal((await change()).camp.fireLevel, level);
    await watcher.hears("fire:level", ({ fireLevel }) => fireLevel === level);
  }
  await expectLevel(async () => (await server.api.register()).join(camp), 2);
  await expectLevel(
    () => owner.ask(`POST /camps/${camp.id}/ban`, { userId: first.id }),
    2,
  );
  await expectLevel(() => second.ask(`POST /camps/${camp.id}/leave`), 0);
  const { footprints } = await owner.ask(`GET /camps/${camp.id}/footprints`);
  assert.deepEqual(
    footprints.map(({ userId }) => userId),
    [second.id],
  );
  await expectLevel(() => second.join(camp), 2);
});

test("a camp in Tokyo with a member in Los Angeles keeps both calendars", async () => {
  const { camp, owner } = await server.api.campOf(1);
  const traveller = await server.api.register({
    timeZone: "America/Los_Angeles",
  });
  await traveller.join(camp);
  const watcher = await owner.connect();
  const datesOf = ({ footprint, logCount }) => [
    footprint.date,
    footprint.campDate,
    logCount,
  ];
  assert.deepEqual(datesOf(await traveller.addLog()), [
    "2027-01-11",
    "2027-01-12",
    1,
  ]);

  server.clock.set("2027-01-12T02:00-08:00");
  assert.deepEqual(datesOf(await traveller.addLog()), [
    "2027-01-12",
    "2027-01-12",
    1,
  ]);
  assert.deepEqual(datesOf(await owner.addLog()), [
    "2027-01-12",
    "2027-01-12",
    2,
  ]);

  server.clock.set("2027-01-13T00:00+09:00");
  assert.deepEqual(
    await watcher.hears("fire:level", ({ fireLevel }) => fireLevel === 0),
    {
      campId: camp.id,
      fireLevel: 0,
      fireDate: "2027-01-13",
      logCount: 0,
      memberCount: 2,
      litNights: 1,
      totalLogs: 3,
    },
  );
  server.clock.advance(61 * MINUTE);
  await assert.rejects(traveller.addLog(), /already_added/);
  assert.deepEqual(datesOf(await owner.addLog()), [
    "2027-01-13",
    "2027-01-13",
    1,
  ]);
});

test("the fire survives a restart, and is out if midnight passed meanwhile", async () => {
  const { owner } = await server.api.campOf(1);
  const levelOnEntering = async () =>
    (await (await owner.connect()).hears("presence:list")).fire.fireLevel;
  await owner.addLog();
  await server.restart();
  assert.equal(await levelOnEntering(), 3);
  await server.stop();
  server.clock.advance(DAY);
  await server.start();
  assert.equal(await levelOnEntering(), 0);
});

test("footprints page through the days that have some, each with the fire it had", async () => {
  const {
    camp,
    owner,
    members: [member],
  } = await server.api.campOf(2);
  await owner.addLog("First");
  server.clock.advance(MINUTE);
  await member.addLog("Second");
  server.clock.advance(3 * DAY);
  await member.addLog("Later");
  for (let joins = 0; joins < 3; joins++)
    await (await server.api.register()).join(camp);
  async function page(date) {
    const { footprints, fireLevel, earlierDate, laterDate, myDates } =
      await owner.ask(`GET /camps/${camp.id}/footprints?date=${date}`);
    assert.deepEqual(myDates, ["2027-01-12"]);
    return [
      footprints.map(({ comment }) => comment),
      fireLevel,
      earlierDate,
      laterDate,
    ];
  }
  assert.deepEqual(await page(""), [["Later"], 1, "2027-01-12", null]);
  assert.deepEqual(await page("2027-01-12"), [
    ["Second", "First"],
    3,
    null,
    "2027-01-15",
  ]);
  assert.deepEqual(await page("2027-01-13"), [
    [],
    0,
    "2027-01-12",
    "2027-01-15",
  ]);
});
