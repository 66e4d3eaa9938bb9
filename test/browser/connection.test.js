import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { SECOND } from "../../rules/time/units.js";
import { signedInAs, withServerAndPhones } from "./support/member.js";
import { eventually } from "./support/phone.js";

const OFFLINE = "Offline – camp features paused";
const POLLING = /socket\.io.*transport=polling/;
const { server, open } = withServerAndPhones();

/** A phone whose network `spoil(page)` has changed, and a working campmate's `animal`. */
async function phoneOnBadNetwork(spoil) {
  const {
    owner,
    members: [member],
  } = await server.api.campOf(2);
  await member.ask("PUT /presence", { state: "focus", todayMinutes: 5 });
  const phone = await open({
    time: server.clock.now(),
    reducedMotion: "reduce",
    async prepare(page) {
      await spoil(page);
      await signedInAs(server.address, owner)(page);
    },
  });
  return { phone, member, animal: `animal-${member.id}` };
}

// The server refuses an upgrade at any other path.
function refuseWebSockets(page) {
  return page.addInitScript(() => {
    globalThis.WebSocket = class extends WebSocket {
      constructor() {
        super(`ws://${location.host}/refused`);
      }
    };
  });
}

function hangWebSockets(page) {
  return page.routeWebSocket(/socket\.io/, () => {});
}

for (const [name, spoil] of [
  ["are refused", refuseWebSockets],
  ["hang", hangWebSockets],
]) {
  test(`a camp works where WebSockets ${name}`, async () => {
    const { phone, member, animal } = await phoneOnBadNetwork(spoil);
    await phone.isNamed(animal, /working/);
    await member.ask("PUT /presence", { state: "break", todayMinutes: 5 });
    await phone.isNamed(animal, /break/);
    await phone.stopsSeeing(OFFLINE);
  });
}

test("where polling breaks too, the notice stays through requests that work", async () => {
  const { phone } = await phoneOnBadNetwork(async (page) => {
    await refuseWebSockets(page);
    // As behind a load balancer: it connects by luck, then reaches the wrong server.
    await page.route(POLLING, (route) =>
      route.request().postData()?.includes("connection:check")
        ? route.fulfill({ status: 400 })
        : route.continue(),
    );
  });
  await phone.sees(OFFLINE);
  const synced = phone.page.waitForResponse(/sessions\/sync/);
  await phone.tap("Start");
  await synced;
  for (let look = 0; look < 30; look++) {
    assert.ok(await phone.page.getByText(OFFLINE).first().isVisible());
    await sleep(100);
  }
});

test("dead Wi-Fi shows within half a minute, and a quiet camp doesn't", async () => {
  let isDead = false;
  let socketCount = 0;
  const { phone, animal } = await phoneOnBadNetwork(async (page) => {
    await page.route(POLLING, () => {});
    await page.routeWebSocket(/socket\.io/, (socket) => {
      socketCount++;
      if (isDead) return;
      socket
        .connectToServer()
        .onMessage((message) => isDead || socket.send(message));
    });
  });
  async function passSeconds(count) {
    for (let second = 0; second < count; second++) {
      await phone.page.clock.fastForward(SECOND);
      await sleep(30);
    }
  }
  await phone.counts(animal, 1);
  await passSeconds(30);
  assert.equal(socketCount, 1);
  isDead = true;
  await passSeconds(28);
  await eventually(
    async () =>
      assert.ok(await phone.page.getByText(OFFLINE).first().isVisible()),
    2 * SECOND,
  );
});

test("after the server restarts, a phone asks only for what it missed", async () => {
  const { phone, member, animal } = await phoneOnBadNetwork(() => {});
  await phone.counts(animal, 1);
  await sleep(2 * SECOND);
  const asked = [];
  phone.page.on("request", (request) => {
    if (request.headers().authorization)
      asked.push(request.url().match(/(\w+)(\?|$)/)[1]);
  });
  async function restartAround(change) {
    await server.stop();
    await phone.sees(OFFLINE);
    await change?.();
    await server.start();
    await member.ask("PUT /presence", { state: "focus", todayMinutes: 5 });
    await phone.counts(animal, 1);
    await sleep(SECOND);
    return asked.splice(0);
  }
  assert.deepEqual(await restartAround(), []);
  const rename = () => server.sql("update camps set name = 'Birch Dell'");
  assert.deepEqual((await restartAround(rename)).sort(), ["blocks", "me"]);
  await phone.sees("Birch Dell");
});
