// A browser has no keychain. The server's content policy keeps other scripts out of this origin.
import { NAMESPACE } from "./namespace";

/** A stored text, or null. */
export async function readSecret(name) {
  return localStorage.getItem(`${NAMESPACE}.${name}`);
}

/** Stores a text, or removes it when given null. */
export async function writeSecret(name, text) {
  const key = `${NAMESPACE}.${name}`;
  if (text === null) localStorage.removeItem(key);
  else localStorage.setItem(key, text);
}
