// The diary: the member's own logs, newest first, by month.
import memoizeOne from "memoize-one";

import { searchWords } from "../camps/campSearch.js";
import { daysBetween } from "../records/periods.js";
import { calendarDay } from "../time/calendar.js";
import { formatDate } from "../time/dateWords.js";
import { monthOfLog } from "./ownLogs.js";

// People miss nights, so one from the same week will do.
const MEMORY_SLACK_DAYS = 3;

/** A month's held logs, once the server has given all those `from` one date and `before` another. Null leaves that end open. */
export function withFetchedLogs(held, fetched, { from, before }) {
  const isCovered = ({ date }) =>
    (from === null || date >= from) && (before === null || date < before);
  return [...held.filter((log) => !isCovered(log)), ...fetched];
}

/** Logs as [{ month, logs, nights, minutes }]. A night with a log in the meadow and one in a camp counts once. */
export function byMonth(logs) {
  const months = new Map();
  for (const log of logs) {
    if (!months.has(monthOfLog(log))) months.set(monthOfLog(log), []);
    months.get(monthOfLog(log)).push(log);
  }
  return [...months].map(([month, ofMonth]) => {
    const nights = nightsOf(ofMonth);
    const minutes = nights.reduce((sum, night) => sum + night.minutes, 0);
    return { month, logs: ofMonth, nights, minutes };
  });
}

function nightsOf(logs) {
  return [...new Set(logs.map(({ date }) => date))].map((date) => {
    const ofNight = logs.filter((log) => log.date === date);
    return {
      date,
      minutes: Math.max(...ofNight.map((log) => log.minutesThatDay)),
      wasSparked: ofNight.some(({ sparks }) => sparks?.length > 0),
    };
  });
}

/** The dates to look back on, the one most wanted first: [{ unit, date }]. */
export function anniversaries(today) {
  return ["year", "month"].map((unit) => ({
    unit,
    date: calendarDay(today).subtract(1, unit).format("YYYY-MM-DD"),
  }));
}

/** The log nearest to a year ago, or else to a month ago, as { unit, log }; null for none. */
export function memoryAmong(logs, today) {
  for (const { unit, date } of anniversaries(today)) {
    const distance = (log) => Math.abs(daysBetween(log.date, date));
    const [log] = logs
      .filter((one) => monthOfLog(one) === monthOfLog({ date }))
      .filter((one) => distance(one) <= MEMORY_SLACK_DAYS)
      .sort((first, second) => distance(first) - distance(second));
    if (log) return { unit, log };
  }
  return null;
}

const wordsByLog = new WeakMap();
const nameOfMonth = memoizeOne((month) =>
  formatDate(`${month}-01`, "monthWithYear"),
);

function wordsOf(log) {
  if (!wordsByLog.has(log)) {
    const text = [
      log.comment,
      log.campName ?? "meadow",
      nameOfMonth(monthOfLog(log)),
      // The locale may write the year in other digits.
      log.date.slice(0, 4),
      ...(log.sparks ?? []).map(({ displayName }) => displayName),
    ];
    wordsByLog.set(log, searchWords(text.join(" ")).join(" "));
  }
  return wordsByLog.get(log);
}

/** The logs that have every word of a query in their line, place, month, year or sparks' names. */
export function logsMatching(logs, query) {
  const words = searchWords(query);
  return logs.filter((log) =>
    words.every((word) => wordsOf(log).includes(word)),
  );
}
