import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { focusTime } from "../../rules/sessions/session.js";
import { MINUTE, SECOND } from "../../rules/time/units.js";
import { sessionOf, tokyo } from "../support/sessions.js";
import { assertAccessible } from "./support/access.js";
import { withServerAndPhones } from "./support/member.js";
import {
  notificationsShown,
  recordNotifications,
} from "./support/notifications.js";
import { eventually } from "./support/phone.js";
import {
  storedEventKinds,
  storedSessions,
  storing,
} from "./support/storage.js";

const { server, open } = withServerAndPhones();
const NINE = tokyo("09:00");

async function countUp(phone) {
  await phone.tap("Timer setup");
  await phone.tap("Count up");
  await phone.tap("Close");
}

test("a fresh install starts with one tap, and stores the start", async () => {
  const phone = await open();
  await phone.shows("timer-digits", "25:00");
  await phone.shows("today-minutes", "0 / 60 min");
  await phone.tap("Start");
  await phone.shows("timer-digits", /^24:5\d$/);
  assert.deepEqual(await storedEventKinds(phone.page), [["start"]]);
  await assertAccessible(phone.page);
});

test("a countdown goes on in the background, alerts at zero, and starts again in one tap", async () => {
  const phone = await open({ time: NINE, prepare: recordNotifications });
  await phone.tap("Start");
  await phone.setInForeground(false);
  await phone.page.clock.fastForward(10 * MINUTE);
  await phone.setInForeground(true);
  await phone.shows("timer-digits", /^(15:00|14:[345]\d)$/);
  assert.deepEqual(await notificationsShown(phone.page), []);

  await phone.page.clock.fastForward(15 * MINUTE);
  await phone.sees("25 min · 1st today");
  assert.deepEqual(await notificationsShown(phone.page), ["Session complete"]);
  await phone.tap("Start again");
  await phone.shows("timer-digits", /^24:5\d$/);
  assert.deepEqual(await storedEventKinds(phone.page), [
    ["start", "finish"],
    ["start"],
  ]);
});

test("a break is left out of a session of four events", async () => {
  const phone = await open({ time: NINE });
  for (const [button, minutes] of [
    ["Start", 10],
    ["Break", 5],
    ["Resume", 10],
    ["Finish", 0],
  ]) {
    await phone.tap(button);
    await phone.page.clock.fastForward(minutes * MINUTE);
  }
  await phone.shows("today-minutes", "20 / 60 min");
  await eventually(async () =>
    assert.deepEqual(await storedEventKinds(phone.page), [
      ["start", "breakStart", "breakEnd", "finish"],
    ]),
  );
});

test("night falls at the goal, and lifts at midnight", async () => {
  const sessions = [sessionOf({ start: tokyo("20:00"), end: tokyo("20:59") })];
  const phone = await open({
    time: tokyo("23:00"),
    prepare: storing(server.address, { sessions }),
  });
  await phone.isNamed("sky", /^Day/);
  await phone.tap("Start");
  await phone.page.clock.fastForward(2 * MINUTE);
  await phone.tap("Finish");
  await phone.isNamed("sky", /^Night/);
  await phone.sees("2 min · 2nd today");
  await assertAccessible(phone.page);

  await phone.page.clock.fastForward(60 * MINUTE);
  await phone.isNamed("sky", /^Day/);
  await phone.shows("today-minutes", "0 / 60 min");
});

test("a double tap acts once, and Start again never waits for Finish", async () => {
  const phone = await open({ time: NINE });
  // Time stands still, so that a slow machine can't stretch a double tap.
  await phone.page.clock.pauseAt(NINE + MINUTE);
  async function doubleTap(name) {
    await phone.page.clock.runFor(SECOND);
    const { x, y, width, height } = await phone.button(name).boundingBox();
    for (const wait of [120, 0]) {
      await phone.page.mouse.click(x + width / 2, y + height / 2);
      await phone.page.clock.runFor(wait);
    }
  }
  for (const name of ["Start", "Break", "Finish"]) await doubleTap(name);
  assert.equal(await phone.button("Rest").count(), 1);
  await phone.tap("Start again");
  await eventually(async () =>
    assert.deepEqual(await storedEventKinds(phone.page), [
      ["start", "breakStart", "finish"],
      ["start"],
    ]),
  );
});

test("a session survives a reload, and one forgotten overnight asks for its end", async () => {
  const phone = await open({ time: tokyo("21:00") });
  await countUp(phone);
  await phone.tap("Start");
  await phone.page.clock.fastForward(20 * MINUTE);
  await phone.page.reload();
  await phone.shows("timer-digits", /^20:/);

  await phone.page.clock.setSystemTime(tokyo("2027-01-13T09:30"));
  await phone.sees("When did this session end?");
  await assertAccessible(phone.page);
  await phone.field("Length minutes").fill("9999");
  await phone.sees(/Length must be a whole number from 0 to 7\d\d/);
  assert.ok(await phone.button("Trim").isDisabled());
  await phone.field("Length minutes").fill("45");
  await phone.tap("Trim");
  await eventually(async () => {
    const [session] = await storedSessions(phone.page);
    assert.equal(focusTime(session, Infinity), 45 * MINUTE);
  });
  await phone.shows("today-minutes", "0 / 60 min");
});

test("setup refuses lengths out of range, and keeps presets", async () => {
  const phone = await open();
  await phone.tap("Timer setup");
  await phone.field("Focus minutes").selectText();
  await phone.field("Focus minutes").pressSequentially("181");
  await phone.sees("Focus must be a whole number from 1 to 180");
  await phone.shows("timer-digits", "25:00");
  await phone.field("Focus minutes").fill(" ９０ ");
  await phone.field("Break minutes").fill("0");
  await phone.sees("Break must be a whole number from 1 to 60");
  await phone.field("Break minutes").fill("15");

  await phone.tap("Save preset");
  await phone.field("Preset name").fill("Deep work");
  await phone.tap("Save preset");
  await phone.tap("Shorten focus");
  await phone.shows("timer-digits", "1:29:00");
  await phone.tap("Edit presets");
  await phone.tap("Rename Deep work");
  await phone.field("Preset name").fill("深い集中");
  await phone.tap("Rename");
  await phone.sees("深い集中");
  await assertAccessible(phone.page);

  await phone.page.reload();
  await phone.tap("Timer setup");
  await phone.tap("Use 深い集中: 1 h 30 min, 15 min break");
  await phone.shows("timer-digits", "1:30:00");
  await phone.tap("Edit presets");
  await phone.tap("Delete 深い集中");
  await phone.tap("Delete");
  await phone.stopsSeeing("深い集中");
});

test("presets are in view as Timer setup opens, on a small phone too", async () => {
  const phone = await open({ viewport: { width: 320, height: 568 } });
  await phone.tap("Timer setup");
  const last = phone.page.getByRole("button", { name: /^Use 90\/20/ });
  await eventually(async () => {
    const { y, height } = await last.boundingBox();
    assert.ok(y + height < 568);
  });
});

test("the keyboard alone works the timer and its sheet", async () => {
  const phone = await open();
  const { press } = phone;
  await press("Timer setup");
  await press("Lengthen focus");
  await phone.page.keyboard.press("Escape");
  await press("Start");
  await phone.shows("timer-digits", /^25:5\d$/);
  await sleep(300);
  await press("Finish");
  await phone.sees("1st today");
});

for (const [width, height] of [
  [320, 568],
  [360, 640],
]) {
  test(`the longest digits and the controls fit at ${width} × ${height}`, async () => {
    const phone = await open({ time: NINE, viewport: { width, height } });
    await countUp(phone);
    await phone.tap("Start");
    await phone.page.clock.fastForward(11.9 * 60 * MINUTE);
    await phone.shows("timer-digits", /^11:54:/);
    const { textWidth, dialWidth } = await phone.page
      .getByTestId("timer-digits")
      .evaluate(async (node) => {
        await document.fonts.ready;
        const range = document.createRange();
        range.selectNodeContents(node);
        return {
          textWidth: range.getBoundingClientRect().width,
          dialWidth: node.parentElement.offsetWidth,
        };
      });
    assert.ok(textWidth < dialWidth - 20, `${textWidth} in ${dialWidth}`);
    await phone.tap("Break");
    await phone.tap("Finish");
    await phone.sees("11 h 54 min · 1st today");
  });
}

test("a touch acts once, even if the finger slips, and not at all if it slides off", async () => {
  const phone = await open({ hasTouch: true });
  const devTools = await phone.context.newCDPSession(phone.page);
  const touch = (type, touchPoints) =>
    devTools.send("Input.dispatchTouchEvent", { type, touchPoints });
  const { x, y } = await phone.button("Start").boundingBox();
  await touch("touchStart", [{ x: x + 40, y: y + 40 }]);
  await touch("touchMove", [{ x: x + 40, y: y - 120 }]);
  await touch("touchEnd", []);
  await sleep(500);
  assert.deepEqual(await storedEventKinds(phone.page), []);

  await phone.button("Start").tap();
  await sleep(500);
  assert.deepEqual(await storedEventKinds(phone.page), [["start"]]);
  await phone.button("Break").tap();
  await phone.sees("On a break");

  await sleep(500);
  await touch("touchStart", [{ x: x + 20, y: y + 40 }]);
  await touch("touchMove", [{ x: x + 60, y: y + 50 }]);
  await touch("touchEnd", []);
  await phone.sees("Focusing");
  await sleep(500);
  assert.deepEqual(await storedEventKinds(phone.page), [
    ["start", "breakStart", "breakEnd"],
  ]);
});
