// These start a PostgreSQL of their own, whichever database the rest of the suite uses.
import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";

import { LEAVING } from "../../rules/presence/presence.js";
import { HOUR } from "../../rules/time/units.js";
import { noonZone } from "../../scripts/demo/sampleMember.js";
import { assertRefused } from "./support/api.js";
import { startPostgres, WITHOUT_POSTGRES } from "./support/postgres.js";
import { storageFor } from "./support/serverProcess.js";
import { createStorage } from "./support/storage.js";
import { startTestServer } from "./support/testServer.js";
import { waitUntil } from "./support/waitUntil.js";

describe("on a shared PostgreSQL", { skip: WITHOUT_POSTGRES }, () => {
  let postgres;
  before(async () => (postgres = await startPostgres()));
  after(() => postgres.remove());

  /** Two servers that start at once, and a camp whose owner is on one and member on the other. */
  async function campAcrossTwo(t) {
    const storage = await storageFor(t, postgres.url);
    const [east, west] = await Promise.all([
      storage.launch(),
      storage.launch(),
    ]);
    const { camp, owner } = await east.api.campOf(1, { timeZone: noonZone() });
    const member = await west.api.register({ timeZone: noonZone() });
    await member.join(camp);
    const [watcher, socket] = [await owner.connect(), await member.connect()];
    await socket.checkIn("focus");
    await watcher.sees(member);
    return { storage, east, west, camp, owner, member, watcher, socket };
  }

  test("presence, fire, bans, sign-out and limits hold across two servers", async (t) => {
    const { east, west, camp, owner, member, watcher, socket } =
      await campAcrossTwo(t);
    await member.ask("PATCH /me", { bio: "Far away" });
    await watcher.sees(member, ({ bio }) => bio === "Far away");

    const phones = [member, east.api.asMember(member)];
    const { cursor } = await phones[1].reachGoal();
    assert.deepEqual(await socket.hears("sessions:changed"), { cursor });
    const posts = await Promise.all(
      [...phones, ...phones].map(({ send }) =>
        send("POST /firewood", { comment: "Once" }),
      ),
    );
    assert.deepEqual(
      posts.map(({ status }) => status).sort(),
      [200, 409, 409, 409],
    );
    for (const client of [watcher, socket])
      await client.hears(
        "fire:level",
        ({ footprint }) => footprint?.comment === "Once",
      );

    await owner.ask(`POST /camps/${camp.id}/ban`, { userId: member.id });
    await socket.hearsReason("banned");
    await watcher.losesSightOf(member);
    await west.api.asMember(owner).ask("POST /auth/logout");
    await watcher.hearsReason("signed_out");

    const guess = ({ api }) =>
      api.send("POST /auth/login", { email: owner.email, password: "wrong" });
    for (let round = 0; round < 5; round++)
      await Promise.all([east, west].map(guess));
    await assertRefused(guess(east), 429, "too_many_guesses");

    const tryCode = (phone, inviteCode) =>
      phone.send("POST /camps/join", { inviteCode });
    for (let round = 0; round < 10; round++)
      await tryCode(phones[round % 2], `WRONG${round}`);
    for (const phone of phones)
      await assertRefused(
        tryCode(phone, camp.inviteCode),
        429,
        "too_many_codes",
      );
  });

  test("a trace reaches both servers and a later one, is written once, and goes from all on Never", async (t) => {
    const { storage, east, west, owner, member, watcher, socket } =
      await campAcrossTwo(t);
    // PostgreSQL gives a row a new xmin at each write.
    async function storedRow() {
      const [row] = await storage.sql(
        `select seen_date, xmin::text as version from memberships where user_id = '${member.id}'`,
      );
      return row.seen_date && row;
    }
    const written = await waitUntil(storedRow);
    for (const state of ["break", "focus"]) await socket.checkIn(state);
    await member.ask("PUT /presence", LEAVING);
    for (const client of [watcher, socket])
      await waitUntil(() => client.traces[member.id]);
    await Promise.all([east.kill("SIGTERM"), west.kill("SIGTERM")]);
    assert.deepEqual(await storedRow(), written);

    const [north, south] = await Promise.all([
      storage.launch(),
      storage.launch(),
    ]);
    const later = await north.api.asMember(owner).connect();
    assert.deepEqual(Object.keys(later.traces), [member.id]);
    await waitUntil(async () => {
      // The two take a moment to start hearing each other.
      await south.api.asMember(member).ask("PATCH /me", { bio: "Gone home" });
      return later.all("presence:list").length > 1;
    });
    await south.api.asMember(member).ask("PATCH /me", { appearMode: "never" });
    await waitUntil(() => !later.traces[member.id]);
  });

  test("when one server is killed its members carry on through another, even a new one", async (t) => {
    const { storage, east, west, owner, member, watcher } =
      await campAcrossTwo(t);
    await owner.ask("PUT /presence", { state: "break", todayMinutes: 3 });
    await west.kill("SIGKILL");
    const returned = await east.api.asMember(member).connect();
    assert.equal(returned.members[member.id].state, "focus");
    await returned.checkIn("break");
    await watcher.sees(member, ({ state }) => state === "break");

    const north = await storage.launch();
    await (await north.api.asMember(member).connect()).sees(owner);
  });

  test("a server with nobody in a camp still knows who is there, and shows them to the first to come", async (t) => {
    const { storage, camp, owner, member, socket } = await campAcrossTwo(t);
    const visitor = (await storage.launch()).api.asMember(owner);
    await socket.checkIn("break", 7);
    await waitUntil(async () => {
      const reply = await visitor.ask(
        `GET /camps/${camp.id}/members/${member.id}`,
      );
      return reply.member.state === "break";
    });
    assert.equal((await visitor.connect()).members[member.id].todayMinutes, 7);
  });

  test("a moderator's change reaches other servers from the one that the member is on", async (t) => {
    const storage = await createStorage(postgres.url);
    // The first never looks for itself.
    const east = await startTestServer({ storage, reviewEvery: HOUR });
    const west = await startTestServer({
      storage: { ...storage, remove() {} },
    });
    t.after(() => west.close().then(east.close));
    const {
      owner,
      members: [member],
    } = await east.api.campOf(2);
    const watcher = await owner.connect();
    await (await west.api.asMember(member).connect()).checkIn("focus");
    await watcher.sees(member);

    const moderate = (flag) =>
      storage.sql(`update users set ${flag} = 1 where id = '${member.id}'`);
    const { displayName } = watcher.members[member.id];
    await moderate("is_name_hidden");
    await watcher.sees(member, (seen) => seen.displayName !== displayName);
    await moderate("is_suspended");
    await watcher.losesSightOf(member);
  });

  test("a spark sent to two servers at once is one spark, and reaches its author on either", async (t) => {
    const { east, west, owner, member, socket } = await campAcrossTwo(t);
    const { footprint } = await member.addLog();
    const route = `/firewood/${footprint.id}/spark`;
    const phones = [owner, west.api.asMember(owner)];
    await Promise.all(
      [...phones, ...phones].map(({ ask }) => ask(`PUT ${route}`)),
    );
    const { spark } = await socket.hears("spark:new");
    assert.deepEqual(await member.ask("GET /me/sparks"), { sparks: [spark] });
    await east.api
      .asMember(member)
      .ask("POST /me/sparks/told", { ids: [spark.id] });
    await socket.hears("sparks:changed");
    assert.equal(socket.all("spark:new").length, 1);
  });

  test("servers refuse as busy while PostgreSQL is away, and catch up once it is back", async (t) => {
    const { east, west, owner, member, watcher, socket } =
      await campAcrossTwo(t);
    await postgres.stop();
    try {
      await assertRefused(owner.send("GET /me"), 503, "busy");
      await assertRefused(west.api.send("GET /health"), 503, "busy");
      await assert.rejects(
        owner.connect(),
        ({ data }) => data.error === "busy",
      );
      assert.deepEqual(await socket.checkIn("break"), {});
    } finally {
      await postgres.start();
    }
    await watcher.sees(member, ({ state }) => state === "break");
    await waitUntil(async () => (await member.send("GET /me")).status === 200);
    await member.addLog();
    await watcher.hears("fire:level", ({ fireLevel }) => fireLevel === 3);
    for (const server of [east, west])
      assert.equal((await server.kill("SIGTERM")).code, 0);
  });
});
