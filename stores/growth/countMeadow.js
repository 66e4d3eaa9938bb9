// Counts the meadow's days from the months that have changed, a few at a time.
import isEqual from "fast-deep-equal";

import { readDocuments, updateDocuments } from "../../device/documents";
import { listMonths } from "../../device/sessionArchive";
import {
  meadowCounts,
  withDates,
  withoutDaysLeft,
  withSessionsCounted,
} from "../../rules/growth/meadowDays";
import { GROWTH } from "../../rules/storage/growthDocument";
import {
  countsFor,
  monthOf,
  monthsBetween,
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

function countMonths(months, { accountId, ...ledger }) {
  const shelves = withNeighbours(months).map(shelfDocument);
  return updateDocuments(
    [OUTBOX, GROWTH, ...shelves],
    ([outbox, growth, ...held]) => {
      const sessions = held
        .flatMap((shelf) => shelf.sessions)
        .filter((session) => countsFor(session, accountId));
      const uncounted = outbox.uncounted?.filter(
        (month) => !months.includes(month),
      );
      const days = withoutDaysLeft(
        growth,
        sessions.filter((session) => months.includes(monthOf(session))),
      );
      return [
        { ...outbox, uncounted },
        { ...growth, ...withSessionsCounted(days, sessions, ledger) },
      ];
    },
  );
}

// Night falls while the session still runs, and so before it is on any month's shelf.
function withTotals(growth, today) {
  const dates = useTodayStore.getState().isNight ? [today] : [];
  const days = {
    goalDays: withDates(growth.goalDays, dates),
    focusDays: withDates(growth.focusDays, dates),
  };
  const { nights, mossDays } = meadowCounts(days);
  return {
    ...growth,
    ...days,
    nights: Math.max(nights, growth.nights),
    mossDays: Math.max(mossDays, growth.mossDays),
  };
}

/**
 * Does the next bit of counting, and resolves with whether more is left. The
 * totals change only at the end, so a restored history grows the meadow at once.
 */
export function countMeadowFurther() {
  return persist(async () => {
    const [{ uncounted }, growth] = await readDocuments([OUTBOX, GROWTH]);
    const { accountId } = useAccountStore.getState();
    const { today } = useClockStore.getState();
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
      });
      return true;
    }
    if (!isEqual(withTotals(growth, today), growth))
      await updateDocuments([GROWTH], ([held]) => [withTotals(held, today)]);
    return false;
  });
}
