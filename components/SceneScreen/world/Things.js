import { memo, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { SHEETS } from "../../../assets/life/sheets";
import { THINGS } from "../../../constants/meadow";
import { BEAT_MS } from "../../../utils/metronome";
import { depthAt, placedAt } from "../../../utils/world/layout";
import Sprite from "../../shared/pictures/Sprite";
import Target from "./Target";

const BEATS_PER_FRAME = 2;
// Under reduced motion, this frame alone is the answer.
const TELLING_FRAME = 3;

function Thing({ thing, pixel, isStill, onFocus }) {
  const { name, label, news, box, answer } = thing;
  const sheet = SHEETS[name];
  const [isAnswering, setAnswering] = useState(false);

  useEffect(() => {
    if (!isAnswering) return;
    AccessibilityInfo.announceForAccessibility(news);
    const frames = sheet.width / sheet.frameWidth;
    const timer = setTimeout(
      () => setAnswering(false),
      frames * BEATS_PER_FRAME * BEAT_MS,
    );
    return () => clearTimeout(timer);
  }, [isAnswering, news, sheet]);

  return (
    <>
      <Target
        testID={name}
        label={isAnswering ? news : label}
        box={box}
        pixel={pixel}
        onPress={() => setAnswering(true)}
        onFocus={() => onFocus(box.x + box.width / 2)}
      />
      {isAnswering && (
        <Sprite
          sheet={sheet}
          pixel={pixel}
          first={isStill ? TELLING_FRAME : 0}
          beatsPerFrame={BEATS_PER_FRAME}
          playsOnce
          isHeld={isStill}
          style={[placedAt(answer.x, answer.y, pixel), { zIndex: depthAt(0) }]}
        />
      )}
    </>
  );
}

/** The tent, the canoe and the kettle are part of the land. These are their buttons, and their answers. */
function Things(props) {
  return THINGS.map((thing) => (
    <Thing {...props} key={thing.name} thing={thing} />
  ));
}

export default memo(Things);
