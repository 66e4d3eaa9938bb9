import assert from "node:assert/strict";
import { test } from "node:test";

import { MINUTE, SECOND } from "../../rules/time/units.js";
import { sessionOf, tokyo } from "../support/sessions.js";
import { assertAccessible } from "./support/access.js";
import { withServerAndPhones } from "./support/member.js";
import { eventually } from "./support/phone.js";
import { storing } from "./support/storage.js";

const { server, open, openAs } = withServerAndPhones({ at: tokyo("18:00") });

for (const viewport of [
  { width: 844, height: 390 },
  { width: 360, height: 320 },
]) {
  test(`resized to ${viewport.width} × ${viewport.height}, all is in view, and the total sets the goal`, async () => {
    const phone = await open();
    await phone.page.getByTestId("fire").waitFor();
    await phone.page.setViewportSize(viewport);
    const parts = [
      ...["dial", "fire"].map((id) => phone.page.getByTestId(id)),
      ...["Timer setup", "Start", "Finish", "Camps"].map(phone.button),
    ];
    await eventually(async () => {
      const boxes = await Promise.all(parts.map((part) => part.boundingBox()));
      for (const { x, y, width, height } of boxes) {
        assert.ok(x >= 0 && x + width <= viewport.width);
        assert.ok(y >= 0 && y + height <= viewport.height);
      }
      const [dial, fire] = boxes;
      assert.ok(dial.y + dial.height <= fire.y);
    });
    await assertAccessible(phone.page);

    await phone.tap("0 / 60 min today, set your goal");
    await phone.field("Daily goal minutes").fill("90");
    await phone.tap("Close");
    await phone.shows("today-minutes", "0 / 90 min");
  });
}

async function showsNoHint(phone) {
  await phone.page.getByTestId("fire").waitFor();
  await phone.page.clock.runFor(4 * SECOND);
  assert.equal(await phone.page.getByTestId("hint").count(), 0);
}

test("a newcomer hears of the goal and of Camps once, and nothing before Start", async () => {
  const phone = await open({ time: tokyo("09:00"), reducedMotion: "reduce" });
  await showsNoHint(phone);
  await phone.tap("Start");
  await phone.shows("hint", /night falls/);
  await phone.page.clock.fastForward(5 * MINUTE);
  await phone.counts("hint", 0);
  await phone.tap("Finish");
  await phone.shows("hint", /Camps/);
  await phone.page.reload();
  await showsNoHint(phone);
  await phone.tap("Start again");
  await showsNoHint(phone);
});

test("a member's first night in a camp points to the fire", async () => {
  const { owner } = await server.api.campOf(1);
  const end = server.clock.now();
  const phone = await openAs(owner, {
    time: end,
    contents: { sessions: [sessionOf({ start: end - 61 * MINUTE, end })] },
  });
  await phone.shows("hint", /add your log/);
});

test("so does a first night in the meadow", async () => {
  const sessions = [sessionOf({ start: tokyo("09:00"), end: tokyo("10:01") })];
  const phone = await open({
    time: tokyo("12:00"),
    prepare: storing(server.address, { sessions }),
  });
  await phone.shows("hint", /add your log/);
});
