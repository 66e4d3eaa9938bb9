// Dates as the phone's locale writes them.
import { DAY } from "./units.js";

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

const LONGEST_ABBREVIATION = 5;
const A_WEEK = [0, 1, 2, 3, 4, 5, 6].map((days) => days * DAY);
const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;
const ISOLATING_MARKS = /[\u200e\u2067\u2069]/g;

const formats = {};

// Hermes gives iOS a calendar name that it doesn't know, so a Persian or Saudi
// iPhone keeps its own months. Such a month turns during January.
function hasGregorianMonths() {
  const months = new Intl.DateTimeFormat(undefined, {
    ...STYLES.month,
    ...CALENDAR,
  });
  return (
    months.format(Date.UTC(2025, 0, 1)) === months.format(Date.UTC(2025, 0, 31))
  );
}

function createFormat(style) {
  const locale = hasGregorianMonths() ? undefined : "en-GB";
  const format = new Intl.DateTimeFormat(locale, {
    ...STYLES[style],
    ...CALENDAR,
  });
  // Some languages have nothing between a weekday's whole name and its letter.
  const isTooLong =
    style === "weekday" &&
    A_WEEK.some((day) => format.format(day).length > LONGEST_ABBREVIATION);
  return isTooLong ? createFormat("weekdayLetter") : format;
}

// An Arabic date would turn the English around it back to front.
function isolated(text) {
  return RIGHT_TO_LEFT.test(text) ? `\u200e\u2067${text}\u2069` : text;
}

/** A date in one of the styles above. "day" is Sun 10 Jan in Britain, and Sun, Jan 10 in America. */
export function formatDate(date, style) {
  formats[style] ??= createFormat(style);
  return isolated(formats[style].format(Date.parse(date)));
}

/** Written dates as one span, which runs the way that they are read. */
export function joinDates(texts) {
  return isolated(texts.join(" – ").replace(ISOLATING_MARKS, ""));
}
