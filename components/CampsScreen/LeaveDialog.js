import { leaveCamp } from "../../stores/camps/camps";
import RequestDialog from "../shared/forms/RequestDialog";

function describeWayBack({ inviteCode, isPublic }) {
  // Only a camp's owner is sent its code.
  if (inviteCode) return "It stays yours, under My camps.";
  if (!isPublic) return "To return, you will need its invite code.";
  return "You can return while it has room.";
}

export default function LeaveDialog({ camp, onClose }) {
  return (
    <RequestDialog
      icon="exit"
      label="Leave"
      title={`Leave ${camp.name}?`}
      message={`You go back to your meadow, with all your records. ${describeWayBack(camp)}`}
      onConfirm={() => leaveCamp(camp.id)}
      onClose={onClose}
    />
  );
}
