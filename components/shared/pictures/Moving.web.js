import { useLayoutEffect, useRef } from "react";
import Animated from "react-native-reanimated";

import { OWN_LAYER } from "./pixelStyles";

// Chromium sorts the whole page into layers again whenever one is shifted, unless an
// animation has already told it that the layer could be anywhere. This one never plays.
function warnOfMoves(element) {
  const warning = element.animate(
    { transform: ["none", "none"] },
    { delay: 1, duration: 1 },
  );
  warning.pause();
  return () => warning.cancel();
}

/** A view that is shifted on the beat, unless it `isHeld`. On a layer of its own, it isn't painted again. */
export default function Moving({ isHeld = false, style, children }) {
  const view = useRef(null);
  useLayoutEffect(() => {
    if (!isHeld) return warnOfMoves(view.current);
  }, [isHeld]);
  return (
    <Animated.View ref={view} style={[!isHeld && OWN_LAYER, style]}>
      {children}
    </Animated.View>
  );
}
