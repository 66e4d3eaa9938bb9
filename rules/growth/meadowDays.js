// The days that a meadow remembers. A set of days is an object from each month
// to a number with a bit for each of its dates, so ten years are 120 numbers.
import { goalOn } from "../goals/goals.js";
import { focusByDate } from "../records/days.js";
import { MOSS_WEEKS, WEEK_DAYS } from "../records/periods.js";
import {
  focusTime,
  isFinished,
  LONGEST_OPEN,
  LONGEST_SESSION,
} from "../sessions/session.js";
import { dateAt } from "../time/calendar.js";
import { DAY, wholeMinutes } from "../time/units.js";
import { beganByItself } from "../timer/turns.js";

const MOSS_YEAR = MOSS_WEEKS * WEEK_DAYS * DAY;
const DATES_OF_A_MONTH = Array.from({ length: 31 }, (_, index) => index + 1);
// From a month's first instant, the dates that its sessions can touch in any zone.
const REACH = { from: -DAY, to: 32 * DAY + LONGEST_SESSION };
const bitOf = (dayOfMonth) => 1 << (dayOfMonth - 1);

/** A set of days with some more dates in it. */
export function withDates(days, dates) {
  const joined = { ...days };
  for (const date of dates)
    joined[date.slice(0, 7)] |= bitOf(Number(date.slice(8)));
  return joined;
}

function unionOf(sets) {
  const union = {};
  for (const [month, bits] of sets.flatMap(Object.entries))
    union[month] |= bits;
  return union;
}

function instantsOf(days) {
  return Object.keys(days)
    .sort()
    .flatMap((month) => {
      const first = Date.parse(`${month}-01`);
      return DATES_OF_A_MONTH.filter((day) => days[month] & bitOf(day)).map(
        (day) => first + (day - 1) * DAY,
      );
    });
}

/** The meadow's days with a night on a date, which fell at a goal of some minutes. */
export function withNight(days, date, goal) {
  const { nightsByGoal } = days;
  return {
    ...days,
    nightsByGoal: {
      ...nightsByGoal,
      [goal]: withDates(nightsByGoal[goal], [date]),
    },
    focusDays: withDates(days.focusDays, [date]),
  };
}

/** The meadow's days with those that some finished sessions show. None is taken away. */
export function withSessionsCounted(days, sessions, { profile, today }) {
  let counted = days;
  const focusDates = [];
  for (const [date, focus] of focusByDate(sessions.filter(isFinished), null)) {
    const goal = goalOn(date, profile, today);
    if (wholeMinutes(focus) >= goal) counted = withNight(counted, date, goal);
    else if (wholeMinutes(focus) >= 1) focusDates.push(date);
  }
  return { ...counted, focusDays: withDates(counted.focusDays, focusDates) };
}

// Deleting timed work doesn't unmake it. But what a forgotten phone logged was no work.
function wasWorked(session) {
  if (!session.deletedAt) return true;
  if (session.origin || beganByItself(session)) return false;
  return focusTime(session, null) < LONGEST_OPEN;
}

/**
 * The meadow's days without those that corrections have left short of what earned them.
 * Only dates around some `months` are judged, by all `sessions` of those and their neighbours.
 */
export function withoutUnearnedDays(days, sessions, { months, now }) {
  const worked = sessions
    .filter(wasWorked)
    .map((session) => ({ ...session, deletedAt: null }));
  const totals = focusByDate(worked, now);
  const firsts = months.map((month) => Date.parse(`${month}-01`));
  const isJudged = (at) =>
    firsts.some((first) => at >= first + REACH.from && at <= first + REACH.to);
  function earnedOf(held, leastMinutes) {
    const earned = { ...held };
    for (const at of instantsOf(held).filter(isJudged)) {
      const date = dateAt(at, "UTC");
      if (wholeMinutes(totals.get(date) ?? 0) < leastMinutes)
        earned[date.slice(0, 7)] &= ~bitOf(Number(date.slice(8)));
    }
    return earned;
  }
  return {
    ...days,
    nightsByGoal: Object.fromEntries(
      Object.entries(days.nightsByGoal).map(([goal, nights]) => [
        goal,
        earnedOf(nights, Number(goal)),
      ]),
    ),
    focusDays: earnedOf(days.focusDays, 1),
  };
}

/** How many `nights` met the goal, and the `mossDays` with focus in the fullest year, so that the moss never thins. */
export function meadowCounts({ goalDays, nightsByGoal = {}, focusDays }) {
  const instants = instantsOf(focusDays);
  let [mossDays, oldest] = [0, 0];
  instants.forEach((instant, newest) => {
    while (instant - instants[oldest] >= MOSS_YEAR) oldest++;
    mossDays = Math.max(mossDays, newest - oldest + 1);
  });
  const nights = unionOf([goalDays, ...Object.values(nightsByGoal)]);
  return { nights: instantsOf(nights).length, mossDays };
}
