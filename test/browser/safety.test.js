import assert from "node:assert/strict";
import { test } from "node:test";

import { assertAccessible } from "./support/access.js";
import { loseNextReply, tapAndConfirm } from "./support/camps.js";
import { withServerAndPhones } from "./support/member.js";

const { server, openAs } = withServerAndPhones({
  at: "2027-01-12T12:00+09:00",
});

/** A phone whose camp has a `pest`, who is in the scene and has left a footprint. */
async function meetPest() {
  const {
    members: [member, pest],
  } = await server.api.campOf(3);
  await pest.ask("PATCH /me", { displayName: "Pest", bio: "Buy my course" });
  const { footprint } = await pest.addLog("Cheap pills here");
  await pest.ask("PUT /presence", { state: "focus", todayMinutes: 60 });
  const phone = await openAs(member, {
    time: server.clock.now(),
    reducedMotion: "reduce",
  });
  await phone.counts(`animal-${pest.id}`, 1);
  await phone.counts(`paw-prints-${footprint.id}`, 1);
  return { phone, member, pest, footprint };
}

function reportsBy({ id }) {
  return server.sql(
    `select target_type, reported_text, reason, note from reports where reporter_id = '${id}' order by created_at`,
  );
}

test("blocking hides a member's animal and footprints, until Unblock", async () => {
  const { phone, pest, footprint } = await meetPest();
  async function seesNothingOfPest() {
    await phone.button("Campfire, level 2").click();
    await phone.sees(/no footprints/i);
    await phone.counts("footprint", 0);
    await phone.tap("Close");
    await phone.counts(`animal-${pest.id}`, 0);
    await phone.counts(`paw-prints-${footprint.id}`, 0);
  }

  await phone.page.getByTestId(`animal-${pest.id}`).click();
  await phone.tap("Block");
  await phone.sees("Block Pest?");
  await assertAccessible(phone.page);
  await phone.tap("Block");
  await seesNothingOfPest();
  await phone.page.reload();
  await seesNothingOfPest();

  await phone.tap("Settings");
  await phone.tap("Unblock Pest");
  await phone.sees("You haven’t blocked anyone");
  await phone.tap("Go back");
  await phone.counts(`animal-${pest.id}`, 1);
  await phone.counts(`paw-prints-${footprint.id}`, 1);
});

test("a profile, a footprint and a camp are each reported with their text", async () => {
  const { phone, member, pest } = await meetPest();
  await phone.page.getByTestId(`animal-${pest.id}`).click();
  await phone.tap("Report");
  await phone.tap("Abuse");
  await phone.field("Note (optional)").fill("Again today");
  await assertAccessible(phone.page);
  await phone.tap("Report");
  await phone.tap("OK");
  await phone.tap("Close");

  await phone.page.getByTestId("fire").click();
  await phone.page.getByRole("button", { name: /^More about/ }).click();
  await tapAndConfirm(phone, "Report");
  await phone.tap("OK");
  await phone.tap("Close");
  await phone.page.getByTestId("footprint").waitFor();
  await phone.tap("Close");

  await server.api.campOf(1, { name: "Spam Valley" });
  await phone.tap("Camps");
  await phone.field("Search camps").fill("spam");
  await tapAndConfirm(phone, "Report Spam Valley");
  await phone.sees("Report sent");
  assert.deepEqual((await reportsBy(member)).map(Object.values), [
    ["profile", "Pest\nBuy my course", "abuse", "Again today"],
    ["firewood", "Cheap pills here", "spam", ""],
    ["camp", "Spam Valley", "spam", ""],
  ]);
});

test("a report that is sent again after a lost reply is filed once", async () => {
  const { phone, member, pest } = await meetPest();
  await phone.page.getByTestId(`animal-${pest.id}`).click();
  await loseNextReply(phone, "POST", "/reports");
  await tapAndConfirm(phone, "Report");
  await phone.sees("can’t be reached");
  await phone.tap("Report");
  await phone.sees("Report sent");
  assert.equal((await reportsBy(member)).length, 1);
});

test("banning from a private camp says that its code still lets a new account in", async () => {
  const { owner, members } = await server.api.campOf(2, { isPublic: false });
  const phone = await openAs(owner);
  await phone.tap("Camps");
  await phone.tap("Manage Pine Hollow");
  await phone.tap(`Ban ${members[0].profile.displayName}`);
  await phone.sees("Replace the invite code too");
});

test("the day's 21st report is turned down kindly, and keeps its note", async () => {
  const { phone, member, pest } = await meetPest();
  const report = {
    targetType: "profile",
    targetUserId: pest.id,
    reason: "spam",
  };
  for (let count = 0; count < 20; count++)
    await member.ask("POST /reports", report);
  await phone.page.getByTestId(`animal-${pest.id}`).click();
  await phone.tap("Report");
  await phone.field("Note (optional)").fill("Still at it");
  await phone.tap("Report");
  await phone.sees("You have sent today's 20 reports");
  assert.equal(
    await phone.field("Note (optional)").inputValue(),
    "Still at it",
  );
});

test("a long blocked list has a page of its own", async () => {
  const member = await server.api.register();
  for (let number = 1; number <= 6; number++) {
    const { id } = await server.api.register({ displayName: `Pest ${number}` });
    await member.ask("POST /blocks", { userId: id });
  }
  const phone = await openAs(member);
  await phone.tap("Settings");
  await phone.tap("All 6 blocked members");
  await phone.button("Unblock Pest 1").waitFor();
  await assertAccessible(phone.page);
  await phone.tap("Unblock Pest 1");
  await phone.stopsSeeing("Pest 1");
  assert.equal((await member.ask("GET /blocks")).blocks.length, 5);
});

test("from a departed member's footprint, an owner reports the name and bans them", async () => {
  const {
    camp,
    owner,
    members: [pest],
  } = await server.api.campOf(2, { timeZone: "Europe/London" });
  await pest.ask("PATCH /me", { displayName: "Pest", bio: "Buy my course" });
  await pest.addLog("Cheap pills here");
  await pest.ask(`POST /camps/${camp.id}/leave`);
  const phone = await openAs(owner, { time: server.clock.now() });
  await phone.page.getByTestId("fire").click();
  await phone.sees(/day turns at 0?9:00/);
  await phone.sees("their logs no longer count");
  await phone.page.getByRole("button", { name: /^More about/ }).click();
  await phone.tap("Report");
  await phone.tap("Name or bio");
  await phone.tap("Report");
  await phone.tap("OK");
  const [report] = await reportsBy(owner);
  assert.equal(report.reported_text, "Pest\nBuy my course");

  await phone.tap("Ban from camp");
  await phone.tap("Ban Pest");
  await phone.sees("No footprints yet");
  const { banned } = await owner.ask(`GET /camps/${camp.id}/members`);
  assert.equal(banned[0].userId, pest.id);
});
