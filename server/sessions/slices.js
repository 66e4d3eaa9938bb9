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

function weightOf({ events, trimmedBreaks }) {
  return SESSION_OVERHEAD + events.length + (trimmedBreaks?.length ?? 0);
}

/** Sessions in order, as a list of slices. */
export function slicesOf(sessions) {
  const slices = [];
  let weight = Infinity;
  for (const session of sessions) {
    if (weight >= EVENTS_A_SLICE) {
      slices.push([]);
      weight = 0;
    }
    slices.at(-1).push(session);
    weight += weightOf(session);
  }
  return slices;
}

/** Gives way between slices. A few sessions make one slice, which doesn't wait. */
export async function* oneByOne(slices) {
  let isFirst = true;
  for (const slice of slices) {
    if (!isFirst) await giveWay();
    isFirst = false;
    yield slice;
  }
}
