import { StyleSheet, View } from "react-native";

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
      <PixelImage
        sheet={sheet}
        pixel={pixel}
        x={-(first % columns) * frameWidth}
        y={-Math.floor(first / columns) * frameHeight}
        fadeMs={fadeMs}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cutting: { overflow: "hidden", pointerEvents: "none" },
});
