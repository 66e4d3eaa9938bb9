import { useEffect } from "react";

import { useAccountStore } from "../../stores/account/accountStore";
import {
  checkLastingStorage,
  useLastingStore,
} from "../../stores/storage/lastingStore";
import Card from "../../ui/Card";
import Words from "../../ui/Words";

/** Says so when the only copy of the records is one that the browser may clear. */
export default function BackupAdvice() {
  const mayBeCleared = useLastingStore((lasting) => lasting.mayBeCleared);
  const isSignedIn = useAccountStore(({ accountId }) => Boolean(accountId));
  useEffect(() => void checkLastingStorage(), []);
  if (!mayBeCleared || isSignedIn) return null;
  return (
    <Card tone="focus" testID="storage-advice">
      <Words kind="small">
        Your records are only in this browser, which may clear them. Back up or
        sign in to keep them safe.
      </Words>
    </Card>
  );
}
