import { useCampToLeave } from "../../hooks/shared/useCampToLeave";
import { useForm } from "../../hooks/shared/useForm";
import { useReturnToScene } from "../../hooks/shared/useReturnToScene";
import { formatInviteCode, InviteSchema } from "../../rules/camps/camp";
import { serverNamedIn } from "../../rules/camps/invitation";
import { currentAccountId } from "../../stores/account/accountStore";
import { joinByInvite } from "../../stores/camps/camps";
import {
  describeOtherServer,
  lookUpInvite,
} from "../../stores/camps/invitations";
import { openPage } from "../../stores/navigation/navigationStore";
import ConfirmDialog from "../../ui/ConfirmDialog";
import Problem from "../../ui/Problem";
import TextField from "../../ui/TextField";

function requireOwnServer(typed, inviteCode) {
  const otherServer = describeOtherServer(serverNamedIn(typed));
  if (otherServer) {
    throw new Error(
      `${otherServer} If both are the same server, enter only ${formatInviteCode(inviteCode)}.`,
    );
  }
}

export default function InviteDialog({ onClose }) {
  const returnToScene = useReturnToScene();
  const currentName = useCampToLeave();
  const form = useForm({ inviteCode: "" });

  async function join(invite) {
    await joinByInvite(invite);
    onClose();
    returnToScene();
  }

  // A newcomer sees the camp before being asked for an account.
  async function showCamp(invite) {
    await lookUpInvite(invite.inviteCode);
    onClose();
    openPage("Invitation", invite);
  }

  function submit() {
    form.submit(InviteSchema, async (invite) => {
      requireOwnServer(form.values.inviteCode, invite.inviteCode);
      await (currentAccountId() ? join(invite) : showCamp(invite));
    });
  }

  return (
    <ConfirmDialog
      icon="key"
      label="Use a code"
      text="Use"
      title="Join by invite code"
      message={
        currentName
          ? `You will leave ${currentName}.`
          : "Type the code that you were given, or paste its link."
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
