import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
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

const MAIN_SIZE = 84;
const SIDE_SIZE = 68;

const START = {
  label: "Start",
  icon: "play",
  fill: COLORS.focus,
  action: start,
};
const START_AGAIN = { ...START, label: "Start again", icon: "refresh" };
const BREAK = {
  label: "Break",
  icon: "pause",
  fill: COLORS.fire,
  action: takeBreak,
};
const RESUME = { ...START, label: "Resume", action: resume };
const FINISH = { label: "Finish", icon: "stop", action: finish };
const NO_FINISH = { ...FINISH, isDisabled: true };
const REST = { label: "Rest", icon: "cafe", action: startRest };
const SKIP_REST = {
  label: "Skip rest",
  word: "Skip",
  icon: "play-skip-forward",
  action: stopRest,
};

// Made once, so that Start doesn't wait for it to be drawn again.
const SETUP_CONTROL = (
  <RoundControl
    label="Timer setup"
    word="Setup"
    icon="options"
    size={SIDE_SIZE}
    onPress={() => openSheet("TimerSetup")}
  />
);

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

export default function Controls() {
  const [{ action: mainAction, ...main }, { action: sideAction, ...side }] =
    controlsFor(useDialPhase(), useJustEnded());
  return (
    <View style={styles.row}>
      {SETUP_CONTROL}
      <RoundControl
        {...main}
        size={MAIN_SIZE}
        pressesOnRelease
        onPress={() => mainAction()}
      />
      <RoundControl {...side} size={SIDE_SIZE} onPress={() => sideAction()} />
      {ZERO_GUARD}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", gap: SPACING.section },
});
