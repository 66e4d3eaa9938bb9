import assert from "node:assert/strict";
import { join } from "node:path";
import { test } from "node:test";

import { grantCommand } from "../../rules/account/grantCommand.js";
import { describeFirstSteps } from "../../server/firstSteps.js";
import { CHECKOUT_DATA_DIR, readSettings } from "../../server/settings.js";
import { runInShell, startServerProcess } from "./support/serverProcess.js";
import { createStorage } from "./support/storage.js";
import { startTestServer } from "./support/testServer.js";

const stepsFor = (env, address = "http://127.0.0.1:8080") =>
  describeFirstSteps(readSettings(env), address);

test("an empty server's steps lead to a camp, and aren't printed again", async (t) => {
  const storage = await createStorage(null);
  const env = {
    DATA_DIR: join(storage.env.DATA_DIR, "Fern's camp"),
    OWNER_RIGHTS: "off",
  };
  let server = await startServerProcess(env);
  t.after(() => server.kill().then(storage.remove));
  assert.ok(server.greeting.includes(`1. Open ${server.address},`));

  const founder = await server.api.register({ email: "you@example.com" });
  await runInShell(server.greeting.match(/.*grant-right.*/)[0]);
  await founder.ask("POST /camps", { name: "First Light" });

  await server.kill("SIGTERM");
  server = await startServerProcess(env);
  assert.equal(server.greeting, `Focus Camp is running at ${server.address}\n`);
});

test("the steps fit the settings, and hold no password", () => {
  const asNpmStart = stepsFor({ OWNER_RIGHTS: "this-machine" });
  assert.match(asNpmStart, /Tap Buy[^]*HOST=0\.0\.0\.0/);
  assert.doesNotMatch(asNpmStart, /grant-right/);

  const onNetwork = stepsFor(
    { HOST: "0.0.0.0", DATA_DIR: CHECKOUT_DATA_DIR },
    "http://0.0.0.0:8080",
  );
  assert.match(
    onNetwork,
    /127\.0\.0\.1:8080[^]* node server\/cli\.js grant-right/,
  );
  assert.doesNotMatch(onNetwork, /DATA_DIR|HOST/);

  const onPostgres = stepsFor({
    DATABASE_URL: "postgres://camp:secret@localhost/camp",
  });
  assert.match(onPostgres, /DATABASE_URL/);
  assert.doesNotMatch(onPostgres, /secret|DATA_DIR/);
});

test("the command that a member is shown stays one command, whatever their email holds", async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const { operatorCommand } = await server.api.ask("GET /server-info");
  for (const email of [
    "o'neil@bücher.example",
    "-h@example.com",
    'a;b$(true)`true`"*!\\@example.com',
  ]) {
    const member = await server.api.register({ email });
    await runInShell(grantCommand(email, operatorCommand), server.storage.env);
    assert.equal(
      (await member.ask("GET /me")).ownerRight?.status,
      "active",
      email,
    );
  }
});
