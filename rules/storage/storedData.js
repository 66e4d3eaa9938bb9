// Everything that the phone stores, with its defaults. A document's `read`
// gives { value, isDamaged }, keeping whatever can be saved.
import * as v from "valibot";

import {
  PROFILE_FIELD_NAMES,
  ProfileFieldsSchema,
} from "../account/profile.js";
import { ALL_DAYS } from "../goals/goals.js";
import { DateSchema } from "../input/fields.js";
import { mapFields } from "../input/fieldTables.js";
import { asStored } from "../input/text.js";
import { DEFAULT_SETTINGS, SETTINGS_ENTRIES } from "../settings/settings.js";
import { SetSchema } from "../timer/sets.js";
import { PresetSchema } from "../timer/timerSetup.js";
import { datedDocument, fieldsDocument } from "./fieldsDocument.js";
import { STORAGE_MIGRATIONS } from "./migrations.js";
import { fromStoredRow, toStoredRow } from "./storedSessions.js";

export const STORAGE_VERSION = 1 + STORAGE_MIGRATIONS.length;
export const SHELF_PREFIX = "sessions/";

/** Its name, animal and id have no defaults: they are made up on first launch. */
export const PROFILE = datedDocument(
  "profile",
  {
    ...mapFields(ProfileFieldsSchema.entries, asStored),
    id: v.string(),
    createdAt: v.number(),
    pastGoals: v.array(
      v.object({ until: DateSchema, goalMinutes: v.number() }),
    ),
    goalsUnsentFrom: v.optional(
      v.nullable(v.union([v.literal(ALL_DAYS), DateSchema])),
      ALL_DAYS,
    ),
    unsentFields: v.array(v.picklist(PROFILE_FIELD_NAMES)),
    appliedRenamings: v.string(),
    signedOutAt: v.number(),
  },
  {
    pastGoals: [],
    goalsUnsentFrom: null,
    unsentFields: [],
    appliedRenamings: "",
    signedOutAt: 0,
  },
);

export const PREFERENCES = datedDocument(
  "preferences",
  {
    ...SETTINGS_ENTRIES,
    presets: v.array(v.looseObject(mapFields(PresetSchema.entries, asStored))),
  },
  { ...DEFAULT_SETTINGS, presets: [] },
);

export const TIMER = fieldsDocument(
  "timer",
  {
    lastEnded: v.nullable(
      v.object({ sessionId: v.string(), dayEndsAt: v.number() }),
    ),
    restEndsAt: v.nullable(v.number()),
    restMinutes: v.nullable(v.number()),
    setSoFar: v.nullable(
      v.object({ done: v.number(), size: v.number(), lapsesAt: v.number() }),
    ),
    upNext: v.nullable(
      v.looseObject({
        id: v.string(),
        plannedMinutes: v.number(),
        set: SetSchema,
      }),
    ),
    unattended: v.array(
      v.object({ id: v.string(), startedAt: v.number(), place: v.number() }),
    ),
    hasAskedForAlerts: v.boolean(),
    seenHints: v.array(v.string()),
  },
  {
    lastEnded: null,
    restEndsAt: null,
    restMinutes: null,
    setSoFar: null,
    upNext: null,
    unattended: [],
    hasAskedForAlerts: false,
    seenHints: [],
  },
);

/** The signed-in account, and what the server last said of it, for use offline. */
export const ACCOUNT = fieldsDocument(
  "account",
  {
    accountId: v.nullable(v.string()),
    email: v.nullable(v.string()),
    wasSignedIn: v.boolean(),
    syncCursor: v.nullable(v.string()),
    camp: v.nullable(v.looseObject({ id: v.string(), name: v.string() })),
    blocked: v.array(v.looseObject({ userId: v.string() })),
    draftComment: v.string(),
    profileDrafts: v.record(
      v.string(),
      v.nullable(
        v.object({
          text: v.string(),
          problem: v.string(),
          valueBefore: v.string(),
          valueAfter: v.string(),
        }),
      ),
    ),
    isPasswordInDoubt: v.boolean(),
    logAttempt: v.nullable(v.object({ id: v.string(), date: DateSchema })),
    lastLogDate: v.nullable(DateSchema),
    unsentSparks: v.record(v.string(), v.boolean()),
    toldSparkIds: v.array(v.string()),
    heardLines: v.object({ since: v.string(), ids: v.array(v.string()) }),
    otherRecords: v.nullable(
      v.object({
        accounts: v.array(
          v.object({
            userId: v.string(),
            count: v.number(),
            isDeleted: v.boolean(),
          }),
        ),
        isSeen: v.boolean(),
      }),
    ),
  },
  {
    accountId: null,
    email: null,
    wasSignedIn: false,
    syncCursor: null,
    camp: null,
    blocked: [],
    draftComment: "",
    profileDrafts: {},
    isPasswordInDoubt: false,
    logAttempt: null,
    lastLogDate: null,
    unsentSparks: {},
    toldSparkIds: [],
    heardLines: { since: "", ids: [] },
    otherRecords: null,
  },
);

/** A copy of the last few nights' solo logs. Their months are in rules/nights/ownLogs. */
export const MEADOW = fieldsDocument(
  "meadow",
  { recentLogs: v.array(v.looseObject({ id: v.string(), date: DateSchema })) },
  { recentLogs: [] },
);

/** The `months` that hold sessions which the server hasn't got, and those `uncounted` by the meadow: null for all. */
export const OUTBOX = fieldsDocument(
  "outbox",
  { months: v.array(v.string()), uncounted: v.nullable(v.array(v.string())) },
  { months: [], uncounted: null },
);

function readShelf(data) {
  const rows = Array.isArray(data) ? data : [null];
  const sessions = rows.map(fromStoredRow).filter(Boolean);
  return { value: { sessions }, isDamaged: sessions.length < rows.length };
}

/** The document, { sessions }, of one shelf. */
export function shelfDocument(shelf) {
  return {
    name: SHELF_PREFIX + shelf,
    defaults: { sessions: [] },
    read: readShelf,
    write: ({ sessions }) => sessions.map(toStoredRow),
  };
}
