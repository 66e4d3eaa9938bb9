import { useConnectionStore } from "../../../stores/api/connectionStore";
import { ignoreApiError } from "../../../stores/api/ignoreApiError";
import {
  selectKeepsFailing,
  syncSessions,
  useSyncStore,
} from "../../../stores/sessions/syncStore";
import Strip from "../../../ui/Strip";
import { formatCount } from "../../../utils/format";
import OtherRecordsNotice from "./OtherRecordsNotice";

const LONG_SYNC = 300;
const RETRY = {
  label: "Retry",
  onPress: () => syncSessions().catch(ignoreApiError),
};

function Failure() {
  const waitingCount = useSyncStore((sync) => sync.waitingCount);
  // With the server away and nothing to send, the offline notice says it all.
  const isNews = useConnectionStore(
    ({ isNetworkUp, socket }) =>
      isNetworkUp && (waitingCount > 0 || socket !== null),
  );
  if (!isNews) return null;
  return (
    <Strip icon="cloud-offline" action={RETRY}>
      {waitingCount > 0
        ? `Sync keeps failing. ${formatCount(waitingCount, "session")} kept on this phone only, for now.`
        : "Sync keeps failing, so sessions from your other devices may be missing."}
    </Strip>
  );
}

function Progress() {
  const progress = useSyncStore((sync) => sync.progress);
  if (!progress || progress.total < LONG_SYNC) return null;
  const { done, total } = progress;
  return (
    <Strip icon="sync">{`Syncing ${formatCount(total, "session")}: ${Math.floor((done / total) * 100)}%`}</Strip>
  );
}

/** Why records may be missing: a sync that is long or keeps failing, or their being another account's. */
export default function SyncNotice() {
  const keepsFailing = useSyncStore(selectKeepsFailing);
  return (
    <>
      {keepsFailing ? <Failure /> : <Progress />}
      <OtherRecordsNotice />
    </>
  );
}
