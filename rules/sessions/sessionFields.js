// A session's fields, beside its events. Storage, sync, the merge, replies,
// backups and the CSV all follow this one table.
import * as v from "valibot";

import { DayEndSchema } from "../account/profile.js";
import {
  IdSchema,
  InstantSchema,
  LATEST_INSTANT,
  NOT_A_LIST,
  RecordedZoneSchema,
  wholeNumberSchema,
} from "../input/fields.js";
import { SessionSubjectSchema } from "../subjects/subject.js";
import { SetSchema } from "../timer/sets.js";
import { BREAK_LIMITS, FOCUS_LIMITS, MODES, MOST_EVENTS } from "./session.js";

const ORIGINS = ["added", "imported"];

const orNull = (schema) => v.nullish(schema, null);
const textOrNull = v.nullable(v.string());
const numberOrNull = v.nullable(v.number());

function timeMark(reply) {
  const schema = orNull(InstantSchema);
  return { schema, reply, isTime: true, isMark: true, heading: null };
}

const optionalTimeMark = {
  ...timeMark(),
  schema: v.pipe(
    v.nullish(InstantSchema),
    v.transform((instant) => instant ?? undefined),
  ),
};

/**
 * - `schema` reads the field from an upload or a backup. A new one is
 *   `v.nullish(…)`, since older sessions and older apps don't have it.
 * - `heading` names its CSV column, or is null to leave it out.
 * - `reply` is what every server promises to send. A new field has none.
 * - `isTime`: milliseconds that travel as ISO 8601 text.
 * - `isMark`: it says which session and version this is, and sessionMerge.js
 *   has a rule for it. All other fields follow the later edit.
 */
export const SESSION_FIELDS = {
  id: {
    schema: IdSchema,
    reply: v.string(),
    isMark: true,
    heading: "Session id",
  },
  userId: {
    schema: orNull(IdSchema),
    reply: v.string(),
    isMark: true,
    heading: null,
  },
  mode: {
    schema: v.picklist(MODES, "Must be countUp or remaining"),
    reply: v.string(),
    heading: "Mode",
  },
  plannedMinutes: {
    schema: orNull(wholeNumberSchema("Focus", FOCUS_LIMITS)),
    reply: numberOrNull,
    heading: "Planned minutes",
  },
  breakMinutes: {
    schema: orNull(wholeNumberSchema("Break", BREAK_LIMITS)),
    reply: numberOrNull,
    heading: null,
  },
  timeZone: {
    schema: orNull(RecordedZoneSchema),
    reply: textOrNull,
    heading: "Time zone",
  },
  // When the breaks that now lie past the end began and ended, in epoch milliseconds.
  trimmedBreaks: {
    schema: v.nullish(
      v.pipe(
        v.array(
          wholeNumberSchema("A break's time", { min: 0, max: LATEST_INSTANT }),
          NOT_A_LIST,
        ),
        v.maxLength(MOST_EVENTS, `At most ${MOST_EVENTS} times`),
      ),
    ),
    heading: null,
  },
  // The hour at which its member's day ended when it began. Without it, midnight.
  dayEndHour: { schema: v.nullish(DayEndSchema), isMark: true, heading: null },
  set: { schema: v.nullish(SetSchema), heading: null },
  // How many of `plannedMinutes` were added while it ran.
  addedMinutes: {
    schema: v.nullish(
      wholeNumberSchema("Added minutes", { ...FOCUS_LIMITS, min: 0 }),
    ),
    heading: null,
  },
  subject: {
    schema: v.nullish(SessionSubjectSchema),
    isMark: true,
    heading: "Subject",
  },
  subjectEditedAt: optionalTimeMark,
  // How a session that wasn't timed here came to be. A timed one has none.
  origin: {
    schema: v.nullish(v.picklist(ORIGINS, "Must be added or imported")),
    isMark: true,
    heading: "Origin",
  },
  // Where its start was before the first edit that moved it.
  firstStartedAt: optionalTimeMark,
  // The last tap on Rest or Skip after it, as in sessionRest.js.
  rest: {
    schema: v.nullish(
      v.object(
        {
          at: wholeNumberSchema("A rest's time", {
            min: 0,
            max: LATEST_INSTANT,
          }),
          minutes: wholeNumberSchema("Rest", { ...BREAK_LIMITS, min: 0 }),
        },
        "Must be a rest",
      ),
    ),
    isMark: true,
    heading: null,
  },
  // When an import made this version, or the one that it was edited from.
  importedAt: optionalTimeMark,
  // When its start or breaks were last edited while it ran.
  correctedAt: { ...optionalTimeMark, isMark: false },
  updatedAt: timeMark(v.string()),
  deletedAt: timeMark(textOrNull),
  restoredAt: timeMark(textOrNull),
  syncedAt: timeMark(v.string()),
};
