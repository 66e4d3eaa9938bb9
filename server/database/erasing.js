// SQLite leaves a deleted row readable in three places. `secure_delete` overwrites
// the row itself, and a checkpoint empties the write-ahead log. About one row in a
// hundred also left a copy behind when its page was split. Only rewriting the whole
// file removes those. That stops every writer, so it gives up when one has waited.
import { fork } from "node:child_process";
import { once } from "node:events";
import { stat, statfs } from "node:fs/promises";
import { setTimeout as sleep } from "node:timers/promises";

import { sql } from "kysely";

import { SECOND } from "../../rules/time/units.js";
import { logError } from "../http/toRefusal.js";
import { repeat } from "../live/turns.js";
import { sqliteFile } from "./sqlite.js";
import { HAS_COPIES } from "./vacuum.js";

const REWRITER = new URL("rewriteProcess.js", import.meta.url);
const LONGEST_WAIT_OF_A_WRITE = SECOND / 2;
// In sizes of the file: a temporary copy, the log, and as much again to spare.
const ROOM_TO_REWRITE = 3;

async function keepTrying(attempt) {
  do await sleep(SECOND, null, { ref: false });
  while (!(await attempt()));
}

/** Waits only for the first attempt at a task that says whether it is done. */
async function persist(task) {
  // Closing the database ends it.
  const attempt = () =>
    task().catch(({ message }) => /destroyed/.test(message));
  if (!(await attempt())) keepTrying(attempt);
}

/** Follows a deletion. While a reader such as a backup holds the log, it keeps trying, and nobody waits. */
export async function eraseDeleted({ db, wal }) {
  if (!wal) return;
  const mark = sql`pragma user_version = ${sql.lit(HAS_COPIES)}`;
  await persist(() => wal.append(() => mark.execute(db)).then(wal.empty));
}

async function hasRoomToRewrite(file) {
  const [{ size }, { bavail, bsize }] = [await stat(file), await statfs(file)];
  return bavail * bsize >= size * ROOM_TO_REWRITE;
}

async function runRewriter(file, isAwaited) {
  const child = fork(REWRITER, [file], { execArgv: [] });
  isAwaited
    .then(() => sleep(LONGEST_WAIT_OF_A_WRITE, null, { ref: false }))
    .then(() => child.kill("SIGKILL"));
  await once(child, "exit");
}

async function rewriteAfterDeletions({ db, wal, settings }) {
  const file = sqliteFile(settings.dataDir);
  const { rows } = await sql`pragma user_version`.execute(db);
  if (rows[0].userVersion !== HAS_COPIES || !(await hasRoomToRewrite(file)))
    return;
  await wal.withoutWrites((isAwaited) => runRewriter(file, isAwaited));
  await persist(wal.empty);
}

/** Tries now and then to rewrite a file that may hold copies, until the signal aborts. */
export function keepRewriting(services, pause, signal) {
  const rewrite = () =>
    rewriteAfterDeletions(services).catch((error) =>
      logError(error, "a rewrite"),
    );
  return repeat(rewrite, pause, signal);
}
