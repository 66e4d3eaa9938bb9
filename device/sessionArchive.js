// Stored sessions: the shelves of rules/storage/sessionShelves, and the outbox that lists the unsynced.
import {
  monthsHolding,
  OPEN_SHELF,
  shelve,
} from "../rules/storage/sessionShelves";
import {
  OUTBOX,
  SHELF_PREFIX,
  shelfDocument,
} from "../rules/storage/storedData";
import { listDocuments, readDocuments, updateDocuments } from "./documents";

function byName(names, values) {
  return Object.fromEntries(
    names.map((name, index) => [name, values[index].sessions]),
  );
}

/** The outbox after some shelves have `changed`. */
export function outboxAfter({ months, uncounted }, changed) {
  const waiting = new Set(months);
  for (const [name, sessions] of Object.entries(changed)) {
    const hasUnsynced =
      name !== OPEN_SHELF && sessions.some(({ syncedAt }) => !syncedAt);
    if (hasUnsynced) waiting.add(name);
    else waiting.delete(name);
  }
  const filed = Object.keys(changed).filter((name) => name !== OPEN_SHELF);
  return {
    months: [...waiting].sort(),
    uncounted: uncounted && [...new Set([...uncounted, ...filed])].sort(),
  };
}

/** The shelves among a list of document names. */
export function shelvesAmong(documentNames) {
  return documentNames
    .filter((name) => name.startsWith(SHELF_PREFIX))
    .map((name) => name.slice(SHELF_PREFIX.length));
}

/** Every month that has a shelf, oldest first. */
export async function listMonths() {
  return shelvesAmong(await listDocuments())
    .filter((name) => name !== OPEN_SHELF)
    .sort();
}

/** The months that hold unsynced sessions, oldest first. */
export async function listUnsyncedMonths() {
  const [{ months }] = await readDocuments([OUTBOX]);
  return months;
}

/** The sessions on each named shelf, by name. */
export async function readShelves(names) {
  return byName(names, await readDocuments(names.map(shelfDocument)));
}

/**
 * Rewrites the open shelf and some months, all or none. `change(shelves)`
 * returns the shelves to replace. Each [document, edit] in `alongside` is
 * changed in the same step.
 */
export async function updateShelves(months, change, alongside = []) {
  const names = [OPEN_SHELF, ...months];
  const documents = [
    ...names.map(shelfDocument),
    OUTBOX,
    ...alongside.map(([document]) => document),
  ];
  await updateDocuments(documents, (values) => {
    const changed = change(byName(names, values));
    const [outbox, ...others] = values.slice(names.length);
    return [
      ...names.map((name) => changed[name] && { sessions: changed[name] }),
      outboxAfter(outbox, changed),
      ...alongside.map(([, edit], index) => edit(others[index])),
    ];
  });
}

/** Merges sessions into storage with the `options` of `shelve`, all or none, and resolves with the merged versions. */
export async function storeSessions(sessions, options) {
  let stored;
  await updateShelves(monthsHolding(sessions), (shelves) => {
    const { changed, merged } = shelve(shelves, sessions, options);
    stored = merged;
    return changed;
  });
  return stored;
}

/** Stores a session that has only just begun. It touches no history, so it stays quick. */
export async function storeNewSession(session) {
  await updateDocuments([shelfDocument(OPEN_SHELF)], ([{ sessions }]) => {
    const { changed } = shelve({ [OPEN_SHELF]: sessions }, [session], {
      areOwn: true,
    });
    return [{ sessions: changed[OPEN_SHELF] }];
  });
}
