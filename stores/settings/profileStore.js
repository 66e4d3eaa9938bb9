import isEqual from "fast-deep-equal";

import { newId } from "../../device/ids";
import { newcomerProfile } from "../../rules/account/profile";
import { ALL_DAYS, withGoalRetired } from "../../rules/goals/goals";
import { goalsOnSigningIn } from "../../rules/goals/goalSync";
import { fieldsWhere, mapFields } from "../../rules/input/fieldTables";
import { startOf } from "../../rules/sessions/session";
import { editTimeOf } from "../../rules/storage/editTimes";
import { PROFILE } from "../../rules/storage/storedData";
import {
  mergedSubjectList,
  subjectsChangedSince,
} from "../../rules/subjects/subjectMerge";
import { startOfDay } from "../../rules/time/memberDay";
import { useHistoryStore } from "../sessions/historyStore";
import { createStoredStore } from "../storage/createStoredStore";
import { readClock } from "../timer/clockStore";

export const storedProfile = createStoredStore(PROFILE, () => ({
  ...newcomerProfile(Math.random),
  id: newId(),
  createdAt: Date.now(),
}));
const { useStore, change, document } = storedProfile;

export {
  change as changeStoredProfile,
  document as profileDocument,
  useStore as useProfileStore,
};

/** Whether any earlier day was lived under the present goal. */
function hasPast({ createdAt, pastGoals }, today) {
  const dayStart = startOfDay(today, readClock());
  const sessions = Object.values(useHistoryStore.getState().shelves).flat();
  return (
    createdAt < dayStart ||
    pastGoals.length > 0 ||
    sessions.some((session) => startOf(session) < dayStart)
  );
}

function goalsAfterEdit(profile, { goalMinutes = profile.goalMinutes }, today) {
  if (goalMinutes === profile.goalMinutes) return {};
  if (!hasPast(profile, today)) return { goalsUnsentFrom: ALL_DAYS };
  return {
    pastGoals: withGoalRetired(profile, today),
    goalsUnsentFrom: profile.goalsUnsentFrom ?? today,
  };
}

/** Changes valid profile fields here; they reach the server when it can be reached. */
export function editProfile(fields) {
  const { now, today } = readClock();
  return change((profile) => ({
    ...fields,
    // An edit must outrank the value that it replaces, whatever the clock says.
    editedAt: mapFields(fields, (_, name) =>
      Math.max(now, editTimeOf(profile, name) + 1),
    ),
    ...goalsAfterEdit(profile, fields, today),
    unsentFields: [
      ...new Set([...profile.unsentFields, ...Object.keys(fields)]),
    ],
  }));
}

function hasSameGoals(one, other) {
  return (
    one.goalMinutes === other.goalMinutes &&
    isEqual(one.pastGoals, other.pastGoals)
  );
}

/**
 * Takes the server's profile fields and past goals, except what has changed
 * here since. `sent` is the profile whose unsent fields and goals the
 * server has just weighed: where it answers otherwise, it holds a later edit.
 */
export function takeServerProfile({ pastGoals, editedAt, ...fields }, sent) {
  return change((profile) => {
    const wasOutranked = (name) =>
      editedAt?.[name] &&
      sent?.unsentFields.includes(name) &&
      editTimeOf(sent, name) === editTimeOf(profile, name);
    const unsentFields = profile.unsentFields.filter(
      (name) => profile[name] !== fields[name] && !wasOutranked(name),
    );
    const taken = Object.entries(fields).filter(
      // An older server doesn't send the newest fields.
      ([name, value]) => value !== undefined && !unsentFields.includes(name),
    );
    const areGoalsSent =
      profile.goalsUnsentFrom === null || (sent && hasSameGoals(sent, profile));
    return {
      ...Object.fromEntries(taken),
      ...(areGoalsSent && { pastGoals, goalsUnsentFrom: null }),
      editedAt: Object.fromEntries(
        taken
          .filter(([name]) => editedAt?.[name])
          .map(([name]) => [name, Date.parse(editedAt[name])]),
      ),
      unsentFields,
    };
  });
}

// Those from before the last sign-out may be another account's.
function subjectsOnSigningIn(profile, account) {
  if (!account.subjectList) return {};
  const own = subjectsChangedSince(profile.subjectList, profile.signedOutAt);
  const subjectList = mergedSubjectList(
    { text: own, editedAt: 0 },
    { text: account.subjectList, editedAt: 0 },
  );
  if (subjectList === account.subjectList) return {};
  return { subjectList, unsentFields: ["subjectList"] };
}

/** Takes an account's fields in place of the phone's. A new account gets the phone's past goals. */
export function takeAccountProfile(account, { createdAt, isNew }) {
  const clock = readClock();
  return change((profile) => ({
    ...fieldsWhere(account, (value) => value !== undefined),
    ...(isNew
      ? { pastGoals: profile.pastGoals, goalsUnsentFrom: ALL_DAYS }
      : goalsOnSigningIn(profile, account, clock)),
    createdAt: Math.min(createdAt, profile.createdAt),
    unsentFields: [],
    ...subjectsOnSigningIn(profile, account),
  }));
}
