// Versioned, validated documents (see rules/storage/storedData) on top of plain storage.
import { STORAGE_VERSION } from "../rules/storage/storedData";
import { newId } from "./ids";
import { NAMESPACE } from "./namespace";
import { listKeys, onChangeElsewhere, readTexts, updateTexts } from "./storage";

const PREFIX = `${NAMESPACE}/`;
const SET_ASIDE_PREFIX = `${PREFIX}set-aside/`;
const damageListeners = new Set();

function keyOf(document) {
  return PREFIX + document.name;
}

function dataIn(text) {
  try {
    const { version, data } = JSON.parse(text);
    return version === STORAGE_VERSION ? data : undefined;
  } catch {
    return undefined;
  }
}

function decode(document, text) {
  if (text === null) return { value: document.defaults, isDamaged: false };
  const { value, isDamaged } = document.read(dataIn(text));
  return { value: { ...document.defaults, ...value }, isDamaged };
}

function encode(document, value) {
  return JSON.stringify({
    version: STORAGE_VERSION,
    data: document.write(value),
  });
}

/**
 * Changes documents together, all or none. `change(values)` returns the new
 * values in the same order, undefined for one that stays. Damaged text is
 * copied aside before anything replaces it. Resolves with the values as stored.
 */
export async function updateDocuments(documents, change) {
  let stored;
  let foundDamage = false;
  await updateTexts(documents.map(keyOf), (texts) => {
    const decoded = documents.map((document) =>
      decode(document, texts[keyOf(document)]),
    );
    const changed = change(decoded.map(({ value }) => value));
    const writes = {};
    stored = documents.map((document, index) => {
      const { value, isDamaged } = decoded[index];
      const [key, next] = [keyOf(document), changed[index] ?? value];
      if (isDamaged)
        writes[`${SET_ASIDE_PREFIX}${document.name}/${newId()}`] = texts[key];
      const text =
        isDamaged || changed[index] ? encode(document, next) : texts[key];
      if (text !== texts[key]) writes[key] = text;
      foundDamage ||= isDamaged;
      return next;
    });
    return writes;
  });
  if (foundDamage) damageListeners.forEach((listener) => listener());
  return stored;
}

/** The value of each document, in order. */
export async function readDocuments(documents) {
  const texts = await readTexts(documents.map(keyOf));
  const decoded = documents.map((document) =>
    decode(document, texts[keyOf(document)]),
  );
  if (decoded.some(({ isDamaged }) => isDamaged))
    return updateDocuments(documents, () => []);
  return decoded.map(({ value }) => value);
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

/** Removes every document, all or none. */
export async function eraseDocuments() {
  const names = await listDocuments();
  await updateTexts([], () =>
    Object.fromEntries(names.map((name) => [PREFIX + name, null])),
  );
}

/** Tells when unreadable data has been set aside. */
export function onDamage(listener) {
  damageListeners.add(listener);
  return () => damageListeners.delete(listener);
}

/** Tells of { names, wereErased } when another tab changes documents. */
export function onDocumentsChanged(listener) {
  return onChangeElsewhere(({ keys, hasRemovals }) =>
    listener({ names: namesAmong(keys), wereErased: hasRemovals }),
  );
}
