import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";

import { HOUR, MINUTE } from "../../rules/time/units.js";
import { longHistory, sessionOf, tokyo } from "../support/sessions.js";
import { submitCredentials } from "./support/camps.js";
import { signedInAs, withServerAndPhones } from "./support/member.js";
import { eventually } from "./support/phone.js";
import { exchangeTexts, storedSessions, storing } from "./support/storage.js";

const { server, open, openAs } = withServerAndPhones();
beforeEach(() => server.clock.set(tokyo("12:00")));

function phoneOf(member, sessions) {
  return openAs(member, { time: server.clock.now(), contents: { sessions } });
}

function serverHolds(member, kinds) {
  return eventually(async () => {
    const { sessions } = await member.sync([]);
    assert.deepEqual(
      sessions.map(({ events }) => events.map(({ kind }) => kind)),
      kinds,
    );
  });
}

test("a session made offline is saved, and syncs on reconnecting", async () => {
  const { owner } = await server.api.campOf(1);
  const phone = await phoneOf(owner);
  await phone.shows("working-count", "0 working");
  await phone.context.setOffline(true);
  await phone.tap("Start");
  await phone.page.clock.fastForward(5 * MINUTE);
  await phone.tap("Finish");
  await phone.tap("Camps");
  await phone.sees("Offline – camp features paused");
  await eventually(async () =>
    assert.equal((await storedSessions(phone.page))[0].events.length, 2),
  );
  await serverHolds(owner, []);

  await phone.context.setOffline(false);
  await serverHolds(owner, [["start", "finish"]]);
  await phone.stopsSeeing("Offline – camp features paused");
});

test("the queue outlasts a kill, and lost replies make one session", async () => {
  const member = await server.api.register();
  const phone = await phoneOf(member);
  await phone.page.route("**/sessions/sync", (route) => route.abort());
  await phone.tap("Start");
  await phone.tap("Finish");
  await eventually(async () =>
    assert.equal((await storedSessions(phone.page))[0].events.length, 2),
  );
  await phone.page.goto("about:blank");
  await phone.page.unrouteAll();
  await phone.page.route(
    "**/sessions/sync",
    (route) => route.fetch().then(() => route.abort()),
    { times: 2 },
  );
  await phone.page.goto(server.address);
  await eventually(async () =>
    assert.ok((await storedSessions(phone.page))[0].syncedAt),
  );
  await serverHolds(member, [["start", "finish"]]);
});

test("a new phone gets the whole history, and overlapping time counts once", async () => {
  const member = await server.api.register();
  const history = longHistory(1200, tokyo("00:00"));
  await phoneOf(member, [
    ...history,
    sessionOf({ start: tokyo("09:00"), end: tokyo("09:25") }),
  ]).then((first) =>
    eventually(async () =>
      assert.ok(
        (await storedSessions(first.page)).every(({ syncedAt }) => syncedAt),
      ),
    ),
  );
  const second = await phoneOf(await server.api.logIn(member), [
    sessionOf({ start: tokyo("09:15"), end: tokyo("09:45") }),
  ]);
  await second.shows("today-minutes", "45 / 60 min");
  await eventually(async () =>
    assert.equal((await storedSessions(second.page)).length, 1202),
  );
});

test("a past day keeps its goal on a new phone", async () => {
  const yesterday = (time) => tokyo(`2027-01-11T${time}`);
  const email = "mover@example.com";
  const first = await open({
    time: server.clock.now(),
    prepare: storing(server.address, {
      sessions: [
        sessionOf({ start: yesterday("09:00"), end: yesterday("10:10") }),
      ],
    }),
  });
  await first.tap("Settings");
  await first.field("Daily goal minutes").fill("90");
  await first.tap("Sign in");
  await submitCredentials(first, "Create account", { email });
  await first.sees(`Signed in as ${email}`);

  const second = await open({ time: server.clock.now() });
  await second.tap("Settings");
  await second.field("Daily goal minutes").fill("20");
  await second.tap("Sign in");
  await submitCredentials(second, "Sign in", { email });
  await second.sees(`Signed in as ${email}`);
  await second.tap("Go back");
  await second.shows("today-minutes", "0 / 90 min");
  await second.tap("Records");
  await second.tap("Day");
  await second.tap("Previous day");
  await second.shows("moss-chart-reading", "Yesterday: 1 h 10 min, goal 1 h");
});

test("a refused session holds up nothing, and another account's is never sent or counted", async () => {
  const member = await server.api.register();
  const [good, ahead, foreign] = [
    sessionOf({ start: tokyo("09:00"), end: tokyo("09:25") }),
    sessionOf({
      start: tokyo("2027-01-13T09:00"),
      end: tokyo("2027-01-13T09:10"),
    }),
    sessionOf({
      start: tokyo("10:00"),
      end: tokyo("10:30"),
      userId: "someone-else",
    }),
  ];
  const uploadedIds = new Set();
  const signIn = signedInAs(server.address, member, {
    sessions: [ahead, foreign, good],
  });
  const phone = await open({
    time: server.clock.now(),
    prepare(page) {
      page.on("request", (request) => {
        if (
          request.method() !== "POST" ||
          !request.url().endsWith("/sessions/sync")
        )
          return;
        for (const { id } of request.postDataJSON().sessions)
          uploadedIds.add(id);
      });
      return signIn(page);
    },
  });
  const heldIds = async () =>
    (await member.sync([])).sessions.map(({ id }) => id);
  await eventually(async () => assert.deepEqual(await heldIds(), [good.id]));
  await phone.shows("today-minutes", "25 / 60 min");

  server.clock.advance(24 * HOUR);
  await phone.setInForeground(false);
  await phone.setInForeground(true);
  await eventually(async () =>
    assert.deepEqual(await heldIds(), [good.id, ahead.id]),
  );
  assert.deepEqual(uploadedIds, new Set([good.id, ahead.id]));
});

test("a server restored from an older backup gets the lost sessions again", async () => {
  const member = await server.api.register();
  const phone = await phoneOf(member, [
    sessionOf({ start: tokyo("09:00"), end: tokyo("09:25") }),
  ]);
  await eventually(async () =>
    assert.match(
      (await exchangeTexts(phone.page))["focus-camp/account"],
      /"syncCursor":"[^"]+:[1-9]/,
    ),
  );
  await server.sql(`delete from sessions where user_id = '${member.id}'`);
  await server.sql(
    `update users set session_version = 0, session_count = 0 where id = '${member.id}'`,
  );
  await phone.page.reload();
  await serverHolds(member, [["start", "finish"]]);
});
