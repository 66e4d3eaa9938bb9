// What restoring and importing share.
import { pickFile } from "../../device/files";
import { findOverfullShelf } from "../../device/sessionArchive";
import { BackupError } from "../../rules/backup/format";
import { shelve } from "../../rules/storage/sessionShelves";
import { runTask } from "./backupStore";

/** Asks for a file, and runs `job(file)` as a task. */
export async function runTaskOnFile(task, job) {
  // A picker may never answer, so nothing counts as running until it has.
  const picking = pickFile();
  if ((await picking.catch(() => true)) === null) return;
  await runTask(task, async () => {
    const file = await picking;
    try {
      return await job(file);
    } finally {
      file.release();
    }
  });
}

/** The shelves that change by taking sessions. Throws a BackupError if one couldn't be read back. */
export function shelvesTaking(shelves, sessions) {
  const { changed } = shelve(shelves, sessions);
  const month = findOverfullShelf(changed);
  if (month)
    throw new BackupError(
      `${month} has more sessions than Android can store for one month.`,
    );
  return changed;
}
