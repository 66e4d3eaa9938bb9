import { useState } from "react";

import { currentAccountId } from "../../stores/account/accountStore";
import { deleteAccount } from "../../stores/account/credentials";
import SwitchRow from "../../ui/SwitchRow";
import RequestDialog from "../shared/forms/RequestDialog";

export default function DeleteAccountDialog({ onDeleted, onClose }) {
  const [accountId] = useState(currentAccountId);
  const [erasesLocalData, setErasesLocalData] = useState(false);

  async function confirm() {
    await deleteAccount({ accountId, erasesLocalData });
    onDeleted(
      erasesLocalData
        ? "Account deleted. Local data erased"
        : "Account deleted. Your records are still on this phone.",
    );
  }

  return (
    <RequestDialog
      icon="trash"
      label="Delete account"
      title="Delete your account?"
      message="Your profile, membership, firewood, synced sessions and owner right leave the server for good. Camps that you own run on without an owner."
      isDangerous
      onConfirm={confirm}
      onClose={onClose}
    >
      <SwitchRow
        label="Also erase local data"
        detail={
          erasesLocalData
            ? "Your records will be gone from this phone too."
            : "Your records stay on this phone."
        }
        value={erasesLocalData}
        onChange={setErasesLocalData}
      />
    </RequestDialog>
  );
}
