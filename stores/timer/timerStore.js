// The timer's actions. The session itself lives in the history store.
import { newId } from "../../device/ids";
import {
  beginSession,
  isFinished,
  lastFocusOf,
  settledAtZero,
  startOf,
  withEnd,
  withEvent,
  withFinish,
  withPresumedEnd,
} from "../../rules/sessions/session";
import {
  afterClockCheck,
  begunAfter,
  carriedOn,
  endChoices,
  likelyEndBy,
  reasonToAskForEnd,
} from "../../rules/sessions/sessionClock";
import { OPEN_SHELF } from "../../rules/storage/sessionShelves";
import { TIMER } from "../../rules/storage/storedData";
import { nextMidnight } from "../../rules/time/calendar";
import { MINUTE } from "../../rules/time/units";
import { useAccountStore } from "../account/accountStore";
import {
  saveNewSession,
  saveSessions,
  selectCurrentSession,
  useHistoryStore,
} from "../sessions/historyStore";
import { sessionsNearToday } from "../sessions/todayStore";
import { usePreferencesStore } from "../settings/preferencesStore";
import { createStoredStore } from "../storage/createStoredStore";
import { takeClockLag } from "./clockLag";
import { updateClock, useClockStore } from "./clockStore";

export const storedTimer = createStoredStore(TIMER);
const { useStore, change } = storedTimer;

export { change as changeTimer, useStore as useTimerStore };

export function currentSession() {
  return selectCurrentSession(useHistoryStore.getState());
}

// Start works while storage can't be read, and a session stored earlier may turn up after it.
function endSessionsBefore(newest) {
  const older = useHistoryStore
    .getState()
    .shelves[OPEN_SHELF].filter((open) => open !== newest);
  if (older.length === 0) return;
  saveSessions(
    older.map((open) =>
      withPresumedEnd(open, likelyEndBy(open, startOf(newest)), newId),
    ),
  );
}

/**
 * Brings the open session up to date with the clock, and then, if it is still
 * open, replaces it with what `edit(session, { now, newId })` makes of it.
 */
function editCurrentSession(edit, { mustMark = false } = {}) {
  const moment = { now: updateClock().now, newId };
  const session = currentSession();
  if (!session) return;
  endSessionsBefore(session);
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
    dayEndsAt: nextMidnight(lastFocusOf(edited), edited.timeZone),
  };
  change(() => ({ lastEnded, restEndsAt: null }));
}

/** Reads the clock, ending a countdown at its zero. `mustMark` stores how far the session has got. */
export function lookAtClock(options) {
  editCurrentSession((session) => session, options);
}

function addEvent(kind) {
  editCurrentSession((session, moment) =>
    reasonToAskForEnd(session, moment.now)
      ? session
      : withEvent(session, kind, moment),
  );
}

export function start() {
  lookAtClock();
  if (currentSession()) return;
  const { now, timeZone } = useClockStore.getState();
  const { setup } = usePreferencesStore.getState();
  const userId = useAccountStore.getState().accountId;
  const previousId = useStore.getState().lastEnded?.sessionId;
  const session = begunAfter(
    previousId && sessionsNearToday().find(({ id }) => id === previousId),
    beginSession({ setup, userId, timeZone, now, newId }),
  );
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
  editCurrentSession((session) => withFinish(session, endAt, newId));
}

/** Finishes the running session as an edit, which outranks another device's finish. */
export function editRunningEnd(endAt) {
  editCurrentSession((session, moment) => withEnd(session, endAt, moment));
}

/** Finishes the running session, if any, without a question: now, or where a forgotten one likely ended. */
export function settleRunningSession() {
  editCurrentSession((session, moment) =>
    reasonToAskForEnd(session, moment.now)
      ? withPresumedEnd(
          session,
          endChoices(session, moment.now).suggested,
          newId,
        )
      : withEvent(session, "finish", moment),
  );
}

export function carryOn() {
  editCurrentSession((session, { now }) => carriedOn(session, now));
}

export function startRest() {
  const { breakMinutes } = usePreferencesStore.getState().setup;
  const restEndsAt = updateClock().now + breakMinutes * MINUTE;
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
    currentSession()?.id ?? useStore.getState().lastEnded?.sessionId;
  if (sessionId === newestId) BUTTON_ACTIONS[action]?.();
}
