import { eraseLocalData } from "../../stores/backup/eraseLocalData";
import RequestDialog from "../shared/forms/RequestDialog";

const TITLE = "You are signed out";
const DOUBT =
  "Your account may be deleted already, but the server didn’t confirm it.";

/** The next step for a member who was signed out while deleting the account. */
export default function UnconfirmedDeletionDialog({
  offersErase,
  onErased,
  onSignIn,
  onClose,
}) {
  async function erase() {
    await eraseLocalData();
    onErased(
      "Local data erased. If you can’t sign in, the account is deleted too.",
    );
  }

  return offersErase ? (
    <RequestDialog
      icon="trash"
      title={TITLE}
      message={`${DOUBT} Erase your records from this phone now?`}
      label="Erase local data"
      isDangerous
      onConfirm={erase}
      onClose={onClose}
    />
  ) : (
    <RequestDialog
      icon="log-out"
      title={TITLE}
      message={`${DOUBT} Try signing in to check. Your records are still on this phone.`}
      label="Sign in"
      onConfirm={onSignIn}
      onClose={onClose}
    />
  );
}
