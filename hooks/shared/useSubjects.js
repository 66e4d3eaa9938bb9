import { useEffect, useMemo } from "react";

import { countsFor } from "../../rules/storage/sessionShelves";
import {
  knownSubjects,
  offeredName,
  readSubjectList,
  subjectFinder,
} from "../../rules/subjects/subjectList";
import { addDays } from "../../rules/time/calendar";
import { useAccountStore } from "../../stores/account/accountStore";
import { useImportsStore } from "../../stores/import/importsStore";
import {
  loadShelves,
  monthsForDates,
  selectCurrentSession,
  useHistoryStore,
} from "../../stores/sessions/historyStore";
import { usePreferencesStore } from "../../stores/settings/preferencesStore";
import { useProfileStore } from "../../stores/settings/profileStore";
import { useClockStore } from "../../stores/timer/clockStore";

const RECENT_DAYS = 90;

const useListText = () => useProfileStore(({ subjectList }) => subjectList);

/** The subjectFinder of the member's subjects. */
export function useSubjectFinder() {
  const listText = useListText();
  return useMemo(() => subjectFinder(readSubjectList(listText)), [listText]);
}

/** The running session's subject, or else the next one's. Null for none. */
export function useShownSubject() {
  const find = useSubjectFinder();
  const listText = useListText();
  const remembered = usePreferencesStore(({ subject }) => subject);
  const running = useHistoryStore((history) => {
    const session = selectCurrentSession(history);
    return session ? (session.subject ?? null) : undefined;
  });
  return running === undefined
    ? offeredName(listText, remembered)
    : find(running).name;
}

/** The member's subjects, with those that were imported and any that only recent sessions name. */
export function useKnownSubjects() {
  const listText = useListText();
  const subject = usePreferencesStore((preferences) => preferences.subject);
  const shelves = useHistoryStore((history) => history.shelves);
  const imported = useImportsStore((imports) => imports.subjects);
  const accountId = useAccountStore((account) => account.accountId);
  const today = useClockStore((clock) => clock.today);
  useEffect(() => {
    const recentMonths = monthsForDates(addDays(today, -RECENT_DAYS), today);
    loadShelves(recentMonths).catch(console.warn);
  }, [today]);
  return useMemo(() => {
    const naming = [imported, ...Object.values(shelves)]
      .flat()
      .filter((session) => countsFor(session, accountId));
    return knownSubjects(readSubjectList(listText), [{ subject }, ...naming]);
  }, [listText, subject, imported, shelves, accountId]);
}
