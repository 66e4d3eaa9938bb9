export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Whole minutes in a length of time. Sum first, then call this once. */
export function wholeMinutes(milliseconds) {
  return Math.floor(milliseconds / MINUTE);
}

/** An instant as ISO 8601 text, or null for none. */
export function toIsoTime(instant) {
  return instant == null ? null : new Date(instant).toISOString();
}
