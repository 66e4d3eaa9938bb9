import { StyleSheet, View } from "react-native";

import { TOUCH_TARGET } from "../../../constants/spacing";
import { TAG_HEIGHT } from "../../../utils/world/view";
import TouchSurface from "./TouchSurface";

/** A button around a box of art, given in art pixels, and grown evenly to fit a thumb. A `tag` hangs under the box, as part of the button. */
export default function Target({
  label,
  box,
  pixel,
  zIndex,
  tag,
  children,
  ...surface
}) {
  const [width, height] = [
    box.width * pixel,
    (box.height + (tag ? TAG_HEIGHT : 0)) * pixel,
  ];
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
            styles.whole,
            { left: spareX, top: spareY, width, height },
            pressed && styles.pressed,
          ]}
        >
          <View style={[styles.art, { height: box.height * pixel }]}>
            {children}
          </View>
          {tag}
        </View>
      )}
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  part: { position: "absolute" },
  whole: { alignItems: "center", pointerEvents: "box-none" },
  art: { alignSelf: "stretch", pointerEvents: "none" },
  pressed: { opacity: 0.7 },
});
