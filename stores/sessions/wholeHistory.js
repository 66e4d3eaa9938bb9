// Looks through all of the history without keeping it in memory.
import {
  listMonths,
  listUnsyncedMonths,
  readShelves,
} from "../../device/sessionArchive";
import { startOf } from "../../rules/sessions/session";
import { mergeVersions } from "../../rules/sessions/sessionMerge";
import { countsFor, OPEN_SHELF } from "../../rules/storage/sessionShelves";
import { useHistoryStore } from "./historyStore";

// Memory is merged in, so that a backup made while storage is full still has everything.
async function readMonth(month, inMemory) {
  const stored = (await readShelves([month]))[month];
  const byId = new Map();
  for (const session of [...stored, ...(inMemory[month] ?? [])])
    byId.set(session.id, mergeVersions(byId.get(session.id), session));
  return [...byId.values()];
}

// An older app keeps a session under both months when its start is moved between them.
function withoutTwins(earlier, later) {
  const left = new Map(earlier.map((session) => [session.id, session]));
  const merged = later.map((one) => mergeVersions(left.get(one.id), one));
  later.forEach(({ id }) => left.delete(id));
  return [[...left.values()], merged];
}

/** What `convert` makes of each month's sessions that count for an account, oldest first. */
export async function mapHistory(accountId, convert, onProgress) {
  const { shelves } = useHistoryStore.getState();
  const { [OPEN_SHELF]: running, ...inMemory } = shelves;
  const months = new Set([...(await listMonths()), ...Object.keys(inMemory)]);
  const results = [];
  const add = (sessions) =>
    results.push(
      convert(
        sessions
          .filter((session) => countsFor(session, accountId))
          .sort((a, b) => startOf(a) - startOf(b)),
      ),
    );
  let waiting = [];
  for (const month of [...months].sort()) {
    const filed = await readMonth(month, inMemory);
    const [earlier, later] = withoutTwins(waiting, filed);
    add(earlier);
    waiting = later.filter(({ id }) => !running.some((open) => open.id === id));
    onProgress(results.length / (months.size + 1));
  }
  add([...waiting, ...running]);
  return results;
}

/** A Map of how many sessions each account has here, and null has of no account. */
export async function countSessionsByAccount() {
  const counts = new Map();
  await mapHistory(
    null,
    (sessions) => {
      for (const { userId } of sessions)
        counts.set(userId, (counts.get(userId) ?? 0) + 1);
    },
    () => {},
  );
  return counts;
}

async function readUnsynced() {
  const shelves = await readShelves([
    OPEN_SHELF,
    ...(await listUnsyncedMonths()),
  ]);
  return Object.values(shelves)
    .flat()
    .filter(({ syncedAt }) => !syncedAt);
}

/** How many sessions no account has a copy of. */
export async function countUnsyncedSessions() {
  return (await readUnsynced()).filter(({ deletedAt }) => !deletedAt).length;
}

/** How many `sessions` and `deletions` an account has yet to be sent. */
export async function countUnsentTo(accountId) {
  const unsent = (await readUnsynced()).filter(
    ({ userId }) => (userId ?? accountId) === accountId,
  );
  const deletions = unsent.filter(({ deletedAt }) => deletedAt).length;
  return { sessions: unsent.length - deletions, deletions };
}
