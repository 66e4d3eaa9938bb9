// Each fixture is a dump of a released server's database, with what that server answered.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { after, before, describe, it } from "node:test";

import { MINUTE } from "../../rules/time/units.js";
import { startPostgres, WITHOUT_POSTGRES } from "./support/postgres.js";
import { finishedSession } from "./support/sessions.js";
import { createStorage } from "./support/storage.js";
import { startTestServer } from "./support/testServer.js";
import { waitUntil } from "./support/waitUntil.js";

const readFixture = (name) =>
  readFileSync(new URL(`../fixtures/${name}`, import.meta.url), "utf8");

/** A reply without the fields that were added after the `released` one. */
function withoutNewFields(reply, released) {
  if (!reply || !released || typeof reply !== "object") return reply;
  if (Array.isArray(reply))
    return reply.map((item, index) => withoutNewFields(item, released[index]));
  return Object.fromEntries(
    Object.keys(released).map((key) => [
      key,
      withoutNewFields(reply[key], released[key]),
    ]),
  );
}

const NAMES = ["v1", "v1.1", "v1.2"].flatMap((release) =>
  ["sqlite", "postgres"].map((engine) => `database-${release}.${engine}`),
);

for (const name of NAMES) {
  const isPostgres = name.endsWith("postgres");
  const released = JSON.parse(readFixture(`${name}.json`));
  const { owner, locked, traced } = released.members;

  describe(
    `Today's server on ${name}`,
    { skip: isPostgres && WITHOUT_POSTGRES },
    () => {
      let postgres, server;
      const as = ({ token }) => server.api.callerWith(token);

      before(async () => {
        postgres = isPostgres ? await startPostgres() : null;
        const storage = await createStorage(postgres?.url ?? null);
        await storage.load(readFixture(`${name}.sql`));
        const at = Date.parse(released.checkedInAt) + 30 * MINUTE;
        server = await startTestServer({ at, storage });
      });
      after(async () => {
        await server?.close();
        await postgres?.remove();
      });

      it("gives old tokens the same accounts, camps, bans, blocks, footprints, sessions and rights", async () => {
        for (const { by, route, body, status, reply } of released.exchanges) {
          const today = await as(released.members[by]).send(route, body);
          assert.deepEqual(
            [by, route, today.status, withoutNewFields(today.body, reply)],
            [by, route, status, reply],
          );
        }
      });

      it("gives a camp the nights and logs that it had earned, and counts a night once", async () => {
        const { camp } = await as(owner).ask(`GET /camps/${released.campId}`);
        assert.deepEqual([camp.litNights, camp.totalLogs], [2, 5]);
        assert.deepEqual(
          (
            await server.sql(
              `select last_lit_date from camps where id = '${released.campId}'`,
            )
          ).flatMap(Object.values),
          ["2027-01-12"],
        );
      });

      it("takes the old passwords", async () => {
        assert.equal((await server.api.logIn(owner)).id, owner.id);
      });

      it("still shows a locked phone's animal, and counts its minutes on", async () => {
        const { member: seen } = await waitUntil(async () => {
          const card = await as(owner).ask(
            `GET /camps/${released.campId}/members/${locked.id}`,
          );
          return card.member.state && card;
        });
        assert.deepEqual(
          [seen.state, Math.round(seen.todayMinutes / 10)],
          ["focus", 4],
        );
      });

      if (traced) {
        it("still shows the trace of a member who has gone", async () => {
          const watcher = await as(owner).connect();
          await waitUntil(() => watcher.traces[traced.id]);
          assert.equal(watcher.traces[traced.id].displayName, "traced");
        });
      }

      it("gives an old cursor only what is new", async () => {
        const added = finishedSession(server.clock.now(), 20);
        await as(owner).ask("POST /sessions/sync", { sessions: [added] });
        const { sessions, hasLostSessions } = await as(owner).ask(
          "POST /sessions/sync",
          { cursor: released.cursor },
        );
        assert.deepEqual(
          [sessions.map(({ id }) => id), hasLostSessions],
          [[added.id], false],
        );
      });

      it("counts the bytes of the old sessions and the new", async () => {
        const bytes = async (query) =>
          Number((await server.sql(query))[0].bytes);
        assert.equal(
          await bytes("select sum(session_bytes) as bytes from users"),
          await bytes(
            "select sum(octet_length(content)) as bytes from sessions",
          ),
        );
      });

      it("keeps the moderator's reports, and acts on their SQL", async () => {
        const reports = await server.sql(
          "select * from open_reports order by created_at, id",
        );
        assert.deepEqual(
          withoutNewFields(reports, released.openReports),
          released.openReports,
        );
        await server.sql("update firewood set is_hidden = 1");
        await waitUntil(async () => {
          const { camp } = await as(owner).ask(`GET /camps/${released.campId}`);
          return camp.logCount === 0;
        });
      });

      it("finds a new camp beside the old ones", async () => {
        await as(owner).ask("POST /camps", { name: "New café" });
        const { camps } = await server.api.ask("GET /camps?q=cafe");
        assert.deepEqual(camps.map((camp) => camp.name).sort(), [
          "Café 松林",
          "New café",
        ]);
      });
    },
  );
}
