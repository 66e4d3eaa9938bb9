import { useAnimatedStyle } from "react-native-reanimated";

import { placedAt } from "../../../utils/world/layout";
import { scrollAt } from "../../../utils/world/scrolling";
import { shifted } from "../../../utils/world/shifted";
import { useBeat } from "../../shared/pictures/Beat";
import Moving from "../../shared/pictures/Moving";
import PixelImage from "../../shared/pictures/PixelImage";

/**
 * A sheet repeated across the screen at `y`, or all over it without one, and
 * moved as one view by its `pace`, which `scrollAt` explains. It moves on every
 * other beat, unless it `isQuick`.
 */
export default function Scrolling({ sheet, layout, y, pace, isQuick }) {
  const { pixel, halfWidth, top, bottom } = layout;
  const { width, height } = sheet;
  const beat = useBeat()[isQuick ? "beat" : "evenBeat"];
  const moving = useAnimatedStyle(() => {
    const place = scrollAt(beat.get(), pace, { width, height });
    return shifted(place.x, place.y, pixel);
  });

  const isBand = y !== undefined;
  const columns = Math.ceil((halfWidth * 2) / width) + 1;
  const rows = isBand ? 1 : Math.ceil((bottom - top) / height) + 1;
  const corner = placedAt(-halfWidth - width, y ?? top - height, pixel);
  // Without a size, a browser gives each row a layer.
  const size = {
    width: columns * width * pixel,
    height: rows * height * pixel,
  };
  return (
    <Moving style={[corner, size, moving]}>
      {Array.from({ length: columns * rows }, (_, index) => (
        <PixelImage
          key={index}
          sheet={sheet}
          pixel={pixel}
          x={(index % columns) * width}
          y={Math.floor(index / columns) * height}
        />
      ))}
    </Moving>
  );
}
