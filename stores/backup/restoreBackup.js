import { pickFile } from "../../device/files";
import { newId } from "../../device/ids";
import { updateShelves } from "../../device/sessionArchive";
import { addSetAside } from "../../device/setAside";
import { BackupError, MOST_BACKUP_BYTES } from "../../rules/backup/format";
import { readBackup } from "../../rules/backup/read";
import {
  restoredPreferences,
  restoredProfile,
  restoredSessions,
} from "../../rules/backup/restore";
import { countsFor, monthOf, shelve } from "../../rules/storage/sessionShelves";
import { useAccountStore } from "../account/accountStore";
import { adoptFromDeletedAccounts } from "../account/formerAccounts";
import { preferencesDocument } from "../settings/preferencesStore";
import { profileDocument } from "../settings/profileStore";
import { finishEarlierWrites } from "../storage/storageStore";
import { readClock } from "../timer/clockStore";
import { runTask, showProgress } from "./backupStore";
import { recoverSetAside } from "./recoverSetAside";
import { reloadEverything } from "./reloadEverything";

// Checking the file is about this much of a restore; storing it is the rest.
const SHARE_OF_CHECKING = 0.8;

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
  await reloadEverything();
  if (backup.setAside.length > 0) {
    await addSetAside(backup.setAside);
    await recoverSetAside();
  }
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
  await runTask("restore", async () =>
    storeBackup(await checkFile(await picking)),
  );
}
