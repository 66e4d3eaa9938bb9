import assert from "node:assert/strict";
import { test } from "node:test";

import { MINUTE } from "../../rules/time/units.js";
import { tokyo } from "../support/sessions.js";
import { assertAccessible } from "./support/access.js";
import { withServerAndPhones } from "./support/member.js";

const { server, openAs } = withServerAndPhones();

test("an evening from 20:00 until 01:36 earns its night and its log", async () => {
  server.clock.set(tokyo("20:00"));
  const { owner } = await server.api.campOf(1);
  await owner.ask("PATCH /me", { goalMinutes: 300 });
  const phone = await openAs(owner, { time: server.clock.now() });
  await phone.tap("Settings");
  await phone.shows("day-end", "midnight");
  assert.ok(await phone.button("End my day earlier").isDisabled());
  await phone.button("End my day later").dblclick();
  await phone.shows("day-end", "02:00");
  await assertAccessible(phone.page);
  await phone.tap("Go back");

  await phone.tap("Timer setup");
  await phone.tap("Count up");
  await phone.tap("Close");
  await phone.tap("Start");
  server.clock.advance(336 * MINUTE);
  await phone.page.clock.fastForward(336 * MINUTE);
  await phone.tap("Finish");
  await phone.shows("today-minutes", "336 / 300 min");
  await phone.isNamed("sky", /^Night/);

  await phone.page.getByTestId("fire").click();
  await phone.field("Comment").fill("A long evening");
  await phone.tap("Add firewood");
  await phone.shows("log-bubble", /A long evening/);
  const { lastFootprint } = await owner.ask("GET /me");
  assert.deepEqual(
    [lastFootprint.date, lastFootprint.minutesThatDay],
    ["2027-01-12", 336],
  );

  await phone.tap("Records");
  await phone.tap("Day");
  await phone.sees("20:00 – 01:36");
  const chart = phone.page.getByTestId("bar-chart");
  const { width } = await chart.boundingBox();
  await chart.click({ position: { x: width - 4, y: 80 } });
  await phone.shows("bar-chart-reading", /^01:00 – 02:00: 3\d min/);
});
