import * as v from "valibot";

import { PROFILE_FIELD_NAMES } from "../account/profile.js";
import { DateSchema } from "../input/fields.js";
import { nearestInstant } from "../input/nearestInstant.js";
import { lastEvent, startOf } from "../sessions/session.js";
import { toExchangedSession } from "../sessions/sessionExchange.js";
import { SESSION_FIELDS } from "../sessions/sessionFields.js";
import { SETTINGS_ENTRIES } from "../settings/settings.js";
import { isoEditTimes } from "../storage/editTimes.js";
import { monthOf } from "../storage/sessionShelves.js";
import { belongsInBackup, setAsideName } from "../storage/setAside.js";
import { PREFERENCES, shelfDocument } from "../storage/storedData.js";
import { encodeDocument } from "../storage/storedText.js";
import { toIsoTime } from "../time/units.js";
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupError,
  MOST_BACKUP_BYTES,
  UNDECODABLE,
} from "./format.js";

const MOST_BYTES_PER_CODE_UNIT = 3;
const TIME_FIELDS = Object.keys(SESSION_FIELDS).filter(
  (name) => SESSION_FIELDS[name].isTime,
);

// Written plainly, the undecodable character would be taken for damage.
function asJson(value) {
  return JSON.stringify(value).replaceAll(UNDECODABLE, "\\ufffd");
}

function datedFields(document, names, datedPaths = names) {
  return {
    ...Object.fromEntries(names.map((name) => [name, document[name]])),
    editedAt: isoEditTimes(document, datedPaths),
  };
}

function hasReadableTimes(session) {
  return [
    startOf(session),
    lastEvent(session).at,
    ...TIME_FIELDS.map((name) => session[name]),
  ].every((time) => time == null || time === nearestInstant(time));
}

function asSetAside(session) {
  const shelf = shelfDocument(monthOf(session));
  return {
    name: setAsideName(shelf.name, session.id.replace(/[.:]/g, "-")),
    text: encodeDocument(shelf, { sessions: [session] }),
  };
}

/**
 * Sessions as a part of a backup. A long history is written a part at a time.
 * One from a wildly wrong clock would spoil the file, so it travels as stored text.
 */
export function backupPart(sessions) {
  const exchanged = sessions.filter(hasReadableTimes).map(toExchangedSession);
  const lines = (records) => records.map(asJson);
  return {
    sessions: lines(exchanged.map(({ events, ...session }) => session)),
    events: lines(exchanged.flatMap(({ events }) => events)),
    setAside: sessions.filter((one) => !hasReadableTimes(one)).map(asSetAside),
  };
}

/** The text of a backup, with a line for each session and event. It holds nothing of the account. */
export function writeBackup({
  profile,
  preferences,
  parts,
  soloLogs = [],
  setAside = [],
  now,
}) {
  const settingNames = Object.keys(SETTINGS_ENTRIES);
  const head = asJson({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: toIsoTime(nearestInstant(now)),
    profiles: [
      {
        id: profile.id,
        createdAt: toIsoTime(nearestInstant(profile.createdAt)),
        pastGoals: profile.pastGoals.filter(({ until }) =>
          v.is(DateSchema, until),
        ),
        ...datedFields(profile, PROFILE_FIELD_NAMES),
      },
    ],
    presets: preferences.presets,
    settings: datedFields(preferences, settingNames, PREFERENCES.datedPaths),
    soloLogs,
    setAside: [
      ...setAside.filter(belongsInBackup),
      ...parts.flatMap((part) => part.setAside),
    ],
  });
  const linesOf = (name) => parts.flatMap((part) => part[name]);
  const [sessions, events] = [linesOf("sessions"), linesOf("events")];
  const bytes = [...sessions, ...events].reduce(
    (sum, line) => sum + line.length + ",\n".length,
    head.length * MOST_BYTES_PER_CODE_UNIT,
  );
  if (bytes > MOST_BACKUP_BYTES)
    throw new BackupError("There is too much for one file. Export as CSV.");
  const list = (name, lines) => `"${name}":[\n${lines.join(",\n")}\n]`;
  return `${head.slice(0, -1)},\n${list("sessions", sessions)},\n${list("events", events)}}\n`;
}
