// The timer's actions. The session itself lives in the history store.
import { newId } from "../device/ids";
import { nextMidnight } from "../rules/calendar";
import {
  beginSession,
  endOf,
  isFinished,
  settledAtZero,
  withEnd,
  withEvent,
} from "../rules/session";
import {
  afterClockCheck,
  carriedOn,
  reasonToAskForEnd,
} from "../rules/sessionClock";
import { TIMER } from "../rules/storedData";
import { MINUTE } from "../rules/time";
import { useAccountStore } from "./accountStore";
import { takeClockLag } from "./clockLag";
import { readClock, useClockStore } from "./clockStore";
import { createStoredStore } from "./createStoredStore";
import {
  saveNewSession,
  saveSessions,
  selectOpenSession,
  useHistoryStore,
} from "./historyStore";
import { usePreferencesStore } from "./preferencesStore";

export const storedTimer = createStoredStore(TIMER);
const { useStore, change } = storedTimer;

export { change as changeTimer, useStore as useTimerStore };

export function openSession() {
  return selectOpenSession(useHistoryStore.getState());
}

/**
 * Brings the open session up to date with the clock, and then, if it is still
 * open, replaces it with what `edit(session, { now, newId })` makes of it.
 */
function editOpenSession(edit, { mustMark = false } = {}) {
  const moment = { now: readClock().now, newId };
  const session = openSession();
  if (!session) return;
  const lag = takeClockLag(session.id);
  const current = settledAtZero(
    afterClockCheck(session, { ...moment, lag, mustMark }),
    moment,
  );
  const edited = isFinished(current) ? current : edit(current, moment);
  if (edited === session) return;
  saveSessions([edited], { areOwn: true });
  if (!isFinished(edited)) return;
  const lastEnded = {
    sessionId: edited.id,
    dayEndsAt: nextMidnight(endOf(edited), edited.timeZone),
  };
  change(() => ({ lastEnded, restEndsAt: null }));
}

/** Reads the clock, ending a countdown at its zero. `mustMark` stores how far the session has got. */
export function lookAtClock(options) {
  editOpenSession((session) => session, options);
}

function addEvent(kind) {
  editOpenSession((session, moment) =>
    reasonToAskForEnd(session, moment.now)
      ? session
      : withEvent(session, kind, moment),
  );
}

export function start() {
  lookAtClock();
  if (openSession()) return;
  const { now, timeZone } = useClockStore.getState();
  const { setup } = usePreferencesStore.getState();
  const userId = useAccountStore.getState().accountId;
  const session = beginSession({ setup, userId, timeZone, now, newId });
  takeClockLag(session.id);
  saveNewSession(session);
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
  lookAtClock();
  const newestId =
    openSession()?.id ?? useStore.getState().lastEnded?.sessionId;
  if (sessionId === newestId) BUTTON_ACTIONS[action]?.();
}
