// An account has one timer, but devices that were apart may each have a session open.
import { MINUTE } from "../time/units.js";
import { comesLaterInRun } from "../timer/turns.js";
import { hasRunOut } from "./addedMinutes.js";
import {
  isFinished,
  lastTap,
  originOfEnd,
  sessionTime,
  startOf,
  withPresumedEnd,
  zeroOf,
} from "./session.js";
import { likelyEndBy } from "./sessionClock.js";
import { isWatched, settledIfDue } from "./watching.js";

function beganLater(first, second) {
  const gap = startOf(first) - startOf(second);
  return gap === 0 ? first.id > second.id : gap > 0;
}

/** The open session that every dial shows, which is the last to have begun; null without any. */
export function newestOf(open) {
  return open.reduce(
    (newest, one) => (newest && beganLater(newest, one) ? newest : one),
    null,
  );
}

// It began by itself, after a zero that a break elsewhere had put off.
function beganTooSoon(session, earlier) {
  if (!comesLaterInRun(session.id, earlier.id)) return false;
  const zero = zeroOf(earlier) ?? Infinity;
  return startOf(session) < zero + earlier.breakMinutes * MINUTE;
}

/** Whether a `held` session is one that began by itself before it was `due`, and that nobody ended or deleted. */
export function isStaleGuess(held, due) {
  if (held.deletedAt || !isFinished(held) || startOf(held) >= startOf(due))
    return false;
  return hasRunOut(held) || originOfEnd(held) === "presumed";
}

// A rest that is skipped deletes the next session before it begins.
function stopsItsRun(session) {
  if (session.deletedAt && session.deletedAt <= startOf(session)) return true;
  if (!isFinished(session) || session.rest?.minutes > 0) return false;
  return originOfEnd(session) === "finish" && !hasRunOut(session);
}

/** Whether a session that nobody touched began by itself in a run which one of the `heard` had stopped. */
export function followsAStop(session, heard) {
  const isUntouched =
    lastTap(session).kind === "start" &&
    (!isFinished(session) || hasRunOut(session));
  return (
    isUntouched &&
    heard.some((one) => comesLaterInRun(session.id, one.id) && stopsItsRun(one))
  );
}

function endedRival(session, rivals, { now, newId }) {
  if (rivals.some((other) => beganTooSoon(session, other)))
    return withPresumedEnd(session, startOf(session), newId);
  return settledIfDue(session, { now, newId });
}

/**
 * Those of several `open` sessions that must end, as ended. The newest that can still
 * be running stays. So does an older one that is watched, for its own device to end.
 */
export function endedRivals(open, moment) {
  if (open.length < 2) return [];
  const looked = open.map((session) => endedRival(session, open, moment));
  const running = looked.filter((session) => !isFinished(session));
  const kept = newestOf(running) ?? newestOf(open);
  // Another device's session may have been left on a break, so this one's minutes count until now.
  const endOfOlder = (older) =>
    isWatched(kept) ? sessionTime(older, moment.now) : startOf(kept);
  return looked
    .filter(({ id }) => id !== kept.id)
    .map((session) =>
      isFinished(session) || isWatched(session)
        ? session
        : withPresumedEnd(
            session,
            likelyEndBy(session, endOfOlder(session)),
            moment.newId,
          ),
    )
    .filter(isFinished);
}
