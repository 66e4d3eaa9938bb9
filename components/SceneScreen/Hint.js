import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { useHint } from "../../hooks/SceneScreen/useHint";
import Words from "../../ui/Words";
import GlassPill from "./pixels/GlassPill";
import { Glyph } from "./pixels/shapes";

const HINTS = {
  goal: { glyph: "moon", words: "Reach today's goal, and night falls" },
  fire: { glyph: "flame", words: "Tap the fire to add your log" },
  camps: { glyph: "tent", words: "Work beside others in Camps" },
};

/** One line for a newcomer. Taps pass through it, and it leaves by itself. */
export default function Hint() {
  const { glyph, words } = HINTS[useHint()] ?? {};
  // A phone speaks this; a browser speaks its live region instead.
  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
  return (
    <View aria-live="polite" style={styles.untouched}>
      {words && (
        <GlassPill
          testID="hint"
          color={COLORS.brightText}
          rim={COLORS.textOnBright}
        >
          <Glyph name={glyph} cell={1.5} color={COLORS.page} />
          <Words
            kind="tag"
            color={COLORS.textOnBright}
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
          >
            {words}
          </Words>
        </GlassPill>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  untouched: { maxWidth: "100%", pointerEvents: "none" },
});
