import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { READING_WIDTH, SPACING } from "../../constants/spacing";

/** The width inside a card on a page. It is worked out, not measured, so charts come with the first frame. */
export function useChartWidth() {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const page = Math.min(READING_WIDTH, width - left - right);
  return page - 2 * (SPACING.large + SPACING.medium);
}
