// IndexedDB, because ten years of sessions don't fit in localStorage and its
// transactions keep two tabs from overwriting each other.
import { openDB } from "idb";

const STORE = "texts";
const tabs = new BroadcastChannel("focus-camp-storage");
let connection = null;

function database() {
  connection ??= openDB("focus-camp", 1, {
    upgrade: (created) => created.createObjectStore(STORE),
    terminated: () => (connection = null),
  }).catch((error) => {
    connection = null;
    throw error;
  });
  return connection;
}

async function read(store, keys) {
  const texts = await Promise.all(keys.map((key) => store.get(key)));
  return Object.fromEntries(
    keys.map((key, index) => [key, texts[index] ?? null]),
  );
}

/** The text under each key, or null. */
export async function readTexts(keys) {
  return read((await database()).transaction(STORE).store, keys);
}

/**
 * Reads keys and writes what `change(texts)` returns (null removes a key): all
 * of it or none, with no other change in between.
 */
export async function updateTexts(keys, change) {
  const transaction = (await database()).transaction(STORE, "readwrite");
  const { store, done } = transaction;

  async function apply() {
    const changed = change(await read(store, keys));
    const writes = [];
    try {
      for (const [key, text] of Object.entries(changed)) {
        writes.push(text === null ? store.delete(key) : store.put(text, key));
      }
      transaction.commit();
    } catch (error) {
      transaction.abort();
      throw error;
    } finally {
      await Promise.allSettled(writes);
    }
    return changed;
  }

  const [changed] = await Promise.all([apply(), done]);
  const changedKeys = Object.keys(changed);
  const hasRemovals = Object.values(changed).includes(null);
  if (changedKeys.length) tabs.postMessage({ keys: changedKeys, hasRemovals });
}

/** Every stored key. */
export async function listKeys() {
  return (await database()).getAllKeys(STORE);
}

/** Tells of changes, { keys, hasRemovals }, that another tab made. */
export function onChangeElsewhere(listener) {
  const onMessage = ({ data }) => listener(data);
  tabs.addEventListener("message", onMessage);
  return () => tabs.removeEventListener("message", onMessage);
}

/** The longest text that can be read back. */
export function mostTextLength() {
  return Infinity;
}

/** Whether the browser leaves storage alone when it needs room. On plain HTTP it can't be asked. */
export async function isStorageKept() {
  return Boolean(await navigator.storage?.persisted());
}

/** Asks that it be left alone, and resolves with the answer. */
export async function askToKeepStorage() {
  return Boolean(await navigator.storage?.persist());
}
