// What Records draws. A ledger is { totals, profile, today }, its totals being
// the milliseconds by date that days.js works out.
import { goalOn } from "../goals/goals.js";
import { endOf, focusSpans, lastEvent, startOf } from "../sessions/session.js";
import { offsetAt } from "../time/calendar.js";
import { dayAt } from "../time/memberDay.js";
import { HOUR, wholeMinutes } from "../time/units.js";
import { focusPieces } from "./days.js";
import { datesIn, WEEK_DAYS, weekEnding } from "./periods.js";

function sumOf(days, field) {
  return days.reduce((sum, day) => sum + day[field], 0);
}

/** { date, focusTime, focusMinutes, goalMinutes, reached, isAhead } for each date of a span. */
export function dailyTotals(span, { totals, profile, today }) {
  return datesIn(span).map((date) => {
    const focusTime = totals.get(date) ?? 0;
    const focusMinutes = wholeMinutes(focusTime);
    const goalMinutes = goalOn(date, profile, today);
    const reached = focusMinutes >= goalMinutes;
    // After a flight west, there can be focus on a date that hasn't come yet.
    const isAhead = date > today && focusMinutes === 0;
    return { date, focusTime, focusMinutes, goalMinutes, reached, isAhead };
  });
}

/** The index of the last of some days that has been lived. */
export function lastLivedIndex(days) {
  return days.findLastIndex((day) => !day.isAhead);
}

/**
 * Some days taken together and rounded once, those ahead left out. They are
 * `reached` when their minutes add up to their goals, whichever days were
 * missed. Averages are rounded so that one that falls short never looks like the goal.
 */
export function summaryOf(allDays) {
  const days = allDays.filter((day) => !day.isAhead);
  const focusMinutes = wholeMinutes(sumOf(days, "focusTime"));
  const goalMinutes = sumOf(days, "goalMinutes");
  const reached = focusMinutes >= goalMinutes;
  const roundGoal = reached ? Math.floor : Math.ceil;
  return {
    focusMinutes,
    goalMinutes,
    reached,
    dayCount: days.length,
    reachedCount: sumOf(days, "reached"),
    averageMinutes: Math.floor(focusMinutes / days.length),
    averageGoal: roundGoal(goalMinutes / days.length),
  };
}

/** The days from the date when the member `began`, or all of them if that isn't among them. */
export function daysSince(began, days) {
  return days.slice(
    Math.max(
      0,
      days.findIndex(({ date }) => date === began),
    ),
  );
}

/** { date, focusMinutes, isAhead } for each month of some days, dated by its first. */
export function monthlyTotals(days) {
  const months = new Set(days.map(({ date }) => date.slice(0, 7)));
  return [...months].map((month) => {
    const own = days.filter(({ date }) => date.startsWith(month));
    return {
      date: own[0].date,
      focusMinutes: wholeMinutes(sumOf(own, "focusTime")),
      isAhead: own.every((day) => day.isAhead),
    };
  });
}

/** For each date of a span, as `dailyTotals` gives, but averaged over the week that ends on it. */
export function rollingAverages({ firstDate, lastDate }, ledger) {
  const days = dailyTotals({ ...weekEnding(firstDate), lastDate }, ledger);
  return days.slice(WEEK_DAYS - 1).map((day, index) => {
    if (day.isAhead) return day;
    const week = summaryOf(days.slice(index, index + WEEK_DAYS));
    return {
      ...day,
      focusMinutes: week.averageMinutes,
      goalMinutes: week.averageGoal,
      reached: week.reached,
    };
  });
}

/**
 * The milliseconds of focus in each hour since a date's midnight, by the clock
 * that was on the wall. A day that ended at 04:00 has 28 of them. Only the
 * focus of sessions for which `isWanted` holds is given.
 */
export function focusByHour(sessions, date, now, isWanted = () => true) {
  const pieces = focusPieces(sessions, now).filter(
    (one) => one.date === date && isWanted(one.session),
  );
  const lateHours = pieces.map(({ session }) => session.dayEndHour ?? 0);
  const hours = Array(24 + Math.max(0, ...lateHours)).fill(0);
  for (const piece of pieces) {
    for (let from = piece.from; from < piece.to;) {
      const timeOfDay =
        from + offsetAt(from, piece.session.timeZone) - Date.parse(date);
      const to = Math.min(piece.to, from + HOUR - (timeOfDay % HOUR));
      // Clocks that jump over the day's end can show a later hour before it comes.
      const hour = Math.min(Math.floor(timeOfDay / HOUR), hours.length - 1);
      hours[hour] += to - from;
      from = to;
    }
  }
  return hours;
}

/** The minutes from which the moss takes each deeper green. */
export function mossSteps(goalMinutes) {
  return [1, Math.ceil(goalMinutes / 2), goalMinutes, goalMinutes * 2];
}

/** When a session ended, or how far an unfinished one has got. */
export function latestMomentOf(session, now) {
  return (
    endOf(session) ??
    Math.max(lastEvent(session).at, focusSpans(session, now).at(-1)?.to ?? 0)
  );
}

/**
 * The sessions that touch a span, newest first, as { session, date }. One that
 * began before the span is listed under its first date.
 */
export function sessionsIn({ firstDate, lastDate }, sessions, now) {
  const listed = [];
  for (const session of sessions) {
    const start = startOf(session);
    const lastInstant = Math.max(start, latestMomentOf(session, now) - 1);
    if (dayAt(lastInstant, session) < firstDate) continue;
    const date = dayAt(start, session);
    if (date <= lastDate)
      listed.push({ session, date: date < firstDate ? firstDate : date });
  }
  return listed.sort(
    (a, b) =>
      Date.parse(b.date) - Date.parse(a.date) ||
      startOf(b.session) - startOf(a.session),
  );
}
