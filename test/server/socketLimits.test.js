import assert from "node:assert/strict";
import { test } from "node:test";

import {
  MOST_SOCKETS_PER_ACCOUNT,
  RATE_LIMITS,
} from "../../rules/api/limits.js";
import { createSocket } from "./support/socket.js";
import { sharedServer } from "./support/suite.js";
import { waitUntil } from "./support/waitUntil.js";

// Spending the real allowance would take most of this file's time.
RATE_LIMITS.requestsPerAddress.count = 20;

const server = sharedServer({ env: { TRUST_PROXY: "true" } });
const countOpen = (clients) =>
  clients.filter(({ socket }) => socket.connected).length;
const isTooMany = ({ data }) => data.error === "too_many_sockets";

async function fillUp(member) {
  const clients = [];
  while (clients.length < MOST_SOCKETS_PER_ACCOUNT)
    clients.push(await member.connect());
  return clients;
}

test("a phone whose connections keep dropping always gets back in", async (t) => {
  const member = await server.api.register();
  for (let drops = 0; drops < 2.5 * MOST_SOCKETS_PER_ACCOUNT; drops++) {
    const client = await member.connect();
    assert.deepEqual(await client.checkIn("focus"), {});
    // As in a tunnel: it hears nothing more, and never says goodbye.
    const { ws } = client.socket.io.engine.transport;
    ws.pause();
    t.after(() => ws.terminate());
  }
});

test("one socket too many drops the stalest, which waits for room if it was alive", async () => {
  const member = await server.api.register();
  const [oldest, stalest, ...others] = await fillUp(member);
  await oldest.checkIn("focus");
  const newest = await (await server.api.logIn(member)).connect();
  await waitUntil(() => stalest.socket.disconnected);

  await assert.rejects(member.connect(), isTooMany);
  assert.equal(
    countOpen([oldest, ...others, newest]),
    MOST_SOCKETS_PER_ACCOUNT,
  );
  newest.socket.close();
  await waitUntil(() => member.connect().catch(() => false));
});

test("an account's sockets are limited, even when they connect at once", async () => {
  const { token } = await server.api.register();
  const clients = Array.from({ length: MOST_SOCKETS_PER_ACCOUNT + 5 }, () =>
    createSocket(server.address, token),
  );
  clients.forEach(({ entered }) => entered.catch(() => {}));
  await waitUntil(
    () => clients.filter(({ socket }) => !socket.active).length === 5,
  );
  await waitUntil(() => countOpen(clients) === MOST_SOCKETS_PER_ACCOUNT);
  clients.forEach(({ socket }) => socket.close());
});

test("signed-out sockets count against their own address", async () => {
  const from = (address) => ({ "X-Forwarded-For": address });
  const refusalFrom = (address) =>
    createSocket(server.address, "revoked", {
      extraHeaders: from(address),
    }).entered.catch(({ data }) => data.error);
  const knock = () => server.api.send("GET /me", undefined, from("192.0.2.7"));
  for (let spent = 1; spent < RATE_LIMITS.requestsPerAddress.count; spent++)
    await knock();

  assert.equal(await refusalFrom("192.0.2.7"), "signed_out");
  assert.equal(await refusalFrom("192.0.2.7"), "too_many_requests");
  assert.equal(await refusalFrom("192.0.2.8"), "signed_out");
});
