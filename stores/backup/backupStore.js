// Which of backing up, restoring, exporting, importing and erasing is running, and how the last one ended.
import { create } from "zustand";

import { pause } from "../../device/pause";
import { BackupError } from "../../rules/backup/format";

/**
 * `task` is "backUp", "restore", "export", "erase", or one of stores/import.
 * It runs while `progress` is a fraction, and then has a `result`, a `refusal`
 * that names what is wrong with the file, or `hasFailed`.
 */
export const useBackupStore = create(() => ({ task: null, progress: null }));

export function showProgress(progress) {
  useBackupStore.setState({ progress });
}

/** Shows progress, and lets the screen draw it. */
export function drawProgress(progress) {
  showProgress(progress);
  return pause(0);
}

/** The file that waits for Import to be confirmed, if any. */
export function selectPreview({ task, result }) {
  return task === "preview" ? result : undefined;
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
