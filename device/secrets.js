import * as SecureStore from "expo-secure-store";

import { NAMESPACE } from "./namespace";

// A notification's button needs the token while the phone is locked.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** A text in the keychain, or null. Rejects if the keychain can't be read just now. */
export function readSecret(name) {
  return SecureStore.getItemAsync(`${NAMESPACE}.${name}`, OPTIONS);
}

/** Stores a text, or removes it when given null. */
export function writeSecret(name, text) {
  const key = `${NAMESPACE}.${name}`;
  if (text === null) return SecureStore.deleteItemAsync(key, OPTIONS);
  return SecureStore.setItemAsync(key, text, OPTIONS);
}
