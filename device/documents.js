// Versioned, validated documents (see rules/storage/storedData) on top of plain storage.
import { CAMP_LOGS_PREFIX } from "../rules/storage/logNames";
import {
  isStandby,
  originOf,
  SET_ASIDE_PREFIX,
  setAsideName,
  standbyName,
} from "../rules/storage/setAside";
import { decodeDocument, encodeDocument } from "../rules/storage/storedText";
import { newId } from "./ids";
import { NAMESPACE } from "./namespace";
import { listKeys, onChangeElsewhere, readTexts, updateTexts } from "./storage";

export const PREFIX = `${NAMESPACE}/`;
const damageListeners = new Set();
const newerDataListeners = new Set();
// Documents whose text a newer version wrote. It is left alone, and a standby is used in its place.
const newerNames = new Set();

function keyOf({ name }) {
  return PREFIX + (newerNames.has(name) ? standbyName(name) : name);
}

function decodeAll(documents, keys, texts) {
  const decoded = documents.map((document, index) =>
    decodeDocument(document, texts[keys[index]]),
  );
  // A standby is this version's own, so a higher number in it is damage.
  return decoded.map((one, index) =>
    one.isNewer && isStandby(keys[index])
      ? { value: one.value, isDamaged: true }
      : one,
  );
}

function turnToStandbys(documents, decoded) {
  const newer = documents.filter((_, index) => decoded[index].isNewer);
  if (newer.length === 0) return false;
  const isFirst = newerNames.size === 0;
  newer.forEach(({ name }) => newerNames.add(name));
  if (isFirst) newerDataListeners.forEach((listener) => listener());
  return true;
}

/** A draft's document has changed since it was read, or can't be drafted. */
export class StaleDraftError extends Error {}

/** Reads a document's `value`, for a change that takes a while. Give the draft its `nextText`, unless it is to stay. */
export async function beginDraft(document) {
  const key = keyOf(document);
  const text = (await readTexts([key]))[key];
  const { value, isDamaged, isNewer } = decodeDocument(document, text);
  if (isDamaged || isNewer) throw new StaleDraftError();
  return { key, text, value };
}

function draftedWrites(drafts, texts) {
  const writes = {};
  for (const { key, text, nextText = text } of drafts) {
    if (texts[key] !== text) throw new StaleDraftError();
    if (nextText !== text) writes[key] = nextText;
  }
  return writes;
}

/**
 * Changes documents together, all or none. `change(values)` returns the new
 * values in the same order, undefined for one that stays. Damaged text is
 * copied aside before anything replaces it. Any `drafts` are stored in the same
 * step. Resolves with the values as stored.
 */
export async function updateDocuments(documents, change, drafts = []) {
  const keys = documents.map(keyOf);
  let stored = null;
  let foundDamage = false;
  await updateTexts([...keys, ...drafts.map(({ key }) => key)], (texts) => {
    const decoded = decodeAll(documents, keys, texts);
    if (turnToStandbys(documents, decoded)) return {};
    const writes = draftedWrites(drafts, texts);
    const changed = change(decoded.map(({ value }) => value));
    stored = documents.map((document, index) => {
      const { value, isDamaged } = decoded[index];
      const [key, next] = [keys[index], changed[index] ?? value];
      if (isDamaged)
        writes[PREFIX + setAsideName(document.name, newId())] = texts[key];
      const text =
        isDamaged || changed[index]
          ? encodeDocument(document, next)
          : texts[key];
      if (text !== texts[key]) writes[key] = text;
      foundDamage ||= isDamaged;
      return next;
    });
    return writes;
  });
  if (foundDamage) damageListeners.forEach((listener) => listener());
  return stored ?? updateDocuments(documents, change, drafts);
}

/** The value of each document, in order. */
export async function readDocuments(documents) {
  const keys = documents.map(keyOf);
  const decoded = decodeAll(documents, keys, await readTexts(keys));
  if (turnToStandbys(documents, decoded)) return readDocuments(documents);
  if (decoded.some(({ isDamaged }) => isDamaged))
    return updateDocuments(documents, () => []);
  return decoded.map(({ value }) => value);
}

/** The names of the documents, among those read so far, that a newer version wrote. */
export function listNewerDocuments() {
  return [...newerNames];
}

function namesAmong(keys) {
  return keys
    .filter((key) => key.startsWith(PREFIX))
    .map((key) => key.slice(PREFIX.length));
}

/** The names of all stored documents. */
export async function listDocuments() {
  return namesAmong(await listKeys());
}

/** Removes the named documents, all or none. */
export function removeDocuments(names) {
  return updateTexts([], () =>
    Object.fromEntries(names.map((name) => [PREFIX + name, null])),
  );
}

/** Removes every document, all or none. */
export async function eraseDocuments() {
  await removeDocuments(await listDocuments());
  newerNames.clear();
}

/** Tells when unreadable data has been set aside. */
export function onDamage(listener) {
  damageListeners.add(listener);
  return () => damageListeners.delete(listener);
}

/** Tells when data from a newer version is first met. */
export function onNewerData(listener) {
  newerDataListeners.add(listener);
  return () => newerDataListeners.delete(listener);
}

function comesAndGoes(name) {
  return name.startsWith(SET_ASIDE_PREFIX) || name.startsWith(CAMP_LOGS_PREFIX);
}

/** Tells of { names, wereErased } when another tab changes documents. */
export function onDocumentsChanged(listener) {
  return onChangeElsewhere(({ keys, hasRemovals }) => {
    const names = namesAmong(keys);
    const wereErased = hasRemovals && !names.every(comesAndGoes);
    if (wereErased) newerNames.clear();
    listener({
      names: names.map((name) => (isStandby(name) ? originOf(name) : name)),
      wereErased,
    });
  });
}
