// Past goals are a list of { until, goalMinutes } in date order: each held on
// the days before `until`. Later days have the profile's present goal.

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
