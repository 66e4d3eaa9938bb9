import assert from "node:assert/strict";

import { MINUTE } from "../../../rules/time/units.js";
import { waitUntil } from "../support/waitUntil.js";

export const CASES = {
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
};
