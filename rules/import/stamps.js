// A stamp is a moment as a file writes it: { written, dates, time, hasSeconds, offset }.
// `dates` has the date that `written` means in each order that can read it, `time`
// is milliseconds after midnight, and `offset` is "Z", milliseconds, or null for none.
import * as v from "valibot";

import { withPlainDigits } from "../input/digits.js";
import { DateSchema } from "../input/fields.js";
import { mapFields } from "../input/fieldTables.js";
import { readTypedTime } from "../time/typedTime.js";
import { HOUR, MINUTE, SECOND } from "../time/units.js";
import { remembering } from "./remembering.js";

/** Where the year, the month and the day are in a date of three numbers. */
export const DATE_ORDERS = {
  dayFirst: [2, 1, 0],
  monthFirst: [2, 0, 1],
  yearFirst: [0, 1, 2],
};

const LONGEST_STAMP = 64;
const MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
// 2026-02-03, 3.2.26, 03-feb-2026, feb 3, 2026
const DATE_THEN_REST =
  /^(\d{1,4}[-/.] ?\d\d?[-/.] ?\d{1,4}|\d\d?[- ][a-z]{3,9}[- ]\d{2,4}|[a-z]{3,9} \d\d?,? \d{4})(?:[t ,.-]+(.*))?$/;
// 9:05, 09-05, 9:05:04.271 pm, 09:05:04+0530, 09:05:04 gmt+01:00
const TIME =
  /^(\D{0,3}\d\d?)[:.-](\d\d)(?:[:.]([0-5]\d(?:[.,]\d+)?))? ?([ap]\.?m\.?)? ?(z|utc|gmt)?(?:([+-])(0?\d|1[0-4]):?([0-5]\d)?)?$/;
// sat mar 28 21:05:09 gmt+01:00 2026. A name such as "cst" means several offsets, so it counts as none.
const JAVA_STAMP =
  /^[a-z]{3} ([a-z]{3} \d\d?) (\S+) (?:((?:gmt|utc)\S*)|[a-z]+) (\d{4})$/;

function dateOf(year, month, day) {
  const date = [
    year.length === 2 ? `20${year}` : year,
    month.padStart(2, "0"),
    day.padStart(2, "0"),
  ].join("-");
  return v.is(DateSchema, date) ? date : undefined;
}

function orderShownBy([first, second]) {
  if (isNaN(first)) return DATE_ORDERS.monthFirst;
  if (isNaN(second)) return DATE_ORDERS.dayFirst;
  return first.length === 4 ? DATE_ORDERS.yearFirst : null;
}

function readDates(written) {
  const parts = written.match(/\d+|[a-z]+/g);
  const numbers = parts.map((part) =>
    isNaN(part) ? String(MONTHS.indexOf(part.slice(0, 3)) + 1) : part,
  );
  const dates = mapFields(DATE_ORDERS, (places) =>
    dateOf(...(orderShownBy(parts) ?? places).map((place) => numbers[place])),
  );
  return Object.values(dates).some(Boolean) ? dates : null;
}

function readOffset([zone, sign, hours, minutes = 0]) {
  if (!sign) return zone ? "Z" : null;
  const size = hours * HOUR + minutes * MINUTE;
  return sign === "-" ? 0 - size : size;
}

function plain(text) {
  if (text.length > LONGEST_STAMP) return "";
  return withPlainDigits(text)
    .toLowerCase()
    .replace(/\s+/g, " ")
    .replace(JAVA_STAMP, "$1 $4 $2$3");
}

/**
 * Gives `readStamp(text, timeText)` for one file, which gives a stamp or null.
 * `timeText` is for a time that has a column of its own.
 */
export function stampReader() {
  const datesOf = remembering(readDates);
  const minutesOf = remembering(
    (face) => readTypedTime(face, { uses24Hours: true })[0],
  );
  return function readStamp(text, timeText) {
    const [, written, rest = ""] = plain(text).match(DATE_THEN_REST) ?? [];
    const dates = written && datesOf(written);
    const clock = (timeText === undefined ? rest : plain(timeText)).match(TIME);
    if (!dates || !clock) return null;
    const [, hour, minute, second = "", half = "", ...zone] = clock;
    const minutes = minutesOf(`${hour}:${minute}${half}`);
    if (minutes === undefined) return null;
    return {
      written,
      dates,
      time: minutes * MINUTE + Math.round(second.replace(",", ".") * SECOND),
      hasSeconds: second !== "",
      offset: readOffset(zone),
    };
  };
}
