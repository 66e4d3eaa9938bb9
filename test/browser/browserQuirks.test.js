// What browsers and computers do to a timer: sleep, plain HTTP, a nameless zone and upgrades.
import assert from "node:assert/strict";
import {
  appendFile,
  cp,
  mkdtemp,
  readFile,
  rm,
  writeFile,
} from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { MINUTE, SECOND } from "../../rules/time/units.js";
import { launchChromium } from "../../scripts/support/chromium.js";
import { sharedServer } from "../server/support/suite.js";
import { startTestServer } from "../server/support/testServer.js";
import {
  notificationsShown,
  recordNotifications,
} from "./support/notifications.js";
import { eventually, openPhone } from "./support/phone.js";
import { withPhones } from "./support/suite.js";

const time = "2027-01-12T09:00+09:00";
const server = sharedServer();
const open = withPhones();

async function openInOwnBrowser(t, launchOptions, address, options) {
  const browser = await launchChromium(launchOptions);
  t.after(() => browser.close());
  return openPhone(browser, address, options);
}

async function startSession(phone) {
  // Sounds come with the scenery, and a moved clock mustn't reach zero before them.
  await phone.counts("sky", 1);
  await phone.tap("Start");
  await phone.button("Finish").waitFor();
}

test("in a zone without a name, the timer runs and Records opens", async (t) => {
  const env = { ...process.env, TZ: "" };
  const phone = await openInOwnBrowser(t, { env }, server.address, {
    timezoneId: undefined,
  });
  assert.equal(
    await phone.page.evaluate(
      () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    ),
    "Etc/Unknown",
  );
  await startSession(phone);
  await phone.tap("Records");
  await phone.sees(/Since \d/);
  assert.deepEqual(phone.errors, []);
});

test("an alert keeps to the clock when the computer has slept", async () => {
  const phone = await open(server.address, {
    time,
    prepare: recordNotifications,
  });
  const { page } = phone;
  await startSession(phone);
  // The date moves on, and no timer does.
  const now = await page.evaluate(() => Date.now());
  await page.clock.setSystemTime(now + 25 * MINUTE - 6 * SECOND);
  assert.deepEqual(await notificationsShown(page), []);
  await eventually(async () =>
    assert.deepEqual(await notificationsShown(page), ["Session complete"]),
  );
});

test("on plain HTTP the end chimes and shows in the title, and Settings says why", async (t) => {
  const phone = await openInOwnBrowser(
    t,
    {
      args: [
        "--host-resolver-rules=MAP camp.test 127.0.0.1",
        "--no-proxy-server",
      ],
    },
    server.address.replace(/127\.0\.0\.1|localhost/, "camp.test"),
    { time },
  );
  const { page } = phone;
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    window.played = [];
    HTMLMediaElement.prototype.play = function () {
      return play.call(this).then(() => window.played.push(this.src));
    };
  });
  await startSession(phone);
  await page.clock.fastForward(25 * MINUTE);
  await eventually(async () =>
    assert.match(
      await page.evaluate(() => window.played.join()),
      /^[^,]*chime[^,]*$/,
    ),
  );
  await eventually(async () =>
    assert.equal(await page.title(), "Session complete · Focus Camp"),
  );
  await phone.tap("Settings");
  await phone.sees("only on an https address");
  assert.equal(await page.title(), "Focus Camp");
  assert.deepEqual(phone.errors, []);
});

/** Makes a served build differ as a new version's does: in its page, and in its worker's note of that page. */
async function upgrade(webDir, version) {
  const file = (name) => path.join(webDir, name);
  for (const name of ["index.html", "sw.js"])
    for (const packed of [".gz", ".br"])
      await rm(file(name + packed), { force: true });
  await appendFile(file("index.html"), `<meta name="version-${version}">`);
  const worker = await readFile(file("sw.js"), "utf8");
  await writeFile(
    file("sw.js"),
    worker.replace(/(url:"index\.html",revision:")/, `$1${version}`),
  );
}

test("an upgrade arrives at the first idle moment, and waits for a running session", async (t) => {
  const webDir = await mkdtemp(path.join(tmpdir(), "focus-camp-"));
  await cp("dist", webDir, { recursive: true });
  const ownServer = await startTestServer({ webDir });
  t.after(() => ownServer.close().then(() => rm(webDir, { recursive: true })));
  const phone = await open(ownServer.address, { serviceWorkers: "allow" });
  const { page } = phone;
  const markOf = (version) => page.locator(`meta[name=version-${version}]`);
  await eventually(async () =>
    assert.ok(
      await page.evaluate(() => Boolean(navigator.serviceWorker.controller)),
    ),
  );

  await upgrade(webDir, 2);
  await page.reload();
  await markOf(2).waitFor({ state: "attached" });

  await startSession(phone);
  await upgrade(webDir, 3);
  await page.reload();
  await sleep(6 * SECOND);
  assert.equal(await markOf(3).count(), 0);
  await phone.tap("Finish");
  await markOf(3).waitFor({ state: "attached" });
});
