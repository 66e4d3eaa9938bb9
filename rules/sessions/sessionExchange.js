// Sessions as they travel, in sync requests and in backups.
import * as v from "valibot";

import { IdSchema, InstantSchema, NOT_A_LIST } from "../input/fields.js";
import { mapFields } from "../input/fieldTables.js";
import { withDatedSubject } from "../subjects/subject.js";
import { toIsoTime } from "../time/units.js";
import {
  endOf,
  EVENT_KINDS,
  findEventProblem,
  lastEvent,
  MOST_EVENTS,
  startOf,
  stateOf,
} from "./session.js";
import { SESSION_FIELDS } from "./sessionFields.js";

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
      ...mapFields(SESSION_FIELDS, ({ schema }) => schema),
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
    return withDatedSubject({
      ...session,
      updatedAt: session.updatedAt ?? lastEvent(session).at,
    });
  }),
);

/** A session in its travelling shape, with ISO times and its events. */
export function toExchangedSession(session) {
  return {
    ...mapFields(SESSION_FIELDS, ({ isTime }, name) =>
      isTime ? toIsoTime(session[name]) : session[name],
    ),
    startedAt: toIsoTime(startOf(session)),
    endedAt: toIsoTime(endOf(session)),
    state: stateOf(session),
    events: session.events.map(({ id, kind, at }) => ({
      id,
      sessionId: session.id,
      kind,
      at: toIsoTime(at),
    })),
  };
}
