import { endOf, startOf } from "../../rules/sessions/session";
import { createPhone, settle } from "../../test/support/phone";
import { tokyo } from "../../test/support/sessions";

const AUTOMATIC = { startsRests: true, startsSessions: true };
const WHOLE_SET = [
  ["09:00", "09:25"],
  ["09:30", "09:55"],
  ["10:00", "10:25"],
  ["10:30", "10:55"],
].map((times) => times.map(tokyo));

let phone;
let app;

const timer = () => app.useTimerStore.getState();
const sets = () => require("./setStore");

async function act(action, time) {
  if (time) await phone.runUntil(tokyo(time));
  action();
  await settle();
}

async function reopenAt(time) {
  phone.kill();
  phone.jumpTo(tokyo(time));
  app = await phone.open();
}

async function startWith(setup) {
  await act(() => app.changeSetup(setup));
  await act(app.start);
}

async function logged() {
  return (await app.storedSessions())
    .filter(({ deletedAt }) => !deletedAt)
    .map((session) => [startOf(session), endOf(session)])
    .sort(([first], [second]) => first - second);
}

beforeEach(async () => {
  phone = createPhone({ at: tokyo("09:00") });
  app = await phone.open();
});

test("a whole automatic set runs with the app killed at each turn", async () => {
  await startWith(AUTOMATIC);
  for (const [time, phase, minutesLeft] of [
    ["09:25", "rest", 5],
    ["09:30", "focus", 25],
    ["09:56", "rest", 4],
    ["10:01", "focus", 24],
    ["10:26", "rest", 4],
    ["10:31", "focus", 24],
    ["10:56", "rest", 14],
    ["11:11", "restOver", 25],
  ]) {
    await reopenAt(time);
    expect(app.dial()).toMatchObject({ phase, seconds: minutesLeft * 60 });
  }
  expect(await logged()).toEqual(WHOLE_SET);
  expect(app.today().minutes).toBe(100);
});

test("every alert of a run is set at its start, the goal's too", async () => {
  await startWith(AUTOMATIC);
  expect(phone.pendingAlerts()).toEqual({
    "log-reminder": tokyo("23:30"),
    "session-end": tokyo("09:25"),
    "break-end-1": tokyo("09:30"),
    "session-end-2": tokyo("09:55"),
    "break-end-2": tokyo("10:00"),
    goal: tokyo("10:10"),
    "session-end-3": tokyo("10:25"),
    "break-end-3": tokyo("10:30"),
    "session-end-4": tokyo("10:55"),
    "break-end-4": tokyo("11:10"),
  });
  await act(app.takeBreak, "09:10");
  expect(phone.pendingAlerts()).toEqual({ "break-end": tokyo("09:15") });
  await act(app.resume, "09:12");
  expect(phone.pendingAlerts()["break-end-4"]).toBe(tokyo("11:12"));
  await act(app.finish, "09:20");
  expect(phone.pendingAlerts()).toEqual({});
});

test("a phone forgotten for months logs one set, and one tap discards what began unattended", async () => {
  await startWith(AUTOMATIC);
  await reopenAt("2027-04-20T09:00");
  expect(await logged()).toEqual(WHOLE_SET);
  await reopenAt("2027-04-21T09:00");
  expect(timer().unattended.map(({ startedAt }) => startedAt)).toEqual(
    ["09:30", "10:00", "10:30"].map(tokyo),
  );
  await act(sets().discardUnattended);
  expect(await logged()).toEqual(WHOLE_SET.slice(0, 1));
  expect(timer().unattended).toEqual([]);
});

test("discarding stops the run, and takes the set back", async () => {
  await startWith(AUTOMATIC);
  await reopenAt("10:05");
  await act(sets().discardUnattended);
  expect(app.dial().phase).toBe("ready");
  expect(phone.pendingAlerts()).toEqual({});
  await act(app.start);
  expect(app.currentSession().set.place).toBe(2);
});

test("discarding leaves a later session that was attended running", async () => {
  await startWith(AUTOMATIC);
  await reopenAt("09:59:58");
  await act(sets().discardUnattended, "10:00:02");
  expect(await logged()).toEqual([WHOLE_SET[0], [tokyo("10:00"), null]]);
  expect(timer().setSoFar.done).toBe(2);
});

test("a session that begins in front of its member isn't named", async () => {
  await startWith({ ...AUTOMATIC, focusMinutes: 1, breakMinutes: 1 });
  await phone.runUntil(tokyo("09:02:30"));
  expect(app.currentSession().set.place).toBe(2);
  expect(timer().unattended).toEqual([]);
});

test.each(Array.from({ length: 12 }, (_, index) => index * 3))(
  "a kill after %i writes of catching up loses and doubles nothing",
  async (writes) => {
    await startWith(AUTOMATIC);
    phone.jumpTo(tokyo("12:00"));
    phone.writesLeft = writes;
    await act(app.lookAtClock);
    await reopenAt("12:00");
    expect(await logged()).toEqual(WHOLE_SET);
  },
);

test("by hand, the rest after the last is long, and a new set follows", async () => {
  await startWith({ setSize: 2 });
  await reopenAt("09:26");
  expect(app.dial().phase).toBe("ready");
  await act(app.startRest);
  expect(app.dial().seconds).toBe(5 * 60);
  await reopenAt("09:35");
  expect(app.dial().phase).toBe("restOver");
  await act(app.start);
  await reopenAt("10:00");
  await act(app.startRest);
  expect(app.dial()).toMatchObject({ seconds: 15 * 60, progress: 0 });
  await act(app.start);
  expect(app.currentSession().set.place).toBe(1);
});

test.each([
  ["a false start", {}, "09:12", "09:13", 1],
  ["a finish past half way", {}, "09:13", "09:14", 2],
  ["a short count-up", { mode: "countUp" }, "09:04", "09:05", 1],
  ["a count-up", { mode: "countUp" }, "09:05", "09:06", 2],
  ["an hour's gap", {}, "09:20", "10:20", 2],
  ["a longer gap", {}, "09:20", "10:26", 1],
])("the place after %s", async (_, setup, finishAt, startAt, place) => {
  await startWith(setup);
  await reopenAt(finishAt);
  await act(app.finish);
  await reopenAt(startAt);
  await act(app.start);
  expect(app.currentSession().set.place).toBe(place);
});

test("a rest begun by hand leads to an automatic session", async () => {
  await startWith({ startsSessions: true });
  await reopenAt("09:40");
  await act(app.startRest);
  await reopenAt("12:00");
  expect(await logged()).toEqual([
    WHOLE_SET[0],
    [tokyo("09:45"), tokyo("10:10")],
  ]);
});

test.each([
  ["Skip rest", "09:26", () => app.stopRest()],
  ["signing out", "09:26", () => app.settleRunningSession()],
  [
    "the switch, in a rest",
    "09:26",
    () => app.switchAutomatic({ startsSessions: false }),
  ],
  [
    "the switch, in a session",
    "09:10",
    () => app.switchAutomatic({ startsSessions: false }),
  ],
])("%s stops a run", async (_, time, stop) => {
  await startWith(AUTOMATIC);
  await reopenAt(time);
  await act(stop);
  await reopenAt("12:00");
  expect(await logged()).toEqual(WHOLE_SET.slice(0, 1));
});

test("switching on after a rest has ended begins nothing in the past", async () => {
  await startWith({ startsRests: true });
  await reopenAt("09:40");
  await act(() => app.switchAutomatic({ startsSessions: true }));
  await reopenAt("09:41");
  expect(await logged()).toEqual(WHOLE_SET.slice(0, 1));
});

test.each(["09:26", "09:40"])("restarting the set at %s", async (time) => {
  await startWith(AUTOMATIC);
  await reopenAt(time);
  await act(app.restartSet);
  await reopenAt("09:45");
  expect(app.currentSession().set.place).toBe(1);
});

test("Android's ongoing notification adds 5 minutes with the app dead, to that session alone", async () => {
  await startWith(AUTOMATIC);
  phone.kill();
  await phone.pressWhileDead("session-status", "Add 5 minutes");
  expect(phone.pendingAlerts()["session-end"]).toBe(tokyo("09:30"));
  await reopenAt("09:35");
  expect(app.dial()).toMatchObject({ phase: "focus", seconds: 25 * 60 });
  expect(app.today().minutes).toBe(30);
});

test("a supplied preset stays deleted", async () => {
  const labels = () =>
    app.usePreferencesStore
      .getState()
      .suppliedPresets.map(({ label }) => label);
  expect(labels()).toEqual(["25/5", "50/10", "90/20"]);
  await act(() => app.deletePreset("supplied-50"));
  await reopenAt("09:01");
  expect(labels()).toEqual(["25/5", "90/20"]);
});
