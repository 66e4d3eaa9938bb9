// Leaves nothing of one account for the next.
import { writeToken } from "../../device/token";
import { currentAccountId, useAccountStore } from "../account/accountStore";
import { resetPerAccountStores } from "../account/perAccountStores";

export function followAccountChanges() {
  // iOS keeps the token when the app is removed and installed again.
  if (!currentAccountId()) writeToken(null).catch(console.warn);
  return [
    useAccountStore.subscribe(({ accountId }, last) => {
      if (accountId !== last.accountId) resetPerAccountStores();
    }),
  ];
}
