import assert from "node:assert/strict";
import { test } from "node:test";

import { TILE } from "../../constants/meadow.js";
import { STILL } from "../../constants/still.js";
import { sessionOf, tokyo } from "../support/sessions.js";
import { withServerAndPhones } from "./support/member.js";
import { storing } from "./support/storage.js";

const { server, open } = withServerAndPhones();

const LAZY_PART = "**/AfterFirstFrame-*.js";
// About 5% above its size, so that no library gets in unnoticed.
const FIRST_DOWNLOAD_BUDGET = 710_000;

test("the first download is one small script, which the browser compiles as it arrives", async () => {
  const get = async (path) => (await fetch(server.address + path)).text();
  const scripts = [...(await get("/")).matchAll(/<script src="(.+?)"/g)];
  assert.equal(scripts.length, 1, "Only AfterFirstFrame.js may be lazy");
  const code = await get(scripts[0][1]);
  assert.ok(code.startsWith("//# allFunctionsCalledOnLoad\n"));
  assert.ok(
    code.length < FIRST_DOWNLOAD_BUDGET,
    `It has ${code.length} characters. Import what Start can do without from AfterFirstFrame.js`,
  );
});

test("when the rest can't be downloaded the timer works, says so, and gets it later", async () => {
  const { page, ...phone } = await open({
    prepare: (blank) => blank.route(LAZY_PART, (route) => route.abort()),
  });
  await phone.sees("Part of the app couldn’t be shown");
  await phone.tap("Timer setup");
  await phone.tap("Start");
  await phone.button("Break").waitFor();
  await Promise.all([page.waitForEvent("requestfailed"), phone.tap("Retry")]);
  await phone.sees("Part of the app couldn’t be shown");
  await page.unroute(LAZY_PART);
  await phone.counts("sky", 1);
  await phone.stopsSeeing("Part of the app couldn’t be shown");
  await phone.tap("Break");
  await phone.button("Resume").waitFor();
});

test("the still is of night once the goal is reached, and the World lands exactly on it", async () => {
  const stills = [];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const longDay = sessionOf({ start: tokyo("08:00"), end: tokyo("18:00") });
  const { page, ...phone } = await open({
    time: tokyo("20:00"),
    async prepare(blank) {
      await storing(server.address, { sessions: [longDay] })(blank);
      await blank.route(LAZY_PART, (route) =>
        released.then(() => route.continue()),
      );
      blank.on("request", (request) =>
        stills.push(...(request.url().match(/meadow-\w+/) ?? [])),
      );
    },
  });
  const still = await page.getByTestId("meadow-still").boundingBox();
  release();
  const tile = await page.locator('img[src*="-camp-"]').first().boundingBox();
  const pixel = still.width / STILL.width;
  assert.deepEqual(tile, {
    x: still.x + (-TILE.width / 2 - STILL.left) * pixel,
    y: still.y + (TILE.top - STILL.top) * pixel,
    width: TILE.width * pixel,
    height: TILE.height * pixel,
  });
  await phone.counts("meadow-still", 0);
  assert.deepEqual(stills, ["meadow-night"]);
});
