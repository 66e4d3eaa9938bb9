import { memo } from "react";

import { SHEETS } from "../../../assets/life/sheets";
import { drawnFor, scarfOf } from "../../../rules/account/scarves";
import { depthAt, placedAt } from "../../../utils/world/layout";
import { ANIMAL_BOX, tagWidthAt } from "../../../utils/world/view";
import Dye from "../../shared/pictures/Dye";
import SheetFrames from "../../shared/pictures/SheetFrames";
import FadingIn from "./FadingIn";
import { fadeMs } from "./motion";
import NameTag from "./NameTag";
import Target from "./Target";

// A pitch lies low in a frame as tall as an animal's.
const HEADROOM = 8;
const PITCH_BOX = {
  ...ANIMAL_BOX,
  y: ANIMAL_BOX.y + HEADROOM,
  height: ANIMAL_BOX.height - HEADROOM,
};

/** The pitch of a member who was here today: their blanket, their things and their name. */
function Trace({ trace, spot, light, pixel, isStill, onPress, onFocus }) {
  const { userId, displayName } = trace;
  const sheet = SHEETS[`pitches-${light}`];
  const first = drawnFor(userId, "pitch", sheet.width / sheet.frameWidth);
  const frame = { sheet, first, pixel };
  return (
    <FadingIn
      isStill={isStill}
      style={[
        placedAt(spot.x, spot.y, pixel),
        { zIndex: depthAt(spot.y + PITCH_BOX.y) },
      ]}
    >
      <Target
        testID={`trace-${userId}`}
        label={`${displayName}, here earlier today`}
        box={PITCH_BOX}
        tag={
          <NameTag
            name={displayName}
            width={tagWidthAt(spot)}
            isQuiet
            pixel={pixel}
          />
        }
        pixel={pixel}
        onPress={() => onPress(userId)}
        onFocus={() => onFocus(spot.x)}
      >
        <SheetFrames
          {...frame}
          fadeMs={fadeMs(isStill) / 4}
          style={placedAt(0, -HEADROOM, pixel)}
          behind={
            <Dye
              {...frame}
              name="pitches"
              scarf={scarfOf(trace)}
              light={light}
            />
          }
        />
      </Target>
    </FadingIn>
  );
}

export default memo(Trace);
