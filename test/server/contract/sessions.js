import assert from "node:assert/strict";

import {
  MOST_SESSION_BYTES_PER_ACCOUNT,
  MOST_SESSIONS_PER_ACCOUNT,
} from "../../../rules/sessions/sessionSync.js";
import { MOST_GAPS } from "../../../rules/sessions/versionGaps.js";
import { DAY, MINUTE, SECOND, toIsoTime } from "../../../rules/time/units.js";
import { pluck } from "../support/contractClient.js";
import { finishedSession, sentSession } from "../support/sessions.js";
import { waitUntil } from "../support/waitUntil.js";

export const CASES = {
  async "tells what an open session's own clock shows"({ register, clock }) {
    const member = await register();
    const ownTime = () => clock.now() - 4 * MINUTE;
    const clockTime = toIsoTime(ownTime());
    await member.ask("POST /sessions/sync", {
      sessions: [sentSession([["start", ownTime()]], { clockTime })],
    });
    clock.advance(10 * MINUTE);
    const [open] = (await member.ask("POST /sessions/sync", {})).sessions;
    assert.ok(Math.abs(Date.parse(open.clockTime) - ownTime()) < 20 * SECOND);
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
    const few = await sync({ limit: 7 });
    assert.deepEqual([few.sessions.length, few.remaining], [7, 494]);
    const rest = await sync({ cursor: first.cursor });
    assert.deepEqual(
      [pluck(rest.sessions, "id"), rest.hasMore],
      [[deleted.id], false],
    );
  },

  async "tells an account's phones, and no one else, of a synced change"({
    campOf,
    clock,
  }) {
    const {
      owner,
      members: [member],
    } = await campOf(2);
    const [own, neighbour] = [member.listen(), owner.listen()];
    for (const each of [own, neighbour])
      await each.hears(({ isFull }) => isFull);
    const sessions = [finishedSession(clock.now(), 25)];
    const { cursor } = await member.ask("POST /sessions/sync", { sessions });
    await member.ask("POST /sessions/sync", { sessions, cursor });
    await own.hears(({ event }) => event === "sessions:changed");

    // Messages keep their order, so any more of the syncs would come before this one.
    await member.ask("PUT /presence", { state: "focus", todayMinutes: 25 });
    for (const each of [own, neighbour])
      await waitUntil(() => each.members[member.id]);
    assert.deepEqual(own.all("sessions:changed"), [
      { event: "sessions:changed", cursor },
    ]);
    assert.deepEqual(neighbour.all("sessions:changed"), []);
  },

  async "says when it has lost sessions that a phone saw"({
    register,
    clock,
    backend,
  }) {
    const member = await register();
    const sync = (input) => member.ask("POST /sessions/sync", input);
    const sessions = [finishedSession(clock.now(), 25)];
    const { cursor } = await sync({ sessions });
    assert.equal((await sync({ cursor })).hasLostSessions, false);

    await backend.loseSessions();
    assert.equal((await sync({ cursor })).hasLostSessions, true);
    clock.advance(MINUTE);
    const again = await sync({ sessions, cursor });
    assert.equal(again.hasLostSessions, true);
    assert.equal((await sync({ cursor: again.cursor })).hasLostSessions, false);
  },

  async "numbers changes by the clock, so that a cursor from before a restore misses none"({
    register,
    clock,
    backend,
  }) {
    const member = await register();
    const sync = (input) => member.ask("POST /sessions/sync", input);
    const { cursor } = await sync({
      sessions: [0, 1, 2].map((days) =>
        finishedSession(clock.now() - days * DAY, 25),
      ),
    });
    await backend.loseSessions();
    clock.advance(MINUTE);
    const fromAnotherPhone = finishedSession(clock.now(), 1);
    await sync({ sessions: [fromAnotherPhone] });
    const { sessions } = await sync({ cursor });
    assert.deepEqual(pluck(sessions, "id"), [fromAnotherPhone.id]);
  },

  async "tells each phone of a restore, whichever uploads first"({
    register,
    clock,
    backend,
  }) {
    const member = await register();
    const sync = (input) => member.ask("POST /sessions/sync", input);
    const isLost = async ({ cursor }) =>
      (await sync({ cursor })).hasLostSessions;
    function upload(cursor) {
      clock.advance(MINUTE);
      return sync({ sessions: [finishedSession(clock.now(), 1)], cursor });
    }
    const first = await upload();
    const restore = await backend.backUpSessions();
    const second = await upload((await upload()).cursor);
    await restore();

    const afterwards = await upload(first.cursor);
    await upload(afterwards.cursor);
    assert.equal(afterwards.hasLostSessions, false);
    assert.deepEqual(
      [await isLost(first), await isLost(second), await isLost(afterwards)],
      [false, true, false],
    );
  },

  async "trusts a cursor whose session has changed since, until it is too old to check"({
    register,
    clock,
  }) {
    const member = await register();
    const sync = (input) => member.ask("POST /sessions/sync", input);
    const isLost = async ({ cursor }) =>
      (await sync({ cursor })).hasLostSessions;
    const session = finishedSession(clock.now(), 25);
    function edit() {
      clock.advance(MINUTE);
      return sync({
        sessions: [{ ...session, updatedAt: toIsoTime(clock.now()) }],
      });
    }
    const [oldest, next] = [await edit(), await edit()];
    for (let count = 2; count < MOST_GAPS; count++) await edit();
    assert.equal(await isLost(oldest), false);
    await edit();
    assert.deepEqual(
      [await isLost(oldest), await isLost(next), await isLost({})],
      [true, false, false],
    );
  },

  async "lets nothing grow past an account's bytes, but still finishes and deletes"({
    register,
    clock,
    backend,
  }) {
    const member = await register();
    const refused = async (...sessions) =>
      (await member.ask("POST /sessions/sync", { sessions })).rejected.map(
        ({ id, error }) => `${id} ${error}`,
      );
    const whole = sentSession(
      ["start", "breakStart", "breakEnd", "finish"].map((kind, index) => [
        kind,
        clock.now() - (9 - index) * MINUTE,
      ]),
      { id: "open" },
    );
    const [start, breakStart, breakEnd, finish] = whole.events;
    const withEvents = (...events) => ({
      ...whole,
      events,
      updatedAt: events.at(-1).at,
    });
    await refused(withEvents(start));
    await backend.setSessionBytes(MOST_SESSION_BYTES_PER_ACCOUNT - 600);
    const [last, extra] = ["last", "extra"].map((id) =>
      finishedSession(clock.now() - DAY, 25, { id }),
    );
    assert.deepEqual(await refused(last, extra), ["extra too_many_sessions"]);

    await backend.setSessionBytes(MOST_SESSION_BYTES_PER_ACCOUNT);
    assert.deepEqual(await refused(withEvents(start, breakStart, breakEnd)), [
      "open too_many_sessions",
    ]);
    assert.deepEqual(
      await refused(withEvents(start, finish), {
        ...last,
        deletedAt: last.updatedAt,
      }),
      [],
    );
  },

  async "takes no new session past an account's limit, but still its edits"({
    register,
    clock,
    backend,
  }) {
    const member = await register();
    const sync = (...sessions) =>
      member.ask("POST /sessions/sync", { sessions });
    await backend.setSessionCount(MOST_SESSIONS_PER_ACCOUNT - 1);
    const [last, extra] = [0, 1].map((days) =>
      finishedSession(clock.now() - days * DAY, 25),
    );
    const { rejected } = await sync(last, extra);
    assert.deepEqual(
      [pluck(rejected, "id"), pluck(rejected, "error")],
      [[extra.id], ["too_many_sessions"]],
    );
    const edit = await sync({ ...last, deletedAt: last.updatedAt }, extra);
    assert.deepEqual(pluck(edit.sessions, "deletedAt"), [last.updatedAt]);
    assert.deepEqual(pluck(edit.rejected, "id"), [extra.id]);
  },
};
