// The one retry that all failed background work shares, with a growing wait.
import { ACCOUNT_REFUSALS } from "../../rules/api/refusals";
import { SECOND } from "../../rules/time/units";
import { ignoreApiError } from "../api/ignoreApiError";

const LONGEST_WAIT = 30 * SECOND;

let retry = null;
let timeout = null;
let failureCount = 0;

/** Names the job that a retry runs; returns a function that stops the retries. */
export function retryWith(job) {
  retry = job;
  return () => {
    retry = null;
    cancelRetry();
  };
}

export function retryLater(error) {
  ignoreApiError(error);
  if (timeout || ACCOUNT_REFUSALS.includes(error.code)) return;
  const delay =
    Math.min(LONGEST_WAIT, 2 * SECOND * 2 ** failureCount++) *
    (0.5 + Math.random() / 2);
  timeout = setTimeout(() => {
    timeout = null;
    retry?.();
  }, delay);
}

export function cancelRetry() {
  clearTimeout(timeout);
  timeout = null;
}

export function forgetFailures() {
  failureCount = 0;
}
