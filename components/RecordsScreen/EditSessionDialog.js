import isEqual from "fast-deep-equal";

import { useSessionDraft } from "../../hooks/RecordsScreen/useSessionDraft";
import { useSubjectField } from "../../hooks/shared/useSubjectField";
import { useSubjectFinder } from "../../hooks/shared/useSubjects";
import { isFinished } from "../../rules/sessions/session";
import { timesOf } from "../../rules/sessions/sessionTimes";
import { SessionSubjectSchema } from "../../rules/subjects/subject";
import { useHistoryStore } from "../../stores/sessions/historyStore";
import {
  changeTimes,
  deleteSession,
  restoreSession,
  selectLatestVersion,
} from "../../stores/sessions/recordsStore";
import {
  addSubjects,
  changeSubjectOf,
} from "../../stores/subjects/subjectsStore";
import Button from "../../ui/Button";
import ConfirmDialog from "../../ui/ConfirmDialog";
import SubjectField from "./SubjectField";
import TimeFields from "./TimeFields";

export default function EditSessionDialog({ session: opened, onClose }) {
  const session = useHistoryStore((history) =>
    selectLatestVersion(history, opened),
  );
  const draft = useSessionDraft(session);
  const firstSubject = useSubjectFinder()(opened.subject).name;
  const subjectField = useSubjectField(
    SessionSubjectSchema,
    firstSubject ?? "",
  );

  const isLeftOpen = !isFinished(session) && !draft.mayRunOn;

  function save() {
    const subject = subjectField.read();
    const hasNewSubject = subject !== firstSubject;
    // Saving is how a session that another device left open gets its end.
    const areTimesMeant = draft.isTouched || (isLeftOpen && !hasNewSubject);
    const times = areTimesMeant && draft.check();
    if (subject === undefined || times === null) return;
    if (hasNewSubject)
      changeSubjectOf(session, subject && addSubjects([subject])[0]);
    const isSame = isFinished(session) && isEqual(times, timesOf(session));
    if (times && !isSame) changeTimes(session, times);
    onClose();
  }

  function remove() {
    deleteSession(session);
    onClose();
  }

  // An edit would be lost with it. What was typed waits here meanwhile.
  if (session.deletedAt)
    return (
      <ConfirmDialog
        icon="trash-outline"
        title="Deleted on another device"
        message="To change this session, bring it back first."
        label="Bring back"
        onConfirm={() => restoreSession(session)}
        onClose={onClose}
      />
    );

  return (
    <ConfirmDialog
      title="Edit session"
      message={
        (draft.mayRunOn && "It runs on unless you type an end.") ||
        (isLeftOpen && "Saving its times finishes it.")
      }
      label="Save"
      onConfirm={save}
      onClose={onClose}
    >
      <SubjectField {...subjectField.props} onSubmitEditing={save} />
      <TimeFields draft={draft} onSubmit={save}>
        <Button
          label="Delete session"
          text="Delete"
          look="danger"
          onPress={remove}
        />
      </TimeFields>
    </ConfirmDialog>
  );
}
