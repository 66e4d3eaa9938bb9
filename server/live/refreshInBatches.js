import { SECOND } from "../../rules/time/units.js";
import { refreshPeople } from "./refreshPeople.js";
import { watchRush } from "./rush.js";

const LARGEST_BATCH = 1000;

/**
 * Gives `refresh(userId)`, which refreshes a person together with the others who are
 * waiting. In a rush it waits for more, since a batch shares its queries and its lists.
 */
export function refreshInBatches(live, signal) {
  const noteArrival = watchRush({ each: 5, longest: SECOND });
  let batch = null;

  function openBatch(wait) {
    const ids = new Set();
    let start;
    const done = new Promise((resolve) => (start = resolve)).then(() =>
      live.inTurn(() => {
        if (batch?.ids === ids) batch = null;
        if (!signal.aborted) return refreshPeople(live, [...ids]);
      }),
    );
    if (wait > 0) setTimeout(start, wait);
    else start();
    return { ids, start, done };
  }

  return function refresh(userId) {
    if (batch?.ids.has(userId)) return batch.done;
    const wait = noteArrival();
    if (!batch || batch.ids.size >= LARGEST_BATCH) batch = openBatch(wait);
    if (batch.ids.add(userId).size === LARGEST_BATCH) batch.start();
    return batch.done;
  };
}
