// Who else is in the scene, and this member's own check-ins.
import { create } from "zustand";

import { presenceUpdate } from "../../rules/presence/ownPresence";
import { foldPresenceList } from "../../rules/presence/presenceList";
import { foldTraces } from "../../rules/presence/traces";
import { turnsAhead } from "../../rules/timer/turns";
import { currentAccountId, useAccountStore } from "../account/accountStore";
import { callApi } from "../api/callApi";
import { useConnectionStore } from "../api/connectionStore";
import { ignoreApiError } from "../api/ignoreApiError";
import { todayFocusTime } from "../sessions/todayStore";
import { useProfileStore } from "../settings/profileStore";
import { readClock, useClockStore } from "../timer/clockStore";
import { isWatching } from "../timer/otherDevices";
import { currentSession, useTimerStore } from "../timer/timerStore";

/** `members` and `traces` are by userId, for the camp `campId`. */
export const usePresenceStore = create(() => ({
  campId: null,
  members: {},
  traces: {},
}));

export function takePresenceList(message) {
  usePresenceStore.setState(({ campId, members, traces }) => ({
    campId: message.isFull ? message.campId : campId,
    members: foldPresenceList(members, message, Date.now()),
    traces: foldTraces(traces, message, members),
  }));
  // Another of the account's devices spoke last, and has left.
  const isOpen = useClockStore.getState().isInForeground;
  if (isOpen && message.gone?.includes(currentAccountId())) checkIn();
}

export function clearPresence() {
  usePresenceStore.setState(usePresenceStore.getInitialState());
}

let hasSpokenLast = false;

/** Tells the camp what the member is doing. A phone in the background can't trust its socket, and goes `overHttp`. */
export async function checkIn({
  overHttp = !useClockStore.getState().isInForeground,
} = {}) {
  if (!useAccountStore.getState().camp) return;
  const clock = readClock();
  const { now } = clock;
  const session = currentSession();
  const timer = useTimerStore.getState();
  const { appearMode, unsentFields } = useProfileStore.getState();
  // The device that works the session speaks for the account. One that has just handed
  // over puts its last word right, as if locked, since the other may be.
  const isHandedOver = isWatching();
  if (isHandedOver && !hasSpokenLast) return;
  hasSpokenLast = Boolean(session) && !isHandedOver;
  const { isInForeground } = useClockStore.getState();
  const body = presenceUpdate({
    session,
    restEndsAt: timer.restEndsAt,
    comingTurns: turnsAhead({ session, timer }).slice(1),
    appearMode,
    isAppearModeSent: !unsentFields.includes("appearMode"),
    todayFocusTime: todayFocusTime(clock),
    isInForeground: isInForeground && !isHandedOver,
    now,
  });
  const { socket } = useConnectionStore.getState();
  if (socket && !overHttp) socket.send("presence:update", body);
  else if (!isInForeground)
    await callApi("PUT /presence", { body }).catch(ignoreApiError);
}
