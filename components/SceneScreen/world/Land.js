import { memo } from "react";

import { SHEETS } from "../../../assets/scene/sheets";
import {
  FRINGE_HEIGHT,
  STREAM_BAND,
  TILE,
  tileKind,
} from "../../../constants/meadow";
import { placedAt } from "../../../utils/world/layout";
import { PONDS } from "../../../utils/world/spots";
import Sprite from "../../shared/pictures/Sprite";
import CampLook from "./CampLook";
import { landSheet } from "./landSheet";
import { fadeMs } from "./motion";
import Strips from "./Strips";

// Tiles are mounted this far ahead, so that they have loaded before a pan shows them.
// Any further, and a phone would hold three tiles in memory instead of two.
const LOOKAHEAD = 30;

/** The stretch of meadow around the view. */
function Land({
  layout: { pixel, bottom },
  view,
  season,
  light,
  campSeed,
  campName,
  fireLevel,
  isStill,
}) {
  const [left, right] = [view.left - LOOKAHEAD, view.right + LOOKAHEAD];
  const strips = { left, right, inView: view, pixel, fadeMs: fadeMs(isStill) };

  const lighting = { season, light, fireLevel };
  const tileAt = (index) =>
    landSheet(tileKind(index), index === 0 ? lighting : { season, light });

  return (
    <>
      <Strips {...strips} sheetAt={tileAt} y={TILE.top} />
      {left < TILE.width / 2 && right > -TILE.width / 2 && (
        <CampLook
          campSeed={campSeed}
          campName={campName}
          lighting={lighting}
          pixel={pixel}
          fadeMs={strips.fadeMs}
        />
      )}
      <Strips
        {...strips}
        sheet={landSheet("fringe", { season, light })}
        y={Math.min(bottom, TILE.top + TILE.height) - FRINGE_HEIGHT}
      />
      {left < STREAM_BAND.width / 2 && right > -STREAM_BAND.width / 2 && (
        <Sprite
          sheet={SHEETS.ripples}
          pixel={pixel}
          beatsPerFrame={2}
          style={placedAt(-STREAM_BAND.width / 2, STREAM_BAND.top, pixel)}
        />
      )}
      {PONDS.filter(
        ({ x }) => season !== "winter" && x > left && x < right,
      ).map(({ x, y }) => (
        <Sprite
          key={x}
          sheet={SHEETS.glints}
          pixel={pixel}
          beatsPerFrame={3}
          style={placedAt(x - SHEETS.glints.frameWidth / 2, y - 5, pixel)}
        />
      ))}
    </>
  );
}

export default memo(Land);
