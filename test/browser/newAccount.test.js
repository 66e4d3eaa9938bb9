import assert from "node:assert/strict";
import { test } from "node:test";

import { PASSWORD } from "../server/support/api.js";
import { assertAccessible } from "./support/access.js";
import {
  loseNextReply,
  seesScene,
  submitCredentials,
  tapAndConfirm,
} from "./support/camps.js";
import { withServerAndPhones } from "./support/member.js";
import { eventually } from "./support/phone.js";

const { server, open, openAs } = withServerAndPhones();
const SMALL = { width: 320, height: 568 };
const ABOVE_KEYBOARD = { width: 320, height: 270 };

async function askToJoin(phone, name) {
  await server.api.campOf(1, { name });
  await phone.tap("Camps");
  await phone.field("Search camps").fill(name);
  await phone.counts("camp", 1);
  await phone.tap(`Join ${name}`);
  await phone.field("Email").waitFor();
}

async function isKnownAs(email, expected) {
  const member = await server.api.logIn({ email, password: PASSWORD });
  await eventually(async () => {
    const { profile } = await member.ask("GET /me");
    assert.match(`${profile.displayName}, ${profile.animal}`, expected);
  });
}

function isInView(phone, target) {
  return eventually(async () => {
    const { y, height } = await target.boundingBox();
    assert.ok(y >= 0 && y + height <= phone.page.viewportSize().height);
  });
}

function isTypingIn(phone, name) {
  return phone.field(name).and(phone.page.locator(":focus")).waitFor();
}

test("a newcomer says who they are on one small screen, and Go ends in the camp", async () => {
  const phone = await open({ viewport: SMALL });
  await askToJoin(phone, "Juniper Hollow");
  await phone.sees("Create an account to join Juniper Hollow.");
  for (const name of ["Sign in", "Penguin", "Create account"])
    await isInView(phone, phone.button(name));
  await assertAccessible(phone.page);

  await phone.tap("Penguin");
  await phone.field("Name").click();
  await phone.page.setViewportSize(ABOVE_KEYBOARD);
  await phone.page.keyboard.type(` Zoë \nzoe@example.com\n${PASSWORD}\n`);
  await phone.page.setViewportSize(SMALL);
  await seesScene(phone, "Juniper Hollow");
  await isKnownAs("zoe@example.com", /^Zoë, penguin$/);
});

test("with the keyboard up, Go returns to the field that is wrong", async () => {
  const { email } = await server.api.register();
  const phone = await open({ viewport: SMALL });
  await askToJoin(phone, "Alder Bank");
  await phone.page.setViewportSize(ABOVE_KEYBOARD);
  await phone.field("Email").fill(email);
  for (const [name, field, error] of [
    ["n".repeat(21), "Name", /at most 20/],
    ["fuck", "Name", /kinder words/],
    ["Ada", "Email", /already exists/],
  ]) {
    await phone.field("Name").fill(name);
    await phone.field("Password").fill(PASSWORD);
    await phone.button("Create account").scrollIntoViewIfNeeded();
    await phone.page.keyboard.press("Enter");
    await isTypingIn(phone, field);
    await isInView(phone, phone.page.getByText(error));
  }
});

test("the password can be shown and hidden without leaving it", async () => {
  const phone = await open({ hasTouch: true });
  await askToJoin(phone, "Birch Ring");
  const password = phone.field("Password");
  await password.fill("ember");
  await phone.button("Show password").tap();
  await phone.button("Hide password").waitFor();
  assert.equal(await password.evaluate((input) => input.type), "text");
  await phone.page.keyboard.type(" glow");
  assert.equal(await password.inputValue(), "ember glow");
  await phone.tap("Hide password");
  assert.equal(await password.evaluate((input) => input.type), "password");
});

test("a double tap makes one account, whose made-up name suits its animal", async () => {
  const phone = await open();
  let registrations = 0;
  phone.page.on("request", (request) => {
    if (request.url().endsWith("/auth/register")) registrations++;
  });
  await askToJoin(phone, "Cedar Steps");
  await phone.tap("Frog");
  await phone.field("Email").fill("twice@example.com");
  await phone.field("Password").fill(PASSWORD);
  await phone.button("Create account").dblclick();
  await seesScene(phone, "Cedar Steps");
  assert.equal(registrations, 1);
  await isKnownAs("twice@example.com", /^\w+ Frog, frog$/);
});

test("after a lost reply, trying again gets in under the name that the form has by then", async () => {
  const email = "lost@example.com";
  const phone = await open();
  await askToJoin(phone, "Damson Row");
  await loseNextReply(phone, "POST", "/auth/register");
  await submitCredentials(phone, "Create account", { email, name: "Jo" });
  await phone.sees("can’t be reached");
  await phone.tap("Owl");
  await submitCredentials(phone, "Create account", { email, name: "Joan" });
  await seesScene(phone, "Damson Row");
  await isKnownAs(email, /^Joan, owl$/);
});

test("a member who filled in the newcomer's form is one tap from signed in, and keeps their name", async () => {
  const { email } = await server.api.register({
    displayName: "Old Hand",
    animal: "bear",
  });
  const phone = await open();
  await askToJoin(phone, "Elm Corner");
  await submitCredentials(phone, "Create account", { email, name: "Anew" });
  await phone.sees("already exists");
  await phone.tap("Sign in");
  await seesScene(phone, "Elm Corner");
  await isKnownAs(email, /^Old Hand, bear$/);
});

for (const [leaving, camp, offer] of [
  ["Sign out", "Fir Gate", "Sign in"],
  ["Delete account", "Gorse Hill", "Create an account"],
]) {
  test(`after ${leaving} and a restart, joining starts at ${offer}`, async () => {
    const phone = await openAs(await server.api.register());
    await phone.tap("Settings");
    await tapAndConfirm(phone, leaving);
    await phone.button("Cancel").waitFor({ state: "detached" });
    await phone.tap("Go back");
    await seesScene(phone, "Your meadow");
    await phone.page.reload();
    await askToJoin(phone, camp);
    await phone.sees(`${offer} to join ${camp}.`);
  });
}
