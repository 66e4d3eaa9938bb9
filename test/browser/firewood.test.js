import assert from "node:assert/strict";
import { test } from "node:test";

import { PASSWORD } from "../server/support/api.js";
import { sessionOf, tokyo } from "../support/sessions.js";
import { assertAccessible } from "./support/access.js";
import {
  assertFireInView,
  commentsIn,
  openFire,
  sheetOf,
  withEveningPhones,
} from "./support/firewood.js";
import { signedInAs } from "./support/member.js";
import {
  notificationsShown,
  recordNotifications,
} from "./support/notifications.js";
import { eventually } from "./support/phone.js";
import { storing } from "./support/storage.js";

const { server, open, phoneOf } = withEveningPhones();

test("a log is added once, and its footprint shows today's minutes", async () => {
  const { camp, owner } = await server.api.campOf(1);
  const phone = await phoneOf(owner, 72);
  await openFire(phone);
  await phone.tap("Add firewood");
  await phone.sees("Comment can't be empty");
  await phone.field("Comment").pressSequentially("hello fire");
  await phone.sees("10 / 40");
  await phone.sees(/hello fire.*72 \/ 60 min · now/);
  await assertAccessible(phone.page);
  await phone.button("Add firewood").dblclick();
  await phone.shows("log-bubble", /hello fire/);

  await openFire(phone);
  await phone.sees("already added");
  assert.equal(await phone.button("Add firewood").count(), 0);
  assert.equal(await sheetOf(phone).getByText("hello fire").count(), 1);
  await phone.shows("footprint", /hello fire.*72 \/ 60 min/);
  await assertAccessible(phone.page);
  assert.deepEqual(await commentsIn(camp, owner), ["hello fire"]);

  await phone.page.reload();
  await openFire(phone);
  await phone.sees("already added");
});

test("two logs of four make a bonfire, live, and the first says that the fire is lit", async () => {
  const { owner, members } = await server.api.campOf(4);
  const phone = await open({
    time: server.clock.now(),
    prepare: (page) =>
      recordNotifications(page).then(() =>
        signedInAs(server.address, owner)(page),
      ),
  });
  const other = await (await server.api.logIn(members[0])).connect();
  await other.sees(owner);
  await phone.isNamed("fire", /^Campfire, level 0$/);
  const { footprint } = await members[0].addLog("First light");
  await phone.isNamed("fire", /^Campfire, level 2$/);
  await members[1].addLog("Second log");
  await phone.isNamed("fire", /^Campfire, level 3$/);
  assert.deepEqual(await notificationsShown(phone.page), ["The fire is lit"]);

  await phone.page.getByTestId(`paw-prints-${footprint.id}`).click();
  await phone.page.getByRole("dialog").getByText("First light").waitFor();
  await phone.tap("Close");
  await openFire(phone);
  await phone.counts("footprint", 2);
  await members[2].addLog("Third log");
  await eventually(async () =>
    assert.match(
      await phone.page.getByTestId("footprint").allTextContents().then(String),
      /Third log/,
    ),
  );
});

test("each closed fire says why", async () => {
  const { owner } = await server.api.campOf(1);
  const phone = await phoneOf(owner, 42);
  await openFire(phone);
  await phone.sees("18 min until night");
  await phone.sees("Night is each member’s own");
  assert.equal(await phone.button("Add firewood").count(), 0);
  await assertAccessible(phone.page);
  await phone.context.setOffline(true);
  await phone.sees("Offline – camp features paused");
});

test("the meadow has the same ritual, offline and without an account, and leads to Your nights", async () => {
  const sessions = [sessionOf({ start: tokyo("09:00"), end: tokyo("10:10") })];
  const phone = await open({
    time: server.clock.now(),
    reducedMotion: "reduce",
    prepare: storing(server.address, { sessions }),
  });
  await openFire(phone);
  await phone.context.setOffline(true);
  await phone.sees("Only you see it");
  await assertAccessible(phone.page);
  await assertFireInView(phone);
  await phone.type("Comment", "Quiet day");
  await phone.press("Add firewood");
  await phone.shows("log-bubble", /Quiet day/);

  await phone.context.setOffline(false);
  await openFire(phone);
  await phone.shows("footprint", /Quiet day.*70 \/ 60 min/);
  assert.equal(await phone.button("Send a spark").count(), 0);
  await phone.tap("Your nights");
  await phone.sees("Your meadow");
});

test("the fire stays in view above the sheet as the window changes, and settles back afterwards", async () => {
  const { owner } = await server.api.campOf(1);
  const phone = await phoneOf(owner, 60);
  const fireTop = async () =>
    (await phone.page.getByTestId("fire").boundingBox()).y;
  await phone.isNamed("sky", /^Night/);
  const atRest = await fireTop();
  await openFire(phone);
  for (const [width, height] of [
    [320, 568],
    [320, 310],
    [844, 390],
    [1280, 720],
    [390, 844],
  ]) {
    await phone.page.setViewportSize({ width, height });
    await assertFireInView(phone);
  }
  await phone.page.mouse.click(300, 100);
  await sheetOf(phone).waitFor({ state: "detached" });
  await eventually(async () => assert.equal(await fireTop(), atRest));
});

test("the keyboard alone finds a camp, joins it, adds a log and blocks a member", async () => {
  const { camp, owner } = await server.api.campOf(1, {
    name: "Keyboard glade",
  });
  await owner.ask("PUT /presence", { state: "focus", todayMinutes: 5 });
  const sessions = [sessionOf({ start: tokyo("09:00"), end: tokyo("10:10") })];
  const phone = await open({
    time: server.clock.now(),
    prepare: storing(server.address, { sessions }),
  });
  const { press, type } = phone;
  await press("Camps");
  await type("Search camps", camp.name);
  await phone.counts("camp", 1);
  await press(`Join ${camp.name}`);
  await type("Email", "keys@example.com");
  await type("Password", PASSWORD);
  await press("Create account");
  await phone.shows("working-count", "1 working");

  await press("Campfire, level 0");
  await type("Comment", "Typed in");
  await press("Add firewood");
  await phone.shows("log-bubble", /Typed in/);
  assert.deepEqual(await commentsIn(camp, owner), ["Typed in"]);

  await press(`${owner.profile.displayName}, working`);
  await press("Block");
  await phone.button("Cancel").waitFor();
  await press("Block");
  await phone.counts(`animal-${owner.id}`, 0);
});
