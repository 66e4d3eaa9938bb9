// The questions about a session that is still open, here or on another device.
import assert from "node:assert/strict";
import { test } from "node:test";

import { toExchangedSession } from "../../rules/sessions/sessionExchange.js";
import { HOUR } from "../../rules/time/units.js";
import { sessionOf, tokyo } from "../support/sessions.js";
import { assertAccessible } from "./support/access.js";
import { withServerAndPhones } from "./support/member.js";
import { eventually } from "./support/phone.js";

const { server, open, openAs } = withServerAndPhones();

/** A phone of a camp's owner, whose other device last said that it began at 09:00. */
async function secondDeviceAt(time) {
  server.clock.set(tokyo(time));
  const { owner } = await server.api.campOf(1);
  await owner.sync([toExchangedSession(sessionOf({ start: tokyo("09:00") }))]);
  return { owner, phone: await openAs(owner, { time: tokyo(time) }) };
}

async function tryToAddFirewood() {
  const { phone } = await secondDeviceAt("12:05");
  await phone.shows("today-minutes", /^185 /);
  await phone.page.getByTestId("fire").click();
  await phone.field("Comment").fill("A good day");
  await phone.tap("Add firewood");
  await phone.sees(/on another device.*count all 3 h 5 min/);
  return phone;
}

test("any device asks about a forgotten session, and its offer keeps up with the clock", async () => {
  const { owner, phone } = await secondDeviceAt("21:01");
  await phone.sees(/on another device.*confirm all 12 h 1 min/);
  await phone.page.clock.fastForward(HOUR);
  await phone.sees(/confirm all 13 h 1 min/);
  await phone.field("Length minutes").fill("3");
  await phone.tap("Trim");
  await phone.shows("today-minutes", /^3 /);
  await eventually(async () => {
    const [{ endedAt }] = (await owner.sync([])).sessions;
    assert.equal(Date.parse(endedAt), tokyo("09:03"));
  });
});

test("trimming to nothing discards the session", async () => {
  const phone = await open({ time: tokyo("09:00") });
  await phone.tap("Start");
  await phone.tap("Break");
  await phone.page.clock.setSystemTime(tokyo("22:00"));
  await phone.field("Length minutes").fill("0");
  await phone.tap("Discard");
  await phone.tap("Records");
  await phone.sees("Start your first session");
});

test("firewood asks before it counts another device's minutes, and can be called off", async () => {
  const phone = await tryToAddFirewood();
  await assertAccessible(phone.page);
  await phone.tap("Cancel");
  await phone.tap("Add firewood");
  await phone.tap("Count all");
  await phone.shows("log-bubble", /A good day/);
  await phone.page.getByTestId("fire").click();
  await phone.shows("footprint", /185 \/ 60 min/);
});

test("trimming those minutes below the goal adds no firewood", async () => {
  const phone = await tryToAddFirewood();
  await phone.field("Length minutes").fill("5");
  await phone.tap("Trim");
  await phone.sees("55 min until night");
  await phone.counts("footprint", 0);
});
