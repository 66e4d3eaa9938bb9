import assert from "node:assert/strict";

import { DAY, MINUTE } from "../../../rules/time/units.js";
import { tokyo } from "../../support/sessions.js";
import { finishedSession, sentSession } from "../support/sessions.js";

const lateNight = (time) => tokyo(`2027-01-13T${time}`);

export const CASES = {
  async "shows a footprint in its member's present scarf"({ campOf, clock }) {
    const { id, owner } = await campOf(1);
    await owner.ask("PATCH /me", { scarf: "pink" });
    await owner.ask("POST /sessions/sync", {
      sessions: [finishedSession(clock.now(), 60)],
    });
    const { footprint } = await owner.ask("POST /firewood", {
      comment: "Done",
    });
    await owner.ask("PATCH /me", { scarf: "green" });
    const { footprints } = await owner.ask("GET /camps/:id/footprints", { id });
    assert.deepEqual([footprint.scarf, footprints[0].scarf], ["pink", "green"]);
  },

  async "dates a log by the day's end that is sent, and never gives a date twice"({
    campOf,
    clock,
  }) {
    const { owner } = await campOf(1);
    clock.advance(lateNight("01:36") - clock.now());
    const { profile } = await owner.ask("PATCH /me", { dayEndHour: 4 });
    assert.equal(profile.dayEndHour, 4);
    const sessions = [finishedSession(clock.now(), 336, { dayEndHour: 4 })];
    await owner.ask("POST /sessions/sync", { sessions });
    const logUntil = (dayEndHour) => ({ comment: "Done", dayEndHour });
    await owner.isRefused("daytime", "POST /firewood", logUntil(0));
    const { footprint } = await owner.ask("POST /firewood", logUntil(4));
    assert.deepEqual(
      [footprint.date, footprint.campDate, footprint.minutesThatDay],
      ["2027-01-12", "2027-01-13", 336],
    );
    await owner.isRefused("already_added", "POST /firewood", logUntil(6));
    // The evening's minutes are the 12th's for good, so they can't earn the 13th too.
    await owner.isRefused("daytime", "POST /firewood", logUntil(1));
  },

  async "keeps an older app's day at midnight, whatever the account's"({
    campOf,
    clock,
  }) {
    const { owner } = await campOf(1);
    clock.advance(lateNight("01:36") - clock.now());
    await owner.ask("PATCH /me", { dayEndHour: 4 });
    await owner.focusFor(70);
    const { footprint } = await owner.ask("POST /firewood", { comment: "Hi" });
    assert.deepEqual(
      [footprint.date, footprint.minutesThatDay],
      ["2027-01-13", 70],
    );
  },

  async "counts an open session only if it is vouched for"({ campOf, clock }) {
    const { owner } = await campOf(1);
    const session = sentSession([["start", clock.now() - 70 * MINUTE]]);
    await owner.ask("POST /sessions/sync", { sessions: [session] });
    const logWith = (runningIds) => ({ comment: "Done", runningIds });
    await owner.isRefused("daytime", "POST /firewood", logWith([]));
    const added = await owner.ask("POST /firewood", logWith([session.id]));
    assert.equal(added.footprint.minutesThatDay, 70);
  },

  async "counts a camp's lit nights and logs, and never takes one away"({
    campOf,
    clock,
  }) {
    const {
      id,
      owner,
      members: [banned, deleted],
    } = await campOf(3);
    const countsIn = ({ litNights, totalLogs }) => [litNights, totalLogs];
    async function addLog(member, attempt) {
      await member.focusFor(61);
      return countsIn(
        await member.ask("POST /firewood", { id: attempt, comment: "Done" }),
      );
    }
    const listener = owner.listen();
    await listener.hears(({ isFull }) => isFull);
    assert.deepEqual(await addLog(banned, "first"), [1, 1]);
    assert.deepEqual(
      countsIn(await listener.hears(({ footprint }) => footprint)),
      [1, 1],
    );
    assert.deepEqual(await addLog(banned, "first"), [1, 1]);
    await owner.ask("POST /camps/:id/ban", { id, userId: banned.id });
    assert.deepEqual(await addLog(deleted, "second"), [1, 2]);
    await deleted.ask("DELETE /me");
    clock.advance(3 * DAY);
    assert.deepEqual(countsIn((await owner.ask("GET /me")).camp), [1, 2]);
    assert.deepEqual(await addLog(owner, "third"), [2, 3]);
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
};
