import { test } from "node:test";

import { HOUR, toIsoTime } from "../../rules/time/units.js";
import { startPostgres, WITHOUT_POSTGRES } from "./support/postgres.js";
import { startServerProcess } from "./support/serverProcess.js";
import { createStorage } from "./support/storage.js";
import { startTestServer } from "./support/testServer.js";
import { waitUntil } from "./support/waitUntil.js";

const WORKING = { state: "focus", todayMinutes: 1 };

function comesToCount({ api }, count) {
  return waitUntil(async () => {
    const { camps } = await api.ask("GET /camps");
    return camps[0].workingCount === count;
  });
}

test("locked phones still count after a restart, until their members are banned or suspended", async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const { camp, owner, members } = await server.api.campOf(3);
  const until = toIsoTime(server.clock.now() + HOUR);
  for (const member of members)
    await member.ask("PUT /presence", { ...WORKING, until });
  await server.restart();
  await comesToCount(server, 2);
  await owner.ask(`POST /camps/${camp.id}/ban`, { userId: members[0].id });
  await comesToCount(server, 1);
  await server.sql(
    `update users set is_suspended = 1 where id = '${members[1].id}'`,
  );
  await comesToCount(server, 0);
});

test(
  "a server that none of a camp's members use counts them too",
  { skip: WITHOUT_POSTGRES },
  async (t) => {
    const postgres = await startPostgres();
    const storage = await createStorage(postgres.url);
    const servers = [];
    t.after(async () => {
      await Promise.all(servers.map(({ kill }) => kill()));
      await storage.remove();
      await postgres.remove();
    });
    async function launch() {
      servers.push(await startServerProcess(storage.env));
      return servers.at(-1);
    }
    const east = await launch();
    const {
      camp,
      owner,
      members: [member],
    } = await east.api.campOf(2);
    await owner.ask("PUT /presence", WORKING);

    const west = await launch();
    await comesToCount(west, 1);
    await member.ask("PUT /presence", WORKING);
    await comesToCount(west, 2);
    await owner.ask("PATCH /me", { appearMode: "never" });
    await comesToCount(west, 1);
    await member.ask(`POST /camps/${camp.id}/leave`);
    await comesToCount(west, 0);
  },
);
