import { useCallback, useLayoutEffect, useRef } from "react";

/** A function that never changes and calls the latest `callback`, so that memoised children stay put. */
export default function useSteadyCallback(callback) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...values) => latest.current(...values), []);
}
