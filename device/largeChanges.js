// A change to years of sessions is worked out a part at a time, so that the
// screen can draw, and then stored in one write.
import { BackupError } from "../rules/backup/format";
import { progressBetween } from "../rules/import/steps";
import { OPEN_SHELF } from "../rules/storage/sessionShelves";
import { OUTBOX, shelfDocument } from "../rules/storage/storedData";
import { encodeDocument } from "../rules/storage/storedText";
import { beginDraft, StaleDraftError, updateDocuments } from "./documents";
import { outboxAfter, updateShelves } from "./sessionArchive";
import { mostTextLength } from "./storage";

const LONGEST_STRETCH = 40;

function readableText(name, sessions) {
  const text = encodeDocument(shelfDocument(name), { sessions });
  if (text.length <= mostTextLength()) return text;
  throw new BackupError(
    `${name} has more sessions than Android can store for one month.`,
  );
}

async function eachInTurn(items, onProgress, visit) {
  let drawnAt = performance.now();
  for (const [index, item] of items.entries()) {
    await visit(item);
    if (performance.now() - drawnAt < LONGEST_STRETCH) continue;
    await onProgress((index + 1) / items.length);
    drawnAt = performance.now();
  }
}

function workOn(shelves) {
  const [changed, results] = [{}, []];
  function apply(part) {
    const { changed: next, ...result } = part({ ...shelves, ...changed });
    Object.assign(changed, next);
    results.push(result);
  }
  return { apply, changed, results };
}

async function byDrafts({ months, parts, alongside }, onProgress) {
  const progress = (from, to) => progressBetween(from, to, onProgress);
  const [drafts, shelves] = [{}, {}];
  await eachInTurn([OPEN_SHELF, ...months], progress(0, 0.2), async (name) => {
    drafts[name] = await beginDraft(shelfDocument(name));
    shelves[name] = drafts[name].value.sessions;
  });
  const { apply, changed, results } = workOn(shelves);
  await eachInTurn(parts, progress(0.2, 0.7), apply);
  await eachInTurn(Object.keys(changed), progress(0.7, 0.95), (name) => {
    drafts[name].nextText = readableText(name, changed[name]);
  });
  // A running session is rewritten often, and ending it changes a month too.
  if (!changed[OPEN_SHELF]) delete drafts[OPEN_SHELF];
  const edits = [[OUTBOX, (held) => outboxAfter(held, changed)], ...alongside];
  await updateDocuments(
    edits.map(([document]) => document),
    (values) => edits.map(([, edit], index) => edit(values[index])),
    Object.values(drafts),
  );
  return results;
}

async function inOneGo({ months, parts, alongside }) {
  let work;
  function change(shelves) {
    work = workOn(shelves);
    parts.forEach(work.apply);
    for (const entry of Object.entries(work.changed)) readableText(...entry);
    return work.changed;
  }
  await updateShelves(months, change, alongside);
  return work.results;
}

/**
 * As `updateShelves`, for a `change` of { months, parts, alongside }. Each
 * `part(shelves)` gives the shelves that it `changed`, and this resolves with
 * whatever else each gave. Throws a BackupError if a shelf couldn't be read back.
 */
export async function updateShelvesInParts(change, onProgress) {
  try {
    return await byDrafts(change, onProgress);
  } catch (error) {
    // A long download would outdate every further try as well.
    if (error instanceof StaleDraftError) return inOneGo(change);
    throw error;
  }
}
