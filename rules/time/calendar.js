// Dates are "YYYY-MM-DD" text, instants are epoch milliseconds, zones are IANA names.
import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";

import { DAY, MINUTE, SECOND } from "./units.js";

dayjs.extend(utc);

const WEEK = 7 * DAY;
const zones = new Map();
const datesByDayNumber = new Map();

function zoneNamed(timeZone) {
  // Intl ignores letter case, so the spellings of one zone share an entry.
  const key = timeZone.toLowerCase();
  if (!zones.has(key)) {
    const clockFace = new Intl.DateTimeFormat("en-US", {
      timeZone,
      hour12: false,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
      second: "numeric",
    });
    zones.set(key, { clockFace, weeklyOffsets: new Map() });
  }
  return zones.get(key);
}

// dayjs's own timezone plugin doesn't run on Hermes, so offsets come from Intl.
function readOffset({ clockFace }, instant) {
  const [month, day, year, hour, minute, second] = clockFace
    .format(instant)
    .match(/\d+/g)
    .map(Number);
  const wallClock = Date.UTC(year, month - 1, day, hour % 24, minute, second);
  return wallClock - Math.floor(instant / SECOND) * SECOND;
}

function offsetAtWeek(zone, week) {
  if (!zone.weeklyOffsets.has(week)) {
    zone.weeklyOffsets.set(week, readOffset(zone, week * WEEK));
  }
  return zone.weeklyOffsets.get(week);
}

function dayNumberOf(date) {
  return Date.parse(date) / DAY;
}

/** Whether the platform knows this zone. */
export function isTimeZone(timeZone) {
  try {
    zoneNamed(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** How far a zone's clocks are ahead of UTC at an instant, in milliseconds. */
export function offsetAt(instant, timeZone) {
  // Intl is slow, and a week that starts and ends on one offset keeps it throughout.
  const zone = zoneNamed(timeZone);
  const week = Math.floor(instant / WEEK);
  const offset = offsetAtWeek(zone, week);
  if (offset === offsetAtWeek(zone, week + 1)) return offset;
  return readOffset(zone, instant);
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
