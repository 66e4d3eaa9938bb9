// A session shows on the dial of each of its account's devices. The one that
// made its last tap works it, and the others only watch: they note that tap's id
// as `heardTapId`, which never syncs, and vouch for nothing that follows it.
import { SECOND } from "../time/units.js";
import { hasRunOut } from "./addedMinutes.js";
import {
  endOf,
  lastTap,
  settledAtZero,
  isFinished,
  originOfEnd,
  withPresumedEnd,
} from "./session.js";

const SAME_CLOCK = 2 * SECOND;

/** Whether another device made its last tap, and has told of no end since. */
export function isWatched(session) {
  return session.heardTapId === lastTap(session).id;
}

/** The session as one whose last tap was made elsewhere. */
export function asWatched(session) {
  return { ...session, heardTapId: lastTap(session).id };
}

function mayStillRun(session) {
  if (!isFinished(session)) return true;
  return originOfEnd(session) === "presumed" && hasRunOut(session);
}

/** A `merged` session, marked as watched if one of its `versions` was at that tap, or if the tap `isNews`. */
export function withHeardMark({ heardTapId, ...merged }, versions, isNews) {
  const { id } = lastTap(merged);
  const isHeard = isNews || versions.some((one) => one?.heardTapId === id);
  return isHeard && mayStillRun(merged) ? asWatched(merged) : merged;
}

/**
 * A countdown whose zero has passed, finished there; else the same session. A watched one
 * may have been stopped unheard, so its end is a guess, which each device makes and none sends.
 */
export function settledIfDue(session, moment) {
  const settled = settledAtZero(session, moment);
  if (settled === session || !isWatched(session)) return settled;
  const guess = withPresumedEnd(session, endOf(settled), moment.newId);
  return { ...guess, syncedAt: session.syncedAt };
}

/**
 * An open session that has come from another device, set to run on that device's
 * clock. That showed `clockTime`, if known, at some moment of the last `took` milliseconds.
 */
export function onItsOwnClock(session, { clockTime, now, took }) {
  const ahead = (clockTime ?? now) - now;
  const measured = Math.abs(ahead) > SAME_CLOCK + took ? ahead : 0;
  // Whatever the clocks say, its last tap has happened.
  const clockSkew = Math.max(measured, lastTap(session).at - now);
  return { ...session, clockSkew, seenAt: now + clockSkew };
}
