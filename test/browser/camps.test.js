import assert from "node:assert/strict";
import { test } from "node:test";

import { assertAccessible } from "./support/access.js";
import {
  listsCamps,
  seesScene,
  submitCredentials,
  tapAndConfirm,
} from "./support/camps.js";
import { withServerAndPhones } from "./support/member.js";
import { eventually } from "./support/phone.js";

const { server, open, openAs } = withServerAndPhones({
  at: "2027-01-12T12:00+09:00",
});

async function search(phone, words) {
  await phone.field("Search camps").fill(words);
}

async function campNameOf(member) {
  return (await member.ask("GET /me")).camp?.name;
}

test("search works signed out, as people type, with the brightest fire first", async () => {
  const phone = await open();
  await phone.tap("Camps");
  await phone.sees("No public camps yet");
  await server.api.campOf(3, { name: "Café Crowd" });
  await server.api.campOf(1, { name: "<b>100%</b>", purpose: "朝の勉強会" });
  const { owner } = await server.api.campOf(1, {
    name: "Lit",
    description: "A cafe",
  });
  await owner.addLog();

  await search(phone, " ＣＡＦＥ ");
  await listsCamps(phone, ["Lit", "Café Crowd"]);
  await phone.page.getByRole("img", { name: "Fire level 3" }).waitFor();
  await assertAccessible(phone.page);
  await search(phone, "勉強");
  await listsCamps(phone, ["<b>100%</b>"]);
  await search(phone, "_");
  await phone.sees("No camps found");
  await search(phone, "%");
  await listsCamps(phone, ["<b>100%</b>"]);
  await search(phone, "a".repeat(101));
  await phone.sees("Search can have at most 100 characters");
});

test("scrolling brings the next page", async () => {
  for (let number = 1; number <= 22; number++)
    await server.api.campOf(1, { name: `Paged ${number}` });
  const phone = await open();
  await phone.tap("Camps");
  await search(phone, "paged");
  await phone.button("Join Café Crowd").waitFor({ state: "detached" });
  await phone.button("Join Paged 1").hover();
  await eventually(async () => {
    await phone.page.mouse.wheel(0, 600);
    assert.ok(await phone.button("Join Paged 22").isVisible());
  });
});

test("joining asks for an account, then finishes, and lasts through a restart", async () => {
  await server.api.campOf(1, { name: "First Glen" });
  const phone = await open();
  await phone.tap("Camps");
  await search(phone, "first glen");
  await phone.tap("Join First Glen");
  await phone.sees("Create an account to join First Glen.");
  await submitCredentials(phone, "Create account", {
    email: " New@Example.com ",
  });
  await seesScene(phone, "First Glen");
  await phone.page.reload();
  await seesScene(phone, "First Glen");

  await phone.tap("Camps");
  await phone.sees("2 / 200 members");
  await tapAndConfirm(phone, "Leave");
  await phone.button("Leave").first().waitFor({ state: "detached" });
  await phone.tap("Go back");
  await seesScene(phone, "Your meadow");
});

test("a join that was abandoned at Sign in isn't finished later", async () => {
  await server.api.campOf(1, { name: "Second Thoughts" });
  const member = await server.api.register();
  const phone = await open();
  await phone.tap("Camps");
  await search(phone, "second thoughts");
  await phone.tap("Join Second Thoughts");
  await phone.field("Email").waitFor();
  await phone.tap("Go back");
  await phone.tap("Already in a camp? Sign in");
  await submitCredentials(phone, "Sign in", member);
  await phone.button("Join Second Thoughts").waitFor();
  assert.equal(await campNameOf(member), undefined);
});

test("a member on a new phone gets back to their camp", async () => {
  const {
    members: [member],
  } = await server.api.campOf(2, { name: "Old Haunt" });
  const phone = await open();
  await phone.tap("Camps");
  await phone.tap("Already in a camp? Sign in");
  await submitCredentials(phone, "Sign in", member);
  await seesScene(phone, "Old Haunt");
});

test("switching says what it leaves, and a full camp leaves you where you were", async () => {
  const {
    members: [member],
  } = await server.api.campOf(2, { name: "Home Fire" });
  await server.api.campOf(2, { name: "Switch Full", memberCap: 2 });
  await server.api.campOf(1, { name: "Switch Roomy" });
  const phone = await openAs(member);
  await phone.tap("Camps");
  await search(phone, "switch");
  await listsCamps(phone, ["Switch Full", "Switch Roomy"]);
  await phone.tap("Join Switch Full");
  await phone.sees("You will leave Home Fire");
  await assertAccessible(phone.page);
  await phone.tap("Join Switch Full");
  await phone.sees("This camp is full");
  assert.equal(await campNameOf(member), "Home Fire");
  await tapAndConfirm(phone, "Join Switch Roomy");
  await seesScene(phone, "Switch Roomy");
});

test("a private camp is joined by its code, however it is typed", async () => {
  const { camp } = await server.api.campOf(1, {
    name: "Hideaway",
    isPublic: false,
  });
  const phone = await openAs(await server.api.register());
  await phone.tap("Camps");
  await search(phone, "hideaway");
  await phone.sees("No camps found");
  await phone.tap("Use a code");
  await phone.field("Invite code").fill("nonsense");
  await phone.tap("Use a code");
  await phone.sees("No camp has this invite code");
  await assertAccessible(phone.page);
  await phone
    .field("Invite code")
    .fill(` ${[...camp.inviteCode.toLowerCase()].join("-")}`);
  await phone.field("Invite code").press("Enter");
  await seesScene(phone, "Hideaway");
});

test("Camps pauses without a network or a server, and comes back by itself", async () => {
  await server.api.campOf(1, { name: "Far Ridge" });
  const phone = await open();
  await phone.tap("Camps");
  await search(phone, "far ridge");
  await listsCamps(phone, ["Far Ridge"]);
  await phone.context.setOffline(true);
  await phone.sees("Offline – camp features paused");
  await listsCamps(phone, []);
  await assertAccessible(phone.page);
  await phone.context.setOffline(false);
  await listsCamps(phone, ["Far Ridge"]);

  await server.stop();
  await search(phone, "ridge");
  await phone.sees("Offline – camp features paused").finally(server.start);
  await listsCamps(phone, ["Far Ridge"]);
});
