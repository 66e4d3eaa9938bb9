// A member's day may run on past midnight. A calendar is anything that has a
// `timeZone` and a `dayEndHour`: a session, an account or a reading of the clock.
// Without the hour, as from older apps, its days end at midnight.
import { addDays, dateAt, instantAt, nextMidnight } from "./calendar.js";

export const DAY_END_LIMITS = { min: 0, max: 6 };

/** The first instant of a member's date. If clocks show that hour twice, it is the first. */
export function startOfDay(date, { timeZone, dayEndHour }) {
  return instantAt(date, (dayEndHour ?? 0) * 60, timeZone);
}

/** The instant when clocks show a time on a member's date, whose small hours come last. */
export function instantOnDay(date, minutesOfDay, { timeZone, dayEndHour }) {
  const isLate = minutesOfDay < (dayEndHour ?? 0) * 60;
  return instantAt(isLate ? addDays(date, 1) : date, minutesOfDay, timeZone);
}

/** The member's date at an instant. All that counts by the member's day asks this. */
export function dayAt(instant, calendar) {
  const date = dateAt(instant, calendar.timeZone);
  const isStillLastNight =
    calendar.dayEndHour > 0 && instant < startOfDay(date, calendar);
  return isStillLastNight ? addDays(date, -1) : date;
}

/** When the member's day that holds an instant ends. */
export function endOfDayAt(instant, calendar) {
  if (!calendar.dayEndHour) return nextMidnight(instant, calendar.timeZone);
  return startOfDay(addDays(dayAt(instant, calendar), 1), calendar);
}
