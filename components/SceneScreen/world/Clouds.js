import { memo } from "react";

import { SHEETS } from "../../../assets/scene/sheets";
import SheetFrames from "../../shared/pictures/SheetFrames";
import Drifter from "./Drifter";
import { fadeMs } from "./motion";

const LOWEST = -124;

// `height` runs from the mountain tops to the top of the screen.
const CLOUDS = [
  { shape: 0, height: 0.4, msPerPixel: 1100, lead: 0.8 },
  { shape: 1, height: 0.74, msPerPixel: 1500, lead: 0.26 },
  { shape: 2, height: 0.05, msPerPixel: 2100, lead: 0.5 },
  { shape: 2, height: 0.92, msPerPixel: 1800, lead: 0.62 },
];

function Clouds({ layout, light, isStill }) {
  const sheet = SHEETS[`clouds-${light}`];
  return CLOUDS.map(({ shape, height, ...pace }) => (
    <Drifter
      {...pace}
      key={height}
      layout={layout}
      width={sheet.frameWidth}
      y={Math.round(LOWEST + (layout.top - LOWEST) * height)}
    >
      <SheetFrames
        sheet={sheet}
        pixel={layout.pixel}
        first={shape}
        fadeMs={fadeMs(isStill)}
      />
    </Drifter>
  ));
}

export default memo(Clouds);
