import { randomUUID } from "expo-crypto";

/** A random UUID. */
export function newId() {
  return randomUUID();
}
