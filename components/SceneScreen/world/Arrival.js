import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, Text } from "react-native";
import Animated from "react-native-reanimated";

import { PIECES } from "../../../assets/growth/sheets";
import { SHEETS } from "../../../assets/scene/sheets";
import { COLORS } from "../../../constants/colors";
import { SPACING } from "../../../constants/spacing";
import { PIXEL_FONT, PIXEL_SIZES } from "../../../constants/typography";
import { clamp } from "../../../rules/input/clamp";
import { STEP_WORDS } from "../../../utils/describeGrowth";
import { depthAt, placedAt } from "../../../utils/world/layout";
import Sprite from "../../shared/pictures/Sprite";
import { appearing } from "./motion";

// The news keeps to the first screen, and clear of the dial and the controls.
const NEWS = { halfWidth: 62, highest: -26, lowest: 28, aside: 20 };
const IN_FRONT = depthAt(200);

/** Sparks over a step that has just been built, and a line that names it. */
export default function Arrival({ stepId, pixel, isStill }) {
  const { left, top, width, height } = PIECES[stepId];
  const { news } = STEP_WORDS[stepId];
  const { sparks } = SHEETS;
  const x = left + (width >> 1);
  const side =
    Math.abs(x) < NEWS.aside ? "center" : x < 0 ? "flex-start" : "flex-end";

  useEffect(() => AccessibilityInfo.announceForAccessibility(news), [news]);

  return (
    <>
      {!isStill && (
        <Sprite
          sheet={sparks}
          pixel={pixel}
          beatsPerFrame={2}
          style={[
            styles.front,
            placedAt(
              x - (sparks.frameWidth >> 1),
              top + Math.round(height * 0.7) - sparks.frameHeight,
              pixel,
            ),
          ]}
        />
      )}
      <Animated.View
        style={[
          styles.front,
          placedAt(
            -NEWS.halfWidth,
            clamp(top, NEWS.highest, NEWS.lowest),
            pixel,
          ),
          { width: NEWS.halfWidth * 2 * pixel, alignItems: side },
          appearing(300, isStill),
        ]}
      >
        <Text
          testID="arrival"
          aria-live="polite"
          maxFontSizeMultiplier={1.3}
          style={styles.news}
        >
          {news}
        </Text>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  front: { zIndex: IN_FRONT, pointerEvents: "none" },
  news: {
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.tight,
    borderWidth: 2,
    borderColor: COLORS.fireCard,
    backgroundColor: COLORS.fire,
    color: COLORS.textOnBright,
    fontFamily: PIXEL_FONT,
    fontSize: PIXEL_SIZES.tag,
  },
});
