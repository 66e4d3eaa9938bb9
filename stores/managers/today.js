// Keeps today's progress true, and reads the new day's sessions when it turns.
import { useAccountStore } from "../account/accountStore";
import { useHistoryStore } from "../sessions/historyStore";
import { loadToday, updateToday } from "../sessions/todayStore";
import { useProfileStore } from "../settings/profileStore";
import { persist } from "../storage/storageStore";
import { useClockStore } from "../timer/clockStore";

export function followToday() {
  for (const store of [
    useClockStore,
    useHistoryStore,
    useProfileStore,
    useAccountStore,
  ])
    store.subscribe(updateToday);
  useClockStore.subscribe(
    ({ today }, last) => today !== last.today && persist(loadToday),
  );
  updateToday();
}
