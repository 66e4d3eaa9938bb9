// What a restore changed and what it left, apart from sessions.
import isEqual from "fast-deep-equal";

import { PROFILE_FIELD_NAMES } from "../account/profile.js";
import { changesOf, goalOn } from "../goals/goals.js";
import { valueAt } from "../storage/fieldPaths.js";
import { PREFERENCES } from "../storage/storedData.js";
import { addDays } from "../time/calendar.js";
import { isSamePreset } from "../timer/timerSetup.js";
import { subjectsOfBoth } from "./restore.js";

function differing(paths, one, other) {
  return paths.filter((path) => {
    const value = valueAt(other, path);
    return value !== undefined && !isEqual(valueAt(one, path), value);
  });
}

function havePastGoalsChanged(before, after, today) {
  const dates = [before, after]
    .flatMap((goals) => changesOf(goals).map(({ on }) => on))
    .concat(addDays(today, -1));
  return dates.some(
    (date) =>
      date < today &&
      goalOn(date, before, today) !== goalOn(date, after, today),
  );
}

/** The names of the profile fields that were `taken` from a backup, and of those `kept` in spite of it. */
export function profileReport(before, after, backup, today) {
  const saved = backup.profile && {
    ...backup.profile,
    subjectList: subjectsOfBoth(after, backup.profile),
  };
  return {
    taken: differing(PROFILE_FIELD_NAMES, before, after),
    kept: differing(PROFILE_FIELD_NAMES, after, saved ?? {}),
    goals: [before.goalMinutes, after.goalMinutes],
    tookPastGoals: havePastGoalsChanged(before, after, today),
  };
}

/** How many settings and presets were `taken` from a backup, and how many `kept` in spite of it. */
export function preferencesReport(before, after, backup) {
  const paths = PREFERENCES.datedPaths.filter((path) => path !== "presets");
  const count = (one, other, presets) => ({
    settings: differing(paths, one, other).length,
    presets: presets.filter(
      (preset) => !one.presets.some((held) => isSamePreset(held, preset)),
    ).length,
  });
  // One that was added under a numbered name wasn't skipped.
  const has = ({ presets }, id) => presets.some((held) => held.id === id);
  const notAdded = backup.presets.filter(
    ({ id }) => has(before, id) || !has(after, id),
  );
  return {
    taken: count(before, after, after.presets),
    kept: count(after, backup.settings, notAdded),
  };
}
