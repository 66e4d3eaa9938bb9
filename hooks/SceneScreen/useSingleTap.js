import { useRef } from "react";

import { steadyNow } from "../../device/clock";

const DOUBLE_TAP = 300;

/**
 * A control changes meaning when tapped, so `once(control, action)` drops a
 * second tap that comes too soon. A tap on another control never waits.
 */
export function useSingleTap() {
  const lastTap = useRef(null);
  return function once(control, action) {
    const at = steadyNow();
    if (
      lastTap.current?.control === control &&
      at - lastTap.current.at < DOUBLE_TAP
    )
      return;
    lastTap.current = { control, at };
    action();
  };
}
