// Dates are "YYYY-MM-DD" text, instants are epoch milliseconds, zones are those of zones.js.
import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";

import { DAY, MINUTE } from "./units.js";
import { offsetAt } from "./zones.js";

export { offsetAt };

dayjs.extend(utc);

const datesByDayNumber = new Map();

function dayNumberOf(date) {
  return Date.parse(date) / DAY;
}

/** What a zone's clocks show at an instant, as a dayjs in UTC mode. */
export function wallClockAt(instant, timeZone) {
  return dayjs.utc(instant + offsetAt(instant, timeZone));
}

/** A date as a dayjs in UTC mode, for formatting and calendar steps. */
export function calendarDay(date) {
  return dayjs.utc(date);
}

/** The date in a zone at an instant. */
export function dateAt(instant, timeZone) {
  const dayNumber = Math.floor((instant + offsetAt(instant, timeZone)) / DAY);
  if (!datesByDayNumber.has(dayNumber)) {
    const date = dayjs.utc(dayNumber * DAY).format("YYYY-MM-DD");
    datesByDayNumber.set(dayNumber, date);
  }
  return datesByDayNumber.get(dayNumber);
}

/** The date that many days later, or earlier when negative. */
export function addDays(date, days) {
  return dayjs.utc(date).add(days, "day").format("YYYY-MM-DD");
}

/**
 * The instant when a zone's clocks show a time of day. A time that happens
 * twice gives the first; one that is skipped moves on by the gap.
 */
export function instantAt(date, minutesOfDay, timeZone) {
  const wallClock = dayNumberOf(date) * DAY + minutesOfDay * MINUTE;
  const before = offsetAt(wallClock - DAY, timeZone);
  const after = offsetAt(wallClock + DAY, timeZone);
  const fitting = [before, after].find(
    (offset) => offsetAt(wallClock - offset, timeZone) === offset,
  );
  return wallClock - (fitting ?? before);
}

/** An instant from `instantAt`, and the later one at which clocks that go back show its time again. */
export function withRepeat(first, timeZone) {
  const laterOffset = offsetAt(first + DAY, timeZone);
  const second = first + offsetAt(first, timeZone) - laterOffset;
  const isRepeat = second > first && offsetAt(second, timeZone) === laterOffset;
  return isRepeat ? [first, second] : [first];
}

/** The first instant of a date in a zone. */
export function startOfDate(date, timeZone) {
  return instantAt(date, 0, timeZone);
}

/** The first midnight in a zone after an instant. */
export function nextMidnight(instant, timeZone) {
  const today = dateAt(instant, timeZone);
  const midnight = instantAt(today, DAY / MINUTE, timeZone);
  if (midnight > instant) return midnight;
  // Clocks that fall back across midnight pass it twice.
  return (dayNumberOf(today) + 1) * DAY - offsetAt(instant, timeZone);
}
