// The one retry that all failed background work shares, with a growing wait.
import { retryWait } from "../../rules/api/connection";
import { ACCOUNT_REFUSALS } from "../../rules/api/refusals";
import { ignoreApiError } from "../api/ignoreApiError";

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
  const delay = retryWait(failureCount++, Math.random());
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
