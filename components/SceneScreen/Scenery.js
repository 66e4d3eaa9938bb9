import { memo, useCallback, useDeferredValue } from "react";

import { useSky } from "../../hooks/SceneScreen/useSky";
import { useMe, useOthers } from "../../hooks/shared/useCampers";
import { useFire, useFirewoodState } from "../../hooks/shared/useFire";
import { useIsOffline } from "../../hooks/shared/useIsOffline";
import {
  openSheet,
  useNavigationStore,
} from "../../stores/navigation/navigationStore";
import { useClockStore } from "../../stores/timer/clockStore";
import World from "./world/World";

const NONE = [];
const SettledWorld = memo(World);

function openAnimal(userId) {
  openSheet("Animal", { userId });
}

function openFirewood() {
  openSheet("Firewood");
}

/** Gives the World what the stores know. */
export default function Scenery({ stage }) {
  const { dayProgress, isNight } = useSky();
  const { fire, footprints, newLogs } = useFire();
  const me = useDeferredValue(useMe());
  const others = useDeferredValue(useOthers());
  const isInForeground = useClockStore((clock) => clock.isInForeground);
  const isPageOpen = useNavigationStore((navigation) => navigation.isPageOpen);

  const openFootprint = useCallback(
    (id) => {
      const footprint = footprints?.find((candidate) => candidate.id === id);
      if (footprint)
        openSheet("Animal", { userId: footprint.userId, footprint });
    },
    [footprints],
  );

  return (
    <SettledWorld
      stage={stage}
      dayProgress={dayProgress}
      isNight={isNight}
      me={me}
      others={others}
      isInCamp={fire !== null}
      fireLevel={fire?.fireLevel ?? 0}
      isFireInviting={useFirewoodState() === "open"}
      footprints={footprints ?? NONE}
      newLogs={newLogs}
      isOffline={useIsOffline()}
      isPaused={!isInForeground || isPageOpen}
      onPressAnimal={openAnimal}
      onPressFire={openFirewood}
      onPressFootprint={openFootprint}
    />
  );
}
