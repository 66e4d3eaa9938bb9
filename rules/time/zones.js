// A zone is an IANA name, or a fixed offset such as "+05:30".
import { HOUR, MINUTE, SECOND } from "./units.js";

const WEEK = 7 * 24 * HOUR;
const FIXED_OFFSET = /^([+-])(0\d|1[0-4]):([0-5]\d)$/;
const IANA_NAME =
  /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Etc|Europe|Indian|Pacific)(\/[\w+-]{1,24}){1,2}$/;
// Young names, each with an older one that keeps the same time.
const OLDER_NAMES = new Map([
  ["america/ciudad_juarez", "America/Denver"],
  ["america/coyhaique", "America/Punta_Arenas"],
  ["america/nuuk", "America/Godthab"],
  ["asia/qostanay", "Asia/Almaty"],
  ["asia/yangon", "Asia/Rangoon"],
  ["europe/kyiv", "Europe/Kiev"],
  ["pacific/kanton", "Pacific/Enderbury"],
]);
// Requests can make names up, so what is remembered has a limit.
const MOST_REMEMBERED = 1000;

const readers = new Map();

function clockFaceIn(timeZone) {
  try {
    return new Intl.DateTimeFormat("en-US", {
      timeZone,
      hour12: false,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
      second: "numeric",
    });
  } catch {
    return null;
  }
}

// dayjs's own timezone plugin doesn't run on Hermes, so offsets come from Intl.
function readOffset(clockFace, instant) {
  const [month, day, year, hour, minute, second] = clockFace
    .format(instant)
    .match(/\d+/g)
    .map(Number);
  const wallClock = Date.UTC(year, month - 1, day, hour % 24, minute, second);
  return wallClock - Math.floor(instant / SECOND) * SECOND;
}

// Intl is slow, and a week that starts and ends on one offset keeps it throughout.
function readerOfClockFace(clockFace) {
  const weeklyOffsets = new Map();
  function offsetAtWeek(week) {
    if (!weeklyOffsets.has(week))
      weeklyOffsets.set(week, readOffset(clockFace, week * WEEK));
    return weeklyOffsets.get(week);
  }
  return (instant) => {
    const week = Math.floor(instant / WEEK);
    const offset = offsetAtWeek(week);
    if (offset === offsetAtWeek(week + 1)) return offset;
    return readOffset(clockFace, instant);
  };
}

function createReader(timeZone) {
  const [, sign, hours, minutes] = timeZone.match(FIXED_OFFSET) ?? [];
  if (sign) {
    const size = hours * HOUR + minutes * MINUTE;
    return () => (sign === "-" ? 0 - size : size);
  }
  const olderName = OLDER_NAMES.get(timeZone.toLowerCase());
  const clockFace =
    clockFaceIn(timeZone) ?? (olderName && clockFaceIn(olderName));
  return clockFace ? readerOfClockFace(clockFace) : null;
}

/** A function from an instant to the zone's offset, or null for a zone unknown here. */
function readerOf(timeZone) {
  // Intl ignores letter case, so the spellings of one zone share an entry.
  const key = timeZone.toLowerCase();
  if (!readers.has(key)) {
    if (readers.size >= MOST_REMEMBERED) readers.clear();
    readers.set(key, createReader(timeZone));
  }
  return readers.get(key);
}

/** How far this machine's own clock is ahead of UTC at an instant, in milliseconds. */
function ownOffsetAt(instant) {
  return 0 - new Date(instant).getTimezoneOffset() * MINUTE;
}

/** Whether this machine can tell the time in a zone. */
export function isKnownZone(timeZone) {
  return readerOf(timeZone) !== null;
}

/** Whether this can be a zone, if only on a machine with a newer list of them. */
export function isTimeZone(timeZone) {
  return IANA_NAME.test(timeZone) || isKnownZone(timeZone);
}

/**
 * How far a zone's clocks are ahead of UTC at an instant, in milliseconds.
 * A zone that is unknown here keeps this machine's own time.
 */
export function offsetAt(instant, timeZone) {
  return (readerOf(timeZone) ?? ownOffsetAt)(instant);
}

function offsetAsText(offset) {
  const size = new Date(Math.abs(offset)).toISOString().slice(11, 16);
  return (offset < 0 ? "-" : "+") + size;
}

/** The zone of a clock that has only an offset. Whole hours have names that any server knows. */
export function zoneOfOffset(offset) {
  if (offset === 0) return "UTC";
  if (offset % HOUR !== 0) return offsetAsText(offset);
  // These names have their signs the other way round.
  return `Etc/GMT${offset > 0 ? "-" : "+"}${Math.abs(offset) / HOUR}`;
}

/** The zone that this machine reports, or its clock's offset if that name is of no use. */
export function usableZone(reportedName, now) {
  if (reportedName && isKnownZone(reportedName)) return reportedName;
  return zoneOfOffset(ownOffsetAt(now));
}

/** A zone as people call it: "New York", or "UTC+09:00" where it has no place. */
export function nameOfZone(timeZone) {
  if (FIXED_OFFSET.test(timeZone) || /^Etc\/GMT[+-]/i.test(timeZone))
    return `UTC${offsetAsText(offsetAt(0, timeZone))}`;
  return timeZone.split("/").at(-1).replaceAll("_", " ");
}
