import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY, HOUR } from "../../rules/time/units.js";
import { assertAccessible } from "./support/access.js";
import { openFire, withEveningPhones } from "./support/firewood.js";
import { eventually } from "./support/phone.js";

const { server, openAs } = withEveningPhones();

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
