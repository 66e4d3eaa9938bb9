import { useRef } from "react";

import { DOUBLE_TAP } from "../constants/touch";
import { shieldSpot } from "./TapShield";

let lastTap = null;

// By the touch's own time, as a busy phone may handle two quick taps far apart.
function isSecondTap(control, timeStamp) {
  const isSecond =
    lastTap?.control === control &&
    Math.abs(timeStamp - lastTap.timeStamp) < DOUBLE_TAP;
  if (!isSecond) lastTap = { control, timeStamp };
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
      if (secondTap !== "counts" && isSecondTap(control, event?.timeStamp))
        return;
      // A keyboard or a screen reader presses at no place.
      if (secondTap === "shielded" && event?.nativeEvent?.pageX)
        shieldSpot(event.nativeEvent);
      onPress?.(event);
    },
  };
}
