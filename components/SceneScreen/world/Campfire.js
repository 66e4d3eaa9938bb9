import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, { css, steps } from "react-native-reanimated";

import { SHEETS } from "../../../assets/scene/sheets";
import { FIRE_FRAME, HEARTH } from "../../../constants/meadow";
import { depthAt, placedAt } from "../../../utils/world/layout";
import { figureLight } from "../../../utils/world/lights";
import SheetFrames from "../../shared/pictures/SheetFrames";
import Sprite from "../../shared/pictures/Sprite";
import { fadeMs, looping } from "./motion";
import Target from "./Target";

const FLAME_HEIGHTS = [8, 14, 25, 38];

const FLICKER = css.keyframes({
  "0%": { opacity: 1 },
  "22%": { opacity: 0.7 },
  "41%": { opacity: 0.92 },
  "63%": { opacity: 0.6 },
  "80%": { opacity: 0.85 },
  "100%": { opacity: 1 },
});

function Halo({ level, pixel, isStill }) {
  const radius = SHEETS.halos.frameWidth / 2;
  return (
    <Animated.View
      style={[
        styles.halo,
        placedAt(-radius, -radius - level * 4, pixel),
        looping(FLICKER, { ms: 2100, timing: steps(2), isStill }),
      ]}
    >
      <SheetFrames sheet={SHEETS.halos} pixel={pixel} first={level - 1} />
    </Animated.View>
  );
}

/** The fire is named for its true `level`, and drawn at `shownLevel` until a log on its way lands. */
function Campfire({
  level,
  shownLevel,
  burningLogId,
  isInviting,
  light,
  pixel,
  isStill,
  onPress,
  onFocus,
}) {
  const { invitation, sparks } = SHEETS;
  const top =
    -FLAME_HEIGHTS[shownLevel] - (isInviting ? invitation.frameHeight : 0);
  const box = {
    x: -HEARTH.radiusX,
    y: top,
    width: HEARTH.radiusX * 2,
    height: HEARTH.radiusY - top,
  };
  const centered = (width, y) =>
    placedAt(HEARTH.radiusX - (width >> 1), y - top, pixel);
  return (
    <>
      {light === "night" && shownLevel > 0 && (
        <Halo level={shownLevel} pixel={pixel} isStill={isStill} />
      )}
      <Target
        testID="fire"
        label={`Campfire, level ${level}`}
        box={box}
        pixel={pixel}
        zIndex={depthAt(0)}
        onPress={() => onPress()}
        onFocus={() => onFocus(0)}
      >
        <Sprite
          sheet={SHEETS[`fire-${figureLight(light)}`]}
          pixel={pixel}
          first={shownLevel * FIRE_FRAME.count}
          frameMs={FIRE_FRAME.ms}
          fadeMs={fadeMs(isStill)}
          isStill={isStill || shownLevel === 0}
          style={centered(FIRE_FRAME.width, -FIRE_FRAME.baseY)}
        />
        {burningLogId && !isStill && (
          <Sprite
            key={burningLogId}
            sheet={sparks}
            pixel={pixel}
            frameMs={110}
            playsOnce
            style={centered(sparks.frameWidth, -sparks.frameHeight)}
          />
        )}
        {isInviting && (
          <Sprite
            sheet={invitation}
            pixel={pixel}
            frameMs={650}
            isStill={isStill}
            style={centered(invitation.frameWidth, top)}
          />
        )}
      </Target>
    </>
  );
}

export default memo(Campfire);

const styles = StyleSheet.create({ halo: { pointerEvents: "none" } });
