// What released versions wrote: a signed-in phone's storage, and its backup.
import { readFileSync } from "node:fs";

import Papa from "papaparse";

import { createOnlinePhone, letSync } from "../../test/support/onlinePhone";
import { createRecordsPhone } from "../../test/support/recordsPhone";
import { tokyo } from "../../test/support/sessions";

const fixture = (name) => JSON.parse(readFileSync(`test/fixtures/${name}`));
const at = tokyo("12:10");

function openReleasedPhone(release) {
  const phone = createOnlinePhone({ at, createBase: createRecordsPhone });
  phone.disk = new Map(
    Object.entries(fixture(`phone-storage-${release}.json`)),
  );
  phone.keychain.set("focus-camp.token", "a token");
  phone.network.setReachable(false);
  return phone.open();
}

async function expectAllThatWasBackedUp(app, backup) {
  const { profiles, presets, settings, soloLogs, sessions } = backup;
  const { editedAt, ...profile } = profiles[0];
  const today = JSON.parse(await app.backUp());
  expect(today).toMatchObject({
    profiles: [profile],
    presets,
    settings,
    soloLogs,
  });
  expect(today.sessions).toHaveLength(sessions.length);
  expect(today.events).toEqual(expect.arrayContaining(backup.events));
  // A restore ends the running one, and marks them all as restored.
  for (const session of sessions) {
    const { state, endedAt, updatedAt, restoredAt, syncedAt, ...fields } =
      session;
    expect(today.sessions).toContainEqual(expect.objectContaining(fields));
  }
  expect(app.useStorageStore.getState().hasSetAsideData).toBe(false);
}

describe("version 1.1.0, ten minutes into a session", () => {
  const backup = fixture("backup-v1.1.json");

  test("its backup restores whole", async () => {
    const app = await createRecordsPhone({ at }).open();
    await app.restore(backup);
    await expectAllThatWasBackedUp(app, backup);
  });

  test("its phone storage opens whole, with the set's second session running", async () => {
    const app = await openReleasedPhone("v1.1");
    await expectAllThatWasBackedUp(app, backup);
    expect(app.today().minutes).toBe(60);
    expect(app.currentSession()).toMatchObject({
      subject: "Algebra",
      set: { place: 2, size: 3 },
    });
  });

  test("its camp, sparks, diary and growth are there without the network", async () => {
    const app = await openReleasedPhone("v1.1");
    expect(app.useAccountStore.getState()).toMatchObject({
      camp: { name: "Pine Hollow", litNights: 1 },
      unsentSparks: { "demo-5": true },
      toldSparkIds: [expect.any(String)],
    });

    const { openDiary, useDiaryStore } = require("../nights/diaryStore");
    await Promise.all([openDiary(), letSync()]);
    expect(useDiaryStore.getState().logs).toMatchObject([
      { comment: "Two proofs down", sparks: [{}] },
      { comment: "Past midnight 🦉" },
      { comment: "Slow start, good finish" },
    ]);

    const { loadGrowth, useGrowthStore } = require("../growth/growthStore");
    await loadGrowth();
    expect(useGrowthStore.getState()).toMatchObject({
      nights: 3,
      mossDays: 3,
      seenNights: { "demo-3": 1 },
    });
    expect(app.useStorageStore.getState().hasSetAsideData).toBe(false);
  });
});

describe("version 1.2.0, in a rest, with added, imported and moved sessions", () => {
  const backup = fixture("backup-v1.2.json");

  test("its backup restores whole", async () => {
    const app = await createRecordsPhone({ at }).open();
    await app.restore(backup);
    await expectAllThatWasBackedUp(app, backup);
  });

  test("its phone storage opens whole, and the rest goes on", async () => {
    const app = await openReleasedPhone("v1.2");
    await expectAllThatWasBackedUp(app, backup);
    expect(app.today().minutes).toBe(50);
    expect(app.useTimerStore.getState().restEndsAt).toBe(tokyo("12:15"));
  });

  test("its diary has the line from a camp that closed", async () => {
    await openReleasedPhone("v1.2");
    const { openDiary, useDiaryStore } = require("../nights/diaryStore");
    await Promise.all([openDiary(), letSync()]);
    expect(useDiaryStore.getState().logs).toMatchObject([
      { comment: "Library morning", campName: "Pine Hollow", sparks: [{}] },
      { comment: "Slow start, good finish" },
    ]);
  });

  test("its import can be undone, with the subject and the nights that it brought", async () => {
    const app = await openReleasedPhone("v1.2");
    const { loadGrowth, useGrowthStore } = require("../growth/growthStore");
    async function nightsAndSubjects() {
      while (await require("../growth/countMeadow").countMeadowFurther());
      await loadGrowth();
      return [
        useGrowthStore.getState().nights,
        app.useImportsStore.getState().subjects,
      ];
    }
    expect(await nightsAndSubjects()).toMatchObject([
      5,
      [{ subject: "Piano" }],
    ]);
    expect((await app.undoImport()).result.count).toBe(2);
    expect(await nightsAndSubjects()).toEqual([3, []]);
  });

  test("its CSV imports whole, and adds nothing on the phone that wrote it", async () => {
    const csv = readFileSync("test/fixtures/sessions-v1.2.csv", "utf8");
    const app = await createRecordsPhone({ at }).open();
    await app.importFile(csv);
    const recordsIn = (text) =>
      Papa.parse(text, { header: true }).data.map((row) => [
        row.Start,
        row.End,
        row["Focus seconds"],
        row.Subject,
      ]);
    expect(recordsIn(await app.exportCsv())).toEqual(recordsIn(csv));
    const writer = await openReleasedPhone("v1.2");
    expect((await writer.importFile(csv)).result.count).toBe(0);
  });
});
