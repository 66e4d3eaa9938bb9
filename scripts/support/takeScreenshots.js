// Stages a sample camp on a real server, and photographs the app for the store and the README.
import { copyFile } from "node:fs/promises";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { ANIMALS } from "../../rules/account/profile.js";
import { DAY, MINUTE } from "../../rules/time/units.js";
import { signedInAs } from "../../test/browser/support/member.js";
import { recordNotifications } from "../../test/browser/support/notifications.js";
import { openPhone } from "../../test/browser/support/phone.js";
import { startTestServer } from "../../test/server/support/testServer.js";
import { sessionOf, tokyo } from "../../test/support/sessions.js";
import { COMMENTS, NAMES, SAMPLE_CAMPS } from "../demo/cast.js";
import { launchChromium } from "./chromium.js";
import { ROOT } from "./run.js";

const IMAGES = path.join(ROOT, "fastlane/metadata/android/en-US/images");
const STATES = [...Array(5).fill("focus"), "break", "idle"];
const CEREMONIES_TAKE = 27_000;
// Google Play takes pictures up to twice as tall as they are wide.
const SCREEN = { viewport: { width: 390, height: 780 }, deviceScaleFactor: 2 };

function pastYear() {
  const lengths = [75, 100, 50, 0, 125, 75, 25, 90, 60, 140, 45];
  return Array.from({ length: 300 }, (_, index) => {
    const start = tokyo("09:00") - (index + 1) * DAY;
    const minutes =
      lengths[(index * index + index * 3) % lengths.length] + (index % 4) * 6;
    return sessionOf({ start, end: start + minutes * MINUTE });
  });
}

async function pitchCamp({ api, sql }) {
  const [me, ...others] = await Promise.all(
    NAMES.slice(0, STATES.length + 1).map((displayName, index) =>
      api.register({ displayName, animal: ANIMALS[index] }),
    ),
  );
  const { name, purpose, description } = SAMPLE_CAMPS[0];
  await me.buyRight();
  const camp = await me.createCamp({ name, purpose, description });
  await sql("update camps set lit_nights = 120, total_logs = 700");
  for (const other of others) await other.join(camp);
  const sockets = await Promise.all(others.map((other) => other.connect()));
  const checkIn = () =>
    Promise.all(
      sockets.map((socket, index) =>
        socket.checkIn(STATES[index], 20 + index * 11),
      ),
    );
  return { me, others, checkIn };
}

// A walking animal's tag is hidden.
function everyoneIsSeated(page) {
  const areTagsShown = (names) =>
    names.every((name) =>
      [...document.querySelectorAll("div")].some(
        (node) =>
          !node.firstElementChild &&
          node.textContent === name &&
          node.checkVisibility({ opacityProperty: true }),
      ),
    );
  return page.waitForFunction(areTagsShown, NAMES.slice(0, STATES.length + 1), {
    timeout: 60_000,
  });
}

export async function takeScreenshots() {
  const server = await startTestServer({ at: tokyo("19:00") });
  const browser = await launchChromium();
  try {
    const { me, others, checkIn } = await pitchCamp(server);
    const sessions = [
      ...pastYear(),
      sessionOf({ start: tokyo("09:00"), end: tokyo("09:20") }),
    ];
    const phone = await openPhone(browser, server.address, {
      ...SCREEN,
      time: server.clock.now(),
      prepare: (page) =>
        recordNotifications(page).then(() =>
          signedInAs(server.address, me, { sessions })(page),
        ),
    });
    async function photograph(name, wait = 1000) {
      await checkIn();
      await sleep(wait);
      await phone.page.screenshot({
        path: path.join(IMAGES, `phoneScreenshots/${name}.png`),
      });
    }
    async function pass(minutes) {
      server.clock.advance(minutes * MINUTE);
      await Promise.all([
        checkIn(),
        phone.page.clock.fastForward(minutes * MINUTE),
      ]);
    }

    await phone.tap("Start");
    await phone.sees("and night falls");
    await pass(7);
    await checkIn();
    await phone.stopsSeeing("and night falls");
    await phone.stopsSeeing("Syncing");
    await everyoneIsSeated(phone.page);
    await photograph("1-day", 200);
    await pass(19);
    await phone.tap("Start again");
    await pass(26);
    for (const [index, other] of others.slice(0, 3).entries())
      await other.addLog(COMMENTS[index]);
    await photograph("2-night", CEREMONIES_TAKE);
    await phone.page.getByTestId("fire").click();
    await phone.field("Comment").fill(COMMENTS[4]);
    await phone.field("Comment").blur();
    await photograph("3-firewood");
    await phone.tap("Close");
    await phone.tap("Records");
    await phone.tap("Week");
    await photograph("4-records");
    await copyFile(
      path.join(ROOT, "assets/icon.png"),
      path.join(IMAGES, "icon.png"),
    );
  } finally {
    await browser.close();
    await server.close();
  }
}
