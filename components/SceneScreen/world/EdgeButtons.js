import { memo } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

import { SHEETS } from "../../../assets/scene/sheets";
import { COLORS } from "../../../constants/colors";
import { CLEARING } from "../../../constants/meadow";
import { SPACING, TOUCH_TARGET } from "../../../constants/spacing";
import { PIXEL_FONT, PIXEL_SIZES } from "../../../constants/typography";
import FirePicture from "../../shared/pictures/FirePicture";
import SheetFrames from "../../shared/pictures/SheetFrames";
import GlassPill from "../pixels/GlassPill";

const SCREENS_PER_LOOK = 0.8;

function EdgeButton({ label, isLeft, onPress, children }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <GlassPill style={[styles.chip, isLeft && styles.leftChip]}>
        {children}
        <SheetFrames
          sheet={SHEETS.arrow}
          pixel={2}
          style={isLeft && styles.mirrored}
        />
      </GlassPill>
    </Pressable>
  );
}

/** Tells how many animals are past one edge, and leads to them, or back to the fire. */
function EdgeButtons({
  side,
  count,
  isFireThisWay,
  layout: { origin, pixel, halfWidth, hasClearFoot },
  glideBy,
  glideTo,
}) {
  const isLeft = side === "left";
  return (
    <View
      style={[
        styles.column,
        isLeft ? styles.left : styles.right,
        hasClearFoot
          ? styles.atFoot
          : { height: origin.y + CLEARING.top * pixel },
      ]}
    >
      {isFireThisWay && (
        <EdgeButton
          label="Back to the fire"
          isLeft={isLeft}
          onPress={() => glideTo(0)}
        >
          <FirePicture level={2} size={24} />
        </EdgeButton>
      )}
      {count > 0 && (
        <EdgeButton
          label={`${count} more to the ${side}`}
          isLeft={isLeft}
          onPress={() =>
            glideBy((isLeft ? -1 : 1) * halfWidth * 2 * SCREENS_PER_LOOK)
          }
        >
          <Text
            maxFontSizeMultiplier={1.3}
            selectable={false}
            style={styles.count}
          >
            {count}
          </Text>
        </EdgeButton>
      )}
    </View>
  );
}

export default memo(EdgeButtons);

const styles = StyleSheet.create({
  column: {
    position: "absolute",
    top: 0,
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  // The dial and the controls fill a short window's sky.
  atFoot: { bottom: 0 },
  left: { left: SPACING.tight, alignItems: "flex-start" },
  right: { right: SPACING.tight, alignItems: "flex-end" },
  button: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    justifyContent: "center",
  },
  pressed: { opacity: 0.7 },
  chip: { gap: SPACING.tight, paddingHorizontal: SPACING.small },
  leftChip: { flexDirection: "row-reverse" },
  mirrored: { transform: [{ scaleX: -1 }] },
  count: {
    fontFamily: PIXEL_FONT,
    fontSize: PIXEL_SIZES.tag,
    color: COLORS.text,
  },
});
