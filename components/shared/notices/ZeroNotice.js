import { useState } from "react";

import { useDialPhase } from "../../../hooks/SceneScreen/useDial";
import { useRanOutAt } from "../../../hooks/shared/useRanOutAt";
import { resume, start } from "../../../stores/timer/timerStore";
import Strip from "../../../ui/Strip";
import { useShieldOnArrival } from "../../../ui/TapShield";

// It pushes the page down, perhaps under a finger that is on its way.
function TimerStrip(props) {
  useShieldOnArrival();
  return <Strip icon="alarm" {...props} />;
}

/** Tells a page or sheet, which hides the dial, that a countdown or a break has reached zero. */
export default function ZeroNotice() {
  const ranOutAt = useRanOutAt();
  const [seenOnOpening] = useState(ranOutAt);
  const phase = useDialPhase();
  if (phase === "breakOver") {
    return (
      <TimerStrip action={{ label: "Resume", onPress: resume }}>
        Your break has ended.
      </TimerStrip>
    );
  }
  if (ranOutAt === null || ranOutAt <= seenOnOpening) return null;
  return (
    <TimerStrip action={{ label: "Start again", onPress: start }}>
      {phase === "restOver"
        ? "Your rest is over."
        : "Your countdown has ended."}
    </TimerStrip>
  );
}
