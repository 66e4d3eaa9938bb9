import { useAccountStore } from "../../stores/account/accountStore";
import { countOtherRecords } from "../../stores/account/otherRecords";
import { formatCount } from "../../utils/format";

function useCount(isDeleted) {
  return useAccountStore((account) =>
    countOtherRecords(account, { isDeleted }),
  );
}

/** What to say of this phone's sessions `ofAnother` account and `ofDeleted` ones, or null of none. */
export function useOtherRecords() {
  const anothersCount = useCount(false);
  const deletedCount = useCount(true);
  return {
    deletedCount,
    ofAnother:
      anothersCount > 0
        ? `This phone keeps ${formatCount(anothersCount, "session")} of another account, shown when you sign out or sign in to it.`
        : null,
    ofDeleted:
      deletedCount > 0
        ? `This phone keeps ${formatCount(deletedCount, "session")} of a deleted account, apart from yours.`
        : null,
  };
}
