import assert from "node:assert/strict";
import { test } from "node:test";

import { MINUTE } from "../../rules/time/units.js";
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

test("the second half of a double tap can't answer the dialog that the first opened", async () => {
  const { page, ...phone } = await open();
  // With animations held, a slow machine can't stretch the double tap.
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Animation.setPlaybackRate", { playbackRate: 0 });
  await phone.tap("Settings");
  await phone.tap("Erase local data");
  const { x, y } = await page
    .getByRole("dialog")
    .getByRole("button", { name: "Erase local data" })
    .boundingBox();
  await page.mouse.click(x + 20, y + 20);
  await devTools.send("Animation.setPlaybackRate", { playbackRate: 1 });
  await phone.tap("Cancel");
  assert.equal(await page.getByText("Local data erased").count(), 0);
});

test("in a window too small for it, the Scene scrolls", async () => {
  for (const viewport of [
    { width: 568, height: 240 },
    { width: 195, height: 422 },
  ]) {
    const phone = await open({ viewport });
    await phone.tap("Start");
    await phone.tap("Finish");
    await phone.page.getByTestId("fire").click();
    await phone.sees("1 h until night");
  }
});
