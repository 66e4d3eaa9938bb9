import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { readdirSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";

import { runCommand } from "./support/serverProcess.js";
import { createStorage } from "./support/storage.js";
import { startTestServer } from "./support/testServer.js";

const CLI = fileURLToPath(new URL("../../server/cli.js", import.meta.url));

async function folders(t) {
  const server = await startTestServer({ storage: await createStorage(null) });
  const other = await createStorage(null);
  t.after(() => server.close().then(other.remove));
  return { server, env: server.storage.env, folder: other.env.DATA_DIR };
}

test("a backup that runs out of room leaves no file", async (t) => {
  const { env, folder } = await folders(t);
  const command = [process.execPath, CLI, "back-up", join(folder, "copy")];
  const { status, stderr } = spawnSync(
    "sh",
    ["-c", 'ulimit -f 80; exec "$@"', "sh", ...command],
    { env: { ...env, PATH: process.env.PATH }, encoding: "utf8" },
  );
  assert.deepEqual([status, readdirSync(folder)], [1, []]);
  assert.match(stderr, /^focus-camp: Can't back up to .*copy: disk.*\n$/);
});

test("a database that isn't Focus Camp's makes no backup", async (t) => {
  const { env, sql, remove } = await createStorage(null);
  t.after(remove);
  await sql("create table notes (words text)");
  const { code } = await runCommand(
    ["back-up", join(env.DATA_DIR, "copy")],
    env,
  );
  assert.deepEqual(
    [code, readdirSync(env.DATA_DIR)],
    [1, ["focus-camp.sqlite"]],
  );
});

test("an empty database file is refused, and left as it is", async (t) => {
  const storage = await createStorage(null);
  t.after(storage.remove);
  const { env } = storage;
  const file = join(env.DATA_DIR, "focus-camp.sqlite");
  writeFileSync(file, "");
  const refusal = /focus-camp.sqlite is empty. Restore a backup/;
  await assert.rejects(
    startTestServer({ storage }).then((server) => server.stop()),
    refusal,
  );
  assert.match(
    (await runCommand(["back-up", `${file}.copy`], env)).output,
    refusal,
  );
  assert.equal(statSync(file).size, 0);
});
