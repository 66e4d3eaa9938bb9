// Which ends a member may give a session.
import { clamp } from "../input/clamp.js";
import { latestMomentOf } from "../records/records.js";
import { addDays, withRepeat } from "../time/calendar.js";
import { dayAt, instantOnDay } from "../time/memberDay.js";
import { HOUR, MINUTE, wholeMinutes } from "../time/units.js";
import {
  focusTimeWithEnd,
  LONGEST_SESSION,
  sessionTime,
  startOf,
} from "./session.js";

// How far past the present end a time with no date may reach, on that end's date and on the next.
const REACH = { sameDate: 18 * HOUR, nextDate: 12 * HOUR };

/** When the first of the `others` that begins after a session begins; Infinity without one. */
export function nextStartAfter(session, others) {
  return others
    .map(startOf)
    .filter((start) => start > startOf(session))
    .reduce((first, start) => Math.min(first, start), Infinity);
}

// Sessions from two phones may overlap already, and can still be shortened.
function roomUntil(session, { nextStart, now }) {
  return Math.max(nextStart, latestMomentOf(session, now));
}

/** "beforeStart", "inFuture", "intoNext" or "tooLong"; null for an end that may be set. */
function findEndProblem(session, endAt, { nextStart, now }) {
  if (endAt <= startOf(session)) return "beforeStart";
  if (endAt > sessionTime(session, now)) return "inFuture";
  if (endAt > roomUntil(session, { nextStart, now })) return "intoNext";
  return endAt - startOf(session) > LONGEST_SESSION ? "tooLong" : null;
}

/** The instants at a time of day on a session's date. When clocks go back, an hour's times happen twice. */
export function instantsShowing(date, minutesOfDay, session) {
  return withRepeat(
    instantOnDay(date, minutesOfDay, session),
    session.timeZone,
  );
}

// The readings of a time typed with no date, those on the present end's date first.
function instantsNear(present, session, minutesOfDay) {
  const date = dayAt(present, session);
  const on = (days) =>
    instantsShowing(addDays(date, days), minutesOfDay, session);
  const within = (reach) => (at) => at - present <= reach;
  if (date === dayAt(startOf(session), session))
    return [...on(0), ...on(1).filter(within(REACH.nextDate))];
  return [
    ...on(0).filter(within(REACH.sameDate)),
    ...on(-1),
    ...on(1).filter(within(REACH.nextDate)),
  ];
}

// Seconds can't be typed, so the end takes those that make the focus whole minutes.
function instantWithin(minuteAt, session, limits) {
  const spare = focusTimeWithEnd(session, minuteAt) % MINUTE;
  const whole = minuteAt + ((MINUTE - spare) % MINUTE);
  const latest = Math.min(
    sessionTime(session, limits.now),
    roomUntil(session, limits),
  );
  return clamp(whole, minuteAt, latest);
}

/**
 * The end meant by the `times` of day that were read from typing, and a member's `date`
 * if one was chosen, as { endAt, problem }. Of several, it is an allowed one,
 * and the nearest to the present end. The minute that the session ends in
 * already changes nothing.
 */
export function chooseEnd(session, { date, times }, limits) {
  if (times.length === 0) return { endAt: null, problem: "notATime" };
  const present = latestMomentOf(session, limits.now);
  const choices = times
    .flatMap((minutes) =>
      date
        ? instantsShowing(date, minutes, session)
        : instantsNear(present, session, minutes),
    )
    .map((at) =>
      wholeMinutes(at) === wholeMinutes(present)
        ? present
        : instantWithin(at, session, limits),
    )
    .map((endAt) => ({
      endAt,
      problem:
        endAt === present ? null : findEndProblem(session, endAt, limits),
    }));
  const distance = ({ endAt }) => Math.abs(endAt - present);
  const [nearest] = choices
    .filter(({ problem }) => !problem)
    .sort((a, b) => distance(a) - distance(b));
  return nearest ?? choices[0];
}
