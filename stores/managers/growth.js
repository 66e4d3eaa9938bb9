// Keeps the meadow's counts true, whenever the history, the goal or the night has changed and settled.
import { onDocumentsChanged } from "../../device/documents";
import { GROWTH } from "../../rules/storage/growthDocument";
import { SECOND } from "../../rules/time/units";
import { useAccountStore } from "../account/accountStore";
import { countMeadowFurther } from "../growth/countMeadow";
import { loadGrowth } from "../growth/growthStore";
import { useNavigationStore } from "../navigation/navigationStore";
import { useHistoryStore } from "../sessions/historyStore";
import { useTodayStore } from "../sessions/todayStore";
import { useProfileStore } from "../settings/profileStore";

const SETTLING = 2 * SECOND;
const BETWEEN_BITS = 60;

/** Returns a function that stops it. */
export function followGrowth() {
  let timeout;
  let isStopped = false;

  function countAfter(delay) {
    clearTimeout(timeout);
    if (!isStopped) timeout = setTimeout(count, delay);
  }

  // Pages have work of their own, and nobody sees the meadow behind one.
  async function count() {
    const { isPageOpen } = useNavigationStore.getState();
    const awaited = timeout;
    const isMoreLeft = !isPageOpen && (await countMeadowFurther());
    if (!isMoreLeft) await loadGrowth();
    else if (timeout === awaited) countAfter(BETWEEN_BITS);
  }

  const countOnChange = (store, field) =>
    store.subscribe(
      (state, last) => state[field] !== last[field] && countAfter(SETTLING),
    );
  const stops = [
    countOnChange(useHistoryStore, "shelves"),
    countOnChange(useTodayStore, "isNight"),
    countOnChange(useProfileStore, "pastGoals"),
    countOnChange(useAccountStore, "accountId"),
    countOnChange(useNavigationStore, "isPageOpen"),
    onDocumentsChanged(
      ({ names }) => names.includes(GROWTH.name) && loadGrowth(),
    ),
  ];
  loadGrowth();
  countAfter(SETTLING);
  return () => {
    isStopped = true;
    clearTimeout(timeout);
    stops.forEach((stop) => stop());
  };
}
