// How past goals travel between phones and their account. A phone speaks only
// for the days since `goalsUnsentFrom`, so one that was long offline undoes nothing older.
import { dateAt } from "../time/calendar.js";
import { ALL_DAYS, goalsJoinedAt, withGoalRetired } from "./goals.js";

/** A goal changed every day for ten years. Beyond that the oldest are dropped. */
export const MOST_SYNCED_GOALS = 3660;

/** The fields of `PATCH /me` that carry a phone's unsent past goals. */
export function unsentGoals({ pastGoals, goalsUnsentFrom: from }) {
  if (from === null) return {};
  return {
    pastGoals: pastGoals
      .filter(({ until }) => until > from)
      .slice(-MOST_SYNCED_GOALS),
    ...(from !== ALL_DAYS && { pastGoalsFrom: from }),
  };
}

/** An account's past goals after a `PATCH /me`. A new goal that comes without any starts today. */
export function goalsAfterChange(account, change, now) {
  const { pastGoals, pastGoalsFrom = ALL_DAYS, goalMinutes } = change;
  if (pastGoals)
    return goalsJoinedAt(pastGoalsFrom, account, change).slice(
      -MOST_SYNCED_GOALS,
    );
  if ((goalMinutes ?? account.goalMinutes) === account.goalMinutes)
    return account.pastGoals;
  const [today, firstDay] = [now, Date.parse(account.createdAt)].map(
    (instant) => dateAt(instant, account.timeZone),
  );
  if (firstDay === today && account.pastGoals.length === 0) return [];
  return withGoalRetired(account, today).slice(-MOST_SYNCED_GOALS);
}

/**
 * A phone's { pastGoals, goalsUnsentFrom } on signing in: the account's, but
 * for the days that were lived here under a goal chosen here.
 */
export function goalsOnSigningIn(profile, account, { today, timeZone }) {
  const installedOn = dateAt(profile.createdAt, timeZone);
  const chosenOn = profile.goalsUnsentFrom ?? today;
  const from = chosenOn > installedOn ? chosenOn : installedOn;
  if (from >= today)
    return { pastGoals: account.pastGoals, goalsUnsentFrom: null };
  const lived = {
    ...profile,
    pastGoals: goalsJoinedAt(from, account, profile),
  };
  return {
    pastGoals: goalsJoinedAt(today, lived, account),
    goalsUnsentFrom: from,
  };
}
