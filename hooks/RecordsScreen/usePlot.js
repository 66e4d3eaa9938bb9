import { plotFor } from "../../utils/records/plot";
import { useChartWidth } from "./useChartWidth";
import { useLabelScale } from "./useLabelScale";

/** Where `count` columns of up to `most` minutes go on this screen. */
export function usePlot({ count, most }) {
  const [width, labelScale] = [useChartWidth(), useLabelScale()];
  return plotFor({ width, labelScale, count, most });
}
