// Asks for lasting storage once a session has ended or a backup has been restored.
import { useBackupStore } from "../backup/backupStore";
import { askForLastingStorage } from "../storage/lastingStore";
import { useTimerStore } from "../timer/timerStore";

export function followFirstRecords() {
  let hasAsked = false;

  function askOnce() {
    const { task, result } = useBackupStore.getState();
    const hasRecords =
      useTimerStore.getState().lastEnded || (task === "restore" && result);
    if (hasAsked || !hasRecords) return;
    hasAsked = true;
    // Later, to stay out of the tap on Finish.
    setTimeout(askForLastingStorage);
  }

  askOnce();
  useTimerStore.subscribe(askOnce);
  useBackupStore.subscribe(askOnce);
}
