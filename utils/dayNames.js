import { daysBetween } from "../rules/records/periods";
import { calendarDay } from "../rules/time/calendar";

const NAMES_BY_DAYS_AGO = { [-1]: "Tomorrow", 0: "Today", 1: "Yesterday" };

/** A date in a dayjs `pattern`, with its year unless that is today's. */
export function withYear(pattern, date, today) {
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return calendarDay(date).format(isThisYear ? pattern : `${pattern} YYYY`);
}

/** Today, Yesterday, Tomorrow, Sun 10 Jan, or Thu 31 Dec 2026. */
export function nameOfDay(date, today) {
  return (
    NAMES_BY_DAYS_AGO[daysBetween(date, today)] ??
    withYear("ddd D MMM", date, today)
  );
}
