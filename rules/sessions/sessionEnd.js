// Which ends a member may give a session.
import { latestMomentOf } from "../records/records.js";
import { addDays, dateAt, instantAt, offsetAt } from "../time/calendar.js";
import { DAY, HOUR, MINUTE, wholeMinutes } from "../time/units.js";
import {
  focusTimeWithEnd,
  LONGEST_SESSION,
  sessionTime,
  startOf,
} from "./session.js";

// Half of the longest day, so that every time of day has a near reading.
const NEAR = 12.5 * HOUR;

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
export function findEndProblem(session, endAt, { nextStart, now }) {
  if (endAt <= startOf(session)) return "beforeStart";
  if (endAt > sessionTime(session, now)) return "inFuture";
  if (endAt > roomUntil(session, { nextStart, now })) return "intoNext";
  return endAt - startOf(session) > LONGEST_SESSION ? "tooLong" : null;
}

// When clocks go back, an hour's times happen twice.
function instantsShowing(date, minutesOfDay, timeZone) {
  const first = instantAt(date, minutesOfDay, timeZone);
  const laterOffset = offsetAt(first + DAY, timeZone);
  const second = first + offsetAt(first, timeZone) - laterOffset;
  const isRepeat = second > first && offsetAt(second, timeZone) === laterOffset;
  return isRepeat ? [first, second] : [first];
}

// A time typed without a date is near the present end, or on the day of the start.
function instantsNear(present, session, minutesOfDay) {
  const { timeZone } = session;
  const startDate = dateAt(startOf(session), timeZone);
  return [-1, 0, 1]
    .map((days) => addDays(dateAt(present, timeZone), days))
    .filter((date) => date >= startDate)
    .flatMap((date) =>
      instantsShowing(date, minutesOfDay, timeZone).filter(
        (at) => date === startDate || Math.abs(at - present) <= NEAR,
      ),
    );
}

// Seconds can't be typed, so the end takes those that make the focus whole minutes.
function instantWithin(minuteAt, session, limits) {
  const spare = focusTimeWithEnd(session, minuteAt) % MINUTE;
  const whole = minuteAt + ((MINUTE - spare) % MINUTE);
  const latest = Math.min(
    sessionTime(session, limits.now),
    roomUntil(session, limits),
  );
  return Math.max(minuteAt, Math.min(whole, latest));
}

/**
 * The end meant by the `times` of day that were read from typing, and a `date`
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
        ? instantsShowing(date, minutes, session.timeZone)
        : instantsNear(present, session, minutes),
    )
    .map((at) =>
      wholeMinutes(at) === wholeMinutes(present)
        ? present
        : instantWithin(at, session, limits),
    )
    .sort((a, b) => Math.abs(a - present) - Math.abs(b - present))
    .map((endAt) => ({
      endAt,
      problem:
        endAt === present ? null : findEndProblem(session, endAt, limits),
    }));
  return choices.find(({ problem }) => !problem) ?? choices[0];
}
