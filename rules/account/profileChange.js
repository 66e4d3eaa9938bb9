// A change of an account's profile. Each field keeps its later edit, whichever device's arrives first.
import * as v from "valibot";

import { pastGoalsSchema } from "../goals/goals.js";
import {
  goalsAfterChange,
  goalsAfterRivalChange,
  MOST_SYNCED_GOALS,
} from "../goals/goalSync.js";
import { DateSchema, InstantSchema, TimeZoneSchema } from "../input/fields.js";
import { fieldsWhere, mapFields } from "../input/fieldTables.js";
import { mergedSubjectList } from "../subjects/subjectMerge.js";
import { toIsoTime } from "../time/units.js";
import { PROFILE_FIELDS, ProfileFieldsSchema } from "./profile.js";

export const ProfileChangeSchema = v.partial(
  v.object({
    ...ProfileFieldsSchema.entries,
    timeZone: TimeZoneSchema,
    pastGoals: pastGoalsSchema(MOST_SYNCED_GOALS),
    pastGoalsFrom: DateSchema,
    editedAt: v.object(
      mapFields(PROFILE_FIELDS, () => v.optional(InstantSchema)),
      "Must be an object",
    ),
  }),
);

/**
 * The fields to store after a `PATCH /me`, with `pastGoals` and `editedAt`.
 * The account's `editedAt` holds ISO times. An edit without a time is made now.
 * A list of subjects with a time is merged, and one without replaces the account's.
 */
export function accountAfterChange(account, change, now) {
  const { pastGoals, pastGoalsFrom, editedAt = {}, ...fields } = change;
  const heldAt = (name) => Date.parse(account.editedAt?.[name]) || 0;
  // A clock that runs ahead mustn't outrank edits that are yet to be made.
  const sentAt = (name) => Math.min(editedAt[name] ?? now, now);
  const isTaken = (name) => !editedAt[name] || sentAt(name) >= heldAt(name);
  const taken = Object.fromEntries(
    Object.entries(fields).filter(([name]) => isTaken(name)),
  );
  const takenAt = mapFields(taken, (_, name) =>
    name in PROFILE_FIELDS ? toIsoTime(sentAt(name)) : null,
  );
  const areGoalsDated =
    fields.goalMinutes && editedAt.goalMinutes && heldAt("goalMinutes");
  return {
    ...taken,
    ...(fields.subjectList &&
      editedAt.subjectList && {
        subjectList: mergedSubjectList(
          { text: account.subjectList, editedAt: heldAt("subjectList") },
          { text: fields.subjectList, editedAt: sentAt("subjectList") },
        ),
      }),
    editedAt: { ...account.editedAt, ...fieldsWhere(takenAt, Boolean) },
    pastGoals: areGoalsDated
      ? goalsAfterRivalChange(account, change, {
          heldAt: heldAt("goalMinutes"),
          sentAt: sentAt("goalMinutes"),
        })
      : goalsAfterChange(account, change, now),
  };
}
