import { useState } from "react";

import { useRequest } from "../../hooks/shared/useRequest";
import {
  currentAccountId,
  useAccountStore,
} from "../../stores/account/accountStore";
import {
  deleteAccount,
  leavesDeletionInDoubt,
} from "../../stores/account/credentials";
import ConfirmDialog from "../../ui/ConfirmDialog";
import Problem from "../../ui/Problem";
import SwitchRow from "../../ui/SwitchRow";
import UnconfirmedDeletionDialog from "./UnconfirmedDeletionDialog";

export default function DeleteAccountDialog({ onDone, onSignIn, onClose }) {
  const [accountId] = useState(currentAccountId);
  const isSignedOut = useAccountStore((account) => account.accountId === null);
  const [erasesLocalData, setErasesLocalData] = useState(false);
  const deletion = useRequest(async () => {
    await deleteAccount({ accountId, erasesLocalData });
    onDone(
      erasesLocalData
        ? "Account deleted. Local data erased"
        : "Account deleted. Your records are still on this phone.",
    );
    onClose();
  });

  if (isSignedOut && leavesDeletionInDoubt(deletion.error)) {
    return (
      <UnconfirmedDeletionDialog
        offersErase={erasesLocalData}
        onErased={onDone}
        onSignIn={onSignIn}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      icon="trash"
      label="Delete account"
      title="Delete your account?"
      message="Your profile, membership, firewood, synced sessions and owner right leave the server for good. Camps that you own run on without an owner."
      isDangerous
      isBusy={deletion.isBusy}
      onConfirm={deletion.run}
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
      <Problem isCentered>{deletion.problem}</Problem>
    </ConfirmDialog>
  );
}
