// The sessions in memory. Months are read from storage only when something needs them.
import { create } from "zustand";

import {
  listMonths,
  readShelves,
  storeNewSession,
  storeSessions,
  updateShelves,
} from "../../device/sessionArchive";
import { startsTouching } from "../../rules/records/days";
import { newestOf } from "../../rules/sessions/rivalSessions";
import {
  monthsBetween,
  OPEN_SHELF,
  shelve,
} from "../../rules/storage/sessionShelves";
import { persist } from "../storage/storageStore";

function emptyHistory() {
  return { shelves: { [OPEN_SHELF]: [] }, loadedShelves: new Set() };
}

/** `localChanges` counts the changes that didn't come from sync, and so may need sending. */
export const useHistoryStore = create(() => ({
  ...emptyHistory(),
  localChanges: 0,
}));

function changeLocally(edit) {
  useHistoryStore.setState((state) => ({
    ...edit(state),
    localChanges: state.localChanges + 1,
  }));
}

/** The session on the dial, whichever device began it. Of several, it is the last to have begun. */
export function selectCurrentSession({ shelves }) {
  return newestOf(shelves[OPEN_SHELF]);
}

/** The months whose sessions can touch a range of dates. */
export function monthsForDates(firstDate, lastDate) {
  return monthsBetween(startsTouching(firstDate, lastDate));
}

function withSessions({ shelves }, sessions, options) {
  return {
    shelves: { ...shelves, ...shelve(shelves, sessions, options).changed },
  };
}

function absorbSessions(sessions, options) {
  if (sessions.length === 0) return;
  changeLocally((state) => withSessions(state, sessions, options));
}

/** Stores and then shows what sync has brought or marked, with the `options` of `shelve`. Rejects if storage fails. */
export async function saveSyncedSessions(sessions, options = {}) {
  if (sessions.length === 0) return;
  const stored = await storeSessions(sessions, options);
  if (stored.length === 0) return;
  useHistoryStore.setState((state) =>
    withSessions(state, stored, { areOwn: options.areHeard }),
  );
}

// A merge never takes an account off a session, but another tab may have.
function withAccountsOf(stored, held) {
  const freed = new Set(
    stored.filter(({ userId }) => !userId).map(({ id }) => id),
  );
  return held.map((session) =>
    session.userId && freed.has(session.id)
      ? { ...session, userId: null }
      : session,
  );
}

// Nor does it remove one, as undoing an import that no account has does.
function withoutUndone(stored, held) {
  const ids = new Set(stored.map(({ id }) => id));
  return held.filter(
    ({ id, origin, userId }) => origin !== "imported" || userId || ids.has(id),
  );
}

/** Reads shelves from storage, whether or not they were read before. */
export async function reloadShelves(names) {
  if (names.length === 0) return;
  const stored = await readShelves(names);
  changeLocally((state) => {
    const shelves = { ...state.shelves };
    for (const name of names) {
      shelves[name] &&= withAccountsOf(
        stored[name],
        withoutUndone(stored[name], shelves[name]),
      );
      const { changed } = shelve(shelves, stored[name], {
        areOwn: name === OPEN_SHELF,
      });
      Object.assign(shelves, changed);
    }
    return {
      shelves,
      loadedShelves: new Set([...state.loadedShelves, ...names]),
    };
  });
}

/** Makes sure that shelves are in memory. Rejects if storage can't be read. */
export function loadShelves(names) {
  const { loadedShelves } = useHistoryStore.getState();
  return reloadShelves(names.filter((name) => !loadedShelves.has(name)));
}

/** Shows changed sessions at once, and resolves when they are stored. */
export async function saveSessions(sessions, options) {
  const storing = persist(() => storeSessions(sessions, options));
  absorbSessions(sessions, options);
  absorbSessions(await storing, options);
}

export function saveNewSession(session) {
  const storing = persist(() => storeNewSession(session));
  absorbSessions([session], { areOwn: true });
  return storing;
}

export function forgetHistory() {
  changeLocally(emptyHistory);
}

/** Edits every session in place, for the marks that a merge would undo: its account and `syncedAt`. */
export async function rewriteSessions(edit) {
  const rewritten = (shelves) =>
    Object.fromEntries(
      Object.entries(shelves).map(([name, held]) => [name, held.map(edit)]),
    );
  await persist(async () => updateShelves(await listMonths(), rewritten));
  changeLocally(({ shelves }) => ({ shelves: rewritten(shelves) }));
}
