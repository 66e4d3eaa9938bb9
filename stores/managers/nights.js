// Keeps what the phone stores of the member's own logs in step with the account.
import { removeCampLogs } from "../../device/logArchive";
import {
  changeAccount,
  currentAccountId,
  useAccountStore,
} from "../account/accountStore";
import { useMemberStore } from "../account/memberStore";
import { recoverSoloLogs } from "../nights/recoverSoloLogs";
import { persist } from "../storage/storageStore";

// The reminder must know of today's log after a launch without the network too.
function keepLastLogDate({ lastLogDate }, last) {
  if (currentAccountId() && lastLogDate && lastLogDate !== last.lastLogDate)
    changeAccount(() => ({ lastLogDate }));
}

export function followNights() {
  // A kill may have come between signing out and removing them.
  if (!currentAccountId()) persist(removeCampLogs);
  persist(() => recoverSoloLogs().catch(console.warn));
  return [
    useMemberStore.subscribe(keepLastLogDate),
    useAccountStore.subscribe(({ accountId }, last) => {
      if (last.accountId && accountId !== last.accountId)
        persist(removeCampLogs);
    }),
  ];
}
