import { useSubjectField } from "../../hooks/shared/useSubjectField";
import { SubjectSchema } from "../../rules/subjects/subject";
import { addSubjects } from "../../stores/subjects/subjectsStore";
import Button from "../../ui/Button";
import TextField from "../../ui/TextField";

export default function NewSubject({ onAdded }) {
  const { props, read } = useSubjectField(SubjectSchema);

  function add() {
    const name = read();
    if (name) onAdded(addSubjects([name])[0]);
  }

  return (
    <>
      <TextField
        label="New subject"
        placeholder="Maths, thesis, a client…"
        returnKeyType="done"
        onSubmitEditing={add}
        {...props}
      />
      <Button label="Add subject" icon="add" onPress={add} />
    </>
  );
}
