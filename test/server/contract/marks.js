import assert from "node:assert/strict";

import { findMissed, marksOf } from "../../../rules/api/marks.js";
import { DAY } from "../../../rules/time/units.js";

const SPARK = "PUT /firewood/:id/spark";
const TAKE_BACK = "DELETE /firewood/:id/spark";

async function fetchAll(member) {
  const me = await member.ask("GET /me");
  const nights = { id: me.camp?.id, query: { include: "lastNight" } };
  return marksOf({
    ...me,
    ...(await member.ask("GET /blocks")),
    ...(await member.ask("GET /me/sparks")),
    ...(await member.ask("POST /sessions/sync")),
    ...(me.camp && (await member.ask("GET /camps/:id/footprints", nights))),
  });
}

async function missedOnConnecting(member, own) {
  const listener = member.listen();
  await listener.hears(({ isFull }) => isFull);
  assert.equal(listener.all("connection:marks").length, 1);
  const marks = await listener.hears(
    ({ event }) => event === "connection:marks",
  );
  const missed = findMissed(own, marks);
  return Object.keys(missed).filter((part) => missed[part]);
}

/** Gives `misses(parts, change)`, which asserts what a phone must fetch after being away for a change. */
function awayPhoneOf(member, { closeSockets }) {
  return async function misses(parts, change) {
    const own = await fetchAll(member);
    assert.deepEqual(
      await missedOnConnecting(member, own),
      [],
      `Before ${change}`,
    );
    closeSockets();
    const result = await change();
    assert.deepEqual(
      await missedOnConnecting(member, own),
      parts,
      `After ${change}`,
    );
    return result;
  };
}

export const CASES = {
  async "marks each change to an account's own fields"(client) {
    const member = await client.register();
    const misses = awayPhoneOf(member, client);
    const edit = (fields) => member.ask("PATCH /me", fields);
    const pastGoals = [{ until: "2026-03-01", goalMinutes: 90 }];
    await misses(["member"], () => edit({ bio: "Reading" }));
    await misses(["member"], () => edit({ timeZone: "Asia/Seoul" }));
    await misses(["member"], () => edit({ pastGoals }));
    await misses(["member"], () => member.buyRight());
    await misses(["member"], () => client.clock.advance(31 * DAY));
    await misses([], () => client.register());
  },

  async "marks another device's sessions, and those that a restore undid"(
    client,
  ) {
    const member = await client.register();
    const misses = awayPhoneOf(member, client);
    await misses(["sessions"], () => member.focusFor(5));
    const restore = await client.backend.backUpSessions();
    await misses(["sessions"], () => member.focusFor(6));
    await misses(["sessions"], async () => {
      await restore();
      await member.focusFor(7);
    });
    await misses(["sessions"], () => client.backend.loseSessions());
  },

  async "marks a camp that was edited, left behind or closed"(client) {
    const {
      id,
      owner,
      members: [member],
    } = await client.campOf(2);
    const [misses, ownerMisses] = [member, owner].map((one) =>
      awayPhoneOf(one, client),
    );
    const manage = (route, fields) => owner.ask(route, { id, ...fields });
    const userId = member.id;
    await misses([], async () =>
      (await client.register()).ask("POST /camps/:id/join", { id }),
    );
    await misses(["member"], () =>
      manage("PATCH /camps/:id", { name: "Dell" }),
    );
    await ownerMisses(["member"], () => manage("POST /camps/:id/invite-code"));
    await misses(["member", "footprints"], () =>
      manage("POST /camps/:id/ban", { userId }),
    );
    await manage("POST /camps/:id/unban", { userId });
    await misses(["member", "footprints"], () =>
      member.ask("POST /camps/:id/join", { id }),
    );
    await misses(["member", "sessions", "footprints"], () => member.addLog());
    await misses(["member", "footprints"], () => manage("DELETE /camps/:id"));
    await misses([], () => {});
  },

  async "marks footprints and sparks as they come and go"(client) {
    const {
      id,
      owner,
      members: [member, other],
    } = await client.campOf(3);
    const misses = awayPhoneOf(member, client);
    const userId = other.id;
    const own = await member.addLog();
    const log = await misses(["footprints"], () => other.addLog());
    await misses([], () => owner.ask(SPARK, log));
    await misses(["footprints"], () => member.ask(SPARK, log));
    await misses(["sparks"], () => other.ask(SPARK, own));
    await misses(["footprints"], () => client.clock.advance(DAY));
    await misses(["footprints"], () => member.ask(TAKE_BACK, log));
    const all = ["member", "sparks", "footprints"];
    await misses(all, () => member.ask("POST /blocks", { userId }));
    await misses(["member"], () =>
      other.ask("PATCH /me", { displayName: "Wren" }),
    );
    await misses(all, () => member.ask("DELETE /blocks/:userId", { userId }));
    const both = ["sparks", "footprints"];
    await misses(both, () => owner.ask("POST /camps/:id/ban", { id, userId }));
    await misses(both, () =>
      owner.ask("POST /camps/:id/unban", { id, userId }),
    );
    await misses(both, () => other.ask("DELETE /me"));
  },
};
