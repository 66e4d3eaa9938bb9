import { useState } from "react";

import { useForm } from "../../../hooks/shared/useForm";
import {
  NOTE_LIMITS,
  REPORT_REASONS,
  ReportSchema,
} from "../../../rules/safety/reports";
import { reportSender } from "../../../stores/camps/safety";
import Button from "../../../ui/Button";
import Choice from "../../../ui/Choice";
import Dialog from "../../../ui/Dialog";
import Problem from "../../../ui/Problem";
import TextField from "../../../ui/TextField";

const REASON_NAMES = { spam: "Spam", abuse: "Abuse", other: "Other" };
const REASONS = REPORT_REASONS.map((value) => ({
  value,
  label: REASON_NAMES[value],
}));

/** Each of `targets` is a report's { targetType, targetId or targetUserId }. Of several, one is chosen by its `label`. */
export default function ReportDialog({ label, title, targets, onClose }) {
  const [chosenType, setChosenType] = useState(targets[0].targetType);
  const target =
    targets.find(({ targetType }) => targetType === chosenType) ?? targets[0];
  const form = useForm({ ...target, reason: REASONS[0].value, note: "" });
  const [isSent, setIsSent] = useState(false);
  const [sendReport] = useState(reportSender);

  async function send(report) {
    await sendReport(report);
    setIsSent(true);
  }

  // Both steps are one Dialog, as iOS can't show a modal while another is leaving.
  if (isSent) {
    return (
      <Dialog
        icon="checkmark"
        tone="goal"
        title="Report sent"
        message="Thank you for looking after the camp."
        buttons={[<Button key="ok" label="OK" onPress={onClose} />]}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      icon="warning"
      tone="danger"
      title={title}
      message="A moderator gets a copy of the text. Nobody else learns who reported it."
      buttons={[
        <Button key="cancel" label="Cancel" onPress={onClose} />,
        <Button
          key="report"
          label={label}
          text="Report"
          look="danger"
          isBusy={form.isBusy}
          onPress={() => form.submit(ReportSchema, send)}
        />,
      ]}
      onClose={onClose}
    >
      {targets.length > 1 && (
        <Choice
          label="What to report"
          options={targets.map((each) => ({
            value: each.targetType,
            label: each.label,
          }))}
          value={target.targetType}
          onChange={setChosenType}
        />
      )}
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
    </Dialog>
  );
}
