import { useSyncStore } from "../../../stores/sessions/syncStore";
import Strip from "../../../ui/Strip";
import { formatCount } from "../../../utils/format";

const LONG_SYNC = 300;

/** The progress of a sync that is long enough to notice. */
export default function SyncNotice() {
  const progress = useSyncStore((sync) => sync.progress);
  if (!progress || progress.total < LONG_SYNC) return null;
  const { done, total } = progress;
  return (
    <Strip icon="sync">{`Syncing ${formatCount(total, "session")}: ${Math.floor((done / total) * 100)}%`}</Strip>
  );
}
