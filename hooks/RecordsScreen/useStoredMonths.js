import { useEffect, useMemo, useState } from "react";

import { useAccountStore } from "../../stores/account/accountStore";
import {
  monthsForDates,
  useHistoryStore,
} from "../../stores/sessions/historyStore";
import { loadRecords, recordsOn } from "../../stores/sessions/recordsStore";

function useLoading(months) {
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
  return {
    isInMemory,
    isLoaded,
    hasFailed,
    retry,
    storedMonths: listing?.months ?? [],
  };
}

/** Reads the `months` that some dates reach, and gives the member's `sessions` in them. */
export function useStoredMonths(firstDate, lastDate) {
  const shelves = useHistoryStore((history) => history.shelves);
  const accountId = useAccountStore((account) => account.accountId);
  const months = useMemo(
    () => monthsForDates(firstDate, lastDate),
    [firstDate, lastDate],
  );
  const loading = useLoading(months);
  const { isInMemory } = loading;
  const sessions = useMemo(
    () => (isInMemory ? recordsOn(shelves, months, accountId) : []),
    [isInMemory, shelves, months, accountId],
  );
  return { ...loading, months, sessions };
}
