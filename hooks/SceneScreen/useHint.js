import { useEffect, useState } from "react";

import { HINT_OF_SCREEN, hintDue } from "../../rules/hints/hints";
import { SECOND } from "../../rules/time/units";
import { useAccountStore } from "../../stores/account/accountStore";
import { useMemberStore } from "../../stores/account/memberStore";
import { useHintStore } from "../../stores/navigation/hintStore";
import {
  selectIsSceneCovered,
  useNavigationStore,
} from "../../stores/navigation/navigationStore";
import { useMeadowStore } from "../../stores/nights/meadowStore";
import { useActivityStore } from "../../stores/presence/activityStore";
import { useTodayStore } from "../../stores/sessions/todayStore";
import { useProfileStore } from "../../stores/settings/profileStore";
import { useClockStore } from "../../stores/timer/clockStore";
import { changeTimer, useTimerStore } from "../../stores/timer/storedTimer";
import { useFirewoodState } from "../shared/useFire";

// What brought the moment about is seen first.
const WAIT = 2 * SECOND;
const STAY = 9 * SECOND;

function noteSeen(hint) {
  if (!hint || useTimerStore.getState().seenHints.includes(hint)) return;
  changeTimer(({ seenHints }) => ({
    seenHints: [...new Set([...seenHints, hint])],
  }));
}

function useHintDue() {
  const createdAt = useProfileStore((profile) => profile.createdAt);
  const isSignedIn = useAccountStore(({ accountId }) => accountId !== null);
  const hasNoCampLog = useMemberStore(
    ({ isKnown, lastLogDate }) =>
      !isSignedIn || (isKnown && lastLogDate === null),
  );
  const hasNoSoloLog = useMeadowStore(
    ({ recentLogs }) => recentLogs.length === 0,
  );
  const facts = {
    seen: useTimerStore(({ seenHints }) => seenHints),
    // Not the dial's phase, or the tap on Start would wait for this.
    isFocusing: useActivityStore(({ hasSession }) => hasSession),
    hasFinishedToday: useTodayStore(({ finishedCount }) => finishedCount > 0),
    isNight: useTodayStore(({ isNight }) => isNight),
    isSignedIn,
    canAddFirstLog:
      useFirewoodState() === "open" && hasNoCampLog && hasNoSoloLog,
  };
  return useClockStore(({ now, isInForeground }) =>
    isInForeground ? hintDue({ ...facts, age: now - createdAt }) : null,
  );
}

/** The hint to show now, or null. It waits until the Scene is in view, and counts as seen once it has shown. */
export function useHint() {
  const [shown, setShown] = useState(null);
  const due = useHintDue();
  const isCovered = useNavigationStore(selectIsSceneCovered);
  const next = isCovered || shown ? null : due;

  useEffect(
    () =>
      useNavigationStore.subscribe(({ requestedPage, openSheets }) =>
        noteSeen(HINT_OF_SCREEN[(requestedPage ?? openSheets.at(-1))?.name]),
      ),
    [],
  );

  useEffect(() => {
    if (!next) return;
    const timeout = setTimeout(() => {
      setShown(next);
      noteSeen(next);
    }, WAIT);
    return () => clearTimeout(timeout);
  }, [next]);

  useEffect(() => {
    if (!shown) return;
    const timeout = setTimeout(() => setShown(null), STAY);
    return () => clearTimeout(timeout);
  }, [shown]);

  const isHinting = Boolean(next ?? shown);
  useEffect(() => {
    useHintStore.setState({ isHinting });
    return () => useHintStore.setState({ isHinting: false });
  }, [isHinting]);

  return shown;
}
