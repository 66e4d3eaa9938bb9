import { useSubjectField } from "../../hooks/shared/useSubjectField";
import { SubjectSchema } from "../../rules/subjects/subject";
import { entryNamed } from "../../rules/subjects/subjectList";
import {
  putSubjectAway,
  renameSubject,
} from "../../stores/subjects/subjectsStore";
import Button from "../../ui/Button";
import ConfirmDialog from "../../ui/ConfirmDialog";
import TextField from "../../ui/TextField";
import Words from "../../ui/Words";

/** Renames a subject or puts it away. Given the name of one of the `others`, it says so and joins them. */
export default function EditSubjectDialog({ name, others, onClose }) {
  const { props, read } = useSubjectField(SubjectSchema, name);
  const joined = entryNamed(others, props.value);

  function rename() {
    const newName = read();
    if (!newName) return;
    if (newName !== name) renameSubject(name, joined?.name ?? newName);
    onClose();
  }

  function putAway() {
    putSubjectAway(name);
    onClose();
  }

  return (
    <ConfirmDialog
      icon="pricetag"
      title="Edit subject"
      message="A new name shows on all of its sessions. Put away, it leaves this list and stays in Records."
      label={joined ? "Merge" : "Rename"}
      onConfirm={rename}
      onClose={onClose}
    >
      <TextField
        label="Name"
        selectTextOnFocus
        onSubmitEditing={rename}
        {...props}
      />
      {joined && (
        <Words kind="small" isCentered aria-live="polite">
          {`You already have “${joined.name}”. Merging moves these sessions to it, and can’t be undone.`}
        </Words>
      )}
      <Button label="Put away" icon="archive-outline" onPress={putAway} />
    </ConfirmDialog>
  );
}
