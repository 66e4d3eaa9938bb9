import { newId } from "../device/ids";
import { startOfDate } from "../rules/calendar";
import { withGoalRetired } from "../rules/goals";
import { newcomerProfile } from "../rules/profile";
import { startOf } from "../rules/session";
import { PROFILE } from "../rules/storedData";
import { readClock, useClockStore } from "./clockStore";
import { createStoredStore } from "./createStoredStore";
import { useHistoryStore } from "./historyStore";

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
function hasPast({ createdAt }, today) {
  const { timeZone } = useClockStore.getState();
  const dayStart = startOfDate(today, timeZone);
  const sessions = Object.values(useHistoryStore.getState().shelves).flat();
  return (
    createdAt < dayStart ||
    sessions.some((session) => startOf(session) < dayStart)
  );
}

function withFields(profile, fields, today) {
  const changesGoal =
    (fields.goalMinutes ?? profile.goalMinutes) !== profile.goalMinutes;
  const retiresGoal = changesGoal && hasPast(profile, today);
  return {
    ...fields,
    pastGoals: retiresGoal
      ? withGoalRetired(profile, today)
      : profile.pastGoals,
  };
}

/** Changes valid profile fields here; they reach the server when it can be reached. */
export function editProfile(fields) {
  const { today } = readClock();
  return change((profile) => ({
    ...withFields(profile, fields, today),
    unsentFields: [
      ...new Set([...profile.unsentFields, ...Object.keys(fields)]),
    ],
  }));
}

/**
 * Takes the server's profile fields, except those changed here since. With
 * `replaceUnsent`, as on signing in, it takes them all.
 */
export function takeServerProfile(fields, { replaceUnsent = false } = {}) {
  const { today } = readClock();
  return change((profile) => {
    const unsentFields = replaceUnsent
      ? []
      : profile.unsentFields.filter((name) => profile[name] !== fields[name]);
    const taken = Object.entries(fields).filter(
      ([name]) => !unsentFields.includes(name),
    );
    return {
      ...withFields(profile, Object.fromEntries(taken), today),
      // A default that nobody chose mustn't judge the account's past days.
      ...(replaceUnsent &&
        !profile.editedAt.goalMinutes && { pastGoals: profile.pastGoals }),
      unsentFields,
    };
  });
}
