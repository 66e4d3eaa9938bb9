// The timer's actions. The session itself lives in the history store.
import { newId } from "../../device/ids";
import { withAddedMinutes } from "../../rules/sessions/addedMinutes";
import { endedRivals } from "../../rules/sessions/rivalSessions";
import {
  beginSession,
  isFinished,
  withChanges,
  withEvent,
  withFinish,
  withPresumedEnd,
} from "../../rules/sessions/session";
import {
  afterClockCheck,
  begunAfter,
  carriedOn,
  endChoices,
  reasonToAskForEnd,
} from "../../rules/sessions/sessionClock";
import { isWatched, settledIfDue } from "../../rules/sessions/watching";
import { OPEN_SHELF } from "../../rules/storage/sessionShelves";
import { setForStart } from "../../rules/timer/sets";
import { useAccountStore } from "../account/accountStore";
import {
  saveNewSession,
  saveSessions,
  selectCurrentSession,
  useHistoryStore,
} from "../sessions/historyStore";
import { sessionsNearToday } from "../sessions/todayStore";
import { changeSetup, usePreferencesStore } from "../settings/preferencesStore";
import { withPresentSubject } from "../subjects/presentSubject";
import { takeClockLag } from "./clockLag";
import { updateClock, useClockStore } from "./clockStore";
import {
  beginDueSession,
  endRun,
  forgetUnattended,
  newestSessionId,
  noteEnded,
  outlivesItsRun,
} from "./setStore";
import { changeTimer, useTimerStore } from "./storedTimer";

export { startRest, stopRest } from "./setStore";
export { changeTimer, storedTimer, useTimerStore } from "./storedTimer";

export function currentSession() {
  return selectCurrentSession(useHistoryStore.getState());
}

// Another device may have begun one too. So may this one, as Start works while storage can't be read.
function endRivalSessions(moment) {
  const open = useHistoryStore.getState().shelves[OPEN_SHELF];
  if (open.length < 2) return;
  const rivals = open.filter((one) => !(isWatched(one) && outlivesItsRun(one)));
  const ended = endedRivals(rivals, moment);
  if (ended.length > 0) saveSessions(ended);
}

/**
 * Brings the open session up to date with the clock, and then, if it is still
 * open, replaces it with what `edit(session, { now, newId })` makes of it.
 */
function editCurrentSession(edit, { mustMark = false } = {}) {
  const moment = { now: updateClock().now, newId };
  endRivalSessions(moment);
  const session = currentSession();
  if (!session) return;
  const lag = takeClockLag(session.id);
  const current = settledIfDue(
    afterClockCheck(session, { ...moment, lag, mustMark }),
    moment,
  );
  const edited = isFinished(current) ? current : edit(current, moment);
  if (edited === session) return;
  // First, so that after a kill in between the session is still open and ends again.
  if (isFinished(edited)) noteEnded(edited);
  saveSessions([edited], { areOwn: true });
}

/** Reads the clock, and takes every turn whose time has come. `mustMark` stores how far the session has got. */
export function lookAtClock(options) {
  do editCurrentSession((session) => session, options);
  while (!currentSession() && beginDueSession());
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
  const { now, timeZone, dayEndHour } = useClockStore.getState();
  const { setup } = usePreferencesStore.getState();
  const userId = useAccountStore.getState().accountId;
  const { lastEnded, setSoFar, restEndsAt, unattended } =
    useTimerStore.getState();
  const previousId = lastEnded?.sessionId;
  const session = begunAfter(
    previousId && sessionsNearToday().find(({ id }) => id === previousId),
    {
      ...beginSession({ setup, userId, timeZone, dayEndHour, now, newId }),
      set: setForStart({ setup, setSoFar, now }),
    },
  );
  takeClockLag(session.id);
  saveNewSession(withPresentSubject(session));
  if (restEndsAt) endRun();
  if (unattended.length > 0) forgetUnattended();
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

export function addMinutes() {
  editCurrentSession(withAddedMinutes);
}

export function finishAt(endAt) {
  editCurrentSession((session) => withFinish(session, endAt, newId));
}

/** Replaces the running session with `edit(session, moment)`, which may finish it. */
export function editRunningSession(edit) {
  editCurrentSession(edit);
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
  if (useTimerStore.getState().upNext) endRun();
}

export function carryOn() {
  editCurrentSession((session, { now }) => carriedOn(session, now));
}

// Changes the set of the running session, or of the one that is up next.
function changeSetUnderWay(fields) {
  lookAtClock();
  editCurrentSession((session, { now }) =>
    session.set
      ? withChanges(session, { set: { ...session.set, ...fields } }, now)
      : session,
  );
  const { now } = useClockStore.getState();
  changeTimer(({ upNext, restEndsAt }) => {
    // A rest that is already over mustn't begin a session in the past.
    const isWaiting = upNext && (restEndsAt ?? Infinity) > now;
    return {
      upNext: isWaiting
        ? { ...upNext, set: { ...upNext.set, ...fields } }
        : null,
    };
  });
}

/** Sets `startsRests` or `startsSessions`, for the run under way too. */
export function switchAutomatic(switches) {
  changeSetup(switches);
  changeSetUnderWay(switches);
}

/** Makes the running session, or else the next, the first of its set. */
export function restartSet() {
  changeSetUnderWay({ place: 1 });
  changeTimer(({ setSoFar }) => ({
    setSoFar: setSoFar && { ...setSoFar, done: 0 },
  }));
}

const BUTTON_ACTIONS = {
  startAgain: start,
  break: takeBreak,
  resume,
  finish,
  addMinutes,
};

/** Does what a notification's button asks, unless a newer session has come since. */
export function pressNotificationButton({ action, sessionId }) {
  lookAtClock();
  if (sessionId === newestSessionId()) BUTTON_ACTIONS[action]?.();
}
