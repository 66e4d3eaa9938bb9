import { useKnownCamp } from "../../hooks/shared/useKnownCamp";
import { useServerData } from "../../hooks/shared/useServerData";
import { SECOND } from "../../rules/time/units";
import { fetchInvitation } from "../../stores/camps/invitations";
import { useClockStore } from "../../stores/timer/clockStore";
import EmptyState from "../../ui/EmptyState";
import QueryState from "../shared/notices/QueryState";
import WaysToShare from "./WaysToShare";

const FINAL_REFUSALS = ["not_owner", "camp_hidden"];
const RECHECK_EVERY = 5 * SECOND;

function Unshareable({ reason }) {
  return (
    <EmptyState
      icon="lock-closed"
      title="You can’t share this camp"
      message={reason}
    />
  );
}

export default function ShareCamp({ campId }) {
  const camp = useKnownCamp(campId);
  const isInForeground = useClockStore((clock) => clock.isInForeground);
  // The code may have been replaced on another device, or with a change of settings.
  const query = useServerData(
    ["invitation", campId, camp?.isPublic, camp?.isHidden, camp?.inviteCode],
    () => fetchInvitation(campId),
    { isWanted: Boolean(camp) && isInForeground, every: RECHECK_EVERY },
  );
  if (!camp)
    return <Unshareable reason="It has closed, or you are no longer in it." />;
  if (FINAL_REFUSALS.includes(query.error?.code))
    return <Unshareable reason={`${query.error.message}.`} />;
  // A link that has loaded stays when the network goes.
  if (query.data) return <WaysToShare camp={camp} {...query.data} />;
  return <QueryState what="Invitations" query={query} />;
}
