// Dates as the phone's locale writes them.
const DAY_AND_MONTH = { day: "numeric", month: "short" };
const YEAR = { year: "numeric" };
const STYLES = {
  date: DAY_AND_MONTH,
  dateWithYear: { ...DAY_AND_MONTH, ...YEAR },
  day: { weekday: "short", ...DAY_AND_MONTH },
  dayWithYear: { weekday: "short", ...DAY_AND_MONTH, ...YEAR },
  longDay: { weekday: "long", day: "numeric", month: "long" },
  weekday: { weekday: "short" },
  weekdayLetter: { weekday: "narrow" },
  longWeekday: { weekday: "long" },
  month: { month: "short" },
  monthWithYear: { month: "long", ...YEAR },
};
// Records' months are Gregorian, whichever calendar the locale prefers.
const CALENDAR = { calendar: "gregory", timeZone: "UTC" };

const formats = {};

/** A date in one of the styles above. "day" is Sun 10 Jan in Britain, and Sun, Jan 10 in America. */
export function formatDate(date, style) {
  formats[style] ??= new Intl.DateTimeFormat(undefined, {
    ...STYLES[style],
    ...CALENDAR,
  });
  return formats[style].format(Date.parse(date));
}
