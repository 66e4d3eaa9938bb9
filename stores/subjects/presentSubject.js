// The subject that new sessions take. It is all that Start needs of subjects.
import { startOf } from "../../rules/sessions/session";
import { editTimeOf } from "../../rules/storage/editTimes";
import { withSubject } from "../../rules/subjects/subject";
import { offeredName } from "../../rules/subjects/subjectList";
import { usePreferencesStore } from "../settings/preferencesStore";
import { useProfileStore } from "../settings/profileStore";

/** A new session with the present subject. One that inherits its subject keeps it, unless another was `chosenSince`. */
export function withPresentSubject(session, chosenSince = 0) {
  const preferences = usePreferencesStore.getState();
  if (editTimeOf(preferences, "subject") < chosenSince) return session;
  const { subjectList } = useProfileStore.getState();
  const subject = offeredName(subjectList, preferences.subject);
  return withSubject(session, subject, startOf(session));
}
