import { useMemo, useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";

import { cardOf } from "../../rules/account/profile";
import { useAccountStore } from "../../stores/account/accountStore";
import { useActivityStore } from "../../stores/presence/activityStore";
import { useCheerStore } from "../../stores/presence/cheerStore";
import { usePresenceStore } from "../../stores/presence/presenceStore";
import { useProfileStore } from "../../stores/settings/profileStore";
import { onNextBeat } from "../../utils/metronome";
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

// Comings and goings are drawn with the scene's next beat, not in frames of their own.
function followOnBeat(redraw) {
  let callOff;
  const stop = usePresenceStore.subscribe(() => {
    callOff ??= onNextBeat(() => {
      callOff = null;
      redraw();
    });
  });
  return () => {
    stop();
    callOff?.();
  };
}

function useCampmatesAmong(list) {
  const members = useSyncExternalStore(
    followOnBeat,
    () => usePresenceStore.getState()[list],
  );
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
  return useCampmatesAmong("members");
}

/** The other members who worked here today and have gone. */
export function useTraces() {
  return useCampmatesAmong("traces");
}
