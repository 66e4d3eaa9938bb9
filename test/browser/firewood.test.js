import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";

import { DAY, HOUR, MINUTE } from "../../rules/time/units.js";
import { PASSWORD } from "../server/support/api.js";
import { sentSession } from "../server/support/sessions.js";
import { sessionOf, tokyo } from "../support/sessions.js";
import { assertAccessible } from "./support/access.js";
import { signedInAs, withServerAndPhones } from "./support/member.js";
import {
  notificationsShown,
  recordNotifications,
} from "./support/notifications.js";
import { eventually } from "./support/phone.js";
import { storing } from "./support/storage.js";

const { server, open, openAs } = withServerAndPhones();
beforeEach(() => server.clock.set(tokyo("20:00")));

/** A phone that holds `minutes` of today which the server hasn't got yet. */
function phoneOf(member, minutes, options) {
  const sessions = [
    sessionOf({
      start: tokyo("09:00"),
      end: tokyo("09:00") + minutes * MINUTE,
    }),
  ];
  return openAs(member, {
    time: server.clock.now(),
    contents: { sessions },
    ...options,
  });
}

async function openFire(phone) {
  await phone.page.getByTestId("fire").click();
  await phone.button("Close").waitFor();
}

function sheetOf(phone) {
  return phone.page.getByRole("dialog", { name: "Firewood" });
}

/** The hearth is on screen above the sheet, and so is the whole of Add firewood below it. */
function assertFireInView(phone) {
  return eventually(async () => {
    const [fire, close, add] = await Promise.all(
      [
        phone.page.getByTestId("fire"),
        phone.button("Close"),
        phone.button("Add firewood"),
      ].map((part) => part.boundingBox()),
    );
    const hearth = fire.y + fire.height;
    assert.ok(
      hearth > 44 && hearth < close.y,
      `hearth at ${hearth}, Close at ${close.y}`,
    );
    assert.ok(add.y + add.height <= phone.page.viewportSize().height);
  });
}

async function commentsIn(camp, member) {
  const { footprints } = await member.ask(`GET /camps/${camp.id}/footprints`);
  return footprints.map(({ comment }) => comment);
}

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

test("a tap on a footprint sends a spark and another takes it back, and its author reads who sent it", async () => {
  const { owner, members } = await server.api.campOf(2);
  const [friend] = members;
  await friend.addLog("Awful day but did it");
  const time = server.clock.now();
  const [phone, author] = await Promise.all([
    openAs(owner, { time }),
    openAs(friend, { time }),
  ]);
  const hasSparks = (count) =>
    eventually(async () => {
      const { footprints } = await friend.ask("GET /me/footprints");
      assert.equal(footprints[0].sparks.length, count);
      const button = phone.button("Send a spark").last();
      assert.equal(
        await button.getAttribute("aria-pressed"),
        String(count > 0),
      );
    });
  await Promise.all([openFire(phone), openFire(author)]);
  await author.counts("footprint", 1);
  assert.equal(await author.button("Send a spark").count(), 0);
  await assertAccessible(phone.page);

  await phone.page.getByTestId("footprint").dblclick();
  await hasSparks(1);
  await author.shows(
    "footprint",
    new RegExp(`${owner.profile.displayName} warmed their paws`),
  );
  await assertAccessible(author.page);

  await phone.press(`More about ${friend.profile.displayName}`);
  await phone.button("Report").waitFor();
  await phone.press("Send a spark");
  await hasSparks(0);
  await phone.tap("Close");

  await phone.context.setOffline(true);
  await phone.tap("Send a spark");
  await phone.sees("Your spark goes once you are back online");
  await phone.context.setOffline(false);
  await hasSparks(1);
});

test("a comment of 40 characters in any script goes whole, and 41 don't", async () => {
  const { camp, owner } = await server.api.campOf(1);
  const phone = await phoneOf(owner, 60, {
    viewport: { width: 320, height: 568 },
  });
  const comment = `${"あ".repeat(39)}👨‍👩‍👧‍👦`;
  await openFire(phone);
  await phone.field("Comment").fill(`あ${comment}`);
  // What is left of a small screen with the keyboard up.
  await phone.page.setViewportSize({ width: 320, height: 310 });
  await phone.tap("Add firewood");
  await phone.sees("Comment can have at most 40 characters");
  await phone.field("Comment").fill(comment);
  await phone.tap("Add firewood");
  await eventually(async () =>
    assert.deepEqual(await commentsIn(camp, owner), [comment]),
  );
});

test("a failed send keeps the comment, and a lost reply makes one log", async () => {
  const { camp, owner } = await server.api.campOf(1);
  const phone = await phoneOf(owner, 60);
  await phone.page.route("**/firewood", (route) => route.abort(), { times: 1 });
  await openFire(phone);
  await phone.field("Comment").fill("Still here");
  await phone.tap("Add firewood");
  await phone.sees("Your comment is kept");
  assert.equal(await phone.field("Comment").inputValue(), "Still here");

  await phone.page.route(
    "**/firewood",
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await phone.tap("Add firewood");
  await phone.sees("already added");
  assert.deepEqual(await commentsIn(camp, owner), ["Still here"]);
});

test("the fire goes out at the camp's midnight, and earlier days stay", async () => {
  const { owner, members } = await server.api.campOf(2);
  await owner.addLog("Two days ago");
  server.clock.advance(2 * DAY);
  await members[0].addLog("Before midnight");
  const phone = await openAs(owner, { time: server.clock.now() });
  await phone.isNamed("fire", /level 3/);
  server.clock.advance(5 * HOUR);
  await phone.isNamed("fire", /level 0/);

  await openFire(phone);
  await phone.sees("No footprints yet");
  await phone.tap("Earlier footprints");
  await phone.shows("footprint", /Before midnight/);
  await phone.tap("Earlier footprints");
  await phone.shows("footprint", /Two days ago/);
  assert.ok(await phone.button("Earlier footprints").isDisabled());
  await phone.tap("Later footprints");
  await phone.shows("footprint", /Before midnight/);
  await phone.tap(`More about ${members[0].profile.displayName}`);
  await phone.button("Report").waitFor();
  await phone.tap("Close");
  await phone.shows("footprint", /Before midnight/);
});

test("a phone whose clock is four minutes ahead can add its log mid-session", async () => {
  const { camp, owner } = await server.api.campOf(1);
  await owner.ask("PATCH /me", { goalMinutes: 10 });
  const phone = await openAs(owner, { time: server.clock.now() + 4 * MINUTE });
  await phone.tap("Start");
  server.clock.advance(11 * MINUTE);
  await phone.page.clock.fastForward(11 * MINUTE);
  await openFire(phone);
  await phone.field("Comment").fill("Ahead of time");
  await phone.tap("Add firewood");
  await eventually(async () =>
    assert.deepEqual(await commentsIn(camp, owner), ["Ahead of time"]),
  );
});

test("of many footprints, only those near the screen are mounted, and all can be reached", async () => {
  const { owner, members } = await server.api.campOf(61);
  for (const [index, member] of members.entries())
    await member.addLog(`Log ${index} of many`);
  const phone = await openAs(owner, { time: server.clock.now() });
  await openFire(phone);
  await phone.page
    .getByTestId("footprint")
    .filter({ hasText: "Log 59 of many" })
    .hover();
  assert.ok((await phone.page.getByTestId("footprint").count()) < 30);
  await eventually(async () => {
    await phone.page.mouse.wheel(0, 1000);
    assert.equal(await phone.page.getByText("Log 0 of many").count(), 1);
  });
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

test("minutes that only another device could vouch for are asked about first", async () => {
  const { camp, owner } = await server.api.campOf(1);
  await owner.ask("POST /sessions/sync", {
    sessions: [sentSession([["start", tokyo("17:00")]])],
  });
  const phone = await openAs(owner, { time: server.clock.now() });
  await openFire(phone);
  await phone.field("Comment").fill("Long day");
  await phone.tap("Add firewood");
  await phone.sees("Did this session run on?");
  await phone.tap("Cancel");
  assert.deepEqual(await commentsIn(camp, owner), []);

  await phone.page.reload();
  await openFire(phone);
  assert.equal(await phone.field("Comment").inputValue(), "Long day");
  await phone.tap("Add firewood");
  await phone.field("Length minutes").fill("75");
  await phone.tap("Trim");
  await phone.shows("log-bubble", /Long day/);
  const { lastFootprint } = await owner.ask("GET /me");
  assert.equal(lastFootprint.minutesThatDay, 75);
});
