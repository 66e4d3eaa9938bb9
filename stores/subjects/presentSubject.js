// All that Start needs of subjects.
import { startOf } from "../../rules/sessions/session";
import { withSubject } from "../../rules/subjects/subject";
import { offeredName } from "../../rules/subjects/subjectList";
import { usePreferencesStore } from "../settings/preferencesStore";
import { useProfileStore } from "../settings/profileStore";

/** The subject that new sessions take, or null. */
export function presentSubject() {
  return offeredName(
    useProfileStore.getState().subjectList,
    usePreferencesStore.getState().subject,
  );
}

export function withPresentSubject(session) {
  return withSubject(session, presentSubject(), startOf(session));
}
