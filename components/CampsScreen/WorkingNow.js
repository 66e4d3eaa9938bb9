import { COLORS } from "../../constants/colors";
import { useIsCampLive, useMe, useOthers } from "../../hooks/shared/useCampers";
import { useServerData } from "../../hooks/shared/useServerData";
import { appearsIn } from "../../rules/presence/presence";
import { callApi } from "../../stores/api/callApi";
import { useProfileStore } from "../../stores/settings/profileStore";
import Words from "../../ui/Words";

function Count({ count }) {
  if (!count) return null;
  return (
    <Words kind="small" color={COLORS.goal}>{`${count} working now`}</Words>
  );
}

function LiveCount() {
  const me = useMe();
  const others = useOthers();
  const appearMode = useProfileStore((profile) => profile.appearMode);
  if (!useIsCampLive()) return null;
  const seen = appearsIn(me.state, appearMode) ? [me, ...others] : others;
  return <Count count={seen.filter(({ state }) => state === "focus").length} />;
}

function FetchedCount({ id }) {
  const { data } = useServerData(["workingNow", id], () =>
    callApi("GET /camps/:id", { params: { id } }),
  );
  return <Count count={data?.camp.workingCount} />;
}

/** How many are working in a camp, if any are. Search gives that, but a member's own camps don't come from search. */
export default function WorkingNow({ camp, isCurrent, isOwned }) {
  if (isCurrent) return <LiveCount />;
  if (isOwned) return <FetchedCount key={camp.id} id={camp.id} />;
  return <Count count={camp.workingCount} />;
}
