import Button from "./Button";
import Dialog from "./Dialog";

/** A question with Cancel and one action, whose `label` repeats the button that asked. */
export default function ConfirmDialog({
  label,
  text,
  isDangerous,
  isBusy,
  onConfirm,
  onClose,
  ...props
}) {
  return (
    <Dialog
      tone={isDangerous ? "danger" : "focus"}
      onClose={onClose}
      buttons={[
        <Button key="cancel" label="Cancel" onPress={onClose} />,
        <Button
          key="confirm"
          label={label}
          text={text}
          look={isDangerous ? "danger" : "main"}
          isBusy={isBusy}
          onPress={onConfirm}
        />,
      ]}
      {...props}
    />
  );
}
