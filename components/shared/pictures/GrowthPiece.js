import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { PIECES } from "../../../assets/growth/sheets";
import PixelImage from "./PixelImage";

/** One piece of what a camp builds, cut from a `sheet` of assets/growth/. */
function GrowthPiece({ name, sheet, pixel, fadeMs, style }) {
  const { width, height, sheetX, sheetY } = PIECES[name];
  const size = { width: width * pixel, height: height * pixel };
  return (
    <View testID={`piece-${name}`} style={[styles.cutting, size, style]}>
      <PixelImage
        sheet={sheet}
        pixel={pixel}
        x={-sheetX}
        y={-sheetY}
        fadeMs={fadeMs}
      />
    </View>
  );
}

export default memo(GrowthPiece);

const styles = StyleSheet.create({
  cutting: { overflow: "hidden", pointerEvents: "none" },
});
