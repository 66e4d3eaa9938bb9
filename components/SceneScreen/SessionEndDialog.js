import { useOpenElsewhere } from "../../hooks/shared/useOpenElsewhere";
import { reasonToAskForEnd } from "../../rules/sessions/sessionClock";
import { isWatched } from "../../rules/sessions/watching";
import {
  selectCurrentSession,
  useHistoryStore,
} from "../../stores/sessions/historyStore";
import { finishAnywhere } from "../../stores/sessions/openElsewhere";
import { useClockStore } from "../../stores/timer/clockStore";
import { carryOn } from "../../stores/timer/timerStore";
import EndQuestion from "../shared/sessions/EndQuestion";

/** Asks for the end of a session that was forgotten on any device, or whose clock was set back. */
export default function SessionEndDialog() {
  const own = useHistoryStore(selectCurrentSession);
  const ownReason = useClockStore(
    ({ now }) => own && reasonToAskForEnd(own, now),
  );
  const forgotten = useOpenElsewhere(
    (open, { now }) => reasonToAskForEnd(open, now) === "tooLong",
  );
  const session = ownReason ? own : forgotten;
  if (!session) return null;
  const reason = ownReason ?? "tooLong";
  return (
    <EndQuestion
      key={session.id + reason}
      session={session}
      reason={reason}
      isElsewhere={!ownReason || isWatched(own)}
      onKeep={
        reason === "tooLong"
          ? (latest) => finishAnywhere(session, latest)
          : carryOn
      }
    />
  );
}
