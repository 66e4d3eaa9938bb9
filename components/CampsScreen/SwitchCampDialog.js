import ConfirmDialog from "../../ui/ConfirmDialog";

/** Asks before the `joining` of useJoining takes the member out of their camp. */
export default function SwitchCampDialog({ joining }) {
  if (!joining.switching) return null;
  const { from, to } = joining.switching;
  return (
    <ConfirmDialog
      icon="swap-horizontal"
      label={`Join ${to.name}`}
      text="Join"
      title={`Join ${to.name}?`}
      message={`You will leave ${from.name}. You can be in one camp at a time.`}
      onConfirm={joining.confirmSwitch}
      onClose={joining.cancelSwitch}
    />
  );
}
