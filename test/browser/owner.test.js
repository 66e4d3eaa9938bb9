import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY } from "../../rules/time/units.js";
import { assertAccessible } from "./support/access.js";
import {
  listsCamps,
  loseNextReply,
  seesScene,
  submitCredentials,
  tapAndConfirm,
} from "./support/camps.js";
import { withServerAndPhones } from "./support/member.js";

const { server, open, openAs } = withServerAndPhones();

async function daysOfRight(member) {
  const { ownerRight } = await member.ask("GET /owner-rights");
  if (!ownerRight) return 0;
  return Math.round(
    (Date.parse(ownerRight.expiresAt) - server.clock.now()) / DAY,
  );
}

async function openSettingsOf({ owner, camp }) {
  const phone = await openAs(owner);
  await phone.tap("Camps");
  await phone.tap(`Manage ${camp.name}`);
  await phone.sees("You, the owner");
  return phone;
}

test("Create camp without an owner right opens Owner rights", async () => {
  const {
    members: [member],
  } = await server.api.campOf(2);
  const phone = await openAs(member);
  await phone.tap("Camps");
  await phone.tap("Create camp");
  await phone.page.getByRole("heading", { name: "Owner rights" }).waitFor();
  await phone.sees("No owner right");
  await phone.sees("30 days · Nothing is charged");
  await phone.sees("365 days · Nothing is charged");
  await assertAccessible(phone.page);
  await phone.tap("Restore purchases");
  await phone.sees("This account has no active purchase to restore");
});

test("a newcomer signs up, buys a right and creates a camp", async () => {
  const phone = await open();
  await phone.tap("Camps");
  await phone.tap("Create camp");
  await phone.tap("Buy 1 year");
  await submitCredentials(phone, "Create account", {
    email: "founder@example.com",
  });
  await phone.sees("runs for 365 days from now");
  await phone.tap("Buy 1 year");
  await phone.shows("owner-right", /Active until/);
  await phone.tap("Create camp");

  await phone.field("Member cap").fill("201");
  await phone.tap("Create camp");
  await phone.sees("Name can't be empty");
  await phone.sees("Member cap must be a whole number from 2 to 200");
  await assertAccessible(phone.page);
  await phone.field("Name").fill("Shit camp");
  await phone.field("Member cap").fill("１２");
  await phone.tap("Create camp");
  await phone.sees("Please choose kinder words");
  await phone.field("Name").fill(" Founders ");
  await phone.tap("Create camp");
  await seesScene(phone, "Founders");
  const {
    camps: [camp],
  } = await server.api.ask("GET /camps?q=founders");
  assert.deepEqual(
    [camp.name, camp.memberCap, camp.timeZone],
    ["Founders", 12, "Asia/Tokyo"],
  );
});

test("Create camp after a lost reply makes one camp, as last typed", async () => {
  const member = await server.api.register();
  await member.buyRight();
  const phone = await openAs(member);
  await phone.tap("Camps");
  await phone.tap("Create camp");
  await phone.field("Name").fill("Ferns");
  await loseNextReply(phone, "POST", "/camps");
  await phone.tap("Create camp");
  await phone.sees("The server can’t be reached");
  await phone.field("Name").fill("Birches");
  await phone.tap("Create camp");
  await seesScene(phone, "Birches");
  const { ownedCamps } = await member.ask("GET /me");
  assert.deepEqual(
    ownedCamps.map(({ name }) => name),
    ["Birches"],
  );
});

test("a cancelled purchase changes nothing, and a retried one counts once", async () => {
  const member = await server.api.register();
  const phone = await openAs(member);
  await phone.tap("Camps");
  await phone.tap("Create camp");
  await phone.tap("Buy 1 month");
  await phone.tap("Cancel");
  assert.equal(await daysOfRight(member), 0);

  await loseNextReply(phone, "POST", "/owner-rights");
  await tapAndConfirm(phone, "Buy 1 month");
  await phone.sees("The server can’t be reached");
  await phone.tap("Buy 1 month");
  await phone.button("Cancel").waitFor({ state: "detached" });
  assert.equal(await daysOfRight(member), 30);

  await tapAndConfirm(phone, "Buy 1 year");
  await phone.button("Cancel").waitFor({ state: "detached" });
  assert.equal(await daysOfRight(member), 395);
  await phone.tap("Restore purchases");
  await phone.sees("Your owner right is restored");
});

test("a banned member loses the camp at once, and finds it again when unbanned", async () => {
  const {
    camp,
    owner,
    members: [member],
  } = await server.api.campOf(2, { name: "Strict Grove" });
  const name = member.profile.displayName;
  const banned = await openAs(member);
  await seesScene(banned, "Strict Grove");
  const phone = await openSettingsOf({ owner, camp });
  await tapAndConfirm(phone, `Ban ${name}`);
  await phone.sees("Banned (1)");
  await assertAccessible(phone.page);

  await banned.sees("You were banned from Strict Grove");
  await seesScene(banned, "Your meadow");
  await banned.tap("Camps");
  await banned.field("Search camps").fill("strict");
  await banned.sees("No camps found");

  await phone.tap(`Unban ${name}`);
  await phone.stopsSeeing("Banned (1)");
  await banned.field("Search camps").fill("strict grove");
  await banned.tap("Join Strict Grove");
  await seesScene(banned, "Strict Grove");
  await banned.stopsSeeing("You were banned");
  await phone.sees("Members (2)");
});

test("an owner edits the camp, replaces its code and closes it", async () => {
  const {
    camp,
    owner,
    members: [member],
  } = await server.api.campOf(3, { name: "Draft Dell" });
  const witness = await openAs(member);
  const phone = await openSettingsOf({ owner, camp });
  await phone.field("Name").fill("Final Dell");
  await phone.field("Member cap").fill("2");
  await phone.page.getByRole("switch", { name: "Public" }).click();
  await phone.tap("Save");
  await phone.sees("The cap can't be below the number of members");
  await phone.tap("Go back");
  await phone.sees("Discard your changes?");
  await phone.tap("Cancel");
  await phone.field("Member cap").fill("3");
  await phone.tap("Save");
  await phone.sees("Saved");
  await seesScene(witness, "Final Dell");
  assert.deepEqual((await server.api.ask("GET /camps?q=dell")).camps, []);

  await tapAndConfirm(phone, "Replace code");
  await phone.button("Cancel").waitFor({ state: "detached" });
  const { inviteCode } = (await owner.ask("GET /me")).camp;
  assert.notEqual(inviteCode, camp.inviteCode);
  await phone.shows(
    "invite-code",
    `${inviteCode.slice(0, 5)}-${inviteCode.slice(5)}`,
  );

  await tapAndConfirm(phone, "Close camp");
  await phone.field("Search camps").waitFor();
  await phone.stopsSeeing("Final Dell");
  await witness.sees("Final Dell has closed");
});

test("a refund makes the settings read-only while the camp runs on", async () => {
  const owned = await server.api.campOf(2, { name: "Lapsed Lea" });
  const phone = await openSettingsOf(owned);
  await server.sql(
    `update owner_rights set is_refunded = 1 where user_id = '${owned.owner.id}'`,
  );
  await phone.sees("Your owner right has ended");
  assert.equal(await phone.field("Name").isEditable(), false);
  assert.equal(await phone.button("Save").count(), 0);
  for (const name of [
    `Ban ${owned.members[0].profile.displayName}`,
    "Replace code",
    "Close camp",
  ])
    assert.ok(await phone.button(name).isDisabled(), name);
  await assertAccessible(phone.page);

  await phone.tap("Renew");
  await phone.shows("owner-right", /Refunded/);
  await tapAndConfirm(phone, "Buy 1 month");
  await phone.shows("owner-right", /Active until/);
  await phone.tap("Go back");
  await phone.button("Save").waitFor();
});

test("My camps reaches the camps that one isn't in, and a fourth is explained", async () => {
  const { owner } = await server.api.campOf(1, { name: "Trio One" });
  await owner.createCamp({ name: "Trio Two", isPublic: false });
  await owner.createCamp({ name: "Trio Three" });
  const phone = await openAs(owner);
  await phone.tap("Camps");
  await phone.sees("My camps");
  await phone.tap("Create camp");
  await phone.sees("You can own at most 3 camps");
  await phone.tap("OK");
  await tapAndConfirm(phone, "Join Trio Two");
  await seesScene(phone, "Trio Two");
  await phone.tap("Camps");
  await phone.field("Search camps").fill("trio");
  await listsCamps(phone, ["Trio One", "Trio Three"]);
});

test("a description of 100 lines makes a short card, and a hidden camp tells its owner", async () => {
  const { camp, owner } = await server.api.campOf(1, {
    description: Array(100).fill("a").join("\n"),
  });
  const phone = await openAs(owner);
  await phone.tap("Camps");
  const card = await phone.page.getByTestId("camp").first().boundingBox();
  assert.ok(card.height < 300, `The card is ${card.height} high`);

  await server.sql(`update camps set is_hidden = 1 where id = '${camp.id}'`);
  await phone.tap(`Manage ${camp.name}`);
  await phone.sees("A moderator has hidden this camp");
  assert.equal(await phone.button("Save").count(), 0);
});
