// Backing up, restoring, exporting and erasing: one at a time, each ending in an outcome.
import { create } from "zustand";

import { pickFile, shareFile } from "../../device/files";
import { newId } from "../../device/ids";
import { updateShelves } from "../../device/sessionArchive";
import { BackupError, MOST_BACKUP_BYTES } from "../../rules/backup/format";
import { readBackup } from "../../rules/backup/read";
import {
  restoredPreferences,
  restoredProfile,
  restoredSessions,
} from "../../rules/backup/restore";
import { backupPart, writeBackup } from "../../rules/backup/write";
import { sessionsAsCsv } from "../../rules/sessions/sessionsCsv";
import { countsFor, monthOf, shelve } from "../../rules/storage/sessionShelves";
import { useAccountStore } from "../account/accountStore";
import { adoptFromDeletedAccounts } from "../account/formerAccounts";
import { reloadShelves, useHistoryStore } from "../sessions/historyStore";
import { mapHistory } from "../sessions/wholeHistory";
import {
  preferencesDocument,
  usePreferencesStore,
} from "../settings/preferencesStore";
import { profileDocument, useProfileStore } from "../settings/profileStore";
import { useStorageStore, whenStored } from "../storage/storageStore";
import { loadStoredStores } from "../storage/storedStores";
import { readClock } from "../timer/clockStore";
import { eraseLocalData } from "./eraseLocalData";

// Checking the file is about this much of a restore; storing it is the rest.
const SHARE_OF_CHECKING = 0.8;

/**
 * `task` is "backUp", "restore", "export" or "erase". It runs while `progress`
 * is a fraction, and then has a `result`, a `refusal` that names what is wrong
 * with the file, or `hasFailed`.
 */
export const useBackupStore = create(() => ({ task: null, progress: null }));

function showProgress(progress) {
  useBackupStore.setState({ progress });
}

async function run(task, job) {
  if (useBackupStore.getState().progress !== null) return;
  useBackupStore.setState({ task, progress: 0 }, true);
  const outcome = await job().then(
    (result) => ({ result }),
    (error) => {
      if (error instanceof BackupError) return { refusal: error.message };
      console.warn(error);
      return { hasFailed: true };
    },
  );
  useBackupStore.setState({ ...outcome, progress: null });
}

export function dismissOutcome() {
  if (useBackupStore.getState().progress === null)
    useBackupStore.setState(useBackupStore.getInitialState(), true);
}

export function backUp() {
  return run("backUp", async () => {
    const { now, today } = readClock();
    const parts = await mapHistory(null, backupPart, showProgress);
    await shareFile({
      name: `focus-camp-backup-${today}.json`,
      mimeType: "application/json",
      text: writeBackup({
        profile: useProfileStore.getState(),
        preferences: usePreferencesStore.getState(),
        parts,
        now,
      }),
    });
    const count = parts.reduce((sum, part) => sum + part.sessions.length, 0);
    return { count };
  });
}

export function exportCsv() {
  return run("export", async () => {
    const { now, today } = readClock();
    const { accountId } = useAccountStore.getState();
    const months = await mapHistory(accountId, (month) => month, showProgress);
    const sessions = months.flat();
    await shareFile({
      name: `focus-camp-sessions-${today}.csv`,
      mimeType: "text/csv",
      text: sessionsAsCsv(sessions, now),
    });
    return { count: sessions.length };
  });
}

async function checkFile(file) {
  try {
    if (file.size > MOST_BACKUP_BYTES)
      throw new BackupError("The file is over 100 MB, too large for a backup.");
    return await readBackup(await file.readText(), {
      timeZone: readClock().timeZone,
      onProgress(fraction) {
        showProgress(fraction * SHARE_OF_CHECKING);
        // Lets the screen draw.
        return new Promise((resolve) => setTimeout(resolve));
      },
    });
  } finally {
    file.release();
  }
}

// Waiting behind writes that keep failing would also hold up a backup, when it is needed most.
async function finishEarlierWrites() {
  if (useStorageStore.getState().isFailing)
    throw new Error("Storage is failing");
  await whenStored();
}

async function storeBackup(backup) {
  await finishEarlierWrites();
  const { now, timeZone } = readClock();
  const { accountId } = useAccountStore.getState();
  const place = { isSignedIn: Boolean(accountId), timeZone };
  let added, updated;
  await updateShelves(
    [...new Set(backup.sessions.map(monthOf))],
    (shelves) => {
      const held = Object.values(shelves).flat();
      ({ added, updated } = restoredSessions(held, backup, { now, newId }));
      return shelve(shelves, [...added, ...updated]).changed;
    },
    [
      [profileDocument, (held) => restoredProfile(held, backup, place)],
      [preferencesDocument, (held) => restoredPreferences(held, backup)],
    ],
  );
  await loadStoredStores();
  await reloadShelves([...useHistoryStore.getState().loadedShelves]);
  const foreign = added.filter((session) => !countsFor(session, accountId));
  const deletedIds = foreign.length ? await adoptFromDeletedAccounts() : [];
  return {
    count: added.length,
    updatedCount: updated.length,
    unchangedCount: backup.sessions.length - added.length - updated.length,
    otherAccountCount: foreign.filter(
      ({ userId }) => !deletedIds.includes(userId),
    ).length,
  };
}

/** Asks for a backup, checks all of it, and merges it in one step. */
export async function restore() {
  // A picker may never answer, so nothing counts as running until it has.
  const picking = pickFile();
  if ((await picking.catch(() => true)) === null) return;
  await run("restore", async () => storeBackup(await checkFile(await picking)));
}

export function erase() {
  return run("erase", async () => {
    await finishEarlierWrites();
    await eraseLocalData();
    return {};
  });
}
