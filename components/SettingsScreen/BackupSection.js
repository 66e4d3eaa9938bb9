import { useState } from "react";
import { Keyboard } from "react-native";

import { useBackupStore } from "../../stores/backup/backupStore";
import { restore } from "../../stores/backup/restoreBackup";
import { backUp, exportCsv } from "../../stores/backup/shareRecords";
import { readSoloLogs } from "../../stores/nights/soloLogs";
import { countUnsyncedSessions } from "../../stores/sessions/wholeHistory";
import Button from "../../ui/Button";
import ButtonRow from "../../ui/ButtonRow";
import HeadedSection from "../../ui/HeadedSection";
import Words from "../../ui/Words";
import BackupAdvice from "./BackupAdvice";
import EraseDialog from "./EraseDialog";

function TaskButton({ task, onPress, ...props }) {
  const running = useBackupStore((backup) =>
    backup.progress === null ? null : backup.task,
  );
  return (
    <Button
      isBusy={running === task}
      isDisabled={running !== null}
      onPress={() => {
        // A goal that is still being typed is saved first.
        Keyboard.dismiss();
        onPress();
      }}
      {...props}
    />
  );
}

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
      {question && (
        <EraseDialog {...question} onClose={() => setQuestion(null)} />
      )}
    </HeadedSection>
  );
}
