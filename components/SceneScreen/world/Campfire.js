import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { SHEETS } from "../../../assets/scene/sheets";
import { FIRE_FRAME, HEARTH } from "../../../constants/meadow";
import { depthAt, placedAt } from "../../../utils/world/layout";
import { figureLight } from "../../../utils/world/lights";
import SheetFrames from "../../shared/pictures/SheetFrames";
import Sprite from "../../shared/pictures/Sprite";
import Looping from "./Looping";
import { fadeMs } from "./motion";
import Target from "./Target";

const FLAME_HEIGHTS = [8, 14, 25, 38];
const SMOKE = { width: 12, height: 12 };

const FLICKER = [1, 0.7, 0.92, 0.6, 0.85, 1].map((opacity) => ({ opacity }));

function Halo({ level, pixel }) {
  const radius = SHEETS.halos.frameWidth / 2;
  return (
    <Looping
      path={FLICKER}
      isQuick
      ms={2100}
      pixel={pixel}
      style={[styles.untouched, placedAt(-radius, -radius - level * 4, pixel)]}
    >
      <SheetFrames sheet={SHEETS.halos} pixel={pixel} first={level - 1} />
    </Looping>
  );
}

/** The fire is named for its true `level`, and drawn at `shownLevel` until a log on its way lands. */
function Campfire({
  level,
  shownLevel,
  wasLit,
  burningLogId,
  isInviting,
  light,
  pixel,
  isStill,
  onPress,
  onFocus,
}) {
  const { invitation, sparks } = SHEETS;
  const hasEmbers = wasLit && shownLevel === 0;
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
        <Halo level={shownLevel} pixel={pixel} />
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
          sheet={
            SHEETS[
              `${hasEmbers ? "embers" : `fire${shownLevel}`}-${figureLight(light)}`
            ]
          }
          pixel={pixel}
          fadeMs={fadeMs(isStill)}
          beatsPerFrame={hasEmbers ? 3 : 1}
          isHeld={shownLevel === 0 && !hasEmbers}
          style={centered(FIRE_FRAME.width, -FIRE_FRAME.baseY)}
        />
        {burningLogId && !isStill && (
          <Sprite
            key={burningLogId}
            sheet={sparks}
            pixel={pixel}
            playsOnce
            style={centered(sparks.frameWidth, -sparks.frameHeight)}
          />
        )}
        {isInviting && (
          <Sprite
            sheet={invitation}
            pixel={pixel}
            beatsPerFrame={5}
            style={centered(invitation.frameWidth, top)}
          />
        )}
      </Target>
      {hasEmbers && (
        <View
          accessible
          testID="embers"
          role="img"
          aria-label="Warm embers from last night, and a thread of smoke"
          style={[
            styles.untouched,
            placedAt(-SMOKE.width / 2, box.y - SMOKE.height, pixel),
            { width: SMOKE.width * pixel, height: SMOKE.height * pixel },
          ]}
        />
      )}
    </>
  );
}

export default memo(Campfire);

const styles = StyleSheet.create({ untouched: { pointerEvents: "none" } });
