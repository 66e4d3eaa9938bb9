// The time between sessions: rests, the set so far, and sessions that begin by themselves.
// Each turn's two writes are ordered so that a kill between them only repeats the turn.
import { followsAStop, isStaleGuess } from "../../rules/sessions/rivalSessions";
import {
  asDeleted,
  isFinished,
  lastFocusOf,
} from "../../rules/sessions/session";
import { withRest } from "../../rules/sessions/sessionRest";
import { isWatched } from "../../rules/sessions/watching";
import { monthAt } from "../../rules/storage/sessionShelves";
import { endOfDayAt } from "../../rules/time/memberDay";
import { SECOND } from "../../rules/time/units";
import { isComplete, liveSet } from "../../rules/timer/sets";
import {
  begunFrom,
  NO_REST,
  restFrom,
  sessionAfterRest,
  timerAfter,
} from "../../rules/timer/turns";
import { useAccountStore } from "../account/accountStore";
import {
  loadShelves,
  saveSessions,
  selectCurrentSession,
  useHistoryStore,
} from "../sessions/historyStore";
import { usePreferencesStore } from "../settings/preferencesStore";
import { persist } from "../storage/storageStore";
import { updateClock, useClockStore } from "./clockStore";
import { changeTimer, useTimerStore } from "./storedTimer";

const SEEN_IF_WITHIN = 5 * SECOND;

function heldSessions(ids) {
  return Object.values(useHistoryStore.getState().shelves)
    .flat()
    .filter((session) => ids.includes(session.id));
}

/** The id of the running session, or else of the last that ended. */
export function newestSessionId() {
  const running = selectCurrentSession(useHistoryStore.getState());
  return running?.id ?? useTimerStore.getState().lastEnded?.sessionId;
}

function forThisAccount(session) {
  const { accountId } = useAccountStore.getState();
  return { ...session, userId: accountId ?? session.userId };
}

/** Moves the timer on from a finished session: to its rest, its pip and what comes next. */
export function noteEnded(session) {
  const lastEnded = {
    sessionId: session.id,
    dayEndsAt: endOfDayAt(lastFocusOf(session), session),
  };
  changeTimer(() => ({ lastEnded, ...timerAfter(session) }));
}

function noteUnattended(session, startedAt) {
  const entry = { id: session.id, startedAt, place: session.set.place };
  changeTimer(({ unattended }) => ({
    unattended: [...unattended.filter(({ id }) => id !== entry.id), entry],
  }));
}

/** Begins the session that follows a rest by itself, if its time has come. Says whether it had. */
export function beginDueSession() {
  const timer = useTimerStore.getState();
  const { now, isInForeground } = useClockStore.getState();
  const due = timer.restEndsAt <= now && sessionAfterRest(timer);
  if (!due) return false;
  // Another device may have begun it, or called it off.
  const held = heldSessions([due.id]).find((one) => !isStaleGuess(one, due));
  if (!held && (!isInForeground || now - timer.restEndsAt > SEEN_IF_WITHIN))
    noteUnattended(due, timer.restEndsAt);
  saveSessions([held ?? forThisAccount(due)], { areOwn: true });
  if (held && isFinished(held) && !held.deletedAt) noteEnded(held);
  else changeTimer(() => NO_REST);
  return true;
}

/** Puts a rest on the dial. If it `isOwn`, this device works the session that it leads to. */
export function showRest({ at, minutes }, { isOwn }) {
  changeTimer(({ setSoFar, upNext }) => ({
    ...restFrom(at, minutes),
    upNext:
      liveSet(setSoFar, at) &&
      upNext &&
      (isOwn ? { ...upNext, heardTapId: undefined } : upNext),
  }));
}

// The account's other devices hear of it with the session that it follows.
function shareRest(minutes, now) {
  const [session] = heldSessions([newestSessionId()]);
  if (!session || !useAccountStore.getState().accountId) return;
  // A guessed end is never sent, so its rest waits for the true one.
  const syncedAt = isWatched(session) ? session.syncedAt : null;
  saveSessions([{ ...withRest(session, minutes, now), syncedAt }]);
}

export function startRest() {
  const { setup } = usePreferencesStore.getState();
  const { now } = updateClock();
  const isLong = isComplete(liveSet(useTimerStore.getState().setSoFar, now));
  const minutes = isLong ? setup.longRestMinutes : setup.breakMinutes;
  showRest({ at: now, minutes }, { isOwn: true });
  shareRest(minutes, now);
}

/** Skips the rest, on every device. */
export function stopRest() {
  endRun();
  shareRest(0, updateClock().now);
}

/** Ends an automatic run, and takes its rest off this device's dial. */
export function endRun() {
  const timer = useTimerStore.getState();
  // Stored as deleted, so that the account's other devices don't begin it either.
  if (sessionAfterRest(timer) && useAccountStore.getState().accountId) {
    const { now } = updateClock();
    const calledOff = forThisAccount(begunFrom(timer.upNext, now));
    saveSessions([asDeleted(calledOff, now)]);
  }
  changeTimer(() => NO_REST);
}

/** Whether a session is an untouched one of a run that `endRun` had ended. The device that began it deletes it, unless it was seen. */
export function outlivesItsRun(session) {
  const deleted = Object.values(useHistoryStore.getState().shelves)
    .flat()
    .filter(({ deletedAt }) => deletedAt);
  return followsAStop(session, deleted);
}

/** Stops naming the sessions that began unattended. */
export function forgetUnattended() {
  changeTimer(() => ({ unattended: [] }));
}

/** Deletes what began unattended after another device had stopped the run, and stops naming what is deleted. Gives the former. */
export function reviewUnattended(heard) {
  const { unattended } = useTimerStore.getState();
  if (unattended.length === 0) return [];
  const gone = heldSessions(unattended.map(({ id }) => id)).filter(
    (session) => session.deletedAt || followsAStop(session, heard),
  );
  if (gone.length === 0) return [];
  const { now } = updateClock();
  const dropped = gone
    .filter(({ deletedAt }) => !deletedAt)
    .map((session) => asDeleted(session, now));
  if (dropped.length > 0) saveSessions(dropped);
  changeTimer((timer) => ({
    unattended: timer.unattended.filter(
      (entry) => !gone.some(({ id }) => id === entry.id),
    ),
  }));
  return dropped;
}

/** Deletes the sessions that began unattended. Unless another has followed them, that ends the run and takes the set back. */
export async function discardUnattended() {
  const { unattended } = useTimerStore.getState();
  if (unattended.length === 0) return;
  const months = new Set(unattended.map(({ startedAt }) => monthAt(startedAt)));
  await persist(() => loadShelves([...months]));
  const { now } = updateClock();
  const ids = unattended.map(({ id }) => id);
  const endsTheRun = ids.includes(newestSessionId());
  saveSessions(heldSessions(ids).map((session) => asDeleted(session, now)));
  forgetUnattended();
  if (!endsTheRun) return;
  endRun();
  const done = unattended[0].place - 1;
  changeTimer(({ setSoFar }) => ({
    setSoFar: setSoFar && { ...setSoFar, done },
  }));
}
