// The sessions that an import makes, and how they are taken back.
import {
  asDeleted,
  asRestored,
  endOf,
  lastEvent,
  originOfEnd,
  startOf,
  withEnd,
  withPresumedEnd,
} from "../sessions/session.js";
import { untimedSession } from "../sessions/untimedSession.js";
import { countsFor } from "../storage/sessionShelves.js";
import { withSubject } from "../subjects/subject.js";
import { SECOND } from "../time/units.js";
import { inSteps } from "./steps.js";

// Our CSV rounds the start, the focus and the breaks down to seconds.
const ROUNDING = 3 * SECOND;

// The account may hold the session that our CSV was made from, which must keep its origin and subject.
function asCopy(session, { start, end, plannedMinutes }) {
  return {
    ...withPresumedEnd(session, end),
    ...(plannedMinutes && { mode: "remaining", plannedMinutes }),
    ...(session.subject && { subjectEditedAt: start - 1 }),
  };
}

function isRoundedFrom(original, { isCopy, start, end }) {
  return (
    isCopy &&
    Math.abs(startOf(original) - start) < ROUNDING &&
    Math.abs(endOf(original) - end) < ROUNDING
  );
}

function outranking(deleted, session, entry, moment) {
  const { importedAt, updatedAt } = deleted;
  // An edit would also outrank an original that this device has yet to hear of.
  if (importedAt && originOfEnd(deleted) !== "edit")
    return { ...session, importedAt: importedAt - 1 };
  const finish = { ...lastEvent(deleted), id: lastEvent(session).id };
  const back = isRoundedFrom(deleted, entry)
    ? { ...deleted, events: [...deleted.events.slice(0, -1), finish] }
    : { ...session, importedAt, updatedAt };
  return withEnd(back, endOf(back), moment);
}

// The file may have been corrected since the session was deleted.
function inPlaceOf(deleted, session, entry, moment) {
  const { subject, subjectEditedAt } = withSubject(
    deleted,
    entry.subject,
    session.subjectEditedAt ?? 0,
  );
  return {
    ...outranking(deleted, session, entry, moment),
    userId: deleted.userId ?? session.userId,
    deletedAt: deleted.deletedAt,
    subject,
    subjectEditedAt,
  };
}

function changeTimeOf({ updatedAt, subjectEditedAt = 0 }) {
  return Math.max(updatedAt, subjectEditedAt);
}

/** The instant after which any change to an import's sessions is an edit. */
export function timeOfImport(sessions, now) {
  return sessions.reduce((at, one) => Math.max(at, changeTimeOf(one)), now);
}

/** The sessions for a plan's entries. Their events' ids begin with `importId`, by which Undo knows them. */
export async function importedSessions(
  entries,
  { importId, accountId, dayEndHour, now },
  onProgress,
) {
  const sessions = [];
  let idCount = 0;
  const newId = () => `${importId}-${idCount++}`;
  await inSteps(entries, onProgress, (entry) => {
    const { id, start, end, breaks, subject, timeZone, deletedVersion } = entry;
    let session = untimedSession({
      start,
      end,
      breaks,
      subject,
      timeZone,
      dayEndHour,
      origin: "imported",
      userId: accountId,
      newId,
    });
    Object.assign(session, { id, importedAt: now });
    if (entry.isCopy) session = asCopy(session, entry);
    if (deletedVersion)
      session = inPlaceOf(deletedVersion, session, entry, { now, newId });
    // Marked as restored, since the account may hold its deletion.
    sessions.push(asRestored(session, now));
  });
  return sessions;
}

/**
 * Undoes an import on one shelf. Gives what `changed`, the `count` that went, and
 * the `keptCount` of those edited since. A session of no account leaves no trace.
 */
export function withoutImport(shelves, name, { importId, at, accountId, now }) {
  let [count, keptCount] = [0, 0];
  const sessions = shelves[name].flatMap((session) => {
    const isOfImport = lastEvent(session).id.startsWith(`${importId}-`);
    if (!isOfImport || !countsFor(session, accountId)) return session;
    if (changeTimeOf(session) > at) {
      keptCount++;
      return session;
    }
    count++;
    return session.userId ? asDeleted(session, now) : [];
  });
  return { changed: count > 0 ? { [name]: sessions } : {}, count, keptCount };
}
