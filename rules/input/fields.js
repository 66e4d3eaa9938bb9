// The small schemas that every other schema is built from.
import * as v from "valibot";

import { isKnownZone, isTimeZone } from "../time/zones.js";
import { withPlainDigits } from "./digits.js";

export const EARLIEST_INSTANT = Date.UTC(2000, 0);
export const LATEST_INSTANT = Date.UTC(2200, 0);
const ISO_TIME =
  /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:?\d\d)$/i;
export const NOT_A_LIST = "Must be a list";
const NOT_A_ZONE = "Must be a time zone, such as Asia/Tokyo";
const NOT_A_TIME = "Must be an ISO 8601 time, such as 2027-01-12T09:00:00Z";

function isRealDate(date) {
  const instant = Date.parse(date);
  return !isNaN(instant) && new Date(instant).toISOString().startsWith(date);
}

export const IdSchema = v.pipe(
  v.string("Must be an id"),
  v.regex(/^[\w.:-]{1,64}$/, "Must be an id of 1–64 letters, digits or dashes"),
);

/** Reads ISO 8601 text, with any offset, as epoch milliseconds. */
export const InstantSchema = v.pipe(
  v.string(NOT_A_TIME),
  v.check(
    (text) => ISO_TIME.test(text) && isRealDate(text.slice(0, 10)),
    NOT_A_TIME,
  ),
  v.transform((text) => Date.parse(text.toUpperCase().replace(" ", "T"))),
  v.check(
    (instant) => instant >= EARLIEST_INSTANT && instant < LATEST_INSTANT,
    "Must be a time in the years 2000–2199",
  ),
);

export const DateSchema = v.pipe(
  v.string("Must be a date, such as 2027-01-12"),
  v.check(
    (text) => /^2[01]\d\d-\d\d-\d\d$/.test(text) && isRealDate(text),
    "Must be a date, such as 2027-01-12",
  ),
);

function zoneSchema(isAccepted) {
  return v.pipe(
    v.string(NOT_A_ZONE),
    v.trim(),
    v.check((name) => name.length <= 64 && isAccepted(name), NOT_A_ZONE),
  );
}

/** A zone that days will be counted in, and so must be known here. */
export const TimeZoneSchema = zoneSchema(isKnownZone);

/** The zone that another device recorded, which is kept even if it is unknown here. */
export const RecordedZoneSchema = zoneSchema(isTimeZone);

/** A schema for a whole number within a range, whose one message names the range. */
export function wholeNumberSchema(label, { min, max }) {
  const message = `${label} must be a whole number from ${min} to ${max}`;
  return v.pipe(
    v.number(message),
    v.check((n) => Number.isInteger(n) && n >= min && n <= max, message),
  );
}

/** A schema for a list, which refuses one of over `most` entries without reading them. */
export function listSchema(schema, most) {
  return v.pipe(
    v.custom(Array.isArray, NOT_A_LIST),
    v.maxLength(most, `Can have at most ${most} entries`),
    v.array(schema),
  );
}

/** A number as people type it (spaces, any script's digits), or NaN. */
export function readTypedNumber(text) {
  const digits = withPlainDigits(text).trim();
  return /^\d+(\.\d+)?$/.test(digits) ? Number(digits) : NaN;
}

// What valibot says where a schema has no message. It quotes the input, in a programmer's terms.
const VALIDATOR_TEXT = /^Invalid [\w -]+: (Expected|Received) /;
const MESSAGE_OF_TYPE = {
  string: "Must be text",
  number: "Must be a number",
  boolean: "Must be true or false",
  array: NOT_A_LIST,
  object: "Must be an object",
  loose_object: "Must be an object",
};

function inOurWords({ message, type }) {
  if (!VALIDATOR_TEXT.test(message)) return message;
  return MESSAGE_OF_TYPE[type] ?? "Isn't one of the allowed values";
}

/** The first problem of a failed parse as "field.path: what is wrong". */
export function describeIssues([issue]) {
  const path = v.getDotPath(issue);
  const isMissing = path && issue.input === undefined;
  const message = isMissing ? "Is missing" : inOurWords(issue);
  return path ? `${path}: ${message}` : message;
}
