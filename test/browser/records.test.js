import assert from "node:assert/strict";
import { test } from "node:test";

import { toExchangedSession } from "../../rules/sessions/sessionExchange.js";
import { addDays } from "../../rules/time/calendar.js";
import { MINUTE } from "../../rules/time/units.js";
import { longHistory, sessionOf, tokyo } from "../support/sessions.js";
import { assertAccessible } from "./support/access.js";
import { withServerAndPhones } from "./support/member.js";
import { eventually } from "./support/phone.js";
import { storing } from "./support/storage.js";

const { server, open, openAs } = withServerAndPhones({ at: tokyo("12:00") });

async function recordsOf(sessions, options) {
  const phone = await open({
    time: tokyo("12:00"),
    prepare: storing(server.address, { sessions }),
    ...options,
  });
  await phone.tap("Records");
  return phone;
}

function weekOf(minutes) {
  return minutes.flatMap((length, index) => {
    const start = tokyo(`${addDays("2027-01-06", index)}T09:00`);
    return length ? [sessionOf({ start, end: start + length * MINUTE })] : [];
  });
}

async function setEnd(phone, time, row = 0) {
  await phone.page.getByTestId("session-row").nth(row).click();
  await phone.field("End time").fill(time);
  await phone.tap("Save");
}

async function deleteSession(phone) {
  await phone.page.getByTestId("session-row").first().click();
  await phone.tap("Delete session");
}

async function tapChart(phone, testId, placeIn) {
  const chart = phone.page.getByTestId(testId);
  await chart.click({ position: placeIn((await chart.boundingBox()).width) });
}

test("with no data it invites a first session, which is listed while it runs", async () => {
  const phone = await recordsOf([]);
  await phone.sees("Start your first session");
  await assertAccessible(phone.page);
  await phone.tap("Go to the timer");
  await phone.tap("Start");
  await phone.tap("Records");
  await phone.page.clock.fastForward("10:00");
  await phone.shows("session-row", /10 minRunning/);
  await phone.shows("period-total", "10 min");
  await deleteSession(phone);
  await phone.sees("Start your first session");
});

test("with goals met on 4 of 7 days and an average at the goal, Week is reached; a minute less and it isn't", async () => {
  const phone = await recordsOf(weekOf([90, 90, 0, 90, 0, 30, 120]));
  await phone.tap("Week");
  await phone.shows("week-status", "Reached");
  await phone.sees("4 of 7");
  await assertAccessible(phone.page);
  await setEnd(phone, "1059");
  await phone.shows("week-status", "Not reached: 1 min short");
  await phone.shows("period-average", "59 min");
  await phone.shows("line-chart-reading", "Today: 59 min, goal 1 h");
});

test("each chart gives a value on a tap or a key, and has a spoken summary", async () => {
  const phone = await recordsOf(weekOf([70, 90, 0, 90, 0, 30, 120]));
  await phone
    .button(
      "Minutes per day. Focus on 5 days, with the goal met on 4. Best was Today, with 2 h.",
    )
    .press("Enter");
  await phone.shows("bar-chart-reading", "Yesterday: 30 min, goal 1 h");
  await tapChart(phone, "bar-chart", () => ({ x: 50, y: 80 }));
  await phone.shows("bar-chart-reading", "Wed 6 Jan: 1 h 10 min, goal 1 h");
  await tapChart(phone, "line-chart", (width) => ({ x: width * 0.58, y: 80 }));
  await phone.shows("line-chart-reading", "Wed 6 Jan: 10 min, goal 1 h");
  // The last week but one, in the fourth row of the lower band.
  await tapChart(phone, "moss-chart", (width) => ({ x: width - 19, y: 168 }));
  await phone.shows("moss-chart-reading", "Thu 7 Jan: 1 h 30 min, goal 1 h");
  await phone.tap("Open Thu 7 Jan from the moss");
  await phone.shows("bar-chart-reading", "09:00 – 10:00: 1 h");
  await phone.counts("session-row", 1);
  await assertAccessible(phone.page);
});

test("it pages back through years, as far as the first month, and returns to today", async () => {
  const phone = await recordsOf(longHistory(8, tokyo("2025-11-20T20:00")));
  await phone.sees("No sessions in this week");
  await phone.tap("Previous week");
  await phone.shows("period", "30 Dec 2026 – 5 Jan 2027");
  await phone.tap("Month");
  await assertAccessible(phone.page);
  for (let month = 0; month < 14; month++) await phone.tap("Previous month");
  await phone.shows("period", "November 2025");
  await phone.shows("period-total", "3 h 11 min");
  await phone.tap("Back to today");
  await phone.shows("period", "January 2027");
  assert.ok(await phone.button("Next month").isDisabled());
});

test("a session across midnight is one row, and its days follow each new end", async () => {
  const next = (time) => tokyo(`2027-01-13T${time}`);
  const phone = await recordsOf(
    [
      sessionOf({
        start: tokyo("23:30"),
        breaks: [[tokyo("23:50"), next("00:10")]],
        end: next("00:40"),
      }),
      sessionOf({ start: next("08:00"), end: next("08:00:20") }),
    ],
    { time: next("12:00") },
  );
  await phone.counts("session-row", 2);
  await phone.sees("23:30 – 00:40 (+1)");
  for (const [end, total, today] of [
    ["00:40", 50, 30],
    ["００：２０", 30, 10],
    ["12:05 am", 20, 0],
  ]) {
    await setEnd(phone, end, 1);
    await phone.shows("period-total", `${total} min`);
    await phone.shows("bar-chart-reading", `Today: ${today} min, goal 1 h`);
  }

  await setEnd(phone, "23:45", 1);
  await phone.shows("period-total", "15 min");
  await setEnd(phone, "00:40", 1);
  await phone.shows("period-total", "50 min");
  await phone.tap("Undo");
  await phone.shows("period-total", "15 min");
  await phone.tap("Undo");
  await phone.shows("period-total", "20 min");

  await setEnd(phone, "13:00", 1);
  await phone.sees("The end can’t be in the future");
  await assertAccessible(phone.page);
  await phone.field("End time").fill("8:01");
  await phone.sees("The next session starts at 08:00");
  await phone.tap("Previous end date");
  await phone.tap("Save");
  await phone.sees("The end must be after the start, at 23:30");
  await phone.tap("Cancel");
  await phone.shows("period-total", "20 min");
});

test("after the clocks change in spring, the session ended at 3:10 and was yesterday", async () => {
  const timeZone = "America/New_York";
  const start = Date.parse("2027-03-14T01:45-05:00");
  const phone = await recordsOf(
    [sessionOf({ start, end: start + 25 * MINUTE, timeZone })],
    { time: "2027-03-15T00:30-04:00", timezoneId: timeZone, locale: "en-US" },
  );
  await phone.tap("Day");
  await phone.shows("period-total", "0 min");
  await phone.tap("Previous day");
  await phone.shows("period", "Yesterday");
  await phone.shows("session-row", /1:45 am – 3:10 am25 min/);
});

test("a session from another zone keeps its own clock and date, and today turns over at midnight", async () => {
  const start = Date.parse("2027-01-11T22:00-05:00");
  const phone = await recordsOf(
    [
      sessionOf({
        start,
        end: start + 25 * MINUTE,
        timeZone: "America/New_York",
      }),
    ],
    { time: tokyo("23:58") },
  );
  await phone.shows("session-row", /22:00 – 22:25, New York time/);
  await phone.sees("Yesterday");
  await phone.page.clock.fastForward("03:00");
  await phone.shows("period", "7 Jan – 13 Jan");
  await phone.sees("Mon 11 Jan");
});

test("an edit, a deletion and its Undo each reach the server, and Undo survives the next sync", async () => {
  const member = await server.api.register();
  const sessions = [sessionOf({ start: tokyo("09:00"), end: tokyo("10:00") })];
  const phone = await openAs(member, {
    time: server.clock.now(),
    contents: { sessions },
  });
  const serverHas = (check) =>
    eventually(async () =>
      assert.ok(check((await member.sync([])).sessions[0])),
    );
  await phone.tap("Records");
  await setEnd(phone, "9:40");
  await serverHas(({ endedAt }) => Date.parse(endedAt) === tokyo("09:40"));
  await deleteSession(phone);
  await serverHas(({ deletedAt }) => deletedAt);
  await assertAccessible(phone.page);
  await phone.tap("Undo");
  await serverHas(({ deletedAt }) => !deletedAt);
  await phone.page.reload();
  await member.sync([
    toExchangedSession(
      sessionOf({ start: tokyo("11:00"), end: tokyo("11:05") }),
    ),
  ]);
  await phone.shows("today-minutes", /^45 /);
});

test("a session that the server won't take is explained, and still counts", async () => {
  const sessions = [sessionOf({ start: tokyo("20:00"), end: tokyo("20:25") })];
  const phone = await openAs(await server.api.register(), {
    time: tokyo("21:00"),
    contents: { sessions },
  });
  await phone.tap("Records");
  await phone.sees(/1 session kept on this phone only.*date and time/);
  await phone.shows("period-total", "25 min");
});
