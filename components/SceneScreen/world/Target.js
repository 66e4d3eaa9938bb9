import { StyleSheet, View } from "react-native";

import { TOUCH_TARGET } from "../../../constants/spacing";
import TouchSurface from "./TouchSurface";

/** A button around a box of art, given in art pixels, and grown evenly to fit a thumb. */
export default function Target({
  label,
  box,
  pixel,
  zIndex,
  children,
  ...surface
}) {
  const [width, height] = [box.width * pixel, box.height * pixel];
  const [spareX, spareY] = [width, height].map((size) =>
    Math.ceil(Math.max(0, TOUCH_TARGET - size) / 2),
  );
  return (
    <TouchSurface
      {...surface}
      accessibilityRole="button"
      accessibilityLabel={label}
      style={[
        styles.part,
        {
          left: box.x * pixel - spareX,
          top: box.y * pixel - spareY,
          width: width + spareX * 2,
          height: height + spareY * 2,
          zIndex,
        },
      ]}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.part,
            styles.art,
            { left: spareX, top: spareY, width, height },
            pressed && styles.pressed,
          ]}
        >
          {children}
        </View>
      )}
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  part: { position: "absolute" },
  art: { pointerEvents: "none" },
  pressed: { opacity: 0.7 },
});
