// How patient the app is with the server. The benchmarks' phones are the same.
import { SECOND } from "../time/units.js";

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
