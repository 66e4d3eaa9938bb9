import { useSyncStore } from "../../stores/sessions/syncStore";
import Strip from "../../ui/Strip";
import { formatCount } from "../../utils/format";

const CAUSES = {
  in_future: "The times are in the future. Check this phone’s date and time.",
  other_account: "Another account already has them.",
  too_many_sessions: "Your account is full.",
};

/** Says which sessions the server wouldn't take, and why. */
export default function RejectedNotice() {
  const rejected = useSyncStore((sync) => sync.rejected);
  if (rejected.length === 0) return null;
  const [{ error, message }] = rejected;
  return (
    <Strip icon="cloud-offline">
      {`${formatCount(rejected.length, "session")} kept on this phone only. ${CAUSES[error] ?? `The server said: ${message}`}`}
    </Strip>
  );
}
