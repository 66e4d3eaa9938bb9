import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

/** Whether the system asks for reduced motion. Reanimated only knows how it was at launch. */
export default function useWantsStillness() {
  const [wantsStillness, setWantsStillness] = useState(useReducedMotion());

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setWantsStillness);
    const listener = AccessibilityInfo.addEventListener(
      "reduceMotionChanged",
      setWantsStillness,
    );
    return () => listener?.remove();
  }, []);

  return wantsStillness;
}
