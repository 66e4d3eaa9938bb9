import assert from "node:assert/strict";

import { HOUR, MINUTE, SECOND, toIsoTime } from "../../../rules/time/units.js";
import { tokyo } from "../../support/sessions.js";
import { finishedSession, sentSession } from "../support/sessions.js";
import { waitUntil } from "../support/waitUntil.js";

export const CASES = {
  async "counts a camp's workers alike for everyone, without the hidden"({
    campOf,
    stranger,
    clock,
  }) {
    const { id, owner, members } = await campOf(5, { name: "Counted" });
    const [mover, shy, hidden, resting] = members;
    const other = await campOf(1, { name: "Counted too" });
    async function countsFor(viewer) {
      const { camps } = await viewer.ask("GET /camps", {
        query: { q: "counted" },
      });
      return camps.map(({ workingCount }) => workingCount);
    }
    assert.deepEqual(await countsFor(stranger), [0, 0]);

    await shy.ask("PATCH /me", { appearMode: "focus" });
    await hidden.ask("PATCH /me", { appearMode: "never" });
    const working = { state: "focus", todayMinutes: 1 };
    for (const member of [mover, shy, hidden])
      await member.ask("PUT /presence", working);
    await resting.ask("PUT /presence", { ...working, state: "break" });
    await owner.ask("PUT /presence", {
      ...working,
      until: toIsoTime(clock.now() + 10 * MINUTE),
    });
    await owner.ask("POST /blocks", { userId: shy.id });
    for (const viewer of [stranger, owner, hidden])
      assert.deepEqual(await countsFor(viewer), [3, 0]);
    assert.equal(
      (await owner.ask("GET /camps/:id", { id })).camp.workingCount,
      3,
    );

    await shy.ask("PATCH /me", { appearMode: "never" });
    assert.deepEqual(await countsFor(stranger), [2, 0]);
    await mover.ask("POST /camps/:id/join", { id: other.id });
    assert.deepEqual(await countsFor(stranger), [1, 1]);
    await mover.ask("DELETE /me");
    await resting.ask("PUT /presence", working);
    assert.deepEqual(await countsFor(stranger), [2, 0]);
    clock.advance(3 * MINUTE);
    assert.deepEqual(await countsFor(stranger), [1, 0]);
    clock.advance(8 * MINUTE);
    assert.deepEqual(await countsFor(stranger), [0, 0]);
  },

  async "shows a member's scarf wherever their animal is named"({ campOf }) {
    const {
      id,
      owner,
      members: [member],
    } = await campOf(2);
    const userId = member.id;
    async function scarvesSeen() {
      const card = await owner.ask("GET /camps/:id/members/:userId", {
        id,
        userId,
      });
      const { members } = await owner.ask("GET /camps/:id/members", { id });
      return [card.member, members.find((each) => each.userId === userId)].map(
        ({ scarf }) => scarf,
      );
    }
    assert.deepEqual(await scarvesSeen(), [null, null]);
    await assert.rejects(
      member.ask("PATCH /me", { scarf: "plaid" }),
      /Scarf must be one of red/,
    );
    await member.ask("PATCH /me", { scarf: "navy" });
    assert.deepEqual(await scarvesSeen(), ["navy", "navy"]);
    const { blocks } = await owner.ask("POST /blocks", { userId });
    assert.equal(blocks[0].scarf, "navy");
  },

  async "counts held minutes on until the member's day ends"({
    campOf,
    clock,
  }) {
    const {
      id,
      owner,
      members: [member],
    } = await campOf(2);
    clock.advance(tokyo("23:30") - clock.now());
    await member.ask("PATCH /me", { dayEndHour: 1 });
    await member.ask("PUT /presence", {
      state: "focus",
      todayMinutes: 10,
      until: toIsoTime(clock.now() + 3 * HOUR),
    });
    async function minutesShown() {
      const card = await owner.ask("GET /camps/:id/members/:userId", {
        id,
        userId: member.id,
      });
      return Math.floor(card.member.todayMinutes);
    }
    clock.advance(HOUR);
    assert.equal(await minutesShown(), 70);
    clock.advance(HOUR);
    await waitUntil(async () => (await minutesShown()) === 30);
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

  async "stops work and minutes at an `until` within the two minutes"({
    campOf,
    clock,
  }) {
    const {
      owner,
      members: [member],
    } = await campOf(2);
    const listener = owner.listen();
    const seen = (state) =>
      waitUntil(
        () =>
          listener.members[member.id]?.state === state &&
          listener.members[member.id],
      );
    await member.ask("PUT /presence", {
      state: "focus",
      todayMinutes: 2.8,
      sentAt: toIsoTime(clock.now()),
      until: toIsoTime(clock.now() + 12 * SECOND),
    });
    await seen("focus");
    clock.advance(100 * SECOND);
    assert.equal((await seen("idle")).todayMinutes, 3);
  },

  async "takes a held check-in through its coming turns"({ campOf, clock }) {
    const {
      owner,
      members: [member],
    } = await campOf(2);
    const listener = owner.listen();
    // The phone's clock is an hour ahead.
    const after = (minutes) => toIsoTime(clock.now() + HOUR + minutes * MINUTE);
    const seen = () => listener.members[member.id];
    await member.ask("PUT /presence", {
      state: "focus",
      todayMinutes: 10,
      sentAt: after(0),
      until: after(1),
      turns: [
        { state: "break", until: after(6) },
        { state: "focus", until: after(31) },
      ],
    });
    for (const [minutesOn, state, minutes] of [
      [0, "focus", 10],
      [3, "break", 11],
      [7, "focus", 15],
      [22],
    ]) {
      clock.advance(minutesOn * MINUTE);
      await waitUntil(() => seen()?.state === state);
      assert.equal(seen() && Math.floor(seen().todayMinutes), minutes);
    }
  },

  async "passes on a correction of one minute to an idle member's total"({
    campOf,
  }) {
    const {
      owner,
      members: [member],
    } = await campOf(2);
    const listener = owner.listen();
    for (const todayMinutes of [25, 24]) {
      await member.ask("PUT /presence", { state: "idle", todayMinutes });
      await waitUntil(
        () => listener.members[member.id]?.todayMinutes === todayMinutes,
      );
    }
  },

  async "ends a hold when the newest session finishes, and not for an older one"({
    campOf,
    clock,
  }) {
    const {
      id,
      owner,
      members: [member],
    } = await campOf(2);
    const sync = (session) =>
      member.ask("POST /sessions/sync", { sessions: [session] });
    async function shownState() {
      const card = await owner.ask("GET /camps/:id/members/:userId", {
        id,
        userId: member.id,
      });
      return card.member.state;
    }
    const start = ["start", clock.now() - MINUTE];
    await sync(sentSession([start], { id: "held" }));
    const until = toIsoTime(clock.now() + HOUR);
    await member.ask("PUT /presence", {
      state: "focus",
      todayMinutes: 1,
      until,
    });

    await sync(finishedSession(clock.now() - 2 * MINUTE, 25));
    assert.equal(await shownState(), "focus");
    await sync(sentSession([start, ["finish", clock.now()]], { id: "held" }));
    assert.equal(await shownState(), "idle");
  },

  async "keeps a hold that began after the newest session, when an older one syncs"({
    campOf,
    clock,
  }) {
    const { id, owner } = await campOf(1);
    await owner.focusFor(5);
    const until = toIsoTime(clock.now() + HOUR);
    await owner.ask("PUT /presence", {
      state: "focus",
      todayMinutes: 5,
      until,
    });
    await owner.ask("POST /sessions/sync", {
      sessions: [finishedSession(clock.now() - HOUR, 25)],
    });
    const { member } = await owner.ask("GET /camps/:id/members/:userId", {
      id,
      userId: owner.id,
    });
    assert.equal(member.state, "focus");
  },
};
