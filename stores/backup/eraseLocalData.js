import { eraseDocuments } from "../../device/documents";
import { removeSharedFiles } from "../../device/files";
import { signOut } from "../account/signIn";
import { startOver } from "../launch/loadStores";
import {
  finishEarlierWrites,
  unlessStorageFails,
} from "../storage/storageStore";
import { runTask } from "./backupStore";

/**
 * Leaves the phone as a fresh install. It signs out first, so the account
 * hears of no deletions and keeps its history. Rejects if storage fails.
 */
export async function eraseLocalData() {
  await unlessStorageFails(signOut());
  await finishEarlierWrites();
  await eraseDocuments();
  // All is erased by now, even if the new profile has to wait for its write.
  await unlessStorageFails(startOver()).catch(console.warn);
  removeSharedFiles();
}

/** Erases as a task of Settings, which shows how it ended. */
export function erase() {
  return runTask("erase", async () => {
    await finishEarlierWrites();
    await eraseLocalData();
    return {};
  });
}
