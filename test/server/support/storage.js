import { randomBytes } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import Sqlite from "better-sqlite3";
import pg from "pg";

async function openPostgresConsole(connectionString) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return {
    run: async (text) => (await client.query(text)).rows,
    load: (dump) => client.query(dump),
    close: () => client.end(),
  };
}

function openSqliteConsole(dataDir) {
  const database = new Sqlite(join(dataDir, "focus-camp.sqlite"));
  async function run(text) {
    const statement = database.prepare(text);
    return statement.reader ? statement.all() : void statement.run();
  }
  // A dump writes the search index's own tables, which SQLite normally guards.
  const load = async (dump) => database.unsafeMode().exec(dump);
  return { run, load, close: () => database.close() };
}

async function runOnce(opening, text) {
  const { run, close } = await opening;
  return run(text).finally(close);
}

/**
 * Empty storage for a server: its `env`, a moderator's console, `load(dump)` and `remove`.
 * It is a new database on `postgresUrl` if there is one, and otherwise SQLite.
 */
export async function createStorage(
  postgresUrl = process.env.TEST_DATABASE_URL,
) {
  const env = {
    DATA_DIR: mkdtempSync(join(tmpdir(), "focus-camp-test-")),
    DATABASE_URL: "",
  };
  const name = `focus_camp_test_${randomBytes(6).toString("hex")}`;
  if (postgresUrl) {
    await runOnce(openPostgresConsole(postgresUrl), `create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(postgresUrl), {
      pathname: name,
    }).href;
  }
  const openConsole = () =>
    postgresUrl
      ? openPostgresConsole(env.DATABASE_URL)
      : openSqliteConsole(env.DATA_DIR);
  return {
    env,
    openConsole,
    sql: (text) => runOnce(openConsole(), text),
    async load(dump) {
      const { load, close } = await openConsole();
      await load(dump).finally(close);
    },
    async remove() {
      rmSync(env.DATA_DIR, { recursive: true, force: true });
      if (postgresUrl)
        await runOnce(
          openPostgresConsole(postgresUrl),
          `drop database ${name} with (force)`,
        );
    },
  };
}
