// Merges set-aside data that has become readable with what the phone holds now.
import { PROFILE_FIELD_NAMES } from "../account/profile.js";
import { goalsJoinedAt } from "../goals/goals.js";
import { isFinished } from "../sessions/session.js";
import { editTimeOf, withFieldsFrom } from "../storage/editTimes.js";
import { OPEN_SHELF, shelve } from "../storage/sessionShelves.js";
import { PREFERENCES } from "../storage/storedData.js";
import { dayAt } from "../time/memberDay.js";
import {
  endedBy,
  presetsOfBoth,
  restoredProfile,
  subjectsOfBoth,
} from "./restore.js";

// A field that couldn't be read kept its time and lost its value, so a tie goes to the saved one.
function withEditedFields(held, saved, paths) {
  const edited = paths.filter(
    (path) => editTimeOf(saved, path) >= Math.max(1, editTimeOf(held, path)),
  );
  return withFieldsFrom(held, saved, edited);
}

/** The preferences to store, with the later of each edit and the presets of both. */
export function recoveredPreferences(held, saved) {
  return {
    ...withEditedFields(held, saved, PREFERENCES.datedPaths),
    ...presetsOfBoth(held, saved),
  };
}

/** The profile to store. Of the two, the one made later was a stopgap, and gives only its edits. */
export function recoveredProfile(held, saved, place) {
  const { isSignedIn, now } = place;
  if (saved.createdAt < held.createdAt)
    return restoredProfile(held, { profile: saved, exportedAt: now }, place);
  if (isSignedIn) return held;
  const merged = {
    ...withEditedFields(held, saved, PROFILE_FIELD_NAMES),
    subjectList: subjectsOfBoth(held, saved),
  };
  const isStopgap = saved.createdAt > held.createdAt;
  if (!isStopgap || merged.goalMinutes === held.goalMinutes) return merged;
  const changedOn = dayAt(editTimeOf(saved, "goalMinutes"), place);
  return { ...merged, pastGoals: goalsJoinedAt(changedOn, held, saved) };
}

/**
 * The shelves that change by taking recovered sessions. One that `wasRunning`
 * here carries on, or ends when it was last seen if another is running.
 */
export function recoveredShelves(shelves, sessions, { wasRunning, newId }) {
  const running = shelves[OPEN_SHELF];
  const mustEnd = (session) =>
    wasRunning &&
    !isFinished(session) &&
    running.some(({ id }) => id !== session.id);
  const settled = sessions.map((session) =>
    mustEnd(session) ? endedBy(session, session.seenAt ?? 0, newId) : session,
  );
  return shelve(shelves, settled, { areOwn: wasRunning }).changed;
}
