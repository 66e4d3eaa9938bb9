import { readFileSync } from "node:fs";

import { readBackup } from "../backup/read.js";
import { PREFERENCES, PROFILE } from "../storage/storedData.js";

const FILLER = "\u3164";
const preset = { id: "a", label: FILLER, focusMinutes: 25, breakMinutes: 5 };

test("invisible names that are already stored still open", () => {
  expect(PROFILE.read({ displayName: FILLER }, PROFILE.defaults)).toMatchObject(
    {
      value: { displayName: FILLER },
      isDamaged: false,
    },
  );
  expect(
    PREFERENCES.read({ presets: [preset] }, PREFERENCES.defaults),
  ).toMatchObject({
    value: { presets: [preset] },
    isDamaged: false,
  });
});

test("so does a backup that holds them", async () => {
  const backup = JSON.parse(
    readFileSync("test/fixtures/backup-v1.json", "utf8"),
  );
  backup.profiles[0].displayName = FILLER;
  backup.presets = [preset];
  await expect(
    readBackup(JSON.stringify(backup), { timeZone: "UTC" }),
  ).resolves.toMatchObject({
    profile: { displayName: FILLER },
    presets: [preset],
  });
});
