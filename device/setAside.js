// The texts of rules/storage/setAside, in storage.
import {
  SET_ASIDE_PREFIX,
  setAsideName,
  standbyName,
} from "../rules/storage/setAside";
import {
  listDocuments,
  listNewerDocuments,
  PREFIX,
  readDocuments,
} from "./documents";
import { newId } from "./ids";
import { readTexts, updateTexts } from "./storage";

async function readText(name) {
  return (await readTexts([PREFIX + name]))[PREFIX + name];
}

/** The names of all set-aside texts. */
export async function listSetAside() {
  return (await listDocuments()).filter((name) =>
    name.startsWith(SET_ASIDE_PREFIX),
  );
}

/** A set-aside text of a document, or null while a newer version's text is in the document's place. */
export async function readUsableSetAside(name, document) {
  await readDocuments([document]);
  return listNewerDocuments().includes(document.name) ? null : readText(name);
}

/** Removes a text that has been merged back. */
export function removeSetAside(name) {
  return updateTexts([], () => ({ [PREFIX + name]: null }));
}

/** Every text that this version can't use, as { name, text }: the set-aside, and the newer that it has met. */
export async function readUnusableTexts() {
  const newer = listNewerDocuments();
  const inUse = newer.map(standbyName);
  const entries = [];
  for (const name of await listSetAside()) {
    if (!inUse.includes(name))
      entries.push({ name, text: await readText(name) });
  }
  for (const name of newer)
    entries.push({
      name: setAsideName(name, newId()),
      text: await readText(name),
    });
  return entries.filter(({ text }) => text);
}

/** Stores texts from a backup, each { name, text }, replacing none. */
export function addSetAside(entries) {
  return updateTexts(
    entries.map(({ name }) => PREFIX + name),
    (held) =>
      Object.fromEntries(
        entries
          .map(({ name, text }) => [PREFIX + name, text])
          .filter(([key]) => held[key] === null),
      ),
  );
}
