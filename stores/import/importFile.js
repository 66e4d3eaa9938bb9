// Importing, as three tasks of the backup store: "preview", "import" and "undoImport".
import {
  listMonths,
  readShelves,
  updateShelves,
} from "../../device/sessionArchive";
import { BackupError } from "../../rules/backup/format";
import {
  importedSessions,
  withoutImport,
} from "../../rules/import/importedSessions";
import {
  withImportForgotten,
  withImportNoted,
} from "../../rules/import/importNotes";
import { MOST_IMPORT_BYTES, TOO_LARGE } from "../../rules/import/limits";
import { planImport } from "../../rules/import/plan";
import { NOT_TEXT, readImportFile } from "../../rules/import/readFile";
import { progressBetween } from "../../rules/import/steps";
import { monthsHolding, OPEN_SHELF } from "../../rules/storage/sessionShelves";
import { useAccountStore } from "../account/accountStore";
import { drawProgress, runTask } from "../backup/backupStore";
import { reloadEverything } from "../backup/reloadEverything";
import { runTaskOnFile, shelvesTaking } from "../backup/takeInFile";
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
    // iOS rejects what it can't decode.
    const text = await readText().catch(() => {
      throw new BackupError(NOT_TEXT);
    });
    return previewOf(await readImportFile(text, progress(0, 0.6)));
  });
}

/** Answers a file's question with one of its readings' orders. */
export function chooseDateOrder(file, order) {
  return runTask("preview", () => previewOf({ ...file, order }));
}

/** Stores a previewed file's sessions, all or none. It plans afresh, as sync and the timer have run on. */
export function confirmImport(file) {
  return runTask("import", async () => {
    const { importId, entries, subjects, summary, accountId } = await plan(
      file,
      progress(0, 0.4),
    );
    if (entries.length === 0) return summary;
    const { now, dayEndHour } = readClock();
    const sessions = await importedSessions(
      entries,
      { importId, accountId, dayEndHour, now },
      progress(0.4, 0.8),
    );
    const { count, source } = summary;
    const latest = { importId, userId: accountId, at: now, count, source };
    await updateShelves(
      monthsHolding(sessions),
      (shelves) => shelvesTaking(shelves, sessions),
      [
        [
          storedImports.document,
          (notes) => withImportNoted(notes, latest, subjects),
        ],
      ],
    );
    await reloadEverything();
    return summary;
  });
}

/** Takes back the latest import, all or none. */
export function undoImport() {
  return runTask("undoImport", async () => {
    await finishEarlierWrites();
    const { importId } = useImportsStore.getState().latest;
    const { accountId } = useAccountStore.getState();
    const { now } = readClock();
    let undone;
    await updateShelves(
      await listMonths(),
      (shelves) => {
        undone = withoutImport(shelves, { importId, accountId, now });
        return undone.changed;
      },
      [
        [
          storedImports.document,
          (notes) => withImportForgotten(notes, importId),
        ],
      ],
    );
    await reloadEverything();
    return { count: undone.count };
  });
}
