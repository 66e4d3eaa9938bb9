import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING, TOUCH_TARGET } from "../../constants/spacing";
import { useDial, useDialPhase } from "../../hooks/SceneScreen/useDial";
import { useJustEnded } from "../../hooks/SceneScreen/useJustEnded";
import { usePips } from "../../hooks/SceneScreen/usePips";
import {
  ADDED_AT_ONCE,
  canAddMinutes,
} from "../../rules/sessions/addedMinutes";
import { endOf, focusTime, isFinished } from "../../rules/sessions/session";
import { readFocus } from "../../rules/timer/dial";
import { useActivityStore } from "../../stores/presence/activityStore";
import {
  selectCurrentSession,
  useHistoryStore,
} from "../../stores/sessions/historyStore";
import {
  sessionsNearToday,
  useTodayStore,
} from "../../stores/sessions/todayStore";
import { usePreferencesStore } from "../../stores/settings/preferencesStore";
import {
  askForAlerts,
  useAlertsStore,
  whyNoNotifications,
} from "../../stores/timer/alertsStore";
import {
  addMinutes,
  currentSession,
  useTimerStore,
} from "../../stores/timer/timerStore";
import Touchable from "../../ui/Touchable";
import {
  formatDigits,
  formatOrdinal,
  formatSessionLength,
} from "../../utils/format";
import Chip from "./Chip";

function JustDone() {
  const sessionId = useJustEnded();
  const finishedCount = useTodayStore((today) => today.finishedCount);
  const session = useHistoryStore(() =>
    sessionsNearToday().find(({ id }) => id === sessionId),
  );
  if (!session || !isFinished(session) || !finishedCount) return null;
  const length = formatSessionLength(focusTime(session, endOf(session)));
  return (
    <Chip role="status" icon="checkmark-circle" color={COLORS.goal}>
      {`${length} · ${formatOrdinal(finishedCount)} today`}
    </Chip>
  );
}

function AlertOffer({ isTight }) {
  const hasAsked = useTimerStore(({ hasAskedForAlerts }) => hasAskedForAlerts);
  const lacksPermission = useAlertsStore(
    ({ permission }) => permission && permission !== "granted",
  );
  const wantsAlert = usePreferencesStore(
    ({ notifications }) => notifications.sessionEnd,
  );
  if (hasAsked || !lacksPermission || !wantsAlert || whyNoNotifications)
    return null;
  return (
    <Touchable
      label="Alert me at zero"
      onPress={askForAlerts}
      style={styles.line}
    >
      <Chip icon="notifications" color={COLORS.fire}>
        {!isTight && "Alert me at zero"}
      </Chip>
    </Touchable>
  );
}

function AddMinutes() {
  const hasRoom = useDial(
    () => Boolean(currentSession()) && canAddMinutes(currentSession()),
  );
  if (!hasRoom) return null;
  return (
    <Touchable
      label={`Add ${ADDED_AT_ONCE} minutes`}
      secondTap="counts"
      onPress={() => addMinutes()}
      style={styles.line}
    >
      <Chip icon="add" color={COLORS.focus}>{`${ADDED_AT_ONCE} minutes`}</Chip>
    </Touchable>
  );
}

function FocusLeft() {
  const session = useHistoryStore(selectCurrentSession);
  if (!session) return null;
  const { seconds } = readFocus(session, session.updatedAt);
  const words =
    session.mode === "remaining" ? "of focus left" : "of focus so far";
  return (
    <Chip icon="hourglass" color={COLORS.focus}>
      {`${formatDigits(seconds)} ${words}`}
    </Chip>
  );
}

function RestDone() {
  const { done, size } = usePips();
  return (
    <Chip icon="cafe" color={COLORS.fire}>
      {done > 0 && done < size
        ? `Next: session ${done + 1} of ${size}`
        : "Next: a new set"}
    </Chip>
  );
}

function Countdown({ isTight }) {
  const isCountdown = useDial(() => currentSession()?.mode === "remaining");
  const hasTapSettled = useActivityStore(({ hasSession }) => hasSession);
  if (!isCountdown || !hasTapSettled) return null;
  return (
    <>
      <AlertOffer isTight={isTight} />
      <AddMinutes />
    </>
  );
}

const NOTES = {
  ready: JustDone,
  focus: Countdown,
  break: FocusLeft,
  breakOver: FocusLeft,
  rest: JustDone,
  restOver: RestDone,
};

/** The line above the controls, which goes with the dial's phase. Where room `isTight`, the alert's offer is only a bell. */
export default function TimerNote({ isTight }) {
  const Note = NOTES[useDialPhase()];
  return (
    <View style={styles.line}>
      <Note isTight={isTight} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    alignItems: "center",
    flexDirection: "row",
    flexShrink: 1,
    gap: SPACING.small,
    height: TOUCH_TARGET,
    justifyContent: "center",
    maxWidth: "100%",
    pointerEvents: "box-none",
  },
});
