import { useState } from "react";

import { useSessionDraft } from "../../hooks/RecordsScreen/useSessionDraft";
import { useSubjectField } from "../../hooks/shared/useSubjectField";
import { blankSession } from "../../rules/sessions/sessionDraft";
import { SessionSubjectSchema } from "../../rules/subjects/subject";
import { addSession } from "../../stores/sessions/recordsStore";
import { addSubjects } from "../../stores/subjects/subjectsStore";
import { readClock } from "../../stores/timer/clockStore";
import ConfirmDialog from "../../ui/ConfirmDialog";
import SubjectField from "./SubjectField";
import TimeFields from "./TimeFields";

/** It opens on a `date` and a `subject`, and gives `onAdded` the date that was chosen. */
export default function AddSessionDialog({ date, subject, onAdded, onClose }) {
  const [clock] = useState(() => readClock());
  const draft = useSessionDraft(blankSession(clock), {
    date: date < clock.today ? date : undefined,
    start: "",
    end: "",
  });
  const subjectField = useSubjectField(SessionSubjectSchema, subject ?? "");

  function add() {
    const [name, times] = [subjectField.read(), draft.check()];
    if (name === undefined || !times) return;
    addSession(times, name && addSubjects([name])[0]);
    onAdded(draft.day.date);
    onClose();
  }

  return (
    <ConfirmDialog
      title="Add session"
      label="Add session"
      text="Add"
      onConfirm={add}
      onClose={onClose}
    >
      <SubjectField {...subjectField.props} onSubmitEditing={add} />
      <TimeFields draft={draft} onSubmit={add} />
    </ConfirmDialog>
  );
}
