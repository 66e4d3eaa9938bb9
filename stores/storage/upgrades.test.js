// Storage across versions. A made-up version 2 stands for the next release: it
// has a step that doubles the break length, so that running it twice shows.
import { readFileSync } from "node:fs";

import { isFinished } from "../../rules/sessions/session";
import { settle } from "../../test/support/phone";
import { createRecordsPhone } from "../../test/support/recordsPhone";
import { tokyo } from "../../test/support/sessions";

const JANUARY = "focus-camp/sessions/2027-01";
const fixture = (name) => readFileSync(`test/fixtures/${name}`, "utf8");

const withDoubleBreak = (settings) => ({
  ...settings,
  setup: { ...settings.setup, breakMinutes: settings.setup.breakMinutes * 2 },
});
const VERSIONS = {
  1: { STORAGE_MIGRATIONS: [], BACKUP_MIGRATIONS: [] },
  2: {
    STORAGE_MIGRATIONS: [
      (data, name) => (name === "preferences" ? withDoubleBreak(data) : data),
    ],
    BACKUP_MIGRATIONS: [
      (file) => ({ ...file, settings: withDoubleBreak(file.settings) }),
    ],
  },
};

let phone;

function open(version) {
  jest.doMock("../../rules/storage/migrations", () => VERSIONS[version]);
  return phone.open();
}

function takeReleasedPhone() {
  phone = createRecordsPhone({ at: tokyo("12:10") });
  phone.disk = new Map(
    Object.entries(JSON.parse(fixture("phone-storage-v1.json"))),
  );
}

function markAsVersion2() {
  for (const [key, text] of phone.disk)
    phone.disk.set(key, text.replace('"version":1', '"version":2'));
}

const setAsideKeys = () =>
  [...phone.disk.keys()].filter((key) => key.includes("set-aside"));
const breakOf = (app) => app.usePreferencesStore.getState().setup.breakMinutes;

async function focusUntil(app, time) {
  app.start();
  phone.jumpTo(tokyo(time));
  app.finish();
  await settle();
}

beforeEach(takeReleasedPhone);

test("a kill at any write after an upgrade loses nothing, and no step runs twice", async () => {
  for (let writes = 0, isDone = false; !isDone; writes++) {
    takeReleasedPhone();
    const app = await open(2);
    phone.writesLeft = writes;
    app.keepScreenAwake(false);
    app.finish();
    await settle();
    isDone = phone.writesLeft >= 0;
    const again = await open(2);
    expect(await again.storedSessions()).toHaveLength(5);
    expect([again.today().minutes, breakOf(again)]).toEqual([55, 20]);
    expect(setAsideKeys()).toEqual([]);
  }
  expect(JSON.parse(phone.disk.get(JANUARY)).version).toBe(2);
});

test("an older backup goes through its steps, and a present one doesn't", async () => {
  phone.disk.clear();
  const app = await open(2);
  await app.restore(fixture("backup-v1.json"));
  const backup = await app.backUp();
  await app.erase();
  await app.restore(backup);
  expect([JSON.parse(backup).version, breakOf(app)]).toEqual([2, 20]);
});

describe("a newer version's data", () => {
  async function workInTheOlderApp() {
    markAsVersion2();
    const newer = [...phone.disk];
    const app = await open(1);
    await focusUntil(app, "12:15");
    await app.allowNotification("goalReached", false);
    await app.editProfile({ bio: "Meanwhile" });
    return { app, newer };
  }

  test("is never rewritten, while the timer works and keeps its sessions", async () => {
    const { app, newer } = await workInTheOlderApp();
    expect(app.useStorageStore.getState()).toMatchObject({
      hasNewerData: true,
      hasSetAsideData: false,
    });
    await open(1);
    expect((await open(1)).today().minutes).toBe(5);
    expect([...phone.disk]).toEqual(expect.arrayContaining(newer));
  });

  test("joins the work done meanwhile after the update, whichever write a kill stops", async () => {
    await workInTheOlderApp();
    const disk = [...phone.disk];
    let writes = 0;
    for (let isDone = false; !isDone; writes++) {
      phone.disk = new Map(disk);
      // A launch that is killed never ends, so it isn't waited for.
      open(2);
      phone.writesLeft = writes;
      for (let turn = 0; turn < 3; turn++) await settle();
      isDone = phone.writesLeft >= 0;
      const app = await open(2);
      expect(await app.storedSessions()).toHaveLength(6);
      expect(app.currentSession().plannedMinutes).toBe(50);
      expect(app.useProfileStore.getState()).toMatchObject({
        displayName: "Лиса🦊勉強",
        goalMinutes: 90,
        bio: "Meanwhile",
      });
      expect(app.usePreferencesStore.getState()).toMatchObject({
        setup: { focusMinutes: 50 },
        notifications: { fireLit: false, goalReached: false },
        presets: [{ label: "Deep work" }],
      });
      expect(setAsideKeys()).toEqual([]);
    }
    expect(writes).toBeGreaterThan(10);
  });

  test("leaves one session running, if one was started meanwhile", async () => {
    markAsVersion2();
    (await open(1)).start();
    await settle();
    const sessions = await (await open(2)).storedSessions();
    expect(sessions).toHaveLength(6);
    expect(sessions.filter((one) => !isFinished(one))).toHaveLength(1);
  });

  test("goes out with a backup, and the newer version restores it", async () => {
    const backup = await (await workInTheOlderApp()).app.backUp();
    phone.disk.clear();
    const app = await open(2);
    await app.restore(backup);
    expect(await app.storedSessions()).toHaveLength(6);
    expect(app.useProfileStore.getState().displayName).toBe("Лиса🦊勉強");
  });

  test("is gone after erasing, and the usual keys are used again", async () => {
    const { app } = await workInTheOlderApp();
    await app.erase();
    await focusUntil(app, "12:20");
    expect([setAsideKeys(), phone.disk.has(JANUARY)]).toEqual([[], true]);
  });
});

describe("set-aside text", () => {
  test("that the first release took for damage comes back with an upgrade", async () => {
    markAsVersion2();
    phone.disk = new Map(
      [...phone.disk].map(([key, text]) => [
        `${key.replace("/", "/set-aside/")}/a1`,
        text,
      ]),
    );
    expect((await open(1)).today().minutes).toBe(0);
    const app = await open(2);
    expect(app.today().minutes).toBe(55);
    expect(app.useProfileStore.getState()).toMatchObject({
      displayName: "Лиса🦊勉強",
      goalMinutes: 90,
    });
    expect(setAsideKeys()).toEqual([]);
  });

  test("that stays unreadable is kept, and travels in a backup, unless it is the account's", async () => {
    phone.disk.set(JANUARY, "{oops");
    phone.disk.set("focus-camp/account", '{"email":"me@example.com');
    await open(1);
    const app = await open(1);
    const backup = await app.backUp();
    expect(backup).not.toMatch("example.com");
    await app.erase();
    for (let time = 0; time < 2; time++) await app.restore(backup);
    expect(setAsideKeys().map((key) => phone.disk.get(key))).toEqual(["{oops"]);
  });

  test("that is partly damaged changes nothing at later launches", async () => {
    const text = phone.disk
      .get(JANUARY)
      .replace('"data":[', '"data":[["bad"],')
      .replace(/(\["[\w-]{36}",)null/g, '$1"gone"');
    phone.disk.set(JANUARY, text);
    const app = await open(1);
    await app.rewriteSessions((session) => ({ ...session, userId: null }));
    const sessions = await (await open(1)).storedSessions();
    expect(sessions.map(({ userId }) => userId)).toEqual(Array(5).fill(null));
  });

  test("of an account long signed out doesn't sign the phone in again", async () => {
    const text = JSON.stringify({ version: 1, data: { accountId: "former" } });
    phone.disk.set("focus-camp/set-aside/account/a1", text);
    expect((await open(1)).useAccountStore.getState().accountId).toBeNull();
  });

  test("that can't be merged stays, and holds up no other write", async () => {
    const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
    const key = "focus-camp/set-aside/profile/a1";
    const data = { goalMinutes: 20, editedAt: { goalMinutes: 1e18 } };
    phone.disk.set(key, JSON.stringify({ version: 1, data }));
    (await open(1)).finish();
    await settle();
    expect(warn).toHaveBeenCalled();
    expect((await open(1)).currentSession()).toBeNull();
    expect(setAsideKeys()).toEqual([key]);
  });

  test("in a backup can't sign the phone in, or name another key", async () => {
    const app = await open(1);
    const text = JSON.stringify({ version: 1, data: { accountId: "other" } });
    const naming = (name) => ({
      ...JSON.parse(fixture("backup-v1.json")),
      setAside: [{ name, text }],
    });
    await app.restore(naming("set-aside/account/standby-1"));
    expect((await app.restore(naming("account"))).refusal).toMatch(
      "setAside.0.name",
    );
    expect(app.useAccountStore.getState().accountId).toBeNull();
  });
});
