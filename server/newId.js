import { randomBytes } from "node:crypto";

/** An unguessable id. It is short because every change of presence carries one. */
export function newId() {
  return randomBytes(10).toString("hex");
}
