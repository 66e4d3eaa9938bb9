import { useEffect } from "react";

import { setScreenAwake } from "../../device/screenAwake";
import { useClockStore } from "../../stores/clockStore";
import { selectOpenSession, useHistoryStore } from "../../stores/historyStore";
import { usePreferencesStore } from "../../stores/preferencesStore";
import { useAfterTap } from "./useAfterTap";

export function useScreenAwake() {
  const hasSession = useHistoryStore((history) =>
    Boolean(selectOpenSession(history)),
  );
  const isWanted = usePreferencesStore(
    ({ keepsScreenAwake }) => keepsScreenAwake,
  );
  // A browser lets go of the screen in the background, so it is asked again on return.
  const isInForeground = useClockStore((clock) => clock.isInForeground);
  const isAwake = useAfterTap(hasSession) && isWanted && isInForeground;

  useEffect(() => {
    if (!isAwake) return;
    setScreenAwake(true);
    return () => void setScreenAwake(false);
  }, [isAwake]);
}
