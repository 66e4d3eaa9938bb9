// One request may carry 40,000 events each way. They are worked through in
// slices of a few milliseconds, and every other request that has arrived goes first.
import { createTurns } from "../live/turns.js";

const EVENTS_A_SLICE = 500;
/** What a session costs beside its events, in events. */
const SESSION_OVERHEAD = 6;

const inTurn = createTurns();

/** Waits for the sockets to be served. Slices of all requests share one queue. */
export function giveWay() {
  return inTurn(() => {});
}

// A session that was sent hasn't been checked yet, and may be anything.
function weightOf(session) {
  const lists = [session?.events, session?.trimmedBreaks].filter(Array.isArray);
  return lists.reduce((sum, { length }) => sum + length, SESSION_OVERHEAD);
}

/** Sessions in order, a slice at a time. A few make one slice, which doesn't wait. */
export async function* inSlices(sessions) {
  let slice = [];
  let weight = 0;
  for (const session of sessions) {
    if (weight >= EVENTS_A_SLICE) {
      yield slice;
      await giveWay();
      [slice, weight] = [[], 0];
    }
    slice.push(session);
    weight += weightOf(session);
  }
  if (slice.length > 0) yield slice;
}
