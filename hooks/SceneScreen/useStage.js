import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { SMALLEST_STAGE, stageFor } from "../../utils/stage";
import { fitWorld } from "../../utils/world/layout";

/** The `size` that `sceneSize` gives the Scene in this window, its `stage`, and the `layout` that the World will take. */
export function useStage(sceneSize) {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { scale: deviceScale } = useWindowDimensions();
  return useMemo(() => {
    const size = sceneSize({ width, height });
    const stage = stageFor(size, insets);
    return {
      size,
      insets,
      stage,
      layout: fitWorld({ ...size, stage, deviceScale }),
      isCramped: width < SMALLEST_STAGE.width || height < SMALLEST_STAGE.height,
    };
  }, [width, height, insets, deviceScale, sceneSize]);
}
