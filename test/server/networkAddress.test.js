import assert from "node:assert/strict";
import os from "node:os";
import { test } from "node:test";

import {
  describeAddresses,
  findNetworkAddress,
} from "../../server/addresses.js";
import { describeFirstSteps } from "../../server/firstSteps.js";
import { readSettings } from "../../server/settings.js";
import { startTestServer } from "./support/testServer.js";

const OPEN = { HOST: "0.0.0.0" };
const LAPTOP = {
  lo: [{ address: "127.0.0.1" }],
  docker0: [{ address: "172.17.0.1" }],
  utun3: [{ address: "10.8.0.2" }],
  "vEthernet (WSL)": [{ address: "172.20.0.1" }],
  "Wi-Fi": [{ address: "fe80::1" }, { address: "192.168.1.20" }],
};

function useInterfaces(t, interfaces) {
  t.mock.method(os, "networkInterfaces", () => interfaces);
}

test("a server that lets the network in prints an address for its machine, and one for friends", (t) => {
  useInterfaces(t, LAPTOP);
  assert.equal(
    describeAddresses(readSettings(OPEN), "http://0.0.0.0:8080"),
    "Focus Camp is running at http://127.0.0.1:8080\nOthers on your network can open http://192.168.1.20:8080",
  );
  assert.match(
    describeAddresses(readSettings({ HOST: "::" }), "http://[::]:80"),
    /127\.0\.0\.1:80\n.*192\.168\.1\.20:80$/,
  );
});

test("there is no network address on loopback or behind a proxy", (t) => {
  useInterfaces(t, LAPTOP);
  for (const env of [{}, { ...OPEN, TRUST_PROXY: "true" }])
    assert.equal(findNetworkAddress(readSettings(env), 8080), undefined);
});

test("a public address, where passwords would cross the internet unencrypted, is never offered", (t) => {
  useInterfaces(t, { eth0: [{ address: "203.0.113.5" }] });
  assert.equal(findNetworkAddress(readSettings(OPEN), 8080), undefined);
  assert.match(
    describeFirstSteps(readSettings(OPEN), "http://0.0.0.0:8080"),
    /Sign in at the address that your friends will use/,
  );
});

test("only a request made on the machine learns its network address", async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  useInterfaces(t, LAPTOP);
  server.settings.host = OPEN.HOST;
  const { camp, owner } = await server.api.campOf(1);
  const route = `GET /camps/${camp.id}/invite-code`;
  assert.equal(
    (await owner.ask(route)).networkAddress,
    server.address.replace("127.0.0.1", "192.168.1.20"),
  );
  const proxied = await owner.send(route, undefined, { Via: "1.1 proxy" });
  assert.deepEqual(proxied.body, { inviteCode: camp.inviteCode });
});
