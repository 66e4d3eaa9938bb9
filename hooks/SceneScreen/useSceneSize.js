import { useSafeAreaFrame } from "react-native-safe-area-context";

import { SMALLEST_STAGE } from "../../utils/stage";

/** The Scene's size in the window. It never scrolls sideways, which would fight the meadow's pan. */
export function useSceneSize() {
  const { width, height } = useSafeAreaFrame();
  return {
    width,
    height: Math.max(height, SMALLEST_STAGE.height),
    isCramped: height < SMALLEST_STAGE.height,
  };
}
