import Button from "../../ui/Button";
import Dialog from "../../ui/Dialog";

/** A dialog that only tells. */
export default function NoteDialog({ onClose, ...props }) {
  return (
    <Dialog
      buttons={[<Button key="ok" label="OK" onPress={onClose} />]}
      onClose={onClose}
      {...props}
    />
  );
}
