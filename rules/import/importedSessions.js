// The sessions that an import makes, and how they are taken back.
import {
  asDeleted,
  asRestored,
  withEnd,
  withPresumedEnd,
} from "../sessions/session.js";
import { untimedSession } from "../sessions/untimedSession.js";
import { countsFor } from "../storage/sessionShelves.js";
import { inSteps } from "./steps.js";

// The account may hold the session that our CSV was made from, which must win the merge.
function asCopy(session, { start, end, plannedMinutes }) {
  return {
    ...withPresumedEnd(session, end),
    ...(plannedMinutes && { mode: "remaining", plannedMinutes }),
    ...(session.subject && { subjectEditedAt: start - 1 }),
  };
}

// The file may have been corrected since it was undone.
function inPlaceOf(deleted, session, { end, subject }, now) {
  const { userId, updatedAt, deletedAt, subjectEditedAt = 0 } = deleted;
  return {
    ...withEnd({ ...session, updatedAt, deletedAt }, end, { now }),
    userId: userId ?? session.userId,
    subject,
    subjectEditedAt: Math.max(now, subjectEditedAt + 1),
  };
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
    session.id = id;
    if (entry.isCopy) session = asCopy(session, entry);
    if (deletedVersion)
      session = inPlaceOf(deletedVersion, session, entry, now);
    // Marked as restored, since the account may hold its deletion.
    sessions.push(asRestored(session, now));
  });
  return sessions;
}

/**
 * The shelves that `changed` by undoing an import, and the `count` that went.
 * A session of no account leaves no trace: a deletion would later reach an
 * account that holds the original.
 */
export function withoutImport(shelves, { importId, accountId, now }) {
  const goes = (session) =>
    session.events.at(-1).id.startsWith(`${importId}-`) &&
    countsFor(session, accountId);
  const changed = {};
  let count = 0;
  for (const [name, sessions] of Object.entries(shelves)) {
    if (!sessions.some(goes)) continue;
    changed[name] = sessions.flatMap((session) => {
      if (!goes(session)) return session;
      count++;
      return session.userId ? asDeleted(session, now) : [];
    });
  }
  return { changed, count };
}
