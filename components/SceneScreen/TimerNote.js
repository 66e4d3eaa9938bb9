import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { TOUCH_TARGET } from "../../constants/spacing";
import { useJustEnded } from "../../hooks/SceneScreen/useJustEnded";
import { endOf, focusTime, isFinished } from "../../rules/sessions/session";
import {
  selectCurrentSession,
  useHistoryStore,
} from "../../stores/sessions/historyStore";
import {
  sessionsNearToday,
  useTodayStore,
} from "../../stores/sessions/todayStore";
import { usePreferencesStore } from "../../stores/settings/preferencesStore";
import { askForAlerts, useAlertsStore } from "../../stores/timer/alertsStore";
import { useTimerStore } from "../../stores/timer/timerStore";
import Touchable from "../../ui/Touchable";
import { formatOrdinal, formatSessionLength } from "../../utils/format";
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

function AlertOffer() {
  const hasAsked = useTimerStore(({ hasAskedForAlerts }) => hasAskedForAlerts);
  const lacksPermission = useAlertsStore(
    ({ permission }) => permission && permission !== "granted",
  );
  const wantsAlert = usePreferencesStore(
    ({ notifications }) => notifications.sessionEnd,
  );
  if (hasAsked || !lacksPermission || !wantsAlert) return null;
  return (
    <Touchable
      label="Alert me at zero"
      onPress={askForAlerts}
      style={styles.line}
    >
      <Chip icon="notifications" color={COLORS.fire}>
        Alert me at zero
      </Chip>
    </Touchable>
  );
}

/** The line above the controls: what was just done, or an offer to alert at zero. */
export default function TimerNote() {
  const mode = useHistoryStore(
    (history) => selectCurrentSession(history)?.mode,
  );
  return (
    <View style={styles.line}>
      {!mode && <JustDone />}
      {mode === "remaining" && <AlertOffer />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    height: TOUCH_TARGET,
    justifyContent: "center",
    pointerEvents: "box-none",
  },
});
