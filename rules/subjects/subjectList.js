// A member's subjects, as entries { name, isPutAway?, formerNames? } with the
// last changed at the end. The profile holds them as JSON text, so that they are
// stored, synced and backed up like any of its fields.
import * as v from "valibot";

import { subjectKey, SubjectSchema } from "./subject.js";

export const NO_SUBJECTS = "[]";
// About two hundred subjects, and within one request in any script.
const MOST_TEXT = 8000;
export const MOST_FORMER_NAMES = 5;
const NOT_SUBJECTS = "Must be a list of subjects, as JSON text";

const EntriesSchema = v.pipe(
  v.string(),
  v.maxLength(MOST_TEXT),
  v.parseJson(),
  v.array(
    v.object({
      name: SubjectSchema,
      isPutAway: v.optional(v.boolean()),
      formerNames: v.optional(v.array(SubjectSchema)),
    }),
  ),
);

export const SubjectListSchema = v.pipe(
  v.string(NOT_SUBJECTS),
  v.check((text) => v.is(EntriesSchema, text), NOT_SUBJECTS),
);

/** The entries in a profile's text, without the times that subjectMerge.js keeps there. */
export function readSubjectList(text) {
  return JSON.parse(text).map(({ at, renamedAt, ...entry }) => entry);
}

/** Entries as a profile's text. A full list lets go of its oldest, whose sessions still name them. */
export function writeSubjectList(entries) {
  let kept = entries;
  while (JSON.stringify(kept).length > MOST_TEXT) kept = kept.slice(1);
  return JSON.stringify(kept);
}

/**
 * Gives `find(name)`: the entry that a name stands for, however it was typed
 * and whatever it has been renamed to. One that isn't listed keeps the spelling
 * that was asked for first. No subject gives { name: null }.
 */
export function subjectFinder(entries) {
  const byKey = new Map([["", { name: null }]]);
  for (const entry of entries) {
    for (const former of entry.formerNames ?? [])
      byKey.set(subjectKey(former), entry);
  }
  for (const entry of entries) byKey.set(subjectKey(entry.name), entry);
  const byName = new Map();
  return function find(name) {
    if (!byName.has(name)) {
      const key = subjectKey(name);
      if (!byKey.has(key)) byKey.set(key, { name });
      byName.set(name, byKey.get(key));
    }
    return byName.get(name);
  };
}

/** The subject that goes by a name now, among entries. */
export function entryNamed(entries, name) {
  const key = subjectKey(name);
  return entries.find((entry) => subjectKey(entry.name) === key);
}

// A name that is in use again stops leading to what it was once renamed to.
function withEntry(entries, entry, replaced = []) {
  const key = subjectKey(entry.name);
  const isOther = (name) => subjectKey(name) !== key;
  const others = entries
    .filter((other) => isOther(other.name) && !replaced.includes(other))
    .map((other) => ({
      ...other,
      formerNames: other.formerNames?.filter(isOther),
    }));
  return [...others, entry];
}

/** The entries with a subject in use. One that is there already keeps its spelling. */
export function withSubjectAdded(entries, name) {
  const { isPutAway, ...entry } = entryNamed(entries, name) ?? { name };
  return withEntry(entries, entry);
}

/** The entries with a subject that is no longer offered. */
export function withSubjectPutAway(entries, name) {
  const entry = entryNamed(entries, name) ?? { name };
  return withEntry(entries, { ...entry, isPutAway: true });
}

/** The entries with a subject renamed. Given another's name, the two become one. */
export function withSubjectRenamed(entries, name, newName) {
  const joined = [newName, name].map((one) => entryNamed(entries, one));
  const formerNames = [
    ...new Set([...joined.flatMap((one) => one?.formerNames ?? []), name]),
  ].slice(-MOST_FORMER_NAMES);
  const isPutAway = (joined[0] ?? joined[1])?.isPutAway;
  return withEntry(entries, { name: newName, isPutAway, formerNames }, joined);
}

/** Text that changes with each renaming, and is empty before the first. */
export function renamingsOf(entries) {
  return entries
    .flatMap(({ name, formerNames = [] }) =>
      formerNames.map((former, index) => [former, index, name].join("\t")),
    )
    .sort()
    .join("\n");
}

/** The listed subjects and those that only `sessions` name, in alphabetical order. */
export function knownSubjects(entries, sessions) {
  const find = subjectFinder(entries);
  const known = new Set(entries);
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  for (const { subject } of sessions) if (subject) known.add(find(subject));
  return [...known]
    .filter(({ name }) => name)
    .sort((first, second) => compare(first.name, second.name));
}

/** What a remembered subject is called now, or null if there is none or it has been put away. */
export function offeredName(listText, remembered) {
  if (!remembered) return null;
  const found = subjectFinder(readSubjectList(listText))(remembered);
  return found.isPutAway ? null : found.name;
}
