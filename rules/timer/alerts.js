// The notifications that should exist, worked out anew from the timer's state.
import { canAddMinutes } from "../sessions/addedMinutes.js";
import {
  breakEndOf,
  focusTime,
  LONGEST_OPEN,
  onPhoneClock,
  startOf,
  stateOf,
  zeroOf,
} from "../sessions/session.js";
import { formatHoursAndMinutes } from "../time/durations.js";
import { endOfDayAt } from "../time/memberDay.js";
import { MINUTE } from "../time/units.js";
import { isComplete, SET_LIMITS } from "./sets.js";
import { turnsAhead } from "./turns.js";

const END_IDS = { focus: "session-end", break: "break-end" };
const PLACES = Array.from({ length: SET_LIMITS.max }, (_, index) => index + 1);

// Focus that runs past the day's end can bring a second night.
const REMINDER_IDS = { tonight: "log-reminder", next: "log-reminder-next" };
const REMINDER_LEAD = 30 * MINUTE;

export const ALERT_IDS = [
  ...Object.values(END_IDS),
  "goal",
  ...Object.values(REMINDER_IDS),
  ...PLACES.flatMap((place) =>
    Object.values(END_IDS).map((id) => `${id}-${place}`),
  ),
];

function focusAhead(session, turns) {
  if (session?.mode !== "countUp")
    return turns.filter(({ state }) => state === "focus");
  if (stateOf(session) !== "running") return [];
  const until = onPhoneClock(session, startOf(session) + LONGEST_OPEN);
  return [{ from: 0, until, session }];
}

// When the stretches have given `needed` more focus, counting from an instant.
function focusReached(stretches, { since, needed }) {
  let left = needed;
  for (const { from, until, session } of stretches) {
    const begins = Math.max(from, since);
    if (begins + left <= until)
      return { at: begins + left, sessionId: session.id };
    left -= Math.max(0, until - begins);
  }
  return null;
}

// When the focus ahead brings night, before the day's end and after it.
function nightsAhead(stretches, today, now) {
  const goal = today.goalMinutes * MINUTE;
  const needed = goal - today.focusTime;
  const reached = needed > 0 && focusReached(stretches, { since: now, needed });
  return {
    hasFallen: needed <= 0,
    tonight: reached && reached.at <= today.endsAt ? reached : null,
    next: focusReached(stretches, { since: today.endsAt, needed: goal }),
  };
}

function goalAlert({ tonight, next }, today) {
  return {
    id: "goal",
    setting: "goalReached",
    title: "Night has fallen",
    text: `You reached today's goal of ${formatHoursAndMinutes(today.goalMinutes)}.`,
    actions: [],
    isUrgent: false,
    ...(tonight ?? next),
  };
}

// A night that falls later than the usual time is reminded of as it falls.
function logReminder(id, nightAt, lapsesAt) {
  const at = Math.max(lapsesAt - REMINDER_LEAD, nightAt);
  return (
    at < lapsesAt && {
      id,
      setting: "logReminder",
      at,
      lapsesAt,
      title: "Tonight’s log is waiting",
      text: "You earned it. Add it to the fire before your day ends.",
      isSilent: true,
    }
  );
}

function logReminders({ hasFallen, tonight, next }, today) {
  return [
    !today.hasLog &&
      (hasFallen || tonight) &&
      logReminder(REMINDER_IDS.tonight, tonight?.at ?? 0, today.endsAt),
    next &&
      logReminder(
        REMINDER_IDS.next,
        next.at,
        endOfDayAt(today.endsAt, today.calendar),
      ),
  ].filter(Boolean);
}

function focusEndWords({ session }, rest) {
  const { id, plannedMinutes } = session;
  const kind = isComplete(rest?.progress) ? "long rest" : "rest";
  const next = rest ? `Your ${kind} has begun.` : "Nicely done.";
  return {
    title: "Session complete",
    text: `${formatHoursAndMinutes(plannedMinutes)} of focus. ${next}`,
    actions: ["startAgain"],
    sessionId: id,
  };
}

function restEndWords({ afterId, progress }, focus) {
  const title = "Rest is over";
  if (focus) {
    const { place, size } = focus.session.set;
    return { title, text: `Session ${place} of ${size} has begun.` };
  }
  return {
    title,
    text: `Ready for another ${isComplete(progress) ? "set" : "session"}?`,
    actions: ["startAgain"],
    sessionId: afterId,
  };
}

// Later turns go by their place in the set, so that none replaces one that is just coming due.
function turnEndAlert(turn, index, turns) {
  const isFocus = turn.state === "focus";
  const place = turn.session?.set?.place ?? turn.progress?.done;
  return {
    id: END_IDS[turn.state] + (index > 0 ? `-${place}` : ""),
    setting: "sessionEnd",
    at: turn.until,
    isUrgent: true,
    ...(isFocus ? focusEndWords : restEndWords)(turn, turns[index + 1]),
  };
}

function breakAlert(session) {
  return {
    id: END_IDS.break,
    setting: "sessionEnd",
    at: onPhoneClock(session, breakEndOf(session)),
    title: "Break is over",
    text: "Your session is waiting when you are ready.",
    actions: ["resume", "finish"],
    isUrgent: true,
    sessionId: session.id,
  };
}

/**
 * The alerts { id, at, title, text, actions, isUrgent, isSilent, sessionId }
 * still to come, up to the end of an automatic run.
 * Only a timer running out is urgent enough to break into Do Not Disturb.
 * `today` is { focusTime, goalMinutes, endsAt, calendar, hasLog }; `allowed` holds the switches.
 */
export function wantedAlerts({ session, timer, today, allowed, now }) {
  const turns = turnsAhead({ session, timer });
  const nights = nightsAhead(focusAhead(session, turns), today, now);
  return [
    ...turns.map(turnEndAlert),
    ...(session ? [breakAlert(session)] : []),
    goalAlert(nights, today),
    ...logReminders(nights, today),
  ].filter(({ at, setting }) => at > now && allowed[setting]);
}

// Android has room for three.
function focusActions(session) {
  return ["break", ...(canAddMinutes(session) ? ["addMinutes"] : []), "finish"];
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
    actions: isOnBreak ? ["resume", "finish"] : focusActions(session),
    sessionId: session.id,
    countsDown: endsAt !== null,
    countsAt: endsAt ?? now - focusTime(session, now),
    clearsAt: isOnBreak ? null : endsAt,
  };
}
