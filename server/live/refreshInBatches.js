import { refreshPeople } from "./refreshPeople.js";

const LARGEST_BATCH = 500;

/** Gives `refresh(userId)`, which refreshes a person together with the others who are waiting. */
export function refreshInBatches(live) {
  let batch = null;

  function openBatch() {
    const ids = new Set();
    const done = live.inTurn(() => {
      if (batch?.ids === ids) batch = null;
      return refreshPeople(live, [...ids]);
    });
    return { ids, done };
  }

  return function refresh(userId) {
    if (!batch || batch.ids.size >= LARGEST_BATCH) batch = openBatch();
    batch.ids.add(userId);
    return batch.done;
  };
}
