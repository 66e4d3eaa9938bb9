// A check-in is { state, todayMinutes, checkedInAt, expiresAt }, on the server's clock.
import * as v from "valibot";

import { InstantSchema } from "../input/fields.js";
import { lastEvent, stateOf } from "../sessions/session.js";
import { CLOCK_TOLERANCE } from "../sessions/sessionSync.js";
import { dateAt, startOfDate } from "../time/calendar.js";
import { MINUTE, SECOND } from "../time/units.js";

export const PRESENCE_STATES = ["focus", "break", "idle"];
/** A check-in shows its member for this long. */
export const FRESH_FOR = 2 * MINUTE;
/** How often an open app checks in, so that one lost check-in does no harm. */
export const CHECK_IN_EVERY = 45 * SECOND;
/** The furthest ahead that `until` is honoured. */
export const LONGEST_HOLD = 180 * MINUTE;

// Whole-minute check-ins are up to a minute behind the true count.
const MINUTES_OF_SLACK = 1.5;
// Sessions from several zones can put two days' worth of minutes on one date.
const MOST_MINUTES = 3000;
const NOT_MINUTES = `Must be a number from 0 to ${MOST_MINUTES}`;
const STATE_OF_SESSION = {
  running: "focus",
  onBreak: "break",
  finished: "idle",
};

export const PresenceSchema = v.object({
  state: v.picklist(PRESENCE_STATES, "Must be focus, break or idle"),
  todayMinutes: v.pipe(
    v.number(NOT_MINUTES),
    v.minValue(0, NOT_MINUTES),
    v.maxValue(MOST_MINUTES, NOT_MINUTES),
  ),
  until: v.nullish(InstantSchema),
  sentAt: v.nullish(InstantSchema),
  isLeaving: v.nullish(v.boolean("Must be true or false")),
});

/** What the server keeps of an update that PresenceSchema has read. */
export function toCheckIn(
  { state, todayMinutes, until, sentAt, isLeaving },
  now,
) {
  const hold = until && state !== "idle" ? until - (sentAt ?? now) : 0;
  const lifetime = Math.max(FRESH_FOR, Math.min(hold, LONGEST_HOLD));
  const expiresAt = isLeaving ? 0 : now + lifetime;
  return { state, todayMinutes, checkedInAt: now, expiresAt };
}

/** Whether `until` keeps a check-in beyond the usual two minutes. */
export function isHeld({ checkedInAt, expiresAt }) {
  return expiresAt > checkedInAt + FRESH_FOR;
}

/** Whether others see the member. `checkIn` may be missing. */
export function isShown(checkIn, appearMode, now) {
  if (!checkIn || checkIn.expiresAt <= now || appearMode === "never")
    return false;
  return appearMode === "always" || checkIn.state === "focus";
}

/** Minutes counted on from a state and its minutes, after that many milliseconds. */
export function countOn({ state, todayMinutes }, elapsed) {
  return todayMinutes + (state === "focus" ? Math.max(0, elapsed) / MINUTE : 0);
}

/** Whether a state and its minutes say more than counting on from `known` for `elapsed` milliseconds would. */
export function isNews({ state, todayMinutes }, known, elapsed) {
  const drift = Math.abs(countOn(known, elapsed) - todayMinutes);
  return state !== known.state || drift > MINUTES_OF_SLACK;
}

/** Whether a check-in changes nothing that anyone sees until `before`, which may be missing, runs out. */
export function onlyRenews(checkIn, before) {
  return (
    before?.expiresAt > checkIn.checkedInAt &&
    checkIn.expiresAt >= before.expiresAt &&
    !isHeld(checkIn) &&
    !isHeld(before) &&
    !isNews(checkIn, before, checkIn.checkedInAt - before.checkedInAt)
  );
}

/** A check-in's minutes by now. A held one starts again at its member's midnight. */
export function minutesOfCheckIn(checkIn, timeZone, now) {
  const today = isHeld(checkIn) && dateAt(now, timeZone);
  if (today && today !== dateAt(checkIn.checkedInAt, timeZone)) {
    const atMidnight = { state: checkIn.state, todayMinutes: 0 };
    return countOn(atMidnight, now - startOfDate(today, timeZone));
  }
  return countOn(checkIn, now - checkIn.checkedInAt);
}

/**
 * The check-in that replaces a held one when the account's newest session has
 * just synced a break, finish or deletion; otherwise null.
 */
export function checkInAfterSync(checkIn, session, { timeZone, now }) {
  if (!checkIn || !isHeld(checkIn)) return null;
  const state = session.deletedAt ? "idle" : STATE_OF_SESSION[stateOf(session)];
  const changedAt = session.deletedAt ?? lastEvent(session).at;
  const isOldNews = changedAt < checkIn.checkedInAt - CLOCK_TOLERANCE;
  if (state === "focus" || state === checkIn.state || isOldNews) return null;
  return {
    state,
    todayMinutes: minutesOfCheckIn(checkIn, timeZone, now),
    checkedInAt: now,
    expiresAt: checkIn.checkedInAt + FRESH_FOR,
  };
}
