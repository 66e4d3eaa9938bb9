import assert from "node:assert/strict";
import { test } from "node:test";

import { withServerAndPhones } from "./support/member.js";
import { eventually } from "./support/phone.js";

const { server, open } = withServerAndPhones();
const JANUARY = "2027-01-06T03:00:00Z";

function seasonsOf(addresses) {
  const named = (address) =>
    address.match(/\/(spring|summer|autumn|winter)-/)?.[1] ?? [];
  return [...new Set(addresses.flatMap(named))];
}

for (const [timezoneId, season] of [
  ["Asia/Tokyo", "winter"],
  ["Australia/Sydney", "summer"],
]) {
  test(`January is ${season} in ${timezoneId}, from the still on, and no other season is fetched`, async () => {
    const fetched = [];
    const phone = await open({
      time: JANUARY,
      timezoneId,
      prepare: (page) =>
        page.on("request", (request) => fetched.push(request.url())),
    });
    await phone.counts("sky", 1);
    assert.ok(
      fetched.some((address) => address.includes(`/${season}-meadow-`)),
    );
    assert.deepEqual(seasonsOf(fetched), [season]);
  });
}

test("one season is kept for offline, stands in if the season turns meanwhile, and then gives way", async () => {
  const { page, context, ...phone } = await open({
    time: JANUARY,
    serviceWorkers: "allow",
  });
  const keptSeasons = async () =>
    seasonsOf(
      await page.evaluate(async () => {
        const names = await globalThis.caches.keys();
        const keys = await Promise.all(
          names.map(async (name) =>
            (await globalThis.caches.open(name)).keys(),
          ),
        );
        return keys.flat().map(({ url }) => url);
      }),
    );
  const showsGround = (season) =>
    eventually(async () => {
      const ground = page.locator(`img[src*="/${season}-camp-"]`).first();
      assert.ok(await ground.evaluate((image) => image.naturalWidth > 0));
    });
  await eventually(async () =>
    assert.deepEqual(await keptSeasons(), ["winter"]),
  );

  await (await context.newCDPSession(page)).send("Network.clearBrowserCache");
  await server.stop();
  try {
    await page.reload();
    await showsGround("winter");
    await page.clock.setSystemTime("2027-03-02T03:00:00Z");
    await page.reload();
    await showsGround("spring");
  } finally {
    await server.start();
  }

  await page.reload();
  await phone.counts("sky", 1);
  await eventually(async () =>
    assert.deepEqual(await keptSeasons(), ["spring"]),
  );
});
