import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import { useAskBeforeClosing } from "../../../hooks/shared/useAskBeforeClosing";
import ConfirmDialog from "../../../ui/ConfirmDialog";

const WAYS_BACK = ["GO_BACK", "POP"];

/** Asks before going back or closing the page loses what was typed. A form with `onDiscard` stores it, so closing loses nothing. */
export default function UnsavedGuard({ isEdited, onDiscard }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);

  useAskBeforeClosing(isEdited && !onDiscard);
  usePreventRemove(isEdited, ({ data: { action } }) => {
    if (WAYS_BACK.includes(action.type)) setLeaving(action);
    else navigation.dispatch(action);
  });

  function discard() {
    setLeaving(null);
    onDiscard?.();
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
