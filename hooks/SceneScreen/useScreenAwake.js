import { useEffect } from "react";

import { setScreenAwake } from "../../device/screenAwake";
import { useActivityStore } from "../../stores/presence/activityStore";
import { usePreferencesStore } from "../../stores/settings/preferencesStore";
import { useClockStore } from "../../stores/timer/clockStore";

export function useScreenAwake() {
  const hasSession = useActivityStore((activity) => activity.hasSession);
  const isWanted = usePreferencesStore(
    ({ keepsScreenAwake }) => keepsScreenAwake,
  );
  // A browser lets go of the screen in the background, so it is asked again on return.
  const isInForeground = useClockStore((clock) => clock.isInForeground);
  const isAwake = hasSession && isWanted && isInForeground;

  useEffect(() => {
    if (!isAwake) return;
    setScreenAwake(true);
    return () => void setScreenAwake(false);
  }, [isAwake]);
}
