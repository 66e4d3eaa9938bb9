import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { useDialPhase } from "../../hooks/SceneScreen/useDial";
import { useJustEnded } from "../../hooks/SceneScreen/useJustEnded";
import { useRanOutAt } from "../../hooks/shared/useRanOutAt";
import { SECOND } from "../../rules/time/units";
import { openSheet } from "../../stores/navigation/navigationStore";
import { useClockStore } from "../../stores/timer/clockStore";
import {
  finish,
  resume,
  start,
  startRest,
  stopRest,
  takeBreak,
} from "../../stores/timer/timerStore";
import BriefCover from "../../ui/BriefCover";
import RoundControl from "./RoundControl";

const START = {
  label: "Start",
  icon: "play",
  fill: COLORS.focus,
  action: start,
};
const START_AGAIN = {
  ...START,
  label: "Start again",
  shortWord: "Again",
  icon: "again",
};
const BREAK = {
  label: "Break",
  icon: "pause",
  fill: COLORS.fire,
  action: takeBreak,
};
const RESUME = { ...START, label: "Resume", action: resume };
const FINISH = { label: "Finish", icon: "stop", action: finish };
const NO_FINISH = { ...FINISH, isDisabled: true };
const REST = { label: "Rest", icon: "mug", action: startRest };
const SKIP_REST = {
  label: "Skip rest",
  word: "Skip",
  icon: "skip",
  action: stopRest,
};

// Kept as it is, so that Start doesn't wait for it to be drawn again.
const SetupControl = memo(function SetupControl({ size }) {
  return (
    <RoundControl
      label="Timer setup"
      word="Setup"
      icon="sliders"
      size={size}
      onPress={() => openSheet("TimerSetup")}
    />
  );
});

/** At zero Break turns into Start again by itself, and a finger on its way can't stop in time. */
function ZeroGuard() {
  const ranOutAt = useRanOutAt();
  const isNews = useClockStore(
    ({ now }) => ranOutAt !== null && now - ranOutAt < SECOND,
  );
  return isNews && <BriefCover />;
}

const ZERO_GUARD = <ZeroGuard />;

function controlsFor(phase, hasJustEnded) {
  if (phase === "focus") return [BREAK, FINISH];
  if (phase === "rest") return [START_AGAIN, SKIP_REST];
  if (phase === "restOver") return [START_AGAIN, NO_FINISH];
  if (phase !== "ready") return [RESUME, FINISH];
  return hasJustEnded ? [START_AGAIN, REST] : [START, NO_FINISH];
}

/** The three controls, in their sizes. */
export default function Controls({ main: mainSize, side: sideSize, gap }) {
  const [{ action: mainAction, ...main }, { action: sideAction, ...side }] =
    controlsFor(useDialPhase(), useJustEnded());
  return (
    <View style={[styles.row, { gap }]}>
      <SetupControl size={sideSize} />
      <RoundControl
        {...main}
        size={mainSize}
        pressesOnRelease
        onPress={() => mainAction()}
      />
      <RoundControl {...side} size={sideSize} onPress={() => sideAction()} />
      {ZERO_GUARD}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row" },
});
