// The app in a laptop's wide window.
import assert from "node:assert/strict";
import { test } from "node:test";

import { READING_WIDTH } from "../../constants/spacing.js";
import { openFire, withEveningPhones } from "./support/firewood.js";
import { eventually } from "./support/phone.js";

const viewport = { width: 1280, height: 800 };
const { server, phoneOf } = withEveningPhones();

async function laptopInCamp() {
  const { owner, members } = await server.api.campOf(3);
  return {
    laptop: await phoneOf(owner, 60, { viewport, reducedMotion: "reduce" }),
    owner,
    members,
  };
}

const boxOf = (laptop, words) =>
  laptop.page.getByText(words, { exact: true }).first().boundingBox();

test("the wheel scrolls a page from beside its column", async () => {
  const { laptop } = await laptopInCamp();
  for (const [page, heading] of [
    ["Records", "Minutes per day"],
    ["Settings", "Profile"],
  ]) {
    await laptop.tap(page);
    await laptop.button("Go back").click({ trial: true });
    const { x, y } = await boxOf(laptop, heading);
    assert.ok(x > (viewport.width - READING_WIDTH) / 2);
    await laptop.page.mouse.move(100, 400);
    await eventually(async () => {
      await laptop.page.mouse.wheel(0, 200);
      assert.ok((await boxOf(laptop, heading)).y < y - 100, page);
    });
    await laptop.tap("Go back");
  }
});

test("Tab follows a list from the top down, after a row has come in above", async () => {
  const { laptop, members } = await laptopInCamp();
  await openFire(laptop);
  await members[0].addLog("First");
  await laptop.counts("footprint", 1);
  await members[1].addLog("Second");
  await eventually(async () => {
    const rows = await laptop.page.getByTestId("footprint").allTextContents();
    assert.match(rows.join(), /Second.*First/);
  });
});

test("a log's bubble is whole above the Firewood sheet", async () => {
  const { laptop, owner } = await laptopInCamp();
  await openFire(laptop);
  await laptop.button("Close").click({ trial: true });
  await owner.addLog();
  const bubble = laptop.page.getByTestId("log-bubble");
  assert.ok((await bubble.boundingBox()).y >= 0);
});

test("a notice on the Scene keeps to a readable width", async () => {
  const { laptop } = await laptopInCamp();
  await laptop.page.getByTestId("fire").waitFor();
  await laptop.context.setOffline(true);
  const notice = laptop.page.getByRole("status").filter({ hasText: "Offline" });
  assert.equal((await notice.boundingBox()).width, READING_WIDTH);
});
