import { memo, useDeferredValue, useEffect } from "react";
import useLatestCallback from "use-latest-callback";

import { SHEETS } from "../../assets/scene/sheets";
import { lightAt } from "../../constants/sky";
import { useFireNews } from "../../hooks/SceneScreen/useFireNews";
import { useHasFetched } from "../../hooks/SceneScreen/useHasFetched";
import { useLastNight } from "../../hooks/SceneScreen/useLastNight";
import { useOutdoors } from "../../hooks/SceneScreen/useOutdoors";
import { useSceneGrowth } from "../../hooks/SceneScreen/useSceneGrowth";
import { useSeason } from "../../hooks/SceneScreen/useSeason";
import { useSeasonOffline } from "../../hooks/SceneScreen/useSeasonOffline";
import { useSky } from "../../hooks/SceneScreen/useSky";
import { useMe, useOthers, useTraces } from "../../hooks/shared/useCampers";
import { useFire, useFirewoodState } from "../../hooks/shared/useFire";
import { useIsOffline } from "../../hooks/shared/useIsOffline";
import { useAccountStore } from "../../stores/account/accountStore";
import {
  openPage,
  openSheet,
  selectIsSceneCovered,
  useNavigationStore,
} from "../../stores/navigation/navigationStore";
import { useClockStore } from "../../stores/timer/clockStore";
import { alignBeat } from "../../utils/metronome";
import { campLookOf, campSeedOf } from "../../utils/world/campSeed";
import { landSheet } from "./world/landSheet";
import World from "./world/World";

const NONE = [];
const SettledWorld = memo(World);

function openAnimal(userId) {
  openSheet("Animal", { userId });
}

function openFirewood() {
  openSheet("Firewood");
}

function openFromGrowth(id) {
  if (id === "rock") openPage("Records");
  else openSheet("Signpost");
}

/** People change far more often than the rest, so they are followed apart from it. */
function PeopledWorld({ isCovered, ...world }) {
  const me = useDeferredValue(useMe());
  return (
    <SettledWorld
      {...world}
      me={me}
      others={useDeferredValue(useOthers())}
      traces={useDeferredValue(useTraces())}
      isHushed={isCovered || me.state === "focus"}
    />
  );
}

/** Gives the World what the stores know. */
function LiveWorld({ stage }) {
  const { dayProgress, isNight } = useSky();
  const { fire, footprints, newLogs } = useFire();
  const lastNight = useLastNight();
  const fireNews = useFireNews(footprints, lastNight);
  const outdoors = useOutdoors();
  const campId = useAccountStore(({ camp }) => camp?.id);
  const campName = useAccountStore(({ camp }) => camp?.name);
  const growth = useSceneGrowth();
  const isInForeground = useClockStore((clock) => clock.isInForeground);
  const isPageOpen = useNavigationStore((navigation) => navigation.isPageOpen);
  const isCovered = useDeferredValue(useNavigationStore(selectIsSceneCovered));

  // The dial's tick falls on a beat, so that the two are drawn in one frame.
  useEffect(() => useClockStore.subscribe(alignBeat), []);

  const openFootprint = useLatestCallback((id) => {
    const footprint = [...(footprints ?? NONE), ...lastNight.footprints].find(
      (candidate) => candidate.id === id,
    );
    if (!fire) openPage("Nights");
    else if (footprint)
      openSheet("Animal", { userId: footprint.userId, footprint });
  });
  const openNews = useLatestCallback((news) => {
    fireNews.onNewsTold(news);
    if (news.kind === "sparks") openPage("Nights");
    else if (news.kind === "list") openSheet("Firewood", { date: news.date });
    else openFootprint(news.ids[0]);
  });

  return (
    <PeopledWorld
      stage={stage}
      dayProgress={dayProgress}
      isNight={isNight}
      {...outdoors}
      campSeed={campSeedOf(campId)}
      campName={campName}
      growth={growth}
      isInCamp={fire !== null}
      fireLevel={fire?.fireLevel ?? 0}
      isFireInviting={useFirewoodState() === "open"}
      footprints={footprints ?? NONE}
      lastNight={lastNight.footprints}
      wasLit={lastNight.wasLit}
      newLogs={newLogs}
      {...fireNews}
      isCovered={isCovered}
      isOffline={useIsOffline()}
      isPaused={!isInForeground || isPageOpen}
      onPressAnimal={openAnimal}
      onPressTrace={openAnimal}
      onPressFire={openFirewood}
      onPressGrowth={openFromGrowth}
      onPressFootprint={openFootprint}
      onPressNews={openNews}
    />
  );
}

/** The World waits for its ground, or its flat colours would hide the still meanwhile. */
export default function Scenery({ stage, onWorldShown }) {
  const light = lightAt(useSky());
  const season = useSeason();
  const campId = useAccountStore(({ camp }) => camp?.id);
  const { trees } = campLookOf(campSeedOf(campId));
  const ground = ["backdrop", "camp", "tents", trees].map((thing) =>
    landSheet(thing, { season, light }),
  );
  const hasGround = useHasFetched(
    [SHEETS[`glow-${light}`], ...ground].map(({ source }) => source),
  );
  useSeasonOffline(season);
  useEffect(() => {
    onWorldShown(hasGround);
    return () => onWorldShown(false);
  }, [hasGround, onWorldShown]);
  return hasGround && <LiveWorld stage={stage} />;
}
