// Hands the records over as a file: a backup, or CSV.
import { shareFile } from "../../device/files";
import { readUnusableTexts } from "../../device/setAside";
import { backupPart, writeBackup } from "../../rules/backup/write";
import { sessionsAsCsv } from "../../rules/sessions/sessionsCsv";
import { useAccountStore } from "../account/accountStore";
import { readSoloLogs } from "../nights/soloLogs";
import { mapHistory } from "../sessions/wholeHistory";
import { usePreferencesStore } from "../settings/preferencesStore";
import { useProfileStore } from "../settings/profileStore";
import { readClock } from "../timer/clockStore";
import { runTask, showProgress } from "./backupStore";

export function backUp() {
  return runTask("backUp", async () => {
    const { now, today } = readClock();
    const parts = await mapHistory(null, backupPart, showProgress);
    const soloLogs = await readSoloLogs();
    await shareFile({
      name: `focus-camp-backup-${today}.json`,
      mimeType: "application/json",
      text: writeBackup({
        profile: useProfileStore.getState(),
        preferences: usePreferencesStore.getState(),
        parts,
        soloLogs,
        // Read after the history, which may have set more aside.
        setAside: await readUnusableTexts(),
        now,
      }),
    });
    const count = parts.reduce(
      (sum, part) => sum + part.sessions.length + part.setAside.length,
      0,
    );
    return { count, logCount: soloLogs.length };
  });
}

export function exportCsv() {
  return runTask("export", async () => {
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
