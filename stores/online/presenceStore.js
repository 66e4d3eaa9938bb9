// Who else is in the scene, and this member's own reports.
import { create } from "zustand";

import {
  isUnderWay,
  presenceStateOf,
  presenceUpdate,
} from "../../rules/ownPresence";
import { REPORT_EVERY } from "../../rules/presence";
import { foldPresenceList } from "../../rules/presenceList";
import { useAccountStore } from "../accountStore";
import { useActivityStore } from "../activityStore";
import { readClock, useClockStore } from "../clockStore";
import { openSession } from "../timerStore";
import {
  sessionsNearToday,
  todayFocusTime,
  useTodayStore,
} from "../todayStore";
import { callApi, currentAccountId, ignoreApiError } from "./callApi";
import { useConnectionStore } from "./connectionStore";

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
  if (own?.state === "idle" && openSession()) reportPresence();
}

export function clearPresence() {
  usePresenceStore.setState(usePresenceStore.getInitialState());
}

/** Reports what the member is doing. A phone in the background can't trust its socket, and goes `overHttp`. */
export async function reportPresence({
  overHttp = !useClockStore.getState().isInForeground,
} = {}) {
  if (!useAccountStore.getState().camp) return;
  const { now } = readClock();
  const session = openSession();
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

/** Reports on each change and at intervals; returns a function that stops it. */
export function followPresence() {
  const interval = setInterval(() => {
    if (useClockStore.getState().isInForeground || openSession())
      reportPresence();
  }, REPORT_EVERY);
  const stops = [
    () => clearInterval(interval),
    useActivityStore.subscribe(() => reportPresence()),
    // The others count a running minute on by themselves, but not an edit or a midnight.
    useTodayStore.subscribe(({ minutes }, last) => {
      const ranOn =
        presenceStateOf(openSession()) === "focus" &&
        minutes === last.minutes + 1;
      if (minutes !== last.minutes && !ranOn) reportPresence();
    }),
    useClockStore.subscribe(({ isInForeground }, last) => {
      if (isInForeground === last.isInForeground) return;
      // Returning idle is reported by the catch-up.
      if (!isInForeground || openSession()) reportPresence({ overHttp: false });
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
