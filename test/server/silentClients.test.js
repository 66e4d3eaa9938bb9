import assert from "node:assert/strict";
import { once } from "node:events";
import { connect } from "node:net";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { SECOND } from "../../rules/time/units.js";
import { startTestServer } from "./support/testServer.js";
import { waitUntil } from "./support/waitUntil.js";

const SOCKET_PATH = "/socket.io/?EIO=4&transport=websocket";
// A masked WebSocket text frame that holds "x", which is no Socket.IO packet.
const BAD_PACKET = Buffer.from([0x81, 0x81, 0, 0, 0, 0, 0x78]);
const CLOSE_FRAME = 0x88;

/** Asks a new server for a WebSocket, and never closes its own end, like a phone that lost its signal. */
async function upgradeSilently(t, path) {
  const server = await startTestServer();
  const { hostname: host, port } = new URL(server.address);
  const client = connect({ host, port, allowHalfOpen: true });
  t.after(() => {
    client.resetAndDestroy();
    return server.close();
  });
  client.on("error", () => {});
  client.write(
    [
      `GET ${path} HTTP/1.1`,
      `Host: ${host}`,
      "Connection: Upgrade",
      "Upgrade: websocket",
      "Sec-WebSocket-Version: 13",
      `Sec-WebSocket-Key: ${Buffer.alloc(16).toString("base64")}`,
      "\r\n",
    ].join("\r\n"),
  );
  return { server, client };
}

async function assertStops(server) {
  const outcome = await Promise.race([
    server.stop().then(() => "stopped"),
    sleep(15 * SECOND, "still running", { ref: false }),
  ]);
  assert.equal(outcome, "stopped");
}

test("a silent client that asked for a WebSocket at a wrong path is let go", async (t) => {
  const { client } = await upgradeSilently(t, "/elsewhere");
  await once(client.resume(), "end");
  // Only a connection that the server has let go of refuses more bytes.
  await waitUntil(() => {
    client.write("x");
    return client.destroyed;
  });
  assert.match(client.errored.code, /EPIPE|ECONNRESET/);
});

test("the server stops though a client never answers its goodbye", async (t) => {
  const { server, client } = await upgradeSilently(t, SOCKET_PATH);
  await once(client, "data");
  const heard = [];
  client.on("data", (bytes) => heard.push(...bytes)).write(BAD_PACKET);
  await waitUntil(() => heard.includes(CLOSE_FRAME));
  await assertStops(server);
});

test("the server stops though a client is waiting at a wrong path", async (t) => {
  const { server } = await upgradeSilently(t, "/elsewhere");
  await server.api.ask("GET /health");
  await assertStops(server);
});
