import { Keyboard } from "react-native";

import { useBackupStore } from "../../stores/backup/backupStore";
import Button from "../../ui/Button";

/** Starts a `task` of the backup store, and waits while any is running. */
export default function TaskButton({ task, onPress, ...props }) {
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
