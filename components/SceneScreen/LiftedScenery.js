import { useEffect } from "react";
import { PixelRatio, StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { useFireView } from "../../hooks/shared/useFireView";
import { useNavigationStore } from "../../stores/navigation/navigationStore";
import Scenery from "./Scenery";

const SETTLING = { duration: 220 };

/** The Scenery, which the Firewood sheet pushes up so that the fire stays in view. Meanwhile it hides the timer. */
export default function LiftedScenery(props) {
  const { foot, sheetTop } = useFireView() ?? {};
  const isSheetOpen = useNavigationStore(({ openSheets }) =>
    openSheets.some(({ name }) => name === "Firewood"),
  );
  const isLifted = isSheetOpen && sheetTop !== undefined;
  const deviceScale = PixelRatio.get();

  // A closed sheet is gone at once, so the Scenery settles by itself.
  const share = useSharedValue(0);
  useEffect(() => {
    if (!isLifted) return;
    share.set(1);
    return () => share.set(withTiming(0, SETTLING));
  }, [isLifted, share]);

  const lift = useAnimatedStyle(() => {
    const points = sheetTop
      ? Math.min(0, sheetTop.get() - foot) * share.get()
      : 0;
    return {
      transform: [
        { translateY: Math.round(points * deviceScale) / deviceScale },
      ],
    };
  });

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, isLifted && styles.inFront, lift]}
    >
      <Scenery {...props} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ inFront: { zIndex: 2 } });
