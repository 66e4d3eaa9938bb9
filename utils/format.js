import { formatHoursAndMinutes } from "../rules/time/durations";
import { MINUTE, SECOND, wholeMinutes } from "../rules/time/units";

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

/** A session's length, which is 40 s for less than a minute. */
export function formatSessionLength(milliseconds) {
  return milliseconds < MINUTE
    ? `${Math.floor(milliseconds / SECOND)} s`
    : formatHoursAndMinutes(wholeMinutes(milliseconds));
}

/** The count towards a day's goal, as under the dial: 42 / 60 min. */
export function formatProgress(minutes, goalMinutes) {
  return `${minutes} / ${goalMinutes} min`;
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
