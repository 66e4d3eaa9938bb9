import { endOf, startOf } from "../../rules/sessions/session";
import { reasonToAskForEnd } from "../../rules/sessions/sessionClock";
import { toExchangedSession } from "../../rules/sessions/sessionExchange";
import { isWatched } from "../../rules/sessions/watching";
import { MINUTE, toIsoTime } from "../../rules/time/units";
import {
  devicesOfOneAccount,
  EMAIL,
  onAllAt,
} from "../../test/support/devices";
import { letSync, openCamp } from "../../test/support/onlinePhone";
import { sessionOf, tokyo } from "../../test/support/sessions";

let devices, laptop, tablet;

beforeEach(async () => {
  devices = await devicesOfOneAccount();
  [laptop, tablet] = devices;
});

const at = (time, action) => onAllAt(devices, tokyo(time), action);
const setUp =
  ({ phone }, isUp) =>
  () =>
    phone.network.setUp(isUp);
const onEach = (read) => devices.map(({ app }) => read(app));
const timerOf = (app) => app.useTimerStore.getState();
const expectEach = (read, value) =>
  expect(onEach(read)).toEqual([value, value]);
const expectDials = (phase, seconds) =>
  expectEach((app) => [app.dial().phase, app.dial().seconds], [phase, seconds]);
const startAutomaticSet = () =>
  at("09:00", () => {
    laptop.app.changeSetup({ startsRests: true, startsSessions: true });
    laptop.app.start();
  });

function uploadFromElsewhere(session, more) {
  const { server } = laptop.phone;
  return server.send("POST /sessions/sync", {
    token: server.accountOf(EMAIL).token,
    body: { sessions: [{ ...toExchangedSession(session), ...more }] },
  });
}

test("either device works the session, both alerts follow, and its end is an end on both", async () => {
  const expectAlerts = (alerts) =>
    expect(devices.map(({ phone }) => phone.pendingAlerts())).toEqual([
      alerts,
      alerts,
    ]);
  await at("09:00", laptop.app.start);
  expectDials("focus", 1499);
  expectAlerts({ "session-end": tokyo("09:25") });
  await at("09:10", tablet.app.takeBreak);
  expectDials("break", 299);
  expectAlerts({ "break-end": tokyo("09:15") });
  await at("09:12", laptop.app.resume);
  expectAlerts({ "session-end": tokyo("09:27") });
  const { id } = laptop.app.currentSession();
  await at("09:20", tablet.app.finish);
  expectAlerts({});
  expectEach(
    (app) => [timerOf(app).lastEnded.sessionId, app.today().minutes],
    [id, 18],
  );
  await at("09:21", laptop.app.start);
  expectEach((app) => app.currentSession().set.place, 2);
});

test("a cold open shows the session, offline too, and a device that missed it all shows its end", async () => {
  await at("09:00", laptop.app.start);
  tablet.phone.network.setUp(false);
  tablet.app = await tablet.phone.open();
  expect(isWatched(tablet.app.currentSession())).toBe(true);
  await at("09:20", laptop.app.finish);
  await at("09:21", laptop.app.start);
  await at("09:40", laptop.app.finish);
  await at("09:41", setUp(tablet, true));
  expectEach(
    (app) => [app.dial().phase, timerOf(app).setSoFar.done],
    ["ready", 2],
  );
});

test.each([
  ["began it", 0, 1],
  ["only watched", 1, 0],
])(
  "the stale zero of an offline device that %s gives way to the other's break",
  async (_, away, here) => {
    await at("09:00", laptop.app.start);
    await at("09:01", setUp(devices[away], false));
    await at("09:10", devices[here].app.takeBreak);
    await at("09:20", devices[here].app.resume);
    await at("09:26");
    expect(devices[away].app.dial().phase).toBe("ready");
    await at("09:27", setUp(devices[away], true));
    expectDials("focus", 479);
    await at("09:36");
    for (const { app } of devices)
      expect((await app.storedSessions()).map(endOf)).toEqual([tokyo("09:35")]);
  },
);

test("a watcher's zero is never sent, and stays in question until the other device is heard", async () => {
  await at("09:00", laptop.app.start);
  await at("09:01", setUp(laptop, false));
  await at("09:05", laptop.app.finish);
  await at("09:30");
  expect(tablet.phone.uploadedIds()).toEqual([]);
  const inQuestion = async () =>
    (await tablet.app.storedSessions()).map(isWatched);
  expect([tablet.app.today().minutes, await inQuestion()]).toEqual([
    25,
    [true],
  ]);
  await at("09:31", setUp(laptop, true));
  expect([tablet.app.today().minutes, await inQuestion()]).toEqual([
    5,
    [false],
  ]);
});

test("of two sessions begun apart the later goes on, and no minute is lost or counted twice", async () => {
  await at("09:00", setUp(laptop, false));
  await at("09:01", laptop.app.start);
  await at("09:05", tablet.app.start);
  await at("09:06", tablet.app.takeBreak);
  await at("09:10", setUp(laptop, true));
  await at("09:11", laptop.app.resume);
  await at("09:15");
  expectEach((app) => startOf(app.currentSession()), tokyo("09:05"));
  expectEach((app) => app.today().minutes, 13);
});

test("a countdown that another device left long ago doesn't end this one's session", async () => {
  laptop.app.changeSetup({ mode: "countUp" });
  await at("09:00", laptop.app.start);
  const left = sessionOf({ start: tokyo("09:10"), plannedMinutes: 25 });
  await at("11:00", () => uploadFromElsewhere(left));
  expectDials("focus", 7201);
});

test.each([7, -7])(
  "a session whose clock is %i minutes off shows its own time, and taps are made on it",
  async (minutes) => {
    const off = (time) => tokyo(time) + minutes * MINUTE;
    const session = sessionOf({ start: off("09:00"), plannedMinutes: 25 });
    await at("09:00", () =>
      uploadFromElsewhere(session, { clockTime: toIsoTime(off("09:00")) }),
    );
    expectDials("focus", 1499);
    expect(tablet.phone.pendingAlerts()["session-end"]).toBe(tokyo("09:25"));
    tablet.app = await tablet.phone.open();
    await at("09:10", tablet.app.takeBreak);
    expectDials("break", 299);
    expectEach((app) => app.currentSession().events[1].at, off("09:10"));
  },
);

test("a released app's session, which tells no clock and is ahead, runs with no question", async () => {
  await at("09:00", () =>
    uploadFromElsewhere(sessionOf({ start: tokyo("09:07") })),
  );
  expectEach(
    (app) => reasonToAskForEnd(app.currentSession(), Date.now()),
    null,
  );
  expectDials("focus", 1);
});

test("signing out on a watcher leaves the session running, and signing in brings it back", async () => {
  await at("09:00", laptop.app.start);
  await at("09:05", tablet.app.signOut);
  expect(onEach((app) => app.dial().phase)).toEqual(["focus", "ready"]);
  expect(tablet.phone.pendingAlerts()).toEqual({});
  expect(tablet.phone.uploadedIds()).toEqual([]);
  await at("09:06", () => tablet.app.signInAs(EMAIL));
  expectDials("focus", 1138);
});

test("signing out on the device that works the session ends it on both", async () => {
  await at("09:00", laptop.app.start);
  await at("09:07", laptop.app.signOut);
  expectEach((app) => app.dial().phase, "ready");
});

test("erasing a watcher leaves the session running", async () => {
  const { eraseLocalData } = require("../backup/eraseLocalData");
  await at("09:00", laptop.app.start);
  await at("09:05", eraseLocalData);
  expect(await tablet.app.storedSessions()).toEqual([]);
  expect(tablet.phone.uploadedIds()).toEqual([]);
  expect(onEach((app) => app.dial().phase)).toEqual(["focus", "ready"]);
});

test("both take an automatic set's turns, as one session that the first still works", async () => {
  await startAutomaticSet();
  await at("09:25");
  expectDials("rest", 299);
  await at("09:30");
  expectDials("focus", 1499);
  expect(onEach((app) => isWatched(app.currentSession()))).toEqual([
    false,
    true,
  ]);
  expect(laptop.phone.server.sessionIdsOf(EMAIL)).toHaveLength(2);
  await at("09:55");
  await at("09:56", tablet.app.stopRest);
  expectEach((app) => timerOf(app).restEndsAt, null);
});

test("an automatic session that followed a stale zero gives way, and begins again when it is due", async () => {
  await startAutomaticSet();
  await at("09:01", setUp(laptop, false));
  await at("09:10", tablet.app.takeBreak);
  await at("09:30", tablet.app.resume);
  await at("09:35", setUp(laptop, true));
  await at("09:36");
  expectDials("focus", 539);
  await at("09:45");
  await at("09:51");
  expectEach((app) => startOf(app.currentSession()), tokyo("09:50"));
  expectEach((app) => app.today().minutes, 26);
});

describe("a set stopped while its device sleeps offline", () => {
  const standing = (app) => [
    app.dial().phase,
    app.today().minutes,
    timerOf(app).setSoFar.done,
  ];
  const unattendedPlaces = (app) =>
    timerOf(app).unattended.map(({ place }) => place);

  async function sleepUntil(wakesAt, meanwhile) {
    await startAutomaticSet();
    await at("09:05", setUp(laptop, false));
    await meanwhile();
    await at(wakesAt, setUp(laptop, true));
    await letSync();
  }

  test.each([
    ["finish", "09:40", "10:40", 35],
    ["finish", "09:40", "11:00", 35],
    ["stopRest", "09:27", "10:40", 25],
    ["stopRest", "09:27", "11:00", 25],
  ])(
    "by %s at %s has gained nothing on waking at %s",
    async (stop, stopsAt, wakesAt, minutes) => {
      await sleepUntil(wakesAt, () => at(stopsAt, tablet.app[stop]));
      expectEach(standing, ["ready", minutes, 1]);
      expectEach(unattendedPlaces, stop === "finish" ? [2] : []);
    },
  );

  test.each(["10:40", "11:00"])(
    "by a Start during the rest has gained only that session on waking at %s",
    async (wakesAt) => {
      await sleepUntil(wakesAt, async () => {
        await at("09:27", tablet.app.start);
        await at("09:47", tablet.app.finish);
      });
      expectEach(standing, ["ready", 45, 2]);
      expectEach(unattendedPlaces, []);
    },
  );

  test.each([
    ["09:40", 38],
    ["10:40", 98],
    ["11:00", 118],
  ])(
    "by a Start during the rest leaves that session running on waking at %s",
    async (wakesAt, minutes) => {
      tablet.app.changeSetup({ mode: "countUp" });
      await sleepUntil(wakesAt, () => at("09:27", tablet.app.start));
      expectEach((app) => standing(app).slice(0, 2), ["focus", minutes]);
      expectEach((app) => startOf(app.currentSession()), tokyo("09:27"));
      expectEach(unattendedPlaces, []);
    },
  );

  test("by nobody keeps its sessions, until Discard takes them and their rest off both", async () => {
    await sleepUntil("11:00", () => at("09:40"));
    expectEach(standing, ["rest", 100, 4]);
    // The tablet's, as it was opened last.
    await at("11:01", require("./setStore").discardUnattended);
    expectEach(standing, ["ready", 25, 1]);
    expectEach(unattendedPlaces, []);
  });
});

test("signing in keeps the sessions that followed a Finish and a rest by themselves", async () => {
  await laptop.app.signOut();
  await startAutomaticSet();
  await at("09:20", laptop.app.finish);
  await at("09:20:01", laptop.app.startRest);
  await at("11:00", () => laptop.app.signInAs(EMAIL));
  await letSync();
  expect(laptop.app.today().minutes).toBe(95);
});

test("campmates see each turn of a locked phone's set, which a watcher leaves alone", async () => {
  await openCamp(laptop.app);
  await startAutomaticSet();
  await laptop.phone.setAppState("background");
  laptop.phone.kill();
  const { id } = laptop.phone.server.accountOf(EMAIL);
  const seen = [];
  for (const time of ["09:20", "09:27", "09:40", "10:50", "11:00", "11:11"]) {
    await onAllAt([tablet], tokyo(time));
    await letSync();
    await letSync();
    const { state, todayMinutes } =
      tablet.app.usePresenceStore.getState().members[id];
    seen.push([state, Math.floor(todayMinutes)]);
  }
  expect(seen.map(([state]) => state)).toEqual([
    "focus",
    "break",
    "focus",
    "focus",
    "break",
    "idle",
  ]);
  expect([seen[1][1], seen[2][1], seen[4][1]]).toEqual([25, 35, 100]);
});

describe("a rest started by hand", () => {
  beforeEach(async () => {
    await at("09:00", laptop.app.start);
  });

  test("shows and alerts on both devices, and either can skip it", async () => {
    await at("09:20", laptop.app.finish);
    await at("09:21", tablet.app.startRest);
    expectDials("rest", 299);
    expect(Object.values(laptop.phone.pendingAlerts())).toEqual([
      tokyo("09:26"),
    ]);
    await at("09:22", laptop.app.stopRest);
    expectEach((app) => app.dial().phase, "ready");
    await at("09:23", laptop.app.startRest);
    expectDials("rest", 299);
  });

  test("reaches a device that was away at its session's zero", async () => {
    await at("09:10", setUp(laptop, false));
    await at("09:26", tablet.app.startRest);
    expect(
      laptop.phone.server.accountOf(EMAIL).sessions[0].events,
    ).toHaveLength(1);
    await at("09:27", setUp(laptop, true));
    await at("09:28");
    expectDials("rest", 179);
  });

  test("leads to one next session, which has no rest of its own yet", async () => {
    await at("09:01", () =>
      laptop.app.switchAutomatic({ startsSessions: true }),
    );
    await at("09:26");
    await at("09:27", tablet.app.startRest);
    await at("09:33");
    expectDials("focus", 1439);
    expectEach((app) => app.currentSession().rest, undefined);
    expect(laptop.phone.server.sessionIdsOf(EMAIL)).toHaveLength(2);
  });

  test("isn't sent again and again to a server that keeps no rests", async () => {
    const { server } = laptop.phone;
    const { send } = server;
    server.send = (route, request) => {
      const sessions = request.body?.sessions?.map(({ rest, ...sent }) => sent);
      return send(
        route,
        sessions
          ? { ...request, body: { ...request.body, sessions } }
          : request,
      );
    };
    await at("09:20", laptop.app.finish);
    await at("09:21", laptop.app.startRest);
    expect(onEach((app) => app.dial().phase)).toEqual(["rest", "ready"]);
    expect(await laptop.app.storedSessions()).toMatchObject([
      { syncedAt: expect.any(Number) },
    ]);
  });
});
