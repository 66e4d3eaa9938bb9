import { daysBetween } from "../rules/records/periods";
import { formatDate } from "../rules/time/dateWords";

const NAMES_BY_DAYS_AGO = { [-1]: "Tomorrow", 0: "Today", 1: "Yesterday" };

/** A date in the `style` "date" or "day", with its year unless that is today's. */
export function withYear(style, date, today) {
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isThisYear ? style : `${style}WithYear`);
}

/** Today, Yesterday, Tomorrow, Sun 10 Jan, or Thu 31 Dec 2026. */
export function nameOfDay(date, today) {
  return (
    NAMES_BY_DAYS_AGO[daysBetween(date, today)] ?? withYear("day", date, today)
  );
}
