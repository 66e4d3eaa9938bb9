// Counts the meadow's days from the months that have changed, a few at a time.
import isEqual from "fast-deep-equal";

import { readDocuments, updateDocuments } from "../../device/documents";
import { listMonths } from "../../device/sessionArchive";
import { MEADOW } from "../../rules/growth/growth";
import {
  meadowCounts,
  withNight,
  withoutUnearnedDays,
  withSessionsCounted,
} from "../../rules/growth/meadowDays";
import { GROWTH } from "../../rules/storage/growthDocument";
import {
  countsFor,
  monthsBetween,
  OPEN_SHELF,
} from "../../rules/storage/sessionShelves";
import { OUTBOX, shelfDocument } from "../../rules/storage/storedData";
import { DAY } from "../../rules/time/units";
import { useAccountStore } from "../account/accountStore";
import { useTodayStore } from "../sessions/todayStore";
import { useProfileStore } from "../settings/profileStore";
import { persist } from "../storage/storageStore";
import { useClockStore } from "../timer/clockStore";

// Few enough that a tap never waits long behind them.
const MONTHS_AT_ONCE = 2;

// A day at a month's edge may also have sessions on the shelf beside it.
function withNeighbours(months) {
  const around = (first) =>
    monthsBetween({ from: first - DAY, to: first + 31 * DAY });
  return [
    ...new Set(months.flatMap((month) => around(Date.parse(`${month}-01`)))),
  ];
}

async function markAllUncounted(countedUnder) {
  const uncounted = await listMonths();
  if (uncounted.length === 0) return false;
  await updateDocuments([OUTBOX, GROWTH], ([outbox, growth]) => [
    { ...outbox, uncounted },
    { ...growth, countedUnder },
  ]);
  return true;
}

function countMonths(months, { accountId, now, ...ledger }) {
  const shelves = [OPEN_SHELF, ...withNeighbours(months)].map(shelfDocument);
  return updateDocuments(
    [OUTBOX, GROWTH, ...shelves],
    ([outbox, growth, ...held]) => {
      const stored = held.flatMap((shelf) => shelf.sessions);
      const own = stored.filter((session) => countsFor(session, accountId));
      const uncounted = outbox.uncounted?.filter(
        (month) => !months.includes(month),
      );
      const days = withoutUnearnedDays(growth, stored, { months, now });
      return [{ ...outbox, uncounted }, withSessionsCounted(days, own, ledger)];
    },
  );
}

// Night falls while the session still runs, and so before it is on any month's shelf.
function withTotals(growth, today) {
  const days = useTodayStore.getState().isNight
    ? withNight(growth, today, useProfileStore.getState().goalMinutes)
    : growth;
  const counts = meadowCounts(days);
  // What was built by mistake arrives again when it is earned.
  const seenNights = { ...growth.seenNights };
  if (seenNights[MEADOW] > counts.nights) seenNights[MEADOW] = counts.nights;
  return { ...days, ...counts, seenNights };
}

/**
 * Does the next bit of counting, and resolves with whether more is left. The
 * totals change only at the end, so a restored history grows the meadow at once.
 */
export function countMeadowFurther() {
  return persist(async () => {
    const [{ uncounted }, growth] = await readDocuments([OUTBOX, GROWTH]);
    const { accountId } = useAccountStore.getState();
    const { today, now } = useClockStore.getState();
    const profile = useProfileStore.getState();
    const basis = JSON.stringify([
      accountId,
      profile.goalMinutes,
      profile.pastGoals,
    ]);
    const isAllStale = !uncounted || growth.countedUnder !== basis;
    if (isAllStale && (await markAllUncounted(basis))) return true;
    if (!isAllStale && uncounted.length > 0) {
      await countMonths(uncounted.slice(-MONTHS_AT_ONCE), {
        accountId,
        profile,
        today,
        now,
      });
      return true;
    }
    if (!isEqual(withTotals(growth, today), growth))
      await updateDocuments([GROWTH], ([held]) => [withTotals(held, today)]);
    return false;
  });
}
