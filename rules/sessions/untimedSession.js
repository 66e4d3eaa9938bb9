// Sessions that are made whole, by adding or importing, instead of tap by tap.

/** The events from a `start` to an `end`, around `breaks` that are each { from, to } and in order. */
function eventsOfTimes({ start, end, breaks = [] }, newId) {
  return [
    ["start", start],
    ...breaks.flatMap(({ from, to }) => [
      ["breakStart", from],
      ["breakEnd", to],
    ]),
    ["finish", end],
  ].map(([kind, at]) => ({ id: newId(), kind, at }));
}

/**
 * A finished session from its `start`, `end` and `breaks`, and its `origin`.
 * It is dated by its end, so that making it again undoes no edit. `newId` gives
 * the session's id, then each event's. `findEventProblem` checks the result.
 */
export function untimedSession({
  origin,
  subject,
  userId,
  timeZone,
  dayEndHour,
  newId,
  ...times
}) {
  return {
    id: newId(),
    userId,
    mode: "countUp",
    plannedMinutes: null,
    breakMinutes: null,
    timeZone,
    ...(dayEndHour > 0 && { dayEndHour }),
    ...(subject && { subject, subjectEditedAt: times.end }),
    origin,
    updatedAt: times.end,
    deletedAt: null,
    restoredAt: null,
    syncedAt: null,
    events: eventsOfTimes(times, newId),
  };
}
