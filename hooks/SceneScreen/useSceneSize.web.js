import { useWindowDimensions } from "react-native";

import { SMALLEST_STAGE } from "../../utils/stage";

/** The Scene's size in the window. In a browser the safe area's frame doesn't follow a resize. */
export function useSceneSize() {
  const { width, height } = useWindowDimensions();
  return {
    width: Math.max(width, SMALLEST_STAGE.width),
    height: Math.max(height, SMALLEST_STAGE.height),
    isCramped: width < SMALLEST_STAGE.width || height < SMALLEST_STAGE.height,
  };
}
