import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import { cardOf } from "../../rules/account/profile";
import { useAccountStore } from "../../stores/account/accountStore";
import { useActivityStore } from "../../stores/presence/activityStore";
import { usePresenceStore } from "../../stores/presence/presenceStore";
import { useProfileStore } from "../../stores/settings/profileStore";
import { useIsOffline } from "./useIsOffline";

const NOBODY = [];

/** Yourself, as this phone knows you: it never waits for the server. */
export function useMe() {
  const card = useProfileStore(useShallow(cardOf));
  const id = useProfileStore((profile) => profile.id);
  const userId = useAccountStore(({ accountId }) => accountId) ?? id;
  const state = useActivityStore((activity) => activity.state);
  return useMemo(
    () => ({ isMe: true, userId, ...card, state }),
    [userId, card, state],
  );
}

/** The other members who are in the scene. */
export function useOthers() {
  const { campId, members } = usePresenceStore();
  const { accountId, camp, blocked } = useAccountStore();
  const isLive = !useIsOffline() && campId === camp?.id;
  return useMemo(() => {
    if (!isLive) return NOBODY;
    const hidden = new Set([accountId, ...blocked.map(({ userId }) => userId)]);
    return Object.values(members).filter(({ userId }) => !hidden.has(userId));
  }, [isLive, members, accountId, blocked]);
}
