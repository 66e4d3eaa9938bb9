import { hostOf, isLoopback } from "../../rules/camps/invitation";
import { useConnectionStore } from "../../stores/api/connectionStore";
import Strip from "../../ui/Strip";

/** Says so when friends couldn't use the link. */
export default function ReachNotice({ link }) {
  const isDemo = useConnectionStore((connection) => connection.isDemo);
  if (isDemo) {
    return (
      <Strip icon="information-circle">
        This demo has no server, so nobody else can join.
      </Strip>
    );
  }
  if (!isLoopback(link)) return null;
  return (
    <Strip icon="warning">
      This link works only on this device: friends can’t reach {hostOf(link)}.
      Open Focus Camp at the server’s network address, and share from there.
    </Strip>
  );
}
