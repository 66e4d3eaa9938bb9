// Who else is in the scene, and this member's own check-ins.
import { create } from "zustand";

import {
  isUnderWay,
  presenceStateOf,
  presenceUpdate,
} from "../../rules/presence/ownPresence";
import { CHECK_IN_EVERY } from "../../rules/presence/presence";
import { foldPresenceList } from "../../rules/presence/presenceList";
import { useAccountStore } from "../account/accountStore";
import { callApi, currentAccountId, ignoreApiError } from "../api/callApi";
import { useConnectionStore } from "../api/connectionStore";
import {
  sessionsNearToday,
  todayFocusTime,
  useTodayStore,
} from "../sessions/todayStore";
import { readClock, useClockStore } from "../timer/clockStore";
import { currentSession } from "../timer/timerStore";
import { useActivityStore } from "./activityStore";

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
  const { now } = readClock();
  const session = currentSession();
  // The phone that runs the session speaks for the account.
  if (!session && sessionsNearToday().some((other) => isUnderWay(other, now)))
    return;
  const { isInForeground } = useClockStore.getState();
  const body = presenceUpdate({
    session,
    todayFocusTime: todayFocusTime(),
    isInForeground,
    now,
  });
  const { socket } = useConnectionStore.getState();
  if (socket && !overHttp) socket.send("presence:update", body);
  else if (!isInForeground)
    await callApi("PUT /presence", { body }).catch(ignoreApiError);
}

/** Checks in on each change and at intervals; returns a function that stops it. */
export function followPresence() {
  const interval = setInterval(() => {
    if (useClockStore.getState().isInForeground || currentSession()) checkIn();
  }, CHECK_IN_EVERY);
  const stops = [
    () => clearInterval(interval),
    useActivityStore.subscribe(() => checkIn()),
    // The others count a running minute on by themselves, but not an edit or a midnight.
    useTodayStore.subscribe(({ minutes }, last) => {
      const ranOn =
        presenceStateOf(currentSession()) === "focus" &&
        minutes === last.minutes + 1;
      if (minutes !== last.minutes && !ranOn) checkIn();
    }),
    useClockStore.subscribe(({ isInForeground }, last) => {
      if (isInForeground === last.isInForeground) return;
      // Returning idle is told by the catch-up.
      if (!isInForeground || currentSession()) checkIn({ overHttp: false });
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
