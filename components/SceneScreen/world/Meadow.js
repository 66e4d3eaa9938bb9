import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import useLatestCallback from "use-latest-callback";

import useCamera from "../../../hooks/SceneScreen/world/useCamera";
import useCampLife from "../../../hooks/SceneScreen/world/useCampLife";
import useDeskPanning from "../../../hooks/SceneScreen/world/useDeskPanning";
import useMembers from "../../../hooks/SceneScreen/world/useMembers";
import useTelling from "../../../hooks/SceneScreen/world/useTelling";
import useTraces from "../../../hooks/SceneScreen/world/useTraces";
import {
  cameraRange,
  countBeyond,
  viewAround,
} from "../../../utils/world/view";
import Campers from "./Campers";
import Campfire from "./Campfire";
import EdgeButtons from "./EdgeButtons";
import FireWords from "./FireWords";
import Growth from "./Growth";
import Land from "./Land";
import PawPrints from "./PawPrints";
import Things from "./Things";
import { Air } from "./Weather";

const NONE = [];

/** All that pans: the land, the fire, the paw prints and the animals. Others' words wait while it `isHushed`. */
export default function Meadow({
  layout,
  light,
  campSeed,
  campName,
  season,
  weather,
  me,
  others,
  traces: givenTraces,
  growth,
  fireLevel,
  isFireInviting,
  footprints,
  lastNight = NONE,
  wasLit,
  newLogs,
  news,
  isHushed,
  isOffline,
  isPaused,
  isStill,
  onPressAnimal,
  onPressFire,
  onPressFootprint,
  onPressTrace,
  onPressGrowth,
  onPressNews,
  onNewsTold,
  onLogHeard,
}) {
  const { pixel, origin, halfWidth } = layout;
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
  const { seats, walkers, ceremony, shownLevel, tracks, areTracksOld } = life;
  const camera = useCamera({
    ...cameraRange(seats, halfWidth),
    pixel,
    isStill,
    onMove: setCameraX,
  });
  const deskRef = useDeskPanning(camera);

  const pressAnimal = useLatestCallback(onPressAnimal);
  const pressFire = useLatestCallback(onPressFire);
  const pressFootprint = useLatestCallback(onPressFootprint);
  const pressTrace = useLatestCallback(onPressTrace);
  const pressGrowth = useLatestCallback(onPressGrowth);
  const reveal = useLatestCallback(
    (x) => (x < view.left || x > view.right) && camera.glideTo(x),
  );

  const { log, phase } = ceremony.current ?? {};
  const myLogId = log?.userId === me.userId ? log?.id : undefined;
  const returnToFire = useEffectEvent(() => camera.glideTo(0));
  useEffect(() => {
    if (myLogId) returnToFire();
  }, [myLogId]);

  const telling = useTelling(news, {
    isOpen: !isHushed && !isPaused && !log,
    onTold: onNewsTold,
  });
  const myWalker = walkers.get(members[0].key);
  const isLogHeard = phase === "burning" && (!isHushed || myLogId);

  const atOrigin = { left: origin.x, top: origin.y };
  const beyond = countBeyond(seats, view);
  const figure = { pixel, isStill, onFocus: reveal };

  return (
    <View ref={deskRef} style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={camera.drag}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[styles.origin, atOrigin, camera.style]}>
            <Land
              season={season}
              campSeed={campSeed}
              campName={campName}
              layout={layout}
              view={view}
              light={light}
              fireLevel={shownLevel}
              isStill={isStill}
            />
            <Things {...figure} />
            {growth && (
              <Growth
                {...figure}
                growth={growth}
                season={season}
                light={light}
                fireLevel={shownLevel}
                onPress={pressGrowth}
              />
            )}
            <PawPrints
              {...figure}
              tracks={tracks}
              isOld={areTracksOld}
              onPress={pressFootprint}
            />
            <Campfire
              {...figure}
              level={fireLevel}
              shownLevel={shownLevel}
              wasLit={wasLit}
              burningLogId={phase === "burning" ? log.id : null}
              isInviting={isFireInviting && !log}
              light={light}
              onPress={pressFire}
            />
            <Campers
              {...figure}
              life={life}
              traces={traces}
              view={view}
              light={light}
              sparks={telling?.kind === "sparks" && telling}
              myWalker={myWalker}
              isOffline={isOffline}
              onPressAnimal={pressAnimal}
              onPressTrace={pressTrace}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.origin, styles.air, atOrigin]}>
        <Air
          layout={layout}
          light={light}
          season={season}
          weather={weather}
          isStill={isStill}
        />
      </View>
      {[
        ["left", -1],
        ["right", 1],
      ].map(([side, direction]) => (
        <EdgeButtons
          key={side}
          side={side}
          count={beyond[side]}
          isFireThisWay={-cameraX * direction > halfWidth}
          layout={layout}
          glideBy={camera.glideBy}
          glideTo={camera.glideTo}
        />
      ))}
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
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: "absolute" },
  air: { pointerEvents: "none" },
});
