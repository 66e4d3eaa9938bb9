// A stored session is a compact row, so that ten years stay well inside the
// 25 MB that Android backs up:
// [id, userId, plannedMinutes, breakMinutes, timeZone, updatedAt, deletedAt,
//  restoredAt, syncedAt, events, seenAt, clockSkew, extras], each event being
// [id, kind, at]. That order is fixed. Every other field of sessionFields.js
// goes by name in `extras`, as does `heardTapId`. The last three are left off when empty.
import * as v from "valibot";

import { LATEST_INSTANT } from "../input/fields.js";
import {
  EVENT_KINDS,
  findEventProblem,
  isFinished,
} from "../sessions/session.js";
import { SESSION_FIELDS } from "../sessions/sessionFields.js";
import { isTimeZone } from "../time/zones.js";

const instant = v.pipe(v.number(), v.minValue(0), v.maxValue(LATEST_INSTANT));
const maybeNumber = v.nullable(v.number());

const FIELDS_WITH_A_PLACE = [
  "id",
  "userId",
  "mode",
  "plannedMinutes",
  "breakMinutes",
  "timeZone",
  "updatedAt",
  "deletedAt",
  "restoredAt",
  "syncedAt",
];
const EXTRA_NAMES = Object.keys(SESSION_FIELDS).filter(
  (name) => !FIELDS_WITH_A_PLACE.includes(name),
);

const RowSchema = v.tuple([
  v.string(),
  v.nullable(v.string()),
  maybeNumber,
  maybeNumber,
  v.string(),
  v.number(),
  maybeNumber,
  maybeNumber,
  maybeNumber,
  v.array(v.tuple([v.string(), v.picklist([0, 1, 2, 3]), instant])),
  v.optional(v.number()),
  v.optional(v.number()),
  v.optional(v.record(v.string(), v.unknown())),
]);

function endOfRow(session) {
  const extras = { ...session.newerFields };
  for (const name of EXTRA_NAMES) {
    if (session[name] != null) extras[name] = session[name];
  }
  if (session.heardTapId) extras.heardTapId = session.heardTapId;
  const hasClockMarks = !isFinished(session) && session.seenAt;
  const marks = hasClockMarks ? [session.seenAt, session.clockSkew] : [0, 0];
  if (Object.keys(extras).length > 0) return [...marks, extras];
  return hasClockMarks ? marks : [];
}

function isKnownExtra(name, value) {
  if (name === "heardTapId") return typeof value === "string";
  if (!EXTRA_NAMES.includes(name)) return false;
  const { isTime, schema } = SESSION_FIELDS[name];
  return v.is(isTime ? instant : schema, value);
}

// What only a newer version can read waits in `newerFields`, to be written back as it was.
function readExtras(extras) {
  const fields = {};
  for (const [name, value] of Object.entries(extras)) {
    if (isKnownExtra(name, value)) fields[name] = value;
    else fields.newerFields = { ...fields.newerFields, [name]: value };
  }
  return fields;
}

/** A session as its stored row. */
export function toStoredRow(session) {
  return [
    session.id,
    session.userId,
    session.mode === "remaining" ? session.plannedMinutes : null,
    session.breakMinutes,
    session.timeZone,
    session.updatedAt,
    session.deletedAt,
    session.restoredAt,
    session.syncedAt,
    session.events.map(({ id, kind, at }) => [
      id,
      EVENT_KINDS.indexOf(kind),
      at,
    ]),
    ...endOfRow(session),
  ];
}

/** The session in a stored row, or null if the row is damaged. */
export function fromStoredRow(row) {
  if (!v.is(RowSchema, row)) return null;
  const [id, userId, plannedMinutes, breakMinutes, timeZone] = row;
  const [
    updatedAt,
    deletedAt,
    restoredAt,
    syncedAt,
    eventRows,
    seenAt,
    clockSkew,
    extras,
  ] = row.slice(5);
  const events = eventRows.map(([id, kind, at]) => ({
    id,
    kind: EVENT_KINDS[kind],
    at,
  }));
  if (findEventProblem(events) || !isTimeZone(timeZone)) return null;
  return {
    id,
    userId,
    mode: plannedMinutes === null ? "countUp" : "remaining",
    plannedMinutes,
    breakMinutes,
    timeZone,
    updatedAt,
    deletedAt,
    restoredAt,
    syncedAt,
    events,
    ...(seenAt && { seenAt, clockSkew }),
    ...(extras && readExtras(extras)),
  };
}
