import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import ConfirmDialog from "../../../ui/ConfirmDialog";

const WAYS_BACK = ["GO_BACK", "POP"];

/** Asks before going back loses what was typed. */
export default function UnsavedGuard({ isEdited }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);

  usePreventRemove(isEdited, ({ data: { action } }) => {
    if (WAYS_BACK.includes(action.type)) setLeaving(action);
    else navigation.dispatch(action);
  });

  function discard() {
    setLeaving(null);
    navigation.dispatch(leaving);
  }

  if (!leaving) return null;
  return (
    <ConfirmDialog
      icon="create"
      label="Discard"
      title="Discard your changes?"
      message="What you typed hasn’t been saved."
      isDangerous
      onConfirm={discard}
      onClose={() => setLeaving(null)}
    />
  );
}
