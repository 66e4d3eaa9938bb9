// The notifications that should exist, worked out anew from the timer's state.
import {
  breakEndOf,
  focusTime,
  LONGEST_OPEN,
  startOf,
  stateOf,
  zeroOf,
} from "../sessions/session.js";
import { MINUTE } from "../time/units.js";

export const ALERT_IDS = ["session-end", "break-end", "goal"];

function onPhoneClock(session, instant) {
  return instant === null ? null : instant - (session.clockSkew ?? 0);
}

function goalInstant(session, today, now) {
  if (stateOf(session) !== "running") return null;
  const goal = today.goalMinutes * MINUTE;
  const reachedAt = now + goal - today.focusTime;
  const isToday = reachedAt > now && reachedAt <= today.endsAt;
  const at = isToday ? reachedAt : today.endsAt + goal;
  const stopsAt = zeroOf(session) ?? startOf(session) + LONGEST_OPEN;
  return at <= onPhoneClock(session, stopsAt) ? at : null;
}

function sessionAlerts(session, today, now) {
  const sessionId = session.id;
  return [
    {
      id: "session-end",
      setting: "sessionEnd",
      at: onPhoneClock(session, zeroOf(session)),
      title: "Session complete",
      text: `${session.plannedMinutes} min of focus. Nicely done.`,
      actions: ["startAgain"],
      isUrgent: true,
      sessionId,
    },
    {
      id: "break-end",
      setting: "sessionEnd",
      at: onPhoneClock(session, breakEndOf(session)),
      title: "Break is over",
      text: "Your session is waiting when you are ready.",
      actions: ["resume", "finish"],
      isUrgent: true,
      sessionId,
    },
    {
      id: "goal",
      setting: "goalReached",
      at: goalInstant(session, today, now),
      title: "Night has fallen",
      text: `You reached today's goal of ${today.goalMinutes} min.`,
      actions: [],
      isUrgent: false,
      sessionId,
    },
  ];
}

function restAlert({ restEndsAt, lastEnded }) {
  return {
    id: "break-end",
    setting: "sessionEnd",
    at: restEndsAt,
    title: "Rest is over",
    text: "Ready for another session?",
    actions: ["startAgain"],
    isUrgent: true,
    sessionId: lastEnded?.sessionId,
  };
}

/**
 * The alerts { id, at, title, text, actions, isUrgent, sessionId } still to come.
 * Only a timer running out is urgent enough to break into Do Not Disturb.
 * `today` is { focusTime, goalMinutes, endsAt }; `allowed` holds the switches.
 */
export function wantedAlerts({ session, timer, today, allowed, now }) {
  const alerts = session
    ? sessionAlerts(session, today, now)
    : [restAlert(timer)];
  return alerts.filter(({ at, setting }) => at > now && allowed[setting]);
}

/** The ongoing notification, which counts down to or up from `countsAt`; null for none. */
export function wantedStatus(session, now) {
  if (!session) return null;
  const isOnBreak = stateOf(session) === "onBreak";
  const endsAt = onPhoneClock(
    session,
    isOnBreak ? breakEndOf(session) : zeroOf(session),
  );
  return {
    title: isOnBreak ? "On a break" : "Focusing",
    actions: [isOnBreak ? "resume" : "break", "finish"],
    sessionId: session.id,
    countsDown: endsAt !== null,
    countsAt: endsAt ?? now - focusTime(session, now),
    clearsAt: isOnBreak ? null : endsAt,
  };
}
