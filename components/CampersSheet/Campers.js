import { memo, useMemo } from "react";

import { useMe, useOthers } from "../../hooks/shared/useCampers";
import { useIsOffline } from "../../hooks/shared/useIsOffline";
import { useMemberMinutes } from "../../hooks/shared/useMemberMinutes";
import { OFFLINE_MESSAGE } from "../../stores/api/connectionStore";
import { openSheet } from "../../stores/navigation/navigationStore";
import CardRow from "../../ui/CardRow";
import EmptyState from "../../ui/EmptyState";
import SheetList from "../../ui/SheetList";
import { ACTIVITIES } from "../../utils/describeCamp";
import PortraitTile from "../shared/pictures/PortraitTile";

const STATES = Object.keys(ACTIVITIES);
// On a phone, localeCompare builds one of these for each comparison.
const NAME_ORDER = new Intl.Collator();

// By what they are doing and then by name: never by minutes, as there is no ranking.
function inListOrder(first, second) {
  return (
    STATES.indexOf(first.state) - STATES.indexOf(second.state) ||
    NAME_ORDER.compare(first.displayName, second.displayName)
  );
}

const CamperRow = memo(function CamperRow({ member }) {
  const { userId, displayName, animal, state, isMe } = member;
  const { word, tone } = ACTIVITIES[state];
  const title = isMe ? `${displayName} (you)` : displayName;
  const detail = `${word} · ${useMemberMinutes(member)} min today`;
  return (
    <CardRow
      testID="camper-row"
      tone={tone}
      picture={<PortraitTile animal={animal} />}
      title={title}
      detail={detail}
      label={`${title}, ${detail}`}
      onPress={() => openSheet("Animal", { userId })}
    />
  );
});

function Alone() {
  if (useIsOffline())
    return <EmptyState icon="cloud-offline" title={OFFLINE_MESSAGE} />;
  return (
    <EmptyState
      icon="leaf"
      tone="goal"
      title="Nobody else is here just now"
      message="Campmates walk in when they open the app or start a session."
    />
  );
}

export default function Campers() {
  const me = useMe();
  const others = useOthers();
  const everyone = useMemo(
    () => [me, ...[...others].sort(inListOrder)],
    [me, others],
  );
  return (
    <SheetList
      data={everyone}
      keyExtractor={({ userId }) => userId}
      renderItem={({ item }) => <CamperRow member={item} />}
      ListFooterComponent={others.length === 0 ? Alone : null}
    />
  );
}
