import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import { cardOf } from "../../rules/account/profile";
import { useAccountStore } from "../../stores/account/accountStore";
import { useActivityStore } from "../../stores/presence/activityStore";
import { useCheerStore } from "../../stores/presence/cheerStore";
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
  const { isCheering } = useCheerStore();
  return useMemo(
    () => ({ isMe: true, userId, ...card, state, isCheering }),
    [userId, card, state, isCheering],
  );
}

/** Whether the phone is hearing who is in its camp. */
export function useIsCampLive() {
  const heardId = usePresenceStore(({ campId }) => campId);
  const campId = useAccountStore(({ camp }) => camp?.id);
  return !useIsOffline() && heardId === campId;
}

function useCampmatesAmong(members) {
  const { accountId, blocked } = useAccountStore();
  const isLive = useIsCampLive();
  return useMemo(() => {
    if (!isLive) return NOBODY;
    const hidden = new Set([accountId, ...blocked.map(({ userId }) => userId)]);
    return Object.values(members).filter(({ userId }) => !hidden.has(userId));
  }, [isLive, members, accountId, blocked]);
}

/** The other members who are in the scene. */
export function useOthers() {
  return useCampmatesAmong(usePresenceStore(({ members }) => members));
}

/** The other members who worked here today and have gone. */
export function useTraces() {
  return useCampmatesAmong(usePresenceStore(({ traces }) => traces));
}
