// Past goals are a list of { until, goalMinutes } in date order: each held on
// the days before `until`. Later days have the profile's present goal.
import * as v from "valibot";

import { ProfileFieldsSchema } from "../account/profile.js";
import { DateSchema, listSchema } from "../input/fields.js";
import { addDays } from "../time/calendar.js";

/** Sorts before every date. */
export const ALL_DAYS = "";

/** Reads up to `most` past goals, in any order. */
export function pastGoalsSchema(most) {
  const { goalMinutes } = ProfileFieldsSchema.entries;
  return v.pipe(
    listSchema(v.object({ until: DateSchema, goalMinutes }), most),
    v.sortItems((a, b) => Date.parse(a.until) - Date.parse(b.until)),
  );
}

/** The goal that a date had. Today and later always have the present one. */
export function goalOn(date, { pastGoals, goalMinutes }, today) {
  if (date >= today) return goalMinutes;
  return (
    pastGoals.find(({ until }) => date < until)?.goalMinutes ?? goalMinutes
  );
}

/** The past goals once the present goal is replaced today. */
export function withGoalRetired({ pastGoals, goalMinutes }, today) {
  if (pastGoals.some(({ until }) => until >= today)) return pastGoals;
  return [...pastGoals, { until: today, goalMinutes }];
}

/** Past goals as `earlier` has them before a date, and as `later` has them from it on. */
export function goalsJoinedAt(date, earlier, later) {
  if (date === ALL_DAYS) return later.pastGoals;
  return [
    ...earlier.pastGoals.filter(({ until }) => until < date),
    { until: date, goalMinutes: goalOn(addDays(date, -1), earlier, date) },
    ...later.pastGoals.filter(({ until }) => until > date),
  ];
}

/** Goals as the changes that made them, each { on, goalMinutes }, the first being on `from`. */
export function changesOf({ pastGoals, goalMinutes }, from = ALL_DAYS) {
  const past = pastGoals.filter(({ until }) => until > from);
  const dates = [from, ...past.map(({ until }) => until)];
  return withoutRepeats(
    dates.map((on, index) => ({
      on,
      goalMinutes: past[index]?.goalMinutes ?? goalMinutes,
    })),
  );
}

function withoutRepeats(changes) {
  return changes.filter(
    ({ goalMinutes }, index) => goalMinutes !== changes[index - 1]?.goalMinutes,
  );
}

/** The shortest list of past goals that some changes make. Of two on one date, the later in the list counts. */
export function pastGoalsFromChanges(changes) {
  const byDate = new Map(changes.map((change) => [change.on, change]));
  const inOrder = withoutRepeats(
    [...byDate.keys()].sort().map((on) => byDate.get(on)),
  );
  return inOrder.slice(1).map(({ on }, index) => ({
    until: on,
    goalMinutes: inOrder[index].goalMinutes,
  }));
}
