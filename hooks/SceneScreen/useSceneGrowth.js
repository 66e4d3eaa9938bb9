import { useEffect, useMemo, useState } from "react";

import { nextArrival } from "../../rules/growth/growth";
import { SECOND } from "../../rules/time/units";
import {
  noteSeen,
  useGrowthStore,
  useIsGrowthLoaded,
} from "../../stores/growth/growthStore";
import {
  selectIsSceneCovered,
  useNavigationStore,
} from "../../stores/navigation/navigationStore";
import { useClockStore } from "../../stores/timer/clockStore";
import { useGrowth } from "../shared/useGrowth";

// The log that earned a step reaches the fire first.
export const BEFORE_ARRIVAL = 3 * SECOND;
export const ARRIVAL = 5 * SECOND;

/**
 * The World's `growth`, or null until it is known. A new step is held back
 * until the scene is in view, and is then `arriving` for a while.
 */
export function useSceneGrowth() {
  const { place, isInCamp, isKnown, nights, logs, mossDays } = useGrowth();
  const isLoaded = useIsGrowthLoaded();
  const noted = useGrowthStore(({ seenNights }) => seenNights[place]);
  const isCovered = useNavigationStore(selectIsSceneCovered);
  const isInForeground = useClockStore((clock) => clock.isInForeground);
  const [begun, setBegun] = useState(null);

  // What a camp built before you came is simply there.
  const isNewHere = isLoaded && isInCamp && isKnown && noted === undefined;
  useEffect(() => {
    if (isNewHere) noteSeen(place, nights);
  }, [isNewHere, place, nights]);

  const step = nextArrival(nights, noted ?? (isInCamp ? nights : 0));
  const isWatched = isLoaded && isInForeground && !isCovered;
  const due = step && `${place} ${step.id}`;
  const hasBegun = Boolean(due) && begun === due;
  useEffect(() => {
    if (!due || !isWatched) return;
    const timeout = hasBegun
      ? setTimeout(() => noteSeen(place, step.nights), ARRIVAL)
      : setTimeout(() => setBegun(due), BEFORE_ARRIVAL);
    return () => clearTimeout(timeout);
  }, [due, hasBegun, isWatched, place, step]);

  const shownNights = step ? step.nights - Number(!hasBegun) : nights;
  const arriving = hasBegun ? step.id : null;
  return useMemo(
    () => (isLoaded ? { nights: shownNights, logs, mossDays, arriving } : null),
    [isLoaded, shownNights, logs, mossDays, arriving],
  );
}
