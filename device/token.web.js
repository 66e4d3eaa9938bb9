// A browser has no keychain. The server's content policy keeps other scripts out of this origin.
import { NAMESPACE } from "./namespace";

const KEY = `${NAMESPACE}.token`;

/** The session token, or null. */
export async function readToken() {
  return localStorage.getItem(KEY);
}

/** Stores the token, or removes it when given null. */
export async function writeToken(token) {
  if (token === null) localStorage.removeItem(KEY);
  else localStorage.setItem(KEY, token);
}
