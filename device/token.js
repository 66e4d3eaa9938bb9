import { readSecret, writeSecret } from "./secrets";

const SEPARATOR = " ";

/** The session token, or null. Rejects if the keychain can't be read just now. */
export function readToken() {
  return readSecret("token");
}

/** Stores the token, or removes it when given null. */
export function writeToken(token) {
  return writeSecret("token", token);
}

/** The tokens that this phone has stopped using, and the server has yet to revoke. */
export async function readRetiredTokens() {
  return (await readSecret("retired-tokens"))?.split(SEPARATOR) ?? [];
}

/** Replaces that list. */
export function writeRetiredTokens(tokens) {
  return writeSecret("retired-tokens", tokens.join(SEPARATOR) || null);
}
