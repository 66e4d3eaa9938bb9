import { useEffect, useMemo, useState } from "react";

import { focusByDate } from "../../rules/records/days";
import {
  mossSpan,
  spanCovering,
  trendSpan,
  WEEK_DAYS,
} from "../../rules/records/periods";
import { sessionsIn } from "../../rules/records/records";
import { OPEN_SHELF } from "../../rules/storage/sessionShelves";
import { addDays } from "../../rules/time/calendar";
import { useHistoryStore } from "../../stores/sessions/historyStore";
import { useTodayStore } from "../../stores/sessions/todayStore";
import { useProfileStore } from "../../stores/settings/profileStore";
import { useClockStore } from "../../stores/timer/clockStore";
import { useStoredMonths } from "./useStoredMonths";

// The charts count in minutes, so they needn't follow every tick.
function useTimeOfLastChange() {
  const [now, setNow] = useState(useClockStore.getState().now);
  useEffect(() => {
    const stops = [useTodayStore, useHistoryStore].map((store) =>
      store.subscribe(() => setNow(useClockStore.getState().now)),
    );
    return () => stops.forEach((stop) => stop());
  }, []);
  return now;
}

/** What Records shows of a period. Only the months that its charts reach are read. */
export function useRecords(period, today) {
  const shelves = useHistoryStore((history) => history.shelves);
  const profile = useProfileStore();
  const now = useTimeOfLastChange();

  const lastLived = period.lastDate < today ? period.lastDate : today;
  const moss = mossSpan(lastLived, period.range === "year" ? lastLived : today);
  // The average looks back a week.
  const { firstDate, lastDate } = spanCovering([
    moss,
    {
      firstDate: addDays(trendSpan(period).firstDate, -WEEK_DAYS),
      lastDate: period.lastDate,
    },
  ]);
  const { months, sessions, storedMonths, ...loading } = useStoredMonths(
    firstDate,
    lastDate,
  );
  const totals = useMemo(() => focusByDate(sessions, now), [sessions, now]);
  const listed = useMemo(
    () => sessionsIn(period, sessions, now),
    [period, sessions, now],
  );

  const heldMonths = [...storedMonths, ...Object.keys(shelves)]
    .filter((name) => name !== OPEN_SHELF)
    .sort();
  const hasUnreadPast = heldMonths[0] < months[0];
  return {
    ...loading,
    // The first date with focus, or null if that is before the months that were read.
    began: hasUnreadPast ? null : ([...totals.keys()].sort()[0] ?? today),
    now,
    moss,
    sessions,
    listed,
    ledger: { totals, profile, today },
    // Shelves go by UTC, so the first can hold a session of the day before.
    hasEarlier: `${heldMonths[0] ?? today.slice(0, 7)}-01` <= period.firstDate,
    isEmpty:
      sessions.length === 0 &&
      heldMonths.every((month) => months.includes(month)),
  };
}
