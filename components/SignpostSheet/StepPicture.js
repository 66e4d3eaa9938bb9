import { StyleSheet, View } from "react-native";

import { PIECES, SHEETS } from "../../assets/growth/sheets";
import { LIGHTS } from "../../constants/sky";
import { SPACING } from "../../constants/spacing";
import { useSeason } from "../../hooks/SceneScreen/useSeason";
import { clamp } from "../../rules/input/clamp";
import { WHEEL_CORNER } from "../../utils/world/growth";
import { placedAt } from "../../utils/world/layout";
import GrowthPiece from "../shared/pictures/GrowthPiece";
import SheetFrames from "../shared/pictures/SheetFrames";

const PIXEL = 2;
const FRAME = { width: 44, leastHeight: 26, mostHeight: 48 };

/** A step by daylight. A tall one shows its top, and a wide one its middle. */
export default function StepPicture({ stepId }) {
  const sheet = SHEETS[`${useSeason()}-built-noon`];
  const { left, top, width, height } = PIECES[stepId];
  const hasWheel = stepId === "waterwheel";
  const x = hasWheel ? 1 : (FRAME.width - width) >> 1;
  const frameHeight = clamp(height, FRAME.leastHeight, FRAME.mostHeight);
  const y = Math.max(0, (frameHeight - height) >> 1);
  return (
    <View aria-hidden style={[styles.frame, { height: frameHeight * PIXEL }]}>
      <GrowthPiece
        name={stepId}
        sheet={sheet}
        pixel={PIXEL}
        style={placedAt(x, y, PIXEL)}
      />
      {hasWheel && (
        <SheetFrames
          sheet={SHEETS["wheel-noon"]}
          pixel={PIXEL}
          style={placedAt(
            x + WHEEL_CORNER.left - left,
            y + WHEEL_CORNER.top - top,
            PIXEL,
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: FRAME.width * PIXEL,
    overflow: "hidden",
    borderRadius: SPACING.small,
    backgroundColor: LIGHTS.noon.horizon,
  },
});
