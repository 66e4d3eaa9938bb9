import { useForm } from "../../hooks/shared/useForm";
import { useReturnToScene } from "../../hooks/shared/useReturnToScene";
import { InviteSchema } from "../../rules/camps/camp";
import { useAccountStore } from "../../stores/account/accountStore";
import { joinByInvite } from "../../stores/camps/camps";
import ConfirmDialog from "../../ui/ConfirmDialog";
import Problem from "../../ui/Problem";
import TextField from "../../ui/TextField";

export default function InviteDialog({ onClose }) {
  const returnToScene = useReturnToScene();
  const currentName = useAccountStore(({ camp }) => camp?.name);
  const form = useForm({ inviteCode: "" });

  function submit() {
    form.submit(InviteSchema, async (invite) => {
      await joinByInvite(invite);
      onClose();
      returnToScene();
    });
  }

  return (
    <ConfirmDialog
      icon="key"
      label="Use a code"
      title="Join by invite code"
      message={
        currentName
          ? `You will leave ${currentName}.`
          : "A camp’s owner can give you its code."
      }
      isBusy={form.isBusy}
      onConfirm={submit}
      onClose={onClose}
    >
      <TextField
        label="Invite code"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={submit}
        {...form.field("inviteCode")}
      />
      <Problem isCentered>{form.problem}</Problem>
    </ConfirmDialog>
  );
}
