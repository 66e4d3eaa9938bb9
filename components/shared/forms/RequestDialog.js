import { useRequest } from "../../../hooks/shared/useRequest";
import ConfirmDialog from "../../../ui/ConfirmDialog";
import Problem from "../../../ui/Problem";

/** A confirmation that closes when `onConfirm` succeeds, and shows why if it doesn't. */
export default function RequestDialog({
  onConfirm,
  onClose,
  children,
  ...props
}) {
  const request = useRequest(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <ConfirmDialog
      isBusy={request.isBusy}
      onConfirm={request.run}
      onClose={onClose}
      {...props}
    >
      {children}
      <Problem isCentered>{request.problem}</Problem>
    </ConfirmDialog>
  );
}
