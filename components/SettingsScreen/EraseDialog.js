import { useUnsyncedCount } from "../../hooks/SettingsScreen/useUnsyncedCount";
import { useAccountStore } from "../../stores/account/accountStore";
import { erase } from "../../stores/backup/eraseLocalData";
import ConfirmDialog from "../../ui/ConfirmDialog";
import Words from "../../ui/Words";
import { formatCount } from "../../utils/format";
import LooseEnds from "./LooseEnds";

function existNowhereElse(count, noun) {
  return `${formatCount(count, noun)} ${count === 1 ? "exists" : "exist"} nowhere else, unless you have made a backup.`;
}

function describeLogLoss(count) {
  if (count === null)
    return "Meadow logs exist nowhere else, and will be lost.";
  return existNowhereElse(count, "meadow log");
}

function describeLoss(count) {
  if (count === null) return "Sessions that no account has will be lost.";
  if (count === 0) return "No session will be lost.";
  return existNowhereElse(count, "session");
}

/** A count is null if storage couldn't tell. */
export default function EraseDialog({ unsyncedCount, logCount, onClose }) {
  const isSignedIn = useAccountStore(({ accountId }) => accountId !== null);
  const sessionCount = useUnsyncedCount(unsyncedCount);
  const aboutAccount = isSignedIn
    ? " You will be signed out. Your account keeps what it has, and signing in brings that back."
    : "";
  return (
    <ConfirmDialog
      icon="trash"
      title="Erase everything on this phone?"
      message={`Your sessions, profile, presets and settings will be removed.${aboutAccount}`}
      label="Erase local data"
      isDangerous
      onConfirm={() => {
        erase();
        onClose();
      }}
      onClose={onClose}
    >
      <Words kind="strong" isCentered>
        {describeLoss(sessionCount)}
      </Words>
      {logCount !== 0 && (
        <Words kind="strong" isCentered>
          {describeLogLoss(logCount)}
        </Words>
      )}
      <LooseEnds fate="Whatever can’t be sent now is lost." />
    </ConfirmDialog>
  );
}
