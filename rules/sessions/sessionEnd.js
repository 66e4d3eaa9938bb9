// Which ends a member may give a session.
import { latestMomentOf } from "../records/records.js";
import { instantAt, offsetAt } from "../time/calendar.js";
import { DAY, wholeMinutes } from "../time/units.js";
import { LONGEST_SESSION, sessionTime, startOf } from "./session.js";

/** When the first of the `others` that begins after a session begins; Infinity without one. */
export function nextStartAfter(session, others) {
  return others
    .map(startOf)
    .filter((start) => start > startOf(session))
    .reduce((first, start) => Math.min(first, start), Infinity);
}

/** "beforeStart", "inFuture", "intoNext" or "tooLong"; null for an end that may be set. */
export function findEndProblem(session, endAt, { nextStart, now }) {
  if (endAt <= startOf(session)) return "beforeStart";
  if (endAt > sessionTime(session, now)) return "inFuture";
  // Sessions from two phones may overlap already, and can still be shortened.
  if (endAt > Math.max(nextStart, latestMomentOf(session, now)))
    return "intoNext";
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

/**
 * The end meant by a date and the `times` of day that were read from typing,
 * as { endAt, problem }. Of several, it is an allowed one, and the nearest to
 * the present end. The minute that the session ends in already changes nothing.
 */
export function chooseEnd(session, { date, times }, limits) {
  if (times.length === 0) return { endAt: null, problem: "notATime" };
  const present = latestMomentOf(session, limits.now);
  const choices = times
    .flatMap((minutes) => instantsShowing(date, minutes, session.timeZone))
    .map((at) => (wholeMinutes(at) === wholeMinutes(present) ? present : at))
    .sort((a, b) => Math.abs(a - present) - Math.abs(b - present))
    .map((endAt) => ({
      endAt,
      problem:
        endAt === present ? null : findEndProblem(session, endAt, limits),
    }));
  return choices.find(({ problem }) => !problem) ?? choices[0];
}
