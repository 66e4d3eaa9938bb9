import {
  setImmediate as nextTurn,
  setTimeout as sleep,
} from "node:timers/promises";

import { logError } from "../http/toRefusal.js";

/** Runs tasks one after another, so that an older reading never overwrites a newer. */
export function createTurns() {
  let last = Promise.resolve();
  return function inTurn(task) {
    // SQLite answers at once, so without a pause a long queue would starve the sockets.
    last = last
      .then(() => nextTurn())
      .then(task)
      .catch(logError);
    return last;
  };
}

/** Runs a task again and again, with a pause between, until the signal aborts. */
export async function repeat(task, pause, signal) {
  for (;;) {
    await sleep(pause, null, { signal }).catch(() => {});
    if (signal.aborted) return;
    try {
      await task();
    } catch (error) {
      logError(error);
    }
  }
}
