import { useRef } from "react";

import { DOUBLE_TAP } from "../../constants/touch";

/**
 * A control changes meaning when tapped, so the handler that `once(control,
 * action)` makes drops a second tap that comes too soon. A tap on another
 * control never waits.
 */
export function useSingleTap() {
  const lastTap = useRef(null);
  // The touch's own time, as a busy phone may handle two quick taps far apart.
  return (control, action) =>
    ({ timeStamp }) => {
      const last = lastTap.current;
      if (
        last?.control === control &&
        Math.abs(timeStamp - last.timeStamp) < DOUBLE_TAP
      )
        return;
      lastTap.current = { control, timeStamp };
      action();
    };
}
