import { useEffect, useState } from "react";

import { useAccountStore } from "../../stores/account/accountStore";
import { useSyncStore } from "../../stores/sessions/syncStore";
import { countUnsentTo } from "../../stores/sessions/wholeHistory";
import { useProfileStore } from "../../stores/settings/profileStore";
import { formatCount } from "../../utils/format";

const FIELD_WORDS = {
  displayName: "your name",
  animal: "your animal",
  scarf: "your scarf",
  bio: "your bio",
  goalMinutes: "your goal",
  appearMode: "when you appear",
  dayEndHour: "when your day ends",
};

/** In words, all that the signed-in account hasn't been sent. */
export function useUnsent() {
  const accountId = useAccountStore((account) => account.accountId);
  const progress = useSyncStore((sync) => sync.progress);
  const { unsentFields, goalsUnsentFrom } = useProfileStore();
  const hasDraft = useAccountStore(({ draftComment }) => Boolean(draftComment));
  const [{ sessions, deletions }, setCounts] = useState({});
  const isSyncing = progress !== null;

  useEffect(() => {
    if (accountId) countUnsentTo(accountId).then(setCounts, console.warn);
  }, [accountId, isSyncing]);

  if (!accountId) return [];
  const words = [
    sessions && formatCount(sessions, "session"),
    deletions && formatCount(deletions, "deletion"),
    ...unsentFields.map((name) => FIELD_WORDS[name] ?? "your profile"),
    goalsUnsentFrom !== null && FIELD_WORDS.goalMinutes,
    hasDraft && "your firewood comment",
  ];
  return [...new Set(words.filter(Boolean))];
}
