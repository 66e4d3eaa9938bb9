// What version 1.1.0 wrote: a signed-in phone ten minutes into a session, and its backup.
import { readFileSync } from "node:fs";

import { createOnlinePhone, letSync } from "../../test/support/onlinePhone";
import { createRecordsPhone } from "../../test/support/recordsPhone";
import { tokyo } from "../../test/support/sessions";

const fixture = (name) => JSON.parse(readFileSync(`test/fixtures/${name}`));
const BACKUP = fixture("backup-v1.1.json");
const at = tokyo("12:10");

function openReleasedPhone() {
  const phone = createOnlinePhone({ at, createBase: createRecordsPhone });
  phone.disk = new Map(Object.entries(fixture("phone-storage-v1.1.json")));
  phone.keychain.set("focus-camp.token", "a token");
  phone.network.setReachable(false);
  return phone.open();
}

async function expectAllThatWasBackedUp(app) {
  const { profiles, presets, settings, soloLogs, sessions } = BACKUP;
  const { editedAt, ...profile } = profiles[0];
  const today = JSON.parse(await app.backUp());
  expect(today).toMatchObject({
    profiles: [profile],
    presets,
    settings,
    soloLogs,
  });
  expect([soloLogs.length, today.sessions.length]).toEqual([2, 4]);
  // A restore ends the running one, and marks them all as restored.
  for (const session of sessions) {
    const { state, endedAt, updatedAt, restoredAt, syncedAt, ...fields } =
      session;
    expect(today.sessions).toContainEqual(expect.objectContaining(fields));
  }
  expect(app.useStorageStore.getState().hasSetAsideData).toBe(false);
}

test("its backup restores whole", async () => {
  const app = await createRecordsPhone({ at }).open();
  await app.restore(BACKUP);
  await expectAllThatWasBackedUp(app);
});

test("its phone storage opens whole, with the set's second session running", async () => {
  const app = await openReleasedPhone();
  await expectAllThatWasBackedUp(app);
  expect(app.today().minutes).toBe(60);
  expect(app.currentSession()).toMatchObject({
    subject: "Algebra",
    set: { place: 2, size: 3 },
  });
});

test("its camp, sparks, diary and growth are there without the network", async () => {
  const app = await openReleasedPhone();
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
