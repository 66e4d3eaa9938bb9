import { Keyboard } from "react-native";

import { useBackupStore } from "../../stores/backup/backupStore";
import ActionRow from "../../ui/ActionRow";

/** Starts a `task` of the backup store, and waits while any is running. */
export default function TaskButton({ task, onPress, ...props }) {
  const running = useBackupStore((backup) =>
    backup.progress === null ? null : backup.task,
  );
  return (
    <ActionRow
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
