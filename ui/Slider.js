import PlatformSlider from "@react-native-community/slider";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { COLORS } from "../constants/colors";
import { TOUCH_TARGET } from "../constants/spacing";
import { DRAG_SLOP } from "../constants/touch";

const THUMB_RADIUS = 12;

/**
 * A whole number within `limits`, chosen by a tap or a sideways drag. A finger
 * that sets off up or down is scrolling, and changes nothing. `onPreview`
 * hears the value under a dragging finger, and null if the drag is cut short.
 */
export default function Slider({ value, limits, onPreview, onChoose }) {
  const [width, setWidth] = useState(0);

  function valueAt({ x }) {
    const share = (x - THUMB_RADIUS) / (width - 2 * THUMB_RADIUS);
    const span = limits.max - limits.min;
    return limits.min + Math.round(Math.min(1, Math.max(0, share)) * span);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .onUpdate((finger) => onPreview(valueAt(finger)))
    .onEnd((finger, isLifted) =>
      isLifted ? onChoose(valueAt(finger)) : onPreview(null),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_SLOP)
    .onEnd((finger, isLifted) => isLifted && onChoose(valueAt(finger)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        collapsable={false}
        testID="slider"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {/* It only draws: given the touch, it would take a scroll for a choice. */}
        <View style={styles.untouchable}>
          <PlatformSlider
            value={value}
            minimumValue={limits.min}
            maximumValue={limits.max}
            minimumTrackTintColor={COLORS.focus}
            maximumTrackTintColor={COLORS.line}
            thumbTintColor={COLORS.text}
            style={styles.slider}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: "none" },
  slider: { height: TOUCH_TARGET },
});
