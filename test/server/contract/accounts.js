import assert from "node:assert/strict";

import { MOST_SYNCED_GOALS } from "../../../rules/goals/goalSync.js";
import { addDays, dateAt } from "../../../rules/time/calendar.js";
import { DAY } from "../../../rules/time/units.js";
import { PASSWORD } from "../support/api.js";
import { pluck } from "../support/contractClient.js";
import { waitUntil } from "../support/waitUntil.js";

export const CASES = {
  async "keeps each profile field's later edit"({ register, clock }) {
    const member = await register();
    clock.advance(DAY);
    const daysAgo = (days) => new Date(clock.now() - days * DAY).toISOString();
    const change = (body) => member.ask("PATCH /me", body);
    await change({ bio: "Later", editedAt: { bio: daysAgo(0.2) } });
    const { profile, editedAt } = await change({
      bio: "Earlier",
      displayName: "Fern",
      editedAt: { bio: daysAgo(0.5), displayName: daysAgo(0.5) },
    });
    assert.deepEqual([profile.bio, profile.displayName], ["Later", "Fern"]);
    assert.deepEqual((await member.ask("GET /me")).editedAt, editedAt);

    await change({ bio: "Fast clock", editedAt: { bio: daysAgo(-9) } });
    const next = await change({
      bio: "Next",
      editedAt: { bio: daysAgo(-0.1) },
    });
    assert.equal(next.profile.bio, "Next");
    assert.equal((await change({ bio: "Undated" })).profile.bio, "Undated");
    await member.isRefused("invalid", "PATCH /me", {
      editedAt: { bio: "soon" },
    });
  },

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
};
