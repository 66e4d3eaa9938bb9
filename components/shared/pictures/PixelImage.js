import { Image } from "expo-image";
import { memo, useState } from "react";
import { StyleSheet } from "react-native";

import { storedSize } from "../../../utils/world/sheetCuts";
import { CRISP } from "./pixelStyles";

/**
 * A whole sheet with its corner at art pixel `x`, `y`, and `pixel` points to
 * each. It shows at once, and dissolves over `fadeMs` into any later sheet.
 */
function PixelImage({ sheet, pixel, x = 0, y = 0, fadeMs = 0 }) {
  const [firstSheet] = useState(sheet);
  const [hasChanged, setHasChanged] = useState(false);
  if (sheet !== firstSheet && !hasChanged) setHasChanged(true);
  const { width, height } = storedSize(sheet);

  return (
    <Image
      accessibilityLabel=""
      accessible={false}
      allowDownscaling={false}
      cachePolicy="memory"
      contentFit="fill"
      draggable={false}
      loading="eager"
      source={sheet.source}
      transition={hasChanged && fadeMs > 0 ? fadeMs : null}
      style={[
        styles.image,
        {
          left: x * pixel,
          top: y * pixel,
          width: width * pixel,
          height: height * pixel,
        },
      ]}
    />
  );
}

// In a browser, expo-image measures the page on every render.
export default memo(PixelImage);

const styles = StyleSheet.create({
  image: { position: "absolute", pointerEvents: "none", ...CRISP },
});
