// What follows a session: its rest, and the session after that. All of it comes
// from timestamps, so a phone that was dead finds the turns that it missed.
import { firstPlannedMinutes, hasRunOut } from "../sessions/addedMinutes.js";
import {
  beginSession,
  endOf,
  onPhoneClock,
  sessionTime,
  withFinish,
  zeroOf,
} from "../sessions/session.js";
import { isWatched } from "../sessions/watching.js";
import { MINUTE } from "../time/units.js";
import { isComplete, progressAfter, SET_LAPSES_AFTER } from "./sets.js";

// Leaves room for the endings below within an id's 64 characters.
const LONGEST_STEM = 48;

export const NO_REST = { restEndsAt: null, restMinutes: null, upNext: null };

function placeInRun(id) {
  const [, stem, count = 0] = id.match(/^(.+?)(?:\.(\d{1,6}))?$/);
  return { stem: stem.slice(0, LONGEST_STEM), count: Number(count) };
}

// Two devices that both begin the next session must make one session.
function idAfter(id) {
  const { stem, count } = placeInRun(id);
  return `${stem}.${count + 1}`;
}

function startIdOf(id) {
  return `${id}.start`;
}

/** Whether a session followed another with no tap on Start. */
export function beganByItself({ id }) {
  return placeInRun(id).count > 0;
}

/** Whether a session's id is that of one which followed another by itself, directly or not. */
export function comesLaterInRun(id, earlierId) {
  const [later, earlier] = [id, earlierId].map(placeInRun);
  return later.stem === earlier.stem && later.count > earlier.count;
}

// All else, such as its subject, is inherited.
function planAfter(session, place) {
  const id = idAfter(session.id);
  return {
    ...session,
    id,
    heardTapId: isWatched(session) ? startIdOf(id) : undefined,
    plannedMinutes: firstPlannedMinutes(session),
    set: { ...session.set, place },
    addedMinutes: undefined,
    trimmedBreaks: undefined,
    rest: undefined,
    firstStartedAt: undefined,
    correctedAt: undefined,
    events: undefined,
  };
}

/** The timer's fields for a rest of some minutes. */
export function restFrom(instant, restMinutes) {
  return { restEndsAt: instant + restMinutes * MINUTE, restMinutes };
}

/**
 * The timer's fields once a session has finished: `setSoFar`, the rest if it
 * starts by itself, and `upNext`, the plan of the countdown that would go on with the set.
 */
export function timerAfter(session) {
  if (!session.set) return { ...NO_REST, setSoFar: null };
  const progress = progressAfter(session);
  const isLast = isComplete(progress);
  const endedAt = onPhoneClock(session, endOf(session));
  const rest = restFrom(
    endedAt,
    isLast ? session.set.longRestMinutes : session.breakMinutes,
  );
  const goesOn = !isLast && session.mode === "remaining";
  return {
    ...NO_REST,
    ...(session.set.startsRests && hasRunOut(session) && rest),
    setSoFar: { ...progress, lapsesAt: rest.restEndsAt + SET_LAPSES_AFTER },
    upNext: goesOn ? planAfter(session, progress.done + 1) : null,
  };
}

/** The planned session, begun at an instant of the phone's clock. */
export function begunFrom(plan, instant) {
  const now = sessionTime(plan, instant);
  const { mode, plannedMinutes, breakMinutes, userId, timeZone } = plan;
  const fresh = beginSession({
    setup: { mode, focusMinutes: plannedMinutes, breakMinutes },
    userId,
    timeZone,
    now,
    newId: () => startIdOf(plan.id),
  });
  return { ...plan, ...fresh, id: plan.id, seenAt: plan.clockSkew && now };
}

/** The session that begins by itself when the rest ends, or null. */
export function sessionAfterRest({ restEndsAt, upNext }) {
  if (!restEndsAt || !upNext?.set.startsSessions) return null;
  return begunFrom(upNext, restEndsAt);
}

function turnsFromSession(session, from) {
  const zero = zeroOf(session);
  if (zero === null) return [];
  const until = onPhoneClock(session, zero);
  const timer = timerAfter(withFinish(session, zero, () => ""));
  return [
    { state: "focus", from, until, session },
    ...turnsFromRest(timer, until, session.id),
  ];
}

function turnsFromRest(timer, from, afterId) {
  const { restEndsAt: until, setSoFar } = timer;
  if (!until) return [];
  const next = sessionAfterRest(timer);
  return [
    { state: "break", from, until, afterId, progress: setSoFar },
    ...(next ? turnsFromSession(next, until) : []),
  ];
}

/**
 * The present countdown or rest, then each turn that will follow by itself:
 * { state, from, until } on the phone's clock. A "focus" has its `session`; a
 * "break" is a rest, with the set's `progress` and the session that it comes after, `afterId`.
 */
export function turnsAhead({ session, timer }) {
  if (session) {
    const resumedAt = onPhoneClock(session, session.events.at(-1).at);
    return turnsFromSession(session, resumedAt);
  }
  const restBegan = timer.restEndsAt - timer.restMinutes * MINUTE;
  return turnsFromRest(timer, restBegan, timer.lastEnded?.sessionId);
}
