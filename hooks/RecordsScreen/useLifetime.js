import { useEffect, useState } from "react";

import { useAccountStore } from "../../stores/account/accountStore";
import { useHistoryStore } from "../../stores/sessions/historyStore";
import { countLifetime } from "../../stores/sessions/lifetime";

/** The member's figures over all time, counted again after each change: null at first, or { hasFailed }. */
export function useLifetime(timeOfLastChange) {
  const shelves = useHistoryStore((history) => history.shelves);
  const accountId = useAccountStore((account) => account.accountId);
  const [lifetime, setLifetime] = useState(null);
  useEffect(() => {
    countLifetime().then(setLifetime, () => setLifetime({ hasFailed: true }));
  }, [shelves, accountId, timeOfLastChange]);
  return lifetime;
}
