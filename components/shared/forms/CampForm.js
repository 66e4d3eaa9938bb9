import { useState } from "react";
import { StyleSheet } from "react-native";
import * as v from "valibot";

import { useForm } from "../../../hooks/shared/useForm";
import {
  CAMP_NAME_LIMITS,
  CampFieldsSchema,
  CAP_LIMITS,
  DESCRIPTION_LIMITS,
  isTurningPrivate,
  PURPOSE_LIMITS,
} from "../../../rules/camps/camp";
import { readTypedNumber } from "../../../rules/input/fields";
import Button from "../../../ui/Button";
import Problem from "../../../ui/Problem";
import Stack from "../../../ui/Stack";
import SwitchRow from "../../../ui/SwitchRow";
import TextField from "../../../ui/TextField";
import Confirmation from "../notices/Confirmation";
import UnsavedGuard from "./UnsavedGuard";

const TypedCampSchema = v.object({
  ...CampFieldsSchema.entries,
  memberCap: v.pipe(
    v.string(),
    v.transform(readTypedNumber),
    CampFieldsSchema.entries.memberCap,
  ),
});

function describeAccess(values, camp) {
  if (values.isPublic) return "Anyone can find it in search and join.";
  const rule = "Private: out of search, and joined by invitation.";
  return camp.id && isTurningPrivate(values, camp)
    ? `${rule} Saving replaces its code, so links shared so far stop working.`
    : rule;
}

/** A camp's settings, with a button named `label` that hands them to `onSubmit`. */
export default function CampForm({ camp, label, isReadOnly, onSubmit }) {
  const form = useForm({ ...camp, memberCap: String(camp.memberCap) });
  const [hasSaved, setHasSaved] = useState(false);

  async function send(fields) {
    setHasSaved(false);
    await onSubmit(fields);
    form.reset();
    setHasSaved(true);
  }

  const readOnly = isReadOnly || form.isBusy;
  return (
    <Stack>
      <TextField
        label="Name"
        readOnly={readOnly}
        {...form.field("name", CAMP_NAME_LIMITS)}
      />
      <TextField
        label="Purpose"
        placeholder="What members work towards"
        readOnly={readOnly}
        {...form.field("purpose", PURPOSE_LIMITS)}
      />
      <TextField
        label="Description"
        multiline
        readOnly={readOnly}
        style={styles.description}
        {...form.field("description", DESCRIPTION_LIMITS)}
      />
      <TextField
        label="Member cap"
        inputMode="numeric"
        readOnly={readOnly}
        {...form.field("memberCap")}
        counter={`${CAP_LIMITS.min}–${CAP_LIMITS.max}`}
      />
      <SwitchRow
        label="Public"
        detail={describeAccess(form.values, camp)}
        value={form.values.isPublic}
        isDisabled={readOnly}
        onChange={(isPublic) => form.change("isPublic", isPublic)}
      />
      <Problem>
        {form.problem ?? (form.hasFieldErrors && "Check the marked fields")}
      </Problem>
      {!isReadOnly && (
        <Button
          label={label}
          look="main"
          isBusy={form.isBusy}
          onPress={() => form.submit(TypedCampSchema, send)}
        />
      )}
      <Confirmation isCentered>
        {hasSaved && !form.isEdited && "Saved"}
      </Confirmation>
      <UnsavedGuard isEdited={form.isEdited && !isReadOnly} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  description: { minHeight: 96, textAlignVertical: "top" },
});
