import assert from "node:assert/strict";
import { copyFileSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";

import { findFreePort } from "./support/postgres.js";
import { runCommand, startServerProcess } from "./support/serverProcess.js";
import { finishedSession } from "./support/sessions.js";
import { createStorage } from "./support/storage.js";

async function emptySqlite(t) {
  const storage = await createStorage(null);
  t.after(storage.remove);
  return storage;
}

async function assertOneLine(run, pattern) {
  const { code, output } = await run;
  assert.equal(code, 1);
  assert.match(output, /^focus-camp: .*\n$/);
  assert.match(output, pattern);
  return output;
}

test("--help names the settings, and --version the version", async () => {
  const { version } = JSON.parse(
    readFileSync(new URL("../../package.json", import.meta.url)),
  );
  assert.deepEqual(await runCommand(["--version"]), {
    code: 0,
    output: `${version}\n`,
  });
  assert.match(
    (await runCommand(["--help"])).output,
    /move-to-postgres[^]*DATA_DIR/,
  );
});

test("a wrong setting gets one line that names it", async (t) => {
  const { env } = await emptySqlite(t);
  const wrong = {
    PORT: "80a",
    OWNER_RIGHTS: "yes",
    TRUST_PROXY: "10.0.0.0/99",
    DATABASE_URL: "mysql://camp",
    HOST: "192.0.2.1",
  };
  await Promise.all(
    Object.entries(wrong).map(([name, value]) =>
      assertOneLine(
        runCommand([], { ...env, [name]: value }),
        new RegExp(name),
      ),
    ),
  );
});

test("a database that can't be opened gets one line, without its password", async (t) => {
  const { env } = await emptySqlite(t);
  await assertOneLine(
    runCommand(["back-up", join(env.DATA_DIR, "copy")], env),
    /no database/,
  );
  const DATABASE_URL = `postgres://camp:secret@127.0.0.1:${await findFreePort()}/camp`;
  assert.doesNotMatch(
    await assertOneLine(
      runCommand([], { ...env, DATABASE_URL }),
      /DATABASE_URL/,
    ),
    /secret/,
  );
  writeFileSync(
    join(env.DATA_DIR, "focus-camp.sqlite"),
    "Not a database, but somebody's notes",
  );
  await assertOneLine(runCommand([], env), /not a database/);
});

test("a taken port and a database from a newer version each get one line", async (t) => {
  const { env, sql } = await emptySqlite(t);
  const server = await startServerProcess(env);
  t.after(() => server.kill());
  await assertOneLine(
    runCommand([], { ...env, PORT: new URL(server.address).port }),
    /already in use/,
  );
  await sql("insert into kysely_migration values ('999-later', '2999-01-01')");
  await assertOneLine(runCommand([], env), /newer version/);
});

test("a backup of a live database restores, and phones' cursors still work", async (t) => {
  const [live, restored] = [await emptySqlite(t), await emptySqlite(t)];
  const server = await startServerProcess(live.env);
  t.after(() => server.kill());
  const { camp, owner } = await server.api.campOf(1);
  const file = join(live.env.DATA_DIR, "copy.sqlite");
  assert.equal((await runCommand(["back-up", file], live.env)).code, 0);
  assert.equal(statSync(file).mode & 0o077, 0);
  await assertOneLine(
    runCommand(["back-up", file], live.env),
    /already exists/,
  );
  const { cursor } = await owner.sync(
    [1, 2, 3].map((minutes) => finishedSession(Date.now(), minutes)),
  );

  copyFileSync(file, join(restored.env.DATA_DIR, "focus-camp.sqlite"));
  const revived = await startServerProcess(restored.env);
  t.after(() => revived.kill());
  const returning = revived.api.asMember(owner);
  assert.equal((await returning.ask("GET /camps?q=pine")).camps[0].id, camp.id);
  await returning.sync([finishedSession(Date.now(), 5, { id: "afterwards" })]);
  assert.equal((await returning.sync([], cursor)).sessions[0].id, "afterwards");
});
