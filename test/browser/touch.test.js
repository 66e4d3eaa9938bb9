import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { MINUTE } from "../../rules/time/units.js";
import { sessionOf, tokyo } from "../support/sessions.js";
import { fingerOn, middleOf } from "./support/finger.js";
import { withServerAndPhones } from "./support/member.js";
import { eventually } from "./support/phone.js";
import { storedEventKinds, storing } from "./support/storage.js";

const { server, open, openAs } = withServerAndPhones({
  at: "2027-01-12T12:00+09:00",
});

async function openWithFinger(member, options) {
  const all = { hasTouch: true, time: server.clock.now(), ...options };
  const phone = await (member ? openAs(member, all) : open(all));
  return { phone, page: phone.page, finger: await fingerOn(phone) };
}

// Playwright scrolls a sheet to reach a target that is still sliding in.
async function openSetup(phone) {
  await phone.tap("Timer setup");
  await middleOf(phone.button("Close"));
}

function holds(phone, label, minutes) {
  return eventually(async () =>
    assert.equal(await phone.field(`${label} minutes`).inputValue(), minutes),
  );
}

test("a scroll that starts on a slider scrolls, and a sideways drag slides", async () => {
  const { phone, page, finger } = await openWithFinger();
  await phone.tap("Settings");
  const goal = await phone.field("Daily goal minutes").inputValue();
  const slider = page.getByTestId("slider");
  const before = await middleOf(slider);
  await finger.drag(before, { right: 12, down: -150 });
  await sleep(1000);
  assert.ok((await slider.boundingBox()).y < before.y - 100);
  await holds(phone, "Daily goal", goal);

  await finger.drag(await middleOf(slider), { right: -150, down: 30 });
  await holds(phone, "Daily goal", "10");
});

test("a sheet swiped shut from a slider changes nothing, and a drag or a tap does", async () => {
  const { phone, page, finger } = await openWithFinger();
  const slider = page.getByTestId("slider").first();
  await openSetup(phone);
  await finger.drag(await middleOf(slider), { right: 10, down: 460 });
  await slider.waitFor({ state: "detached" });
  await openSetup(phone);
  await holds(phone, "Focus", "25");

  const middle = await middleOf(slider);
  await finger.drag(middle, { right: 150, down: 60 });
  await holds(phone, "Focus", "180");
  assert.deepEqual(await middleOf(slider), middle);
  await finger.tap({ ...middle, x: middle.x - 0.5 });
  await holds(phone, "Focus", "90");
});

test("a long sheet scrolls down and back up by finger", async () => {
  const { phone, page, finger } = await openWithFinger(null, {
    viewport: { width: 390, height: 720 },
  });
  await openSetup(phone);
  const slider = page.getByTestId("slider").first();
  const { y } = await middleOf(slider);
  const isNear = async () => Math.abs((await slider.boundingBox()).y - y) < 40;
  await finger.drag({ x: 8, y: 600 }, { down: -200 });
  await sleep(1000);
  assert.equal(await isNear(), false);
  await finger.drag({ x: 8, y: 200 }, { down: 500 });
  await sleep(1000);
  assert.equal(await isNear(), true);
});

test("a double tap on Unblock frees one person", async () => {
  const {
    members: [member, ...pests],
  } = await server.api.campOf(4);
  for (const { id } of pests) await member.ask("POST /blocks", { userId: id });
  const { phone, page, finger } = await openWithFinger(member);
  await phone.tap("Settings");
  const unblock = page.getByRole("button", { name: /^Unblock/ });
  await finger.doubleTap(await middleOf(unblock.first()));
  await eventually(async () => assert.equal(await unblock.count(), 1));
  assert.equal((await member.ask("GET /blocks")).blocks.length, 1);
});

test("a double tap that closes a dialog reaches nothing beneath, and on a stepper both count", async () => {
  const { phone, page, finger } = await openWithFinger();
  await phone.tap("Timer setup");
  await finger.doubleTap(await middleOf(phone.button("Lengthen focus")));
  await holds(phone, "Focus", "27");

  await phone.tap("Save preset");
  await phone.field("Preset name").waitFor();
  await finger.doubleTap(await middleOf(phone.button("Save preset").last()));
  await phone.button("Use 27 + 5: 27 min, 5 min break").waitFor();
  await holds(phone, "Focus", "27");
  await holds(phone, "Break", "5");
  assert.equal(await page.locator("input:focus").count(), 0);
});

test("a double tap on Delete session opens no other, and one on Export gives one file", async () => {
  const sessions = [1, 2, 3, 4, 5, 6, 7, 8].map((hour) =>
    sessionOf({ start: tokyo(`0${hour}:00`), end: tokyo(`0${hour}:30`) }),
  );
  const { phone, page, finger } = await openWithFinger(null, {
    prepare: storing(server.address, { sessions }),
  });
  await phone.tap("Records");
  await page.getByTestId("session-row").nth(4).click();
  await finger.doubleTap(await middleOf(phone.button("Delete session")));
  await phone.button("Undo").waitFor();
  assert.equal(await page.getByRole("dialog").count(), 0);

  await phone.tap("Go back");
  await phone.tap("Settings");
  const files = [];
  page.on("download", (file) => files.push(file.suggestedFilename()));
  await finger.doubleTap(await middleOf(phone.button("Export as CSV")));
  await eventually(() => assert.match(files.join(), /^[^,]+\.csv$/));
});

test("a tap aimed at Break as zero arrives starts nothing, and a restart after Finish doesn't wait", async () => {
  const { phone, page, finger } = await openWithFinger();
  const main = await middleOf(phone.button("Start"));
  await finger.tap(main);
  await finger.land(await middleOf(phone.button("Break")));
  await page.clock.fastForward(26 * MINUTE);
  await phone.button("Start again").waitFor();
  await finger.lift();
  await sleep(500);
  assert.deepEqual(await storedEventKinds(page), [["start", "finish"]]);

  await finger.tap(main);
  const side = await middleOf(phone.button("Finish"));
  await Promise.all([
    finger.tap(side),
    sleep(100).then(() => finger.tap(main)),
  ]);
  await eventually(async () =>
    assert.equal((await storedEventKinds(page)).length, 3),
  );
});

test("a finger that lands just after zero starts nothing either", async () => {
  const { phone, page, finger } = await openWithFinger();
  const main = await middleOf(phone.button("Start"));
  await finger.tap(main);
  await phone.button("Break").waitFor();
  await page.clock.fastForward(25 * MINUTE - 4000);
  // Asked in the page, as the answer is due within a blink of the change.
  const isReachable = await phone
    .button("Break")
    .evaluate(
      (button, { x, y }) =>
        new Promise((resolve) =>
          new MutationObserver(() =>
            resolve(button.contains(document.elementFromPoint(x, y))),
          ).observe(button, { attributeFilter: ["aria-label"] }),
        ),
      main,
    );
  assert.equal(isReachable, false);
  await phone.tap("Start again");
  await phone.sees("Focusing");
});

test("a dialog can't be left while its request is under way", async () => {
  const {
    members: [member],
  } = await server.api.campOf(2);
  const { phone, page, finger } = await openWithFinger(member);
  let letReplyFail;
  const waiting = new Promise((resolve) => (letReplyFail = resolve));
  await page.route("**/me", async (route) => {
    if (route.request().method() !== "DELETE") return route.fallback();
    await waiting;
    await route.abort();
  });
  await phone.tap("Settings");
  await phone.tap("Delete account");
  const cancel = await middleOf(phone.button("Cancel"));
  await phone.tap("Delete account");
  await sleep(500);
  await finger.tap(cancel);
  await page.keyboard.press("Escape");
  await page.evaluate(() => history.back());
  await sleep(500);
  assert.ok(await phone.button("Cancel").isDisabled());

  letReplyFail();
  await phone.tap("Cancel");
  await phone.stopsSeeing("Delete your account?");
});

test("Escape while composing leaves the dialog open, and presets can't share a name", async () => {
  const { page, context, ...phone } = await open();
  await phone.tap("Timer setup");
  await phone.tap("Save preset");
  const name = phone.field("Preset name");
  await name.fill("Maths");
  const devTools = await context.newCDPSession(page);
  const compose = (text) =>
    devTools.send("Input.imeSetComposition", {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  await compose("すう");
  await page.keyboard.down("Escape");
  await compose("");
  await page.keyboard.up("Escape");
  assert.equal(await name.inputValue(), "Maths");
  await phone.tap("Save preset");
  await name.waitFor({ state: "detached" });

  await phone.tap("Save preset");
  await name.fill(" MATHS ");
  await phone.tap("Save preset");
  await phone.sees("Another preset has this name");
  await page.keyboard.press("Escape");
  await name.waitFor({ state: "detached" });
});

for (const opener of ["Timer setup", "Records"]) {
  test(`the end at zero shows over ${opener}, with Start again`, async () => {
    const { phone, page } = await openWithFinger();
    await phone.tap("Start");
    await phone.tap(opener);
    await page.getByRole("heading", { name: opener }).waitFor();
    await page.clock.fastForward(26 * MINUTE);
    await phone.sees("Your countdown has ended.");
    await phone.tap("Start again");
    await phone.stopsSeeing("Your countdown has ended.");
    await eventually(async () =>
      assert.equal((await storedEventKinds(page)).length, 2),
    );
  });
}

test("a failed save shows in the sheet that made it", async () => {
  const { page, ...phone } = await open();
  await phone.tap("Timer setup");
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("Full", "QuotaExceededError");
    };
  });
  await phone.tap("Lengthen focus");
  await page.getByRole("dialog").getByText("Couldn’t save").waitFor();
});
