// A session has the fields of sessionFields.js and `events`, each { id, kind, at },
// with times in epoch milliseconds. Its start, end and state are read from the events.
import { DAY, HOUR, MINUTE } from "../time/units.js";

export const MODES = ["countUp", "remaining"];
export const EVENT_KINDS = ["start", "breakStart", "breakEnd", "finish"];
export const FOCUS_LIMITS = { min: 1, max: 180 };
export const BREAK_LIMITS = { min: 1, max: 60 };
/** An unfinished session stops counting after this long. */
export const LONGEST_OPEN = 12 * HOUR;
/** Bounds how far back a day's sessions can have started. */
export const LONGEST_SESSION = 7 * DAY;
export const MOST_EVENTS = 500;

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

/** A new running session. `newId` makes a fresh id. */
export function beginSession({ setup, userId, timeZone, now, newId }) {
  return {
    id: newId(),
    userId,
    mode: setup.mode,
    plannedMinutes: setup.mode === "remaining" ? setup.focusMinutes : null,
    breakMinutes: setup.breakMinutes,
    timeZone,
    updatedAt: now,
    deletedAt: null,
    restoredAt: null,
    syncedAt: null,
    events: [{ id: newId(), kind: "start", at: now }],
  };
}

function withEvents(session, events, now) {
  // A change must outrank the version it was made from, whatever the clock says.
  const updatedAt = Math.max(now, session.updatedAt + 1);
  return { ...session, events, updatedAt, syncedAt: null };
}

/** The session with one more event, or the same one if that event can't come next. */
export function withEvent(session, kind, { now, newId }) {
  if (!KINDS_ALLOWED_IN[stateOf(session)].includes(kind)) return session;
  const isFull = session.events.length + 3 > MOST_EVENTS;
  if (kind === "breakStart" && isFull) return session;
  const at = Math.max(sessionTime(session, now), lastEvent(session).at);
  const events = [...session.events, { id: newId(), kind, at }];
  return withEvents(session, events, now);
}

/** The session finished at `endAt`, with any breaks clipped to that. */
export function withEnd(session, endAt, { now, newId }) {
  const [start, ...rest] = session.events;
  const kept = rest.filter(({ kind, at }) => kind !== "finish" && at <= endAt);
  const id = isFinished(session) ? lastEvent(session).id : newId();
  const finish = { id, kind: "finish", at: Math.max(endAt, start.at) };
  return withEvents(session, [start, ...kept, finish], now);
}

/** The milliseconds of focus that the session would have with this end. */
export function focusTimeWithEnd(session, endAt) {
  return focusTime(
    withEnd(session, endAt, { now: endAt, newId: () => "" }),
    endAt,
  );
}

/** A countdown whose zero has passed, finished at that instant; else the same session. */
export function settledAtZero(session, { now, newId }) {
  const zero = zeroOf(session);
  if (zero === null || zero > sessionTime(session, now)) return session;
  // Dated at zero, so an edit made since on another phone still wins.
  return withEnd(session, zero, { now: Math.min(zero, now), newId });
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
