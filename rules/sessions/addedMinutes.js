// Minutes added to a running countdown. `plannedMinutes` includes them, so that
// apps and servers which know nothing of `addedMinutes` find the same zero.
import { MINUTE } from "../time/units.js";
import {
  endOf,
  FOCUS_LIMITS,
  focusTime,
  isFinished,
  lastEvent,
  originOfEnd,
} from "./session.js";

export const ADDED_AT_ONCE = 5;

/** Whether it is an open countdown with room for more minutes. */
export function canAddMinutes(session) {
  return (
    session.mode === "remaining" &&
    !isFinished(session) &&
    session.plannedMinutes + ADDED_AT_ONCE <= FOCUS_LIMITS.max
  );
}

/** The session made longer. `updatedAt` stays, or this would undo another device's break. */
export function withAddedMinutes(session) {
  if (!canAddMinutes(session)) return session;
  return {
    ...session,
    plannedMinutes: session.plannedMinutes + ADDED_AT_ONCE,
    addedMinutes: (session.addedMinutes ?? 0) + ADDED_AT_ONCE,
    syncedAt: null,
  };
}

/** The length that a countdown began with. */
export function firstPlannedMinutes({ plannedMinutes, addedMinutes }) {
  return Math.max(FOCUS_LIMITS.min, plannedMinutes - (addedMinutes ?? 0));
}

/** Whether it is a countdown that ended by reaching its zero. */
export function hasRunOut(session) {
  return (
    session.mode === "remaining" &&
    isFinished(session) &&
    originOfEnd(session) !== "edit" &&
    focusTime(session, endOf(session)) === session.plannedMinutes * MINUTE
  );
}

/** A version with the minutes that `other` has added. If it ran out for want of them, it is open again. */
export function withMinutesAddedIn(other, session) {
  const { plannedMinutes, addedMinutes } = other;
  const isNews =
    addedMinutes > (session.addedMinutes ?? 0) &&
    plannedMinutes > session.plannedMinutes;
  if (!isNews) return session;
  const longer = { ...session, plannedMinutes, addedMinutes };
  if (!hasRunOut(session)) return longer;
  const events = session.events.slice(0, -1);
  return { ...longer, events, updatedAt: lastEvent({ events }).at };
}
