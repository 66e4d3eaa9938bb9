// What Records can do to a session. Charts, night and sync follow the history store.
import { create } from "zustand";

import { newId } from "../../device/ids";
import { listMonths } from "../../device/sessionArchive";
import { latestMomentOf } from "../../rules/records/records";
import { asDeleted, asRestored } from "../../rules/sessions/session";
import {
  timesOf,
  timesWithoutCorrection,
  withTimes,
} from "../../rules/sessions/sessionTimes";
import { untimedSession } from "../../rules/sessions/untimedSession";
import {
  countsFor,
  monthsHolding,
  OPEN_SHELF,
} from "../../rules/storage/sessionShelves";
import { useAccountStore } from "../account/accountStore";
import { readClock } from "../timer/clockStore";
import {
  currentSession,
  editRunningSession,
  finishAt,
} from "../timer/timerStore";
import { loadShelves, saveSessions, useHistoryStore } from "./historyStore";

/** `changes` holds what Undo can take back, the latest last: { kind, before, at, ranOn }. */
export const useRecordsStore = create(() => ({ changes: [] }));

// What takes back each kind of change. A session that the change finished stays so.
const UNDOINGS = {
  addition: (session, change, now) => asDeleted(session, now),
  deletion: (session, change, now) => asRestored(session, now),
  edit(session, { before, at, ranOn }, now) {
    const times = ranOn
      ? timesWithoutCorrection(session, before, at)
      : timesOf(before, at);
    return withTimes(session, times, { now, newId });
  },
};

/** The sessions on some months' shelves, and the running one, that are among an account's records. */
export function recordsOn(shelves, months, accountId) {
  return [OPEN_SHELF, ...months]
    .flatMap((name) => shelves[name] ?? [])
    .filter((session) => countsFor(session, accountId));
}

/** The newest version of a session, which sync or the timer may have changed. */
export function selectLatestVersion({ shelves }, session) {
  for (const name of [OPEN_SHELF, ...monthsHolding([session])]) {
    const held = shelves[name]?.find(({ id }) => id === session.id);
    if (held) return held;
  }
  return session;
}

export function latestVersion(session) {
  return selectLatestVersion(useHistoryStore.getState(), session);
}

/** Reads months into memory, and gives all that storage holds. */
export async function loadRecords(months) {
  const [stored] = await Promise.all([listMonths(), loadShelves(months)]);
  return stored;
}

function rememberForUndo(kind, session, at, ranOn) {
  const change = { kind, before: latestVersion(session), at, ranOn };
  useRecordsStore.setState(({ changes }) => ({
    changes: [...changes, change],
  }));
}

/** Records work that wasn't timed, at `times` that rules/sessions/sessionDraft allows. */
export function addSession(times, subject) {
  const { now, timeZone, dayEndHour } = readClock();
  const session = untimedSession({
    ...times,
    origin: "added",
    subject,
    userId: useAccountStore.getState().accountId,
    timeZone,
    dayEndHour,
    newId,
  });
  rememberForUndo("addition", session, now);
  return saveSessions([session]);
}

/** Changes some of a session's `times`, as rules/sessions/sessionDraft allows. A running one finishes, unless its `end` is null. */
export function changeTimes(session, times) {
  const { now } = readClock();
  const edit = (held) =>
    withTimes(held, { ...timesOf(held, now), ...times }, { now, newId });
  rememberForUndo("edit", session, now, times.end === null);
  if (session.id === currentSession()?.id) return editRunningSession(edit);
  return saveSessions([edit(latestVersion(session))]);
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

/** Brings back a session that another device has deleted. */
export function restoreSession(session) {
  return saveSessions([asRestored(latestVersion(session), readClock().now)]);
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
