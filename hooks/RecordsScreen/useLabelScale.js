import { useWindowDimensions } from "react-native";

// Any larger, and the labels would crowd the chart out. Its reading grows all the way.
const LARGEST_SCALE = 1.4;

/** How much a chart's labels grow with the phone's text size, which SVG text ignores. */
export function useLabelScale() {
  return Math.min(useWindowDimensions().fontScale, LARGEST_SCALE);
}
