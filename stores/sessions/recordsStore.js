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
import { finishAt, currentSession } from "../timer/timerStore";
import { loadShelves, saveSessions, useHistoryStore } from "./historyStore";

/** `deleted` holds the deletions that Undo can take back, the latest last. */
export const useRecordsStore = create(() => ({ deleted: [] }));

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

function latestVersion(session) {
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

/** Gives a session an end that rules/sessions/sessionEnd allows. A running one finishes. */
export function changeEnd(session, endAt) {
  if (session.id === currentSession()?.id) return finishAt(endAt);
  const { now } = readClock();
  return saveSessions([withEnd(latestVersion(session), endAt, { now, newId })]);
}

export function deleteSession(session) {
  const { now } = readClock();
  if (session.id === currentSession()?.id)
    finishAt(latestMomentOf(currentSession(), now));
  useRecordsStore.setState(({ deleted }) => ({
    deleted: [...deleted, session],
  }));
  return saveSessions([asDeleted(latestVersion(session), now)]);
}

export function undoDeletion() {
  const { deleted } = useRecordsStore.getState();
  if (deleted.length === 0) return;
  useRecordsStore.setState({ deleted: deleted.slice(0, -1) });
  const session = latestVersion(deleted.at(-1));
  return saveSessions([asRestored(session, readClock().now)]);
}

export function forgetDeletions() {
  useRecordsStore.setState({ deleted: [] });
}
