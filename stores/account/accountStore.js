// Who is signed in, and the last that the server said of them. It opens
// without the network; the actions that need one are in the files beside it.
import { ACCOUNT } from "../../rules/storage/storedData";
import { createStoredStore } from "../storage/createStoredStore";

export const storedAccount = createStoredStore(ACCOUNT);
const { useStore, change } = storedAccount;

export { change as changeAccount, useStore as useAccountStore };

export function currentAccountId() {
  return useStore.getState().accountId;
}
