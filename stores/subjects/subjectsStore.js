// What a member can do with subjects. The list is in the profile, the present one in the preferences.
import { subjectKey, withSubject } from "../../rules/subjects/subject";
import {
  entryNamed,
  offeredName,
  readSubjectList,
  withSubjectAdded,
  withSubjectPutAway,
  withSubjectRenamed,
  writeSubjectList,
} from "../../rules/subjects/subjectList";
import { saveSessions } from "../sessions/historyStore";
import { latestVersion } from "../sessions/recordsStore";
import { storedPreferences } from "../settings/preferencesStore";
import { editProfile, useProfileStore } from "../settings/profileStore";
import { readClock } from "../timer/clockStore";
import { currentSession } from "../timer/timerStore";

export function listedSubjects() {
  return readSubjectList(useProfileStore.getState().subjectList);
}

function changeList(edit) {
  return editProfile({ subjectList: writeSubjectList(edit(listedSubjects())) });
}

function remember(subject) {
  return storedPreferences.change(() => ({ subject }));
}

function isPresent(name) {
  const present = offeredName(
    useProfileStore.getState().subjectList,
    storedPreferences.useStore.getState().subject,
  );
  return subjectKey(present) === subjectKey(name);
}

/** Lists subjects, or brings them back, and gives each one's name as it is spelt there. */
export function addSubjects(names) {
  changeList((entries) => names.reduce(withSubjectAdded, entries));
  const entries = listedSubjects();
  return names.map((name) => entryNamed(entries, name)?.name ?? name);
}

/** Gives a running or past session a subject, or null for none. */
export function changeSubjectOf(session, name) {
  const held = latestVersion(session);
  const changed = withSubject(held, name, readClock().now);
  if (changed !== held) return saveSessions([changed]);
}

/** Makes a subject, or null, that of the running session and of those to come. */
export function chooseSubject(name) {
  if (currentSession()) changeSubjectOf(currentSession(), name);
  return remember(name);
}

/** The new name shows everywhere at once, and renaming.js then writes it into the sessions. */
export function renameSubject(name, newName) {
  const wasPresent = isPresent(name);
  const storing = changeList((entries) =>
    withSubjectRenamed(entries, name, newName),
  );
  return wasPresent ? remember(newName) : storing;
}

/** Stops offering a subject. Its sessions keep it. */
export function putSubjectAway(name) {
  if (isPresent(name)) remember(null);
  return changeList((entries) => withSubjectPutAway(entries, name));
}
