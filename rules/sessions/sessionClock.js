// How an open session copes with a phone clock that moves, and with being forgotten.
// It carries two marks that never sync: `seenAt`, the latest time known to
// have passed, and `clockSkew`, how far the phone's clock has been set back.
import { HOUR, MINUTE, SECOND } from "../time/units.js";
import {
  breakEndOf,
  lastEvent,
  LONGEST_OPEN,
  LONGEST_SESSION,
  sessionTime,
  startOf,
  stateOf,
  zeroOf,
} from "./session.js";

const CLOCK_JITTER = 2 * SECOND;
const SMALL_CORRECTION = 2 * MINUTE;

function lastKnownTime(session) {
  return Math.max(session.seenAt ?? 0, lastEvent(session).at);
}

function marked(session, now, setBack) {
  const clockSkew = (session.clockSkew ?? 0) + setBack;
  return { ...session, clockSkew, seenAt: now + clockSkew };
}

/** The session carrying on from the last time it knew, whatever the clock says. */
export function carriedOn(session, now) {
  const behind = lastKnownTime(session) - sessionTime(session, now);
  return marked(session, now, Math.max(0, behind));
}

/**
 * A new session that doesn't overlap the `previous` one, whose end the phone's
 * clock has been set back behind. It runs on that session's clock.
 */
export function begunAfter(previous, session) {
  const ahead = previous ? lastEvent(previous).at - startOf(session) : 0;
  if (ahead <= 0 || ahead > LONGEST_OPEN) return session;
  const events = [{ ...session.events[0], at: lastEvent(previous).at }];
  return marked({ ...session, events }, startOf(session), ahead);
}

/** Where to end a session that nobody can be asked about: at `instant`, unless it was forgotten by then. */
export function likelyEndBy(session, instant) {
  const end = Math.min(instant, zeroOf(session) ?? Infinity);
  if (!isForgotten(session, end)) return Math.max(end, lastEvent(session).at);
  return endChoices(session, end).suggested;
}

/**
 * The session after a look at the clock; the same one if there is nothing to
 * note. `lag` is how much less the clock advanced than real time did while the
 * app stayed in front.
 */
export function afterClockCheck(session, { now, lag, mustMark }) {
  if (lag > CLOCK_JITTER) return marked(session, now, Math.round(lag));
  if (reasonToAskForEnd(session, now)) return session;
  const sinceKnown = sessionTime(session, now) - lastKnownTime(session);
  const isDue = mustMark || sinceKnown >= MINUTE || sinceKnown < -CLOCK_JITTER;
  return isDue ? carriedOn(session, now) : session;
}

// A countdown ends by itself, so only a break that has run out can leave it forgotten.
function isForgotten(session, time) {
  if (time - startOf(session) <= LONGEST_OPEN) return false;
  if (session.mode !== "remaining") return true;
  return stateOf(session) === "onBreak" && time > breakEndOf(session);
}

/** "tooLong" or "clockSetBack" when only its member can say when it ended; else null. */
export function reasonToAskForEnd(session, now) {
  const time = sessionTime(session, now);
  if (isForgotten(session, time)) return "tooLong";
  if (lastKnownTime(session) - time > SMALL_CORRECTION) return "clockSetBack";
  return null;
}

/** The end to offer for it, and the latest that may be chosen. */
export function endChoices(session, now) {
  const known = lastKnownTime(session);
  const changedAt = lastEvent(session).at;
  const isOnBreak = stateOf(session) === "onBreak";
  if (reasonToAskForEnd(session, now) === "clockSetBack") {
    return { suggested: isOnBreak ? changedAt : known, latest: known };
  }
  const latest = Math.min(
    sessionTime(session, now),
    startOf(session) + LONGEST_SESSION,
    zeroOf(session) ?? Infinity,
  );
  const likely = Math.min(
    Math.max(known, changedAt + HOUR),
    changedAt + 3 * HOUR,
  );
  const halfway = changedAt + Math.floor((latest - changedAt) / 2);
  return {
    suggested: isOnBreak ? changedAt : Math.min(likely, halfway),
    latest,
  };
}
