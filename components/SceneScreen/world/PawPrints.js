import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { SHEETS } from "../../../assets/scene/sheets";
import { PRINT_SIZE } from "../../../constants/meadow";
import { ANIMALS } from "../../../rules/account/profile";
import { placedAt } from "../../../utils/world/layout";
import { headingAt, stepsBehind } from "../../../utils/world/tracks";
import SheetFrames from "../../shared/pictures/SheetFrames";
import { appearing } from "./motion";
import Target from "./Target";

const HALF = PRINT_SIZE >> 1;
// Each row of the sheet ends with the small step.
const STEP = ANIMALS.length;
const STEP_OPACITIES = [1, 0.9, 0.7, 0.45];
const OLD_OPACITY = 0.85;

function Track({ track, isOld, pixel, isStill, onPress, onFocus }) {
  const { footprint, place } = track;
  const row = isOld ? STEP + 1 : 0;
  const mark = (frame, opacity, style) => (
    <SheetFrames
      key={opacity}
      sheet={SHEETS.tracks}
      pixel={pixel}
      first={row + frame}
      style={[style, { opacity: opacity * (isOld ? OLD_OPACITY : 1) }]}
    />
  );
  return (
    <>
      <Animated.View style={[styles.steps, appearing(500, isStill)]}>
        {stepsBehind(place).map(({ x, y }, index) =>
          mark(
            STEP,
            STEP_OPACITIES[index],
            placedAt(x - HALF, y - HALF, pixel),
          ),
        )}
      </Animated.View>
      <Target
        testID={`paw-prints-${footprint.id}`}
        label={`Paw prints of ${footprint.displayName}${isOld ? ", from last night" : ""}`}
        box={{
          x: place.x - HALF,
          y: place.y - HALF,
          width: PRINT_SIZE,
          height: PRINT_SIZE,
        }}
        pixel={pixel}
        zIndex={1}
        onPress={() => onPress(footprint.id)}
        onFocus={() => onFocus(place.x)}
      >
        <Animated.View style={appearing(900, isStill)}>
          {mark(ANIMALS.indexOf(footprint.animal), 1, {
            transform: [{ rotate: `${headingAt(place)}deg` }],
          })}
        </Animated.View>
      </Target>
    </>
  );
}

/** Tracks that lead to the fire. Those that `isOld` are last night's. */
function PawPrints({ tracks, ...props }) {
  return tracks.map((track) => (
    <Track
      {...props}
      key={`${track.footprint.id} ${track.place.x} ${track.place.y}`}
      track={track}
    />
  ));
}

export default memo(PawPrints);

const styles = StyleSheet.create({
  steps: { position: "absolute", pointerEvents: "none" },
});
