import { useAccountStore } from "../../stores/account/accountStore";
import { useHistoryStore } from "../../stores/sessions/historyStore";
import { openElsewhere } from "../../stores/sessions/openElsewhere";
import { useClockStore } from "../../stores/timer/clockStore";

/** The first session open on another device for which `isWanted(session, clock)` holds. */
export function useOpenElsewhere(isWanted) {
  const accountId = useAccountStore((account) => account.accountId);
  const shelves = useHistoryStore((history) => history.shelves);
  return useClockStore((clock) =>
    openElsewhere(shelves, accountId).find((open) => isWanted(open, clock)),
  );
}
