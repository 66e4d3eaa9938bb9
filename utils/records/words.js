import { WEEK_DAYS } from "../../rules/records/periods";
import { startOf } from "../../rules/sessions/session";
import { wallClockAt } from "../../rules/time/calendar";
import { formatDate, joinDates } from "../../rules/time/dateWords";
import { formatHoursAndMinutes } from "../../rules/time/durations";
import { nameOfDay, withYear } from "../dayNames";
import { formatCount } from "../format";

const TITLES_FROM_HOUR = [
  [0, "Late-night focus"],
  [5, "Morning focus"],
  [12, "Afternoon focus"],
  [17, "Evening focus"],
  [22, "Late-night focus"],
];

/** A title for a session without a subject, from the time of day where it began. */
export function titleByTime(session) {
  const hour = wallClockAt(startOf(session), session.timeZone).hour();
  return TITLES_FROM_HOUR.findLast(([from]) => from <= hour)[1];
}

/** 6 Jan – 12 Jan, with the years where they aren't this one. */
function formatSpan({ firstDate, lastDate }, today) {
  const isOneYear = firstDate.slice(0, 4) === lastDate.slice(0, 4);
  const first = withYear("date", firstDate, isOneYear ? firstDate : today);
  return joinDates([
    first,
    withYear("date", lastDate, isOneYear ? today : firstDate),
  ]);
}

export function formatPeriod(period, today) {
  if (period.range === "day") return nameOfDay(period.firstDate, today);
  if (period.range === "week") return formatSpan(period, today);
  if (period.range === "year") return period.firstDate.slice(0, 4);
  return formatDate(period.firstDate, "monthWithYear");
}

/** Yesterday: 42 min, goal 1 h. One subject's days have no goal. */
export function describeDay({ date, focusMinutes, goalMinutes }, today) {
  const goal = goalMinutes
    ? `, goal ${formatHoursAndMinutes(goalMinutes)}`
    : "";
  return `${nameOfDay(date, today)}: ${formatHoursAndMinutes(focusMinutes)}${goal}`;
}

/** What a screen reader says in place of a chart of days. */
export function describeDays(days, today) {
  const active = days.filter(({ focusMinutes }) => focusMinutes > 0);
  if (active.length === 0) return "No focus.";
  const best = active.reduce((most, day) =>
    day.focusMinutes > most.focusMinutes ? day : most,
  );
  const reached = active.filter((day) => day.reached).length;
  const goals = best.goalMinutes ? `, with the goal met on ${reached}` : "";
  return `Focus on ${formatCount(active.length, "day")}${goals}. Best was ${nameOfDay(best.date, today)}, with ${formatHoursAndMinutes(best.focusMinutes)}.`;
}

/** The words under a chart's days: each weekday of one week, and otherwise a few dates. */
export function dayLabels(days) {
  return days.map(({ date }, index) => {
    if (days.length === WEEK_DAYS) return formatDate(date, "weekday");
    const isMonth = days.length >= 4 * WEEK_DAYS;
    const isLabelled = isMonth ? index % WEEK_DAYS === 0 : index % 4 === 1;
    return isLabelled ? formatDate(date, "date") : null;
  });
}
