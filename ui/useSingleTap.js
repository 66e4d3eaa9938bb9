import { useRef } from "react";

import { TOUCH_TARGET } from "../constants/spacing";
import { DOUBLE_TAP } from "../constants/touch";
import { shieldSpot } from "./TapShield";

let lastTap = null;

// A button that has moved and is tapped at its new place was aimed at anew.
function isElsewhere(spot, other) {
  if (!spot || !other) return false;
  const across = Math.abs(spot.pageX - other.pageX);
  return Math.max(across, Math.abs(spot.pageY - other.pageY)) >= TOUCH_TARGET;
}

// By the touch's own time, as a busy phone may handle two quick taps far apart.
function isSecondTap(tap) {
  const isSecond =
    lastTap?.control === tap.control &&
    Math.abs(tap.timeStamp - lastTap.timeStamp) < DOUBLE_TAP &&
    !isElsewhere(tap.spot, lastTap.spot);
  if (!isSecond) lastTap = tap;
  return isSecond;
}

/** The press handlers of a Touchable, which explains `secondTap` and `meaning`. */
export function useSingleTap({ secondTap, meaning, onPressIn, onPress }) {
  const control = useRef({ meaningAtLanding: undefined });
  return {
    onPressIn(event) {
      control.current.meaningAtLanding = meaning;
      onPressIn?.(event);
    },
    onPress(event) {
      const meant = control.current.meaningAtLanding ?? meaning;
      control.current.meaningAtLanding = undefined;
      if (meant !== meaning) return;
      const { timeStamp, nativeEvent: { pageX, pageY } = {} } = event ?? {};
      // A keyboard or a screen reader presses at no place.
      const spot = secondTap === "shielded" && pageX ? { pageX, pageY } : null;
      if (secondTap !== "counts" && isSecondTap({ control, timeStamp, spot }))
        return;
      if (spot) shieldSpot(spot);
      onPress?.(event);
    },
  };
}
