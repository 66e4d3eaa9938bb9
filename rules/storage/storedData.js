// Everything that the phone stores, with its defaults. A document's `read`
// gives { value, isDamaged }, keeping whatever can be saved.
import * as v from "valibot";

import { ProfileFieldsSchema } from "../account/profile.js";
import { ALL_DAYS } from "../goals/goals.js";
import { DateSchema } from "../input/fields.js";
import {
  DEFAULT_SETUP,
  PresetSchema,
  SetupSchema,
} from "../timer/timerSetup.js";
import { fromStoredRow, toStoredRow } from "./storedSessions.js";

export const STORAGE_VERSION = 1;
export const SHELF_PREFIX = "sessions/";

function fieldsDocument(name, entries, defaults) {
  function read(data) {
    const value = {};
    let isDamaged = false;
    for (const [field, schema] of Object.entries(entries)) {
      const result = v.safeParse(schema, data?.[field]);
      if (result.success) value[field] = result.output;
      else isDamaged = true;
    }
    return { value, isDamaged };
  }
  return { name, defaults, read, write: (value) => value };
}

/** A document whose `editedAt` says when each field last changed, so that a restore keeps newer edits. */
function datedDocument(name, entries, defaults) {
  const editedAt = v.optional(v.record(v.string(), v.number()), () => ({}));
  return fieldsDocument(
    name,
    { ...entries, editedAt },
    { ...defaults, editedAt: {} },
  );
}

/** Changed `fields` of a held document, with the time of the change if it keeps such times. */
export function withEditTimes(held, fields, now) {
  if (!held.editedAt) return fields;
  const editedAt = { ...held.editedAt };
  for (const [name, value] of Object.entries(fields)) {
    if (JSON.stringify(value) !== JSON.stringify(held[name]))
      editedAt[name] = now;
  }
  return { ...fields, editedAt };
}

/** Its name, animal and id have no defaults: they are made up on first launch. */
export const PROFILE = datedDocument(
  "profile",
  {
    ...ProfileFieldsSchema.entries,
    id: v.string(),
    createdAt: v.number(),
    pastGoals: v.array(
      v.object({ until: DateSchema, goalMinutes: v.number() }),
    ),
    goalsUnsentFrom: v.optional(
      v.nullable(v.union([v.literal(ALL_DAYS), DateSchema])),
      ALL_DAYS,
    ),
    unsentFields: v.array(v.picklist(Object.keys(ProfileFieldsSchema.entries))),
  },
  { pastGoals: [], goalsUnsentFrom: null, unsentFields: [] },
);

export const SETTINGS_ENTRIES = {
  setup: SetupSchema,
  notifications: v.object({
    sessionEnd: v.boolean(),
    fireLit: v.boolean(),
    goalReached: v.boolean(),
  }),
  keepsScreenAwake: v.boolean(),
};

export const PREFERENCES = datedDocument(
  "preferences",
  { ...SETTINGS_ENTRIES, presets: v.array(PresetSchema) },
  {
    setup: DEFAULT_SETUP,
    presets: [],
    notifications: { sessionEnd: true, fireLit: true, goalReached: true },
    keepsScreenAwake: true,
  },
);

export const TIMER = fieldsDocument(
  "timer",
  {
    lastEnded: v.nullable(
      v.object({ sessionId: v.string(), dayEndsAt: v.number() }),
    ),
    restEndsAt: v.nullable(v.number()),
    hasAskedForAlerts: v.boolean(),
  },
  { lastEnded: null, restEndsAt: null, hasAskedForAlerts: false },
);

/** The signed-in account, and what the server last said of it, for use offline. */
export const ACCOUNT = fieldsDocument(
  "account",
  {
    accountId: v.nullable(v.string()),
    email: v.nullable(v.string()),
    syncCursor: v.nullable(v.string()),
    camp: v.nullable(v.looseObject({ id: v.string(), name: v.string() })),
    blocked: v.array(v.looseObject({ userId: v.string() })),
  },
  { accountId: null, email: null, syncCursor: null, camp: null, blocked: [] },
);

/** The months that hold sessions which the server hasn't got. */
export const OUTBOX = fieldsDocument(
  "outbox",
  { months: v.array(v.string()) },
  { months: [] },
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
