import assert from "node:assert/strict";
import { test } from "node:test";

import { sessionOf, tokyo } from "../support/sessions.js";
import { assertAccessible } from "./support/access.js";
import { withServerAndPhones } from "./support/member.js";
import { eventually } from "./support/phone.js";
import { exchangeTexts, storing } from "./support/storage.js";

const { server, open, openAs } = withServerAndPhones();
const GOAL = "Daily goal minutes";

function isStored(phone, pattern) {
  return eventually(async () =>
    assert.match(
      Object.values(await exchangeTexts(phone.page)).join(),
      pattern,
    ),
  );
}

test("every setting saves at once, and is there after a restart", async () => {
  const phone = await open();
  const toggle = (name) => phone.page.getByRole("switch", { name });
  const switches = [
    "Session end",
    "Goal reached",
    "Fire lit",
    "Keep the screen awake",
  ];
  await phone.tap("Settings");
  await phone.field(GOAL).fill("１２０");
  await phone.field("Name").fill(" Лиса🦊勉強 ");
  await phone.field("Bio").pressSequentially("Two words");
  await phone.tap("Hedgehog");
  await phone.tap("Violet");
  await phone.tap("Only during focus");
  for (const name of switches) await toggle(name).click();
  await assertAccessible(phone.page);
  await isStored(phone, /"keepsScreenAwake":false/);

  await phone.page.reload();
  await phone.shows("today-minutes", "0 / 120 min");
  await phone.tap("Settings");
  assert.equal(await phone.field("Name").inputValue(), "Лиса🦊勉強");
  assert.equal(await phone.field("Bio").inputValue(), "Two words");
  for (const name of ["Hedgehog", "Violet", "Only during focus"])
    assert.equal(await phone.button(name).getAttribute("aria-pressed"), "true");
  for (const name of switches)
    assert.equal(await toggle(name).isChecked(), false);
});

test("a value out of range is explained in place, and the old one stands", async () => {
  const phone = await open();
  await phone.tap("Settings");
  const name = await phone.field("Name").inputValue();
  await phone.field("Name").fill("あ".repeat(20));
  await phone.field("Name").fill("あ".repeat(21));
  await phone.sees("Name can have at most 20 characters");
  await phone.field(GOAL).fill("961");
  await phone.sees("Daily goal must be a whole number from 10 to 960");
  await assertAccessible(phone.page);
  await phone.tap("Go back");
  await phone.tap("Discard");
  await phone.shows("today-minutes", "0 / 60 min");
  await phone.tap("Settings");
  assert.equal(await phone.field("Name").inputValue(), name);
});

test("leaving with an over-long bio asks first, and the words stay to be shortened", async () => {
  const phone = await open();
  await phone.tap("Settings");
  await phone.field("Bio").fill("b".repeat(61));
  await phone.tap("Go back");
  await phone.sees("Discard your changes?");
  await phone.tap("Cancel");
  assert.equal(await phone.field("Bio").inputValue(), "b".repeat(61));
  await phone.field("Bio").fill("b".repeat(60));
  await phone.tap("Go back");
  await phone.tap("Settings");
  assert.equal(await phone.field("Bio").inputValue(), "b".repeat(60));
});

test("an over-long bio outlasts the app, until it is shortened", async () => {
  const phone = await open();
  await phone.tap("Settings");
  for (const bio of ["b".repeat(61), "b".repeat(60), ""]) {
    await phone.field("Bio").fill(bio);
    // Storing has no sign on the screen.
    await phone.page.waitForTimeout(500);
    await phone.page.goto(server.address);
    await phone.tap("Settings");
    assert.equal(await phone.field("Bio").inputValue(), bio);
  }
});

test("letters that the pixel font lacks come from the text's face", async () => {
  const phone = await open();
  await phone.tap("Settings");
  const fontOf = (words) =>
    phone.page
      .getByText(words, { exact: true })
      .evaluate((node) => getComputedStyle(node).fontFamily);
  assert.equal(
    await fontOf("Profile"),
    `Jersey10_400Regular, ${await fontOf("When you appear")}`,
  );
});

test("a goal counts once it is typed, even if the page or the app is left without a blur", async () => {
  const sessions = [sessionOf({ start: tokyo("09:00"), end: tokyo("09:25") })];
  const phone = await open({
    time: tokyo("12:00"),
    prepare: storing(server.address, { sessions }),
  });
  await phone.tap("Settings");
  await phone.field(GOAL).fill("12");
  await phone.shows("today-minutes", "25 / 60 min");
  await phone.field(GOAL).fill("120");
  await phone.setInForeground(false);
  await isStored(phone, /"goalMinutes":120/);
  await phone.setInForeground(true);

  await phone.field(GOAL).fill("90");
  // A phone's back gesture takes no focus from the field.
  await phone.page.evaluate(() =>
    window.addEventListener(
      "focusout",
      (event) => event.stopPropagation(),
      true,
    ),
  );
  await phone.tap("Go back");
  await phone.shows("today-minutes", "25 / 90 min");
});

test("a refused permission is explained", async () => {
  const phone = await open({
    prepare: (page) =>
      page.addInitScript(() =>
        Object.defineProperty(Notification, "permission", { value: "denied" }),
      ),
  });
  await phone.tap("Settings");
  await phone.sees("Allow them in your browser’s settings");
});

test("changes made offline reach the server later, and a refused one is shown at its field", async () => {
  const member = await server.api.register({ displayName: "Before" });
  const phone = await openAs(member);
  await phone.tap("Settings");
  await phone.context.setOffline(true);
  await phone.field("Name").fill("fuck");
  await phone.field("Bio").fill("Written offline");
  await phone.tap("Never");
  await phone.context.setOffline(false);
  await phone.sees("Others still see the one before");
  await eventually(async () => {
    const { displayName, bio, appearMode } = (await member.ask("GET /me"))
      .profile;
    assert.deepEqual(
      [displayName, bio, appearMode],
      ["Before", "Written offline", "never"],
    );
  });
  await phone.field("Name").fill("After");
  await phone.stopsSeeing("Others still see the one before");
});
