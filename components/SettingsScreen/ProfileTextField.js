import { useEffect, useState } from "react";
import * as v from "valibot";

import { ProfileFieldsSchema } from "../../rules/account/profile";
import { visibleLength } from "../../rules/input/text";
import { useMemberStore } from "../../stores/account/memberStore";
import {
  keepProfileDraft,
  keptProfileDraft,
} from "../../stores/settings/profileDrafts";
import {
  editProfile,
  useProfileStore,
} from "../../stores/settings/profileStore";
import TextField from "../../ui/TextField";

function wouldLoseWords(draft) {
  return Boolean(draft?.problem) && visibleLength(draft.text) > 0;
}

/**
 * A field of the profile, saved as it is typed. While the text isn't allowed,
 * the old value stands, and `onUnsaved(true)` says that leaving would lose words.
 */
export default function ProfileTextField({
  name,
  limits,
  onUnsaved,
  ...props
}) {
  const value = useProfileStore((profile) => profile[name]);
  const refusal = useMemberStore(({ refusedFields }) => refusedFields[name]);
  const [typed, setTyped] = useState(() => keptProfileDraft(name));
  // A change from elsewhere, such as a restore, replaces what was typed.
  const draft = typed?.valueAfter === value ? typed : null;
  const text = draft?.text ?? value;
  const isUnsaved = wouldLoseWords(draft);
  useEffect(() => onUnsaved(isUnsaved), [onUnsaved, isUnsaved]);

  function type(newText) {
    const { output, issues } = v.safeParse(
      ProfileFieldsSchema.entries[name],
      newText,
    );
    const valueBefore = draft?.valueBefore ?? value;
    const valueAfter = issues ? valueBefore : output;
    const problem = issues?.[0].message;
    const newDraft = { text: newText, problem, valueBefore, valueAfter };
    setTyped(newDraft);
    keepProfileDraft(name, wouldLoseWords(newDraft) ? newDraft : null);
    if (valueAfter !== value) editProfile({ [name]: valueAfter });
  }

  const refusalWords =
    refusal?.value === value &&
    `${refusal.message}. Others still see the one before.`;
  return (
    <TextField
      value={text}
      error={draft?.problem ?? refusalWords}
      counter={`${visibleLength(text)} / ${limits.max}`}
      onChangeText={type}
      onBlur={() => draft?.problem || setTyped(null)}
      {...props}
    />
  );
}
