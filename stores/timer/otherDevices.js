// How the timer follows what the account's other devices do with it.
import {
  endOf,
  isFinished,
  lastTap,
  originOfEnd,
} from "../../rules/sessions/session";
import { hasSameRest } from "../../rules/sessions/sessionRest";
import { CLOCK_TOLERANCE } from "../../rules/sessions/sessionSync";
import { asWatched, isWatched } from "../../rules/sessions/watching";
import { OPEN_SHELF } from "../../rules/storage/sessionShelves";
import {
  comesLaterInRun,
  NO_REST,
  sessionAfterRest,
} from "../../rules/timer/turns";
import {
  saveSessions,
  saveSyncedSessions,
  useHistoryStore,
} from "../sessions/historyStore";
import { sessionsNearToday } from "../sessions/todayStore";
import { readClock } from "./clockStore";
import {
  noteEnded,
  outlivesItsRun,
  reviewUnattended,
  showRest,
} from "./setStore";
import { changeTimer, useTimerStore } from "./storedTimer";
import { currentSession, lookAtClock } from "./timerStore";

function sessionUpNext() {
  return sessionAfterRest(useTimerStore.getState());
}

/** Whether the session on the dial, or the one that its rest leads to, is another device's to vouch for. */
export function isWatching() {
  const session = currentSession() ?? sessionUpNext();
  return Boolean(session) && isWatched(session);
}

// One that was added or imported was never on the timer.
function lastToEnd(sessions) {
  return sessions
    .filter((session) => isFinished(session) && !session.origin)
    .reduce(
      (last, one) => (last && endOf(last) > endOf(one) ? last : one),
      null,
    );
}

// An echo, or a correction in Records, mustn't disturb a rest that has begun since.
function isNewEnd(session, before) {
  if (!before || !isFinished(before)) return true;
  return endOf(before) !== endOf(session) && originOfEnd(session) !== "edit";
}

function followRest(session) {
  const { rest } = session;
  // It may follow a zero that the session turned out to run past.
  if (!rest || rest.at < endOf(session) - CLOCK_TOLERANCE) return;
  // Whatever the clocks say, the rest has begun.
  const at = Math.min(rest.at, readClock().now);
  if (rest.minutes > 0) showRest({ ...rest, at }, { isOwn: false });
  else changeTimer(() => NO_REST);
}

function moveTimerOn(heard, before) {
  const { restEndsAt, upNext } = useTimerStore.getState();
  const isCalledOff = heard.some(
    ({ id, deletedAt }) => deletedAt && id === upNext?.id,
  );
  if (restEndsAt && (currentSession() || isCalledOff))
    changeTimer(() => NO_REST);
  const ended = !currentSession() && lastToEnd(sessionsNearToday());
  const isSame = ({ id }) => id === ended.id;
  if (!ended || !heard.some(isSame) || outlivesItsRun(ended)) return;
  const known = before.find(isSame);
  const isRestHeard = hasSameRest(ended, heard.find(isSame));
  // A rest that waited here for its session's true end can be sent now.
  if (!isRestHeard) saveSessions([ended]);
  const isNewRest = isRestHeard && known && !hasSameRest(ended, known);
  if (!isNewEnd(ended, known) && !isNewRest) return;
  noteEnded(asWatched(ended));
  followRest(ended);
}

function endedElsewhere(heard, before) {
  return heard.filter((session) => {
    const known = before.find(({ id }) => id === session.id);
    return known && (session.deletedAt || isNewEnd(session, known));
  });
}

// When the end of an automatic run is deleted, its rest and its pips go too.
function takeRunBack(changed) {
  const endedId = useTimerStore.getState().lastEnded?.sessionId;
  if (!changed.some(({ id, deletedAt }) => deletedAt && id === endedId)) return;
  const kept = !currentSession() && lastToEnd(sessionsNearToday());
  if (!kept || !comesLaterInRun(endedId, kept.id)) return;
  noteEnded(kept);
  changeTimer(() => NO_REST);
}

/** Stores sessions that the account has sent, and brings the dial, the rest and the set in line with them. */
export async function takeHeardSessions(sessions) {
  if (sessions.length === 0) return;
  const before = sessionsNearToday();
  // A watcher whose clock is a little ahead may be the first to begin this device's next session.
  const ownNext = !isWatching() && sessionUpNext();
  await saveSyncedSessions(sessions, {
    areHeard: true,
    ownTapId: ownNext && lastTap(ownNext).id,
  });
  const dropped = reviewUnattended(endedElsewhere(sessions, before));
  takeRunBack([...sessions, ...dropped]);
  moveTimerOn(sessions, before);
  lookAtClock();
}

/** Takes what this device only watches off its dial, and leaves it running. */
export function stopWatching() {
  const { shelves } = useHistoryStore.getState();
  const watched = shelves[OPEN_SHELF].filter(isWatched);
  if (watched.length > 0) saveSessions(watched, { areLeft: true });
  if (isWatching()) changeTimer(() => NO_REST);
}
