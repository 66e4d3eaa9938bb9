// Who else is in the scene, and this member's own check-ins.
import { create } from "zustand";

import { isUnderWay, presenceUpdate } from "../../rules/presence/ownPresence";
import { foldPresenceList } from "../../rules/presence/presenceList";
import { currentAccountId, useAccountStore } from "../account/accountStore";
import { callApi } from "../api/callApi";
import { useConnectionStore } from "../api/connectionStore";
import { ignoreApiError } from "../api/ignoreApiError";
import { sessionsNearToday, todayFocusTime } from "../sessions/todayStore";
import { readClock, useClockStore } from "../timer/clockStore";
import { currentSession } from "../timer/timerStore";

/** `members` is by userId, for the camp `campId`. */
export const usePresenceStore = create(() => ({ campId: null, members: {} }));

export function takePresenceList(message) {
  usePresenceStore.setState(({ campId, members }) => ({
    campId: message.isFull ? message.campId : campId,
    members: foldPresenceList(members, message, Date.now()),
  }));
  // Another of the account's phones may have spoken just before it learned of this session.
  const own = message.members?.find(
    ({ userId }) => userId === currentAccountId(),
  );
  if (own?.state === "idle" && currentSession()) checkIn();
}

export function clearPresence() {
  usePresenceStore.setState(usePresenceStore.getInitialState());
}

/** Tells the camp what the member is doing. A phone in the background can't trust its socket, and goes `overHttp`. */
export async function checkIn({
  overHttp = !useClockStore.getState().isInForeground,
} = {}) {
  if (!useAccountStore.getState().camp) return;
  const clock = readClock();
  const { now } = clock;
  const session = currentSession();
  // The phone that runs the session speaks for the account.
  if (
    !session &&
    sessionsNearToday(clock).some((other) => isUnderWay(other, now))
  )
    return;
  const { isInForeground } = useClockStore.getState();
  const body = presenceUpdate({
    session,
    todayFocusTime: todayFocusTime(clock),
    isInForeground,
    now,
  });
  const { socket } = useConnectionStore.getState();
  if (socket && !overHttp) socket.send("presence:update", body);
  else if (!isInForeground)
    await callApi("PUT /presence", { body }).catch(ignoreApiError);
}
