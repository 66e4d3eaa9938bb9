import { newId } from "../../device/ids";
import { updateShelvesInParts } from "../../device/largeChanges";
import { addSetAside } from "../../device/setAside";
import { mostTextLength } from "../../device/storage";
import { BackupError, MOST_BACKUP_BYTES } from "../../rules/backup/format";
import { readBackup } from "../../rules/backup/read";
import {
  restoredPreferences,
  restoredProfile,
  restoredSessions,
} from "../../rules/backup/restore";
import { livedDays } from "../../rules/backup/restoreGoals";
import {
  preferencesReport,
  profileReport,
} from "../../rules/backup/restoreReport";
import { progressBetween } from "../../rules/import/steps";
import {
  countsFor,
  monthsHolding,
  OPEN_SHELF,
  shelve,
} from "../../rules/storage/sessionShelves";
import { useAccountStore } from "../account/accountStore";
import { reviewOtherRecords } from "../account/otherRecords";
import { recoverSoloLogs } from "../nights/recoverSoloLogs";
import { soloLogEdits } from "../nights/soloLogs";
import { mapHistory } from "../sessions/wholeHistory";
import { preferencesDocument } from "../settings/preferencesStore";
import { profileDocument } from "../settings/profileStore";
import { finishEarlierWrites } from "../storage/storageStore";
import { readClock } from "../timer/clockStore";
import { drawProgress } from "./backupStore";
import { recoverSetAside } from "./recoverSetAside";
import { reloadEverything } from "./reloadEverything";
import { runTaskOnFile, sliceSessions } from "./takeInFile";

// Checking the file is about this much of a restore; storing it is the rest.
const SHARE_OF_CHECKING = 0.8;

async function checkFile(file) {
  if (file.size > MOST_BACKUP_BYTES)
    throw new BackupError("The file is over 500 MB, too large for a backup.");
  return readBackup(await file.readText(), {
    timeZone: readClock().timeZone,
    onProgress: (fraction) => drawProgress(fraction * SHARE_OF_CHECKING),
  });
}

async function findLivedDays(clock) {
  const months = await mapHistory(
    null,
    (month) => month,
    () => {},
  );
  return livedDays(months.flat(), clock);
}

async function merge(backup, accountId) {
  const isSignedIn = Boolean(accountId);
  const clock = readClock();
  const { now, today } = clock;
  const lived = isSignedIn ? null : await findLivedDays(clock);
  const merged = { logCount: 0 };

  const merging = (sessions) => (shelves) => {
    const names = [OPEN_SHELF, ...monthsHolding(sessions)];
    const held = names.flatMap((name) => shelves[name]);
    const found = restoredSessions(
      held,
      { ...backup, sessions },
      { now, newId },
    );
    const { changed } = shelve(shelves, [...found.added, ...found.updated]);
    return { changed, ...found };
  };

  function mergeProfile(held) {
    const place = { ...clock, isSignedIn, accountId, lived };
    const profile = restoredProfile(held, backup, place);
    merged.profile = profileReport(held, profile, backup, today);
    return profile;
  }

  function mergePreferences(held) {
    const preferences = restoredPreferences(held, backup);
    merged.preferences = preferencesReport(held, preferences, backup);
    return preferences;
  }

  const { slices, months } = await sliceSessions(backup.sessions);
  const alongside = [
    [profileDocument, mergeProfile],
    [preferencesDocument, mergePreferences],
    ...soloLogEdits(backup.soloLogs, (count) => (merged.logCount += count)),
  ];
  const results = await updateShelvesInParts(
    { months, parts: slices.map(merging), alongside },
    progressBetween(SHARE_OF_CHECKING, 1, drawProgress),
  );
  return { ...merged, results };
}

async function storeBackup(backup) {
  await finishEarlierWrites();
  const { accountId } = useAccountStore.getState();
  const { results, ...reports } = await merge(backup, accountId);
  await reloadEverything();
  const setAside = backup.setAside.filter(
    ({ text }) => text.length <= mostTextLength(),
  );
  if (setAside.length > 0) {
    await addSetAside(setAside);
    await recoverSetAside();
    await recoverSoloLogs();
  }
  const [added, updated, future] = ["added", "updated", "future"].map((kind) =>
    results.flatMap((result) => result[kind]),
  );
  const foreign = added.filter((session) => !countsFor(session, accountId));
  if (foreign.length > 0) await reviewOtherRecords();
  return {
    ...reports,
    isSignedIn: Boolean(accountId),
    count: added.length,
    updatedCount: updated.length,
    futureCount: future.length,
    unchangedCount:
      backup.sessions.length - added.length - updated.length - future.length,
    otherAccountCount: foreign.length,
    unstoredCount: backup.setAside.length - setAside.length,
  };
}

/** Asks for a backup, checks all of it, and merges it in one step. */
export function restore() {
  return runTaskOnFile("restore", async (file) =>
    storeBackup(await checkFile(file)),
  );
}
