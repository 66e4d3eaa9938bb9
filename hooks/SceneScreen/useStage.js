import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { stageFor } from "../../utils/stage";
import { fitWorld } from "../../utils/world/layout";
import { useSceneSize } from "./useSceneSize";

/** The Scene's `size` in this window, its `stage`, and the `layout` that the World will take. */
export function useStage() {
  const { width, height, isCramped } = useSceneSize();
  const insets = useSafeAreaInsets();
  const { scale: deviceScale } = useWindowDimensions();
  return useMemo(() => {
    const size = { width, height };
    const stage = stageFor(size, insets);
    const layout = fitWorld({ ...size, stage, deviceScale });
    return { size, insets, stage, layout, isCramped };
  }, [width, height, insets, deviceScale, isCramped]);
}
