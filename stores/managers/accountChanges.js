// Leaves nothing of one account for the next.
import { discardToken } from "../account/accountAccess";
import { currentAccountId, useAccountStore } from "../account/accountStore";
import { resetPerAccountStores } from "../account/perAccountStores";
import { revokeRetiredTokens } from "../account/retiredTokens";
import { selectIsOffline, useConnectionStore } from "../api/connectionStore";
import { ignoreApiError } from "../api/ignoreApiError";
import { stopWatching } from "../timer/otherDevices";

export function followAccountChanges() {
  const revoke = () => revokeRetiredTokens().catch(ignoreApiError);
  if (currentAccountId()) revoke();
  // iOS keeps the token when the app is removed and installed again.
  else discardToken();
  if (!currentAccountId()) stopWatching();
  return [
    useAccountStore.subscribe(({ accountId }, last) => {
      if (accountId === last.accountId) return;
      resetPerAccountStores();
      if (last.accountId) stopWatching();
    }),
    useConnectionStore.subscribe((connection, last) => {
      const hasNetworkAgain = connection.isNetworkUp && !last.isNetworkUp;
      const isOnlineAgain =
        selectIsOffline(last) && !selectIsOffline(connection);
      if (hasNetworkAgain || isOnlineAgain) revoke();
    }),
  ];
}
