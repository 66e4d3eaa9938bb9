import { useState } from "react";
import { View } from "react-native";

import { useEndDraft } from "../../hooks/RecordsScreen/useEndDraft";
import { useSessionTimes } from "../../hooks/RecordsScreen/useSessionTimes";
import { useSubjectField } from "../../hooks/shared/useSubjectField";
import { useSubjectFinder } from "../../hooks/shared/useSubjects";
import { endOf, focusTimeWithEnd, startOf } from "../../rules/sessions/session";
import { SessionSubjectSchema } from "../../rules/subjects/subject";
import { dayAt } from "../../rules/time/memberDay";
import { useHistoryStore } from "../../stores/sessions/historyStore";
import {
  changeEnd,
  deleteSession,
  selectLatestVersion,
} from "../../stores/sessions/recordsStore";
import {
  addSubjects,
  changeSubjectOf,
} from "../../stores/subjects/subjectsStore";
import { useClockStore } from "../../stores/timer/clockStore";
import Button from "../../ui/Button";
import ConfirmDialog from "../../ui/ConfirmDialog";
import TextField from "../../ui/TextField";
import Words from "../../ui/Words";
import { nameOfDay } from "../../utils/dayNames";
import { formatSessionLength } from "../../utils/format";
import Pager from "./Pager";
import SubjectField from "./SubjectField";

export default function EditSessionDialog({ session: opened, onClose }) {
  const session = useHistoryStore((history) =>
    selectLatestVersion(history, opened),
  );
  const today = useClockStore((clock) => clock.today);
  const { clock, place, range } = useSessionTimes(session);
  const draft = useEndDraft(session);
  const firstSubject = useSubjectFinder()(opened.subject).name;
  const subjectField = useSubjectField(
    SessionSubjectSchema,
    firstSubject ?? "",
  );
  // A half-typed time isn't a mistake yet, so it gets only a hint until Save.
  const [isChecked, setIsChecked] = useState(false);
  const { endAt } = draft;
  const start = startOf(session);
  const startDay = nameOfDay(dayAt(start, session), today);

  function save() {
    setIsChecked(true);
    const subject = subjectField.read();
    const hasNewSubject = subject !== firstSubject;
    // Giving a running session a subject leaves it running.
    const isEndMeant = draft.isTouched || !hasNewSubject;
    if (subject === undefined || (isEndMeant && endAt === null)) return;
    if (hasNewSubject)
      changeSubjectOf(session, subject && addSubjects([subject])[0]);
    if (isEndMeant && endAt !== endOf(session)) changeEnd(session, endAt);
    onClose();
  }

  function remove() {
    deleteSession(session);
    onClose();
  }

  return (
    <ConfirmDialog
      icon="pencil"
      title="Edit session"
      message={`Started: ${startDay}, ${clock(start)}${place}${endOf(session) ? "" : ". Saving an end finishes it."}`}
      label="Save"
      onConfirm={save}
      onClose={onClose}
    >
      <SubjectField {...subjectField.props} onSubmitEditing={save} />
      <View>
        <Words kind="small">End date</Words>
        <Pager
          title={nameOfDay(draft.date, today)}
          unit="end date"
          testID="end-date"
          onEarlier={draft.showEarlier}
          onLater={draft.showLater}
        />
        <TextField
          label="End time"
          value={draft.text}
          error={isChecked && draft.problem}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          maxLength={24}
          selectTextOnFocus
          onChangeText={draft.type}
          onSubmitEditing={save}
        />
      </View>
      {!(isChecked && draft.problem) && (
        <Words kind="small" isCentered aria-live="polite" testID="end-preview">
          {endAt === null
            ? draft.problem
            : `${range(endAt)}: ${formatSessionLength(focusTimeWithEnd(session, endAt))} of focus`}
        </Words>
      )}
      <Button
        label="Delete session"
        icon="trash-outline"
        look="danger"
        onPress={remove}
      />
    </ConfirmDialog>
  );
}
