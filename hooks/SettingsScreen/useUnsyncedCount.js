import { useEffect, useState } from "react";

import { useSyncStore } from "../../stores/sessions/syncStore";
import { countUnsyncedSessions } from "../../stores/sessions/wholeHistory";

/** How many sessions no account has, counted again as a sync begins and ends. Null if storage can't tell. */
export function useUnsyncedCount(firstCount) {
  const isSyncing = useSyncStore(({ progress }) => progress !== null);
  const [count, setCount] = useState(firstCount);

  useEffect(() => {
    let isLatest = true;
    countUnsyncedSessions()
      .catch(() => null)
      .then((counted) => isLatest && setCount(counted));
    return () => {
      isLatest = false;
    };
  }, [isSyncing]);

  return count;
}
