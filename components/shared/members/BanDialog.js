import RequestDialog from "../forms/RequestDialog";

export default function BanDialog({ member, onConfirm, onClose }) {
  return (
    <RequestDialog
      icon="ban"
      label={`Ban ${member.displayName}`}
      text="Ban"
      title={`Ban ${member.displayName}?`}
      message="They and their footprints go from the camp. They can’t find or rejoin it until you unban them in its settings."
      isDangerous
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
