import assert from "node:assert/strict";
import { test } from "node:test";

import { MINUTE } from "../../rules/time.js";
import { tokyo } from "../support/sessions.js";
import { withServerAndPhones } from "./support/member.js";
import { eventually } from "./support/phone.js";

const { server, open } = withServerAndPhones();

function hasFocus(locator) {
  return eventually(async () =>
    assert.ok(
      await locator.evaluate((node) => node.contains(document.activeElement)),
    ),
  );
}

test("the browser's Back closes one page or sheet at a time, and then leaves", async () => {
  const { page, ...phone } = await open({
    prepare: (blank) => blank.goto(`${server.address}/health`),
  });
  const goBack = () => page.evaluate(() => history.back());
  await phone.tap("Settings");
  await phone.tap("Privacy");
  await page.getByRole("heading", { name: "Privacy", level: 1 }).waitFor();
  await goBack();
  await phone.button("Back up").waitFor();
  await goBack();
  await phone.tap("Timer setup");
  await phone.button("Close").waitFor();
  await goBack();
  await phone.button("Start").waitFor();
  await goBack();
  await page.waitForURL("**/health");
});

test("the focus goes into a sheet or page, and comes back to what opened it", async () => {
  const { page, ...phone } = await open();
  for (const [opener, role] of [
    ["Timer setup", "dialog"],
    ["Settings", "region"],
  ]) {
    await phone.button(opener).press("Enter");
    await hasFocus(page.getByRole(role, { name: opener }));
    await page.keyboard.press("Escape");
    await hasFocus(phone.button(opener));
  }
});

test("Space works a switch", async () => {
  const { page, tap } = await open();
  await tap("Settings");
  const name = "Keep the screen awake";
  await page.getByRole("switch", { name, checked: true }).press("Space");
  await page.getByRole("switch", { name, checked: false }).waitFor();
});

test("the app opens whole without waiting for any timer", async () => {
  const phone = await open({
    time: tokyo("08:00"),
    prepare: ({ clock }) => clock.pauseAt(tokyo("09:00")),
  });
  await phone.tap("Start");
  await phone.page.clock.fastForward(10 * MINUTE);
  await phone.shows("timer-digits", "15:00");
  await phone.shows("today-minutes", "10 / 60 min");
});
