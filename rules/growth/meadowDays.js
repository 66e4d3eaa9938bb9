// The days that a meadow remembers. A set of days is an object from each month
// to a number with a bit for each of its dates, so ten years are 120 numbers.
import { goalOn } from "../goals/goals.js";
import { focusByDate } from "../records/days.js";
import { MOSS_WEEKS, WEEK_DAYS } from "../records/periods.js";
import { isFinished, startOf } from "../sessions/session.js";
import { dayAt } from "../time/memberDay.js";
import { DAY, wholeMinutes } from "../time/units.js";

const MOSS_YEAR = MOSS_WEEKS * WEEK_DAYS * DAY;
const DATES_OF_A_MONTH = Array.from({ length: 31 }, (_, index) => index + 1);
const bitOf = (dayOfMonth) => 1 << (dayOfMonth - 1);

/** A set of days with some more dates in it. */
export function withDates(days, dates) {
  const joined = { ...days };
  for (const date of dates)
    joined[date.slice(0, 7)] |= bitOf(Number(date.slice(8)));
  return joined;
}

/** The `goalDays` and `focusDays` without the dates that some sessions were moved away from, to be counted afresh. */
export function withoutDaysLeft({ goalDays, focusDays }, sessions) {
  const left = { goalDays: { ...goalDays }, focusDays: { ...focusDays } };
  for (const session of sessions.filter((one) => one.firstStartedAt)) {
    const date = dayAt(session.firstStartedAt, session);
    if (date === dayAt(startOf(session), session)) continue;
    for (const days of Object.values(left))
      days[date.slice(0, 7)] &= ~bitOf(Number(date.slice(8)));
  }
  return left;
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

/** The `goalDays` and `focusDays` with those that some finished sessions show. None is taken away. */
export function withSessionsCounted(
  { goalDays, focusDays },
  sessions,
  { profile, today },
) {
  const totals = focusByDate(sessions.filter(isFinished), null);
  const datesWith = (leastMinutesOn) =>
    [...totals.keys()].filter(
      (date) => wholeMinutes(totals.get(date)) >= leastMinutesOn(date),
    );
  return {
    goalDays: withDates(
      goalDays,
      datesWith((date) => goalOn(date, profile, today)),
    ),
    focusDays: withDates(
      focusDays,
      datesWith(() => 1),
    ),
  };
}

/** How many `nights` met the goal, and the `mossDays` with focus in the fullest year, so that the moss never thins. */
export function meadowCounts({ goalDays, focusDays }) {
  const instants = instantsOf(focusDays);
  let [mossDays, oldest] = [0, 0];
  instants.forEach((instant, newest) => {
    while (instant - instants[oldest] >= MOSS_YEAR) oldest++;
    mossDays = Math.max(mossDays, newest - oldest + 1);
  });
  return { nights: instantsOf(goalDays).length, mossDays };
}
