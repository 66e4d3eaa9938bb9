// Which of backing up, restoring, exporting and erasing is running, and how the last one ended.
import { create } from "zustand";

import { BackupError } from "../../rules/backup/format";

/**
 * `task` is "backUp", "restore", "export" or "erase". It runs while `progress`
 * is a fraction, and then has a `result`, a `refusal` that names what is wrong
 * with the file, or `hasFailed`.
 */
export const useBackupStore = create(() => ({ task: null, progress: null }));

export function showProgress(progress) {
  useBackupStore.setState({ progress });
}

/** Runs a job as `task`, unless another is running. */
export async function runTask(task, job) {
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
