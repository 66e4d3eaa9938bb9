// The timer's actions. The session itself lives in the history store.
import { newId } from "../device/ids";
import {
  beginSession,
  endOf,
  isFinished,
  settledAtZero,
  withEnd,
  withEvent,
} from "../rules/session";
import { carriedOn, reasonToAskForEnd } from "../rules/sessionClock";
import { TIMER } from "../rules/storedData";
import { MINUTE } from "../rules/time";
import { useAccountStore } from "./accountStore";
import { readClock } from "./clockStore";
import { createStoredStore } from "./createStoredStore";
import {
  saveNewSession,
  saveSessions,
  selectOpenSession,
  useHistoryStore,
} from "./historyStore";
import { usePreferencesStore } from "./preferencesStore";

const { useStore, change } = createStoredStore(TIMER);

export { change as changeTimer, useStore as useTimerStore };

export function openSession() {
  return selectOpenSession(useHistoryStore.getState());
}

/** Replaces the open session with what `edit(session, { now, newId })` makes of it. */
export function editOpenSession(edit) {
  const session = openSession();
  if (!session) return;
  const edited = edit(session, { now: readClock().now, newId });
  if (edited === session) return;
  saveSessions([edited], { areOwn: true });
  if (!isFinished(edited)) return;
  const lastEnded = { sessionId: edited.id, at: endOf(edited) };
  change(() => ({ lastEnded, restEndsAt: null }));
}

function addEvent(kind) {
  editOpenSession((session, moment) => {
    const settled = settledAtZero(session, moment);
    return reasonToAskForEnd(settled, moment.now)
      ? settled
      : withEvent(settled, kind, moment);
  });
}

export function start() {
  editOpenSession(settledAtZero);
  if (openSession()) return;
  const { now, timeZone } = readClock();
  const { setup } = usePreferencesStore.getState();
  const userId = useAccountStore.getState().accountId;
  saveNewSession(beginSession({ setup, userId, timeZone, now, newId }));
  if (useStore.getState().restEndsAt) stopRest();
}

export function takeBreak() {
  addEvent("breakStart");
}

export function resume() {
  addEvent("breakEnd");
}

export function finish() {
  addEvent("finish");
}

export function finishAt(endAt) {
  editOpenSession((session, moment) => withEnd(session, endAt, moment));
}

export function carryOn() {
  editOpenSession((session, { now }) => carriedOn(session, now));
}

export function startRest() {
  const { breakMinutes } = usePreferencesStore.getState().setup;
  const restEndsAt = readClock().now + breakMinutes * MINUTE;
  change(() => ({ restEndsAt }));
}

export function stopRest() {
  change(() => ({ restEndsAt: null }));
}

const BUTTON_ACTIONS = { startAgain: start, break: takeBreak, resume, finish };

/** Does what a notification's button asks, unless a newer session has come since. */
export function pressNotificationButton({ action, sessionId }) {
  editOpenSession(settledAtZero);
  const newestId =
    openSession()?.id ?? useStore.getState().lastEnded?.sessionId;
  if (sessionId === newestId) BUTTON_ACTIONS[action]?.();
}
