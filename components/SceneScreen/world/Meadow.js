import { memo, useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import useLatestCallback from "use-latest-callback";

import useCamera from "../../../hooks/SceneScreen/world/useCamera";
import useDeskPanning from "../../../hooks/SceneScreen/world/useDeskPanning";
import Campers from "./Campers";
import Campfire from "./Campfire";
import EdgeButtons from "./EdgeButtons";
import Growth from "./Growth";
import Land from "./Land";
import PawPrints from "./PawPrints";
import Things from "./Things";
import { Air } from "./Weather";

/** All that pans: the land, the fire, the paw prints and the animals. Its children lie over it. */
function Meadow({
  layout,
  light,
  campSeed,
  campName,
  season,
  weather,
  cameraX,
  range,
  view,
  beyond,
  walkers,
  traces,
  spark,
  growth,
  fireLevel,
  isFireInviting,
  shownLevel,
  tracks,
  areTracksOld,
  wasLit,
  myLogId,
  burningLogId,
  isOffline,
  isStill,
  onPressAnimal,
  onPressFire,
  onPressFootprint,
  onPressTrace,
  onPressGrowth,
  onPan,
  children,
}) {
  const { pixel, origin, halfWidth } = layout;
  const camera = useCamera({
    ...range,
    pixel,
    isStill,
    onMove: onPan,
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

  const returnToFire = useEffectEvent(() => camera.glideTo(0));
  useEffect(() => {
    if (myLogId) returnToFire();
  }, [myLogId]);

  const atOrigin = { left: origin.x, top: origin.y };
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
              burningLogId={burningLogId}
              isInviting={isFireInviting}
              light={light}
              onPress={pressFire}
            />
            <Campers
              {...figure}
              walkers={walkers}
              shownLevel={shownLevel}
              traces={traces}
              view={view}
              light={light}
              spark={spark}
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
      {children}
    </View>
  );
}

export default memo(Meadow);

const styles = StyleSheet.create({
  origin: { position: "absolute" },
  air: { pointerEvents: "none" },
});
