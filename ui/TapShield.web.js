import { StyleSheet, View } from "react-native";

import { DOUBLE_TAP } from "../constants/touch";

/** Covers what has just opened, so that the second half of a double tap can't answer it. */
export default function TapShield() {
  // Left alone, a second click would take the focus from a field that has just got it.
  return (
    <View
      style={styles.shield}
      onMouseDown={(event) => event.preventDefault()}
    />
  );
}

const styles = StyleSheet.create({
  shield: {
    animationDuration: `${DOUBLE_TAP}ms`,
    animationKeyframes: {
      from: { visibility: "visible" },
      to: { visibility: "visible" },
    },
    inset: 0,
    position: "absolute",
    visibility: "hidden",
  },
});
