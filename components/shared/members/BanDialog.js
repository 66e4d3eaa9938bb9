import RequestDialog from "../forms/RequestDialog";

const EFFECT =
  "They and their footprints go from the camp. They can’t find or rejoin it until you unban them in its settings.";
const CODE_ADVICE =
  "Replace the invite code too, or they could use it with a new account.";

export default function BanDialog({ camp, member, onConfirm, onClose }) {
  return (
    <RequestDialog
      icon="ban"
      label={`Ban ${member.displayName}`}
      text="Ban"
      title={`Ban ${member.displayName}?`}
      message={camp.isPublic ? EFFECT : `${EFFECT} ${CODE_ADVICE}`}
      isDangerous
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
