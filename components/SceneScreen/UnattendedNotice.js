import { useTimeOfDay } from "../../hooks/shared/useTimeOfDay";
import {
  discardUnattended,
  forgetUnattended,
} from "../../stores/timer/setStore";
import { useTimerStore } from "../../stores/timer/timerStore";
import Strip from "../../ui/Strip";
import { formatCount } from "../../utils/format";

/** Names the sessions that began by themselves while nobody was looking. */
export default function UnattendedNotice() {
  const unattended = useTimerStore((timer) => timer.unattended);
  const timeOfDay = useTimeOfDay();
  if (unattended.length === 0) return null;
  const times = unattended.map(({ startedAt }) => timeOfDay(startedAt));
  return (
    <Strip
      icon="play-circle"
      action={{ label: "Discard", onPress: () => discardUnattended() }}
      dismissal={{ label: "Keep", onPress: () => forgetUnattended() }}
    >
      {`${formatCount(times.length, "session")} began while you were away: ${times.join(", ")}`}
    </Strip>
  );
}
