// The months of rules/nights/ownLogs, in storage.
import { CAMP_LOGS_PREFIX } from "../rules/storage/logNames";
import { listDocuments, removeDocuments } from "./documents";

/** Every month that has a document under one of the prefixes, newest first. */
export async function listLogMonths(prefixes) {
  const months = (await listDocuments())
    .filter((name) => prefixes.some((prefix) => name.startsWith(prefix)))
    .map((name) => name.split("/")[1]);
  return [...new Set(months)].sort().reverse();
}

/** Removes the copy of an account's logs, with whatever of it was set aside. */
export async function removeCampLogs() {
  const names = (await listDocuments()).filter((name) =>
    name.includes(CAMP_LOGS_PREFIX),
  );
  if (names.length > 0) await removeDocuments(names);
}
