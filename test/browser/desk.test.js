// The app on a desk: its tab, the space bar, the chime and installing.
import assert from "node:assert/strict";
import { test } from "node:test";

import { MINUTE, SECOND } from "../../rules/time/units.js";
import { findChromium } from "../../scripts/support/chromium.js";
import { sharedServer } from "../server/support/suite.js";
import { eventually } from "./support/phone.js";
import { withPhones } from "./support/suite.js";

const time = "2027-01-12T09:00+09:00";
const server = sharedServer();
const open = withPhones();

async function openDesk(options) {
  const desk = await open(server.address, options);
  await desk.page.getByTestId("sky").waitFor();
  const isTitled = (pattern) =>
    eventually(async () => assert.match(await desk.page.title(), pattern));
  return { ...desk, isTitled, space: () => desk.page.keyboard.press("Space") };
}

test("Space starts, breaks and resumes, and the title follows", async () => {
  const { page, space, isTitled, tap, button } = await openDesk({ time });
  await isTitled(/^Focus Camp$/);
  await space();
  await isTitled(/^Focusing · Focus Camp$/);
  await page.keyboard.down("Space");
  await page.keyboard.down("Space");
  await page.keyboard.up("Space");
  await isTitled(/^Break · Focus Camp$/);
  await space();
  await isTitled(/Focusing/);

  await button("Break").focus();
  await space();
  await isTitled(/^Break/);
  await tap("Settings");
  await isTitled(/^04:\d\d Break · Focus Camp$/);
  await page.getByRole("switch", { name: "Chime" }).waitFor();
  await page.evaluate(() => document.activeElement.blur());
  await space();
  await page.keyboard.press("Escape");
  await button("Resume").waitFor();
  await tap("Finish");
  await isTitled(/^Focus Camp$/);
});

for (const hasFocus of [false, true]) {
  test(`Space just after zero starts nothing, ${hasFocus ? "with" : "without"} the focus on Break`, async () => {
    const { page, space, button } = await openDesk({ time });
    await page.clock.pauseAt(Date.parse(time) + MINUTE);
    await space();
    if (hasFocus) await button("Break").focus();
    await page.clock.fastForward(25 * MINUTE + 100);
    await button("Start again").waitFor();
    await space();
    await page.clock.runFor(SECOND);
    assert.equal(await button("Start again").count(), 1);
    await space();
    await button("Break").waitFor();
  });
}

// Playwright turns Chromium's throttling off, so this holds back long chains of timers as it would.
function throttleChainedTimers(page) {
  return page.addInitScript(() => {
    const { setTimeout } = window;
    let depth = 0;
    const taskEnd = new MessageChannel();
    taskEnd.port1.onmessage = () => (depth = 0);
    window.setTimeout = (callback, delay, ...values) => {
      const ownDepth = depth + 1;
      const isHeld = document.visibilityState === "hidden" && ownDepth > 1;
      function run() {
        depth = ownDepth;
        taskEnd.port2.postMessage(null);
        callback(...values);
      }
      return setTimeout(run, isHeld ? 60_000 : delay);
    };
  });
}

test("a hidden tab's title keeps counting", async () => {
  const desk = await openDesk({ prepare: throttleChainedTimers });
  await desk.space();
  await desk.isTitled(/Focusing/);
  await desk.setInForeground(false);
  await desk.isTitled(/^24:5[0-4] Focusing/);
});

test("at zero the app chimes once, and its notification is silent", async () => {
  const { page, space, isTitled } = await openDesk({
    time,
    prepare: (page) =>
      page.addInitScript(() => {
        window.sounds = [];
        window.Notification = class {
          static permission = "granted";
          constructor(_, { silent }) {
            window.sounds.push(silent ? "silence" : "ding");
          }
        };
        const { play } = HTMLMediaElement.prototype;
        HTMLMediaElement.prototype.play = async function () {
          await play.call(this);
          window.sounds.push(this.src.match(/sounds\/(\w+)/)[1]);
        };
      }),
  });
  await space();
  await isTitled(/Focusing/);
  await page.clock.fastForward(25 * MINUTE - 6 * SECOND);
  await eventually(async () =>
    assert.deepEqual(await page.evaluate(() => window.sounds.toSorted()), [
      "chime",
      "silence",
    ]),
  );
  await isTitled(/^Session complete · Focus Camp$/);
});

test("Chromium finds nothing against installing it", async (t) => {
  // A private window, which is what the other tests get, can install nothing.
  const { chromium } = await import("playwright-core");
  const context = await chromium.launchPersistentContext("", {
    executablePath: await findChromium(),
  });
  t.after(() => context.close());
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  async function obstaclesAt(path) {
    await page.goto(server.address + path);
    const { installabilityErrors } = await devTools.send(
      "Page.getInstallabilityErrors",
    );
    return installabilityErrors.map(({ errorId }) => errorId);
  }
  assert.ok((await obstaclesAt("/delete-account")).includes("no-manifest"));
  assert.deepEqual(await obstaclesAt("/"), []);
});
