// That settings and profile fields can be added: none is lost, and old data still opens.
import { readFileSync } from "node:fs";

import { PROFILE_FIELD_NAMES } from "../../rules/account/profile";
import {
  DEFAULT_SETTINGS,
  SETTINGS_ENTRIES,
} from "../../rules/settings/settings";
import { pathsOf, valueAt } from "../../rules/storage/fieldPaths";
import { plainBackup } from "../../test/support/backups";
import {
  SAMPLE_PROFILE,
  SAMPLE_SETTINGS,
} from "../../test/support/fieldSamples";
import { settle } from "../../test/support/phone";
import { createRecordsPhone } from "../../test/support/recordsPhone";
import { tokyo } from "../../test/support/sessions";

const KEY = "focus-camp/preferences";
const fixture = (name) => JSON.parse(readFileSync(`test/fixtures/${name}`));
let phone;
let app;

const preferences = () => app.usePreferencesStore.getState();
const profile = () => app.useProfileStore.getState();

async function openWith(data) {
  phone.disk.set(KEY, JSON.stringify({ version: 1, data }));
  app = await phone.open();
}

beforeEach(async () => {
  phone = createRecordsPhone({ at: tokyo("12:00") });
  app = await phone.open();
});

test("every setting and profile field has a default, and a sample unlike it", () => {
  expect(Object.keys(SAMPLE_PROFILE)).toEqual(PROFILE_FIELD_NAMES);
  expect(Object.values(profile())).not.toContain(undefined);
  const unfit = pathsOf(SETTINGS_ENTRIES).filter((path) => {
    const [sample, initial] = [SAMPLE_SETTINGS, DEFAULT_SETTINGS].map((all) =>
      valueAt(all, path),
    );
    return sample === undefined || initial === undefined || sample === initial;
  });
  expect(unfit).toEqual([]);
});

test("every one survives a restart, and a backup onto an erased phone", async () => {
  await app.storedPreferences.change(() => SAMPLE_SETTINGS);
  await app.editProfile(SAMPLE_PROFILE);
  app = await phone.open();
  const backup = await app.backUp();
  await app.erase();
  await app.restore(backup);
  expect(preferences()).toMatchObject(SAMPLE_SETTINGS);
  expect(profile()).toMatchObject(SAMPLE_PROFILE);
});

test("a missing field takes its default, in a group too, and is no damage", async () => {
  await openWith({ notifications: { fireLit: false } });
  expect(preferences()).toMatchObject({
    ...DEFAULT_SETTINGS,
    notifications: { ...DEFAULT_SETTINGS.notifications, fireLit: false },
  });
  expect(app.useStorageStore.getState().hasSetAsideData).toBe(false);
});

test("one damaged switch doesn't reset the others", async () => {
  await openWith({ notifications: { fireLit: false, sessionEnd: "oops" } });
  expect(preferences().notifications).toMatchObject({
    fireLit: false,
    sessionEnd: true,
  });
  expect(app.useStorageStore.getState().hasSetAsideData).toBe(true);
});

test("a newer version's settings outlast an edit", async () => {
  const newer = { fromTheFuture: 1, notifications: { fromTheFuture: 2 } };
  await openWith(newer);
  await app.allowNotification("fireLit", false);
  expect(JSON.parse(phone.disk.get(KEY)).data).toMatchObject(newer);
});

test("a backup that lacks fields restores the rest", async () => {
  const settings = { notifications: { fireLit: false }, setup: {} };
  await app.restore(
    plainBackup([], { settings, profile: { goalMinutes: undefined } }),
  );
  expect(preferences().notifications).toMatchObject({
    fireLit: false,
    sessionEnd: true,
  });
  expect(profile()).toMatchObject({ animal: "fox", goalMinutes: 60 });
});

test("each switch keeps its own edit time", async () => {
  await app.allowNotification("fireLit", false);
  const backup = await app.backUp();
  await app.erase();
  phone.jumpTo(tokyo("13:00"));
  await app.allowNotification("goalReached", false);
  await app.restore(backup);
  expect(preferences().notifications).toMatchObject({
    sessionEnd: true,
    fireLit: false,
    goalReached: false,
  });
});

test.each([
  ["10:00", false],
  ["11:00", true],
])(
  "version 1's one time for all switches, 10:25, meets an edit at %s",
  async (time, isTaken) => {
    await openWith(JSON.parse(fixture("phone-storage-v1.json")[KEY]).data);
    const settings = {
      notifications: { fireLit: true },
      editedAt: { "notifications.fireLit": `2027-01-12T${time}:00+09:00` },
    };
    await app.restore(plainBackup([], { settings }));
    expect(preferences().notifications.fireLit).toBe(isTaken);
  },
);

test("an earlier write that ends doesn't undo, for a moment, a change that is waiting", async () => {
  const shown = [];
  app.usePreferencesStore.subscribe(({ setup }) =>
    shown.push(setup.focusMinutes),
  );
  for (const focusMinutes of [30, 35, 40]) app.changeSetup({ focusMinutes });
  await settle();
  expect(shown).toEqual([30, 35, 40]);
});

test("a server that lacks a profile field leaves the phone's", async () => {
  await app.takeServerProfile({ appearMode: undefined, pastGoals: [] });
  expect(profile().appearMode).toBe("always");
});
