import { createContext, use, useEffect, useMemo, useRef } from "react";
import { useSharedValue } from "react-native-reanimated";

import { onBeat } from "../../../utils/metronome";

const BeatContext = createContext(null);

/**
 * Gives `beat`, a shared value that counts the beats so far, and `readBeat()` for use outside worklets.
 * What is slow follows `evenBeat`, which counts in twos, so that the beats between redraw little.
 */
export function useBeat() {
  return use(BeatContext);
}

/** Moves every Sprite and Looping inside it on together, one beat at a time. */
export default function Beat({ isStill, children }) {
  const beat = useSharedValue(0);
  const evenBeat = useSharedValue(0);
  const count = useRef(0);

  useEffect(() => {
    if (isStill) return;
    return onBeat(() => {
      beat.set(++count.current);
      if (count.current % 2 === 0) evenBeat.set(count.current);
    });
  }, [beat, evenBeat, isStill]);

  const value = useMemo(
    () => ({ beat, evenBeat, readBeat: () => count.current }),
    [beat, evenBeat],
  );
  return <BeatContext value={value}>{children}</BeatContext>;
}
