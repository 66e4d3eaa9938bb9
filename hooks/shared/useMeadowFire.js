import { useMemo } from "react";

import { asFootprint } from "../../rules/nights/ownLogs";
import { addDays } from "../../rules/time/calendar";
import { useAccountStore } from "../../stores/account/accountStore";
import { useMeadowStore } from "../../stores/nights/meadowStore";
import { useNewSoloLogStore } from "../../stores/nights/soloLogs";
import { useProfileStore } from "../../stores/settings/profileStore";
import { useClockStore } from "../../stores/timer/clockStore";

/** What useFire gives in the solo meadow, and `lastNight`, the footprints of the night before. */
export function useMeadowFire() {
  const recentLogs = useMeadowStore((meadow) => meadow.recentLogs);
  const newId = useNewSoloLogStore(({ id }) => id);
  const today = useClockStore((clock) => clock.today);
  const { id, displayName, animal } = useProfileStore();
  const userId = useAccountStore(({ accountId }) => accountId) ?? id;
  return useMemo(() => {
    const leftOn = (date) =>
      recentLogs
        .filter((log) => log.date === date)
        .map((log) => asFootprint(log, { userId, displayName, animal }));
    const footprints = leftOn(today);
    return {
      fire: null,
      footprints,
      newLogs: footprints.filter((footprint) => footprint.id === newId),
      lastNight: today ? leftOn(addDays(today, -1)) : [],
    };
  }, [recentLogs, newId, today, userId, displayName, animal]);
}
