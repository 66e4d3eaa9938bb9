// How the app connects, and how patient it is. The benchmarks' phones are the same.
import { SECOND } from "../time/units.js";

/** What the app asks of its socket, beside its token. */
export const SOCKET_WISHES = { shortLists: true, marks: true };
export const REQUEST_TIMEOUT = 15 * SECOND;
export const SOCKET_PATIENCE = {
  timeout: 8 * SECOND,
  reconnectionDelay: 500,
  reconnectionDelayMax: 5 * SECOND,
};
/** An open app that has heard nothing for this long sends `connection:check`. */
export const QUIET_FOR = 12 * SECOND;
/** It drops the socket unless the answer comes this soon. */
export const ANSWER_WITHIN = 6 * SECOND;

/** The wait before a catch-up is tried again, after so many earlier failures. `chance` is from 0 to 1. */
export function retryWait(failureCount, chance) {
  const longest = Math.min(30 * SECOND, 2 * SECOND * 2 ** failureCount);
  return longest * (0.5 + chance / 2);
}
