// A check-in is { state, todayMinutes, checkedInAt, expiresAt }, on the server's clock.
// It may have the `device` that made it, `focusEndsAt`, and the `turns` of comingTurns.js.
import * as v from "valibot";

import { clamp } from "../input/clamp.js";
import { InstantSchema } from "../input/fields.js";
import { hasRunOut } from "../sessions/addedMinutes.js";
import { lastEvent, stateOf } from "../sessions/session.js";
import { CLOCK_TOLERANCE } from "../sessions/sessionSync.js";
import { dayAt, startOfDay } from "../time/memberDay.js";
import { MINUTE, SECOND } from "../time/units.js";
import {
  ComingTurnsSchema,
  focusMinutesIn,
  LONGEST_HOLD,
  turnAt,
  turnsFrom,
} from "./comingTurns.js";

export const PRESENCE_STATES = ["focus", "break", "idle"];
/** A check-in shows its member for this long. */
export const FRESH_FOR = 2 * MINUTE;
/** How often an open app checks in, so that one lost check-in does no harm. */
export const CHECK_IN_EVERY = 45 * SECOND;
/** The update of a member who goes, and tells nothing else. */
export const LEAVING = { state: "idle", todayMinutes: 0, isLeaving: true };

// Whole-minute check-ins are up to a minute behind the true count.
const MINUTES_OF_SLACK = { whole: 1.5, exact: 0.5 };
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
  turns: v.nullish(ComingTurnsSchema),
  sentAt: v.nullish(InstantSchema),
  isLeaving: v.nullish(v.boolean("Must be true or false")),
});

function withTurns(checkIn, turns) {
  const { state, until } = turns.at(-1);
  const expiresAt = Math.max(checkIn.expiresAt, until);
  const focusEndsAt = state === "focus" ? until : undefined;
  return { ...checkIn, turns, expiresAt, focusEndsAt };
}

/** What the server keeps of an update that PresenceSchema has read. */
export function toCheckIn(
  { state, todayMinutes, until, turns: coming, sentAt, isLeaving },
  now,
  device,
) {
  const asked = until && state !== "idle" ? until - (sentAt ?? now) : 0;
  const hold = clamp(asked, 0, LONGEST_HOLD);
  const expiresAt = isLeaving ? 0 : now + Math.max(FRESH_FOR, hold);
  const checkIn = { state, todayMinutes, checkedInAt: now, expiresAt, device };
  if (hold > 0 && coming?.length > 0 && !isLeaving) {
    const present = { state, from: now, until: now + hold };
    return withTurns(checkIn, turnsFrom(present, coming, until));
  }
  if (!until || state !== "focus") return checkIn;
  return { ...checkIn, focusEndsAt: now + hold };
}

function stateAt({ state, focusEndsAt, turns }, now) {
  if (focusEndsAt <= now) return "idle";
  return turns ? turnAt(turns, now).state : state;
}

/**
 * Whether a check-in gives way to the `standing` one, which may be missing: a device
 * can't take another's animal away by leaving, nor stop its work by being idle.
 */
export function givesWay(checkIn, standing) {
  const now = checkIn.checkedInAt;
  if (!standing?.device || !checkIn.device) return false;
  if (standing.device === checkIn.device || standing.expiresAt <= now)
    return false;
  const isLeaving = checkIn.expiresAt <= now;
  return (
    isLeaving || (checkIn.state === "idle" && stateAt(standing, now) !== "idle")
  );
}

/** Whether `until` keeps a check-in beyond the usual two minutes. */
export function isHeld({ checkedInAt, expiresAt }) {
  return expiresAt > checkedInAt + FRESH_FOR;
}

/** Whether a member who appears this way is seen in this state. */
export function appearsIn(state, appearMode) {
  return (
    appearMode === "always" || (appearMode === "focus" && state === "focus")
  );
}

/** Whether others see the member. `checkIn` may be missing. */
export function isShown(checkIn, appearMode, now) {
  return (
    checkIn?.expiresAt > now && appearsIn(stateAt(checkIn, now), appearMode)
  );
}

/** Whether others see the member at work. `checkIn` may be missing. */
export function isSeenWorking(checkIn, appearMode, now) {
  return isShown(checkIn, appearMode, now) && stateAt(checkIn, now) === "focus";
}

/** Minutes as they travel: to two places, and never rounded up to a minute not yet done. */
export function toHundredths(minutes) {
  return Math.floor(Math.round(minutes * MINUTE) / (MINUTE / 100)) / 100;
}

/** Minutes counted on from a state and its minutes, after that many milliseconds. */
export function countOn({ state, todayMinutes }, elapsed) {
  return todayMinutes + (state === "focus" ? Math.max(0, elapsed) / MINUTE : 0);
}

/**
 * Whether a state and its minutes say more than counting on from `known` for
 * `elapsed` milliseconds would. `reported` is the figure that the phone gave.
 */
export function isNews(
  { state, todayMinutes },
  known,
  elapsed,
  reported = todayMinutes,
) {
  if (state !== known.state) return true;
  if (state !== "focus")
    return Math.floor(todayMinutes) !== Math.floor(known.todayMinutes);
  const slack =
    MINUTES_OF_SLACK[Number.isInteger(reported) ? "whole" : "exact"];
  return Math.abs(countOn(known, elapsed) - todayMinutes) > slack;
}

/** Whether a check-in changes nothing that anyone sees until `before`, which may be missing, runs out. */
export function onlyRenews(checkIn, before) {
  return (
    before?.expiresAt > checkIn.checkedInAt &&
    checkIn.expiresAt >= before.expiresAt &&
    !isHeld(checkIn) &&
    !isHeld(before) &&
    checkIn.focusEndsAt === before.focusEndsAt &&
    !isNews(checkIn, before, checkIn.checkedInAt - before.checkedInAt)
  );
}

/** A check-in's minutes by now, or by the end of its focus. A held one starts again when its member's day ends. */
export function minutesOfCheckIn(checkIn, calendar, now) {
  const countedTo = Math.min(now, checkIn.focusEndsAt ?? now);
  const today = isHeld(checkIn) && dayAt(now, calendar);
  const isNewDay = today && today !== dayAt(checkIn.checkedInAt, calendar);
  const since = isNewDay ? startOfDay(today, calendar) : checkIn.checkedInAt;
  const todayMinutes = isNewDay ? 0 : checkIn.todayMinutes;
  return checkIn.turns
    ? todayMinutes + focusMinutesIn(checkIn.turns, since, now)
    : countOn({ state: checkIn.state, todayMinutes }, countedTo - since);
}

/** The { state, todayMinutes } that a check-in has come to by now. */
export function presenceOfCheckIn(checkIn, calendar, now) {
  return {
    state: stateAt(checkIn, now),
    todayMinutes: toHundredths(minutesOfCheckIn(checkIn, calendar, now)),
  };
}

/**
 * The check-in that replaces a held one when the account's newest session has
 * just synced a break, finish or deletion; otherwise null.
 */
export function checkInAfterSync(checkIn, session, { calendar, now }) {
  if (!checkIn || !isHeld(checkIn)) return null;
  const state = session.deletedAt ? "idle" : STATE_OF_SESSION[stateOf(session)];
  const changedAt = session.deletedAt ?? lastEvent(session).at;
  // A rest is a break that begins just after a finish.
  const tolerance = checkIn.state === "break" ? 0 : CLOCK_TOLERANCE;
  const isOldNews = changedAt < checkIn.checkedInAt - tolerance;
  if (state === "focus" || isOldNews) return null;
  const isForeseen = checkIn.turns
    ? !session.deletedAt && hasRunOut(session)
    : state === checkIn.state;
  if (isForeseen) return null;
  return {
    state,
    todayMinutes: minutesOfCheckIn(checkIn, calendar, now),
    checkedInAt: now,
    expiresAt: checkIn.checkedInAt + FRESH_FOR,
  };
}
