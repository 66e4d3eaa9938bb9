import { memo } from "react";

import { SHEETS } from "../../../assets/scene/sheets";
import { BACKDROP, FAR_SHORE } from "../../../constants/meadow";
import { placedAt } from "../../../utils/world/layout";
import { figureLight } from "../../../utils/world/lights";
import SheetFrames from "../../shared/pictures/SheetFrames";
import Sprite from "../../shared/pictures/Sprite";
import Drifter from "./Drifter";
import { landSheet } from "./landSheet";
import { fadeMs } from "./motion";
import Strips from "./Strips";

/** The mountains and the lake, too far off to move when the meadow pans. */
function Distance({ layout, season, light, hasBirds, isStill }) {
  const { pixel, halfWidth } = layout;
  const ducks = SHEETS[`ducks-${figureLight(light)}`];
  return (
    <>
      <Strips
        sheet={landSheet("backdrop", { season, light })}
        left={-halfWidth}
        right={halfWidth}
        y={BACKDROP.top}
        pixel={pixel}
        fadeMs={fadeMs(isStill)}
      />
      <Sprite
        sheet={SHEETS.glints}
        pixel={pixel}
        beatsPerFrame={3}
        style={placedAt(-20, FAR_SHORE + 3, pixel)}
      />
      {light !== "night" && (
        <>
          <Drifter
            layout={layout}
            width={ducks.width}
            y={FAR_SHORE + 7}
            gap={60}
            msPerPixel={700}
            lead={0.18}
          >
            <SheetFrames sheet={ducks} pixel={pixel} />
          </Drifter>
          {hasBirds && (
            <Drifter
              layout={layout}
              width={SHEETS.birds.frameWidth}
              y={BACKDROP.top}
              gap={400}
              msPerPixel={150}
              lead={0.9}
              isQuick
            >
              <Sprite sheet={SHEETS.birds} pixel={pixel} beatsPerFrame={2} />
            </Drifter>
          )}
        </>
      )}
    </>
  );
}

export default memo(Distance);
