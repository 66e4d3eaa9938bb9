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
import { useAccountStore } from "../../stores/account/accountStore";
import {
  monthsForDates,
  useHistoryStore,
} from "../../stores/sessions/historyStore";
import { loadRecords, recordsOn } from "../../stores/sessions/recordsStore";
import { useTodayStore } from "../../stores/sessions/todayStore";
import { useProfileStore } from "../../stores/settings/profileStore";
import { useClockStore } from "../../stores/timer/clockStore";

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

function useStoredMonths(months) {
  const isInMemory = useHistoryStore(({ loadedShelves }) =>
    months.every((month) => loadedShelves.has(month)),
  );
  const [listing, setListing] = useState(null);
  const isLoaded = isInMemory && Boolean(listing?.months);
  const hasFailed = !isLoaded && Boolean(listing?.hasFailed);
  useEffect(() => {
    if (isLoaded || hasFailed) return;
    loadRecords(months).then(
      (stored) => setListing({ months: stored }),
      () => setListing({ hasFailed: true }),
    );
  }, [months, isLoaded, hasFailed]);
  const retry = () => setListing(null);
  return { isLoaded, hasFailed, retry, storedMonths: listing?.months ?? [] };
}

/** What Records shows of a period. Only the months that its charts reach are read. */
export function useRecords(period, today) {
  const shelves = useHistoryStore((history) => history.shelves);
  const accountId = useAccountStore((account) => account.accountId);
  const profile = useProfileStore();
  const now = useTimeOfLastChange();

  const moss = mossSpan(
    period.lastDate < today ? period.lastDate : today,
    today,
  );
  // The average looks back a week, and an end can be moved on by one.
  const { firstDate, lastDate } = spanCovering([
    moss,
    {
      firstDate: addDays(trendSpan(period).firstDate, -WEEK_DAYS),
      lastDate: addDays(period.lastDate, WEEK_DAYS),
    },
  ]);
  const months = useMemo(
    () => monthsForDates(firstDate, lastDate),
    [firstDate, lastDate],
  );
  const { storedMonths, ...loading } = useStoredMonths(months);
  const { isLoaded } = loading;

  const sessions = useMemo(
    () => (isLoaded ? recordsOn(shelves, months, accountId) : []),
    [isLoaded, shelves, months, accountId],
  );
  const totals = useMemo(() => focusByDate(sessions, now), [sessions, now]);
  const listed = useMemo(
    () => sessionsIn(period, sessions, now),
    [period, sessions, now],
  );

  const heldMonths = [...storedMonths, ...Object.keys(shelves)]
    .filter((name) => name !== OPEN_SHELF)
    .sort();
  return {
    ...loading,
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
