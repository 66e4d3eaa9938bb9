// A stored session is a compact row, so that ten years stay well inside the
// 25 MB that Android backs up:
// [id, userId, plannedMinutes, breakMinutes, timeZone, updatedAt, deletedAt,
//  restoredAt, syncedAt, events, seenAt, clockSkew], each event being [id, kind, at].
import * as v from "valibot";

import { LATEST_INSTANT } from "../input/fields.js";
import {
  EVENT_KINDS,
  findEventProblem,
  isFinished,
} from "../sessions/session.js";
import { isTimeZone } from "../time/calendar.js";

const instant = v.pipe(v.number(), v.minValue(0), v.maxValue(LATEST_INSTANT));
const maybeNumber = v.nullable(v.number());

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
]);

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
    ...(!isFinished(session) && session.seenAt
      ? [session.seenAt, session.clockSkew]
      : []),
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
  };
}
