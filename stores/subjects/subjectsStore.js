// What a member can do with subjects. The list is in the profile, the present one in the preferences.
import { subjectKey, withSubject } from "../../rules/subjects/subject";
import {
  entryNamed,
  readSubjectList,
  withSubjectAdded,
  withSubjectPutAway,
  withSubjectRenamed,
} from "../../rules/subjects/subjectList";
import { editedSubjectList } from "../../rules/subjects/subjectMerge";
import { saveSessions } from "../sessions/historyStore";
import { latestVersion } from "../sessions/recordsStore";
import { storedPreferences } from "../settings/preferencesStore";
import { editProfile, useProfileStore } from "../settings/profileStore";
import { readClock } from "../timer/clockStore";
import { changeTimer, currentSession } from "../timer/timerStore";
import { presentSubject } from "./presentSubject";

export function listedSubjects() {
  return readSubjectList(useProfileStore.getState().subjectList);
}

function changeList(edit) {
  const held = useProfileStore.getState().subjectList;
  const subjectList = editedSubjectList(held, edit, readClock().now);
  return editProfile({ subjectList });
}

function remember(subject) {
  return storedPreferences.change(() => ({ subject }));
}

// A session that begins by itself takes its subject from the plan that is up next.
function makePresent(subject) {
  const { now } = readClock();
  changeTimer(({ upNext }) => ({
    upNext: upNext && withSubject(upNext, subject, now),
  }));
  return remember(subject);
}

function isPresent(name) {
  return subjectKey(presentSubject()) === subjectKey(name);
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
  return makePresent(name);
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
  if (isPresent(name)) makePresent(null);
  return changeList((entries) => withSubjectPutAway(entries, name));
}
