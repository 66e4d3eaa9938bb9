import { StyleSheet, Text, View } from "react-native";
import Animated from "react-native-reanimated";

import { COLORS } from "../../../constants/colors";
import { CLEARING } from "../../../constants/meadow";
import { SPACING } from "../../../constants/spacing";
import {
  PIXEL_FONT,
  PIXEL_SIZES,
  TEXT_SIZES,
} from "../../../constants/typography";

import { appearing } from "./motion";

const HEIGHT = 68;

/** A log's comment, under the dial. It shows wherever the meadow is panned, and points at the fire when that is below. */
export default function CommentBubble({
  name,
  comment,
  hasTail,
  layout: { origin, pixel, stageTop },
  isStill,
}) {
  // It ends just above the back row's ears, unless it needs more room than the dial leaves.
  const bottom = CLEARING.top * pixel + SPACING.small;
  const minHeight = Math.min(HEIGHT, bottom - stageTop * pixel);
  return (
    <Animated.View
      style={[
        styles.area,
        { top: origin.y + bottom - minHeight, minHeight },
        appearing(220, isStill),
      ]}
    >
      <View testID="log-bubble" role="alert" style={styles.bubble}>
        {name && (
          <Text
            maxFontSizeMultiplier={1.3}
            numberOfLines={1}
            style={styles.name}
          >
            {name}
          </Text>
        )}
        <Text
          maxFontSizeMultiplier={1.3}
          numberOfLines={3}
          style={styles.comment}
        >
          {comment}
        </Text>
      </View>
      {hasTail &&
        [16, 12, 8].map((width) => (
          <View key={width} style={[styles.tailStep, { width }]} />
        ))}
    </Animated.View>
  );
}

const paper = {
  borderWidth: 2,
  borderColor: COLORS.textOnBright,
  backgroundColor: COLORS.brightText,
};

const styles = StyleSheet.create({
  area: {
    position: "absolute",
    left: SPACING.tight,
    right: SPACING.tight,
    alignItems: "center",
    justifyContent: "flex-end",
    pointerEvents: "none",
  },
  bubble: {
    ...paper,
    maxWidth: "100%",
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.hair,
    borderRadius: SPACING.small,
  },
  name: {
    fontFamily: PIXEL_FONT,
    fontSize: PIXEL_SIZES.tag,
    color: COLORS.page,
    textAlign: "center",
  },
  comment: {
    fontSize: TEXT_SIZES.small,
    color: COLORS.textOnBright,
    textAlign: "center",
  },
  tailStep: { ...paper, height: 4, marginTop: -2, borderTopWidth: 0 },
});
