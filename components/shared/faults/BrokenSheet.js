import { closeSheet } from "../../../stores/navigation/navigationStore";
import Button from "../../../ui/Button";
import Dialog from "../../../ui/Dialog";
import { FAULT_WORDS } from "./faultWords";

/** A dialog, since the sheet's own frame may be what broke. */
export default function BrokenSheet({ resetErrorBoundary }) {
  return (
    <Dialog
      {...FAULT_WORDS}
      onClose={closeSheet}
      buttons={[
        <Button key="close" label="Close" onPress={closeSheet} />,
        <Button
          key="retry"
          label="Try again"
          look="main"
          onPress={() => resetErrorBoundary()}
        />,
      ]}
    />
  );
}
