import { startTransition, useEffect, useState } from "react";

const TAP_SETTLES_IN = 80;

/** A value as it was a moment ago, so that drawing it waits until a tap has been answered and stored. */
export function useAfterTap(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timeout = setTimeout(
      () => startTransition(() => setSettled(value)),
      TAP_SETTLES_IN,
    );
    return () => clearTimeout(timeout);
  }, [value]);
  return settled;
}
