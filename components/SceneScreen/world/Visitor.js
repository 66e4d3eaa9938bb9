import { memo } from "react";

import { SHEETS } from "../../../assets/weather/sheets";
import { FAR_SHORE } from "../../../constants/meadow";
import { placedAt } from "../../../utils/world/layout";
import { figureLight } from "../../../utils/world/lights";
import Sprite from "../../shared/pictures/Sprite";
import Drifter from "./Drifter";
import Looping from "./Looping";

// Each starts in sight, where it also stays under reduced motion.
const FLIGHTS = {
  balloon: { y: -128, msPerPixel: 900, lead: 0.84, beatsPerFrame: 12 },
  geese: { y: -126, msPerPixel: 250, lead: 0.8, beatsPerFrame: 2 },
};
const PADDLE = [{ x: 0 }, { x: 5 }, { x: 0 }];

/** The day's rare visitor, if this is its `place`: "sky" or "lake". */
function Visitor({ layout, light, visitor, place }) {
  if (!visitor || place !== (FLIGHTS[visitor] ? "sky" : "lake")) return null;
  const { pixel } = layout;
  const sheet = SHEETS[`${visitor}-${figureLight(light)}`];
  const { beatsPerFrame = 6, ...flight } = FLIGHTS[visitor] ?? {};
  const figure = (
    <Sprite sheet={sheet} pixel={pixel} beatsPerFrame={beatsPerFrame} />
  );
  if (place === "sky")
    return (
      <Drifter {...flight} layout={layout} width={sheet.frameWidth}>
        {figure}
      </Drifter>
    );
  return (
    <Looping
      path={PADDLE}
      ms={20_000}
      pixel={pixel}
      style={placedAt(-12, FAR_SHORE + 11 - sheet.height, pixel)}
    >
      {figure}
    </Looping>
  );
}

export default memo(Visitor);
