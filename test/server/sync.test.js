import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";
import * as v from "valibot";

import {
  ExchangedSessionSchema,
  toExchangedSession,
} from "../../rules/sessions/sessionExchange.js";
import {
  isSameVersion,
  mergeVersions,
} from "../../rules/sessions/sessionMerge.js";
import { HOUR, MINUTE } from "../../rules/time/units.js";
import { assertRefused, TOKYO } from "./support/api.js";
import { finishedSession, sentSession } from "./support/sessions.js";
import { sharedServer } from "./support/suite.js";

const server = sharedServer();
const at = (time) => new Date(`2027-01-12T${time}+09:00`).toISOString();
const history = (length) =>
  Array.from({ length }, (_, index) =>
    finishedSession(server.clock.now() - index * HOUR, 25),
  );
const idsOf = (sessions) => sessions.map(({ id }) => id).sort();

function trimmed(session, end, updatedAt) {
  const [start, finish] = session.events;
  return {
    ...session,
    updatedAt: at(updatedAt),
    events: [start, { ...finish, at: at(end) }],
  };
}

test("a retry after a lost reply changes nothing, and overlapping sessions count once", async () => {
  const { owner } = await server.api.campOf(1);
  const session = finishedSession(at("09:25"), 25);
  const first = await owner.sync([session]);
  assert.deepEqual(await owner.sync([session, session]), first);
  assert.deepEqual(
    [
      first.sessions.length,
      first.sessions[0].events.length,
      first.sessions[0].userId,
    ],
    [1, 2, owner.id],
  );
  await owner.sync([finishedSession(at("09:45"), 30)]);
  assert.equal(
    (await owner.send("POST /firewood", { comment: "Hi", timeZone: TOKYO }))
      .body.minutesLeft,
    15,
  );
});

test("the later of two edits wins in either order, and a deletion beats both until a restore", async () => {
  const session = finishedSession(at("10:00"), 60);
  const edits = [
    trimmed(session, "09:40", "12:00"),
    trimmed(session, "09:50", "12:05"),
  ];
  for (const [first, second] of [edits, [...edits].reverse()]) {
    const member = await server.api.register();
    const merged = async (version) =>
      (await member.sync([version])).sessions[0];
    await merged(first);
    assert.equal((await merged(second)).endedAt, at("09:50"));
    await merged({ ...session, deletedAt: at("11:00") });
    assert.equal((await merged(second)).deletedAt, at("11:00"));
    assert.equal(
      (await merged({ ...session, restoredAt: at("11:30") })).deletedAt,
      null,
    );
  }
});

test("each bad session is reported, and doesn't hold up the rest", async () => {
  const member = await server.api.register();
  const now = server.clock.now();
  const { sessions, rejected } = await member.sync([
    finishedSession(now + 4 * MINUTE, 25, { id: "fast-clock" }),
    finishedSession(now + HOUR, 25, { id: "future" }),
    sentSession(
      [
        ["start", now],
        ["finish", now - MINUTE],
      ],
      { id: "backwards" },
    ),
    sentSession(
      [
        ["start", now],
        ["breakEnd", now],
      ],
      { id: "no-break" },
    ),
    finishedSession(now, 25, { id: "theirs", userId: "someone-else" }),
    null,
  ]);
  assert.deepEqual(idsOf(sessions), ["fast-clock"]);
  assert.deepEqual(
    rejected.map(({ id, error }) => `${id} ${error}`),
    [
      "future in_future",
      "backwards invalid",
      "no-break invalid",
      "theirs other_account",
      "null invalid",
    ],
  );
  assert.match(rejected[1].message, /out of order/);
});

test("one account can't read or change another's sessions, by id or by cursor", async () => {
  const [member, other] = [
    await server.api.register(),
    await server.api.register(),
  ];
  const [session, own] = history(2);
  await member.sync([own]);
  server.clock.advance(MINUTE);
  const before = await other.sync([session]);
  const reply = await member.sync(
    [{ ...session, deletedAt: at("11:00") }],
    before.cursor,
  );
  assert.deepEqual(
    reply.sessions.map(({ userId }) => userId),
    [member.id, member.id],
  );
  assert.deepEqual(await other.sync([]), before);
});

test("a new phone downloads its history in pages, with a count for progress", async () => {
  const member = await server.api.register();
  const sessions = history(1200);
  await assertRefused(
    member.send("POST /sessions/sync", { sessions }),
    400,
    "invalid",
  );
  const uploaded = await member.sync(sessions.slice(0, 1000));
  assert.equal(
    (await member.sync(sessions.slice(1000), uploaded.cursor)).sessions.length,
    200,
  );

  const pages = [await member.sync([])];
  while (pages.at(-1).hasMore)
    pages.push(await member.sync([], pages.at(-1).cursor));
  assert.deepEqual(
    pages.map(({ remaining }) => remaining),
    [700, 200, 0],
  );
  assert.deepEqual(
    idsOf(pages.flatMap((page) => page.sessions)),
    idsOf(sessions),
  );
});

test("an account at its limit can still change the sessions that it has", async () => {
  const member = await server.api.register();
  const [kept, extra] = history(2);
  await member.sync([kept]);
  await server.sql(
    `update users set session_count = 200000 where id = '${member.id}'`,
  );
  const { sessions, rejected } = await member.sync([
    extra,
    { ...kept, deletedAt: at("12:00") },
  ]);
  assert.deepEqual(
    [rejected[0].error, sessions.length, sessions[0].deletedAt],
    ["too_many_sessions", 1, at("12:00")],
  );
});

test("a cursor misses nothing while other phones are uploading", async () => {
  const member = await server.api.register();
  const sessions = history(120);
  let isUploading = true;
  const lanes = [0, 1, 2, 3, 4, 5].map(async (lane) => {
    for (const session of sessions.slice(lane * 20, lane * 20 + 20))
      await member.sync([session]);
  });
  const uploads = Promise.all(lanes).finally(() => (isUploading = false));
  const seen = [];
  for (let cursor, isLast; !isLast;) {
    isLast = !isUploading;
    const reply = await member.sync([], cursor);
    seen.push(...reply.sessions);
    cursor = reply.cursor;
  }
  await uploads;
  assert.deepEqual(idsOf(seen), idsOf(sessions));
});

test("any order of changes and syncs between phones ends the same everywhere", async () => {
  const minute = fc.integer({ min: 10, max: 14 });
  const step = fc.record({
    phone: fc.nat(2),
    id: fc.constantFrom("a", "b"),
    change: fc.constantFrom(
      "sync",
      "running",
      "edit",
      "deletedAt",
      "restoredAt",
    ),
    end: minute,
    when: minute,
  });
  const read = (session) => v.parse(ExchangedSessionSchema, session);
  function versionOf({ id, change, end, when }) {
    const events = [
      ["start", at("09:00")],
      ["finish", at(`09:${end}`)],
    ];
    const stamp = change.endsWith("At") ? change : "updatedAt";
    return read(
      sentSession(events.slice(0, change === "running" ? 1 : 2), {
        id,
        [stamp]: at(`10:${when}`),
      }),
    );
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 5, maxLength: 15 }),
      async (steps) => {
        const member = await server.api.register();
        const phones = [0, 1, 2].map(() => ({ held: new Map() }));
        const everything = { held: new Map() };
        const take = ({ held }, session) =>
          held.set(session.id, mergeVersions(held.get(session.id), session));
        async function sync(phone) {
          const unsynced = [...phone.held.values()].filter(
            ({ syncedAt }) => !syncedAt,
          );
          const reply = await member.sync(
            unsynced.map(toExchangedSession),
            phone.cursor,
          );
          reply.sessions.forEach((session) => take(phone, read(session)));
          phone.cursor = reply.cursor;
        }
        for (const one of steps) {
          if (one.change === "sync") await sync(phones[one.phone]);
          else {
            const version = versionOf(one);
            [phones[one.phone], everything].forEach((holder) =>
              take(holder, version),
            );
          }
        }
        for (const phone of [...phones, ...phones]) await sync(phone);
        for (const [id, expected] of everything.held) {
          for (const { held } of phones)
            assert.ok(
              isSameVersion(held.get(id), expected) && held.get(id).syncedAt,
            );
        }
      },
    ),
    { seed: 11, numRuns: 30 },
  );
});
