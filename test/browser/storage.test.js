import assert from "node:assert/strict";
import { test } from "node:test";

import { MINUTE } from "../../rules/time/units.js";
import { longHistory, tokyo } from "../support/sessions.js";
import { withServerAndPhones } from "./support/member.js";
import { eventually, handsOn } from "./support/phone.js";
import {
  exchangeTexts,
  storedEventKinds,
  storedSessions,
  storing,
} from "./support/storage.js";

const { server, open } = withServerAndPhones();
const NINE = tokyo("09:00");

test("two tabs share one timer, and lose nothing of each other's", async () => {
  const first = await open({ time: NINE });
  const second = handsOn(await first.context.newPage());
  await second.page.goto(server.address);
  await second.shows("today-minutes", "0 / 60 min");

  await first.tap("Start");
  await first.page.clock.fastForward(3 * MINUTE);
  await second.tap("Finish");
  await first.sees("3 min · 1st today");
  await second.tap("Start again");
  await first.page.clock.fastForward(25 * MINUTE);
  for (const tab of [first, second]) await tab.sees("25 min · 2nd today");
  await eventually(async () =>
    assert.deepEqual(await storedEventKinds(first.page), [
      ["start", "finish"],
      ["start", "finish"],
    ]),
  );
});

test("ten years of sessions fit, and take one more", async () => {
  const sessions = longHistory(30_000, tokyo("00:00"));
  const phone = await open({
    time: NINE,
    prepare: storing(server.address, { sessions }),
  });
  await phone.tap("Start");
  await phone.tap("Finish");
  await phone.sees("1st today");
  await eventually(async () =>
    assert.equal((await storedSessions(phone.page)).length, 30_001),
  );
});

test("a failed write is shown, and retried", async () => {
  const phone = await open();
  await phone.page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.isFull = true;
    IDBObjectStore.prototype.put = function (...args) {
      if (window.isFull) throw new DOMException("Full", "QuotaExceededError");
      return put.apply(this, args);
    };
  });
  await phone.tap("Start");
  await phone.sees("Couldn’t save");
  await phone.shows("timer-digits", /^24:/);
  assert.deepEqual(await storedEventKinds(phone.page), []);
  await phone.page.evaluate(() => (window.isFull = false));
  await phone.stopsSeeing("Couldn’t save");
  await eventually(async () =>
    assert.deepEqual(await storedEventKinds(phone.page), [["start"]]),
  );
});

test("unreadable data is set aside, and the timer works", async () => {
  const phone = await open({
    async prepare(page) {
      await page.goto(`${server.address}/health`);
      await exchangeTexts(page, { "focus-camp/sessions/open": "{oops" });
    },
  });
  await phone.sees("set aside");
  await phone.tap("Start");
  await eventually(async () =>
    assert.deepEqual(await storedEventKinds(phone.page), [["start"]]),
  );
  assert.ok(Object.values(await exchangeTexts(phone.page)).includes("{oops"));
});

test("a newer version's data is left alone, and the timer works", async () => {
  const key = "focus-camp/sessions/open";
  const newer = JSON.stringify({ version: 999, data: "unknown" });
  const phone = await open({
    async prepare(page) {
      await page.goto(`${server.address}/health`);
      await exchangeTexts(page, { [key]: newer });
    },
  });
  await phone.sees("from a newer Focus Camp");
  await phone.tap("Start");
  await eventually(async () =>
    assert.match(
      Object.keys(await exchangeTexts(phone.page)).join(),
      /standby/,
    ),
  );
  await phone.page.reload();
  await phone.shows("timer-digits", /^24:/);
  assert.equal((await exchangeTexts(phone.page))[key], newer);
});

test("once visited, the app opens with its server gone", async (t) => {
  const phone = await open({ serviceWorkers: "allow" });
  await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
  const devTools = await phone.context.newCDPSession(phone.page);
  await devTools.send("Network.clearBrowserCache");
  await server.stop();
  t.after(() => server.start());
  await phone.page.reload();
  await phone.isNamed("sky", /^Day/);
  await phone.tap("Start");
  await phone.shows("timer-digits", /^24:/);
});

for (const isGiven of [true, false]) {
  test(`lasting storage is asked for as the first session ends, and is ${isGiven ? "given" : "refused, as Settings says"}`, async () => {
    const phone = await open({ time: NINE });
    await phone.page.evaluate((answer) => {
      globalThis.timesAsked = 0;
      navigator.storage.persist = async () => ++globalThis.timesAsked && answer;
      navigator.storage.persisted = async () =>
        globalThis.timesAsked > 0 && answer;
    }, isGiven);
    const timesAsked = () => phone.page.evaluate(() => globalThis.timesAsked);
    await phone.tap("Start");
    await phone.page.clock.fastForward(3 * MINUTE);
    assert.equal(await timesAsked(), 0);
    await phone.tap("Finish");
    await eventually(async () => assert.equal(await timesAsked(), 1));
    await phone.tap("Settings");
    await phone.sees("Your data");
    const advice = phone.page.getByTestId("storage-advice");
    await eventually(async () =>
      assert.equal(await advice.count(), isGiven ? 0 : 1),
    );
  });
}
