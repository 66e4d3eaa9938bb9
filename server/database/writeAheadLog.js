// SQLite commits to a log, and a checkpoint later copies that into the file. Left to
// itself, it does so in the commit that fills the log, and holds up every request.
import { Piscina } from "piscina";

import { MINUTE } from "../../rules/time/units.js";
import { logError } from "../http/toRefusal.js";
import { flush } from "./flush.js";

const PAGES_A_CHECKPOINT = 1000;

function createQueue() {
  let last = Promise.resolve();
  return function enqueue(task) {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}

/** Takes over a connection's checkpoints, and runs them in a worker thread. */
export function keepWriteAheadLog(database) {
  database.pragma("wal_autocheckpoint = 0");
  const measure = database.prepare("pragma wal_checkpoint(noop)");
  // Unlike the database's name, this has its links resolved, as the log's has.
  const [{ file }] = database.pragma("database_list");
  const worker = new Piscina({
    filename: new URL("checkpointWorker.js", import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: MINUTE,
  });
  const [amongWrites, amongChores] = [createQueue(), createQueue()];
  let isCheckpointAsked = false;
  let onWriteWaiting;

  async function checkpoint(lastMode) {
    // Closing the database empties its log too.
    if (!database.open) return true;
    const run = (mode) => worker.run({ file, mode });
    await run("passive");
    // The log starts afresh only once all of it is copied, so writes wait for the last few pages.
    return amongWrites(() => run(lastMode));
  }

  function checkpointIfLong() {
    if (isCheckpointAsked) return;
    const { log, checkpointed } = measure.get();
    if (log < PAGES_A_CHECKPOINT || checkpointed === log) return;
    isCheckpointAsked = true;
    amongChores(() => checkpoint("passive"))
      .catch((error) => logError(error, "a checkpoint"))
      .finally(() => (isCheckpointAsked = false));
  }

  function append(write) {
    onWriteWaiting?.();
    return amongWrites(() => {
      if (database.open) checkpointIfLong();
      return write();
    });
  }

  function withoutFlushing(write) {
    database.pragma("synchronous = NORMAL");
    return write().finally(() => database.pragma("synchronous = FULL"));
  }

  return {
    /** Every write goes through this. */
    append,

    /** The same, but only its caller waits for the disk. Others may read the write meanwhile. */
    async appendAside(write) {
      const result = await append(() => withoutFlushing(write));
      await flush(`${file}-wal`);
      return result;
    },

    /** Says whether the log could be emptied, which a reader such as a backup prevents. */
    empty: () => amongChores(() => checkpoint("truncate")),

    /** Holds writes back during `task(isAwaited)`. That promise resolves once one is waiting. */
    withoutWrites(task) {
      const isAwaited = new Promise((resolve) => (onWriteWaiting = resolve));
      return amongChores(() =>
        amongWrites(() => database.open && task(isAwaited)),
      );
    },

    /** Closes the connection, after the work in hand. */
    close() {
      onWriteWaiting?.();
      return amongChores(async () => {
        await amongWrites(() => database.close());
        await worker.destroy();
      });
    },
  };
}
