// Browsers withhold crypto.randomUUID from plain-http addresses, such as one on a home network.
import { v4 } from "@lukeed/uuid/secure";

/** A random UUID. */
export function newId() {
  return v4();
}
