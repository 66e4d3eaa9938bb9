// Reads and fills the app's storage from outside it.
import { startOf } from "../../../rules/sessions/session.js";
import { monthOf } from "../../../rules/storage/sessionShelves.js";
import {
  SHELF_PREFIX,
  STORAGE_VERSION,
} from "../../../rules/storage/storedData.js";
import {
  fromStoredRow,
  toStoredRow,
} from "../../../rules/storage/storedSessions.js";

const PREFIX = "focus-camp/";

/** Writes `texts` by key, and gives all that is then stored. The page must be on the app's origin. */
export function exchangeTexts(page, texts = {}) {
  return page.evaluate(async (writes) => {
    const result = (request) =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const opening = indexedDB.open("focus-camp", 1);
    opening.onupgradeneeded = () => opening.result.createObjectStore("texts");
    const database = await result(opening);
    const transaction = database.transaction("texts", "readwrite");
    const store = transaction.objectStore("texts");
    for (const [key, text] of Object.entries(writes)) store.put(text, key);
    const [keys, values] = await Promise.all(
      [store.getAllKeys(), store.getAll()].map(result),
    );
    await new Promise((resolve) => (transaction.oncomplete = resolve));
    database.close();
    return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
  }, texts);
}

/** The stored texts that hold `sessions`, and any other `documents` by name. */
function textsFor({ sessions = [], documents = {} }) {
  const all = { ...documents };
  const unsynced = new Set();
  for (const session of sessions) {
    (all[SHELF_PREFIX + monthOf(session)] ??= []).push(toStoredRow(session));
    if (!session.syncedAt) unsynced.add(monthOf(session));
  }
  if (unsynced.size > 0) all.outbox = { months: [...unsynced].sort() };
  return Object.fromEntries(
    Object.entries(all).map(([name, data]) => [
      PREFIX + name,
      JSON.stringify({ version: STORAGE_VERSION, data }),
    ]),
  );
}

/** A `prepare` for openPhone that stores what `textsFor` takes before the app opens. */
export function storing(address, contents) {
  return async (page) => {
    await page.goto(`${address}/health`);
    await exchangeTexts(page, textsFor(contents));
  };
}

/** Every stored session, the open and deleted ones included. */
export async function storedSessions(page) {
  return Object.entries(await exchangeTexts(page))
    .filter(([key]) => key.startsWith(PREFIX + SHELF_PREFIX))
    .flatMap(([, text]) => JSON.parse(text).data.map(fromStoredRow));
}

/** The kinds of each stored session's events, oldest session first. */
export async function storedEventKinds(page) {
  return (await storedSessions(page))
    .sort((first, second) => startOf(first) - startOf(second))
    .map(({ events }) => events.map(({ kind }) => kind));
}
