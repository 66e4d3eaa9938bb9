import * as v from "valibot";

import { PROFILE_FIELDS } from "../account/profile.js";
import { pastGoalsSchema } from "../goals/goals.js";
import {
  describeIssues,
  IdSchema,
  InstantSchema,
  listSchema,
  NOT_A_LIST,
} from "../input/fields.js";
import { mapFields } from "../input/fieldTables.js";
import { asStored } from "../input/text.js";
import { SoloLogSchema } from "../nights/ownLogs.js";
import { SETTINGS_ENTRIES } from "../settings/settings.js";
import { isGroup } from "../storage/fieldPaths.js";
import { BACKUP_MIGRATIONS } from "../storage/migrations.js";
import { belongsInBackup } from "../storage/setAside.js";
import { PresetSchema } from "../timer/timerSetup.js";
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupError,
  UNDECODABLE,
} from "./format.js";
import { readSessions } from "./readSessions.js";

const EditTimesSchema = v.nullish(v.record(v.string(), InstantSchema), {});

// A setting that the file lacks stays as it is on the phone: its default, unless changed there.
function allOptional(entries) {
  return mapFields(entries, (schema) =>
    v.optional(
      isGroup(schema) ? v.object(allOptional(schema.entries)) : schema,
    ),
  );
}

const SetAsideSchema = v.object({
  name: v.pipe(
    v.string("Must be text"),
    v.regex(/^set-aside(\/[\w-]{1,64}){2,3}$/, "Must name set-aside data"),
  ),
  text: v.string("Must be text"),
});

const ProfileSchema = v.object({
  ...mapFields(PROFILE_FIELDS, ({ schema, initial }) =>
    initial === undefined
      ? asStored(schema)
      : v.optional(asStored(schema), initial),
  ),
  id: IdSchema,
  createdAt: InstantSchema,
  pastGoals: v.nullish(pastGoalsSchema(Infinity), []),
  editedAt: EditTimesSchema,
});

const BackupSchema = v.object({
  exportedAt: InstantSchema,
  profiles: listSchema(ProfileSchema, 100),
  presets: v.array(
    v.object(mapFields(PresetSchema.entries, asStored)),
    NOT_A_LIST,
  ),
  settings: v.nullish(
    v.object({
      ...allOptional(SETTINGS_ENTRIES),
      editedAt: EditTimesSchema,
    }),
    {},
  ),
  soloLogs: v.nullish(v.array(SoloLogSchema, NOT_A_LIST), []),
  setAside: v.nullish(v.array(SetAsideSchema, NOT_A_LIST), []),
  sessions: v.custom(Array.isArray, NOT_A_LIST),
  events: v.array(v.looseObject({ sessionId: IdSchema }), NOT_A_LIST),
});

// Engines word their JSON errors differently, so the braces are counted.
function isCutShort(json) {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index++) {
    const character = json[index];
    if (character === "\\") index++;
    else if (character === '"') isInString = !isInString;
    else if (!isInString && character === "{") depth++;
    else if (!isInString && character === "}") depth--;
  }
  return json.startsWith("{") && depth > 0;
}

function parseJson(text) {
  // Trimming takes a byte order mark too.
  const json = text.trim();
  if (!json) throw new BackupError("The file is empty.");
  try {
    return JSON.parse(json);
  } catch {
    throw new BackupError(
      isCutShort(json)
        ? "The file is cut short. Copy or download it again."
        : "The file is not JSON in UTF-8. Choose one made with Back up, or open a CSV with Import.",
    );
  }
}

function checkKind(file) {
  if (file?.format !== BACKUP_FORMAT) {
    throw new BackupError(
      `This is not a Focus Camp backup: its format isn’t “${BACKUP_FORMAT}”.`,
    );
  }
  if (Number.isInteger(file.version) && file.version > BACKUP_VERSION) {
    throw new BackupError(
      `It is from a newer version of Focus Camp (backup version ${file.version}). Update the app, then try again.`,
    );
  }
  if (!Number.isInteger(file.version) || file.version < 1)
    throw new BackupError(`version: Must be the number ${BACKUP_VERSION}`);
}

/**
 * Checks a whole backup and gives { exportedAt, profile, presets, settings,
 * sessions, soloLogs, setAside }, or throws a BackupError. Sessions without a zone take `timeZone`.
 * In a long file, `onProgress(fraction)` is awaited now and then.
 */
export async function readBackup(text, { timeZone, onProgress }) {
  const file = parseJson(text);
  checkKind(file);
  if (text.includes(UNDECODABLE)) {
    throw new BackupError(
      "Some of its letters can’t be read. Save the file as UTF-8.",
    );
  }
  const migrated = BACKUP_MIGRATIONS.slice(file.version - 1).reduce(
    (older, step) => step(older),
    file,
  );
  const { output, issues } = v.safeParse(BackupSchema, migrated, {
    abortEarly: true,
  });
  if (issues) throw new BackupError(describeIssues(issues));
  const { exportedAt, profiles, presets, settings, soloLogs } = output;
  const sessions = await readSessions(output, { timeZone, onProgress });
  const setAside = output.setAside.filter(belongsInBackup);
  return {
    exportedAt,
    profile: profiles[0],
    presets,
    settings,
    sessions,
    soloLogs,
    setAside,
  };
}
