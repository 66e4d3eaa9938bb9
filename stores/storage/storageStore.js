// The queue of writes to storage. A failed one is shown, and retried in order.
import { create } from "zustand";

import { SECOND } from "../../rules/time/units";

const LONGEST_WAIT = 30 * SECOND;

export const useStorageStore = create(() => ({
  isFailing: false,
  hasSetAsideData: false,
  hasNewerData: false,
}));

let lastJob = Promise.resolve();
let endWait = null;
const waitsToEnd = new Set();

function wait(milliseconds) {
  return new Promise((resolve) => {
    const timeout = setTimeout(resolve, milliseconds);
    endWait = () => {
      clearTimeout(timeout);
      resolve();
    };
  });
}

async function untilDone(job) {
  for (let delay = SECOND; ; delay = Math.min(delay * 2, LONGEST_WAIT)) {
    try {
      const result = await job();
      if (useStorageStore.getState().isFailing)
        useStorageStore.setState({ isFailing: false });
      return result;
    } catch (error) {
      console.warn("Storage failed", error);
      useStorageStore.setState({ isFailing: true });
      waitsToEnd.forEach((giveUp) => giveUp());
      await wait(delay);
    }
  }
}

/** Runs a storage job after those before it, again and again until it works. */
export function persist(job) {
  lastJob = lastJob.then(() => untilDone(job));
  return lastJob;
}

export function whenStored() {
  return lastJob;
}

/** Waits for work that includes queued writes, but rejects once they fail, as they are retried without end. */
export function unlessStorageFails(work) {
  return new Promise((resolve, reject) => {
    const giveUp = () => reject(new Error("Storage is failing"));
    if (useStorageStore.getState().isFailing) giveUp();
    waitsToEnd.add(giveUp);
    work.then(resolve, reject).finally(() => waitsToEnd.delete(giveUp));
  });
}

/** Like whenStored, but rejects while writes fail: waiting would also hold up a backup, when it is needed most. */
export function finishEarlierWrites() {
  return unlessStorageFails(whenStored());
}

export function retryStorageNow() {
  endWait?.();
}

export function noteNewerData(hasNewerData) {
  useStorageStore.setState({ hasNewerData });
}

export function noteSetAsideData(hasSetAsideData) {
  useStorageStore.setState({ hasSetAsideData });
}
