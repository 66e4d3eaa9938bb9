import { hasSameSubject, laterSubject } from "../subjects/subject.js";
import { hasRunOut, withMinutesAddedIn } from "./addedMinutes.js";
import { endOf, isFinished, lastTap, originOfEnd } from "./session.js";
import { SESSION_FIELDS } from "./sessionFields.js";
import { hasSameRest, laterRest } from "./sessionRest.js";

const CONTENT_NAMES = Object.keys(SESSION_FIELDS).filter(
  (name) => !SESSION_FIELDS[name].isMark,
);

function latest(first, second) {
  return Math.max(first ?? 0, second ?? 0) || null;
}

function least(first, second) {
  return !first || (second && second < first) ? second : first;
}

// Empty fields at the end are left off, so a copy that an older app has
// stripped of new fields sorts before the whole one, and loses a tie.
function fingerprint(session) {
  const events = session.events.map(({ at, kind, id }) => [at, kind, id]);
  const fields = CONTENT_NAMES.map((name) => session[name] ?? null);
  while (fields.at(-1) === null) fields.pop();
  return [events, ...fields].map((part) => JSON.stringify(part)).join();
}

const RANKS = { open: 0, presumed: 1, finish: 2, edit: 3 };

function rankOf(session) {
  return RANKS[isFinished(session) ? originOfEnd(session) : "open"];
}

// A zero or a guess is only as good as the taps that were known when it was made.
function isEndedByHand(session) {
  return rankOf(session) >= RANKS.finish && !hasRunOut(session);
}

/** When its member last tapped it, or corrected it as it ran. */
export function lastHandledAt(session) {
  return Math.max(lastTap(session).at, session.correctedAt ?? 0);
}

function tapCount(session) {
  return session.events.length - (isFinished(session) ? 1 : 0);
}

// A version that no import made came before all that one did.
const madeAt = ({ importedAt }) => importedAt ?? 0;

// A device may import what the account already has, and then undo that.
function madeFirst(first, second) {
  const lead = madeAt(second) - madeAt(first);
  return [lead < 0 ? second : first, lead > 0 ? first : second];
}

function outranks(challenger, holder) {
  const seniority = madeAt(holder) - madeAt(challenger);
  if (seniority && Math.max(rankOf(challenger), rankOf(holder)) < RANKS.edit)
    return seniority > 0;
  const isByHand = isEndedByHand(challenger);
  if (isByHand !== isEndedByHand(holder)) return isByHand;
  const lead =
    lastHandledAt(challenger) - lastHandledAt(holder) ||
    tapCount(challenger) - tapCount(holder);
  if (!isByHand && lead !== 0) return lead > 0;
  const rank = rankOf(challenger);
  if (rank !== rankOf(holder)) return rank > rankOf(holder);
  if (rank === RANKS.finish && endOf(challenger) !== endOf(holder)) {
    return endOf(challenger) < endOf(holder);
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
  const skews = [first, second]
    .filter((version) => version.seenAt)
    .map((version) => version.clockSkew ?? 0);
  return seenAt ? { seenAt, clockSkew: Math.max(...skews) } : {};
}

// A copy imported from our own CSV has a presumed end, and mustn't mark its original.
function unlessCopy(session) {
  return session.origin && rankOf(session) === RANKS.presumed ? {} : session;
}

// They never change, but an older app's edit comes without them.
function lastingMarks(first, second) {
  const [one, other] = [unlessCopy(first), unlessCopy(second)];
  const dayEndHour = latest(one.dayEndHour, other.dayEndHour);
  const origin = least(one.origin, other.origin);
  const firstStartedAt = least(first.firstStartedAt, second.firstStartedAt);
  return {
    ...(dayEndHour && { dayEndHour }),
    ...(origin && { origin }),
    ...(firstStartedAt && { firstStartedAt }),
  };
}

/** Whether two versions agree on everything that syncs. */
export function isSameVersion(first, second) {
  return (
    first.updatedAt === second.updatedAt &&
    first.deletedAt === second.deletedAt &&
    first.restoredAt === second.restoredAt &&
    first.importedAt === second.importedAt &&
    hasSameSubject(first, second) &&
    hasSameRest(first, second) &&
    fingerprint(first) === fingerprint(second)
  );
}

/**
 * Two versions of one session as one, the same in any order: a deletion beats
 * an edit, a later restore beats the deletion, an edit beats a finish, which
 * beats running, the earlier of two finishes stands, and otherwise the later
 * change wins. But a zero or a presumed end gives way to a later Break, Resume or correction.
 * Minutes added in either stay. A later import of a session neither replaces it,
 * unless edited, nor deletes it.
 * `syncedAt` survives only on a version that the server is known
 * to hold. `held` may be missing.
 */
export function mergeVersions(held, incoming) {
  if (!held) return incoming;
  const restoredAt = latest(held.restoredAt, incoming.restoredAt);
  const [one, other] = madeFirst(held, incoming);
  const deletedAt = latest(one.deletedAt, other.deletedAt);
  const holder = withMinutesAddedIn(incoming, held);
  const challenger = withMinutesAddedIn(held, incoming);
  const merged = {
    ...(outranks(challenger, holder) ? challenger : holder),
    ...clockMarks(held, incoming),
    ...lastingMarks(held, incoming),
    ...laterSubject(held, incoming),
    ...laterRest(held, incoming),
    ...(madeAt(held) !== madeAt(incoming) && { importedAt: one.importedAt }),
    userId: held.userId ?? incoming.userId,
    restoredAt,
    deletedAt: deletedAt > restoredAt ? deletedAt : null,
  };
  const synced = [incoming, held].find(
    (version) => version.syncedAt && isSameVersion(version, merged),
  );
  return { ...merged, syncedAt: synced?.syncedAt ?? null };
}
