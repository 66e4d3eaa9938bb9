// A session has the fields of sessionFields.js and `events`, each { id, kind, at },
// with times in epoch milliseconds. Its start, end and state are read from the events.
import { DAY, HOUR, MINUTE, SECOND } from "../time/units.js";

export const MODES = ["countUp", "remaining"];
export const EVENT_KINDS = ["start", "breakStart", "breakEnd", "finish"];
export const FOCUS_LIMITS = { min: 1, max: 180 };
export const BREAK_LIMITS = { min: 1, max: 60 };
/** An unfinished session stops counting after this long. */
export const LONGEST_OPEN = 12 * HOUR;
/** Bounds how far back a day's sessions can have started. */
export const LONGEST_SESSION = 7 * DAY;
/** How far edits may take a start from where it first was. It bounds where other versions can be stored. */
export const LONGEST_MOVE = 7 * DAY;
export const MOST_EVENTS = 500;
// Released apps date a finish up to a few milliseconds after its end.
const FINISH_DATING_SLACK = SECOND;

const STATE_AFTER = {
  start: "running",
  breakStart: "onBreak",
  breakEnd: "running",
  finish: "finished",
};
const KINDS_ALLOWED_IN = {
  running: ["breakStart", "finish"],
  onBreak: ["breakEnd", "finish"],
  finished: [],
};

/** The newest event. */
export function lastEvent({ events }) {
  return events[events.length - 1];
}

/** Its start, or its latest Break or Resume. */
export function lastTap(session) {
  return session.events.at(isFinished(session) ? -2 : -1);
}

/** "running", "onBreak" or "finished". */
export function stateOf(session) {
  return STATE_AFTER[lastEvent(session).kind];
}

/** Whether it has ended. */
export function isFinished(session) {
  return stateOf(session) === "finished";
}

/** When it began. */
export function startOf(session) {
  return session.events[0].at;
}

/** When it began, before any edit moved that. */
export function firstStartOf(session) {
  return session.firstStartedAt ?? startOf(session);
}

/** When it ended, or null while it is open. */
export function endOf(session) {
  return isFinished(session) ? lastEvent(session).at : null;
}

/** What is wrong with a list of events, or null when they make a session. */
export function findEventProblem(events) {
  if (events[0]?.kind !== "start") return "The first event must be start";
  for (let index = 1; index < events.length; index++) {
    const [previous, event] = [events[index - 1], events[index]];
    if (event.at < previous.at) return "Events are out of order in time";
    if (!KINDS_ALLOWED_IN[STATE_AFTER[previous.kind]].includes(event.kind)) {
      return `Events are out of order: ${event.kind} can't follow ${previous.kind}`;
    }
  }
  if (lastEvent({ events }).at - events[0].at > LONGEST_SESSION) {
    return "A session can last 7 days at most";
  }
  return null;
}

function closedSpans({ events }) {
  const spans = [];
  for (let index = 1; index < events.length; index++) {
    if (STATE_AFTER[events[index - 1].kind] === "running") {
      spans.push({ from: events[index - 1].at, to: events[index].at });
    }
  }
  return spans;
}

function lengthOf(spans) {
  return spans.reduce((sum, { from, to }) => sum + to - from, 0);
}

/** When a running countdown reaches zero, or null for any other session. */
export function zeroOf(session) {
  if (session.mode !== "remaining" || stateOf(session) !== "running") {
    return null;
  }
  const left = session.plannedMinutes * MINUTE - lengthOf(closedSpans(session));
  return lastEvent(session).at + Math.max(0, left);
}

/** When the present break has lasted its length, or null when not on one. */
export function breakEndOf(session) {
  if (stateOf(session) !== "onBreak" || !session.breakMinutes) return null;
  return lastEvent(session).at + session.breakMinutes * MINUTE;
}

/** `now` on the session's own clock, which doesn't follow the phone's backwards. */
export function sessionTime(session, now) {
  return now + (session.clockSkew ?? 0);
}

/** An instant of the session's clock as the phone's clock shows it. Null stays null. */
export function onPhoneClock(session, instant) {
  return instant === null ? null : instant - (session.clockSkew ?? 0);
}

/** The stretches { from, to } spent focusing, up to `now`. */
export function focusSpans(session, now) {
  const spans = closedSpans(session);
  if (stateOf(session) !== "running") return spans;
  const from = lastEvent(session).at;
  const to = Math.min(
    Math.max(sessionTime(session, now), session.seenAt ?? 0),
    zeroOf(session) ?? startOf(session) + LONGEST_OPEN,
  );
  return to > from ? [...spans, { from, to }] : spans;
}

/** Milliseconds of focus up to `now`, breaks left out. */
export function focusTime(session, now) {
  return lengthOf(focusSpans(session, now));
}

/** The last instant of a finished session's focus, which a break may have followed. */
export function lastFocusOf(session) {
  return closedSpans(session).at(-1).to;
}

/** A new running session. `newId` makes a fresh id. */
export function beginSession({
  setup,
  userId,
  timeZone,
  dayEndHour,
  now,
  newId,
}) {
  return {
    id: newId(),
    userId,
    mode: setup.mode,
    plannedMinutes: setup.mode === "remaining" ? setup.focusMinutes : null,
    breakMinutes: setup.breakMinutes,
    timeZone,
    ...(dayEndHour > 0 && { dayEndHour }),
    updatedAt: now,
    deletedAt: null,
    restoredAt: null,
    syncedAt: null,
    events: [{ id: newId(), kind: "start", at: now }],
  };
}

/** The session with some fields changed at `now`. */
export function withChanges(session, fields, now) {
  // A change must outrank the version it was made from, whatever the clock says.
  const updatedAt = Math.max(now, session.updatedAt + 1);
  return { ...session, ...fields, updatedAt, syncedAt: null };
}

/** The session with one more event, or the same one if that event can't come next. */
export function withEvent(session, kind, { now, newId }) {
  if (!KINDS_ALLOWED_IN[stateOf(session)].includes(kind)) return session;
  const isFull = session.events.length + 3 > MOST_EVENTS;
  if (kind === "breakStart" && isFull) return session;
  const at = Math.max(sessionTime(session, now), lastEvent(session).at);
  if (kind === "finish") return withFinish(session, at, newId);
  const events = [...session.events, { id: newId(), kind, at }];
  return withChanges(session, { events }, now);
}

// Every start and end of a break, those that an earlier end cut off included.
function breakEdgesOf({ events, trimmedBreaks }, newId) {
  const edges = events.slice(1).filter(({ kind }) => kind !== "finish");
  for (const at of trimmedBreaks ?? []) {
    const previous = edges.at(-1) ?? events[0];
    if (at < previous.at || edges.length + 3 > MOST_EVENTS) break;
    const kind = previous.kind === "breakStart" ? "breakEnd" : "breakStart";
    edges.push({ id: newId(), kind, at });
  }
  return edges;
}

function ended(session, endAt, newId) {
  const [start] = session.events;
  const edges = breakEdgesOf(session, newId);
  const kept = edges.filter(({ at }) => at <= endAt);
  const trimmed = edges.slice(kept.length).map(({ at }) => at);
  const id = isFinished(session) ? lastEvent(session).id : newId();
  const finish = { id, kind: "finish", at: Math.max(endAt, start.at) };
  return {
    ...session,
    events: [start, ...kept, finish],
    trimmedBreaks: trimmed.length > 0 ? trimmed : undefined,
    syncedAt: null,
  };
}

/**
 * How a finished session came by its end: "presumed", "finish" or "edit". That
 * is told by `updatedAt` lying before, at or after the end, since versions that
 * older apps and other programs make have no other mark.
 */
export function originOfEnd(session) {
  const delay = session.updatedAt - endOf(session);
  if (delay < 0) return "presumed";
  return delay < FINISH_DATING_SLACK ? "finish" : "edit";
}

/** An open session finished at `endAt`, by its member or its zero. */
export function withFinish(session, endAt, newId) {
  const finished = ended(session, endAt, newId);
  return { ...finished, updatedAt: endOf(finished) };
}

/** An open session ended at a guess, which gives way to its real end. */
export function withPresumedEnd(session, endAt, newId) {
  const finished = ended(session, endAt, newId);
  return { ...finished, updatedAt: endOf(finished) - 1 };
}

/** The session edited to end at `endAt`. Breaks past that come back if the end moves on again. */
export function withEnd(session, endAt, { now, newId }) {
  const edited = ended(session, endAt, newId);
  const editedAt = Math.max(now, endOf(edited) + FINISH_DATING_SLACK);
  return withChanges(edited, {}, editedAt);
}

/** The milliseconds of focus that the session would have with this end. */
export function focusTimeWithEnd(session, endAt) {
  return lengthOf(closedSpans(ended(session, endAt, () => "")));
}

/** A countdown whose zero has passed, finished at that instant; else the same session. */
export function settledAtZero(session, { now, newId }) {
  const zero = zeroOf(session);
  if (zero === null || zero > sessionTime(session, now)) return session;
  return withFinish(session, zero, newId);
}

/** The session marked as deleted. */
export function asDeleted(session, now) {
  const deletedAt = Math.max(now, (session.restoredAt ?? 0) + 1);
  return { ...session, deletedAt, syncedAt: null };
}

/** The session brought back, outranking the deletions made up to `now`. */
export function asRestored(session, now) {
  const restoredAt = Math.max(now, session.deletedAt ?? 0);
  return { ...session, deletedAt: null, restoredAt, syncedAt: null };
}
