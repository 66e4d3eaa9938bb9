import { startTransition, useEffect, useState } from "react";

/** A value once it has stayed the same for `delay` milliseconds. Drawing it never holds up a tap or a key. */
export function useSettled(value, delay) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timeout = setTimeout(
      () => startTransition(() => setSettled(value)),
      delay,
    );
    return () => clearTimeout(timeout);
  }, [value, delay]);
  return settled;
}
