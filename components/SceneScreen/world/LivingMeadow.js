import { useMemo, useState } from "react";

import useCampLife from "../../../hooks/SceneScreen/world/useCampLife";
import useInView from "../../../hooks/SceneScreen/world/useInView";
import useMembers from "../../../hooks/SceneScreen/world/useMembers";
import useTelling from "../../../hooks/SceneScreen/world/useTelling";
import useTraces from "../../../hooks/SceneScreen/world/useTraces";
import { viewAround } from "../../../utils/world/view";
import FireWords from "./FireWords";
import Meadow from "./Meadow";

const NONE = [];

/** Keeps the whole camp going, and gives the Meadow only what is in view. Others' words wait while it `isHushed`. */
export default function LivingMeadow({
  me,
  others,
  traces: givenTraces,
  footprints,
  lastNight = NONE,
  newLogs,
  news,
  isHushed,
  isPaused,
  onPressNews,
  onNewsTold,
  onLogHeard,
  ...meadow
}) {
  const { layout, light, fireLevel, isStill } = meadow;
  const { halfWidth } = layout;
  const [cameraX, setCameraX] = useState(0);
  const view = useMemo(
    () => viewAround(cameraX, halfWidth),
    [cameraX, halfWidth],
  );
  const members = useMembers(me, others);
  const traces = useTraces(givenTraces, members);
  const isNight = light === "night";
  const life = useCampLife(
    useMemo(
      () => ({
        members,
        traces,
        logs: newLogs,
        footprints,
        lastNight,
        fireLevel,
        isNight,
        view,
        isStill,
        isPaused,
      }),
      [
        members,
        traces,
        newLogs,
        footprints,
        lastNight,
        fireLevel,
        isNight,
        view,
        isStill,
        isPaused,
      ],
    ),
  );
  const inView = useInView(life, traces, view);

  const { log, phase } = life.ceremony.current ?? {};
  const myLogId = log?.userId === me.userId ? log?.id : undefined;
  const telling = useTelling(news, {
    isOpen: !isHushed && !isPaused && !log,
    onTold: onNewsTold,
  });
  const myWalker = life.walkers.get(members[0].key);
  const isLogHeard = phase === "burning" && (!isHushed || myLogId);
  const spark = telling?.kind === "sparks" &&
    myWalker && {
      id: telling.ids[0],
      from: life.walkers.get(telling.members[0].userId),
      to: myWalker,
    };

  return (
    <Meadow
      {...meadow}
      {...inView}
      cameraX={cameraX}
      view={view}
      shownLevel={life.shownLevel}
      tracks={life.tracks}
      areTracksOld={life.areTracksOld}
      myLogId={myLogId}
      burningLogId={phase === "burning" ? log.id : null}
      isFireInviting={meadow.isFireInviting && !log}
      spark={spark}
      onPan={setCameraX}
    >
      {Boolean(isLogHeard || telling) && (
        <FireWords
          log={isLogHeard ? log : null}
          people={[...members, ...footprints]}
          news={telling}
          myPlace={myWalker}
          hasTail={cameraX === 0}
          layout={layout}
          isStill={isStill}
          onLogHeard={onLogHeard}
          onPressNews={onPressNews}
        />
      )}
    </Meadow>
  );
}
