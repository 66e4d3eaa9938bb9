import { memo } from "react";
import Animated, { steps } from "react-native-reanimated";

import { SHEETS } from "../../../assets/scene/sheets";
import { BACKDROP, FAR_SHORE } from "../../../constants/meadow";
import { placedAt } from "../../../utils/world/layout";
import SheetFrames from "../../shared/SheetFrames";
import Sprite from "../../shared/Sprite";
import { fadeMs, looping, shifted } from "./motion";
import Strips from "./Strips";

const LOWEST_CLOUD = -112;

// `height` runs from the mountain tops to the top of the screen.
const CLOUDS = [
  { shape: 0, height: 0.42, msPerPixel: 1100, lead: 0.8 },
  { shape: 1, height: 0.72, msPerPixel: 1500, lead: 0.24 },
  { shape: 2, height: 0.08, msPerPixel: 2100, lead: 0.68 },
  { shape: 2, height: 0.95, msPerPixel: 1800, lead: 0.55 },
];

/** Clouds, mountains and the lake: all too far off to move when the meadow pans. */
function Distance({ layout: { pixel, halfWidth, top }, light, isStill }) {
  const sheet = SHEETS[`clouds-${light}`];
  const journey = halfWidth * 2 + sheet.frameWidth;
  const drift = { from: shifted(0, 0, pixel), to: shifted(journey, 0, pixel) };
  return (
    <>
      {CLOUDS.map(({ shape, height, msPerPixel, lead }) => (
        <Animated.View
          key={height}
          style={[
            placedAt(
              halfWidth - journey,
              Math.round(LOWEST_CLOUD + (top + 20 - LOWEST_CLOUD) * height) -
                sheet.frameHeight +
                6,
              pixel,
            ),
            looping(drift, {
              ms: journey * msPerPixel,
              lead,
              timing: steps(Math.round(journey * pixel)),
              isStill,
            }),
          ]}
        >
          <SheetFrames
            sheet={sheet}
            pixel={pixel}
            first={shape}
            fadeMs={fadeMs(isStill)}
          />
        </Animated.View>
      ))}
      <Strips
        sheet={SHEETS[`backdrop-${light}`]}
        left={-halfWidth}
        right={halfWidth}
        y={BACKDROP.top}
        pixel={pixel}
        fadeMs={fadeMs(isStill)}
      />
      <Sprite
        sheet={SHEETS.glints}
        pixel={pixel}
        frameMs={380}
        isStill={isStill}
        style={placedAt(-20, FAR_SHORE + 3, pixel)}
      />
    </>
  );
}

export default memo(Distance);
