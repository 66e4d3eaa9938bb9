import { useState } from "react";

import { restore } from "../../stores/backup/restoreBackup";
import { backUp, exportCsv } from "../../stores/backup/shareRecords";
import { previewImport } from "../../stores/import/importFile";
import { readSoloLogs } from "../../stores/nights/soloLogs";
import { countUnsyncedSessions } from "../../stores/sessions/wholeHistory";
import HeadedSection from "../../ui/HeadedSection";
import RowGroup from "../../ui/RowGroup";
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
      <BackupAdvice />
      <RowGroup>
        <TaskButton
          task="backUp"
          label="Back up"
          detail="Records and settings, in one file"
          icon="share-outline"
          onPress={backUp}
        />
        <TaskButton
          task="restore"
          label="Restore"
          detail="Adds a backup, and removes nothing"
          icon="folder-open-outline"
          onPress={restore}
        />
        <TaskButton
          task="preview"
          label="Import"
          detail="From Forest, Goodtime, Toggl Track, Clockify, Simple Time Tracker or a Focus Camp CSV"
          icon="download-outline"
          onPress={previewImport}
        />
        <TaskButton
          task="export"
          label="Export as CSV"
          icon="grid-outline"
          onPress={exportCsv}
        />
        <TaskButton
          task="erase"
          label="Erase local data"
          icon="trash-outline"
          isDangerous
          onPress={askToErase}
        />
      </RowGroup>
      <LatestImport />
      <ImportDialog />
      {question && (
        <EraseDialog {...question} onClose={() => setQuestion(null)} />
      )}
    </HeadedSection>
  );
}
