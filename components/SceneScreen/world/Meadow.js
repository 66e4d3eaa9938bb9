import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import useLatestCallback from "use-latest-callback";

import useCamera from "../../../hooks/SceneScreen/world/useCamera";
import useCampLife from "../../../hooks/SceneScreen/world/useCampLife";
import useDeskPanning from "../../../hooks/SceneScreen/world/useDeskPanning";
import useMembers from "../../../hooks/SceneScreen/world/useMembers";
import useTraces from "../../../hooks/SceneScreen/world/useTraces";
import { animalLight } from "../../../utils/world/lights";
import {
  cameraRange,
  countBeyond,
  isInSight,
  tracesInView,
  viewAround,
  walkersInView,
} from "../../../utils/world/view";
import Animal from "./Animal";
import Campfire from "./Campfire";
import CommentBubble from "./CommentBubble";
import EdgeButtons from "./EdgeButtons";
import Growth from "./Growth";
import Land from "./Land";
import PawPrints from "./PawPrints";
import Things from "./Things";
import Trace from "./Trace";
import { Air } from "./Weather";

/** All that pans: the land, the fire, the paw prints and the animals. */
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
  newLogs,
  isOffline,
  isPaused,
  isStill,
  onPressAnimal,
  onPressFire,
  onPressFootprint,
  onPressTrace,
  onPressGrowth,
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
  const { seats, walkers, ceremony, shownLevel } = useCampLife(
    useMemo(
      () => ({
        members,
        traces,
        logs: newLogs,
        fireLevel,
        isNight,
        view,
        isStill,
        isPaused,
      }),
      [members, traces, newLogs, fireLevel, isNight, view, isStill, isPaused],
    ),
  );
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

  const laidFootprints = useMemo(
    () => footprints.filter(({ id }) => phase !== "carried" || id !== log.id),
    [footprints, phase, log],
  );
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
              footprints={laidFootprints}
              isNight={isNight}
              onPress={pressFootprint}
            />
            <Campfire
              {...figure}
              level={fireLevel}
              shownLevel={shownLevel}
              burningLogId={phase === "burning" ? log.id : null}
              isInviting={isFireInviting && !log}
              light={light}
              onPress={pressFire}
            />
            {tracesInView(traces, seats, view).map(({ trace, spot }) => (
              <Trace
                {...figure}
                key={trace.key}
                trace={trace}
                spot={spot}
                light={animalLight(spot, light, shownLevel)}
                onPress={pressTrace}
              />
            ))}
            {walkersInView(walkers, view).map((walker) => (
              <Animal
                {...figure}
                key={walker.member.key}
                walker={walker}
                isInSight={isInSight(walker, view)}
                isFaded={isOffline && walker.isLeaving}
                light={animalLight(walker, light, shownLevel)}
                onPress={pressAnimal}
              />
            ))}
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
      {phase === "burning" && (
        <CommentBubble
          key={log.id}
          name={
            [...footprints, ...members].find(
              ({ userId }) => userId === log.userId,
            )?.displayName
          }
          comment={log.comment}
          hasTail={cameraX === 0}
          layout={layout}
          isStill={isStill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: "absolute" },
  air: { pointerEvents: "none" },
});
