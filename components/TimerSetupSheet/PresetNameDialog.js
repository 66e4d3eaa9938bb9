import { useState } from "react";
import * as v from "valibot";

import { freeLabelSchema } from "../../rules/timer/timerSetup";
import ConfirmDialog from "../../ui/ConfirmDialog";
import TextField from "../../ui/TextField";

export default function PresetNameDialog({
  label,
  firstName,
  others,
  onName,
  onClose,
  ...props
}) {
  const [name, setName] = useState(firstName);
  const [error, setError] = useState(null);

  function submit() {
    const { issues, output } = v.safeParse(freeLabelSchema(others), name);
    if (issues) return setError(issues[0].message);
    onName(output);
    onClose();
  }

  return (
    <ConfirmDialog
      icon="bookmark"
      label={label}
      onConfirm={submit}
      onClose={onClose}
      {...props}
    >
      <TextField
        label="Preset name"
        value={name}
        error={error}
        autoFocus
        selectTextOnFocus
        onChangeText={(text) => {
          setName(text);
          setError(null);
        }}
        onSubmitEditing={submit}
      />
    </ConfirmDialog>
  );
}
