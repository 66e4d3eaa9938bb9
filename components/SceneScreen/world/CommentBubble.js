import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, Text, View } from "react-native";
import Animated from "react-native-reanimated";

import { COLORS } from "../../../constants/colors";
import { SPACING, TOUCH_TARGET } from "../../../constants/spacing";
import {
  PIXEL_FONT,
  PIXEL_SIZES,
  TEXT_SIZES,
} from "../../../constants/typography";
import { scarfOf } from "../../../rules/account/scarves";
import AnimalPortrait from "../../shared/pictures/AnimalPortrait";
import TouchSurface from "./TouchSurface";

const HEIGHT = 96;
// The subject's chip hangs this far below the dial.
const UNDER_DIAL = 28;
const MOST_TEXT_SCALE = 1.3;

const RISING = {
  animationName: {
    from: { opacity: 0, transform: [{ translateY: 36 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  animationDuration: 450,
  animationTimingFunction: "ease-out",
};

function Faces({ members }) {
  return (
    <View aria-hidden style={styles.faces}>
      {members.map((member) => (
        <AnimalPortrait
          key={member.userId}
          animal={member.animal}
          scarf={scarfOf(member)}
          size={members.length > 1 ? 24 : 48}
        />
      ))}
    </View>
  );
}

/**
 * Words that rise from the fire to the art pixel `foot`, with the faces of their `members`. It shows
 * wherever the meadow is panned, and points at the fire when that is below. With `onPress` it is a button.
 */
export default function CommentBubble({
  testID,
  members,
  heading,
  aside,
  words,
  foot,
  isWarm,
  hasTail,
  layout: { origin, pixel, stageTop },
  isStill,
  onPress,
}) {
  const label = `${[heading, aside].filter(Boolean).join(", ")}: ${words}`;
  // A phone speaks this; a browser speaks the alert instead.
  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);

  // It reaches below its foot only if it needs more room than the dial leaves.
  const minHeight = Math.min(HEIGHT, (foot - stageTop) * pixel - UNDER_DIAL);
  const paper = [styles.paper, isWarm && styles.warm];
  const bubble = ({ pressed }) => (
    <View
      testID={testID}
      style={[paper, styles.bubble, pressed && styles.pressed]}
    >
      <Faces members={members} />
      <View style={styles.texts}>
        <View style={styles.headings}>
          <Text
            maxFontSizeMultiplier={MOST_TEXT_SCALE}
            numberOfLines={1}
            style={styles.heading}
          >
            {heading}
          </Text>
          {aside && (
            <Text maxFontSizeMultiplier={MOST_TEXT_SCALE} style={styles.aside}>
              {aside}
            </Text>
          )}
        </View>
        <Text
          maxFontSizeMultiplier={MOST_TEXT_SCALE}
          numberOfLines={4}
          style={styles.words}
        >
          {words}
        </Text>
      </View>
    </View>
  );
  return (
    <Animated.View
      role="alert"
      style={[
        styles.area,
        { top: origin.y + foot * pixel - minHeight, minHeight },
        !onPress && styles.untouched,
        !isStill && RISING,
      ]}
    >
      {onPress ? (
        <TouchSurface
          accessibilityRole="button"
          accessibilityLabel={label}
          style={styles.bounded}
          onPress={onPress}
        >
          {bubble}
        </TouchSurface>
      ) : (
        bubble({ pressed: false })
      )}
      {hasTail &&
        [16, 12, 8].map((width) => (
          <View key={width} style={[paper, styles.tailStep, { width }]} />
        ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: "absolute",
    left: SPACING.small,
    right: SPACING.small,
    alignItems: "center",
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  untouched: { pointerEvents: "none" },
  bounded: { maxWidth: "100%" },
  paper: {
    borderWidth: 2,
    borderColor: COLORS.textOnBright,
    backgroundColor: COLORS.brightText,
  },
  warm: { backgroundColor: COLORS.paleFire },
  bubble: {
    alignItems: "center",
    flexDirection: "row",
    gap: SPACING.small,
    maxWidth: "100%",
    minHeight: TOUCH_TARGET,
    paddingLeft: SPACING.tight,
    paddingRight: SPACING.medium,
    paddingVertical: SPACING.hair,
    borderRadius: SPACING.small,
  },
  pressed: { backgroundColor: COLORS.fire },
  faces: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    width: 48,
  },
  texts: { flexShrink: 1 },
  headings: {
    alignItems: "baseline",
    flexDirection: "row",
    gap: SPACING.small,
  },
  heading: {
    flexShrink: 1,
    fontFamily: PIXEL_FONT,
    fontSize: PIXEL_SIZES.tag,
    color: COLORS.page,
  },
  aside: { fontSize: TEXT_SIZES.caption, color: COLORS.page },
  words: { fontSize: TEXT_SIZES.small, color: COLORS.textOnBright },
  tailStep: { height: 4, marginTop: -2, borderTopWidth: 0 },
});
