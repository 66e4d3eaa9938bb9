// One account's timer on two devices.
import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";

import { MINUTE } from "../../rules/time/units.js";
import { tokyo } from "../support/sessions.js";
import { withServerAndPhones } from "./support/member.js";
import { eventually } from "./support/phone.js";

const { server, openAs } = withServerAndPhones();
beforeEach(() => server.clock.set(tokyo("12:00")));

/** The tablet's clock is four minutes slow. */
async function twoDevices() {
  const { owner } = await server.api.campOf(1);
  const laptop = await openAs(owner, { time: server.clock.now() });
  const tablet = await openAs(await server.api.logIn(owner), {
    time: server.clock.now() - 4 * MINUTE,
  });
  async function pass(minutes) {
    server.clock.advance(minutes * MINUTE);
    for (const { page } of [laptop, tablet])
      await page.clock.fastForward(minutes * MINUTE);
  }
  return { owner, laptop, tablet, pass };
}

const offers = (device, name) => device.button(name).waitFor();

test("two devices work one session, with one offline in between", async () => {
  const { owner, laptop, tablet, pass } = await twoDevices();
  await laptop.tap("Start");
  await offers(tablet, "Break");
  await tablet.page.reload();
  await tablet.shows("timer-digits", /^24:/);

  await laptop.context.setOffline(true);
  await pass(10);
  await tablet.tap("Break");
  await pass(10);
  await tablet.tap("Resume");
  await pass(6);
  await offers(laptop, "Start again");

  await laptop.context.setOffline(false);
  for (const device of [laptop, tablet])
    await device.shows("timer-digits", /^0?8:/);
  await laptop.tap("Finish");
  for (const device of [laptop, tablet]) {
    await offers(device, "Start again");
    await device.shows("today-minutes", /^16 /);
  }
  await eventually(async () => {
    const { sessions } = await owner.sync([]);
    assert.deepEqual(
      sessions.map(({ events }) => events.map(({ kind }) => kind)),
      [["start", "breakStart", "breakEnd", "finish"]],
    );
  });
});

test("firewood asks about a countdown that only a silent device could vouch for", async () => {
  const { owner, laptop, tablet, pass } = await twoDevices();
  await owner.ask("PATCH /me", { goalMinutes: 20 });
  await laptop.tap("Start");
  await offers(tablet, "Break");
  await laptop.context.setOffline(true);
  await pass(30);
  await offers(tablet, "Start again");
  await tablet.page.getByTestId("fire").click();
  await tablet.field("Comment").fill("A good day");
  await tablet.tap("Add firewood");
  await tablet.sees(/on another device.*count all 25 min/);
  await tablet.tap("Count all");
  await tablet.shows("log-bubble", /A good day/);
});

test("an edit of a session that the other device deletes meanwhile isn't lost", async () => {
  const { laptop, tablet, pass } = await twoDevices();
  await laptop.tap("Start");
  await pass(30);
  for (const device of [laptop, tablet]) {
    await offers(device, "Start again");
    await device.tap("Records");
    await device.page.getByTestId("session-row").click();
  }
  await laptop.field("Subject").fill("Latin");
  await tablet.tap("Delete session");
  await laptop.sees("Deleted on another device");
  await laptop.button("Bring back").dblclick();
  await laptop.tap("Save");
  await tablet.shows("session-row", /Latin.*25 min/);
});
