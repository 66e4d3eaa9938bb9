// Sessions as they travel, in sync requests and in backups.
import * as v from "valibot";

import {
  IdSchema,
  InstantSchema,
  NOT_A_LIST,
  TimeZoneSchema,
  wholeNumberSchema,
} from "../input/fields.js";
import { toIsoTime } from "../time/units.js";
import {
  BREAK_LIMITS,
  endOf,
  EVENT_KINDS,
  findEventProblem,
  FOCUS_LIMITS,
  lastEvent,
  MODES,
  MOST_EVENTS,
  startOf,
  stateOf,
} from "./session.js";

const orNull = (schema) => v.nullish(schema, null);

const EventSchema = v.object({
  id: IdSchema,
  kind: v.picklist(EVENT_KINDS, `Must be one of ${EVENT_KINDS.join(", ")}`),
  at: InstantSchema,
});

function findProblem({ mode, plannedMinutes, events }) {
  if (mode === "remaining" && plannedMinutes === null) {
    return "A remaining-time session needs plannedMinutes";
  }
  return findEventProblem(events);
}

/**
 * Reads a travelling session, with its events, into the shape of session.js.
 * `timeZone` is null when it had none, for the reader to fill in.
 */
export const ExchangedSessionSchema = v.pipe(
  v.object(
    {
      id: IdSchema,
      userId: orNull(IdSchema),
      mode: v.picklist(MODES, "Must be countUp or remaining"),
      plannedMinutes: orNull(wholeNumberSchema("Focus", FOCUS_LIMITS)),
      breakMinutes: orNull(wholeNumberSchema("Break", BREAK_LIMITS)),
      timeZone: orNull(TimeZoneSchema),
      updatedAt: orNull(InstantSchema),
      deletedAt: orNull(InstantSchema),
      restoredAt: orNull(InstantSchema),
      syncedAt: orNull(InstantSchema),
      events: v.pipe(
        v.array(v.unknown(), NOT_A_LIST),
        v.maxLength(MOST_EVENTS, `At most ${MOST_EVENTS} events`),
        v.array(EventSchema),
      ),
    },
    "Must be a session",
  ),
  v.rawTransform(({ dataset: { value: session }, addIssue, NEVER }) => {
    const message = findProblem(session);
    if (message) {
      addIssue({ message });
      return NEVER;
    }
    return {
      ...session,
      updatedAt: session.updatedAt ?? lastEvent(session).at,
    };
  }),
);

/** A session in its travelling shape, with ISO times and its events. */
export function toExchangedSession(session) {
  return {
    id: session.id,
    userId: session.userId,
    mode: session.mode,
    plannedMinutes: session.plannedMinutes,
    breakMinutes: session.breakMinutes,
    startedAt: toIsoTime(startOf(session)),
    endedAt: toIsoTime(endOf(session)),
    state: stateOf(session),
    timeZone: session.timeZone,
    updatedAt: toIsoTime(session.updatedAt),
    deletedAt: toIsoTime(session.deletedAt),
    restoredAt: toIsoTime(session.restoredAt),
    syncedAt: toIsoTime(session.syncedAt),
    events: session.events.map(({ id, kind, at }) => ({
      id,
      sessionId: session.id,
      kind,
      at: toIsoTime(at),
    })),
  };
}
