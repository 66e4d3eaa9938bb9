import { useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { GROUND_COLORS } from "../../../assets/stills/sheets";
import { lightAt } from "../../../constants/sky";
import useWantsStillness from "../../../hooks/SceneScreen/world/useWantsStillness";
import { fitWorld } from "../../../utils/world/layout";
import Beat from "../../shared/pictures/Beat";
import { CLIPPED } from "../../shared/pictures/pixelStyles";
import Backdrop from "./Backdrop";
import LivingMeadow from "./LivingMeadow";
import { appearing, easing } from "./motion";

/**
 * The pixel scene, filling its parent. The fire and the animals keep clear of
 * the `stage`'s top and bottom, and the sun goes around its dial.
 */
export default function World({
  stage,
  dayProgress,
  isNight,
  season,
  weather = "fair",
  visitor,
  campSeed,
  isInCamp,
  fireLevel,
  isPaused,
  ...camp
}) {
  const [size, setSize] = useState(null);
  const { scale: deviceScale } = useWindowDimensions();
  const wantsStillness = useWantsStillness();
  const layout = useMemo(
    () => size && fitWorld({ ...size, stage, deviceScale }),
    [size, stage, deviceScale],
  );
  const light = lightAt({ dayProgress, isNight });
  const isStill = isPaused || wantsStillness;
  const scene = { layout, light, season, weather, campSeed, isStill };
  // Alone, night kindles the fire, and your log raises it.
  const soloLevel = Number(isNight) + Number(camp.footprints.length > 0);

  function measure({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // A screen that is behind another may be measured as empty.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <GestureHandlerRootView style={styles.world}>
      <View style={StyleSheet.absoluteFill} onLayout={measure} />
      {layout && (
        <Beat isStill={isStill}>
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              { backgroundColor: GROUND_COLORS[season][light] },
              easing("backgroundColor", isStill),
              appearing(300, wantsStillness),
            ]}
          >
            <Backdrop
              {...scene}
              height={stage.top}
              dayProgress={dayProgress}
              visitor={visitor}
            />
            <LivingMeadow
              {...scene}
              {...camp}
              fireLevel={isInCamp ? fireLevel : soloLevel}
              isPaused={isPaused}
            />
          </Animated.View>
        </Beat>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  world: { ...StyleSheet.absoluteFill, ...CLIPPED },
});
