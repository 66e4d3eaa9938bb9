// A report is { state, todayMinutes, reportedAt, expiresAt }, on the server's clock.
import * as v from "valibot";

import { dateAt, startOfDate } from "./calendar.js";
import { InstantSchema } from "./fields.js";
import { lastEvent, stateOf } from "./session.js";
import { CLOCK_TOLERANCE } from "./sessionSync.js";
import { MINUTE, SECOND } from "./time.js";

export const PRESENCE_STATES = ["focus", "break", "idle"];
/** A report shows its member for this long. */
export const FRESH_FOR = 2 * MINUTE;
/** How often an open app reports, so that one lost report does no harm. */
export const REPORT_EVERY = 45 * SECOND;
/** The furthest ahead that `until` is honoured. */
export const LONGEST_HOLD = 180 * MINUTE;

// Whole-minute reports are up to a minute behind the true count.
const MINUTES_OF_SLACK = 1.5;
// Sessions from several zones can put two days' worth of minutes on one date.
const MOST_MINUTES = 3000;
const NOT_MINUTES = `Must be a number from 0 to ${MOST_MINUTES}`;
const STATE_OF_SESSION = {
  running: "focus",
  onBreak: "break",
  finished: "idle",
};

export const PresenceSchema = v.object({
  state: v.picklist(PRESENCE_STATES, "Must be focus, break or idle"),
  todayMinutes: v.pipe(
    v.number(NOT_MINUTES),
    v.minValue(0, NOT_MINUTES),
    v.maxValue(MOST_MINUTES, NOT_MINUTES),
  ),
  until: v.nullish(InstantSchema),
  sentAt: v.nullish(InstantSchema),
  isLeaving: v.nullish(v.boolean("Must be true or false")),
});

/** What the server keeps of an update that PresenceSchema has read. */
export function toReport(
  { state, todayMinutes, until, sentAt, isLeaving },
  now,
) {
  const hold = until && state !== "idle" ? until - (sentAt ?? now) : 0;
  const lifetime = Math.max(FRESH_FOR, Math.min(hold, LONGEST_HOLD));
  const expiresAt = isLeaving ? 0 : now + lifetime;
  return { state, todayMinutes, reportedAt: now, expiresAt };
}

/** Whether `until` keeps a report beyond the usual two minutes. */
export function isHeld({ reportedAt, expiresAt }) {
  return expiresAt > reportedAt + FRESH_FOR;
}

/** Whether others see the member. `report` may be missing. */
export function isShown(report, appearMode, now) {
  if (!report || report.expiresAt <= now || appearMode === "never")
    return false;
  return appearMode === "always" || report.state === "focus";
}

/** Minutes counted on from a state and its minutes, after that many milliseconds. */
export function countOn({ state, todayMinutes }, elapsed) {
  return todayMinutes + (state === "focus" ? Math.max(0, elapsed) / MINUTE : 0);
}

/** Whether a state and its minutes say more than counting on from `known` for `elapsed` milliseconds would. */
export function isNews({ state, todayMinutes }, known, elapsed) {
  const drift = Math.abs(countOn(known, elapsed) - todayMinutes);
  return state !== known.state || drift > MINUTES_OF_SLACK;
}

/** Whether a report changes nothing that anyone sees until `before`, which may be missing, runs out. */
export function onlyRenews(report, before) {
  return (
    before?.expiresAt > report.reportedAt &&
    report.expiresAt >= before.expiresAt &&
    !isHeld(report) &&
    !isHeld(before) &&
    !isNews(report, before, report.reportedAt - before.reportedAt)
  );
}

/** A report's minutes by now. A held one starts again at its member's midnight. */
export function minutesOfReport(report, timeZone, now) {
  const today = isHeld(report) && dateAt(now, timeZone);
  if (today && today !== dateAt(report.reportedAt, timeZone)) {
    const atMidnight = { state: report.state, todayMinutes: 0 };
    return countOn(atMidnight, now - startOfDate(today, timeZone));
  }
  return countOn(report, now - report.reportedAt);
}

/**
 * The report that replaces a held one when the account's newest session has
 * just synced a break, finish or deletion; otherwise null.
 */
export function reportAfterSync(report, session, { timeZone, now }) {
  if (!report || !isHeld(report)) return null;
  const state = session.deletedAt ? "idle" : STATE_OF_SESSION[stateOf(session)];
  const changedAt = session.deletedAt ?? lastEvent(session).at;
  const isOldNews = changedAt < report.reportedAt - CLOCK_TOLERANCE;
  if (state === "focus" || state === report.state || isOldNews) return null;
  return {
    state,
    todayMinutes: minutesOfReport(report, timeZone, now),
    reportedAt: now,
    expiresAt: report.reportedAt + FRESH_FOR,
  };
}
