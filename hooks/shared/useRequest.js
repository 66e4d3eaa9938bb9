import { useRef, useState } from "react";

const UNREACHABLE =
  "The server can’t be reached. Try again when you are back online.";

/** What to tell the member about a failed request. */
export function describeFailure(error) {
  return error.code === "offline" ? UNREACHABLE : error.message;
}

/** Runs `job` on a tap, once at a time, and holds its `error` and the `problem` to show. */
export function useRequest(job) {
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState(null);
  // A second tap can come before the button is drawn as busy.
  const isRunning = useRef(false);

  async function run(...details) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    setError(null);
    try {
      await job(...details);
    } catch (failure) {
      setError(failure);
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return {
    run,
    isBusy,
    error,
    problem: error && describeFailure(error),
    forgetError: () => setError(null),
  };
}
