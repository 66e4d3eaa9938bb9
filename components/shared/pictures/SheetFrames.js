import { StyleSheet, View } from "react-native";

import { placedAt } from "../../../utils/world/layout";
import PixelImage from "./PixelImage";

/** One still frame of a sheet, the one numbered `first`. */
export default function SheetFrames({
  sheet,
  pixel,
  first = 0,
  fadeMs,
  style,
}) {
  const { frameWidth, frameHeight } = sheet;
  const columns = sheet.width / frameWidth;
  return (
    <View
      style={[
        styles.cutting,
        { width: frameWidth * pixel, height: frameHeight * pixel },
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
