import { useDeferredValue, useEffect, useMemo } from "react";

import { byMonth, logsMatching, memoryAmong } from "../../rules/nights/diary";
import { useAccountStore } from "../../stores/account/accountStore";
import {
  closeDiary,
  fillDiary,
  openDiary,
  showEarlierNights,
  useDiaryStore,
} from "../../stores/nights/diaryStore";
import { useClockStore } from "../../stores/timer/clockStore";
import { useIsOffline } from "../shared/useIsOffline";

function withoutBlocked(logs, blocked) {
  if (blocked.length === 0) return logs;
  const ids = new Set(blocked.map(({ userId }) => userId));
  return logs.map((log) => ({
    ...log,
    sparks: log.sparks?.filter(({ userId }) => !ids.has(userId)),
  }));
}

function rowsOf(logs) {
  return byMonth(logs).flatMap((month) => [
    { key: month.month, type: "month", month },
    ...month.logs.map((log) => ({
      key: log.id,
      type: "night",
      log,
      isLast: log === month.logs.at(-1),
    })),
  ]);
}

/** The open diary: its store's state, the `rows` that match a query, and a `memory` to reread. */
export function useDiary(typedQuery) {
  const query = useDeferredValue(typedQuery.trim());
  const accountId = useAccountStore((account) => account.accountId);
  const blocked = useAccountStore((account) => account.blocked);
  const today = useClockStore((clock) => clock.today);
  const isOffline = useIsOffline();
  const diary = useDiaryStore();
  const { logs, rememberable } = diary;
  const isSearching = query !== "";
  const isRead = logs !== null;

  useEffect(() => {
    openDiary();
    return closeDiary;
  }, [accountId]);
  useEffect(() => {
    if (!isOffline && useDiaryStore.getState().fetchError) fillDiary();
  }, [isOffline]);
  useEffect(() => {
    if (isSearching && isRead) showEarlierNights(Infinity);
  }, [isSearching, isRead]);

  const seen = useMemo(
    () => withoutBlocked(logs ?? [], blocked),
    [logs, blocked],
  );
  const rows = useMemo(() => rowsOf(logsMatching(seen, query)), [seen, query]);
  const memory = useMemo(
    () => memoryAmong(rememberable, today),
    [rememberable, today],
  );
  return { ...diary, rows, memory, today, isSearching };
}
