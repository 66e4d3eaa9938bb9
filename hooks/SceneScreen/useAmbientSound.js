import { useEffect, useState } from "react";

import { playLoop } from "../../device/ambience";
import { soundsOf } from "../../rules/outdoors/wildlife";
import {
  playAmbience,
  usePreferencesStore,
} from "../../stores/settings/preferencesStore";
import { useClockStore } from "../../stores/timer/clockStore";
import { useFire } from "../shared/useFire";
import { useOutdoors } from "./useOutdoors";
import { useSky } from "./useSky";

/** Plays a loop while it has a `name`, anew at each `attempt`. Gives whether it is held back. */
function useLoop(name, attempt) {
  const [isHeard, setIsHeard] = useState(true);
  useEffect(() => {
    if (!name) return;
    const stop = playLoop(name, setIsHeard);
    return () => {
      stop();
      setIsHeard(true);
    };
  }, [name, attempt]);
  return !isHeard;
}

/** Plays the scene's sounds while they are wanted and the app is seen. Gives `isOn` and `toggle()`. */
export function useAmbientSound() {
  const isWanted = usePreferencesStore(({ playsAmbience }) => playsAmbience);
  const isSeen = useClockStore(({ isInForeground }) => isInForeground);
  const { isKnown, isNight } = useSky();
  const { fire } = useFire();
  const isFireLit = fire === null || fire.fireLevel > 0;
  const sounds = soundsOf({ ...useOutdoors(), isNight, isFireLit });
  const [near, far] = isWanted && isSeen && isKnown ? sounds : [];
  const [attempt, setAttempt] = useState(0);
  const isNearSilent = useLoop(near, attempt);
  const isFarSilent = useLoop(far, attempt) || !far;
  const isHeldBack = isNearSilent && isFarSilent;

  // What can't be heard shows as off, so that a tap asks for it and doesn't refuse it.
  return {
    isOn: isWanted && !isHeldBack,
    toggle: () =>
      isHeldBack ? setAttempt(attempt + 1) : playAmbience(!isWanted),
  };
}
