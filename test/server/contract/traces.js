import assert from "node:assert/strict";

import { LEAVING } from "../../../rules/presence/presence.js";
import { HOUR, MINUTE, toIsoTime } from "../../../rules/time/units.js";
import { tokyo } from "../../support/sessions.js";
import { TOKYO } from "../support/api.js";
import { waitUntil } from "../support/waitUntil.js";

const WORKING = { state: "focus", todayMinutes: 41 };

async function workAndGo(member) {
  await member.ask("PUT /presence", WORKING);
  await member.ask("PUT /presence", LEAVING);
}

async function firstListOf(member) {
  return member.listen().hears(({ isFull }) => isFull);
}

async function campWithTrace(campOf) {
  const camp = await campOf(2, { timeZone: TOKYO });
  const [member] = camp.members;
  const listener = camp.owner.listen();
  await listener.hears(({ isFull }) => isFull);
  await workAndGo(member);
  await waitUntil(() => listener.traces[member.id]);
  return { ...camp, member, listener };
}

/** A case in which `remove` takes a trace away, and `undo` doesn't bring it back. */
function removedBy(remove, undo) {
  return async ({ campOf }) => {
    const scene = await campWithTrace(campOf);
    const { owner, member, listener } = scene;
    await remove(scene);
    await waitUntil(() => !listener.traces[member.id]);
    await undo?.(scene);
    assert.ok(!JSON.stringify(await firstListOf(owner)).includes(member.id));
  };
}

export const CASES = {
  async "leaves a trace that has a name and no minutes, until its member is back"({
    campOf,
  }) {
    const { owner, member, listener } = await campWithTrace(campOf);
    await member.ask("PATCH /me", { displayName: "Wren", animal: "owl" });
    await waitUntil(() => listener.traces[member.id].displayName === "Wren");
    const { traces, members } = await firstListOf(owner);
    const [{ scarf, ...trace }] = traces;
    assert.deepEqual(trace, {
      userId: member.id,
      displayName: "Wren",
      animal: "owl",
    });
    assert.deepEqual(members, []);

    await member.ask("PUT /presence", { state: "idle", todayMinutes: 41 });
    await waitUntil(() => listener.members[member.id]);
    assert.deepEqual(listener.traces, {});
  },

  async "ends traces at the camp's midnight, but for one who works through it"({
    campOf,
    clock,
  }) {
    clock.advance(tokyo("23:50") - clock.now());
    const { owner, member, listener } = await campWithTrace(campOf);
    await owner.ask("PUT /presence", {
      ...WORKING,
      until: toIsoTime(clock.now() + HOUR),
    });
    clock.advance(9 * MINUTE);
    assert.equal((await firstListOf(owner)).traces[0].userId, member.id);
    clock.advance(2 * MINUTE);
    await waitUntil(() => !listener.traces[member.id]);
    clock.advance(HOUR);
    await waitUntil(() => listener.traces[owner.id]);
  },

  async "leaves no trace of a visit without work, nor of work done while hidden"({
    campOf,
  }) {
    const {
      owner,
      members: [visitor, hidden, worker],
    } = await campOf(4);
    await visitor.ask("PUT /presence", { state: "break", todayMinutes: 41 });
    await visitor.ask("PUT /presence", LEAVING);
    await hidden.ask("PATCH /me", { appearMode: "never" });
    await workAndGo(hidden);
    await hidden.ask("PATCH /me", { appearMode: "always" });
    await worker.ask("PATCH /me", { appearMode: "focus" });
    await workAndGo(worker);
    const { traces } = await firstListOf(owner);
    assert.deepEqual(
      traces.map(({ userId }) => userId),
      [worker.id],
    );
  },

  "removes a trace for good on Never": removedBy(
    ({ member }) => member.ask("PATCH /me", { appearMode: "never" }),
    ({ member }) => member.ask("PATCH /me", { appearMode: "always" }),
  ),
  "removes a trace on a block": removedBy(({ owner, member }) =>
    owner.ask("POST /blocks", { userId: member.id }),
  ),
  "removes a trace on a ban": removedBy(({ id, owner, member }) =>
    owner.ask("POST /camps/:id/ban", { id, userId: member.id }),
  ),
  "removes a trace for good on leaving the camp": removedBy(
    ({ id, member }) => member.ask("POST /camps/:id/leave", { id }),
    ({ id, member }) => member.ask("POST /camps/:id/join", { id }),
  ),
  "removes a trace with its account": removedBy(({ member }) =>
    member.ask("DELETE /me"),
  ),
};
