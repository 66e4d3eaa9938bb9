import {
  noteNewerData,
  noteSetAsideData,
  retryStorageNow,
  useStorageStore,
} from "../../../stores/storage/storageStore";
import Strip from "../../../ui/Strip";

export default function StorageNotice() {
  const { isFailing, hasSetAsideData, hasNewerData } = useStorageStore();
  if (isFailing) {
    return (
      <Strip
        icon="warning"
        action={{ label: "Retry", onPress: retryStorageNow }}
      >
        Couldn’t save. Storage may be full. Keep the app open while it tries
        again.
      </Strip>
    );
  }
  if (hasNewerData) {
    return (
      <Strip
        icon="warning"
        action={{ label: "OK", onPress: () => noteNewerData(false) }}
      >
        Some data is from a newer Focus Camp. Update the app to see it. What you
        do meanwhile is saved too.
      </Strip>
    );
  }
  if (!hasSetAsideData) return null;
  return (
    <Strip
      icon="warning"
      action={{ label: "OK", onPress: () => noteSetAsideData(false) }}
    >
      Some saved data couldn’t be read. It has been set aside, not erased, and
      goes into your backups.
    </Strip>
  );
}
