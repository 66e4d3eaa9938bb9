import { useState } from "react";

import { useForm } from "../../hooks/shared/useForm";
import { NOTE_LIMITS, REPORT_REASONS, ReportSchema } from "../../rules/report";
import { sendReport } from "../../stores/online/safety";
import Choice from "../../ui/Choice";
import ConfirmDialog from "../../ui/ConfirmDialog";
import Problem from "../../ui/Problem";
import TextField from "../../ui/TextField";
import NoteDialog from "./NoteDialog";

const REASON_NAMES = { spam: "Spam", abuse: "Abuse", other: "Other" };
const REASONS = REPORT_REASONS.map((value) => ({
  value,
  label: REASON_NAMES[value],
}));

/** `target` is a report's { targetType, targetId, targetUserId? }. */
export default function ReportDialog({ label, title, target, onClose }) {
  const form = useForm({ ...target, reason: REASONS[0].value, note: "" });
  const [isSent, setIsSent] = useState(false);

  async function send({ reason, note }) {
    await sendReport({ ...target, reason, note });
    setIsSent(true);
  }

  if (isSent) {
    return (
      <NoteDialog
        icon="checkmark"
        tone="goal"
        title="Report sent"
        message="Thank you for looking after the camp."
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      icon="flag"
      label={label}
      text="Report"
      title={title}
      message="A moderator gets a copy of the text. Nobody else learns who reported it."
      isDangerous
      isBusy={form.isBusy}
      onConfirm={() => form.submit(ReportSchema, send)}
      onClose={onClose}
    >
      <Choice
        label="Reason"
        options={REASONS}
        value={form.values.reason}
        onChange={(reason) => form.change("reason", reason)}
      />
      <TextField
        label="Note (optional)"
        multiline
        {...form.field("note", NOTE_LIMITS)}
      />
      <Problem isCentered>{form.problem}</Problem>
    </ConfirmDialog>
  );
}
