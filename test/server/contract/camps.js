import assert from "node:assert/strict";

import { invitationTo } from "../../../rules/camps/invitation.js";
import { PASSWORD } from "../support/api.js";
import { pluck } from "../support/contractClient.js";

export const CASES = {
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

  async "lets an owner back into their full camp"({ campOf }) {
    const { id, camp, owner } = await campOf(2, { memberCap: 2 });
    const { owner: newcomer } = await campOf(1);
    await owner.ask("POST /camps/:id/leave", { id });
    await newcomer.ask("POST /camps/join", {
      inviteCode: invitationTo(camp),
    });
    await owner.ask("POST /camps/:id/join", { id });
    const edited = await owner.ask("PATCH /camps/:id", { id, memberCap: 2 });
    assert.equal(edited.camp.memberCount, 3);
    await newcomer.ask("POST /camps/:id/leave", { id });
    await newcomer.isRefused("camp_full", "POST /camps/:id/join", { id });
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
