import * as SecureStore from "expo-secure-store";

import { NAMESPACE } from "./namespace";

const KEY = `${NAMESPACE}.token`;
// A notification's button needs the token while the phone is locked.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** The session token, or null. Rejects if the keychain can't be read just now. */
export function readToken() {
  return SecureStore.getItemAsync(KEY, OPTIONS);
}

/** Stores the token, or removes it when given null. */
export function writeToken(token) {
  if (token === null) return SecureStore.deleteItemAsync(KEY, OPTIONS);
  return SecureStore.setItemAsync(KEY, token, OPTIONS);
}
