import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { once } from "node:events";
import {
  cpSync,
  mkdtempSync,
  realpathSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { connect } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

import { resetPassword } from "../../server/operatorCommands.js";
import { readSettings } from "../../server/settings.js";
import { assertRefused } from "./support/api.js";
import { createStorage } from "./support/storage.js";
import { sharedServer } from "./support/suite.js";
import { startTestServer } from "./support/testServer.js";

const ROOT = fileURLToPath(new URL("../..", import.meta.url));
const RECEIPT = { store: "local", productId: "owner_1m", transactionId: "one" };
const server = sharedServer({ env: { OWNER_RIGHTS: "this-machine" } });

test("the operator's reset ends a lockout, and guesses count again after it", async () => {
  const { email, password } = await server.api.register();
  const logIn = (password) =>
    server.api.send("POST /auth/login", { email, password });
  async function lockOut(rightPassword) {
    for (let guess = 0; guess < 10; guess++)
      await assertRefused(logIn("wrong"), 401, "wrong_credentials");
    await assertRefused(logIn(rightPassword), 429, "too_many_guesses");
  }
  await lockOut(password);
  const printed = await resetPassword(readSettings(server.storage.env), email);
  const newPassword = printed.split(" ").at(-1);
  assert.equal((await logIn(newPassword)).status, 200);
  await lockOut(newPassword);
});

async function offersFreeRights({ address }, version, ...headers) {
  const socket = connect(new URL(address).port, "127.0.0.1");
  await once(socket, "connect");
  socket.write(
    [
      `GET /server-info HTTP/${version}`,
      ...headers,
      "Connection: close",
      "",
      "",
    ].join("\r\n"),
  );
  return JSON.parse((await text(socket)).split("\r\n\r\n")[1])
    .acceptsLocalReceipts;
}

test("this-machine gives free rights to no request that shows a proxy, and local to all", async (t) => {
  const open = await startTestServer();
  t.after(open.close);
  const here = "Host: 127.0.0.1:8080";
  for (const request of [
    ["1.1", here],
    ["1.1", "Host: [::1]:8080"],
    ["1.1", "Host: localhost:8080", "Origin: http://localhost:8080"],
  ])
    assert.equal(
      await offersFreeRights(server, ...request),
      true,
      `${request}`,
    );
  for (const request of [
    ["1.0", here],
    ["1.1", "Host: camp.example.com"],
    ["1.1", "Host: 127.0.0.1.example.com"],
    ["1.1", here, "X-Forwarded-For: 127.0.0.1"],
    ["1.1", here, "X-Real-IP: 192.0.2.1"],
    ["1.1", here, "Forwarded: for=192.0.2.1"],
    ["1.1", here, "Origin: https://camp.example.com"],
  ]) {
    assert.equal(
      await offersFreeRights(server, ...request),
      false,
      `${request}`,
    );
    assert.equal(await offersFreeRights(open, ...request), true, `${request}`);
  }

  const member = await server.api.register();
  await assertRefused(
    member.send("POST /owner-rights", RECEIPT, {
      "X-Forwarded-For": "192.0.2.1",
    }),
    403,
    "local_receipts_refused",
  );
  await member.ask("POST /owner-rights", RECEIPT);
});

test("a command finds the data of npm start beside it, unless DATA_DIR names another", async (t) => {
  const folder = realpathSync(
    mkdtempSync(join(tmpdir(), "focus-camp-checkout-")),
  );
  t.after(() => rmSync(folder, { recursive: true }));
  for (const name of ["package.json", "rules", "server"])
    cpSync(join(ROOT, name), join(folder, name), { recursive: true });
  symlinkSync(join(ROOT, "node_modules"), join(folder, "node_modules"));
  const email = "fern@example.com";
  const grant = (env) =>
    promisify(execFile)(
      process.execPath,
      [join(folder, "server/cli.js"), "grant-right", email, "owner_1m"],
      { env: { HOME: folder, ...env } },
    );
  await assert.rejects(grant(), /no database in .*\.focus-camp\./);

  const started = await startTestServer({
    storage: await createStorage(null),
    env: { DATA_DIR: join(folder, "data") },
  });
  await started.api.register({ email }).finally(started.close);
  assert.match((await grant()).stdout, /can own camps until/);
  await assert.rejects(
    grant({ DATA_DIR: join(folder, "other") }),
    /no database in .*other/,
  );
});
