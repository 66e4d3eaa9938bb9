import { StyleSheet, View } from "react-native";

import { placedAt } from "../../../utils/world/layout";
import PixelImage from "./PixelImage";

/** A still cutting from a sheet: `frames` frames side by side, starting at `first`. */
export default function SheetFrames({
  sheet,
  pixel,
  first = 0,
  frames = 1,
  fadeMs,
  style,
}) {
  const { frameWidth, frameHeight } = sheet;
  const columns = sheet.width / frameWidth;
  return (
    <View
      style={[
        styles.cutting,
        { width: frames * frameWidth * pixel, height: frameHeight * pixel },
        style,
      ]}
    >
      <View
        style={placedAt(
          -(first % columns) * frameWidth,
          -Math.floor(first / columns) * frameHeight,
          pixel,
        )}
      >
        <PixelImage sheet={sheet} pixel={pixel} fadeMs={fadeMs} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cutting: { overflow: "hidden", pointerEvents: "none" },
});
