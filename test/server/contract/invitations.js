import assert from "node:assert/strict";

import { formatInviteCode } from "../../../rules/camps/camp.js";
import { invitationTo } from "../../../rules/camps/invitation.js";
import { DAY } from "../../../rules/time/units.js";

const INVITE = "GET /invites/:code";
const SHARE = "GET /camps/:id/invite-code";

export const CASES = {
  async "shows anyone with a code its camp, and nothing of its members"({
    stranger,
    campOf,
  }) {
    const { id, camp } = await campOf(2, {
      purpose: "Exams",
      isPublic: false,
      memberCap: 2,
    });
    const typed = ` ${formatInviteCode(camp.inviteCode).toLowerCase()}`;
    for (const code of [camp.inviteCode, typed]) {
      assert.deepEqual(await stranger.ask(INVITE, { code }), {
        camp: { name: "Glen", purpose: "Exams", memberCount: 2 },
        campId: id,
        isFull: true,
      });
    }
    for (const code of ["22222-33333", "'; --", "松"])
      await stranger.isRefused("unknown_invite_code", INVITE, { code });
  },

  async "ends an invitation when its code is replaced or its camp closes"({
    stranger,
    campOf,
  }) {
    const { id, camp, owner } = await campOf(1);
    await owner.ask("POST /camps/:id/invite-code", { id });
    await stranger.isRefused("unknown_invite_code", INVITE, {
      code: camp.inviteCode,
    });
    const { inviteCode: code } = await owner.ask(SHARE, { id });
    assert.equal((await stranger.ask(INVITE, { code })).isFull, false);
    await owner.ask("DELETE /camps/:id", { id });
    await stranger.isRefused("unknown_invite_code", INVITE, { code });
    await owner.isRefused("camp_not_found", SHARE, { id });
  },

  async "tells an owner's other devices that the code was replaced"({
    campOf,
  }) {
    const { id, owner } = await campOf(1);
    const laptop = owner.listen();
    await laptop.hears(({ isFull }) => isFull);
    await owner.ask("POST /camps/:id/invite-code", { id });
    await laptop.hears(({ reason }) => reason === "camp_edited");
  },

  async "lets any member share a public camp, until they are banned"({
    register,
    campOf,
  }) {
    const {
      id,
      camp,
      owner,
      members: [member],
    } = await campOf(2);
    const friend = await register();
    await friend.isRefused("not_member", SHARE, { id });
    const { inviteCode } = await member.ask(SHARE, { id });
    assert.equal(inviteCode, camp.inviteCode);
    const joined = await friend.ask("POST /camps/join", {
      inviteCode: invitationTo({ ...camp, server: "https://camp.example" }),
    });
    assert.equal(joined.camp.id, id);
    await owner.ask("POST /camps/:id/ban", { id, userId: member.id });
    await member.isRefused("banned", SHARE, { id });
    await member.isRefused("banned", "POST /camps/join", { inviteCode });
  },

  async "lets only its owner share a private camp, from outside it and with a lapsed right too"({
    campOf,
    clock,
  }) {
    const {
      id,
      camp,
      owner,
      members: [member],
    } = await campOf(2, { isPublic: false });
    await member.isRefused("not_owner", SHARE, { id });
    await owner.ask("POST /camps/:id/leave", { id });
    clock.advance(31 * DAY);
    await owner.isRefused("owner_right_needed", "POST /camps/:id/invite-code", {
      id,
    });
    assert.equal((await owner.ask(SHARE, { id })).inviteCode, camp.inviteCode);
  },

  async "ends the links that members had when a camp turns private, and at no other edit"({
    register,
    campOf,
  }) {
    const { id, camp, owner } = await campOf(1);
    const codeAfter = async (change) =>
      (await owner.ask("PATCH /camps/:id", { id, ...change })).camp.inviteCode;
    assert.equal(await codeAfter({ name: "Dell" }), camp.inviteCode);
    const privateCode = await codeAfter({ isPublic: false });
    const friend = await register();
    await friend.isRefused("unknown_invite_code", "POST /camps/join", camp);
    assert.equal(await codeAfter({ isPublic: false }), privateCode);
    assert.equal(await codeAfter({ isPublic: true }), privateCode);
  },
};
