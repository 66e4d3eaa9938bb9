import {
  noteSetAsideData,
  retryStorageNow,
  useStorageStore,
} from "../../../stores/storage/storageStore";
import Strip from "../../../ui/Strip";

export default function StorageNotice() {
  const { isFailing, hasSetAsideData } = useStorageStore();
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
  if (!hasSetAsideData) return null;
  return (
    <Strip
      icon="warning"
      action={{ label: "OK", onPress: () => noteSetAsideData(false) }}
    >
      Some saved data couldn’t be read. It has been set aside, not erased.
    </Strip>
  );
}
