import { useMemo } from "react";

import { hasAddedLog } from "../../rules/firewood/firewood";
import { dateAt } from "../../rules/time/calendar";
import { useAccountStore } from "../../stores/account/accountStore";
import { useMemberStore } from "../../stores/account/memberStore";
import { useFireStore } from "../../stores/firewood/fireStore";
import { useTodayStore } from "../../stores/sessions/todayStore";
import { useClockStore } from "../../stores/timer/clockStore";
import { useIsOffline } from "./useIsOffline";
import { useMeadowFire } from "./useMeadowFire";

const NONE = [];

/** Footprints without those of blocked members. */
export function useUnblocked(footprints) {
  const blocked = useAccountStore((account) => account.blocked);
  return useMemo(
    () =>
      footprints?.filter(
        (footprint) =>
          !blocked.some(({ userId }) => userId === footprint.userId),
      ) ?? null,
    [footprints, blocked],
  );
}

/** The camp's `fire` (null in the meadow), today's `footprints` (null until known) and the `newLogs`. */
export function useFire() {
  const camp = useAccountStore((account) => account.camp);
  const live = useFireStore();
  const isOffline = useIsOffline();
  const isLive = live.campId === camp?.id;
  const lastKnown = isLive ? live.fire : camp;
  // Offline, nobody tells us of the camp's midnight.
  const isOld = useClockStore(
    ({ now }) =>
      isOffline &&
      camp !== null &&
      dateAt(now, camp.timeZone) > lastKnown.fireDate,
  );
  const campFire = {
    fire: isOld ? { ...lastKnown, fireLevel: 0, logCount: 0 } : lastKnown,
    footprints: useUnblocked(isLive && !isOld ? live.footprints : null),
    newLogs: isLive ? live.newLogs : NONE,
  };
  const meadowFire = useMeadowFire();
  return camp ? campFire : meadowFire;
}

/** "open" when a log can be added, or why not: added, daytime, or in a camp offline. */
export function useFirewoodState() {
  const isInCamp = useAccountStore(({ camp }) => camp !== null);
  const isOffline = useIsOffline();
  const lastLogDate = useMemberStore((member) => member.lastLogDate);
  const hasAdded = useClockStore(({ today }) =>
    hasAddedLog(lastLogDate, today),
  );
  const hasAddedAlone = useMeadowFire().footprints.length > 0;
  const isNight = useTodayStore((today) => today.isNight);
  if (isInCamp ? hasAdded : hasAddedAlone) return "added";
  if (isInCamp && isOffline) return "offline";
  return isNight ? "open" : "daytime";
}
