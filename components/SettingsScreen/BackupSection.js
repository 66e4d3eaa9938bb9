import { useState } from "react";

import { restore } from "../../stores/backup/restoreBackup";
import { backUp, exportCsv } from "../../stores/backup/shareRecords";
import { previewImport } from "../../stores/import/importFile";
import { readSoloLogs } from "../../stores/nights/soloLogs";
import { countUnsyncedSessions } from "../../stores/sessions/wholeHistory";
import ButtonRow from "../../ui/ButtonRow";
import HeadedSection from "../../ui/HeadedSection";
import Words from "../../ui/Words";
import BackupAdvice from "./BackupAdvice";
import EraseDialog from "./EraseDialog";
import ImportDialog from "./ImportDialog";
import LatestImport from "./LatestImport";
import TaskButton from "./TaskButton";

export default function BackupSection() {
  const [question, setQuestion] = useState(null);

  async function askToErase() {
    const unsyncedCount = await countUnsyncedSessions().catch(() => null);
    const logs = await readSoloLogs().catch(() => null);
    setQuestion({ unsyncedCount, logCount: logs?.length ?? null });
  }

  return (
    <HeadedSection title="Your data">
      <Words kind="small">
        A backup is one file with your sessions, meadow logs, profile, presets
        and settings. Restoring adds to what is here, and removes nothing.
      </Words>
      <BackupAdvice />
      <ButtonRow>
        <TaskButton
          task="backUp"
          label="Back up"
          icon="share-outline"
          look="main"
          onPress={backUp}
        />
        <TaskButton
          task="restore"
          label="Restore"
          icon="folder-open-outline"
          onPress={restore}
        />
      </ButtonRow>
      <ButtonRow>
        <TaskButton task="export" label="Export as CSV" onPress={exportCsv} />
        <TaskButton
          task="erase"
          label="Erase local data"
          look="danger"
          onPress={askToErase}
        />
      </ButtonRow>
      <Words kind="small">
        Bring your history from Forest, Goodtime, Toggl Track, Clockify or
        Simple Time Tracker, or from a Focus Camp CSV.
      </Words>
      <TaskButton
        task="preview"
        label="Import"
        icon="download-outline"
        onPress={previewImport}
      />
      <LatestImport />
      <ImportDialog />
      {question && (
        <EraseDialog {...question} onClose={() => setQuestion(null)} />
      )}
    </HeadedSection>
  );
}
