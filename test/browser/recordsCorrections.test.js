import assert from "node:assert/strict";
import { test } from "node:test";

import { HOUR } from "../../rules/time/units.js";
import { sessionOf, tokyo } from "../support/sessions.js";
import { assertAccessible } from "./support/access.js";
import { withServerAndPhones } from "./support/member.js";
import { eventually } from "./support/phone.js";
import { storing } from "./support/storage.js";

const { server, open, openAs } = withServerAndPhones({ at: tokyo("12:00") });

const hourFrom = (time) =>
  sessionOf({ start: tokyo(time), end: tokyo(time) + HOUR });

async function recordsOf(sessions, options) {
  const phone = await open({
    time: tokyo("12:00"),
    prepare: storing(server.address, { sessions }),
    ...options,
  });
  await phone.tap("Records");
  return phone;
}

async function fill(phone, fields) {
  for (const [name, text] of Object.entries(fields))
    await phone.field(name).fill(text);
}

test("an untimed session is added once on a double tap, never over another or in the future, and can be undone", async () => {
  const phone = await recordsOf([hourFrom("09:00")]);
  await phone.tap("Add session");
  await fill(phone, {
    Subject: "Maths",
    "Start time": "9:30",
    "End time": "11",
  });
  await phone.tap("Add session");
  await phone.sees("That overlaps the session from 09:00 to 10:00");
  await assertAccessible(phone.page);
  await fill(phone, { "Start time": "23:30", "End time": "0:40" });
  await phone.sees("The start can’t be in the future");
  await phone.tap("Previous date");
  await phone.shows(
    "session-preview",
    "23:30 – 00:40 (+1): 1 h 10 min of focus",
  );
  await phone.button("Add session").last().dblclick();
  await phone.sees(/Maths.*1 h 10 minAdded/);
  await phone.counts("session-row", 2);
  await phone.shows("bar-chart-reading", "Today: 1 h 40 min, goal 1 h");
  await phone.tap("Undo");
  await phone.shows("period-total", "1 h");
});

test("a start and breaks are edited, reach the server, and are undone one by one", async () => {
  const member = await server.api.register();
  const phone = await openAs(member, {
    time: server.clock.now(),
    contents: { sessions: [hourFrom("09:00")] },
  });
  async function edit(change, total) {
    await phone.page.getByTestId("session-row").click();
    await change();
    await phone.tap("Save");
    await phone.shows("period-total", total);
  }
  await phone.tap("Records");
  await edit(async () => {
    await phone.tap("Add a break");
    await fill(phone, {
      "Start time": "8:30",
      "Break 1 from": "9",
      "Break 1 until": "9:10",
    });
    await assertAccessible(phone.page);
  }, "1 h 20 min");
  await edit(() => fill(phone, { "Break 1 until": "9:20" }), "1 h 10 min");
  await eventually(async () => {
    const [{ events }] = (await member.sync([])).sessions;
    assert.deepEqual(
      events.map(({ at }) => Date.parse(at)),
      ["08:30", "09:00", "09:20", "10:00"].map(tokyo),
    );
  });
  await edit(() => phone.tap("Remove break 1"), "1 h 30 min");
  for (const total of ["1 h 10 min", "1 h 20 min", "1 h"]) {
    await phone.tap("Undo");
    await phone.shows("period-total", total);
  }
});

test("sessions that two devices made at once say that they overlap", async () => {
  const phone = await recordsOf([hourFrom("09:00"), hourFrom("09:30")]);
  await phone.sees("09:00 – 10:00 · overlaps another");
  await phone.shows("period-total", "1 h 30 min");
});

test("a first week names no shortfall, and counts from the first session", async () => {
  const phone = await recordsOf([hourFrom("2027-01-11T09:00")]);
  await phone.shows("week-status", "Not reached yet: your first week");
  await phone.shows("period-average", "30 min");
  await phone.sees("1 of 2");
});

test("a year shows its months and all time, and opens a month", async () => {
  const dates = ["2019-05-01", "2026-03-10", "2026-12-31", "2027-01-04"];
  const phone = await recordsOf(dates.map((date) => hourFrom(`${date}T23:30`)));
  await phone.shows("week-status", "Not reached: 7 h short");
  await phone.tap("Year");
  await phone.shows("period-total", "1 h 30 min");
  await phone.shows("lifetime-total", "4 h");
  await phone.sees("1 May 2019");
  await assertAccessible(phone.page);
  await phone.tap("Previous year");
  await phone.shows("bar-chart-reading", "December 2026: 30 min");
  await phone.tap("Open December 2026");
  await phone.shows("period", "December 2026");
});

for (const [locale, week, times] of [
  ["en-US", "Jan 6 – Jan 12", "9:00 am – 10:00 am"],
  ["de-DE", "6. Jan. – 12. Jan.", "09:00 – 10:00"],
  ["ja-JP", "1月6日 – 1月12日", "09:00 – 10:00"],
])
  test(`dates and times follow ${locale}`, async () => {
    const phone = await recordsOf([hourFrom("09:00")], { locale });
    await phone.shows("period", week);
    await phone.sees(times);
  });

test("a running session's start and break are corrected, and it runs on", async () => {
  const phone = await open({ time: tokyo("12:00") });
  await phone.tap("Start");
  await phone.page.clock.fastForward("05:00");
  await phone.tap("Break");
  await phone.page.clock.fastForward("06:00");
  await phone.tap("Records");
  await phone.page.getByTestId("session-row").click();
  await fill(phone, { "Start time": "11:30" });
  await phone.shows("session-preview", /35 min of focus.*saving finishes it/);
  await fill(phone, { "Start time": "11:50" });
  await phone.tap("Save");
  await phone.shows("session-row", /Since 11:50.*15 minOn break/);
  await phone.page.getByTestId("session-row").click();
  await fill(phone, { "Break 1 until": "12:08" });
  await phone.tap("Save");
  await phone.shows("session-row", /18 minRunning/);
  await phone.tap("Undo");
  await phone.shows("session-row", /15 minOn break/);
});

test("Return leads through a new session's times, a break left blank is dropped, and Save is in view on a small phone", async () => {
  const viewport = { width: 320, height: 568 };
  const phone = await recordsOf([], { viewport });
  async function typePair(first, second) {
    await phone.page.locator(":focus").fill(first);
    await phone.page.keyboard.press("Enter");
    await phone.page.locator(":focus").fill(second);
  }
  await phone.tap("Add session");
  await phone.field("Subject").fill("Maths");
  await phone.tap("Add a break");
  await typePair("10", "1015");
  await phone.tap("Add a break");
  await phone.field("Start time").focus();
  await typePair("9", "1130");
  await phone.page.keyboard.press("Enter");
  await phone.shows("period-total", "2 h 15 min");

  await phone.page.getByTestId("session-row").click();
  await phone.tap("Remove break 1");
  const { y, height } = await phone.button("Save").boundingBox();
  assert.ok(y + height <= viewport.height);
});

for (const locale of ["ar-EG", "fa-IR", "th-TH"])
  test(`in ${locale} every weekday has its label, and a date leaves its line's words in order`, async () => {
    const viewport = { width: 320, height: 568 };
    const phone = await recordsOf([hourFrom("09:00")], { locale, viewport });
    const chart = phone.page.getByTestId("bar-chart").locator("..");
    const labels = chart.locator("svg").getByText(/^\D+$/);
    await labels.first().waitFor();
    assert.equal(await labels.count(), 7);
    await phone.tap("Year");
    await phone.shows("bar-chart-reading", /: 1 h$/);
    const direction = await phone.page
      .getByTestId("bar-chart-reading")
      .evaluate((line) => getComputedStyle(line).direction);
    assert.equal(direction, "ltr");
  });
