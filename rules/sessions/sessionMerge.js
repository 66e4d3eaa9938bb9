import { isFinished } from "./session.js";
import { SESSION_FIELDS } from "./sessionFields.js";

const CONTENT_NAMES = Object.keys(SESSION_FIELDS).filter(
  (name) => !SESSION_FIELDS[name].isMark,
);

function latest(first, second) {
  return Math.max(first ?? 0, second ?? 0) || null;
}

// Empty fields at the end are left off, so a copy that an older app has
// stripped of new fields sorts before the whole one, and loses a tie.
function fingerprint(session) {
  const events = session.events.map(({ at, kind, id }) => [at, kind, id]);
  const fields = CONTENT_NAMES.map((name) => session[name] ?? null);
  while (fields.at(-1) === null) fields.pop();
  return [events, ...fields].map((part) => JSON.stringify(part)).join();
}

function outranks(challenger, holder) {
  if (isFinished(challenger) !== isFinished(holder)) {
    return isFinished(challenger);
  }
  if (challenger.updatedAt !== holder.updatedAt) {
    return challenger.updatedAt > holder.updatedAt;
  }
  if (challenger.events.length !== holder.events.length) {
    return challenger.events.length > holder.events.length;
  }
  // Arbitrary, but the same on every phone.
  return fingerprint(challenger) > fingerprint(holder);
}

// What an open session knows of its phone's clock never syncs, and only grows.
function clockMarks(first, second) {
  const seenAt = latest(first.seenAt, second.seenAt);
  const clockSkew = latest(first.clockSkew, second.clockSkew) ?? 0;
  return seenAt ? { seenAt, clockSkew } : {};
}

/** Whether two versions agree on everything that syncs. */
export function isSameVersion(first, second) {
  return (
    first.updatedAt === second.updatedAt &&
    first.deletedAt === second.deletedAt &&
    first.restoredAt === second.restoredAt &&
    fingerprint(first) === fingerprint(second)
  );
}

/**
 * Two versions of one session as one, the same in any order: a deletion beats
 * an edit, a later restore beats the deletion, finished beats running, and
 * otherwise the later change wins. `syncedAt` survives only on a version that
 * the server is known to hold. `held` may be missing.
 */
export function mergeVersions(held, incoming) {
  if (!held) return incoming;
  const restoredAt = latest(held.restoredAt, incoming.restoredAt);
  const deletedAt = latest(held.deletedAt, incoming.deletedAt);
  const merged = {
    ...(outranks(incoming, held) ? incoming : held),
    ...clockMarks(held, incoming),
    userId: held.userId ?? incoming.userId,
    restoredAt,
    deletedAt: deletedAt > restoredAt ? deletedAt : null,
  };
  const synced = [incoming, held].find(
    (version) => version.syncedAt && isSameVersion(version, merged),
  );
  return { ...merged, syncedAt: synced?.syncedAt ?? null };
}
