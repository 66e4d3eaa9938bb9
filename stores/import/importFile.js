// Importing, as three tasks of the backup store: "preview", "import" and "undoImport".
import { newId } from "../../device/ids";
import { updateShelvesInParts } from "../../device/largeChanges";
import { listMonths, readShelves } from "../../device/sessionArchive";
import { BackupError } from "../../rules/backup/format";
import {
  importedSessions,
  timeOfImport,
  withoutImport,
} from "../../rules/import/importedSessions";
import {
  withImportForgotten,
  withImportNoted,
} from "../../rules/import/importNotes";
import { MOST_IMPORT_BYTES, TOO_LARGE } from "../../rules/import/limits";
import { planImport } from "../../rules/import/plan";
import { readImportFile } from "../../rules/import/readFile";
import { progressBetween } from "../../rules/import/steps";
import { OPEN_SHELF, shelve } from "../../rules/storage/sessionShelves";
import { useAccountStore } from "../account/accountStore";
import { drawProgress, runTask } from "../backup/backupStore";
import { reloadEverything } from "../backup/reloadEverything";
import { runTaskOnFile, sliceSessions } from "../backup/takeInFile";
import { useProfileStore } from "../settings/profileStore";
import { finishEarlierWrites } from "../storage/storageStore";
import { readClock } from "../timer/clockStore";
import { storedImports, useImportsStore } from "./importsStore";

const progress = (from, to) => progressBetween(from, to, drawProgress);

async function readHeldSessions() {
  // Storage that is failing may lack sessions that an import would overlap.
  await finishEarlierWrites();
  const held = [];
  for (const name of [...(await listMonths()), OPEN_SHELF])
    held.push((await readShelves([name]))[name]);
  return held.flat();
}

async function plan(file, onProgress) {
  const held = await readHeldSessions();
  const { accountId } = useAccountStore.getState();
  const { subjectList } = useProfileStore.getState();
  const phone = { ...readClock(), held, accountId, subjectList };
  return { ...(await planImport(file, phone, onProgress)), accountId };
}

async function previewOf(file) {
  if (!file.order) return { file };
  return { file, summary: (await plan(file, progress(0.6, 1))).summary };
}

/** Asks for a file. The task's result is { file, summary }, with no summary while the file has a `question`. */
export function previewImport() {
  return runTaskOnFile("preview", async ({ size, readText }) => {
    if (size > MOST_IMPORT_BYTES) throw new BackupError(TOO_LARGE);
    const text = await readText();
    return previewOf(await readImportFile(text, progress(0, 0.6)));
  });
}

/** Answers a file's question with one of its readings' orders. */
export function chooseDateOrder(file, order) {
  return runTask("preview", () => previewOf({ ...file, order }));
}

async function store({ months, parts, note }, onProgress) {
  const alongside = [[storedImports.document, note]];
  const results = await updateShelvesInParts(
    { months, parts, alongside },
    onProgress,
  );
  await reloadEverything();
  return results;
}

/** Stores a previewed file's sessions, all or none. It plans afresh, as sync and the timer have run on. */
export function confirmImport(file) {
  return runTask("import", async () => {
    const { entries, subjects, summary, accountId } = await plan(
      file,
      progress(0, 0.4),
    );
    if (entries.length === 0) return summary;
    const { now, dayEndHour } = readClock();
    // Short, since every event carries it.
    const importId = `i${newId().slice(-8)}`;
    const sessions = await importedSessions(
      entries,
      { importId, accountId, dayEndHour, now },
      progress(0.4, 0.6),
    );
    const { count, source } = summary;
    const at = timeOfImport(sessions, now);
    const latest = { importId, userId: accountId, at, count, source };
    const { slices, months } = await sliceSessions(sessions);
    const parts = slices.map((slice) => (shelves) => shelve(shelves, slice));
    const note = (notes) => withImportNoted(notes, latest, subjects);
    await store({ months, parts, note }, progress(0.6, 1));
    return summary;
  });
}

/** Takes back the latest import, all or none. */
export function undoImport() {
  return runTask("undoImport", async () => {
    await finishEarlierWrites();
    const { importId, at } = useImportsStore.getState().latest;
    const { accountId } = useAccountStore.getState();
    const undoing = { importId, at, accountId, now: readClock().now };
    const months = await listMonths();
    const parts = months.map(
      (name) => (shelves) => withoutImport(shelves, name, undoing),
    );
    const note = (notes) => withImportForgotten(notes, importId);
    const results = await store({ months, parts, note }, drawProgress);
    const total = (name) => results.reduce((sum, one) => sum + one[name], 0);
    return { count: total("count"), keptCount: total("keptCount") };
  });
}
