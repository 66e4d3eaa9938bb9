import { useState } from "react";
import { View } from "react-native";

import { useEndDraft } from "../../hooks/RecordsScreen/useEndDraft";
import { useSessionTimes } from "../../hooks/RecordsScreen/useSessionTimes";
import { endOf, focusTimeWithEnd, startOf } from "../../rules/sessions/session";
import { dayAt } from "../../rules/time/memberDay";
import { useHistoryStore } from "../../stores/sessions/historyStore";
import {
  changeEnd,
  deleteSession,
  selectLatestVersion,
} from "../../stores/sessions/recordsStore";
import { useClockStore } from "../../stores/timer/clockStore";
import Button from "../../ui/Button";
import ConfirmDialog from "../../ui/ConfirmDialog";
import TextField from "../../ui/TextField";
import Words from "../../ui/Words";
import { nameOfDay } from "../../utils/dayNames";
import { formatSessionLength } from "../../utils/format";
import Pager from "./Pager";

export default function EditSessionDialog({ session: opened, onClose }) {
  const session = useHistoryStore((history) =>
    selectLatestVersion(history, opened),
  );
  const today = useClockStore((clock) => clock.today);
  const { clock, place, range } = useSessionTimes(session);
  const draft = useEndDraft(session);
  // A half-typed time isn't a mistake yet, so it gets only a hint until Save.
  const [isChecked, setIsChecked] = useState(false);
  const { endAt } = draft;
  const start = startOf(session);
  const startDay = nameOfDay(dayAt(start, session), today);

  function save() {
    setIsChecked(true);
    if (endAt === null) return;
    if (endAt !== endOf(session)) changeEnd(session, endAt);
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
