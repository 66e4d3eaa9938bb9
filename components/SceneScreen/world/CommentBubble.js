import { StyleSheet, Text, View } from "react-native";
import Animated from "react-native-reanimated";

import { COLORS } from "../../../constants/colors";
import { SPACING } from "../../../constants/spacing";
import {
  PIXEL_FONT,
  PIXEL_SIZES,
  TEXT_SIZES,
} from "../../../constants/typography";
import { depthAt } from "../../../utils/world/layout";
import { appearing } from "./motion";

const WIDTH = 290;
const HEIGHT = 64;
const ABOVE_FLAMES = -36;
const PAPER = COLORS.brightText;
const INK = COLORS.textOnBright;

/** A log's comment, over the fire and under the dial. */
export default function CommentBubble({
  name,
  comment,
  layout: { pixel, stageTop },
  isStill,
}) {
  const top = Math.max(stageTop * pixel, ABOVE_FLAMES * pixel - HEIGHT);
  return (
    <Animated.View style={[styles.area, { top }, appearing(220, isStill)]}>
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
      <View style={[styles.tail, styles.wideTail]} />
      <View style={styles.tail} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: "absolute",
    left: -WIDTH / 2,
    width: WIDTH,
    minHeight: HEIGHT,
    alignItems: "center",
    justifyContent: "flex-end",
    zIndex: depthAt(100),
    pointerEvents: "none",
  },
  bubble: {
    maxWidth: WIDTH,
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.tight,
    borderWidth: 2,
    borderRadius: SPACING.tight,
    borderColor: INK,
    backgroundColor: PAPER,
  },
  name: {
    fontFamily: PIXEL_FONT,
    fontSize: PIXEL_SIZES.tag,
    color: COLORS.page,
    textAlign: "center",
  },
  comment: { fontSize: TEXT_SIZES.small, color: INK, textAlign: "center" },
  tail: {
    width: 8,
    height: 5,
    marginTop: -2,
    borderWidth: 2,
    borderTopWidth: 0,
    borderColor: INK,
    backgroundColor: PAPER,
  },
  wideTail: { width: 14 },
});
