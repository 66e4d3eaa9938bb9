// How past goals travel between phones and their account. A phone speaks only
// for the days since `goalsUnsentFrom`, so one that was long offline undoes nothing older.
import { dayAt } from "../time/memberDay.js";
import {
  ALL_DAYS,
  changesOf,
  goalsJoinedAt,
  pastGoalsFromChanges,
  withGoalRetired,
} from "./goals.js";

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
    (instant) => dayAt(instant, account),
  );
  if (firstDay === today && account.pastGoals.length === 0) return [];
  return withGoalRetired(account, today).slice(-MOST_SYNCED_GOALS);
}

/**
 * An account's past goals after a goal that was set at `sentAt`, its own having
 * been set at `heldAt`. Each day has the goal last chosen on either side.
 */
export function goalsAfterRivalChange(account, change, { heldAt, sentAt }) {
  const dayOf = (instant) => dayAt(instant, account);
  const { pastGoals = [], goalMinutes } = change;
  const from =
    change.pastGoalsFrom ?? (change.pastGoals ? ALL_DAYS : dayOf(sentAt));
  const sent = changesOf({ pastGoals, goalMinutes }, from);
  const held = changesOf(account).filter(
    ({ on }) => on !== ALL_DAYS || from !== ALL_DAYS,
  );
  const [earlier, later, present] =
    sentAt >= heldAt
      ? [held, sent, { on: dayOf(sentAt), goalMinutes }]
      : [sent, held, { on: dayOf(heldAt), goalMinutes: account.goalMinutes }];
  // The devices may count their days in different zones.
  const on = [present.on, later.at(-1)?.on ?? ALL_DAYS].sort().at(-1);
  return pastGoalsFromChanges([
    ...earlier.filter((one) => one.on < on),
    ...later,
    { ...present, on },
  ]).slice(-MOST_SYNCED_GOALS);
}

/**
 * A phone's { pastGoals, goalsUnsentFrom } on signing in: the account's, but
 * for the days that were lived here under a goal chosen here.
 */
export function goalsOnSigningIn(profile, account, clock) {
  const { today } = clock;
  const installedOn = dayAt(profile.createdAt, clock);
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
