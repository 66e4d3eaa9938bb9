import { StyleSheet, View } from "react-native";

import { placedAt } from "../../../utils/world/layout";
import { frameGrid } from "../../../utils/world/sheetCuts";
import PixelImage from "./PixelImage";

/** One still frame of a sheet, the one numbered `first`, over whatever is `behind` the sheet. */
export default function SheetFrames({
  sheet,
  pixel,
  first = 0,
  fadeMs,
  behind,
  style,
}) {
  const { frameWidth, frameHeight } = sheet;
  const { columns, across, down } = frameGrid(sheet);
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
          -(first % columns) * across,
          -Math.floor(first / columns) * down,
          pixel,
        )}
      >
        {behind}
        <PixelImage sheet={sheet} pixel={pixel} fadeMs={fadeMs} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cutting: { overflow: "hidden", pointerEvents: "none" },
});
