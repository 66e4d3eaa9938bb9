import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";

import { HOUR } from "../../rules/time/units.js";
import { noonZone } from "../../scripts/demo/sampleMember.js";
import { MOVED_TABLES } from "../../server/database/moveToPostgres.js";
import { createApi } from "./support/api.js";
import { startPostgres, WITHOUT_POSTGRES } from "./support/postgres.js";
import { runCommand, storageFor } from "./support/serverProcess.js";

describe("with a PostgreSQL to move to", { skip: WITHOUT_POSTGRES }, () => {
  let postgres;
  before(async () => (postgres = await startPostgres()));
  after(() => postgres.remove());

  test("a SQLite installation moves to PostgreSQL whole, and only into an empty database", async (t) => {
    const [source, target] = [
      await storageFor(t, null),
      await storageFor(t, postgres.url),
    ];
    const old = await source.launch();
    const { camp, owner } = await old.api.campOf(1, {
      name: "勉強 Café",
      timeZone: noonZone(),
    });
    const member = await old.api.register({ timeZone: noonZone() });
    await member.join(camp);
    const { footprint } = await member.addLog();
    await owner.ask(`PUT /firewood/${footprint.id}/spark`);
    await member.ask("POST /blocks", { userId: owner.id });
    await member.ask("POST /reports", {
      targetType: "camp",
      targetId: camp.id,
      reason: "other",
    });
    await member.ask("PUT /presence", {
      state: "focus",
      todayMinutes: 1,
      until: new Date(Date.now() + HOUR),
    });
    function readEverything({ address }) {
      const { ask, sync } = createApi(address).asMember(member);
      const routes = [
        "GET /me",
        "GET /blocks",
        "GET /camps?q=勉強",
        `GET /camps/${camp.id}/footprints`,
      ];
      return Promise.all([...routes.map((route) => ask(route)), sync([])]);
    }
    const expected = await readEverything(old);
    await old.kill("SIGTERM");

    const env = {
      DATA_DIR: source.env.DATA_DIR,
      DATABASE_URL: target.env.DATABASE_URL,
    };
    assert.match(
      (await runCommand(["move-to-postgres"], env)).output,
      /^Copied \d+ rows/,
    );
    assert.match(
      (await runCommand(["move-to-postgres"], env)).output,
      /already has accounts/,
    );
    const tables = await source.sql(
      "select name from sqlite_schema where type = 'table' and name not glob 'camp_search*' and name not glob 'kysely*' and name not glob 'sqlite*'",
    );
    assert.equal(tables.length, MOVED_TABLES.length);
    for (const { name } of tables) {
      const rows = await source.sql(`select * from ${name}`);
      assert.ok(rows.length > 0, name);
      assert.deepEqual(
        new Set(await target.sql(`select * from ${name}`)),
        new Set(rows),
      );
    }

    const moved = await target.launch();
    assert.deepEqual(await readEverything(moved), expected);
    await (await moved.api.logIn(owner)).createCamp();
  });
});
