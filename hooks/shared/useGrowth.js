import { useMemo } from "react";

import { MEADOW } from "../../rules/growth/growth";
import { useAccountStore } from "../../stores/account/accountStore";
import { useGrowthStore } from "../../stores/growth/growthStore";

/**
 * What the `place` on show has earned: a camp's lit `nights` and `logs`, or the
 * meadow's days at the goal. `isKnown` is false while an older reply is all we have of a camp.
 */
export function useGrowth() {
  const camp = useAccountStore((account) => account.camp);
  const ownNights = useGrowthStore((growth) => growth.nights);
  const mossDays = useGrowthStore((growth) => growth.mossDays);
  const place = camp?.id ?? MEADOW;
  const nights = camp ? camp.litNights : ownNights;
  const logs = camp ? camp.totalLogs : ownNights;
  return useMemo(
    () => ({
      place,
      isInCamp: place !== MEADOW,
      isKnown: nights !== undefined,
      nights: nights ?? 0,
      logs: logs ?? 0,
      mossDays,
    }),
    [place, nights, logs, mossDays],
  );
}
