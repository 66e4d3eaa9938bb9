import { PROFILE_FIELD_NAMES } from "../account/profile.js";
import { toExchangedSession } from "../sessions/sessionExchange.js";
import { SETTINGS_ENTRIES } from "../settings/settings.js";
import { editTimeOf } from "../storage/editTimes.js";
import { belongsInBackup } from "../storage/setAside.js";
import { PREFERENCES } from "../storage/storedData.js";
import { toIsoTime } from "../time/units.js";
import { BACKUP_FORMAT, BACKUP_VERSION, UNDECODABLE } from "./format.js";

function datedFields(document, names, datedPaths = names) {
  const edited = datedPaths.filter((path) => editTimeOf(document, path));
  return {
    ...Object.fromEntries(names.map((name) => [name, document[name]])),
    editedAt: Object.fromEntries(
      edited.map((path) => [path, toIsoTime(editTimeOf(document, path))]),
    ),
  };
}

/** Sessions as a part of a backup. A long history is written a part at a time. */
export function backupPart(sessions) {
  const exchanged = sessions.map(toExchangedSession);
  const lines = (records) => records.map((record) => JSON.stringify(record));
  return {
    sessions: lines(exchanged.map(({ events, ...session }) => session)),
    events: lines(exchanged.flatMap(({ events }) => events)),
  };
}

/** The text of a backup, with a line for each session and event. It holds nothing of the account. */
export function writeBackup({
  profile,
  preferences,
  parts,
  setAside = [],
  now,
}) {
  const settingNames = Object.keys(SETTINGS_ENTRIES);
  const head = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: toIsoTime(now),
    profiles: [
      {
        id: profile.id,
        createdAt: toIsoTime(profile.createdAt),
        pastGoals: profile.pastGoals,
        ...datedFields(profile, PROFILE_FIELD_NAMES),
      },
    ],
    presets: preferences.presets,
    settings: datedFields(preferences, settingNames, PREFERENCES.datedPaths),
    setAside: setAside.filter(belongsInBackup),
    // Written plainly, this character would be taken for damage.
  }).replaceAll(UNDECODABLE, "\\ufffd");
  const list = (name) =>
    `"${name}":[\n${parts.flatMap((part) => part[name]).join(",\n")}\n]`;
  return `${head.slice(0, -1)},\n${list("sessions")},\n${list("events")}}\n`;
}
