// Merges a backup, as read.js gives it, with what the phone holds. Nothing is
// removed, newer edits stay, and a second merge changes nothing.
import { PROFILE_FIELD_NAMES } from "../account/profile.js";
import { ALL_DAYS, goalsJoinedAt } from "../goals/goals.js";
import { clamp } from "../input/clamp.js";
import {
  asRestored,
  isFinished,
  lastEvent,
  LONGEST_OPEN,
  startOf,
  withPresumedEnd,
  zeroOf,
} from "../sessions/session.js";
import { mergeVersions } from "../sessions/sessionMerge.js";
import { CLOCK_TOLERANCE } from "../sessions/sessionSync.js";
import { editTimeOf, withFieldsFrom } from "../storage/editTimes.js";
import { PREFERENCES } from "../storage/storedData.js";
import { hasSameSubject } from "../subjects/subject.js";
import { mergedSubjectList } from "../subjects/subjectMerge.js";
import { dayAt } from "../time/memberDay.js";
import { DAY } from "../time/units.js";
import { pastGoalsKeeping } from "./restoreGoals.js";
import { joinedPresets } from "./restorePresets.js";

/** The session, ended if it is open: at `instant`, or at its zero or 12 hours if that came first. */
export function endedBy(session, instant, newId) {
  if (isFinished(session)) return session;
  const limit = zeroOf(session) ?? startOf(session) + LONGEST_OPEN;
  const end = clamp(instant, lastEvent(session).at, limit);
  return withPresumedEnd(session, end, newId);
}

function isNewer(saved, held) {
  const merged = mergeVersions(held, saved);
  return (
    isFinished(saved) &&
    (merged.events !== held.events || !hasSameSubject(merged, held))
  );
}

/** The sessions to store: those that are `added` or brought back, and those `updated`. Any from the `future` are left out. */
export function restoredSessions(heldSessions, backup, { now, newId }) {
  const heldById = new Map(heldSessions.map((held) => [held.id, held]));
  const [added, updated, future] = [[], [], []];
  const savedAt = Math.min(backup.exportedAt, now);
  for (const saved of backup.sessions) {
    const held = heldById.get(saved.id);
    if (lastEvent(saved).at > now + CLOCK_TOLERANCE) {
      if (!held || held.deletedAt || isNewer(saved, held)) future.push(saved);
      continue;
    }
    if (!held) {
      // Marked as restored, since the account may hold its deletion.
      added.push(asRestored(endedBy(saved, savedAt, newId), now));
      continue;
    }
    const { userId, deletedAt, restoredAt } = held;
    const newest = isNewer(saved, held)
      ? { ...saved, userId, deletedAt, restoredAt, syncedAt: null }
      : held;
    if (deletedAt) added.push(asRestored(newest, now));
    else if (newest !== held) updated.push(newest);
  }
  return { added, updated, future };
}

function isTaken(path, held, saved) {
  const heldAt = editTimeOf(held, path);
  return !heldAt || editTimeOf(saved, path) > heldAt;
}

function withNewerFields(held, saved, paths) {
  const taken = paths.filter((path) => isTaken(path, held, saved));
  return withFieldsFrom(held, saved, taken);
}

// The days before a profile was made keep the goals that an older one gave them.
function pastGoalsOf(
  held,
  { profile: saved, exportedAt },
  { isSignedIn, ...calendar },
) {
  if (saved.createdAt >= held.createdAt) return held.pastGoals;
  // An account may know of changes that came after the backup.
  const until = Math.min(
    held.createdAt,
    isSignedIn ? exportedAt + DAY : Infinity,
  );
  return goalsJoinedAt(dayAt(until, calendar), saved, held);
}

/** The subjects of two profiles, as one list's text. */
export function subjectsOfBoth(held, saved) {
  const listOf = (profile) => ({
    text: profile.subjectList ?? held.subjectList,
    editedAt: editTimeOf(profile, "subjectList"),
  });
  // A tie goes to the second, so that restoring again changes nothing.
  return mergedSubjectList(listOf(saved), listOf(held));
}

// A backup names no account, so its latest session that has one speaks for it.
function accountOf({ sessions }) {
  const owned = sessions.filter(({ userId }) => userId);
  const later = (one, other) => (startOf(other) > startOf(one) ? other : one);
  return owned.length > 0 ? owned.reduce(later).userId : null;
}

// Another account's subjects would be uploaded to this one, and would rename its sessions.
function subjectsForAccount(held, backup, { accountId, now }) {
  if (!accountId || (accountOf(backup) ?? accountId) !== accountId) return {};
  const subjectList = subjectsOfBoth(held, backup.profile);
  if (subjectList === held.subjectList) return {};
  const editedAt = Math.max(now, editTimeOf(held, "subjectList") + 1);
  return {
    subjectList,
    editedAt: { ...held.editedAt, subjectList: editedAt },
    unsentFields: [...new Set([...held.unsentFields, "subjectList"])],
  };
}

/**
 * The profile to store. While signed in it is the account's, and takes only
 * past goals and, if `place` has the `accountId`, subjects.
 */
export function restoredProfile(held, backup, place) {
  const { isSignedIn, lived } = place;
  const saved = backup.profile;
  if (!saved) return held;
  const names = isSignedIn ? [] : PROFILE_FIELD_NAMES;
  const { id, createdAt } = saved.createdAt <= held.createdAt ? saved : held;
  const takesGoal = !isSignedIn && isTaken("goalMinutes", held, saved);
  return {
    ...withNewerFields(held, saved, names),
    ...(isSignedIn
      ? subjectsForAccount(held, backup, place)
      : { subjectList: subjectsOfBoth(held, saved) }),
    id,
    createdAt,
    pastGoals: takesGoal
      ? pastGoalsKeeping(lived, held, saved)
      : pastGoalsOf(held, backup, place),
    ...(isSignedIn &&
      saved.createdAt < held.createdAt && { goalsUnsentFrom: ALL_DAYS }),
  };
}

/** The { presets, suppliedPresets } of both. One that both have changed is as the later edit left it. */
export function presetsOfBoth(held, saved) {
  return joinedPresets(held, saved, (path) => isTaken(path, held, saved));
}

/** The preferences to store, with the presets of both. */
export function restoredPreferences(held, { settings, presets }) {
  const saved = { ...settings, presets };
  return {
    ...withNewerFields(held, saved, PREFERENCES.datedPaths),
    ...presetsOfBoth(held, saved),
  };
}
