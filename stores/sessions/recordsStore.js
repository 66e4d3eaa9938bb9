// What Records can do to a session. Charts, night and sync follow the history store.
import { create } from "zustand";

import { newId } from "../../device/ids";
import { listMonths } from "../../device/sessionArchive";
import { latestMomentOf } from "../../rules/records/records";
import {
  asDeleted,
  asRestored,
  LONGEST_SESSION,
  startOf,
  withEnd,
} from "../../rules/sessions/session";
import { nextStartAfter } from "../../rules/sessions/sessionEnd";
import {
  countsFor,
  monthOf,
  monthsBetween,
  OPEN_SHELF,
} from "../../rules/storage/sessionShelves";
import { useAccountStore } from "../account/accountStore";
import { readClock } from "../timer/clockStore";
import { currentSession, editRunningEnd, finishAt } from "../timer/timerStore";
import { loadShelves, saveSessions, useHistoryStore } from "./historyStore";

/** `changes` holds what Undo can take back, the latest last: { kind, before, at }. */
export const useRecordsStore = create(() => ({ changes: [] }));

// What takes back each kind of change. A session that was running comes back finished.
const UNDOINGS = {
  deletion: (session, change, now) => asRestored(session, now),
  edit: (session, { before, at }, now) =>
    withEnd(session, latestMomentOf(before, at), { now, newId }),
};

/** The sessions on some months' shelves, and the running one, that are among an account's records. */
export function recordsOn(shelves, months, accountId) {
  return [OPEN_SHELF, ...months]
    .flatMap((name) => shelves[name] ?? [])
    .filter((session) => countsFor(session, accountId));
}

/** The newest version of a session, which sync or the timer may have changed. */
export function selectLatestVersion({ shelves }, session) {
  const isSame = ({ id }) => id === session.id;
  return (
    shelves[OPEN_SHELF].find(isSame) ??
    shelves[monthOf(session)]?.find(isSame) ??
    session
  );
}

export function latestVersion(session) {
  return selectLatestVersion(useHistoryStore.getState(), session);
}

/** Reads months into memory, and gives all that storage holds. */
export async function loadRecords(months) {
  const [stored] = await Promise.all([listMonths(), loadShelves(months)]);
  return stored;
}

/** When the session after this one began, among those in memory. */
export function findNextStart(session) {
  const from = startOf(session);
  const months = monthsBetween({ from, to: from + LONGEST_SESSION });
  const { shelves } = useHistoryStore.getState();
  const { accountId } = useAccountStore.getState();
  return nextStartAfter(session, recordsOn(shelves, months, accountId));
}

function rememberForUndo(kind, session, at) {
  const change = { kind, before: latestVersion(session), at };
  useRecordsStore.setState(({ changes }) => ({
    changes: [...changes, change],
  }));
}

/** Gives a session an end that rules/sessions/sessionEnd allows. A running one finishes. */
export function changeEnd(session, endAt) {
  const { now } = readClock();
  rememberForUndo("edit", session, now);
  if (session.id === currentSession()?.id) return editRunningEnd(endAt);
  return saveSessions([withEnd(latestVersion(session), endAt, { now, newId })]);
}

/** Deletes a session, with no Undo. */
export function discardSession(session) {
  const { now } = readClock();
  if (session.id === currentSession()?.id)
    finishAt(latestMomentOf(currentSession(), now));
  return saveSessions([asDeleted(latestVersion(session), now)]);
}

export function deleteSession(session) {
  rememberForUndo("deletion", session, readClock().now);
  return discardSession(session);
}

export function undoChange() {
  const { changes } = useRecordsStore.getState();
  const change = changes.at(-1);
  if (!change) return;
  useRecordsStore.setState({ changes: changes.slice(0, -1) });
  const undo = UNDOINGS[change.kind];
  return saveSessions([
    undo(latestVersion(change.before), change, readClock().now),
  ]);
}

export function forgetChanges() {
  useRecordsStore.setState({ changes: [] });
}
