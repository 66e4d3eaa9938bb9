// What the phone keeps of its imports, in rules/storage/importsDocument.js.
import { countsFor } from "../storage/sessionShelves.js";
import { DAY } from "../time/units.js";

// More would bury the member's own in the Subject sheet.
export const MOST_OFFERED_SUBJECTS = 50;
const TIME_TO_UNDO = DAY;

/** The notes after an import, whose subjects' `names` have the last used last. */
export function withImportNoted(notes, latest, names) {
  const { importId, userId } = latest;
  const isNew = (name) =>
    !notes.subjects.some(
      (one) => one.subject === name && one.userId === userId,
    );
  const added = names
    .slice(-MOST_OFFERED_SUBJECTS)
    .filter(isNew)
    .map((subject) => ({ subject, importId, userId }));
  return { ...notes, latest, subjects: [...notes.subjects, ...added] };
}

/** The notes after an import is undone. */
export function withImportForgotten(notes, importId) {
  const subjects = notes.subjects.filter((one) => one.importId !== importId);
  return { ...notes, latest: null, subjects };
}

/** The import that can still be undone, or null. */
export function undoableImport({ latest }, { accountId, now }) {
  const isRecent = latest && now - latest.at < TIME_TO_UNDO;
  return isRecent && countsFor(latest, accountId) ? latest : null;
}
