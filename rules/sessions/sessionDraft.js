// What a member's typing makes of a session's times. A draft is
// { date, start, endDate, end, breaks }, and each of its breaks is { place, from, to }.
// A time is the list that readTypedTime gives, and whatever is untouched is null.
// `place` is a break's index among the session's own, and a new one has none.
import { daysBetween } from "../records/periods.js";
import { addDays, offsetAt } from "../time/calendar.js";
import { dayAt, instantOnDay } from "../time/memberDay.js";
import { DAY, HOUR, MINUTE, wholeMinutes } from "../time/units.js";
import { readBreaks } from "./draftBreaks.js";
import { findInTheWay, spanOf } from "./overlaps.js";
import {
  firstStartOf,
  focusTime,
  LONGEST_MOVE,
  LONGEST_OPEN,
  LONGEST_SESSION,
  sessionTime,
  startOf,
} from "./session.js";
import { chooseEnd, instantsShowing, nextStartAfter } from "./sessionEnd.js";
import { timesOf, withTimes } from "./sessionTimes.js";
import { untimedSession } from "./untimedSession.js";

// How far a start with no date may reach into the day before or after.
const REACH = 6 * HOUR;
// Nearest to this, a bare 8:00 is in the morning and a bare 7:00 in the evening.
const MIDDLE_OF_WORK = 13.5 * 60;
const MINUTES_A_DAY = DAY / MINUTE;
const TRIAL = { now: 0, newId: () => "" };

/** What a new session's draft starts from: one that begins and ends in this minute. */
export function blankSession({ now, timeZone, dayEndHour }) {
  const start = wholeMinutes(now) * MINUTE;
  return untimedSession({
    start,
    end: start,
    timeZone,
    dayEndHour,
    newId: TRIAL.newId,
  });
}

/** The places of the breaks that lie within a session. */
export function shownBreakPlaces({ end, breaks }) {
  return breaks.flatMap(({ from }, place) => (from <= end ? place : []));
}

/** A session's times, moved to begin at the same time of day on a date, if one is given. */
export function timesOnDate(session, date, now) {
  const { start, end, breaks } = timesOf(session, now);
  const days = date ? daysBetween(dayAt(start, session), date) * DAY : 0;
  const offset = (at) => offsetAt(at, session.timeZone);
  const by = days + offset(start) - offset(start + days);
  return {
    start: start + by,
    end: end + by,
    breaks: breaks.map(({ from, to }) => ({
      from: from + by,
      to: to && to + by,
    })),
  };
}

// Seconds can't be typed, so a start in the minute that another session ends in follows that end.
function afterOthers(at, { others, now }) {
  const ends = others.map((other) => spanOf(other, now).to);
  return Math.max(
    at,
    ...ends.filter((end) => wholeMinutes(end) === wholeMinutes(at)),
  );
}

function chooseStart(session, draft, present, limits) {
  if (!draft.start) return present;
  const date = dayAt(present, session);
  const on = (days) =>
    draft.start.flatMap((time) =>
      instantsShowing(addDays(date, days), time, session),
    );
  const nearby = [...on(-1), ...on(1)].filter(
    (at) => !draft.date && Math.abs(at - present) <= REACH,
  );
  const isUnknown = limits.isNew && date !== dayAt(limits.now, session);
  const likely = isUnknown
    ? instantOnDay(date, MIDDLE_OF_WORK, session)
    : present;
  const [start] = [...on(0), ...nearby].sort(
    (a, b) =>
      (a > limits.now) - (b > limits.now) ||
      Math.abs(a - likely) - Math.abs(b - likely),
  );
  const isSame = !limits.isNew && wholeMinutes(start) === wholeMinutes(present);
  return isSame ? present : afterOthers(start, limits);
}

function chooseEndAfter(start, session, draft, present, { others, now }) {
  if (!draft.end && !draft.endDate) return present.end;
  const timeOfDay = (at) =>
    wholeMinutes(at + offsetAt(at, session.timeZone)) % MINUTES_A_DAY;
  const wait = (time) =>
    (time - timeOfDay(start) + MINUTES_A_DAY) % MINUTES_A_DAY;
  const times = [...(draft.end ?? [timeOfDay(present.end)])].sort(
    (a, b) => wait(a) - wait(b),
  );
  // With a new start, the old end says nothing of which end is meant.
  const end = start === present.start ? present.end : start;
  const breaks = draft.breaks.flatMap(
    ({ place }) => present.breaks[place] ?? [],
  );
  const trial = withTimes(session, { start, end, breaks }, TRIAL);
  const nextStart = nextStartAfter(trial, others);
  return chooseEnd(trial, { date: draft.endDate, times }, { nextStart, now })
    .endAt;
}

// Sessions from two phones may overlap already, so only the time that is gained must be free.
function findOverlap(session, { start, end }, { others, now }) {
  const was = timesOf(session, now);
  const other = [
    { from: start, to: Math.min(end, was.start) },
    { from: Math.max(start, was.end), to: end },
  ]
    .map((gained) => findInTheWay(gained, others, now))
    .find(Boolean);
  if (!other) return null;
  return startOf(other) > start && end !== was.end
    ? { field: "end", problem: "intoNext", other }
    : { field: "start", problem: "inOther", other };
}

function findProblem(session, span, limits) {
  const { start, end } = span;
  const was = timesOf(session, limits.now);
  if (start === was.start && end === was.end && !limits.isNew) return null;
  const now = Math.max(sessionTime(session, limits.now), was.end);
  if (start > now) return { field: "start", problem: "inFuture" };
  const isMoved = !limits.isNew && start !== was.start;
  if (isMoved && Math.abs(start - firstStartOf(session)) > LONGEST_MOVE)
    return { field: "start", problem: "tooFar" };
  if (end <= start) return { field: "end", problem: "beforeStart" };
  if (end > now) return { field: "end", problem: "inFuture" };
  if (end - start > LONGEST_SESSION)
    return { field: "end", problem: "tooLong" };
  return findOverlap(session, span, limits);
}

/**
 * The { start, end, breaks } that a draft comes to and its `focus`, or as much of that as
 * there is with a `problem` in a `field`: "start", "end" or a break's index.
 * `limits` are { others, now, isNew, mayRunOn }. A session that may run on, and is given
 * no end, has a null one, unless it is a countdown that would be past its zero.
 */
export function readDraft(session, draft, limits) {
  if (draft.start?.length === 0) return { field: "start", problem: "notATime" };
  const present = timesOnDate(session, draft.date, limits.now);
  const start = chooseStart(session, draft, present.start, limits);
  if (draft.end?.length === 0)
    return { start, field: "end", problem: "notATime" };
  const isOpen = limits.mayRunOn && !draft.end;
  const span = {
    start,
    end: isOpen
      ? Math.max(present.end, sessionTime(session, limits.now))
      : chooseEndAfter(start, session, draft, present, limits),
  };
  const trouble = findProblem(session, span, limits);
  if (trouble) return { ...span, ...trouble };
  if (isOpen && span.end - start > LONGEST_OPEN)
    return { ...span, field: "end", problem: "needsEnd" };

  const { problem, index, ...read } = readBreaks(
    draft.breaks.map(({ place, from, to }) => ({
      was: present.breaks[place],
      from,
      to,
    })),
    {
      span: { ...span, isOpen },
      cutOff: present.breaks.filter(({ from }) => from > present.end),
    },
    session,
  );
  if (problem) return { ...span, field: index, problem };
  // A break that was never resumed from mustn't swallow a session that has moved past it.
  const breaks = read.breaks.filter(
    ({ from, to }) => to !== null || from >= start,
  );
  const times = { ...span, breaks };
  const focus = focusTime(withTimes(session, times, TRIAL), limits.now);
  const runsOn =
    isOpen && focus < (session.plannedMinutes ?? Infinity) * MINUTE;
  return { ...times, focus, ...(runsOn && { end: null }) };
}
