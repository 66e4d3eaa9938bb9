// What the app may rely on, whether the server answers or the stand-in.
import assert from "node:assert/strict";
import { afterEach, beforeEach, describe, it } from "node:test";

import { ROUTES } from "../../rules/api/routes.js";
import { MOST_SYNCED_GOALS } from "../../rules/goals/goalSync.js";
import { addDays, dateAt } from "../../rules/time/calendar.js";
import { DAY, MINUTE } from "../../rules/time/units.js";
import { PASSWORD } from "./support/api.js";
import { BACKENDS } from "./support/backends.js";
import { createContractClient } from "./support/contractClient.js";
import { finishedSession } from "./support/sessions.js";
import { NOON } from "./support/suite.js";
import { waitUntil } from "./support/waitUntil.js";

const pluck = (list, field) => list.map((item) => item[field]);

const CONTRACT = {
  async "signs up, in and out"({ stranger, register, callerWith }) {
    assert.equal((await stranger.ask("GET /health")).status, "ok");
    assert.ok((await stranger.ask("GET /server-info")).acceptsLocalReceipts);
    await stranger.isRefused("signed_out", "GET /me");
    const { email, id } = await register({ displayName: " Лиса🦊 " });
    const good = { email: ` ${email.toUpperCase()}`, password: PASSWORD };
    await stranger.isRefused("email_taken", "POST /auth/register", good);
    await stranger.isRefused("wrong_credentials", "POST /auth/login", {
      email,
      password: "wrong",
    });
    const { token, profile } = await stranger.ask("POST /auth/login", good);
    assert.deepEqual([profile.id, profile.displayName], [id, "Лиса🦊"]);
    const member = callerWith(token);
    const change = { currentPassword: "wrong", newPassword: "a new password" };
    await member.isRefused("wrong_password", "POST /me/password", change);
    await member.ask("POST /me/password", {
      ...change,
      currentPassword: PASSWORD,
    });
    await member.ask("POST /auth/logout");
    await member.isRefused("signed_out", "GET /me");
    const listener = member.listen();
    assert.equal((await waitUntil(() => listener.refusal)).error, "signed_out");
  },

  async "tells whether an account still exists"({ register }) {
    const [member, other] = [await register(), await register()];
    const ask = () => member.ask("GET /accounts/:userId", { userId: other.id });
    assert.deepEqual(await ask(), { exists: true });
    await other.ask("DELETE /me");
    assert.deepEqual(await ask(), { exists: false });
  },

  async "checks a profile's fields"({ register }) {
    const member = await register();
    await member.ask("PATCH /me", { bio: "<b>Law</b>" });
    const tooLow = await member.isRefused("invalid", "PATCH /me", {
      goalMinutes: 9,
    });
    assert.equal(tooLow.field, "goalMinutes");
    await member.isRefused("blocked_words", "PATCH /me", { bio: "fuck" });
    assert.equal((await member.ask("GET /me")).profile.bio, "<b>Law</b>");
  },

  async "keeps the goals of past days"({ register, stranger, clock }) {
    const member = await register({ goalMinutes: 20 });
    const change = async (body) =>
      (await member.ask("PATCH /me", body)).pastGoals;
    assert.deepEqual(await change({ goalMinutes: 30 }), []);
    clock.advance(2 * DAY);
    const today = dateAt(clock.now(), "Asia/Tokyo");
    const retired = [{ until: today, goalMinutes: 30 }];
    assert.deepEqual(await change({ goalMinutes: 40 }), retired);
    assert.deepEqual(await change({ goalMinutes: 50, bio: "Hi" }), retired);

    const [from, until] = [addDays(today, 2), addDays(today, 4)];
    const offline = {
      pastGoals: [{ until, goalMinutes: 70 }],
      pastGoalsFrom: from,
    };
    const joined = [
      ...retired,
      { until: from, goalMinutes: 50 },
      ...offline.pastGoals,
    ];
    for (let tries = 0; tries < 2; tries++)
      assert.deepEqual(await change({ ...offline, goalMinutes: 80 }), joined);
    await member.isRefused("invalid", "PATCH /me", {
      pastGoals: [{ until: "2027-02-30", goalMinutes: 60 }],
    });
    const { email } = member;
    const signedIn = await stranger.ask("POST /auth/login", {
      email,
      password: PASSWORD,
    });
    assert.deepEqual(signedIn.pastGoals, joined);

    const tenYears = Array.from({ length: MOST_SYNCED_GOALS }, (_, day) => ({
      until: addDays("2017-01-01", day),
      goalMinutes: 960,
    }));
    await change({ pastGoals: tenYears });
    assert.deepEqual((await member.ask("GET /me")).pastGoals, tenYears);
  },

  async "makes one camp of a retried request"({ register }) {
    const [owner, other] = [await register(), await register()];
    for (const member of [owner, other]) await member.buyRight(member.id);
    const create = async (member, id) =>
      (await member.ask("POST /camps", { id, name: "Pines" })).camp.id;
    const ids = [];
    for (const id of ["a", "b", "c", "a"]) ids.push(await create(owner, id));
    assert.equal(ids[3], ids[0]);
    const { camp, ownedCamps } = await owner.ask("GET /me");
    assert.deepEqual(pluck(ownedCamps, "id"), ids.slice(0, 3));
    assert.equal(camp.id, ids[0]);
    assert.ok(!ids.includes(await create(other, "a")));
  },

  async "counts a receipt once, and lets a right lapse"({ register, clock }) {
    const [owner, other] = [await register(), await register()];
    await owner.isRefused("owner_right_needed", "POST /camps", { name: "A" });
    const bought = await owner.buyRight("first");
    assert.deepEqual(await owner.buyRight("first"), bought);
    await other.isRefused("receipt_used", "POST /owner-rights", {
      store: "local",
      productId: "owner_1m",
      transactionId: "first",
    });
    for (const name of "ABC") await owner.ask("POST /camps", { name });
    await owner.isRefused("too_many_camps", "POST /camps", { name: "D" });
    clock.advance(31 * DAY);
    const { ownerRight } = await owner.ask("GET /owner-rights");
    assert.equal(ownerRight.status, "expired");
    const { camp, ownedCamps } = await owner.ask("GET /me");
    assert.deepEqual(pluck(ownedCamps, "name"), ["A", "B", "C"]);
    await owner.isRefused("owner_right_needed", "PATCH /camps/:id", camp);
    await owner.ask("GET /camps/:id/members", camp);
  },

  async "searches public camps by fire, then members, in pages"({
    stranger,
    campOf,
  }) {
    await campOf(1, { name: "Café hidden", isPublic: false });
    for (let count = 0; count < 19; count++)
      await campOf(1, { name: `Café ${count}` });
    await campOf(2, { name: "Busy", purpose: "CAFE" });
    const { owner } = await campOf(1, { name: "Lit", description: "cafe" });
    await owner.focusFor(60);
    await owner.ask("POST /firewood", { comment: "Done" });
    const search = (query) => stranger.ask("GET /camps", { query });
    const first = await search({ q: "ｃａｆｅ" });
    assert.deepEqual(pluck(first.camps, "name").slice(0, 3), [
      "Lit",
      "Busy",
      "Café 0",
    ]);
    assert.equal(first.camps[0].inviteCode, undefined);
    const last = await search({ q: "ｃａｆｅ", cursor: first.nextCursor });
    assert.deepEqual(
      [pluck(last.camps, "name"), last.nextCursor],
      [["Café 18"], null],
    );
    assert.deepEqual((await search({ q: "%" })).camps, []);
  },

  async "keeps a member in place when a join is refused"({ campOf }) {
    const full = await campOf(2, { memberCap: 2 });
    const closed = await campOf(1, { isPublic: false });
    const {
      id,
      members: [member],
    } = await campOf(2);
    const { message } = await member.isRefused(
      "camp_full",
      "POST /camps/:id/join",
      { id: full.id },
    );
    assert.equal(message, "This camp is full");
    await full.owner.ask("POST /camps/:id/join", { id: full.id });
    await member.isRefused("invite_needed", "POST /camps/:id/join", {
      id: closed.id,
    });
    const { camp } = await closed.owner.ask(
      "POST /camps/:id/invite-code",
      closed.camp,
    );
    await member.isRefused(
      "unknown_invite_code",
      "POST /camps/join",
      closed.camp,
    );
    assert.equal((await member.ask("GET /me")).camp.id, id);
    await member.ask("POST /camps/join", {
      inviteCode: camp.inviteCode.toLowerCase(),
    });
    assert.equal(
      (await member.ask("GET /camps/:id", { id })).camp.memberCount,
      1,
    );
    assert.equal(
      (await member.ask("POST /camps/:id/leave", { id })).camp,
      null,
    );
    await member.ask("POST /camps/:id/leave", { id: closed.id });
    assert.equal((await member.ask("GET /me")).camp, null);
  },

  async "lets only the owner edit, ban and close"({ campOf }) {
    const {
      id,
      owner,
      members: [member, other],
    } = await campOf(3);
    const [listener, witness] = [member.listen(), other.listen()];
    for (const each of [listener, witness])
      await each.hears(({ isFull }) => isFull);
    await member.isRefused("not_owner", "PATCH /camps/:id", {
      id,
      name: "Mine",
    });
    await owner.isRefused("cap_too_low", "PATCH /camps/:id", {
      id,
      memberCap: 2,
    });
    await owner.ask("PATCH /camps/:id", { id, name: "Dell" });
    await witness.hears(({ reason }) => reason === "camp_edited");

    const choice = { id, userId: member.id };
    await owner.isRefused("yourself", "POST /camps/:id/ban", {
      id,
      userId: owner.id,
    });
    await owner.ask("POST /camps/:id/ban", choice);
    await listener.hears(({ reason }) => reason === "banned");
    await listener.hears(({ isFull, campId }) => isFull && campId === null);
    await member.isRefused("banned", "POST /camps/:id/join", { id });
    assert.deepEqual((await member.ask("GET /camps")).camps, []);
    const { members, banned } = await owner.ask("GET /camps/:id/members", {
      id,
    });
    assert.deepEqual(pluck(members, "userId"), [owner.id, other.id]);
    assert.deepEqual(pluck(banned, "userId"), [member.id]);
    await owner.ask("POST /camps/:id/unban", choice);
    assert.equal(
      (await member.ask("POST /camps/:id/join", { id })).camp.name,
      "Dell",
    );

    await owner.ask("DELETE /camps/:id", { id });
    await witness.hears(({ reason }) => reason === "camp_closed");
    await other.isRefused("camp_not_found", "GET /camps/:id", { id });
  },

  async "takes one log a day, at night"({ campOf, register, clock }) {
    const {
      id,
      owner,
      members: [member],
    } = await campOf(4);
    const listener = owner.listen();
    await listener.hears(({ isFull }) => isFull);
    const log = { id: "attempt", comment: "Done" };
    await (await register()).isRefused("no_camp", "POST /firewood", log);
    await member.focusFor(42);
    assert.equal(
      (await member.isRefused("daytime", "POST /firewood", log)).minutesLeft,
      18,
    );
    await member.focusFor(61);
    const added = await member.ask("POST /firewood", log);
    assert.deepEqual(
      [added.footprint.minutesThatDay, added.fireLevel],
      [61, 2],
    );
    assert.deepEqual(await member.ask("POST /firewood", log), added);
    await member.isRefused("already_added", "POST /firewood", {
      comment: "More",
    });
    const heard = await listener.hears(({ footprint }) => footprint);
    assert.deepEqual([heard.footprint, heard.fireLevel], [added.footprint, 2]);

    clock.advance(DAY);
    const today = await member.ask("GET /camps/:id/footprints", { id });
    assert.deepEqual(
      [today.fireLevel, today.footprints, today.myDates],
      [0, [], ["2027-01-12"]],
    );
    const earlier = await owner.ask("GET /camps/:id/footprints", {
      id,
      query: { date: today.earlierDate },
    });
    assert.deepEqual(
      [earlier.fireLevel, earlier.footprints],
      [2, [added.footprint]],
    );
  },

  async "shows presence for two minutes, as appearMode allows"({
    campOf,
    clock,
  }) {
    const {
      id,
      owner,
      members: [member],
    } = await campOf(2);
    const [listener, own] = [owner.listen(), member.listen()];
    const seesState = (state) =>
      waitUntil(() => listener.members[member.id]?.state === state);
    await own.hears(({ isFull }) => isFull);
    own.send("presence:update", { state: "break", todayMinutes: 5 });
    await seesState("break");
    await member.ask("PATCH /me", { appearMode: "focus" });
    await seesState(undefined);
    await member.ask("PUT /presence", { state: "focus", todayMinutes: 5 });
    await seesState("focus");
    clock.advance(MINUTE);
    const card = await owner.ask("GET /camps/:id/members/:userId", {
      id,
      userId: member.id,
    });
    assert.equal(Math.floor(card.member.todayMinutes), 6);
    clock.advance(MINUTE);
    await seesState(undefined);
  },

  async "hides a blocked member, and takes 20 reports a day"({
    campOf,
    clock,
  }) {
    const {
      id,
      owner,
      members: [member],
    } = await campOf(2);
    const userId = member.id;
    await member.focusFor(60);
    const { footprint } = await member.ask("POST /firewood", { comment: "Hi" });
    await member.ask("PUT /presence", { state: "focus", todayMinutes: 60 });
    const listener = owner.listen();
    await waitUntil(() => listener.members[userId]);
    await owner.ask("POST /blocks", { userId });
    await waitUntil(() => !listener.members[userId]);
    const day = await owner.ask("GET /camps/:id/footprints", { id });
    assert.deepEqual([day.footprints, day.fireLevel], [[], 3]);
    assert.deepEqual(pluck((await owner.ask("GET /blocks")).blocks, "userId"), [
      userId,
    ]);
    await owner.ask("DELETE /blocks/:userId", { userId });
    await waitUntil(() => listener.members[userId]);

    const report = {
      targetType: "firewood",
      targetId: footprint.id,
      reason: "spam",
    };
    await member.isRefused("yourself", "POST /reports", report);
    for (let count = 0; count < 20; count++)
      await owner.ask("POST /reports", report);
    await owner.isRefused("too_many_reports", "POST /reports", report);
    clock.advance(DAY);
    await owner.ask("POST /reports", report);
  },

  async "merges sessions by id, and pages them"({ register, clock }) {
    const member = await register();
    const sync = (input) => member.ask("POST /sessions/sync", input);
    const sessions = Array.from({ length: 501 }, (_, index) =>
      finishedSession(clock.now() - index * DAY, 25),
    );
    const upload = await sync({ sessions: [...sessions, { id: "bad" }] });
    assert.deepEqual(
      [upload.sessions.length, pluck(upload.rejected, "id")],
      [501, ["bad"]],
    );
    const deleted = { ...sessions[0], deletedAt: sessions[0].updatedAt };
    const { cursor } = await sync({
      sessions: [deleted],
      cursor: upload.cursor,
    });
    const stale = await sync({ sessions: [sessions[0]], cursor });
    assert.deepEqual(pluck(stale.sessions, "deletedAt"), [deleted.deletedAt]);
    const first = await sync({});
    assert.deepEqual(
      [first.sessions.length, first.hasMore, first.remaining],
      [500, true, 1],
    );
    const rest = await sync({ cursor: first.cursor });
    assert.deepEqual(
      [pluck(rest.sessions, "id"), rest.hasMore],
      [[deleted.id], false],
    );
  },

  async "runs a camp on after its owner's account, until it is empty"({
    stranger,
    campOf,
  }) {
    const {
      id,
      owner,
      members: [member],
    } = await campOf(2);
    const listener = owner.listen();
    await listener.hears(({ isFull }) => isFull);
    await owner.ask("DELETE /me");
    await listener.hears(({ reason }) => reason === "signed_out");
    await owner.isRefused("signed_out", "GET /me");
    const { camp } = await member.ask("GET /camps/:id", { id });
    assert.deepEqual([camp.ownerId, camp.memberCount], [null, 1]);
    await stranger.ask("POST /auth/delete-account", {
      email: member.email,
      password: PASSWORD,
    });
    assert.deepEqual((await stranger.ask("GET /camps")).camps, []);
  },
};

for (const [name, start] of Object.entries(BACKENDS)) {
  describe(`The ${name}`, () => {
    const answered = new Set();
    let backend;
    let client;

    beforeEach(async () => {
      backend = await start(NOON);
      client = createContractClient(backend, answered);
    });
    afterEach(() => {
      client.closeSockets();
      return backend.close();
    });

    for (const [behaviour, check] of Object.entries(CONTRACT))
      it(behaviour, () => check({ ...client, clock: backend.clock }));

    it("has answered every route above", () => {
      assert.deepEqual([...answered].sort(), Object.keys(ROUTES).sort());
    });
  });
}
