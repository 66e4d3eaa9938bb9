import { StyleSheet, View } from "react-native";

import { DOUBLE_TAP } from "../constants/touch";

function refuse(event) {
  if (event.cancelable) event.preventDefault();
}

/** Takes the touches on an `area`, or on all of its parent, for the length of a double tap. */
export default function BriefCover({ area = StyleSheet.absoluteFill }) {
  // Left alone, a click would take the focus from a field that has just got it,
  // and a finger that lifts after the cover has gone would click what is beneath.
  return (
    <View
      style={[styles.cover, area]}
      onMouseDown={refuse}
      onTouchEnd={refuse}
    />
  );
}

const styles = StyleSheet.create({
  cover: {
    animationDuration: `${DOUBLE_TAP}ms`,
    animationKeyframes: {
      from: { visibility: "visible" },
      to: { visibility: "visible" },
    },
    position: "absolute",
    visibility: "hidden",
  },
});
