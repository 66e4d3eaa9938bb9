// Two lists of subjects merge name by name. In a list's text, an entry's `at`
// says when it last changed, and its `renamedAt` when each former name was given up.
import { subjectKey } from "./subject.js";
import {
  MOST_FORMER_NAMES,
  NO_SUBJECTS,
  readSubjectList,
  writeSubjectList,
} from "./subjectList.js";

// Version 1.1.0 carries times along, but gives none to what it adds or renames. So in a
// list that has been dated, what is undated is new. In any other it is older than all dates.
function mayHaveBeenDated(entries) {
  const isOnlySubjectRenamed = entries.length === 1 && entries[0].formerNames;
  return isOnlySubjectRenamed || entries.some((entry) => "at" in entry);
}

// A claim says that, as of a time, a name is an entry's own or one of its former ones.
function claimsIn({ text = NO_SUBJECTS, editedAt = 0 }) {
  const entries = JSON.parse(text);
  const undatedAt = mayHaveBeenDated(entries) ? editedAt : 0;
  const timeOf = (at) => (Number.isSafeInteger(at) ? at : undatedAt);
  return entries.flatMap((entry) => {
    const key = subjectKey(entry.name);
    const formers = (entry.formerNames ?? []).map((former, index) => ({
      key: subjectKey(former),
      at: timeOf(entry.renamedAt?.[index]),
      entry,
      former,
    }));
    return [
      ...formers.filter((claim) => claim.key !== key),
      { key, at: timeOf(entry.at), entry },
    ];
  });
}

const inOrder = (claims) => [...claims].sort((one, other) => one.at - other.at);

function latestByName(claims) {
  return new Map(inOrder(claims).map((claim) => [claim.key, claim]));
}

// The claim of the subject that a former name leads to, through any later renamings.
function heirOf({ entry, at }, latest) {
  const key = subjectKey(entry.name);
  const passed = new Set();
  let heir = latest.get(key);
  while (heir.former && !passed.has(heir)) {
    passed.add(heir);
    heir = latest.get(subjectKey(heir.entry.name));
  }
  if (!heir.former) return heir;
  // Two subjects were each renamed to the other, and one must remain.
  return latest.set(key, { key, at, entry }).get(key);
}

function datedEntry({ key, at, entry }, inherited) {
  const respellings = (entry.formerNames ?? [])
    .filter((former) => subjectKey(former) === key)
    .map((former) => ({ former, at }));
  const formers = [...inherited, ...respellings].slice(-MOST_FORMER_NAMES);
  return {
    name: entry.name,
    isPutAway: entry.isPutAway,
    at,
    ...(formers.length > 0 && {
      formerNames: formers.map((claim) => claim.former),
      renamedAt: formers.map((claim) => claim.at),
    }),
  };
}

function textOf(claims) {
  const latest = latestByName(claims);
  const inherited = new Map();
  for (const claim of inOrder(latest.values()).reverse()) {
    if (!claim.former || latest.get(claim.key) !== claim) continue;
    const heir = heirOf(claim, latest);
    inherited.set(heir, [claim, ...(inherited.get(heir) ?? [])]);
  }
  return writeSubjectList(
    inOrder(latest.values())
      .filter(({ former }) => !former)
      .map((claim) => datedEntry(claim, inherited.get(claim) ?? [])),
  );
}

function saysTheSame(one, other) {
  if (one.former || other.former) return one.former === other.former;
  return (
    one.entry.name === other.entry.name &&
    !one.entry.isPutAway === !other.entry.isPutAway
  );
}

/** A list's text after `edit(entries)`, with what that changed dated `now`. */
export function editedSubjectList(text, edit, now) {
  const before = latestByName(claimsIn({ text }));
  const edited = JSON.stringify(edit(readSubjectList(text)));
  return textOf(
    claimsIn({ text: edited }).map((claim) => {
      const held = before.get(claim.key);
      if (held && saysTheSame(held, claim)) return { ...claim, at: held.at };
      return { ...claim, at: Math.max(now, (held?.at ?? 0) + 1) };
    }),
  );
}

/** The text of two lists, each { text, editedAt }, as one. Each subject is as its later change left it. */
export function mergedSubjectList(held, incoming) {
  const [earlier, later] =
    incoming.editedAt >= held.editedAt ? [held, incoming] : [incoming, held];
  const laterClaims = claimsIn(later);
  const known = latestByName(laterClaims);
  const missed = claimsIn(earlier).filter(
    ({ key, at }) => !known.has(key) || at > known.get(key).at,
  );
  if (missed.length === 0) return later.text;
  if (known.size === 0) return earlier.text;
  return textOf([...missed, ...laterClaims]);
}

/** The text of a list with only the subjects that changed after an instant. */
export function subjectsChangedSince(text, instant) {
  return JSON.stringify(JSON.parse(text).filter(({ at }) => at > instant));
}
