const ORDINAL_ENDINGS = { 1: "st", 2: "nd", 3: "rd" };

function twoDigits(number) {
  return String(number).padStart(2, "0");
}

/** 24:59, or 1:24:59. */
export function formatDigits(seconds) {
  const hours = Math.floor(seconds / 3600);
  const rest = `${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
  return hours ? `${hours}:${rest}` : rest;
}

/** 25 min, 2 h or 2 h 5 min. */
export function formatHoursAndMinutes(minutes) {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  if (!hours) return `${rest} min`;
  return rest ? `${hours} h ${rest} min` : `${hours} h`;
}

/** A session's length: 25 min, or 40 s for less than a minute. */
export function formatSessionLength(milliseconds) {
  const seconds = Math.floor(milliseconds / 1000);
  return seconds < 60 ? `${seconds} s` : `${Math.floor(seconds / 60)} min`;
}

/** 1st, 2nd, 11th, 23rd. */
export function formatOrdinal(number) {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  return number + ((!isTeen && ORDINAL_ENDINGS[number % 10]) || "th");
}

/** 1 session, or 1,204 sessions. */
export function formatCount(count, noun) {
  return `${count.toLocaleString("en-US")} ${noun}${count === 1 ? "" : "s"}`;
}
