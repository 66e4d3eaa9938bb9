import { isLoopback } from "../../rules/camps/invitation";
import { useConnectionStore } from "../../stores/api/connectionStore";
import Strip from "../../ui/Strip";

/** Says so when some friends couldn't use the link. */
export default function ReachNotice({ link, networkAddress }) {
  const isDemo = useConnectionStore((connection) => connection.isDemo);
  if (isDemo) {
    return (
      <Strip icon="information-circle">
        This demo has no server, so nobody else can join.
      </Strip>
    );
  }
  if (networkAddress)
    return <Strip icon="wifi">For friends on the same Wi-Fi.</Strip>;
  if (!isLoopback(link)) return null;
  return (
    <Strip icon="warning">
      This link works only on this device. Share from the server’s public
      address, or start it with HOST=0.0.0.0 for your Wi-Fi.
    </Strip>
  );
}
