import assert from "node:assert/strict";
import { test } from "node:test";

import { MINUTE } from "../../rules/time/units.js";
import { tokyo } from "../support/sessions.js";
import { assertAccessible } from "./support/access.js";
import { withServerAndPhones } from "./support/member.js";
import { eventually } from "./support/phone.js";
import { storedEventKinds, storedSessions } from "./support/storage.js";

const { server, open } = withServerAndPhones();

async function reopenAt({ page }, time) {
  await page.goto(`${server.address}/health`);
  await page.clock.setSystemTime(tokyo(time));
  await page.goto(server.address);
}

test("a whole automatic set runs with the page closed at each turn", async () => {
  const phone = await open({ time: tokyo("09:00") });
  await phone.tap("Timer setup");
  for (const name of [
    "Start rests automatically",
    "Start sessions automatically",
  ])
    await phone.page.getByRole("switch", { name }).click();
  await assertAccessible(phone.page);
  await phone.tap("Close");
  await phone.tap("Start");
  await eventually(async () =>
    assert.deepEqual(await storedEventKinds(phone.page), [["start"]]),
  );
  for (const [time, title, pips] of [
    ["09:27", "Resting", /^1 of 4/],
    ["09:32", "Focusing", /^Session 2 of 4/],
    ["09:57", "Resting", /^2 of 4/],
    ["10:02", "Focusing", /^Session 3 of 4/],
    ["10:27", "Resting", /^3 of 4/],
    ["10:32", "Focusing", /^Session 4 of 4/],
    ["11:05", "Resting", /^4 of 4/],
    ["11:30", "Rest is over", /^4 of 4/],
  ]) {
    await reopenAt(phone, time);
    await phone.sees(title);
    await phone.isNamed("set-pips", pips);
  }
  await phone.shows("today-minutes", "100 / 60 min");
  await phone.sees("3 sessions began while you were away: 09:30, 10:00, 10:30");
  await assertAccessible(phone.page);
  await phone.tap("Discard");
  await phone.shows("today-minutes", "25 / 60 min");
  await eventually(async () => {
    const sessions = await storedSessions(phone.page);
    assert.equal(sessions.filter(({ deletedAt }) => !deletedAt).length, 1);
  });
});

test("a supplied preset brings its set, minutes can be added, and a break shows the focus left", async () => {
  const phone = await open({ time: tokyo("09:00") });
  await phone.tap("Timer setup");
  await phone.tap("Use 50/10: 50 min, 10 min break");
  await phone.tap("Close");
  await phone.tap("Start");
  await phone.isNamed("set-pips", /^Session 1 of 3/);
  await phone.tap("Add 5 minutes");
  await phone.shows("timer-digits", /^54:\d\d$/);
  await phone.page.clock.fastForward(10 * MINUTE);
  await phone.tap("Break");
  await phone.sees(/^44:\d\d of focus left$/);
});
