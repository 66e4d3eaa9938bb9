// The spans of dates that Records shows. A period is { range, firstDate, lastDate }.
import { addDays, calendarDay } from "../time/calendar.js";
import { DAY } from "../time/units.js";

export const WEEK_DAYS = 7;
export const MOSS_WEEKS = 52;
const MOSS_DAYS = MOSS_WEEKS * WEEK_DAYS;
const SHORTEST_TREND = 14;

/** How many days the second date is after the first. */
export function daysBetween(firstDate, lastDate) {
  return (Date.parse(lastDate) - Date.parse(firstDate)) / DAY;
}

/** Every date from the first to the last. */
export function datesIn({ firstDate, lastDate }) {
  const first = Date.parse(firstDate);
  return Array.from(
    { length: daysBetween(firstDate, lastDate) + 1 },
    (_, index) => new Date(first + index * DAY).toISOString().slice(0, 10),
  );
}

/** The seven days that end on a date. */
export function weekEnding(lastDate) {
  return { firstDate: addDays(lastDate, 1 - WEEK_DAYS), lastDate };
}

/** The "day", "week", "month" or "year" that holds a date. Weeks are counted back from today. */
export function periodAround(range, date, today) {
  if (range === "day") return { range, firstDate: date, lastDate: date };
  if (range === "week") {
    const daysLeft = daysBetween(date, today) % WEEK_DAYS;
    return { range, ...weekEnding(addDays(date, daysLeft)) };
  }
  if (range === "year") {
    const year = date.slice(0, 4);
    return { range, firstDate: `${year}-01-01`, lastDate: `${year}-12-31` };
  }
  const firstDate = `${date.slice(0, 7)}-01`;
  const lastDate = addDays(firstDate, calendarDay(date).daysInMonth() - 1);
  return { range, firstDate, lastDate };
}

/** The dates of the rolling average's line: the period's, and two weeks at least. */
export function trendSpan({ firstDate, lastDate }) {
  const isLongEnough = daysBetween(firstDate, lastDate) >= SHORTEST_TREND;
  return {
    firstDate: isLongEnough ? firstDate : addDays(lastDate, 1 - SHORTEST_TREND),
    lastDate,
  };
}

/** The 52 weeks, Monday to Sunday and counted back from this one, that hold a date. */
export function mossSpan(date, today) {
  const sunday = addDays(today, (7 - calendarDay(today).day()) % 7);
  const yearsBack = Math.floor(daysBetween(date, sunday) / MOSS_DAYS);
  const lastDate = addDays(sunday, -yearsBack * MOSS_DAYS);
  return { firstDate: addDays(lastDate, 1 - MOSS_DAYS), lastDate };
}

/** One span that covers them all. */
export function spanCovering(spans) {
  const dates = spans.flatMap((span) => [span.firstDate, span.lastDate]).sort();
  return { firstDate: dates[0], lastDate: dates.at(-1) };
}
